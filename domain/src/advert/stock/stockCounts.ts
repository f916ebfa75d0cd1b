import type { Kind } from '../../listing/terms';
import { MEASURES, type Measure } from '../measures';
import { type Passage, oneOf, sameSentence } from '../passage';
import type { Amount } from '../price/amount';
import { type Count, isStock, isWanting } from './counts';
import { isOrderSize, isUnqualified, mayBeWanted } from './unqualified';

/** A smaller count among unknown words is more often an example: "con 3 metros te queda un vestido". */
const SMALLEST_LOOSE_STOCK = 20;
/** As a share of the price. */
const LOWEST_OFFER = 0.6;

/** These lead to what a buyer has, or makes of the goods. */
const leadsToOwn = oneOf('tengo tenemos quedan hacer sacar entregar terminar confeccionar producir');
const wouldBe = oneOf('seria serian');
const namesTotal = oneOf('total todo');
const namesLot = oneOf('lote todo toda todos todas');

const doubted = (count: Count): Count => ({ ...count, role: 'loose' });

/** The counts that do not tell how much a price is for: "3 millares en $2,250", "mayoreo $124 (100 kg)". */
export function withoutOrders(
    { words }: Passage,
    counts: Count[],
    amounts: Amount[],
    { price, thresholds }: { price?: number; thresholds: Count[] },
): Count[] {
    if (counts.length === 0) return counts;
    const bundles = new Set(
        amounts.filter(({ value, role }) => value > (price ?? Infinity) && role !== 'other').map(({ at }) => at),
    );
    const volumeEnds = new Set(
        amounts
            .filter(({ role, value }) => role === 'wholesale' || role === 'other' || value < (price ?? 0))
            .map(({ next }) => next),
    );
    const isPriced = ({ at, next }: Count) =>
        bundles.has(next) || bundles.has(next + 1) || (volumeEnds.has(at) && sameSentence(words, at - 1, at));
    // "$27,000, ya con ganas serían 25"
    const isHaggled = ({ at, value, measure }: Count) =>
        !measure &&
        wouldBe(words[at - 1]) &&
        [value, value * 1000].some((sum) => sum < Number(price) && sum > Number(price) * LOWEST_OFFER);
    // "140 metros a $70, o 8,400 por todo"
    const stock = counts.find((count) => count.measure && isStock(count));
    const worth = stock && stock.value * Number(price);
    const isTotalPrice = ({ at, next, value, measure }: Count) =>
        !measure &&
        [words[at - 2], words[at - 1], words[next + 1]].some(namesTotal) &&
        (worth ? value <= worth && value > worth * LOWEST_OFFER : value > Number(price));
    const isMoney = (count: Count) => isHaggled(count) || isTotalPrice(count);
    return counts.filter(
        (count) => !thresholds.includes(count) && !isMoney(count) && !(count.role === 'plain' && isPriced(count)),
    );
}

/** The counts that are of the poster's own goods, or of those that a buyer wants. */
function ownCounts(passage: Passage, counts: Count[], kind: Kind): Count[] {
    const { words, goods } = passage;
    // A workshop's figures are its machines and its capacity, and a carrier's or a mechanic's are not of the job.
    if (goods?.category === 'services')
        return kind === 'offer' || ['fletes-renta', 'mecanico'].includes(goods.slug) ? [] : counts;
    // A buyer has no volume prices, so "precio por 200 kilos" may be the quantity.
    if (kind === 'request')
        return counts
            .filter(({ at }) => !leadsToOwn(words[at - 1]))
            .map((count) =>
                count.role === 'threshold' && !count.isRough && words[count.at - 1]?.text === 'por'
                    ? doubted(count)
                    : count,
            );
    // What a seller needs is money: "necesito 3,000 para la renta".
    return counts
        .filter(({ at, measure }) => measure !== undefined || !isWanting(words[at - 1]))
        .map((count) => (count.role === 'plain' && isOrderSize(passage, count) ? doubted(count) : count));
}

/** With no better count in sight, the only one that nothing speaks against is the quantity. */
function withSoleCount(passage: Passage, counts: Count[], kind: Kind): Count[] {
    if (counts.some(isStock)) return counts;
    const isWork = passage.goods?.category === 'services';
    const [sole, another] = counts.filter((count) => {
        if (count.role !== 'loose' || !count.measure) return false;
        const isSizable = count.value >= SMALLEST_LOOSE_STOCK && (!isWork || count.measure === MEASURES.piece);
        if (kind === 'request') return (isSizable || !isWork) && mayBeWanted(passage, count);
        return isSizable && isUnqualified(passage, count) && !isOrderSize(passage, count);
    });
    if (!sole || another) return counts;
    return counts.map((count) => (count === sole ? { ...count, role: 'plain' } : count));
}

/** The counts that may tell the stock, given what the price buys. */
export function stockCounts(passage: Passage, all: Count[], kind: Kind, pricedBy?: Measure): Count[] {
    if (all.length === 0) return all;
    const counts = withSoleCount(passage, ownCounts(passage, all, kind), kind);
    // The count that one price buys is the size of a pack, unless it is called the lot.
    if (pricedBy !== MEASURES.several || passage.words.some(namesLot)) return counts;
    return counts.map((count) => (count.role === 'plain' && !count.isByName ? doubted(count) : count));
}
