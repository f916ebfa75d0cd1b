import { type Notification, api } from '@mercado-textil/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { LISTINGS, byCursor } from './listings';
import { queryClient } from './queryClient';
import { reloadUser } from './session';

const NOTIFICATIONS = 'notifications';

/** The unread count, with the newest notification. `InterestHost` keeps it fresh. */
export const latestNotificationQuery = queryOptions({
    queryKey: [NOTIFICATIONS, 'latest'],
    queryFn: ({ signal }) => call(api.listNotifications, { query: { limit: 1 }, signal }),
});

export const notificationsQuery = infiniteQueryOptions({
    ...byCursor,
    queryKey: [NOTIFICATIONS, 'all'],
    queryFn: ({ pageParam, signal }) => call(api.listNotifications, { query: { cursor: pageParam }, signal }),
    meta: { persist: true },
});

export const refreshNotifications = () => queryClient.invalidateQueries({ queryKey: [NOTIFICATIONS] });

/** Reloads what a new notification tells of. Feeds are left alone, since reloading them costs the member's data. */
export function refreshAfter({ type, listingId }: Notification): void {
    void refreshNotifications();
    if (type === 'verification' || type === 'moderation') reloadUser().catch(() => undefined);
    if (!listingId) return;
    for (const key of [['detail', listingId], [type === 'price_drop' ? 'favorites' : 'mine']]) {
        void queryClient.invalidateQueries({ queryKey: [LISTINGS, ...key] });
    }
}

/** A failure only leaves them unread, so it is not worth a message. */
export async function markRead(which: { id: string } | { upTo: string }): Promise<void> {
    const reply = await call(api.markNotificationsRead, { body: which }).catch(() => undefined);
    if (reply)
        queryClient.setQueryData(latestNotificationQuery.queryKey, (latest) => latest && { ...latest, ...reply });
}
