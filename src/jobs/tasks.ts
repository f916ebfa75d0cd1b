import type { Generated, JSONColumnType } from 'kysely';
import type { Context, Transaction } from '../context';

/** Work that follows a request without delaying it. */
export interface TaskPayloads {
    listing_published: { listingId: string };
    /** A listing is back on sale, or changed in something that searches or savers go by. */
    listing_changed: { listingId: string };
    /** A member has a new number, which is yet to be masked in their listings after the one named. */
    phone_added: { ownerId: string; after?: string };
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

/** What one area does in the background. A task may run twice after a crash, so its handler must be repeatable. */
export interface Jobs {
    onTask?: { [Type in TaskType]?: (context: Context, payload: TaskPayloads[Type]) => Promise<void> };
    /** Runs on every server, as it starts. */
    atStart?: (context: Context) => Promise<void>;
    /** By name. Each runs on one server at its cron time, in the market's time zone. */
    scheduled?: Record<string, { cron: string; run: (context: Context) => Promise<void> }>;
}

/** The task commits with the change that caused it, so a restart loses neither. */
export async function enqueue<Type extends TaskType>(trx: Transaction, type: Type, payload: TaskPayloads[Type]) {
    await trx.db
        .insertInto('tasks')
        .values({ type, payload: JSON.stringify(payload) })
        .execute();
    trx.afterCommit(() => trx.signals.emit('task'));
}
