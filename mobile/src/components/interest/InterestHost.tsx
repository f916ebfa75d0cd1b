import { useQuery } from '@tanstack/react-query';
import { marksQuery } from '../../services/marks';
import { latestNotificationQuery } from '../../services/notifications';
import { useUser } from '../../stores/session';

/** Mounted once, above every screen and inside the navigation container. */
export function InterestHost() {
    const user = useUser();
    useQuery({ ...marksQuery, enabled: user?.status === 'active' });
    useQuery({ ...latestNotificationQuery, enabled: Boolean(user) });
    return null;
}
