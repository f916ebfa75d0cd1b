import type { SearchFilters } from '@mercado-textil/domain';
import { type Ranking, bandsWithin, priceScope } from '../reading/criteria';
import { HALF, type Ladder } from './ladder';
import { PRICE_BANDS, type Query, allOf, bandLexeme, has, ofKind, onShelf, shelfOf } from './lexemes';

/** A place in a list of results: the bucket, then the rank and id that order it. */
export type Position = [bucket: number, rank: number, id: string];

export const START: Position = [0, -1, '00000000-0000-0000-0000-000000000000'];

/** A run of results that lies wholly before the next: one tier's featured listings, or one band of prices. */
export interface Bucket {
    group: number;
    band?: number | null;
    query: Query;
    /** The lowest rank by age that it can hold. */
    floor: number;
    shifts: number[];
}

export const bucketsByAge = (ranking: Ranking, { kind, featured, others }: Ladder): Bucket[] =>
    ranking.flatMap((tiers, group) => [
        ...tiers.map((tier) => ({ group, query: onShelf(tier, shelfOf(kind, true)), floor: 0, shifts: featured })),
        ...tiers.map((tier) => ({
            group,
            query: onShelf(tier, shelfOf(kind, false)),
            floor: 2 ** HALF,
            shifts: others,
        })),
    ]);

/** "A convenir" comes last, unless a price filter leaves it out. */
export function bucketsByPrice(ranking: Ranking, filters: SearchFilters): Bucket[] {
    const within = bandsWithin(filters);
    const rising = within ?? PRICE_BANDS;
    const bands = [...(filters.sort === 'price_desc' ? rising.toReversed() : rising), ...(within ? [] : [null])];
    return ranking.flatMap((tiers, group) =>
        bands.map((band) => ({
            group,
            band,
            query: ofKind(allOf([has(bandLexeme(priceScope(filters), band)), ...tiers]), filters.kind),
            floor: 0,
            shifts: [],
        })),
    );
}

/** What is left to read, for the database's search_steps: it takes a step for each shift, then one with no bound. */
export function stepsFrom(buckets: Bucket[], [firstBucket, rank]: Position): string {
    const left = buckets.map(({ query, floor, shifts }, bucket) => ({
        bucket,
        query,
        floor: bucket === firstBucket ? Math.max(floor, rank) : floor,
        shifts,
    }));
    return JSON.stringify(left.slice(firstBucket));
}
