import type { notifications as source } from '../es/notifications';

export const notifications: typeof source = {
    title: 'Notifications',
    bell: (unread) => (unread > 0 ? `Notifications: ${unread} unread` : 'Notifications'),
    unread: 'New',
    emptyTitle: 'No notifications',
    emptyMessage: 'Here you will see who saves your listings or contacts you, and when your favorites drop in price.',
    missed: (count) => `You have ${count} new notifications`,
    dismiss: 'Dismiss notification',
    permission: {
        ask: 'Know at once when someone contacts you, even while you use another app.',
        allow: 'Turn on alerts',
        denied: 'Alerts are off on your phone. Your notifications still arrive in this list.',
        settings: 'Open settings',
    },
};
