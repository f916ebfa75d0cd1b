import type { Context, Transaction } from '../context';
import type { TaskPayloads, TaskType } from './tasks.tables';

export type { TaskPayloads, TaskType };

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
