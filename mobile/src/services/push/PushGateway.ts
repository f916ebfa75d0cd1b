import type { NotificationEvent } from '@mercado-textil/domain';

/** How notifications reach this device. A vendor's push service would be one more implementation. */
export interface PushGateway {
    /** Starts receiving. Gives this device's token, or null if the system may not show its alerts. */
    register(): Promise<string | null>;
    /** Called for every notification, with or without that permission. Returns the way to stop listening. */
    onReceive(listener: (event: NotificationEvent) => void): () => void;
    unregister(): void;
}
