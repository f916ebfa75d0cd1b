import type { Bilingual } from '../language';

/** Why something typed could not be read, in words that say how to correct it. */
export const INPUT_PROBLEMS = {
    amountMissing: { es: 'Escribe la cantidad.', en: 'Enter the amount.' },
    amountUnreadable: { es: 'Escribe solo el número, como 1,250.50.', en: 'Enter just the number, like 1,250.50.' },
    amountAmbiguous: {
        es: 'No queda claro si son miles o decimales. Escribe los miles sin punto, como 15000.',
        en: 'It is unclear whether these are thousands or decimals. Write thousands without a point, like 15000.',
    },
    amountIsRange: { es: 'Escribe una sola cantidad, no un rango.', en: 'Enter one amount, not a range.' },
    amountNegative: { es: 'La cantidad no puede ser negativa.', en: 'The amount cannot be negative.' },
    amountZero: { es: 'Debe ser más de cero.', en: 'It must be more than zero.' },
    amountTooLarge: { es: 'Debe ser menos de mil millones.', en: 'It must be under one billion.' },
    amountTooPrecise: { es: 'Tiene demasiados decimales.', en: 'It has too many decimals.' },
    amountNotWhole: { es: 'Debe ser un número entero.', en: 'It must be a whole number.' },
    amountOtherUnit: {
        es: 'Esa no es la unidad del anuncio. Escríbelo en la unidad del anuncio.',
        en: 'That is not the listing’s unit. Enter it in the listing’s unit.',
    },
    amountForeign: { es: 'Escribe la cantidad en pesos mexicanos.', en: 'Enter the amount in Mexican pesos.' },
    phoneSeveral: { es: 'Escribe un solo número.', en: 'Enter just one number.' },
    phoneLength: { es: 'Escribe los 10 dígitos, con lada.', en: 'Enter all 10 digits, with the area code.' },
    phoneForeign: { es: 'Solo se aceptan números de México (+52).', en: 'Only Mexican numbers (+52) are accepted.' },
    emailIncomplete: {
        es: 'Revisa el correo. Debe verse como nombre@ejemplo.com.',
        en: 'Check the address. It should look like name@example.com.',
    },
    rfcShape: { es: 'El RFC lleva 12 o 13 letras y números.', en: 'An RFC has 12 or 13 letters and digits.' },
} as const satisfies Record<string, Bilingual>;

export type InputProblem = keyof typeof INPUT_PROBLEMS;
/** An ambiguous text comes back with its `readings`, so that the form can ask which was meant. */
export type Parsed<Value> = { value: Value } | { error: InputProblem; readings?: Value[] };
