import { MARKET_TIME_ZONE } from '@mercado-textil/domain';
import { startOfMinute } from 'date-fns/startOfMinute';
import { schedule } from 'node-cron';
import type { Context } from '../context';
import type { Jobs } from './tasks';

/** Every server's timer fires, and the first to claim that minute runs the job. */
export async function claimRun({ db }: Context, name: string, due: Date): Promise<boolean> {
    const slot = startOfMinute(due);
    const claimed = await db
        .insertInto('jobRuns')
        .values({ name, slot })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ slot }).where('jobRuns.slot', '<', slot))
        .returning('name')
        .executeTakeFirst();
    return claimed !== undefined;
}

export function startScheduler(context: Context, areas: Jobs[]) {
    const started = Promise.all(areas.map((area) => area.atStart?.(context))).catch((err: unknown) =>
        context.log.error({ err, job: 'atStart' }, 'job failed'),
    );
    const timers = areas
        .flatMap((area) => Object.entries(area.scheduled ?? {}))
        .map(([name, { cron, run }]) =>
            schedule(
                cron,
                async ({ date }) => {
                    try {
                        if (await claimRun(context, name, date)) await run(context);
                    } catch (err) {
                        context.log.error({ err, job: name }, 'job failed');
                    }
                },
                { timezone: MARKET_TIME_ZONE, noOverlap: true },
            ),
        );
    return { stop: () => Promise.all([started, ...timers.map((timer) => timer.destroy())]) };
}
