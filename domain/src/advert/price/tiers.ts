import { MAX_PRICE_TIERS, type PriceTier, tierProblem } from '../../listing/pricing';
import type { Amount } from './amount';
import type { Count } from '../stock/counts';
import type { Measure } from '../measures';
import type { Passage } from '../passage';
import { countIn } from '../stock/readStock';

/** In words. */
const NEAR = 3;

/**
 * The count from which each amount applies. A count belongs to the nearest amount of its own line, or else to
 * the one that opens the next line, or else to the wholesale price.
 */
export function findThresholds({ words }: Passage, amounts: Amount[], counts: Count[]): Map<Amount, Count> {
    const thresholds = new Map<Amount, Count>();
    if (amounts.length === 0) return thresholds;
    const shares = (level: 'clause' | 'sentence' | 'line', count: Count, amount?: Amount) =>
        amount !== undefined && !thresholds.has(amount) && words[amount.at]?.[level] === words[count.at]?.[level];

    for (const count of counts) {
        if (count.role === 'content' || count.role === 'stock' || count.role === 'remaining') continue;
        const following = amounts.find(({ at }) => at > count.at);
        const preceding = amounts.filter(({ at }) => at < count.at).pop();
        // In "$89 el metro desde 50 m $75" the first amount is the base price, which needs no count.
        const sides =
            preceding === amounts[0] && preceding?.role !== 'wholesale'
                ? [following, preceding]
                : [preceding, following];
        const sharing = (level: 'clause' | 'sentence' | 'line') => sides.find((amount) => shares(level, count, amount));
        const nextLine =
            following && following.at - count.next <= NEAR && !thresholds.has(following) ? following : undefined;
        const wholesale = amounts.find((amount) => amount.role === 'wholesale' && !thresholds.has(amount));
        const owner =
            count.role === 'threshold'
                ? (sharing('clause') ?? sharing('sentence') ?? sharing('line') ?? nextLine ?? wholesale)
                : [following, preceding === wholesale ? wholesale : undefined].find((amount) =>
                      shares(amount === following ? 'clause' : 'sentence', count, amount),
                  );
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
            return from && from > 1 ? [{ from, price: amount.value }] : [];
        })
        .sort((one, other) => one.from - other.from)
        .slice(0, MAX_PRICE_TIERS);
    const isValid = priceTiers.length > 0 && measure.unit && !tierProblem({ price, unit: measure.unit, priceTiers });
    return isValid ? priceTiers : undefined;
}
