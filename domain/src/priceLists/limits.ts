const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
    rows: 5000,
    bytes: 10 * MEGABYTE,
    unpackedBytes: 50 * MEGABYTE,
    photos: 1000,
    /** How long a preview, or the report of a finished import, is kept. */
    days: 14,
} as const;

/** As many ids as fit well within a JSON body. */
export const BULK_IDS_MAX = 1500;
/** A bulk change is one transaction, so it cannot be of any size. */
export const BULK_MATCHING_MAX = 10_000;
export const PRICE_PERCENT = { min: -90, max: 500 } as const;
