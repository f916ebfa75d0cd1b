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
    },
    digest: {
        group: 'If you do not open the app',
        label: { sms: 'Daily digest by SMS', email: 'Daily digest by e-mail' },
        hint: (to) => `One message in the afternoon to ${to}, only if you have unread notifications.`,
        confirmTitle: 'Confirm your address',
        confirmMessage: (address) => `Enter the code that we sent to ${address}.`,
        turnOn: 'Turn on the digest',
    },
    homeScreen: {
        add: 'Put on the home screen',
        hint: 'It opens like any other app.',
        steps: 'On Android, tap the browser’s three dots and then “Add to Home screen”.\n\nOn an iPhone, tap Share and then “Add to Home Screen”.',
        done: 'Got it',
    },
};
