import { isWholeMachine } from '../../catalog';
import { bundles } from '../cues/money';
import { cuesAfter } from '../cues/stock';
import { MEASURES, measureNames } from '../measures';
import { type Passage, leadUpTo, oneOf, restAfter, wordsOf } from '../passage';
import { type Amount, hasRole, isCalledPrice, isNear } from './amount';
import { isPlausible } from './unit';

/** No advert of one product has more prices. */
const MOST_AMOUNTS = 12;
/** Two cost at least this many times the price of one. */
const SMALLEST_BUNDLE = 1.5;

const isBy = oneOf('por x');
const isFor = oneOf('a para');
const opensBuyers = oneOf('los las mis nuestros quien quienes clientes talleres estudiantes escuelas fabricantes');
const opensTerms = oneOf('con sin pagando recogiendo efectivo quien puro pura cabezal rollo caja');
const addsTerms = oneOf('si sin llevando comprando pagando recogiendo partir desde');
const picksOne = oneOf('el al la los las');
const joinsContent = oneOf('de con');
const startsThreshold = oneOf('pasando partir desde arriba mas mayores llevando comprando');

/** The items that pass a test, or all of them when none does. */
const preferring = <Item>(items: Item[], test: (item: Item) => boolean) =>
    items.some(test) ? items.filter(test) : items;

/** Whether an amount depends on an "if", on who buys or on a count: "a partir de 50 m te lo dejo en $58". */
export function isConditional(passage: Passage, { at, per }: Amount): boolean {
    const lead = wordsOf(passage, leadUpTo(passage.words, at, 'sentence'));
    if (isFor(lead[0]) && opensBuyers(lead[1])) return true;
    // "Por rollo te queda en $98 el metro"
    if (
        isBy(lead[0]) &&
        measureNames.startingAt(lead, 1)?.value.isContainer &&
        per?.measure?.size === 1 &&
        !per.measure.isContainer
    )
        return true;
    // "Cono de 4,000 m" is a size, where "por rollo de 40 m" is a volume.
    const isSize = (index: number) => measureNames.startingAt(lead, index)?.value.isContainer && !isBy(lead[index - 1]);
    const isCount = (index: number) =>
        lead[index - 1]?.text !== '$' &&
        !isSize(index - 1 - Number(joinsContent(lead[index - 1]))) &&
        (measureNames.startingAt(lead, index + 1)?.value.unit ??
            (cuesAfter.startingAt(lead, index + 1)?.value === 'threshold' ||
                startsThreshold(lead[index - 2]) ||
                startsThreshold(lead[index - 1])));
    return lead.some(
        (word, index) => word.text === 'si' || ((word.type === 'number' || word.text === 'mil') && isCount(index)),
    );
}

/** Whether a lower price may hold only on some terms: "sin motor la dejo en $5,500", "en $6,000 si vienes hoy". */
function isHedged(passage: Passage, amount: Amount): boolean {
    const lead = wordsOf(passage, amount.lead);
    return (
        lead.some((word, index) => opensTerms(word) || (word.text === 'que' && picksOne(lead[index - 1]))) ||
        wordsOf(passage, restAfter(passage.words, amount)).some(addsTerms)
    );
}

/** In "precio $120, oferta $99" the second amount replaces the first. */
function withoutReplaced(passage: Passage, amounts: Amount[]): Amount[] {
    const reduced = amounts.filter((amount) => amount.role === 'reduced' && !isConditional(passage, amount)).pop();
    if (!reduced || isHedged(passage, reduced)) return amounts;
    const replaced = amounts.filter((amount) => {
        const isSameUnit = !amount.per || !reduced.per || amount.per.measure === reduced.per.measure;
        return amount.at < reduced.at && amount.value > reduced.value && isSameUnit && isNear(amount, reduced);
    });
    const per = reduced.per ?? replaced.find((amount) => amount.per)?.per;
    return amounts
        .filter((amount) => !replaced.includes(amount))
        .map((amount) => (amount === reduced ? { ...amount, per } : amount));
}

/** Whether an amount may be the price, although a surer one stands in the same advert. */
function survives(passage: Passage, amount: Amount, surest: Amount): boolean {
    const { goods } = passage;
    if (amount.role === 'secondary') return false;
    if (amount === surest || !hasRole(amount, 'plain', 'likely', 'labelled', 'unsure', 'limit')) return true;
    // "Vale $12,000" may be only what it is worth.
    if (passage.words[surest.at - 1]?.text === 'vale' && isWholeMachine(goods) && isNear(amount, surest)) return true;
    // A dearer amount that answers the surest may be what everyone else pays: "con credencial $60, sin ella $68".
    const isAnswer = surest.role === 'likely' || (amount.per && amount.per.measure === surest.per?.measure);
    const isDearer = amount.at > surest.at && amount.value > surest.value && isNear(amount, surest);
    if (isAnswer && isDearer && amount.role !== 'unsure' && !isCalledPrice(surest)) return true;
    const isSurestWeak = surest.role === 'plain' && !surest.per;
    // A larger amount may be the real price, where the surest is only an extra's or a volume price.
    const isSurestCalled = (isCalledPrice(surest) || surest.role === 'likely') && !isConditional(passage, surest);
    const isOfItsSize = !surest.per?.measure || isPlausible(amount.value, surest.per.measure, goods);
    const mayOutrank =
        (amount.at < surest.at && isOfItsSize) || isWholeMachine(goods) || (isSurestWeak && !isNear(amount, surest));
    if (
        amount.value > surest.value &&
        mayOutrank &&
        !(isSurestCalled && hasRole(amount, 'likely', 'labelled', 'unsure'))
    )
        return true;
    if (amount.role === 'likely' && (surest.role === 'likely' || (amount.at < surest.at && amount.per))) return true;
    if (hasRole(amount, 'plain', 'limit')) return amount.per !== undefined || isNear(amount, surest);
    // "Ojal $0.60, botón $0.50" are equals.
    const isSurestNamed = passage.words[surest.lead.at]?.type === 'word';
    return (
        hasRole(amount, 'likely', 'labelled') &&
        isSurestWeak &&
        isSurestNamed &&
        !isWholeMachine(goods) &&
        isNear(amount, surest)
    );
}

const isFractionOf = (part: Amount, whole: Amount) => part.value < whole.value && !isNear(part, whole);

const towersOver = (amount: Amount, all: Amount[]) =>
    all.every((other) => !other.per && (other === amount || (other.at < amount.at && isFractionOf(other, amount))));

/** The amounts that may be a price of the goods, by any measure. */
export function findCandidates(passage: Passage, amounts: Amount[]): Amount[] {
    const possible = withoutReplaced(passage, amounts.filter(({ role }) => role !== 'other').slice(0, MOST_AMOUNTS));
    if (possible.length < 2) return possible;
    const plain = possible.filter(({ role }) => role === 'plain');
    const surest =
        possible.find((amount) => isCalledPrice(amount) && !isConditional(passage, amount)) ??
        // Repairs and extras cost a fraction of their machine.
        plain.find((amount) => isWholeMachine(passage.goods) && towersOver(amount, possible)) ??
        plain.find(({ per }) => per?.isLinked && !per.measure?.basis) ??
        possible.find(isCalledPrice) ??
        possible.find((amount) => hasRole(amount, 'plain', 'likely'));
    if (surest) return possible.filter((amount) => survives(passage, amount, surest));

    const likelier = possible.filter(({ role }) => role !== 'unsure');
    return possible.filter((amount) => amount.role !== 'unsure' || likelier.every((other) => isNear(amount, other)));
}

/** The candidate whose measure the listing takes. A meter, a kilo or a piece comes before a roll, a box or the lot, but a workshop's first rate is its main one. */
export function findAnchor({ goods }: Passage, candidates: Amount[]): Amount | undefined {
    if (candidates.length < 2) return candidates[0];
    const exact = preferring(candidates, (amount) => !hasRole(amount, 'limit', 'labelled', 'unsure'));
    // After "desde $145 por pieza", an exact amount is more likely an extra than the rate.
    if (goods?.category === 'services') return candidates[0]?.role === 'limit' ? candidates[0] : exact[0];
    // An amount with no unit has that of a like one: "$58 el ciento, mayoreo $49".
    const sellable = preferring(exact, (amount) => {
        const measure = (
            amount.per ?? exact.find((other) => other.per && other.at < amount.at && isNear(other, amount))?.per
        )?.measure;
        return !measure?.basis && measure !== MEASURES.lot;
    });
    const [first] = sellable;
    // A machine has no measure to choose, and "c/u" is already the smallest.
    if (!first || isWholeMachine(goods) || (first.per && !first.per.measure)) return first;
    const smallest = sellable.filter(({ per }) => per?.measure?.size === 1);
    return (
        // A measure whose price is stated comes before one whose price is only inferred.
        (smallest[0]?.role === 'likely' ? smallest.find(isCalledPrice) : undefined) ??
        smallest[0] ??
        (first.per?.measure &&
            sellable.find(
                (amount) => amount.per?.measure?.size && (amount === first || isFractionOf(amount, first)),
            )) ??
        sellable.find((amount) => amount.per && amount.role !== 'wholesale' && isNear(amount, first)) ??
        first
    );
}

/** Whether a candidate prices the same measure as the anchor. A workshop's rate with no unit rivals all its others. */
export function isRival({ words, goods }: Passage, amount: Amount, anchor: Amount): boolean {
    const [measure, anchored] = [amount.per?.measure, anchor.per?.measure];
    if (goods?.category === 'services' && !anchored && measure !== MEASURES.other) return true;
    // "$4,800 cada una, $9,000 por las dos"
    const mayBeBundle = anchor.per && !anchored && !amount.per && amount.value > anchor.value * SMALLEST_BUNDLE;
    if (mayBeBundle && bundles.findAll(words.slice(amount.lead.at, restAfter(words, amount).next)).length > 0)
        return false;
    if (!measure) return !anchored || isNear(amount, anchor);
    return anchored ? measure === anchored : measure === MEASURES.piece || (!measure.basis && isNear(amount, anchor));
}
