import type { Notification } from '@mercado-textil/domain';
import { goToTab, navigationRef } from '../../services/navigation/navigationRef';
import { markRead } from '../../services/notifications';

/** Goes to where the member can act on it. */
export function openNotification({ id, type, listingId, actorId, manyListings, read }: Notification): void {
    if (!read) void markRead({ id });
    if (type === 'reminder') goToTab('MyListings');
    else if (type === 'verification') navigationRef.navigate('Verification');
    else if (type === 'contact') navigationRef.navigate('Leads', actorId ? { userId: actorId } : undefined);
    else if (manyListings && (type === 'price_drop' || type === 'favorite_sold')) goToTab('Favorites');
    else if (manyListings && type === 'favorite') goToTab('MyListings');
    else if (manyListings && actorId) navigationRef.navigate('Poster', { id: actorId });
    else if (listingId) navigationRef.navigate('Listing', { id: listingId });
    else goToTab('Account');
}
