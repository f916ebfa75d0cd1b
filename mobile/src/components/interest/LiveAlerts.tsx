import type { Notification } from '@mercado-textil/domain';
import { UNREAD_CAP } from '@mercado-textil/domain/api/interest.api';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { currentTexts } from '../../i18n';
import { haptics } from '../../services/haptics';
import { navigationRef } from '../../services/navigation/navigationRef';
import { latestNotificationQuery, refreshAfter } from '../../services/notifications';
import { localPushGateway } from '../../services/push/localPushGateway';
import type { PushGateway } from '../../services/push/PushGateway';
import { onSystemAlertTap } from '../../services/push/systemAlerts';
import { noteAnnounced } from '../../stores/announced';
import { useMessageArea } from '../../stores/messageArea';
import { currentUser } from '../../stores/session';
import { type Alert, AlertCard } from './AlertCard';
import { notificationLook } from './notificationLook';
import { openNotification } from './openNotification';

const SHOWN_MS = 7000;

const isMuted = ({ type }: Notification) =>
    Object.entries(currentUser()?.alerts ?? {}).some(([name, on]) => name === type && !on);

const alertOf = (received: Notification): Alert => ({
    ...notificationLook(received.type),
    text: received.text,
    open: () => openNotification(received),
});

const missedAlert = (unread: number): Alert => ({
    icon: 'notifications-outline',
    tone: 'gold',
    text: currentTexts().notifications.missed(unread, unread >= UNREAD_CAP),
    open: () => navigationRef.navigate('Notifications'),
});

/** Shows a card for what arrives while the app is open, and one for all that was missed. */
export function LiveAlerts({ gateway = localPushGateway }: { gateway?: PushGateway }) {
    const [alert, setAlert] = useState<Alert>();
    const latest = useQuery({ ...latestNotificationQuery, enabled: false }).data;
    const dismiss = useCallback(() => setAlert(undefined), []);
    const raise = useCallback((next: Alert) => {
        if (navigationRef.getCurrentRoute()?.name !== 'Notifications') setAlert(next);
    }, []);

    useEffect(() => {
        const stopReceiving = gateway.onReceive((event) => {
            noteAnnounced(event.createdAt);
            refreshAfter(event);
            if (event.alert) raise(alertOf(event));
        });
        const stopTaps = onSystemAlertTap(openNotification);
        void gateway.register();
        return () => {
            stopReceiving();
            stopTaps();
            gateway.unregister();
        };
    }, [gateway, raise]);

    useEffect(() => {
        const newest = latest?.items[0];
        if (newest && noteAnnounced(newest.createdAt) && !newest.read && !isMuted(newest)) {
            raise(missedAlert(latest.unread));
        }
    }, [latest, raise]);

    useEffect(() => {
        if (!alert) return;
        haptics.tap();
        AccessibilityInfo.announceForAccessibility(alert.text);
        useMessageArea.setState({ alert: <AlertCard alert={alert} onDismiss={dismiss} /> });
        const timer = setTimeout(dismiss, SHOWN_MS);
        return () => {
            clearTimeout(timer);
            useMessageArea.setState({ alert: null });
        };
    }, [alert, dismiss]);

    return null;
}
