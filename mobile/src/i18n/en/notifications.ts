import type { notifications as source } from '../es/notifications';

export const notifications: typeof source = {
    title: 'Notifications',
    bell: (unread) => (unread > 0 ? `Notifications: ${unread} unread` : 'Notifications'),
    unread: 'New',
    emptyTitle: 'No notifications',
    emptyMessage: 'Here you will see who saves your listings or contacts you, and when your favorites drop in price.',
    missed: (count, capped) =>
        count === 1 ? 'You have 1 new notification' : `You have ${count}${capped ? '+' : ''} new notifications`,
    dismiss: 'Dismiss notification',
    permission: {
        denied: 'Alerts are off on your phone. Your notifications still arrive in this list.',
        settings: 'Open settings',
    },
};
