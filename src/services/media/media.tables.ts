import type { Generated } from 'kysely';

interface PhotoTable {
    key: string;
    /** Null once its owner is gone, until the files are removed. */
    ownerId: string | null;
    /** A private photo has no public address, and no listing or logo can take it. */
    private: boolean;
    /** When it was uploaded, or last put to use. */
    usedAt: Generated<Date>;
}

export interface MediaTables {
    photos: PhotoTable;
}
