import {
    type Language,
    type PageQuery,
    type Received,
    type ReplyOf,
    UNREAD_CAP,
    type api,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isOpenableAsMember, posterIsOpenTo } from '../listings/visibility';
import { mapPage, newestFirst } from '../paging';
import { OVERFLOW } from './grouping';
import { toNotification } from './notificationText';

/** A member's notifications, less those about someone or something that they may no longer see. */
const inboxOf = ({ db }: Context, userId: string) =>
    db
        .selectFrom('notifications')
        .leftJoin('listings', 'listings.id', 'notifications.listingId')
        .where('notifications.userId', '=', userId)
        .where(posterIsOpenTo(userId, sql.ref('notifications.actorId')))
        .where((eb) =>
            eb.or([
                eb('notifications.listingId', 'is', null),
                eb('listings.ownerId', '=', userId),
                isOpenableAsMember(userId),
                // It stands for many listings, and names none.
                sql<boolean>`notifications.count > 1 and notifications.group_key like ${`%${OVERFLOW}`}`,
            ]),
        );

async function countUnread(context: Context, userId: string): Promise<number> {
    const unread = await inboxOf(context, userId)
        .select('notifications.id')
        .where(sql<boolean>`not notifications.read`)
        .limit(UNREAD_CAP)
        .execute();
    return unread.length;
}

export async function listNotifications(
    context: Context,
    userId: string,
    page: PageQuery,
    language: Language,
): Promise<ReplyOf<typeof api.listNotifications>> {
    const query = inboxOf(context, userId)
        .leftJoin('users as actor', 'actor.id', 'notifications.actorId')
        .selectAll('notifications')
        .select(['actor.businessName as actorName', 'listings.title', 'listings.kind']);
    const rows = await newestFirst(query, ['notifications.createdAt', 'notifications.id'], page);
    return { ...mapPage(rows, (row) => toNotification(row, language)), unread: await countUnread(context, userId) };
}

export async function markRead(
    context: Context,
    userId: string,
    { id, upTo }: Received<typeof api.markNotificationsRead, 'body'>,
): Promise<ReplyOf<typeof api.markNotificationsRead>> {
    let update = context.db
        .updateTable('notifications')
        .set({ read: true })
        .where('userId', '=', userId)
        .where(sql<boolean>`not read`);
    if (id) update = update.where('id', '=', id);
    if (upTo) update = update.where('createdAt', '<=', new Date(Math.max(0, Date.parse(upTo))));
    await update.execute();
    return { unread: await countUnread(context, userId) };
}
