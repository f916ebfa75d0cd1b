import type { NotificationEvent } from '@mercado-textil/domain';
import { installId } from '../../stores/preferences';
import { refreshNotifications } from '../notifications';
import { reloadUser } from '../session';
import { openNotificationSocket } from './notificationSocket';
import type { PushGateway } from './PushGateway';
import { allowSystemAlerts, clearSystemAlerts, showSystemAlert } from './systemAlerts';

const listeners = new Set<(event: NotificationEvent) => void>();
let closeSocket: (() => void) | undefined;

// The list and the card work without any of these, so their failures are not shown.
const quietly = (attempt: Promise<unknown>) => void attempt.catch(() => undefined);

/** Raises alerts from our own socket, so they arrive only while the app is running. */
export const localPushGateway: PushGateway = {
    async register() {
        closeSocket ??= openNotificationSocket({
            onConnect: refreshNotifications,
            onDropped: () => quietly(reloadUser()),
            onEvent(event) {
                for (const listener of listeners) listener(event);
                if (event.alert) quietly(showSystemAlert(event));
            },
        });
        return (await allowSystemAlerts().catch(() => false)) ? `local:${installId()}` : null;
    },
    onReceive(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
    },
    unregister() {
        closeSocket?.();
        closeSocket = undefined;
        quietly(clearSystemAlerts());
    },
};
