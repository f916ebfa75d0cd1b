import type { Notification } from '@mercado-textil/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { LISTINGS, byCursor } from './listings';
import { cheapToReload, queryClient } from './queryClient';
import { reloadUser } from './session';

const NOTIFICATIONS = 'notifications';

/** The unread count, with the newest notification. `InterestHost` keeps it fresh. */
export const latestNotificationQuery = queryOptions({
    queryKey: [NOTIFICATIONS, 'latest'],
    queryFn: ({ signal }) => call('listNotifications', { query: { limit: 1 }, signal }),
});

export const notificationsQuery = infiniteQueryOptions({
    ...byCursor,
    queryKey: [NOTIFICATIONS, 'all'],
    queryFn: ({ pageParam, signal }) => call('listNotifications', { query: { cursor: pageParam }, signal }),
    meta: { persist: true },
});

export const refreshNotifications = () => queryClient.invalidateQueries({ queryKey: [NOTIFICATIONS] });

/** The lists that a notification makes out of date. Others are left alone, since reloading them costs the member's data. */
const OUTDATED_BY: Partial<Record<Notification['type'], string[]>> = {
    contact: ['leads'],
    moderation: ['myCounts'],
    price_drop: ['favorites'],
    favorite_sold: ['favorites'],
    saved_search: ['browse', 'searchCounts'],
    match: ['browse', 'searchCounts', 'matches'],
};

export const BURST_MS = 300;
let burst: Notification[] = [];

function refreshAfterBurst(): void {
    const types = new Set(burst.map(({ type }) => type));
    const listingIds = new Set<unknown>(burst.map(({ listingId }) => listingId));
    burst = [];
    void refreshNotifications();
    if (types.has('verification') || types.has('moderation')) reloadUser().catch(() => undefined);
    const outdated = new Set<unknown>([...types].flatMap((type) => OUTDATED_BY[type] ?? []));
    void queryClient.invalidateQueries({
        queryKey: [LISTINGS],
        predicate: ({ queryKey: [, list, id], state }) =>
            list === 'mine' ||
            (outdated.has(list) && cheapToReload(state.data)) ||
            (list === 'detail' && listingIds.has(id)),
    });
}

/** Reloads the lists that a new notification affects, once for many that arrive together, as the daily reminders do. */
export function refreshAfter(received: Notification): void {
    if (burst.push(received) === 1) setTimeout(refreshAfterBurst, BURST_MS);
}

/** A failure only leaves them unread, so it is not worth a message. */
export async function markRead(which: { id: string } | { upTo: string }): Promise<void> {
    const reply = await call('markNotificationsRead', { body: which }).catch(() => undefined);
    if (reply)
        queryClient.setQueryData(latestNotificationQuery.queryKey, (latest) => latest && { ...latest, ...reply });
}
