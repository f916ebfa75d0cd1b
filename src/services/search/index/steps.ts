import type { Sort } from '@mercado-textil/domain';
import type { Ranking } from '../reading/criteria';
import { HALF, type Ladder, WHOLE } from './ladder';
import { PRICE_BANDS, type Query, allOf, bandLexeme, has } from './lexemes';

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

/** One look into the index. Steps are taken in order, and only until the page is full. */
export interface Step {
    bucket: number;
    query: Query;
    floor: number;
    shift: number;
    /** The shift of the step before, whose listings this one leaves out. */
    covered: number | null;
}

export const bucketsByAge = (ranking: Ranking, ladder: Ladder): Bucket[] =>
    ranking.flatMap((tiers, group) => [
        ...tiers.map((query) => ({ group, query, floor: 0, shifts: ladder.featured })),
        ...tiers.map((query) => ({ group, query, floor: 2 ** HALF, shifts: ladder.others })),
    ]);

/** Without a price filter, which `bands` reflects, "a convenir" comes last. */
export function bucketsByPrice(ranking: Ranking, sort: Sort, bands: number[] | undefined): Bucket[] {
    const priced = sort === 'price_desc' ? (bands ?? PRICE_BANDS).toReversed() : (bands ?? PRICE_BANDS);
    return ranking.flatMap((tiers, group) =>
        (bands ? priced : [...priced, null]).map((band) => ({
            group,
            band,
            query: allOf([...tiers, has(bandLexeme(band))]),
            floor: 0,
            shifts: [WHOLE],
        })),
    );
}

export function stepsFrom(buckets: Bucket[], [firstBucket, rank]: Position): Step[] {
    return buckets.flatMap(({ query, floor, shifts }, bucket) => {
        if (bucket < firstBucket) return [];
        const resumes = bucket === firstBucket && shifts[0] !== WHOLE;
        return shifts.map((shift, rung) => ({
            bucket,
            query,
            floor: resumes ? Math.max(floor, rank) : floor,
            shift,
            covered: shifts[rung - 1] ?? null,
        }));
    });
}
