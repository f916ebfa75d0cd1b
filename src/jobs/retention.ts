import { PERIODS } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { daysAgo } from '../services/daysAgo';
import { firstDayOf } from '../services/statistics/period';

const KEPT_DAYS = 180;
const longAgo = daysAgo(KEPT_DAYS);

/**
 * A device may ask about a write however long it was away. So the keys of posts, sales and bulk changes stay, since any
 * of those would do harm if it were made again. An edit states its values, and a cancelled key wrote nothing.
 */
const dropOldIdempotencyKeys = ({ db }: Context) =>
    db
        .deleteFrom('idempotencyKeys')
        .where('createdAt', '<', sql<Date>`now() - interval '1 year'`)
        .where(sql<boolean>`(result is null or path ~ '^/listings/[^/]+$')`)
        .execute();

/** Drops what nothing will read again. Events, sales and their daily figures are the record, and stay. */
export async function dropSpentRows(context: Context): Promise<void> {
    const { db } = context;
    await dropOldIdempotencyKeys(context);
    await db.deleteFrom('notifications').where('createdAt', '<', longAgo).execute();
    // A removed listing is never announced again.
    await sql`delete from sent_notices using listings where listings.id = listing_id and status = 'removed'`.execute(
        db,
    );
    await db
        .deleteFrom('reports')
        .where('targetUserId', 'is', null)
        .where('createdAt', '<', sql<Date>`now() - interval '2 years'`)
        .execute();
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
