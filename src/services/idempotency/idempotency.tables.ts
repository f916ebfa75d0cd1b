import type { ColumnType, Generated } from 'kysely';

interface IdempotencyKeyTable {
    ownerId: string;
    path: string;
    key: string;
    /** A hash of the body. Keys stored before 1.2.0 have none, and match any body. */
    fingerprint: string | null;
    /** What the write returned. Null means that the key was cancelled before any write used it. */
    result: ColumnType<object | null, never, string>;
    createdAt: Generated<Date>;
}

export interface IdempotencyTables {
    idempotencyKeys: IdempotencyKeyTable;
}
