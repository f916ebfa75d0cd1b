import { PRICE_PLACES } from '../../amounts';
import type { Found } from '../../search/phrases';
import { type Cue, cuesAfter, cuesBefore, isFiller } from '../cues/money';
import { type Figure, readingsOf } from '../figures';
import { measureNames } from '../measures';
import {
    type Passage,
    type Span,
    byWord,
    holdsHead,
    isEmpty,
    leadUpTo,
    oneOf,
    restAfter,
    sameClause,
    textOf,
    within,
    wordAfter,
    wordsOf,
} from '../passage';
import { type Amount, hasRole, isNear } from './amount';
import { pricedByAfter, pricedByBefore } from './pricedBy';
import { roleOf } from './roles';
import { isUnitName, isUnsignedMoney } from './unsigned';

type CueAt = (Found<Cue> | undefined)[];

/** In words. */
const SHORT_LABEL = 3;

/** What may stand between a price and the one that it was cut to: "a tan solo", "la bajamos a". */
const CUT = /^(?:(?:[tsl]e )?(?:l[ao]s? )?(?:re)?baj\S{1,5} )?a(?: tan)?(?: s[oó]lo| [uú]nicamente| nom[aá]s)?$/;

const isShortUnit = oneOf('mt kg pza');

/** The words from `from` on that lead up to a figure: its clause's, or else a label just before, as in "Precio:⏎$85". */
function leadOf({ words }: Passage, { at }: Figure, from: number, cueAt: CueAt): Span {
    const own = { at: Math.max(leadUpTo(words, at).at, from), next: at };
    // "La gruesa (144 piezas) a $38" goes on after its brackets.
    const aside = words[own.at]?.gap.includes(')') ? leadUpTo(words, own.at - 1).at : 0;
    if (
        aside > from &&
        words[aside]?.gap.includes('(') &&
        measureNames.startingAt(words, aside - 1) &&
        words.slice(own.at, at).every(isFiller)
    )
        return { at: Math.max(leadUpTo(words, aside - 1).at, from), next: at };
    if (!isEmpty(own)) return own;
    const label = { at: leadUpTo(words, at - 1).at, next: at };
    if (label.at < from) return own;

    const cued = cueAt.slice(label.at, at).map(Boolean);
    const endsInCue = words[at - 1]?.sentence === words[at]?.sentence && cued.slice(-SHORT_LABEL).includes(true);
    // An arrow that opens a line is a bullet, and makes no label of the line above.
    const isAnnounced = /^[^\n]*:|\(/.test(words[at]?.gap ?? '') || words[label.at]?.text.startsWith('precio');
    return endsInCue || isAnnounced || !cued.includes(false) ? label : own;
}

/** The cue that only small words part from the end of a lead: "precio por metro de solo". */
function adjacentCue({ words }: Passage, lead: Span, cueAt: CueAt): Found<Cue> | undefined {
    let index = lead.next - 1;
    while (
        index >= lead.at &&
        !cueAt[index] &&
        (isFiller(words[index]) || isUnitName(words[index]) || isShortUnit(words[index]))
    )
        index--;
    return index >= lead.at ? cueAt[index] : undefined;
}

/** The cue that follows an amount. In "$89 mayoreo a $75" that word is the second amount's. */
function trailingCue({ words }: Passage, next: number): Found<Cue> | undefined {
    const cue = wordAfter(words, { next }) && cuesAfter.startingAt(words, next);
    if (!cue || cue.value === 'none') return undefined;
    const object = wordAfter(words, {
        next: cue.next + Number(cue.value !== 'price' && isFiller(wordAfter(words, cue))),
    });
    if (cue.value === 'secondary' && object?.type === 'number') return undefined;
    return cue.value === 'other' || cue.value === 'retail' || object?.text !== '$' ? cue : undefined;
}

/** Whether a distant cue was about an earlier number: the tank of "depósito de 4 litros 1000 watts una pieza $1,650". */
const isSpent = ({ words }: Passage, cue: Span, lead: Span) =>
    lead.next - cue.next > SHORT_LABEL * 2 &&
    words.slice(cue.next, cue.next + 2).some(({ type, text }) => type === 'number' && !/^20[0-3]\d$/.test(text));

const isAsked = ({ words }: Passage, span: Span) => words[restAfter(words, span).next]?.gap.startsWith('?');

/** "Nueva $15,000" or "nueva en $15,000", away from the clause that names the goods. */
export function isPricedAsNew(passage: Passage, { lead }: Amount): boolean {
    const last = wordsOf(passage, lead)
        .filter((word) => !isFiller(word))
        .pop();
    return /^nuev[oa]s?$/.test(last?.text ?? '') && !holdsHead(passage, lead);
}

/** "De $70 a $62" is a cut, where "de $62 a $70" and "$62-$70" are ranges. */
function settlePair(passage: Passage, first: Amount, second: Amount): void {
    const { words } = passage;
    if (!sameClause(words, first.at, second.at)) return;
    const between = textOf(passage, { at: first.next, next: second.at }).toLowerCase();
    const isOther = first.role === 'other';
    if (CUT.test(between) && second.value < first.value) {
        second.role = isOther && words[first.at - 1]?.text !== 'de' && !between.includes('baj') ? 'other' : 'stated';
        second.per ??= first.per;
        first.role = 'other';
    } else if (['a', 'hasta', 'y'].includes(between) || (!between && words[second.at]?.gap.includes('-'))) {
        first.role = second.role = isOther ? 'other' : 'limit';
        first.per ??= second.per;
    }
}

/** A lower amount after a like one may be compared with it. */
function settleComparison(passage: Passage, first: Amount, second: Amount): void {
    if (second.value >= first.value || !isNear(first, second)) return;
    // "$165 kilo, $148 por rollo" is still by the kilo.
    const isBulk = second.per?.measure?.isContainer && !second.per.measure.size && second.role !== 'other';
    if (isBulk && (first.per ? first.per.measure?.size === 1 : hasRole(first, 'retail', 'wholesale')))
        [second.role, second.per] = ['wholesale', undefined];
    if (second.per) return;
    // "Nueva $15,000, esta en $9,000"
    if (isPricedAsNew(passage, first) && hasRole(second, 'stated', 'reduced', 'plain', 'labelled'))
        first.role = 'other';
    // "Antes $78 el metro, ahora $62"
    if (first.role === 'other' && second.role === 'reduced') second.per = first.per;
}

/** "A $129 el kilo. Perdón, es a $139" withdraws the first amount. A correction that is not understood leaves both in doubt. */
function settleCorrection(first: Amount, second: Amount): void {
    if (!isNear(first, second) || hasRole(second, 'other', 'wholesale', 'secondary', 'limit')) return;
    second.per ??= first.per;
    if (first.role !== 'other' && hasRole(second, 'labelled', 'unsure')) first.role = second.role = 'unsure';
    else [first.role, second.role] = ['other', first.role];
}

/** Every sum of money in a passage, with what it is. */
export function findAmounts(passage: Passage, figures: Figure[]): Amount[] {
    if (figures.length === 0) return [];
    const allCues = cuesBefore.findAll(passage.words);
    const cueAt = byWord(passage.words, allCues);
    const corrections = new Map<number | undefined, number>();
    for (const { at, value } of allCues) if (value === 'corrected') corrections.set(passage.words[at]?.sentence, at);
    const figureAt = byWord(passage.words, figures);
    const amounts: Amount[] = [];
    let isFirst = true;

    for (const figure of figures) {
        const previous = amounts[amounts.length - 1];
        const isInCue = !figure.hasCurrency && cueAt[figure.at]?.value === 'wholesale';
        const readings = isInCue || figure.at < (previous?.next ?? 0) ? [] : readingsOf(figure, PRICE_PLACES);
        if (readings.length === 0) continue;

        const { at } = figure;
        const value = Math.max(...readings);
        const lead = leadOf(passage, figure, previous?.next ?? 0, cueAt);
        const adjacent = adjacentCue(passage, lead, cueAt);
        const apologyAt = corrections.get(passage.words[at]?.sentence) ?? at;
        const isCorrection = apologyAt < at && apologyAt >= (previous?.next ?? at);
        const { per: perAfter, next } = pricedByAfter(passage, figure);
        if (
            !figure.hasCurrency &&
            !isUnsignedMoney({ passage, figure, value, cue: adjacent?.value, per: perAfter, previous, isCorrection })
        )
            continue;

        const trailing = trailingCue(passage, next);
        // "2 pagos de 3,500 o 6,500 de contado" starts afresh after its "o".
        const isAlternative = passage.words[at - 1]?.text === 'o' && passage.words[at - 2]?.type === 'number';
        if (isAlternative && trailing) lead.at = at;
        const cues = within(cueAt, lead)
            // "Desde 50 m $75" bounds the meters, and not the price.
            .filter((cue) => (cue.value !== 'limit' || cue === adjacent) && !isSpent(passage, cue, lead))
            // A sample is an extra, except to those who make samples.
            .filter((cue) => passage.goods?.slug !== 'diseno-muestras' || passage.words[cue.at]?.text !== 'muestra')
            // Only its accent tells "costó" from "costo", and "cobró" from "cobro".
            .map((cue) => (/(?:cost|pag|cobr|trabaj)ó/i.test(textOf(passage, cue)) ? 'other' : cue.value));
        const per = perAfter ?? pricedByBefore(passage, lead, figureAt, value);
        const role = roleOf(passage, {
            at,
            next,
            lead,
            per,
            cues,
            adjacent,
            cueAfter: trailing?.value,
            isFirst,
        });
        const amount = { at, next: trailing?.next ?? next, readings, value, role, per, lead };
        // "¿Te llegó de $2,000 la luz?" only draws the reader in.
        if (role === 'unsure' && isAsked(passage, amount)) amount.role = 'other';
        if (previous) settlePair(passage, previous, amount);
        if (previous) settleComparison(passage, previous, amount);
        if (previous && isCorrection) settleCorrection(previous, amount);
        amounts.push(amount);
        isFirst &&= amount.role === 'other';
    }
    return amounts;
}
