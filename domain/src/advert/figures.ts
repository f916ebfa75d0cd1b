import { parseAmount } from '../input/amount';
import type { Word } from '../search/words';
import { type Measure, measureNames } from './measures';
import { type Passage, type Span, oneOf, sameClause } from './passage';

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
const goesOnInWords = oneOf('medio media pico tantos');
const isLink = oneOf('a x c por en');

function digitsOf(word: Word | undefined): string | undefined {
    if (word?.type !== 'number') return word && SPELLED.get(word.text);
    return /^\d/.test(word.text) ? word.text : word.sound;
}

/** Whether the word at an index is glued to the one before, as in "F4", "DDL-8700" and "40/2". */
const isGlued = (words: Word[], index: number) => index > 0 && /^-?$/.test(words[index]?.gap ?? ' ');

function isPartOfCode(words: Word[], at: number): boolean {
    const [earlier, before] = [words[at - 2], words[at - 1]];
    if (before?.text === '#') return true;
    if (before?.text === '/') return earlier?.type === 'number' && isGlued(words, at);
    if (words[at + 1]?.text === '/' && isGlued(words, at + 1) && words[at + 2]?.type === 'number') return true;
    return before?.type === 'word' && isGlued(words, at) && !(isLink(before) && earlier?.type === 'number');
}

/** The digits and scale words from an index on: "12 500", "15 mil 500", "ocho mil quinientos", "15k". */
function readNumber(words: Word[], at: number, isMoney: boolean): { amount: string; next: number } | undefined {
    const follows = (index: number) => (sameClause(words, index, at) ? words[index] : undefined);
    const isHundreds = (index: number) =>
        /^\d{3}(\.\d\d)?$/.test(digitsOf(follows(index)) ?? '') &&
        follows(index)?.gap === ' ' &&
        !(
            follows(index + 1) &&
            (measureNames.startingAt(words, index + 1) ?? /^(%|v|disponibles)$/.test(follows(index + 1)?.text ?? ''))
        );

    const isBareThousand =
        words[at]?.text === 'mil' && (!sameClause(words, at - 1, at) || leadsToThousand(words[at - 1]));
    let amount = isBareThousand ? '1' : digitsOf(words[at]);
    if (amount === undefined) return undefined;
    let next = isBareThousand ? at : at + 1;
    if (
        /^\d{1,3}$/.test(amount) &&
        isHundreds(next) &&
        ((isMoney && amount.length < 3) || words[next]?.text === '000')
    ) {
        amount += ` ${digitsOf(words[next++])}`;
    } else if (isScale(follows(next)) || (isMoney && follows(next)?.text === 'k' && isGlued(words, next))) {
        amount += ` ${words[next++]?.text}`;
        if (isHundreds(next)) amount += ` ${digitsOf(words[next++])}`;
    }
    const isSpelled = !/^\d/.test(words[next - 1]?.text ?? '');
    const goesOn =
        follows(next)?.text === 'y' && (goesOnInWords(follows(next + 1)) || (isSpelled && digitsOf(follows(next + 1))));
    return goesOn ? { amount: '', next: next + 2 } : { amount, next };
}

/** `isDear` says that "15k" is fifteen thousand pesos, and not fifteen kilos. */
export function findFigures({ words }: Passage, isDear: boolean): Figure[] {
    const figures: Figure[] = [];
    for (let index = 0; index < words.length; index++) {
        const hasSign = words[index - 1]?.text === '$' && figures[figures.length - 1]?.next !== index;
        const number = readNumber(
            words,
            index,
            hasSign ||
                (isDear && /^(a|en|precio|pido)$/.test(words[index - 1]?.text ?? '')) ||
                (isDear && words[index + 1]?.text === 'k'),
        );
        if (!number || (!hasSign && isPartOfCode(words, index))) continue;

        let { amount, next } = number;
        const after = sameClause(words, next, index) ? words[next] : undefined;
        const hasSignAfter =
            !hasSign &&
            after?.text === '$' &&
            (words[next + 1]?.type !== 'number' || !sameClause(words, next + 1, next));
        const isNamed = isCurrency(after) || isCents(after) || hasSignAfter;
        if (isCents(after) && /^\d\d?$/.test(amount)) amount = `0.${amount.padStart(2, '0')}`;
        if (isNamed) next++;
        const measure = sameClause(words, next, index) ? measureNames.startingAt(words, next) : undefined;
        const endsInLetters =
            words[next]?.type === 'word' && words[next]?.gap === '' && !measure && !isLink(words[next]);
        const hasCurrency = hasSign || isNamed;
        if (amount && (hasCurrency || !endsInLetters)) {
            const at = hasSign ? index - 1 : index;
            figures.push({
                at,
                next,
                amount,
                hasCurrency,
                measure: measure?.value,
                afterMeasure: measure?.next ?? next,
            });
        }
        index = next - 1;
    }
    return figures;
}

/** What a figure can mean: nothing, one amount, or two as in "15.000". */
export function readingsOf({ amount }: Pick<Figure, 'amount'>, places: number): number[] {
    const parsed = parseAmount(amount, places);
    return ('value' in parsed ? [parsed.value] : (parsed.readings ?? [])).filter((value) => value > 0);
}
