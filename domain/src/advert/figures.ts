import { parseAmount } from '../input';
import { MEASURE_NAME } from './measures';
import { type Span, clauseBefore, everyMatch, textAfter, words } from './passage';

/** A number that stands on its own in a message, with the words around it. */
export interface Figure extends Span {
    /** The number as `parseAmount` takes it. */
    amount: string;
    hasSign: boolean;
    before: string;
    after: string;
}

const SPELLED: Record<string, number> = {
    dos: 2,
    tres: 3,
    cuatro: 4,
    cinco: 5,
    seis: 6,
    siete: 7,
    ocho: 8,
    nueve: 9,
    diez: 10,
    doce: 12,
    quince: 15,
    veinte: 20,
    media: 0.5,
};
const SPELLED_NAME = new RegExp(Object.keys(SPELLED).join('|'));

const NOT_A_TAIL = words`(?![\d%/]|[.,]\d| ?(?:${MEASURE_NAME}|%|de |gr|g\b|oz|v\b|volt|rpm|disponibles|en existencia))`;
const NUMBER_LABEL = /(?:talla|del|calibre|cal|numero|num|no|modelo|mod|linea|tex|ancho)[.:]? |# ?/;
// "12 500" is one number, unless its first half numbers something or its second half counts something.
const SPACED_THOUSANDS = words`(?<!${NUMBER_LABEL})\d{1,2} \d{3}(?:\.\d\d)?${NOT_A_TAIL}|\d{1,3} 000(?!\d)`;
const SCALE = words` ?(?:millon(?:es)?|mil|k(?! de | a \$?\d))(?![a-zñ])(?: \d{3}${NOT_A_TAIL})?`;
const FIGURE = words`(\$ ?|(?<![a-zñ\d#]|(?<!\bc)/|\d[.,:']|[a-z]-))
    (${SPACED_THOUSANDS}|\d+(?:[.,']\d+)*|(?<=[$ ])\.\d+|(?<!y |cientos? )${SPELLED_NAME}\b|(?<=(?:\ba|\ben|precio:?) )(?=mil\b))
    (${SCALE})?`;
const GOES_ON_IN_WORDS = /^ (?:y medio|y pico|y tantos|cien|[a-z]+cientos|quinientos)\b/;

export function findFigures(folded: string): Figure[] {
    return everyMatch(folded, FIGURE).flatMap(({ 0: whole, 1: sign, 2: digits = '', 3: scale = '', index: start }) => {
        const end = start + whole.length;
        const after = textAfter(folded, end);
        if (GOES_ON_IN_WORDS.test(after)) return [];
        const amount = `${SPELLED[digits] ?? digits}${scale}`;
        return [{ start, end, amount, hasSign: Boolean(sign), before: clauseBefore(folded, start), after }];
    });
}

/** What a figure can mean: nothing, one amount, or two. */
export function readingsOf({ amount }: Figure, places: number): number[] {
    const parsed = parseAmount(amount, places);
    return 'value' in parsed ? [parsed.value] : (parsed.readings ?? []);
}
