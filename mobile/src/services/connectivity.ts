import { ROUTES } from '@mercado-textil/domain/api/routes';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from '../constants/server';

/** Tells the query cache when the server can be reached and when the app is in front. */
export function watchConnectivity(): void {
    // Prepaid data that ran out still looks connected, so ask our own server.
    NetInfo.configure({
        useNativeReachability: false,
        reachabilityUrl: API_URL + ROUTES.live.path,
        async reachabilityTest({ status }) {
            // NetInfo emits only when this result changes, so Android's own "offline" would otherwise stay.
            if (status === 200) onlineManager.setOnline(true);
            return status === 200;
        },
    });
    onlineManager.setEventListener((setOnline) =>
        NetInfo.addEventListener((net) => setOnline(net.isConnected !== false && net.isInternetReachable !== false)),
    );
    focusManager.setEventListener((setFocused) => {
        const subscription = AppState.addEventListener('change', (state) => {
            setFocused(state === 'active');
            // iOS sends a suspended app no network events, and aborts its reachability request.
            if (state === 'active') void NetInfo.refresh();
        });
        return () => subscription.remove();
    });
}

/** Asks again whether the server can be reached, as after a call that got no answer. */
export async function checkConnection(): Promise<void> {
    await NetInfo.refresh();
}
