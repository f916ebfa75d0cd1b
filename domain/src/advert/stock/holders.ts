import type { Figure } from '../figures';
import { MEASURES, type Measure, measureNames } from '../measures';
import { type Passage, leadUpTo, oneOf, wordAfter, wordsOf } from '../passage';

export const isRoughly = oneOf('aprox aproximadamente como unos unas entre');
const describesHolder = oneOf('aprox aproximadamente como unos unas entre cerrado cerrada completo completa entero');
const joinsContent = oneOf('de con c / trae traen tiene contiene son pesa pesan');
const isEach = oneOf('por x cada el la / c');

/** The roll of "50 m por rollo", or of "5 rollos de 50 m cada uno". */
export function holderAfter({ words }: Passage, figure: Figure, earlier?: { measure?: Measure }): Measure | undefined {
    const next = figure.afterMeasure + Number(isRoughly(words[figure.afterMeasure]));
    const link = wordAfter(words, { next });
    if (!isEach(link)) return undefined;
    const isEachOne = link?.text === 'cada' || link?.text === 'c';
    const holder =
        measureNames.startingAt(words, next + 1)?.value ??
        (isEachOne ? (earlier?.measure ?? MEASURES.roll) : undefined);
    return holder?.unit && holder !== figure.measure ? holder : undefined;
}

/** A bolt of cloth is also called a piece, and a gross holds pieces. */
const canHold = (holder: Measure, content?: Measure) =>
    holder !== content &&
    (holder.isContainer ??
        (holder === MEASURES.piece
            ? content === MEASURES.meter
            : holder.pack && holder.size && content === MEASURES.piece));

/** The roll of "rollo de 50 m" and "rollo (50 m)". */
export function holderBefore(passage: Passage, figure: Figure): Measure | undefined {
    const { words } = passage;
    const at = figure.at - Number(words[figure.at - 1]?.text === 'aprox' && words[figure.at]?.gap === '. ');
    const isInBrackets = words[leadUpTo(words, at).at]?.gap.includes('(');
    const lead = wordsOf(passage, leadUpTo(words, at, isInBrackets ? 'sentence' : 'clause'));
    // "7 rollos de a 100 vienen siendo 700 metros" has been multiplied already.
    const [count = 0, each = 0] = lead.filter(({ type }) => type === 'number').map(({ sound }) => Number(sound));
    if (count > 1 && count * each === Number(figure.amount.replace(',', ''))) return undefined;
    const holders = measureNames.findAll(lead).filter(({ value }) => canHold(value, figure.measure));
    return holders
        .reverse()
        .find(({ next }) => lead.slice(next).every(describesHolder) || lead.slice(next - 1).some(joinsContent))?.value;
}
