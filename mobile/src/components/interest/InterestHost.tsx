import { useQuery } from '@tanstack/react-query';
import { type ComponentType, useEffect, useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { marksQuery } from '../../services/marks';
import { latestNotificationQuery } from '../../services/notifications';
import { useUser } from '../../stores/session';

/** Mounted once, above every screen. It keeps hearts and the bell fresh, and loads the socket for members alone. */
export function InterestHost() {
    const user = useUser();
    const online = useOnline();
    const listens = user?.status === 'active';
    const [Alerts, setAlerts] = useState<ComponentType>();

    useQuery({ ...marksQuery, enabled: listens });
    useQuery({ ...latestNotificationQuery, enabled: Boolean(user) });

    useEffect(() => {
        if (!listens || !online) return;
        import('./LiveAlerts').then(
            ({ LiveAlerts }) => setAlerts(() => LiveAlerts),
            // The list still loads by HTTP, and the next connection tries again.
            () => undefined,
        );
    }, [listens, online]);

    return listens && Alerts ? <Alerts key={user.id} /> : null;
}
