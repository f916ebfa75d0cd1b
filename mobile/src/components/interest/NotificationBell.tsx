import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../services/navigation/signInFlow';
import { latestNotificationQuery } from '../../services/notifications';
import { currentUser } from '../../stores/session';
import { IconButton } from '../kit';

/** For the brand gradient. */
export function NotificationBell() {
    const { notifications } = useTexts();
    const navigation = useNavigation();
    const unread = useQuery({ ...latestNotificationQuery, enabled: false }).data?.unread ?? 0;
    const open = () => navigation.navigate('Notifications');
    return (
        <IconButton
            icon="notifications-outline"
            color="onBrand"
            fill="glass"
            badge={unread}
            label={notifications.bell(unread)}
            // A suspended member may read them too.
            onPress={() => (currentUser() ? open() : requireAccount(open))}
        />
    );
}
