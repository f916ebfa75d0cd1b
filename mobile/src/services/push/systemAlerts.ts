import type { Notification } from '@mercado-textil/domain';
import { notification } from '@mercado-textil/domain/api/interest.api';
import { APP_NAME } from '@mercado-textil/domain/brand';
import * as Notifications from 'expo-notifications';
import { currentTexts } from '../../i18n';

const CHANNEL = 'alerts';

/** Asks, unless the system would no longer show its prompt. */
export async function allowSystemAlerts(): Promise<boolean> {
    // In front, the app shows a card of its own instead of the system's banner.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: false,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });
    // Android 13 shows no prompt until a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: currentTexts().notifications.title,
        importance: Notifications.AndroidImportance.HIGH,
    });
    // Android calls it denied before the first prompt too, so the status cannot decide.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Notifications.requestPermissionsAsync()).granted;
}

export const systemAlertsAreDenied = async () =>
    (await Notifications.getPermissionsAsync()).status === Notifications.PermissionStatus.DENIED;

export async function showSystemAlert(shown: Notification): Promise<void> {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
        content: { title: APP_NAME, body: shown.text, data: shown, sound: true },
        trigger: { channelId: CHANNEL },
    });
}

/** Also reports the tap that started the app. Returns the way to stop listening. */
export function onSystemAlertTap(listener: (tapped: Notification) => void): () => void {
    function report(response: Notifications.NotificationResponse | null) {
        const tapped = notification.safeParse(response?.notification.request.content.data).data;
        if (!tapped) return;
        Notifications.clearLastNotificationResponse();
        listener(tapped);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
}

export const clearSystemAlerts = () => Notifications.dismissAllNotificationsAsync();
