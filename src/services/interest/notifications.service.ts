import type { Language, NotificationEvent } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { notBlocked } from '../listings/visibility';
import { claimAlerts } from './alerts';
import { type Addressed, type Grouped, groupNotices } from './grouping';
import { type Notice, dedupeKeyOf } from './notices';
import { type NotificationRow, toNotification } from './notificationText';

type Written = NotificationRow & { userId: string; language: Language; muted: boolean; isRepeat: boolean };

/**
 * Keeps the notices that can be delivered and were not given before. Only a deletion's lock makes it skip a row:
 * waiting for that would fail the whole batch on a foreign key.
 */
async function claimDeliverable({ db }: Transaction, notices: Notice[]): Promise<Addressed[]> {
    const items = JSON.stringify(notices.map((notice, at) => ({ ...notice, at, dedupeKey: dedupeKeyOf(notice) })));
    const { rows } = await sql<{ at: number; senderId: string | null }>`
        with deliverable as (
            select item.*, coalesce(item."actorId", listings.owner_id) as sender_id
            from jsonb_to_recordset(${items}::text::jsonb)
                as item (at int, "userId" uuid, type text, "listingId" uuid, "actorId" uuid, "dedupeKey" text)
            join users on users.id = item."userId"
            left join lateral (
                select listings.id, owner_id from listings join users owner on owner.id = owner_id
                where listings.id = item."listingId" for key share skip locked
            ) listings on true
            where (item."listingId" is null) = (listings.id is null)
                and (users.status = 'active' or item.type in ('verification', 'moderation'))
                and ${notBlocked(sql.ref('users.id'), sql`coalesce(item."actorId", listings.owner_id)`)}
            for key share of users skip locked
        ), fresh as (
            insert into sent_notices (user_id, dedupe_key, type, listing_id)
            select "userId", "dedupeKey", type, "listingId" from deliverable where "dedupeKey" is not null order by 1, 2
            on conflict do nothing
            returning user_id, dedupe_key
        )
        select at, sender_id from deliverable where "dedupeKey" is null
        union all
        select at, sender_id from deliverable join fresh on (user_id, dedupe_key) = ("userId", "dedupeKey")`.execute(
        db,
    );
    const senders = new Map(rows.map(({ at, senderId }) => [at, senderId]));
    return notices.flatMap((notice, at) => (senders.has(at) ? [{ ...notice, senderId: senders.get(at) ?? null }] : []));
}

/** A repeat brings its row back to the top, unread. Several cuts of one price read as one, from the highest. */
async function write({ db }: Transaction, groups: Grouped[]): Promise<Written[]> {
    const { rows } = await sql<Written>`
        with item as (
            select * from jsonb_to_recordset(${JSON.stringify(groups)}::text::jsonb) as item (
                "userId" uuid, type text, "listingId" uuid, "senderId" uuid, detail jsonb, "groupKey" text, count int)
        ), written as (
            insert into notifications as stored (user_id, type, listing_id, actor_id, detail, group_key, count)
            select "userId", type, "listingId", "senderId", detail, "groupKey", count from item order by 1, 6
            on conflict (user_id, actor_id, group_key) where group_key is not null do update set
                count = stored.count + excluded.count,
                detail = case
                    when stored.listing_id = excluded.listing_id and stored.detail -> 'unit' = excluded.detail -> 'unit'
                    then jsonb_set(excluded.detail, '{from}', greatest(stored.detail -> 'from', excluded.detail -> 'from'))
                    else excluded.detail end,
                listing_id = excluded.listing_id, read = false, created_at = excluded.created_at
            returning *, xmax <> 0 as is_repeat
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
 * Writes any number of notifications at once, grouped by sender, and sends them to open sockets after the commit. It
 * leaves out those that were already given, that would cross a block, or whose member or listing is gone. Returns how
 * many it delivered.
 */
export async function notifyMembers(trx: Transaction, notices: Notice[]): Promise<number> {
    const deliverable = notices.length > 0 ? await claimDeliverable(trx, notices) : [];
    if (deliverable.length === 0) return 0;
    const written = await write(trx, await groupNotices(trx, deliverable));
    const alerts = await claimAlerts(trx, written);
    trx.afterCommit(() => {
        for (const row of written) {
            const event: NotificationEvent = { ...toNotification(row, row.language), alert: alerts.has(row.id) };
            trx.realtime.emit(row.userId, 'notification', event);
        }
    });
    return deliverable.length;
}
