import { onlineManager } from '@tanstack/react-query';

/** The query cache follows the window's events by itself, but assumes that it starts online. */
export function watchConnectivity(): void {
    onlineManager.setOnline(navigator.onLine);
}
