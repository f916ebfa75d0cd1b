// Apart from the contracts, so that the app's first screen can read them without building any schema.

export const SEARCH_TEXT_MAX = 200;

export const SORTS = ['newest', 'price_asc', 'price_desc'] as const;
export type Sort = (typeof SORTS)[number];

/** Counts stop here, and the app shows "500+". */
export const COUNT_CAP = 500;
