import type { NotificationEvent } from '@mercado-textil/domain';
import type { PushGateway } from '../src/services/push/PushGateway';

/** A `PushGateway` that records its calls, and delivers what a test gives it. A null token is a denied permission. */
export function recordingPushGateway(token: string | null = 'test-token') {
    const calls: (keyof PushGateway)[] = [];
    const listeners = new Set<(event: NotificationEvent) => void>();
    const gateway: PushGateway = {
        async register() {
            calls.push('register');
            return token;
        },
        onReceive(listener) {
            calls.push('onReceive');
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        unregister: () => void calls.push('unregister'),
    };
    const deliver = (event: NotificationEvent) => listeners.forEach((listener) => listener(event));
    return { gateway, calls, deliver };
}
