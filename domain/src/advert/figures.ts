import { isWholeMachine } from '../catalog';
import { parseAmount } from '../input/amount';
import type { Word } from '../search/words';
import { type Measure, measureNames } from './measures';
import { type Passage, type Span, oneOf, wordAfter, wordBefore } from './passage';

/** A number that stands on its own, and not in a model or a fraction. Its span takes in "$", "mil" and "pesos". */
export interface Figure extends Span {
    /** The number as `parseAmount` takes it. */
    amount: string;
    hasCurrency: boolean;
    /** The measure named right after it, and the index after that name. */
    measure?: Measure;
    afterMeasure: number;
}

const SPELLED = new Map(
    `quince:15 veinte:20 veinticinco:25 treinta:30 cuarenta:40 cincuenta:50 sesenta:60 setenta:70 ochenta:80 noventa:90
    cien:100 doscientos:200 trescientos:300 cuatrocientos:400 quinientos:500 seiscientos:600 setecientos:700
    ochocientos:800 novecientos:900`
        .split(/\s+/)
        .map((pair) => pair.split(':') as [string, string]),
);

const isCurrency = oneOf('pesos peso pesitos mxn mn varos');
const isCents = oneOf('centavos ctvs cts');
const isScale = oneOf('mil millon millones');
const leadsToThousand = oneOf('a en de tengo precio ocupo necesito hay quedan son vendo pido');
const leadsToPrice = oneOf('a en precio pido');
const isQuantified = oneOf('% v disponibles');
const goesOnInWords = oneOf('medio media pico tantos');
const isLink = oneOf('a x c por en');

function digitsOf(word: Word | undefined): string | undefined {
    if (word?.type !== 'number') return word && SPELLED.get(word.text);
    return /^\d/.test(word.text) ? word.text : word.sound;
}

const mayStartNumber = (word?: Word) =>
    word?.type === 'number' || word?.text === 'mil' || SPELLED.has(word?.text ?? '');

/** Whether the word at an index is glued to the one before, as in "F4", "DDL-8700" and "40/2". */
const isGlued = (words: Word[], index: number) => index > 0 && (words[index]?.gap === '' || words[index]?.gap === '-');

function isPartOfCode(words: Word[], at: number): boolean {
    const [earlier, before] = [words[at - 2], words[at - 1]];
    if (before?.text === '#') return true;
    if (before?.text === '/') return earlier?.type === 'number' && isGlued(words, at);
    if (words[at + 1]?.text === '/' && isGlued(words, at + 1) && words[at + 2]?.type === 'number') return true;
    return before?.type === 'word' && isGlued(words, at) && !(isLink(before) && earlier?.type === 'number');
}

/** The three digits at an index, if they finish the number before them and count nothing of their own. Those of "2 mil 500 metros" may. */
function hundredsAt(words: Word[], next: number, mayCount: boolean): string | undefined {
    const word = wordAfter(words, { next });
    const digits = word?.gap === ' ' ? digitsOf(word) : undefined;
    if (!digits || !/^\d{3}(\.\d\d)?$/.test(digits)) return undefined;
    const following = wordAfter(words, { next: next + 1 });
    const countsSomething =
        following && (isQuantified(following) || (!mayCount && measureNames.startingAt(words, next + 1)));
    return countsSomething ? undefined : digits;
}

/** The digits and scale words from an index on: "12 500", "15 mil 500", "ocho mil quinientos", "15k". */
function readNumber(words: Word[], at: number, isMoney: boolean): Pick<Figure, 'amount' | 'next'> | undefined {
    const isBareThousand = words[at]?.text === 'mil' && (!wordBefore(words, { at }) || leadsToThousand(words[at - 1]));
    const digits = isBareThousand ? '1' : digitsOf(words[at]);
    if (digits === undefined) return undefined;

    const parts = [digits];
    const scaleAt = isBareThousand ? at : at + 1;
    const scale = isBareThousand ? words[at] : wordAfter(words, { next: scaleAt });
    if (scale && (isScale(scale) || (isMoney && scale.text === 'k' && scale.gap === ''))) parts.push(scale.text);
    const hundreds = hundredsAt(words, scaleAt + parts.length - 1, parts.length > 1 && !isMoney);
    const mayBeSpaced = hundreds === '000' || (isMoney && digits.length < 3);
    if (hundreds && (parts.length > 1 || (mayBeSpaced && /^\d{1,3}$/.test(digits)))) parts.push(hundreds);

    // "Dos mil y pico" and "treinta y cinco" are left unread, and not read short.
    const next = scaleAt + parts.length - 1;
    const sequel = wordAfter(words, { next })?.text === 'y' ? words[next + 1] : undefined;
    const goesOn = sequel && (goesOnInWords(sequel) || (!/^\d/.test(words[next - 1]?.text ?? '') && digitsOf(sequel)));
    return goesOn ? { amount: '', next: next + 2 } : { amount: parts.join(' '), next };
}

export function findFigures({ words, goods }: Passage): Figure[] {
    const figures: Figure[] = [];
    const isMachine = isWholeMachine(goods);
    for (let at = 0; at < words.length; at++) {
        if (!mayStartNumber(words[at])) continue;
        const hasSign = words[at - 1]?.text === '$' && figures[figures.length - 1]?.next !== at;
        // For a machine, "15k" is fifteen thousand pesos and not fifteen kilos.
        const isMoney = hasSign || (isMachine && (leadsToPrice(words[at - 1]) || words[at + 1]?.text === 'k'));
        const number = readNumber(words, at, isMoney);
        if (!number || (!hasSign && isPartOfCode(words, at))) continue;

        const after = wordAfter(words, number);
        const hasSignAfter =
            !hasSign && after?.text === '$' && wordAfter(words, { next: number.next + 1 })?.type !== 'number';
        const namesCurrency = isCurrency(after) || isCents(after) || hasSignAfter;
        const next = number.next + Number(namesCurrency);
        const measure = wordAfter(words, { next }) && measureNames.startingAt(words, next);
        const hasCurrency = hasSign || namesCurrency;
        const isCode = !hasCurrency && !measure && after?.type === 'word' && after.gap === '' && !isLink(after);
        const amount =
            isCents(after) && /^\d\d?$/.test(number.amount) ? `0.${number.amount.padStart(2, '0')}` : number.amount;
        if (amount && !isCode) {
            figures.push({
                at: at - Number(hasSign),
                next,
                amount,
                hasCurrency,
                measure: measure?.value,
                afterMeasure: measure?.next ?? next,
            });
        }
        at = next - 1;
    }
    return figures;
}

/** What a figure can mean: nothing, one amount, or two as in "15.000". */
export function readingsOf({ amount }: Pick<Figure, 'amount'>, places: number): number[] {
    // Most figures are plain, and a message may hold two thousand.
    if (/^[1-9](?:\d{0,8}|\d{0,5}\.\d\d|\d{0,2},\d\d0)$/.test(amount)) return [Number(amount.replace(',', ''))];
    const parsed = parseAmount(amount, places);
    return ('value' in parsed ? [parsed.value] : (parsed.readings ?? [])).filter((value) => value > 0);
}
