import { PRICE_PLACES } from '../amounts';
import type { Head } from '../search/headNoun';
import { findColor } from '../listing/colors';
import { measureNames } from './measures';
import { cuesAfter, cuesBefore } from './cues/money';
import { type Figure, readingsOf } from './figures';
import { MEASURES } from './measures';
import {
    type Passage,
    type Span,
    byWord,
    isEmpty,
    leadUpTo,
    oneOf,
    restAfter,
    sameClause,
    textOf,
    within,
} from './passage';
import { type PricedBy, pricedByAfter, pricedByBefore } from './pricedBy';
import { isWholeMachine } from './subject';
import { isPlausible } from './unit';

/**
 * What the words around an amount make of it: `stated` is called the price, and `reduced` a new, lower one. `plain`
 * follows the goods or stands alone, and `labelled` follows other words, as in "mesa $800". `unsure` may well be
 * something else, and `other` is something else.
 */
export type Role =
    'stated' | 'reduced' | 'plain' | 'labelled' | 'retail' | 'wholesale' | 'secondary' | 'limit' | 'unsure' | 'other';

/** A sum of money in a message. Its span takes in its unit. */
export interface Amount extends Span {
    readings: number[];
    role: Role;
    per?: PricedBy;
    /** The words that lead up to it. */
    lead: Span;
}

type Cue = ReturnType<typeof cuesBefore.findAll>[number]['value'];

const isPreposition = oneOf('a en');
const isFiller = oneOf('a en de es son serian solo tan unicamente al el la por x');
const isConjunction = oneOf('y o a con sin ya solo');
const isPlus = oneOf('+ mas');
const isVariant = oneOf(
    'liso lisa estampado estampada color colores tonos chico mediano grande ancho talla cada c las los',
);
const isFullUnit = oneOf('metro kilo pieza rollo');
const isSpecification = oneOf(
    'del calibre cal numero num no talla modelo mod ancho rinde año serie linea tex desde de',
);
const isConditionWord = oneOf('usada usado nueva nuevo seminueva funcionando uso');
/** A clause with one of these tells of something that happened or is needed, and seldom gives the price. */
const isNarrative = oneOf('le les me nos tiene trae necesita ocupa requiere falta faltan hay si');
const isYear = (value: number) => value >= 1980 && value <= 2035;
const SHORT_LABEL = 3;
const CHEAPEST_UNSIGNED = 500;

/** The words that lead up to a figure: those of its clause, or else a label just before, as in "Precio:⏎$85". */
function leadOf({ words }: Passage, figure: Figure, from: number, cueAt: readonly unknown[]): Span {
    const own = leadUpTo(words, figure.at);
    if (!isEmpty(own) || figure.at <= from) return { at: Math.min(Math.max(own.at, from), own.next), next: own.next };
    const label = { at: leadUpTo(words, figure.at - 1).at, next: figure.at };
    const [last, first] = [words[figure.at - 1], words[figure.at]];
    const isLabel =
        (last?.sentence === first?.sentence &&
            cueAt.slice(Math.max(label.at, label.next - SHORT_LABEL), label.next).some(Boolean)) ||
        /[:(]/.test(first?.gap ?? '') ||
        words[label.at]?.text.startsWith('precio') ||
        cueAt.slice(label.at, label.next).every(Boolean);
    return isLabel && label.at >= from ? label : own;
}

/** Whether a number with no "$" or "pesos" is money. That takes words which say so. */
function isUnsignedMoney(
    passage: Passage,
    figure: Figure,
    cue: Cue | undefined,
    per: PricedBy | undefined,
    isDear: boolean,
): boolean {
    const { words, mentionAt } = passage;
    const before = sameClause(words, figure.at - 1, figure.at) ? words[figure.at - 1] : undefined;
    const [value = 0] = readingsOf(figure, PRICE_PLACES).slice(-1);
    const rest = restAfter(words, figure);
    const isClosed = isEmpty(rest) || cuesAfter.startingAt(words, figure.next) !== undefined;
    if (figure.measure && figure.measure !== MEASURES.several) {
        // Nobody counts "3.50 pza" or "32.50 metro".
        const hasCentavos = /\.\d0$/.test(figure.amount) && !words[figure.next]?.text.endsWith('s');
        if (hasCentavos && (figure.measure.unit === 'piece' || (figure.measure.unit && value > 10 && !before)))
            return true;
        return value !== 1 && isFullUnit(words[figure.next]) && (cue !== undefined || isPreposition(before));
    }
    if (
        cue === 'price' ||
        cue === 'retail' ||
        cue === 'wholesale' ||
        (cue === 'reduced' && !/^(d[eoa]|rem)/.test(before?.text ?? ''))
    )
        return per
            ? true
            : isClosed ||
                  (isDear && value >= CHEAPEST_UNSIGNED) ||
                  cuesBefore.startingAt(words, figure.next) !== undefined;
    // "El metro a 72"
    const unitAt = isPreposition(before) ? figure.at - 2 : figure.at - 1;
    const opensWithUnit =
        isFullUnit(words[unitAt]) && words.slice(leadUpTo(words, figure.at).at, unitAt).every(isFiller);
    if (opensWithUnit && isClosed && sameClause(words, unitAt, figure.at)) return true;
    const followsName =
        mentionAt[figure.at] !== undefined ||
        mentionAt[figure.at - 1]?.senses.some(({ strength }) => strength === 'brands');
    if (isSpecification(before) || (followsName && !isPreposition(before))) return false;
    if (per?.isLinked && per.measure !== MEASURES.several && per.measure !== MEASURES.other) return true;
    if (cuesAfter.startingAt(words, figure.next)?.value === 'price') return !isYear(value) || isPreposition(before);
    if (cue && isPreposition(before) && (isClosed || value >= CHEAPEST_UNSIGNED))
        return !isYear(value) || cue === 'selling' || cue === 'reduced';
    if (!isDear || value < CHEAPEST_UNSIGNED || isYear(value)) return false;
    const isWrittenAsMoney = /mil|k|,/.test(figure.amount);
    if (isPreposition(before)) return isClosed || isWrittenAsMoney;
    if (!before && isWrittenAsMoney && isConjunction(words[figure.next])) return true;
    return (
        isClosed &&
        (isConditionWord(before) || /mil|k/.test(figure.amount) || (!before && (isWrittenAsMoney || value % 50 === 0)))
    );
}

/** A bare number much like the price before it: "68 el metro, de 100 en adelante a 63". */
function isNextTier({ words }: Passage, figure: Figure, previous?: Amount): boolean {
    const share = Number(readingsOf(figure, PRICE_PLACES)[0]) / Number(previous?.readings[0]);
    if (!(share > 0.6 && share < 1.4) || figure.measure) return false;
    const opensClause = !sameClause(words, figure.at - 1, figure.at);
    if (opensClause) return ['limit', 'wholesale'].includes(cuesBefore.startingAt(words, figure.next)?.value ?? '');
    return (
        isPreposition(words[figure.at - 1]) &&
        words[figure.at - 2]?.type !== 'number' &&
        isEmpty(restAfter(words, figure))
    );
}

function roleOf(cues: Cue[], after: string | undefined, per: PricedBy | undefined, head?: Head): Role | undefined {
    const isService = head?.subcategory.category === 'services';
    const hasOwnUnit = per?.isLinked && per.measure?.unit !== undefined && per.measure.unit !== 'service';
    const telling = cues.filter(
        (cue) =>
            cue !== 'none' &&
            cue !== 'costs' &&
            !(cue === 'upkeep' && (isService || hasOwnUnit)) &&
            !(cue === 'extra' && hasOwnUnit),
    );
    const cue = telling[telling.length - 1];
    if (after === 'other' || cue === 'other' || cue === 'extra' || cue === 'upkeep') return 'other';
    if (cue === 'setUp') return 'secondary';
    // "Nueva cuesta más de $6,000" and "antes, por mayoreo $80" are still other money.
    if (
        cue !== 'price' &&
        cue !== 'selling' &&
        cue !== 'reduced' &&
        telling.some((earlier) => earlier === 'other' || earlier === 'extra')
    )
        return 'other';
    if (cue === 'retail' || cue === 'wholesale' || cue === 'secondary' || cue === 'limit') return cue;
    const label = telling.find((earlier) => earlier === 'retail' || earlier === 'wholesale') ?? after;
    if (label === 'retail' || label === 'wholesale' || label === 'secondary' || label === 'limit') return label;
    if (cue === 'reduced') return cue;
    return cue || after === 'price' || cues.includes('costs') ? 'stated' : undefined;
}

/** The role of an amount that no cue names, by what else leads up to it. */
function roleOfUnnamed({ words, mentionAt }: Passage, lead: Span, per: PricedBy | undefined, head?: Head): Role {
    const leading = words.slice(lead.at, lead.next);
    const isCost =
        leading.length > 1 && leading[leading.length - 1]?.text === 'de' && leading[leading.length - 2]?.text !== 'es';
    if (head && head.mention.at >= lead.at && head.mention.at < lead.next) return isCost && !per ? 'unsure' : 'plain';
    if (!per && (isCost || leading.some(isNarrative))) return 'unsure';

    const opening = leading.findIndex((word) => !isFiller(word));
    const [word, mention] = [leading[opening], mentionAt[lead.at + opening]];
    const holdsCount = leading.some(
        ({ type }, index) => type === 'number' && measureNames.startingAt(words, lead.at + index + 1)?.value.unit,
    );
    if (
        word?.type !== 'word' ||
        holdsCount ||
        cuesBefore.startingAt(words, lead.at) ||
        measureNames.startingAt(words, lead.at + opening)
    )
        return 'plain';
    const restatesGoods = mention?.senses.some(
        ({ subcategory, strength }) => subcategory === head?.subcategory || strength === 'brands',
    );
    if (
        restatesGoods ||
        isVariant(word) ||
        isConditionWord(word) ||
        findColor(word.text) ||
        cuesBefore.startingAt(words, lead.at + opening)
    )
        return 'plain';
    const namesOtherGoods = mention?.senses.some(({ strength }) => strength === 'nouns' || strength === 'broad');
    return per?.isLinked && !namesOtherGoods ? 'plain' : 'labelled';
}

/** Every sum of money in a passage, with what it is. */
export function findAmounts(passage: Passage, figures: Figure[], head?: Head): Amount[] {
    const { words } = passage;
    const cueAt = byWord(words, cuesBefore.findAll(words));
    const figureAt = byWord(words, figures);
    const amounts: Amount[] = [];

    for (const figure of figures) {
        const previous = amounts[amounts.length - 1];
        if (previous && figure.at < previous.next) continue;
        const lead = leadOf(passage, figure, previous?.next ?? 0, cueAt);
        const { per: perAfter, next } = pricedByAfter(passage, figure, head);
        let start = figure.at;
        while (start > lead.at && (isFiller(words[start - 1]) || isFullUnit(words[start - 1])) && !cueAt[start - 1])
            start--;
        const adjacent = start > lead.at ? cueAt[start - 1]?.value : undefined;
        const readings = readingsOf(figure, PRICE_PLACES);
        const isMoney =
            figure.hasCurrency ||
            isNextTier(passage, figure, previous) ||
            isUnsignedMoney(passage, figure, adjacent, perAfter, isWholeMachine(head?.subcategory));
        if (!isMoney || readings.length === 0) continue;

        // "Desde 50 m $75" bounds the meters, and not the price. Only its accent tells "costó" from "costo".
        const cues = within(cueAt, lead)
            .filter((cue) => cue.value !== 'limit' || isEmpty({ at: cue.next, next: start }))
            .map((cue) => (/costó/i.test(textOf(passage, cue)) ? 'other' : cue.value));
        const trailing = sameClause(words, next, next - 1) ? cuesAfter.startingAt(words, next) : undefined;
        // In "$89 mayoreo $75" the label is the second amount's.
        const labelsNext =
            trailing &&
            trailing.value !== 'other' &&
            sameClause(words, trailing.next, next) &&
            figureAt[trailing.next]?.hasCurrency;
        const after =
            labelsNext && !(cues.length === 0 && amounts.length === 0 && trailing.value === 'retail')
                ? undefined
                : trailing;
        const perBefore = pricedByBefore(passage, lead, figureAt, head);
        // Cloth "por rollo $75" is still priced by the meter.
        const isByRoll =
            perBefore?.measure?.isContainer &&
            !isPlausible(Math.max(...readings), perBefore.measure, head?.subcategory);
        const per = perAfter ?? (isByRoll ? undefined : perBefore);
        const isOnTop =
            isPlus(words[figure.at - 1]) &&
            !/^[oy]$/.test(words[figure.at - 2]?.text ?? '') &&
            sameClause(words, figure.at - 2, figure.at);
        const unnamed = roleOfUnnamed(passage, lead, perAfter, head);
        const named = roleOf(cues, isOnTop ? 'other' : after?.value, per, head);
        // In "la mesa cuesta $800" and "pago en dos partes de $2,000", the verb is about something else.
        const isMisplaced =
            (named === 'stated' || named === 'reduced') &&
            unnamed !== 'plain' &&
            after?.value !== 'price' &&
            (cues.every((cue) => cue === 'costs') || (!adjacent && words[figure.at - 1]?.text === 'de'));
        let role = named && !isMisplaced ? named : unnamed;
        const isAside = words[leadUpTo(words, figure.at).at]?.gap.includes('(') && !per?.measure;
        const isUpgrade = role === 'labelled' && words[lead.at]?.text === 'con' && previous;
        if ((isAside && ['stated', 'plain', 'labelled'].includes(role)) || isUpgrade) role = 'secondary';
        const amount = { at: figure.at, next: after?.next ?? next, readings, role, per, lead };
        if (previous) settlePair(passage, previous, amount);
        amounts.push(amount);
    }
    return amounts;
}

/** "De $70 a $62" is a cut, where "de $62 a $70" and "$62-$70" are ranges. */
function settlePair({ words }: Passage, first: Amount, second: Amount): void {
    const between = words
        .slice(first.next, second.at)
        .map(({ text }) => text)
        .join(' ');
    const isJoined = /^(a|a solo|hasta|y)$/.test(between) || (between === '' && words[second.at]?.gap.includes('-'));
    if (!isJoined || !sameClause(words, first.at, second.at)) return;
    if (Number(second.readings[0]) < Number(first.readings[0]) && between.startsWith('a')) {
        [first.role, second.role] = [
            'other',
            first.role === 'other' && words[first.at - 1]?.text !== 'de' ? 'other' : 'stated',
        ];
        second.per ??= first.per;
    } else {
        first.role = second.role = first.role === 'other' ? 'other' : 'limit';
        first.per ??= second.per;
    }
}
