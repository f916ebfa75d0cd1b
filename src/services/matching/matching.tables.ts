export interface MatchingTables {
    /** Each listing's latest price cut, which a trigger records. A first price after "a convenir" counts as one. */
    priceCuts: { listingId: string; priceBefore: number | null; cutAt: Date };
}
