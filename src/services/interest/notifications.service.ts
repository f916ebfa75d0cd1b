import type { Language, NotificationEvent } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { notBlocked } from '../listings/visibility';
import { claimAlerts } from './alerts';
import { type Notice, dedupeKeyOf } from './notices';
import { type NotificationRow, toNotification } from './notificationText';

type Written = NotificationRow & { userId: string; language: Language; muted: boolean };

/** Only a deletion's lock makes it skip a row. Waiting for that would fail the whole batch on a foreign key. */
async function write({ db }: Transaction, notices: Notice[]): Promise<Written[]> {
    const items = JSON.stringify(notices.map((notice) => ({ ...notice, dedupeKey: dedupeKeyOf(notice) })));
    const { rows } = await sql<Written>`
        with written as (
            insert into notifications (user_id, type, listing_id, actor_id, detail, dedupe_key)
            select item.* from jsonb_to_recordset(${items}::text::jsonb)
                as item ("userId" uuid, type text, "listingId" uuid, "actorId" uuid, detail jsonb, "dedupeKey" text)
            join users on users.id = item."userId"
            left join lateral (
                select id, owner_id from listings where id = item."listingId" for key share skip locked
            ) listings on true
            where (item."listingId" is null) = (listings.id is null)
                and (users.status = 'active' or item.type in ('verification', 'moderation'))
                and ${notBlocked(sql.ref('users.id'), sql`coalesce(item."actorId", listings.owner_id)`)}
            order by item."userId"
            for key share of users skip locked
            on conflict (user_id, dedupe_key) where dedupe_key is not null do nothing
            returning *
        )
        select written.*, users.language, written.type = any (users.muted_alerts) as muted,
            actor.business_name as actor_name, listings.title, listings.kind
        from written
        join users on users.id = written.user_id
        left join users actor on actor.id = written.actor_id
        left join listings on listings.id = written.listing_id`.execute(db);
    return rows;
}

/**
 * Writes any number of notifications at once, and sends them to open sockets after the commit. It leaves out those that
 * were already given, that would cross a block, or whose member or listing is gone. Returns how many it wrote.
 */
export async function notifyMembers(trx: Transaction, notices: Notice[]): Promise<number> {
    if (notices.length === 0) return 0;
    const written = await write(trx, notices);
    const alerts = await claimAlerts(trx, written);
    trx.afterCommit(() => {
        for (const row of written) {
            const event: NotificationEvent = { ...toNotification(row, row.language), alert: alerts.has(row.id) };
            trx.realtime.emit(row.userId, 'notification', event);
        }
    });
    return written.length;
}
