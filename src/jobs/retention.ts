import { PERIODS } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { firstDayOf } from '../services/statistics/period';

const KEPT_DAYS = 180;
const longAgo = sql<Date>`now() - make_interval(days => ${KEPT_DAYS})`;

/** Drops what nothing will read again. Events, sales and their daily figures are the record, and stay. */
export async function dropSpentRows({ db }: Context): Promise<void> {
    // One with a key also keeps its member from being told twice, so it stays while its listing can be announced.
    await sql`
        delete from notifications
        where created_at < ${longAgo}
          and (dedupe_key is null or exists (
              select from listings where listings.id = listing_id and status in ('sold', 'removed')))
    `.execute(db);
    await db
        .updateTable('reports')
        .set({ note: '' })
        .where('status', '<>', 'open')
        .where('note', '<>', '')
        .where('createdAt', '<', longAgo)
        .execute();
    await db
        .deleteFrom('stateStats')
        .where('day', '<', firstDayOf(Math.max(...PERIODS)))
        .execute();
    await sql`
        delete from ai_summaries
        where exists (
            select from ai_summaries later
            where later.user_id = ai_summaries.user_id and later.created_at > ai_summaries.created_at)
    `.execute(db);
}
