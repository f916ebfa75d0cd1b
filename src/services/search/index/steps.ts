import type { SearchFilters, Sort } from '@mercado-textil/domain';
import { FIRST_ID } from '../../paging';
import type { Reach } from '../freshness/grounds';
import { type Ranking, bandsWithin, priceScope } from '../reading/criteria';
import { HALF, type Ladder } from './ladder';
import { PRICE_BANDS, bandLexeme, priceRanks, shelfOf, shelvesOf } from './lexemes';
import { type Query, allOf, writtenInParts } from './query';

/** A place in a list of results: the bucket, then the rank and id that order it. */
export type Position = [bucket: number, rank: number, id: string];

export const START: Position = [0, -1, FIRST_ID];

/** A run of results that lies wholly before the next: one tier's featured listings, or one band of prices. */
export interface Bucket {
    group: number;
    band?: number | null;
    query: Query;
    shelves: string[];
    /** The lowest rank by age that it can hold. */
    floor: number;
    shifts: number[];
}

export const bucketsByAge = (ranking: Ranking, { kind, featured, others }: Ladder): Bucket[] =>
    ranking.flatMap((tiers, group) => [
        ...tiers.map((query) => ({ group, query, shelves: [shelfOf(kind, true)], floor: 0, shifts: featured })),
        ...tiers.map((query) => ({ group, query, shelves: [shelfOf(kind, false)], floor: 2 ** HALF, shifts: others })),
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
            query: allOf([bandLexeme(priceScope(filters), band), ...tiers]),
            shelves: shelvesOf(filters.kind),
            floor: 0,
            shifts: [],
        })),
    );
}

/** A price sort starts at the bound that its filter sets. */
export function startOf({ sort = 'newest', priceMin, priceMax }: SearchFilters): Position {
    const bound = sort === 'price_asc' ? priceMin : priceMax;
    return sort === 'newest' || bound === undefined ? START : [0, priceRanks(bound)[sort], FIRST_ID];
}

/** What is left to read, for the database's search_steps: it takes a step for each shift, then one with no bound. */
export function stepsFrom(buckets: Bucket[], [firstBucket, rank]: Position): string {
    const left = buckets.slice(firstBucket).map(({ query, shelves, floor, shifts }, at) => ({
        bucket: firstBucket + at,
        parts: writtenInParts(query, shelves),
        floor: at === 0 ? Math.max(floor, rank) : floor,
        shifts,
    }));
    return JSON.stringify(left);
}

/** Where a listing must be to fall between two positions, or from one to the end. */
export function reachesBetween(buckets: Bucket[], sort: Sort, [first]: Position, last?: Position): Reach[] {
    return buckets.slice(first, last && last[0] + 1).map(({ query, shelves }, at) => ({
        query,
        shelves,
        upTo: first + at === last?.[0] ? [sort, last[1]] : undefined,
    }));
}
