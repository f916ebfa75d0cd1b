import { type Bilingual, COLUMN_ROLE_NAMES, type ColumnRole, type Language, cutText } from '@mercado-textil/domain';
import type { Failure } from '../../../failure';

const LONGEST_QUOTE = 40;

/** Why a row is not published. Thrown while it is read, and caught for that row alone. */
export class RowProblem extends Error {
    constructor(readonly text: Bilingual) {
        super(text.en);
    }
}

export const PROBLEMS = {
    noName: { es: 'Le falta el nombre.', en: 'It has no name.' },
    noPrice: { es: 'Le falta el precio.', en: 'It has no price.' },
    noPriceColumn: { es: 'Falta saber qué columna es el precio.', en: 'It is not known which column is the price.' },
    noCategory: { es: 'No supimos en qué categoría va.', en: 'We could not tell which category it belongs in.' },
    notForSale: {
        es: 'La lista dice que no hay existencia o que no está en venta.',
        en: 'The list says that it is out of stock or not on sale.',
    },
    sold: { es: 'Ya marcaste este anuncio como vendido.', en: 'You have already sold this listing.' },
    hidden: { es: 'Este anuncio está oculto mientras se revisa.', en: 'This listing is hidden while it is reviewed.' },
    leftOut: { es: 'Elegiste no publicarlo.', en: 'You chose to leave it out.' },
    unknownUnit: { es: 'No conocemos esta unidad.', en: 'We do not know this unit.' },
    unknownValue: { es: 'No entendimos este dato.', en: 'We could not understand this.' },
    turnedIntoDate: {
        es: 'Excel lo convirtió en fecha. Dale formato de texto a la columna y escríbelo de nuevo.',
        en: 'Excel turned it into a date. Format the column as text and type it again.',
    },
    shortenedCode: {
        es: 'Excel le quitó dígitos al guardarlo. Sube el archivo .xlsx, o dale formato de número a la columna.',
        en: 'Excel dropped digits when saving it. Load the .xlsx file, or format the column as a number.',
    },
    repeated: (line: number) => ({
        es: `Repite el código o el nombre del renglón ${line}.`,
        en: `It repeats the code or the name of row ${line}.`,
    }),
};

/** 'Precio “80-95”: Escribe una sola cantidad, no un rango.' */
export function cellProblem(role: ColumnRole, cell: string | number, cause: Bilingual): RowProblem {
    const quoted = `“${cutText(String(cell), LONGEST_QUOTE)}”`;
    const { es, en } = COLUMN_ROLE_NAMES[role];
    return new RowProblem({ es: `${es} ${quoted}: ${cause.es}`, en: `${en} ${quoted}: ${cause.en}` });
}

const ROLE_OF_FIELD: Record<string, ColumnRole> = {
    title: 'name',
    sku: 'code',
    quantity: 'stock',
    priceTiers: 'wholesalePrice',
    subcategory: 'category',
    pack: 'unit',
};

/** What the list calls a listing's field, given as `price` or `attributes.width`. */
export function fieldName(path: string, language: Language): string {
    const [field = '', attribute = ''] = path.split('.');
    const role = field === 'attributes' ? attribute : (ROLE_OF_FIELD[field] ?? field);
    return COLUMN_ROLE_NAMES[role as ColumnRole]?.[language] ?? field;
}

/** A refusal by the rules of listings, as one line that names each field. */
export function describeFailure(failure: Failure, language: Language): string {
    const { message, fields = {} } = failure.describe(language);
    const causes = Object.entries(fields).map(([path, cause]) => `${fieldName(path, language)}: ${cause}`);
    return causes.join(' ') || message;
}
