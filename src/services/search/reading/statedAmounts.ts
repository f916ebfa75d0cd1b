import { NUMBER_WORDS, UNIT_WORDS, type Understood, type Unit, headNoun, measureKey } from '@mercado-textil/domain';
import type { Stated } from './types';

// Prices and wanted amounts in folded text. A number is neither when it measures the goods: "hasta 5 hilos", "14 oz".

const SPELLED: Record<string, number> = {
    ...Object.fromEntries(NUMBER_WORDS.map((word, value) => [word, value] as const).slice(2)),
    ...{ quince: 15, veinte: 20, veinticinco: 25, treinta: 30, cuarenta: 40, cincuenta: 50, sesenta: 60, setenta: 70 },
    ...{ ochenta: 80, noventa: 90, cien: 100, doscientos: 200, trescientos: 300, quinientos: 500, quinientas: 500 },
};
const GROUPED = String.raw`\d{1,3}(?:[.,]\d{3}| [05]00)+`;
const NUMBER = String.raw`(?:(?:${GROUPED}(?:\.\d\d)?|\d{1,9}(?:[.,]\d\d?)?|${Object.keys(SPELLED).join('|')})(?: ?mil(?: [1-9]00| quinientos)?\b|k\b)?|mil(?: quinientos)?\b)`;
/** What cannot follow a whole number. */
const WHOLE = String.raw`(?![\d%"]|[.,/x]\d|-\d(?!\d+00\b)| ?mil\b| [05]00\b)`;
const THOUSANDS = /\s?(?:mil|k)\b\s?/;

function valueOf(number = ''): number {
    const [first = '', hundreds] = number.split(THOUSANDS);
    const value = SPELLED[first] ?? Number(first.replace(/[., ](?=\d{3})/g, '').replace(',', '.') || 1);
    return hundreds === undefined ? value : Math.round(value * 1000) + (hundreds ? valueOf(hundreds) : 0);
}

const COUNTED: [names: string, unit?: Unit][] = [
    ['metros?|mts?|mtrs?|m', 'meter'],
    ['kilos?|kgs?|kilogramos?', 'kilo'],
    ['rollos?', 'roll'],
    ['piezas?|pzas?|pzs?|unidades|prendas', 'piece'],
    [
        'docenas?|gruesas|millar(?:es)?|cientos|conos|cajas|paquetes|pares|juegos|bultos|pacas|toneladas?|yardas?|litros?|galon(?:es)?|cubetas',
    ],
];
const COUNTED_NAMES = COUNTED.map(([names]) => names).join('|');
const FEATURES =
    'puntadas|velocidades|estaciones|patrones|funciones|lineas|cabos|alimentadores|brazos|km|rpm|años|dias';
const MEASURES = new RegExp(
    `^(?:${[...UNIT_WORDS.filter((unit) => unit !== 'in'), FEATURES, COUNTED_NAMES].join('|')})$`,
);

const isGoods = (word: string) => word.endsWith('s') && Boolean(headNoun(word)?.noun);
const wordAfter = (text: string, at: number) => /^\s*(\p{L}+)/u.exec(text.slice(at))?.[1] ?? '';

const AMOUNT = String.raw`\$? ?(${NUMBER})${WHOLE}(?: ?(?:pesos?|mxn|varos|centavos)\b| ?\$(?! ?\d))?`;
const PER = String.raw`(?:(?: (?:el|la|por|x|cada) | ?/ ?|(?<=pesos) )(?:${COUNTED_NAMES}|prenda|gruesa|cono|par)\b| c/u\b| cada un[oa]\b)?`;
const LEAD = String.raw`(?<![\p{L}\d#.,/-])(?:(?:que (?:cuesten?|este|valga|salga)|precio|de|en|por|a|con) )*`;
const AT_MOST = String.raw`menos de|menor(?:es)? (?:a|de|que)|no mas de|(?:que )?no (?:pasen?|cuesten? mas|suba) de|a?bajo de|debajo de|hasta|maximo(?: de)?|max\.?|tope(?: de)?|(?:un |mi )?presupuesto(?: es)?(?: maximo)?(?: de)?|<`;
const AT_LEAST = 'mas de|mayor(?:es)? (?:a|de|que)|arriba de|desde|a partir de|>';

const pattern = (source: string) => new RegExp(`${LEAD}${source}${PER}(?!\\p{L})`, 'gu');
/** Below this, "de 9 a 18" gives sizes and not prices. */
const LOWEST_BARE_RANGE = 45;
const isMoney = (words: string) =>
    /\$|peso|mxn|varos|centavos|c\/u|cada|\d(?: el | la | por | x | ?\/ ?)\p{L}/u.test(words);

type PriceReading = (numbers: string[], words: string) => Understood | false;

const PRICES: [RegExp, PriceReading][] = [
    [
        pattern(`(?:entre |desde |(?<=de )|(?=\\$|\\d+00 ?- ?\\d+00\\b))${AMOUNT}(?: y | a | hasta | ?- ?)${AMOUNT}`),
        ([low = '', high = ''], words) => {
            const priceMax = valueOf(high);
            // "Entre 5 y 8 mil" starts at 5,000.
            const priceMin = valueOf(low) * (THOUSANDS.test(high) && valueOf(low) * 1000 < priceMax ? 1000 : 1);
            const isPrice = isMoney(words) || words.includes('entre') || priceMax >= LOWEST_BARE_RANGE;
            return isPrice && priceMin < priceMax && { priceMin, priceMax };
        },
    ],
    [pattern(`(?:${AT_MOST}) ?(?:los |unos )?${AMOUNT}`), ([number]) => ({ priceMax: valueOf(number) })],
    [pattern(`(?:${AT_LEAST}) ?${AMOUNT}`), ([number]) => ({ priceMin: valueOf(number) })],
    [pattern(`${AMOUNT}${PER} (?:o menos|(?:como )?maximo|para abajo)`), ([number]) => ({ priceMax: valueOf(number) })],
    // A price by itself is what the buyer means to spend.
    [
        pattern(`(?:unos |tengo )?${AMOUNT}`),
        ([number = ''], words) =>
            (isMoney(words) || THOUSANDS.test(number) || /\b(?:en|tengo) (?:unos )?[\d,.]{3}/.test(words)) && {
                priceMax: valueOf(number),
            },
    ],
];

const inCentavos = (prices: Understood) =>
    Object.fromEntries(Object.entries(prices).map(([name, price]) => [name, Number(price) / 100]));

const HAS_NUMBER = new RegExp(String.raw`\d|\b(?:mil|una?|medi[oa]|${Object.keys(SPELLED).join('|')})\b`);

export function findPrice(text: string): Stated | undefined {
    if (!HAS_NUMBER.test(text)) return undefined;
    for (const [expression, read] of PRICES) {
        for (const match of text.matchAll(expression)) {
            const [words, ...numbers] = match;
            const end = match.index + words.length;
            const filters = read(numbers, words);
            if (!filters) continue;
            const next = wordAfter(text, end);
            if (!isMoney(words) && (MEASURES.test(next) || isGoods(next))) continue;
            return { start: match.index, end, filters: words.endsWith('centavos') ? inCentavos(filters) : filters };
        }
    }
    return undefined;
}

const QUANTITY = new RegExp(
    String.raw`(?<![\p{L}\d#.,/-])(?:(?:un[oa]s|como|desde|hasta|mas de|minimo) )?(${NUMBER}|(?:una?|medi[oa])(?= (?:millar|docena|tonelada)\b))${WHOLE}(?: ?(${COUNTED_NAMES})\b\.?( de\b)?|(?= \p{L}))`,
    'gu',
);
/** After these words, or none, a number starts what is wanted. */
const WANTING =
    /(?:^|\b(?:necesit|ocup|busc|quier|quisier|requier|compr|solicit|cotiz|urge|vend|teng)(?:[oae]n?|[aei]mos|ar|ando))\s*$/;
/** After these, it counts what a service is done on. */
const WORKING = /\b(?:de|para|(?:maquil|confeccion|bord|estamp|sublim|cos|cort|hag|hac|lav)(?:[ae]n?|[ae]r|ado))\s*$/;
/** No cloth is this wide, and no zipper this long. */
const LONGEST_SIZE = 3;
/** A higher number before a singular noun is a model's. */
const FEW = 12;

/** Whether "25 kg" or "5000 metros" is how much is wanted, and not the size of a washer or of a cone of thread. */
function isLengthWanted(text: string, before: string, after: string, quantity: number): boolean {
    if (/^\s*(?:de )?(?:ancho|largo|capacidad)/.test(after) || /\b(?:ancho|largo|capacidad)(?: de)?\s*$/.test(before)) {
        return false;
    }
    if (WANTING.test(before)) return true;
    const subcategory = headNoun(text)?.subcategory;
    const isSized = subcategory?.category === 'machinery' || subcategory?.slug === 'hilos';
    return quantity > LONGEST_SIZE && !isSized && !/\b(?:rollo|cono|pieza|bolsa)s?(?: de| con)?\s*$/.test(before);
}

/** Whether a number counts the goods after it: "1000 botones", but not "5 hilos" or "Juki 8700 usadas". */
function isCountWanted(before: string, after: string, quantity: number): boolean {
    const next = wordAfter(after, 0);
    if (measureKey(String(quantity), next)) return /^ agujas (?:para|d[bcp]|t[qv]|calibre|del|num)/.test(after);
    if (new RegExp(`^(?:${FEATURES}|pesos)$`).test(next)) return false;
    const head = headNoun(next);
    if (!next.endsWith('s')) return Boolean(head?.noun) && quantity <= FEW && WANTING.test(before);
    if (head?.noun && head.role === 'service') return true;
    return (
        (WANTING.test(before) || WORKING.test(before)) &&
        (Boolean(head?.noun) || (quantity > FEW && quantity % 10 === 0))
    );
}

export function findQuantity(text: string): Stated | undefined {
    if (!HAS_NUMBER.test(text)) return undefined;
    for (const match of text.matchAll(QUANTITY)) {
        const [words, number = '', name] = match;
        const [start, end] = [match.index, match.index + words.length];
        const quantity = /^(?:un|medi)/.test(number) ? (number.startsWith('un') ? 1 : 0.5) : valueOf(number);
        const before = text.slice(0, start);
        if (name) {
            const [, unit] = COUNTED.find(([names]) => new RegExp(`^(?:${names})$`).test(name)) ?? [];
            const isMeasure = measureKey('1', name) !== undefined;
            const isWanted =
                !isMeasure || (isLengthWanted(text, before, text.slice(end), quantity) && !/^\d\.\d/.test(number));
            if (isWanted) return { start, end, filters: { quantity, quantityUnit: unit } };
        } else if (Number.isInteger(quantity) && isCountWanted(before, text.slice(end), quantity)) {
            return { start, end, filters: { quantity, quantityUnit: 'piece' } };
        }
    }
    return undefined;
}
