import { MAX_PRICE_TIERS, type PriceTier, tierProblem } from '../listing/pricing';
import type { Amount } from './amounts';
import type { Count } from './counts';
import type { Measure } from './measures';
import type { Passage } from './passage';
import { countIn } from './stock';

/**
 * The count from which each amount applies. A count belongs to an amount of its own line, or of the next when it
 * stands alone. Where a line has several amounts, its first count shows whether counts come before or after them.
 */
export function findThresholds({ words }: Passage, amounts: Amount[], counts: Count[]): Map<Amount, Count> {
    const thresholds = new Map<Amount, Count>();
    const shares = (level: 'clause' | 'sentence' | 'line', count: Count, amount?: Amount) =>
        amount !== undefined && !thresholds.has(amount) && words[amount.at]?.[level] === words[count.at]?.[level];

    for (const count of counts) {
        if (count.role === 'content' || count.role === 'stock' || count.role === 'remaining') continue;
        const following = amounts.find(({ at }) => at > count.at);
        const preceding = amounts.filter(({ at }) => at < count.at).pop();
        const isCued = count.role === 'threshold';
        // In "$89 el metro desde 50 m $75" the first amount is the base price, which needs no count.
        const sides =
            preceding === amounts[0] && preceding?.role !== 'wholesale'
                ? [following, preceding]
                : [preceding, following];
        const owner =
            sides.find((amount) => shares('clause', count, amount) && (isCued || amount === following)) ??
            (isCued
                ? (sides.find((amount) => shares('sentence', count, amount)) ??
                  sides.find((amount) => shares('line', count, amount)))
                : undefined) ??
            (isCued
                ? [following, preceding].find(
                      (amount) =>
                          amount &&
                          !thresholds.has(amount) &&
                          (amount === following
                              ? amount.at - count.next <= 3
                              : amount.role === 'wholesale' && count.at - amount.next <= 6),
                  )
                : undefined);
        if (owner) thresholds.set(owner, count);
    }
    return thresholds;
}

/** The volume prices, if they have counts in the base price's measure and the server would take them. */
export function tiersOf(
    price: number,
    measure: Measure,
    cheaper: Amount[],
    thresholds: Map<Amount, Count>,
): PriceTier[] | undefined {
    const priceTiers = cheaper
        .flatMap((amount) => {
            const count = thresholds.get(amount);
            const from = count && countIn(count, measure);
            return from && from > 1 ? [{ from, price: amount.readings[0] ?? 0 }] : [];
        })
        .sort((one, other) => one.from - other.from)
        .slice(0, MAX_PRICE_TIERS);
    const isValid = priceTiers.length > 0 && measure.unit && !tierProblem({ price, unit: measure.unit, priceTiers });
    return isValid ? priceTiers : undefined;
}
