import { isWholeMachine } from '../catalog';
import { parseAmount } from '../input/amount';
import { namedPhrases } from '../search/phrases';
import { soundOf } from '../search/wordKeys';
import type { Word } from '../search/words';
import { MEASURES, type Measure, measureNames } from './measures';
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

/** The numbers up to twelve are already digits in a word's `sound`. */
const SPELLED = new Map(
    `trece:13 catorce:14 quince:15 dieciseis:16 diecisiete:17 dieciocho:18 diecinueve:19 veinte:20 veintiun:21 veintidos:22
    veintitres:23 veinticuatro:24 veinticinco:25 veintiseis:26 veintisiete:27 veintiocho:28 veintinueve:29 treinta:30
    cuarenta:40 cincuenta:50 sesenta:60 setenta:70 ochenta:80 noventa:90 cien:100 doscientos:200 trescientos:300
    cuatrocientos:400 quinientos:500 seiscientos:600 setecientos:700 ochocientos:800 novecientos:900`
        .split(/\s+/)
        .map((pair) => pair.split(':') as [string, string])
        .flatMap(([name, digits]) =>
            [name, name.replace(/entos$/, 'entas')].map((form) => [soundOf(form), digits] as const),
        ),
);

const TONS = namedPhrases({ '0.5': 'media tonelada', '1': 'una tonelada', '1.5': 'una? tonelada y media' });

const isCurrency = oneOf('pesos peso pesitos mxn mn varos baros bolas varitos varo pesotes pesillos morlacos');
const isCents = oneOf('centavos ctvs cts');
const endsCentavos = oneOf('el la por cada x');
const isScale = oneOf('mil millon millones');
const extendsNumber = oneOf('millon millones k y con un');
const leadsToThousand = oneOf(
    'a en de tengo precio ocupo necesito hay quedan son vendo pido quiero tenemos busco compro',
);
const leadsToPrice = oneOf('a en precio pido');
const standsForNumber = oneOf('un una media tonelada');
const leadsToOne = oneOf('hay queda solo solamente nomas');
const isQuantified = oneOf('% v disponibles');
const goesOnInWords = oneOf('medio media pico tantos cacho');
const isLink = oneOf('a x c por en');

/** The value of a word below a thousand, or else 0. */
function spelledValue(word?: Word): number {
    if (word?.type === 'number') return /^\d/.test(word.text) ? 0 : Number(word.sound);
    return Number(SPELLED.get(word?.sound ?? '') ?? 0);
}

/** The digits at an index, or those of the words from there on: "ciento treinta y cinco". */
function digitsAt(words: Word[], at: number): { digits: string; next: number } | undefined {
    const first = words[at];
    if (first?.text === 'un' && words[at + 1]?.text === 'peso') return { digits: '1', next: at + 1 };
    if (first && /^\d/.test(first.text)) return { digits: first.text, next: at + 1 };
    let last = first?.text === 'ciento' && spelledValue(wordAfter(words, { next: at + 1 })) ? 100 : spelledValue(first);
    let [value, next] = [last, at + 1];
    if (last >= 100) {
        last = spelledValue(wordAfter(words, { next })) % 100;
        [value, next] = [value + last, next + Number(last > 0)];
    }
    const hasUnits = last >= 30 && last < 100 && wordAfter(words, { next })?.text === 'y';
    const units = hasUnits ? spelledValue(words[next + 1]) || Number(words[next + 1]?.text === 'un') : 0;
    if (units > 0 && units < 10) [value, next] = [value + units, next + 2];
    return value > 0 ? { digits: String(value), next } : undefined;
}

const mayStartNumber = (word?: Word) =>
    word?.type === 'number' || word?.text === 'mil' || word?.text === 'ciento' || spelledValue(word) > 0;

/** Whether the word at an index is glued to the one before, as in "F4", "DDL-8700" and "40/2". */
const isGlued = (words: Word[], index: number) => index > 0 && (words[index]?.gap === '' || words[index]?.gap === '-');

function isPartOfCode(words: Word[], at: number): boolean {
    const [earlier, before] = [words[at - 2], words[at - 1]];
    if (before?.text === '#') return true;
    if (before?.text === '/') return earlier?.type === 'number' && isGlued(words, at);
    if (words[at + 1]?.text === '/' && isGlued(words, at + 1) && words[at + 2]?.type === 'number') return true;
    return before?.type === 'word' && isGlued(words, at) && !(isLink(before) && earlier?.type === 'number');
}

/** The inner numbers of "tallas 28 30 32 34" are neither money nor counts. */
const isInRow = (words: Word[], at: number, next: number) =>
    words[at - 1]?.type === 'number' &&
    words[at]?.gap === ' ' &&
    words[next]?.type === 'number' &&
    words[next]?.gap === ' ';

/** The three digits at an index, if they finish the number before them and count nothing of their own. Those of "2 mil 500 metros" may. */
function hundredsAt(words: Word[], at: number, mayCount: boolean) {
    const hundreds = wordAfter(words, { next: at })?.gap === ' ' ? digitsAt(words, at) : undefined;
    if (!hundreds || !/^\d{3}(\.\d\d)?$/.test(hundreds.digits)) return undefined;
    const following = wordAfter(words, hundreds);
    const countsSomething =
        following && (isQuantified(following) || (!mayCount && measureNames.startingAt(words, hundreds.next)));
    return countsSomething ? undefined : hundreds;
}

/** The digits and scale words from an index on: "12 500", "15 mil 500", "ocho mil quinientos", "15k". */
function readNumber(words: Word[], at: number, isMoney: boolean): Pick<Figure, 'amount' | 'next'> | undefined {
    const [first, second] = [words[at], words[at + 1]];
    // Most numbers are one word of digits.
    if (first && /^\d/.test(first.text) && !mayStartNumber(second) && !extendsNumber(second))
        return { amount: first.text, next: at + 1 };
    const isBareThousand =
        words[at]?.text === 'mil' &&
        (!wordBefore(words, { at }) ||
            words[at]?.gap.includes(':') ||
            leadsToThousand(words[at - 1]) ||
            spelledValue(words[at + 1]) >= 100);
    const start = isBareThousand ? { digits: '1', next: at } : digitsAt(words, at);
    if (!start) return undefined;

    let { digits: amount, next } = start;
    const scale = isBareThousand ? words[at] : wordAfter(words, start);
    const isScaled = scale !== undefined && (isScale(scale) || (isMoney && scale.text === 'k' && scale.gap === ''));
    if (isScaled) [amount, next] = [`${amount} ${scale.text}`, next + 1];
    const hundreds = hundredsAt(words, next, isScaled && !isMoney);
    const mayBeSpaced = hundreds?.digits === '000' || (isMoney && amount.length < 3);
    if (hundreds && (isScaled || (mayBeSpaced && /^\d{1,3}$/.test(amount))))
        [amount, next] = [`${amount} ${hundreds.digits}`, hundreds.next];

    // "Dos mil y pico" and "tres cincuenta" are left unread, and not read short.
    const link = wordAfter(words, { next });
    const sequelAt = next + Number(link?.text === 'y' || link?.text === 'con');
    const sequel = link && words[sequelAt];
    const goesOn = (link?.text === 'y' && goesOnInWords(sequel)) || spelledValue(sequel) >= 20;
    return goesOn ? { amount: '', next: sequelAt + 1 } : { amount, next };
}

/** The centavos after some whole pesos, given the index after these: "con cincuenta centavos", "y medio", "con 50 el metro". */
function centavosAt(words: Word[], at: number): { digits: string; next: number } | undefined {
    const link = wordAfter(words, { next: at })?.text;
    if (link === 'y' && isCurrency(words[at - 1]) && words[at + 1]?.text === 'medio')
        return { digits: '50', next: at + 2 };
    const cents =
        link === 'con' || (link && isCurrency(words[at - 1]))
            ? digitsAt(words, at + Number(link === 'con'))
            : undefined;
    if (cents?.digits.length !== 2) return undefined;
    const unit = wordAfter(words, cents);
    if (isCents(unit)) return { digits: cents.digits, next: cents.next + 1 };
    return !unit || endsCentavos(unit) ? cents : undefined;
}

export function findFigures({ words, goods }: Pick<Passage, 'words' | 'goods'>): Figure[] {
    const figures: Figure[] = [];
    const isMachine = isWholeMachine(goods);
    for (let at = 0; at < words.length; at++) {
        if (words[at]?.type === 'sign') continue;
        const isNumeral = mayStartNumber(words[at]);
        if (!isNumeral && !standsForNumber(words[at])) continue;
        // "Una" is an article, except in "solo hay una".
        if (words[at]?.text === 'una' && leadsToOne(wordBefore(words, { at })) && !wordAfter(words, { next: at + 1 }))
            figures.push({ at, next: at + 1, amount: '1', hasCurrency: false, afterMeasure: at + 1 });
        // "Ni un peso menos" is no price.
        const isOnePeso =
            words[at]?.text === 'un' &&
            words[at + 1]?.text === 'peso' &&
            words[at - 1]?.text !== 'ni' &&
            words[at + 2]?.text !== 'de';
        const tons = !isNumeral && TONS.startingAt(words, at);
        if (tons && words[at - 1]?.type !== 'number') {
            figures.push({
                at,
                next: tons.next,
                amount: tons.value,
                hasCurrency: false,
                measure: MEASURES.ton,
                afterMeasure: tons.next,
            });
            at = tons.next - 1;
            continue;
        }
        if (!isNumeral && !isOnePeso) continue;
        const hasSign = words[at - 1]?.text === '$' && figures[figures.length - 1]?.next !== at;
        // For a machine, "15k" is fifteen thousand pesos and not fifteen kilos.
        const isMoney = hasSign || (isMachine && (leadsToPrice(words[at - 1]) || words[at + 1]?.text === 'k'));
        const number = readNumber(words, at, isMoney);
        if (!number || (!hasSign && (isPartOfCode(words, at) || isInRow(words, at, number.next)))) continue;

        const after = wordAfter(words, number);
        const hasSignAfter =
            !hasSign && after?.text === '$' && wordAfter(words, { next: number.next + 1 })?.type !== 'number';
        const namesCurrency = isCurrency(after) || isCents(after) || hasSignAfter;
        const afterPesos = number.next + Number(namesCurrency);
        const mayHaveCentavos = namesCurrency || after?.text === 'con';
        const centavos = mayHaveCentavos && /^\d\d?$/.test(number.amount) ? centavosAt(words, afterPesos) : undefined;
        const next = centavos?.next ?? afterPesos;
        // "Son 4: tallas 30 a 36"
        const isParted = (next === number.next ? after : wordAfter(words, { next }))?.gap.includes(':') ?? true;
        const measure = isParted ? undefined : measureNames.startingAt(words, next);
        const hasCurrency = hasSign || namesCurrency || isCents(words[next - 1]);
        const isCode = !hasCurrency && !measure && after?.type === 'word' && after.gap === '' && !isLink(after);
        const pesos = centavos ? `${number.amount}.${centavos.digits}` : number.amount;
        const amount = isCents(after) && /^\d\d?$/.test(pesos) ? `0.${pesos.padStart(2, '0')}` : pesos;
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
    if (/^[1-9](?:\d{0,8}|\d{0,5}\.\d\d|\d{0,2},\d{3})$/.test(amount)) return [Number(amount.replace(',', ''))];
    if (amount === '0') return [];
    const thousands = /^([1-9]\d{0,2}) mil(?: ([1-9]\d\d))?$/.exec(amount);
    if (thousands) return [Number(thousands[1]) * 1000 + Number(thousands[2] ?? 0)];
    if (/^(?:[1-9]\d?\.\d|0\.[1-9]\d?)$/.test(amount)) return [Number(amount)];
    const parsed = parseAmount(amount, places);
    return ('value' in parsed ? [parsed.value] : (parsed.readings ?? [])).filter((value) => value > 0);
}
