import Big from 'big.js';
import { PRICE_PLACES, fitsPlaces } from '../amounts';
import type { Subcategory } from '../catalog';
import type { Kind } from '../listing/terms';
import type { Amount } from './amounts';
import { type Count, isStock } from './counts';
import { priceTerms } from './cues/money';
import { MEASURES, type Measure, measureNames, unitFields } from './measures';
import { type Passage, isEmpty } from './passage';
import { isWholeMachine } from './subject';
import { findThresholds, tiersOf } from './tiers';
import type { AdvertProduct, PriceChoice } from './types';
import { impliedMeasure, isPlausible } from './unit';

export interface PriceReading extends Pick<AdvertProduct, 'price' | 'priceTiers' | 'plusVat' | 'priceQuestion'> {
    /** What the price is for. */
    measure?: Measure;
    /** The counts that start a price, and so are not stock. */
    thresholds?: Count[];
}

interface Context {
    passage: Passage;
    counts: Count[];
    kind: Kind;
    goods?: Subcategory;
}

/** No advert of one product has more prices, and no question offers more. */
const MOST_AMOUNTS = 12;
const MOST_CHOICES = 6;
const CHEAPEST_MACHINE = 800;
const CHEAPEST_HOME_MACHINE = 100;
const DEAREST_ACCESSORY = 4000;

const valueOf = ({ readings }: Amount) => readings[readings.length - 1] ?? 0;
const isLinked = ({ per }: Amount) => per?.isLinked === true;
const isNear = (one: Amount, other: Amount) =>
    valueOf(one) < valueOf(other) * 2.5 && valueOf(other) < valueOf(one) * 2.5;
/** The items that pass a test, or all of them when none does. */
const preferring = <Item>(items: Item[], test: (item: Item) => boolean) =>
    items.some(test) ? items.filter(test) : items;

const isCalledPrice = ({ role }: Amount) => role === 'stated' || role === 'reduced' || role === 'retail';

/** The amounts that may be the price of the goods, without those that a surer one rules out. */
function candidatesOf(amounts: Amount[], { passage, goods }: Context): Amount[] {
    const possible = amounts.filter(({ role }) => role !== 'other').slice(0, MOST_AMOUNTS);
    const surest =
        possible.find(isCalledPrice) ??
        possible.find((amount) => amount.role === 'plain' && isLinked(amount)) ??
        possible.find(({ role }) => role === 'plain');
    if (!surest)
        return possible.filter(
            (amount) =>
                amount.role !== 'unsure' || possible.every((other) => other.role === 'unsure' || isNear(amount, other)),
        );
    const all = possible.filter(({ role }) => role !== 'unsure');
    const isConditional = ({ lead }: Amount) =>
        passage.words.slice(lead.at, lead.next).some(({ text }) => text === 'si');
    const reduced = all.filter((amount) => amount.role === 'reduced' && !isConditional(amount)).pop();

    return all.filter((amount) => {
        const { role, per } = amount;
        const isReplaced =
            reduced &&
            amount.at < reduced.at &&
            valueOf(amount) > valueOf(reduced) &&
            (!per || !reduced.per || per.measure === reduced.per.measure);
        if (isReplaced && isNear(amount, reduced)) {
            reduced.per ??= per;
            return false;
        }
        if (role === 'secondary') return false;
        if (amount === surest || (role !== 'plain' && role !== 'labelled' && role !== 'limit')) return true;
        // A larger amount may be the real price, where the surest is only an extra's.
        const isLarger = valueOf(amount) > valueOf(surest);
        if (isLarger && (isWholeMachine(goods) || (!surest.per && !isCalledPrice(surest) && !isNear(amount, surest))))
            return true;
        if (role !== 'labelled') return per !== undefined || isNear(amount, surest);
        // "Ojal $0.60, botón $0.50"
        const isLabelledToo =
            surest.role === 'plain' &&
            !surest.per &&
            passage.words[surest.lead.at]?.type === 'word' &&
            !isWholeMachine(goods);
        return isLabelledToo && isNear(amount, surest);
    });
}

/** Whether the words, and for a machine the size of the amount, are enough to call it the price. */
function isEvident(amount: Amount, { passage, kind, goods }: Context, isUndisclosed: boolean): boolean {
    const { role, per, lead } = amount;
    if (role === 'unsure' || role === 'limit') return false;
    // A buyer's figure is a budget, unless it is the rate offered for work.
    if (kind === 'request') return goods?.category === 'services' && isLinked(amount) && role === 'stated';
    const cheapest =
        goods?.slug === 'familiar' || goods?.slug === 'planchado' ? CHEAPEST_HOME_MACHINE : CHEAPEST_MACHINE;
    if (isWholeMachine(goods) && valueOf(amount) < cheapest) return false;
    if (isCalledPrice(amount)) return true;
    if (role === 'labelled')
        return !isUndisclosed && (isWholeMachine(goods) ? valueOf(amount) >= DEAREST_ACCESSORY : isLinked(amount));
    if (role === 'secondary' && goods?.category === 'services') return false;
    return !isUndisclosed || per !== undefined || isEmpty(lead) || lead.at <= (passage.mentions[0]?.at ?? 0);
}

/** The answers that an amount allows. One for a measure that no listing has becomes a price per unit, if that is exact. */
function choicesFor(price: number, measure: Measure | undefined, counts: Count[]): PriceChoice[] {
    if (!measure?.basis) return [{ price, ...(measure && unitFields(measure)) }];
    const isLot = measure === MEASURES.several;
    const [content, another] = counts.filter((count) => (isLot ? isStock(count) : count.holder === measure));
    const inner = another ? undefined : content?.measure;
    const unit = measure.unit ?? inner?.unit;
    const size = measure.size ?? (inner && content && content.value * (inner.size ?? 1));
    const each = unit && size ? Big(price).div(size).toNumber() : 0;
    return [
        ...(each > 0 && fitsPlaces(each, PRICE_PLACES) ? [{ price: each, unit }] : []),
        ...(isLot ? [{ price, ...unitFields(MEASURES.lot) }] : []),
    ];
}

/** The one price of a passage with its volume prices, or the question that its amounts raise. */
export function readPrice(amounts: Amount[], context: Context): PriceReading {
    const { passage, counts, goods } = context;
    const terms = new Set(priceTerms.findAll(passage.words).map(({ value }) => value));
    const candidates = candidatesOf(amounts, context);
    // A price by the meter or the piece comes before one for a roll, a box or the lot.
    const isSingle = ({ per }: Amount) => per?.measure?.size === 1;
    const sellable = preferring(
        preferring(candidates, ({ role }) => role !== 'limit'),
        ({ per }) => !per?.measure?.basis && per?.measure !== MEASURES.lot,
    );
    const anchor =
        sellable.find(isSingle) ??
        (sellable[0]?.per ? sellable.find(({ per }) => per?.measure?.size) : undefined) ??
        sellable.find((amount) => amount.per && amount.role !== 'wholesale' && isNear(amount, sellable[0] ?? amount)) ??
        sellable[0];
    if (!anchor) return {};

    const rivals = candidates.filter((amount) => {
        const measure = amount.per?.measure;
        // A workshop's several rates are for several jobs.
        if (goods?.category === 'services' && measure !== MEASURES.other) return true;
        if (!measure) return !anchor.per?.measure || isNear(amount, anchor);
        if (measure === anchor.per?.measure) return true;

        return !anchor.per?.measure && measure === MEASURES.piece;
    });
    const thresholds = findThresholds(passage, candidates, counts.slice(0, MOST_AMOUNTS * 2));
    const [base = anchor, ...others] = [...rivals].sort((one, other) => valueOf(other) - valueOf(one));
    const cheaper = others.filter((amount) => valueOf(amount) < valueOf(base));
    const isVolumePrice = (amount: Amount) =>
        amount.role === 'wholesale' ||
        amount.role === 'limit' ||
        thresholds.has(amount) ||
        measureNames
            .findAll(passage.words.slice(amount.lead.at, amount.at))
            .some(({ value }) => value.isContainer && value !== amount.per?.measure);

    const price = valueOf(base);
    const said = anchor.per?.measure;
    const byThreshold =
        cheaper.length > 0
            ? [base, ...cheaper].map((amount) => thresholds.get(amount)?.measure).find(Boolean)
            : undefined;
    let measure =
        said ??
        (byThreshold && isPlausible(price, byThreshold, goods)
            ? byThreshold
            : impliedMeasure(passage, { ...base, per: anchor.per }, counts, goods));

    // With nothing counted, "todo por $45,000" can only be the lot.
    if (
        measure === MEASURES.several &&
        passage.words.some(({ text }) => text === 'lote') &&
        (said || !counts.some(isStock))
    )
        measure = MEASURES.lot;

    const spent = (cheaper.length > 0 ? candidates : []).flatMap((amount) =>
        amount === candidates[0] && thresholds.get(amount)?.role !== 'threshold' ? [] : (thresholds.get(amount) ?? []),
    );
    const reading = { measure, thresholds: spent };
    const choicesOf = (list: Amount[]) => {
        const all = list.flatMap(({ readings, per }) =>
            readings.flatMap((value) => choicesFor(value, per?.measure ?? measure, counts)),
        );
        return [...new Map(all.map((choice) => [JSON.stringify(choice), choice])).values()].slice(0, MOST_CHOICES);
    };

    const isSettled =
        cheaper.every(isVolumePrice) &&
        (base.role !== 'labelled' || cheaper.length === 0) &&
        isEvident(base, context, terms.has('undisclosed'));
    const isOneMeasure =
        rivals.every(({ per }) => !per?.measure || per.measure === measure) && goods?.category !== 'services';
    if (!isSettled)
        return {
            ...reading,
            measure: isOneMeasure || rivals.length === 1 ? measure : undefined,
            priceQuestion: { reason: 'several', choices: choicesOf(rivals) },
        };
    if (base.readings.length > 1)
        return { ...reading, priceQuestion: { reason: 'ambiguous', choices: choicesOf([base]) } };
    if (measure?.basis)
        return {
            ...reading,
            priceQuestion: { reason: 'basis', amount: price, basis: measure.basis, choices: choicesOf([base]) },
        };
    const plusVat = terms.has('plusVat') || (terms.has('withVat') ? false : undefined);
    return { ...reading, price, plusVat, priceTiers: measure && tiersOf(price, measure, cheaper, thresholds) };
}
