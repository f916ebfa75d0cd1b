import { setImmediate as nextTurn } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Jobs, TaskPayloads, TaskType } from './tasks';

const POLL_MS = 2000;
const LEASE_SECONDS = 15;
const MAX_ATTEMPTS = 10;

/** Takes the oldest due task for a while. If this process dies, or the task fails, it comes due again. */
const claimTask = ({ db }: Context) =>
    db
        .updateTable('tasks')
        .set({
            attempts: sql`attempts + 1`,
            runAt: sql`now() + make_interval(secs => ${LEASE_SECONDS} * power(2, attempts))`,
        })
        .where('id', '=', (eb) =>
            eb
                .selectFrom('tasks')
                .select('id')
                .where('runAt', '<=', sql<Date>`now()`)
                .orderBy('runAt')
                .orderBy('id')
                .limit(1)
                .forUpdate()
                .skipLocked(),
        )
        .returningAll()
        .executeTakeFirst();

async function runTask<Type extends TaskType>(
    context: Context,
    areas: Jobs[],
    type: Type,
    payload: TaskPayloads[Type],
) {
    for (const area of areas) await area.onTask?.[type]?.(context, payload);
}

export function startWorker(context: Context, areas: Jobs[]) {
    const turn = new Mutex();
    let stopped = false;
    let queued = false;

    async function runDueTasks(): Promise<void> {
        queued = false;
        while (!stopped) {
            // The embedded database never yields by itself, and requests come first.
            await nextTurn();
            const task = await claimTask(context);
            if (!task) return;
            try {
                await runTask(context, areas, task.type, task.payload);
            } catch (err) {
                context.log.error({ err, task: task.type, attempts: task.attempts }, 'task failed');
                if (task.attempts < MAX_ATTEMPTS) continue;
            }
            await context.db.deleteFrom('tasks').where('id', '=', task.id).execute();
        }
    }

    /** Resolves when every task that is due has run. */
    const drain = () => turn.runExclusive(runDueTasks);

    function wake(): void {
        if (queued) return;
        queued = true;
        drain().catch((err: unknown) => context.log.warn({ err }, 'tasks could not be read'));
    }

    context.signals.on('task', wake);
    const timer = setInterval(wake, POLL_MS);
    wake();

    return {
        drain,
        async stop() {
            stopped = true;
            clearInterval(timer);
            await turn.waitForUnlock();
        },
    };
}
