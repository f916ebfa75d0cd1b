import type { NotificationType } from '@mercado-textil/domain';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../kit';

interface Look {
    icon: IconName;
    tone: Tone;
}

const LOOKS: Record<NotificationType, Look> = {
    favorite: { icon: 'heart-outline', tone: 'brand' },
    contact: { icon: 'chatbubble-ellipses-outline', tone: 'success' },
    match: { icon: 'git-compare-outline', tone: 'gold' },
    saved_search: { icon: 'search-outline', tone: 'info' },
    price_drop: { icon: 'trending-down-outline', tone: 'success' },
    favorite_sold: { icon: 'pricetag-outline', tone: 'info' },
    reminder: { icon: 'time-outline', tone: 'warning' },
    verification: { icon: 'shield-checkmark-outline', tone: 'info' },
    moderation: { icon: 'flag-outline', tone: 'danger' },
};

/** An installed app can be older than its server, which may then send a type that it does not know. */
export const notificationLook = (type: NotificationType): Look =>
    LOOKS[type] ?? { icon: 'notifications-outline', tone: 'gold' };
