import type { Notification } from '@mercado-textil/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DeniedAlertsTip } from '../components/interest/DeniedAlertsTip';
import { NotificationRow, NotificationRowSkeleton } from '../components/interest/NotificationRow';
import { EmptyState, Screen } from '../components/kit';
import { PagedList } from '../components/listing/PagedList';
import { useTexts } from '../i18n';
import { goToTab } from '../services/navigation/navigationRef';
import { markRead, notificationsQuery } from '../services/notifications';

const renderRow = (notification: Notification) => <NotificationRow notification={notification} />;

export default function NotificationsScreen() {
    const { notifications, favorites } = useTexts();
    const query = useInfiniteQuery(notificationsQuery);
    const focused = useIsFocused();
    const first = query.data?.pages[0];
    const upTo = focused && first?.unread ? first.items[0]?.createdAt : undefined;

    // Opening the screen marks them as read. They keep their "new" mark until the list loads again.
    useEffect(() => {
        if (upTo) void markRead({ upTo });
    }, [upTo]);

    return (
        <Screen title={notifications.title} scroll={false}>
            <PagedList
                query={query}
                header={<DeniedAlertsTip />}
                renderItem={renderRow}
                skeleton={<NotificationRowSkeleton />}
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        title={notifications.emptyTitle}
                        message={notifications.emptyMessage}
                        action={{ label: favorites.browse, onPress: () => goToTab('Home') }}
                    />
                }
            />
        </Screen>
    );
}
