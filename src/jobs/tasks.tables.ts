import type { BulkChange, Language } from '@mercado-textil/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** Work that follows a request without delaying it. */
export interface TaskPayloads {
    listing_published: { listingId: string };
    /** A listing is sold or back on sale, or changed in something that searches or savers go by. */
    listing_changed: { listingId: string };
    /** The same for the listings of one import or bulk change, of which each buyer is told once. */
    listings_changed: { listingIds: string[] };
    /** A member has an import that is being published. */
    import_step: { ownerId: string };
    /** Some of the listings of a bulk change that was accepted are yet to be written. */
    bulk_part: { ownerId: string; change: BulkChange; language: Language };
    /** A member has a new number, which is yet to be masked in their listings after the one named. */
    phone_added: { ownerId: string; after?: string };
    /** A business got the badge, and others may already use its name. */
    business_verified: { userId: string };
    /** Deleting a listing left photos with no owner. A database trigger adds this task. */
    photos_released: Record<string, never>;
}
export type TaskType = keyof TaskPayloads;

export interface TaskTables {
    tasks: {
        id: Generated<number>;
        type: TaskType;
        payload: JSONColumnType<TaskPayloads[TaskType]>;
        attempts: Generated<number>;
        runAt: Generated<Date>;
    };
    jobRuns: { name: string; slot: Date };
}
