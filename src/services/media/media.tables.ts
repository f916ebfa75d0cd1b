import type { Generated } from 'kysely';

interface PhotoTable {
    key: string;
    /** Null once its owner is gone, until the files are removed. */
    ownerId: string | null;
    /** A private photo has no public address, and no listing or logo can take it. */
    private: boolean;
    /** An edit took it out of a listing or a profile, so it is public only while something else shows it. */
    withdrawn: Generated<boolean>;
    /** See fingerprints.ts. Null for private photos, and those from before it was stored. */
    fingerprint: string | null;
    /** When it was uploaded, or last put to use. */
    usedAt: Generated<Date>;
}

export interface MediaTables {
    photos: PhotoTable;
}
