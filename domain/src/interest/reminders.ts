/** After this long without a change, the owner is asked whether a listing is still available. */
export const STALE_AFTER_DAYS = 30;
