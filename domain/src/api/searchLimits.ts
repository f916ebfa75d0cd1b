// Kept apart from the contracts, so that the app's first screen can read them without building any schema.

export const SEARCH_TEXT_MAX = 200;

export const SORTS = ['newest', 'nearest', 'price_asc', 'price_desc'] as const;
export type Sort = (typeof SORTS)[number];

export const RADIUS_KM_MAX = 5000;

/** The longest `near`, as in "PUE:Tehuacán". */
export const NEAR_MAX = 90;

/**
 * The groups of a search's results, in order: the thing that the words name, parts, services, other things whose title
 * or details have the words, and listings that have them only in the description.
 */
export const RESULT_GROUPS = ['main', 'parts', 'services', 'related', 'mentions'] as const;
export type ResultGroup = (typeof RESULT_GROUPS)[number];
