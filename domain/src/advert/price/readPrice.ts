import Big from 'big.js';
import { PRICE_PLACES, fitsPlaces } from '../../amounts';
import { isWholeMachine } from '../../catalog';
import type { Kind } from '../../listing/terms';
import { mayMean, namesGoods } from '../../search/mentions';
import { isFiller, priceTerms } from '../cues/money';
import { MEASURES, type Measure, measureNames, unitFields } from '../measures';
import { type Passage, holdsHead, isEmpty, leadUpTo, oneOf, wordsOf } from '../passage';
import { type Count, isStock } from '../stock/counts';
import { withoutRepeats } from '../tidy';
import type { AdvertProduct, PriceChoice } from '../types';
import { type Amount, hasRole, isCalledPrice, isNear } from './amount';
import { findAnchor, findCandidates, isConditional, isRival } from './candidates';
import { findThresholds, tiersOf } from './tiers';
import { impliedMeasure, isPlausible } from './unit';

interface PriceReading extends Pick<AdvertProduct, 'price' | 'priceTiers' | 'plusVat' | 'priceQuestion'> {
    /** What the price is for. */
    measure?: Measure;
    /** The counts that start a volume price, and so are not stock. */
    thresholds?: Count[];
}

const MOST_CHOICES = 6;
const MOST_THRESHOLDS = 24;
const CHEAPEST_MACHINE = 800;
const CHEAPEST_HOME_MACHINE = 100;

const isBarter = oneOf('cambio cambia permuto intercambio');
const isSale = oneOf('vendo vende venta por x de tu tus ese esa');

/** "Cambio mi recta por una over", but not "vendo o cambio", "por cambio de giro" or "cambia tu motor". */
function isSwap(passage: Passage): boolean {
    const lead = wordsOf(passage, leadUpTo(passage.words, passage.head?.mention.at ?? 0));
    return lead.some(isBarter) && !lead.some(isSale);
}

/** "Pagamos $21,000" is a buyer's rate, but a seller's cost. */
const isPaidByPoster = ({ words }: Passage, { at }: Amount) =>
    words[at - 1 - Number(isFiller(words[at - 1]))]?.text === 'pagamos';

/** Whether the words, and for a machine the size of the amount, are enough to call it the price. */
function isEvident(passage: Passage, amount: Amount, kind: Kind, isUndisclosed: boolean): boolean {
    const { goods } = passage;
    const { role, value, per, lead } = amount;
    const isService = goods?.category === 'services';
    // A buyer's figure is a budget, unless it is the rate offered for work.
    if (kind === 'request') return isService && role === 'stated' && per?.isLinked === true;
    // The money in a swap only evens it out.
    if (isSwap(passage)) return false;

    if (hasRole(amount, 'labelled', 'unsure', 'limit') || (role === 'secondary' && isService)) return false;

    const isHomeMachine = goods?.slug === 'familiar' || goods?.slug === 'planchado';
    if (isWholeMachine(goods) && value < (isHomeMachine ? CHEAPEST_HOME_MACHINE : CHEAPEST_MACHINE)) return false;
    if (isCalledPrice(amount)) return true;
    if (role === 'likely') return !isUndisclosed && (!per?.measure || isPlausible(value, per.measure, goods));
    return !isUndisclosed || per !== undefined || isEmpty(lead) || holdsHead(passage, lead);
}

/** Whether a lower amount is for buying more: "mayoreo $75", "desde 50 m $75", "por rollo $75 el metro". */
function isVolumePrice(passage: Passage, amount: Amount, base: Amount, thresholds: Map<Amount, Count>): boolean {
    const named = measureNames.findAll(wordsOf(passage, leadUpTo(passage.words, amount.at, 'sentence')));
    const isBulk = (measure: Measure) =>
        measure.isContainer ?? (measure.unit === 'piece' || measure === MEASURES.several);
    const isByBulk = named.some(
        ({ value }) =>
            isBulk(value) &&
            (Number(value.size) > 1 ? value !== base.per?.measure : value !== (amount.per?.measure ?? MEASURES.piece)),
    );
    return (
        hasRole(amount, 'wholesale', 'limit') || thresholds.has(amount) || isByBulk || isConditional(passage, amount)
    );
}

/** The answers that an amount allows. A measure that no listing has gives a price per unit, if that is exact. */
function choicesFor(price: number, measure: Measure | undefined, counts: Count[]): PriceChoice[] {
    if (!measure?.basis) return [{ price, ...(measure && unitFields(measure)) }];
    const isLot = measure === MEASURES.several;
    const [content, another] = counts.filter((count) => (isLot ? isStock(count) : count.holder === measure));
    const inner = another ? undefined : content?.measure;
    const unit = measure.unit ?? inner?.unit;
    const size = measure.size ?? (inner && content && content.value * (inner.size ?? 1));
    const each = unit && size ? Big(price).div(size).toNumber() : 0;
    const choices: PriceChoice[] = each > 0 && fitsPlaces(each, PRICE_PLACES) ? [{ price: each, unit }] : [];
    return isLot ? [...choices, { price, ...unitFields(MEASURES.lot) }] : choices;
}

function choicesOf(amounts: Amount[], measure: Measure | undefined, counts: Count[]): PriceChoice[] {
    const choices: PriceChoice[] = [];
    for (const { readings, per } of amounts) {
        for (const value of readings) choices.push(...choicesFor(value, per?.measure ?? measure, counts));
    }
    return withoutRepeats(choices).slice(0, MOST_CHOICES);
}

function isOneMachine({ words, mentions, head, goods }: Passage, { lead, next }: Amount, counts: Count[]): boolean {
    const namesAnother = mentions.some(
        (one) => namesGoods(one) && mayMean(one, isWholeMachine) && !mayMean(one, (named) => named === goods),
    );
    const isPlural = words[head?.mention.at ?? 0]?.text.endsWith('s') || words.some(({ text }) => text === 'lote');
    const saysAll = words.slice(lead.at, next).some(({ text }) => text === 'todo' || text === 'toda');
    return isWholeMachine(goods) && saysAll && !head?.isGeneral && !isPlural && !namesAnother && !counts.some(isStock);
}

/** What the base price buys: its own unit, that of its volume prices' counts, or what the rest of the advert implies. */
function measureOf(passage: Passage, base: Amount, counts: Count[], counted?: Measure): Measure | undefined {
    const said = base.per?.measure;
    // One machine's "todo junto" takes in its table and its tools.
    if (said === MEASURES.several && isOneMachine(passage, base, counts)) return MEASURES.piece;
    const measure =
        said ??
        (counted && isPlausible(base.value, counted, passage.goods) ? counted : impliedMeasure(passage, base, counts));
    if (measure !== MEASURES.several) return measure;
    // "Lote de máquinas, todo por $45,000"
    const isLot = passage.words.some(({ text }) => text === 'lote') && (said !== undefined || !counts.some(isStock));
    return isLot ? MEASURES.lot : measure;
}

/** Whether VAT is added to the price, if any of a passage's `priceTerms` says. */
export const plusVatOf = (terms: string[]) =>
    terms.includes('plusVat') || (terms.includes('withVat') ? false : undefined);

/** The one price of a passage with its volume prices, or the question that its amounts raise. */
export function readPrice(passage: Passage, amounts: Amount[], counts: Count[], kind: Kind): PriceReading {
    const asked = kind === 'offer' ? amounts.filter((amount) => !isPaidByPoster(passage, amount)) : amounts;
    const candidates = findCandidates(passage, asked);
    const anchor = findAnchor(passage, candidates);
    if (!anchor) return {};

    // The dearest of the rivals is the base price, if the others are volume prices.
    const rivals = candidates.filter((amount) => isRival(passage, amount, anchor));
    const base = rivals.reduce((dearest, amount) => (amount.value > dearest.value ? amount : dearest), anchor);
    const cheaper = rivals.filter(({ value }) => value < base.value);
    const starts = findThresholds(passage, cheaper.length > 0 ? candidates : [], counts.slice(0, MOST_THRESHOLDS));
    const thresholds =
        starts.size === 0 ? [] : [...starts].filter(([amount]) => amount !== candidates[0]).map(([, count]) => count);
    const counted = [base, ...cheaper].map((amount) => starts.get(amount)?.measure).find(Boolean);
    const measure = measureOf(passage, base === anchor ? base : { ...base, per: anchor.per }, counts, counted);

    const terms = priceTerms.findAll(passage.words).map(({ value }) => value);
    const isSole = cheaper.every((amount) => isVolumePrice(passage, amount, base, starts));
    // A doubtful amount before it, and a little dearer, may be the base price of which this is only a volume price.
    const isOutranked =
        !isCalledPrice(base) &&
        candidates.some(
            (other) =>
                hasRole(other, 'labelled', 'unsure') &&
                other.at < base.at &&
                other.value > base.value &&
                isNear(other, base),
        );
    if (!isSole || isOutranked || !isEvident(passage, base, kind, terms.includes('undisclosed'))) {
        const isDoubtful =
            hasRole(base, 'likely', 'unsure') || isOutranked || (kind === 'request' && !base.per?.measure);
        const isOneMeasure = !isDoubtful && (passage.goods?.category !== 'services' || rivals.length === 1);
        return {
            measure: isOneMeasure ? measure : undefined,
            thresholds,
            priceQuestion: { reason: 'several', choices: choicesOf(rivals, measure, counts) },
        };
    }
    const basis = measure === MEASURES.pair ? undefined : measure?.basis;
    const choices = basis || base.readings.length > 1 ? choicesOf([base], measure, counts) : [];
    if (base.readings.length > 1) return { measure, thresholds, priceQuestion: { reason: 'ambiguous', choices } };
    if (basis) return { measure, thresholds, priceQuestion: { reason: 'basis', amount: base.value, basis, choices } };

    return {
        measure,
        thresholds,
        price: base.value,
        plusVat: plusVatOf(terms),
        priceTiers: measure && tiersOf(base.value, measure, cheaper, starts),
    };
}
