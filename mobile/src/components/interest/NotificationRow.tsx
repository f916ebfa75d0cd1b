import type { Notification } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { Card, IconDisc, Pill, Pressable, Skeleton, SkeletonGroup, Text } from '../kit';
import { notificationLook } from './notificationLook';
import { openNotification } from './openNotification';

export function NotificationRow({ notification }: { notification: Notification }) {
    const { notifications } = useTexts();
    const language = useLanguage();
    const largeText = useLargeText();
    const { icon, tone } = notificationLook(notification.type);
    return (
        <Card flush>
            <Pressable onPress={() => openNotification(notification)} style={styles.row}>
                {!largeText && <IconDisc name={icon} tone={tone} />}
                <View style={styles.words}>
                    <Text variant={notification.read ? 'body' : 'bodyStrong'}>{notification.text}</Text>
                    <View style={styles.meta}>
                        {!notification.read && <Pill label={notifications.unread} tone="brand" />}
                        <Text variant="small" color="muted">
                            {formatAgo(notification.createdAt, language)}
                        </Text>
                    </View>
                </View>
            </Pressable>
        </Card>
    );
}

export function NotificationRowSkeleton() {
    return (
        <SkeletonGroup>
            {[0, 1, 2].map((row) => (
                <Card key={row} flush style={styles.row}>
                    <Skeleton width={size.touch} height={size.touch} round="pill" />
                    <View style={styles.words}>
                        <Skeleton />
                        <Skeleton width="40%" />
                    </View>
                </Card>
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.smd, padding: space.md },
    words: { flex: 1, justifyContent: 'center', gap: space.xs },
    meta: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
