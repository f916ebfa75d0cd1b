import { api } from '@mercado-textil/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { byCursor } from './listings';
import { queryClient } from './queryClient';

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

/** A failure only leaves them unread, so it is not worth a message. */
export async function markRead(which: { id: string } | { upTo: string }): Promise<void> {
    const reply = await call(api.markNotificationsRead, { body: which }).catch(() => undefined);
    if (reply)
        queryClient.setQueryData(latestNotificationQuery.queryKey, (latest) => latest && { ...latest, ...reply });
}
