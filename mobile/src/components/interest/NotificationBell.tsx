import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../services/navigation/signInFlow';
import { latestNotificationQuery } from '../../services/notifications';
import { IconButton } from '../kit';

/** For the brand gradient. */
export function NotificationBell() {
    const { notifications } = useTexts();
    const navigation = useNavigation();
    const unread = useQuery({ ...latestNotificationQuery, enabled: false }).data?.unread ?? 0;
    return (
        <IconButton
            icon="notifications-outline"
            color="onBrand"
            fill="glass"
            badge={unread}
            label={notifications.bell(unread)}
            onPress={() => requireAccount(() => navigation.navigate('Notifications'))}
        />
    );
}
