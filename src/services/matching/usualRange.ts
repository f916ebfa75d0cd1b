import type { PriceRange } from '@mercado-textil/domain';

export interface Asked {
    seller: string;
    price: number;
}

const LEAST_LISTINGS = 5;
const LEAST_SELLERS = 3;
/** A price this many times above or below the usual one is a bait, a slip or another product. */
const OUTLIER_FACTOR = 3;
/** The share of sellers that is left out at each end. */
const TRIMMED = 0.1;

const toCentavos = (price: number) => Math.round(price * 100) / 100;

/** The prices in rising order, weighted so that each seller's add up to 1. */
function weighted(asked: Asked[]) {
    const counts = new Map<string, number>();
    for (const { seller } of asked) counts.set(seller, (counts.get(seller) ?? 0) + 1);
    const prices = asked.map(({ seller, price }) => ({ price, weight: 1 / (counts.get(seller) ?? 1) }));
    return { prices: prices.sort((one, other) => one.price - other.price), sellers: counts.size };
}

function quantile({ prices, sellers }: ReturnType<typeof weighted>, share: number): number {
    let below = 0;
    return prices.find(({ weight }) => (below += weight) >= share * sellers)?.price ?? NaN;
}

/** The range in which most sellers' prices lie, or null when too few listings or sellers are left without outliers. */
export function usualRange(asked: Asked[]): PriceRange | null {
    const median = quantile(weighted(asked), 0.5);
    const usual = weighted(
        asked.filter(({ price }) => price <= median * OUTLIER_FACTOR && price >= median / OUTLIER_FACTOR),
    );
    const { prices, sellers } = usual;
    if (prices.length < LEAST_LISTINGS || sellers < LEAST_SELLERS) return null;
    const [low, high] = [toCentavos(quantile(usual, TRIMMED)), toCentavos(quantile(usual, 1 - TRIMMED))];
    return { low, high, listings: prices.length, sellers };
}
