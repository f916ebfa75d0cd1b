import type { ListingCard } from '@mercado-textil/domain';
import { onlineManager } from '@tanstack/react-query';
import { useIsFavorite } from '../../hooks/useMarks';
import { currentTexts, useTexts } from '../../i18n';
import { requireAccount } from '../../navigation/signInFlow';
import { setFavorite } from '../../services/favorites';
import { haptics } from '../../services/haptics';
import { currentUser, useUser } from '../../stores/session';
import { IconButton, toast } from '..';

function change(listingId: string, saved: boolean): void {
    const { common, favorites } = currentTexts();
    if (!onlineManager.isOnline()) return toast.info(common.noConnection);
    haptics.tap();
    if (!saved) toast.info(favorites.removed, { label: common.undo, onPress: () => change(listingId, true) });
    setFavorite(listingId, saved).catch(toast.error);
}

/** Saves a listing or removes it, with undo. One's own listing has none. */
export function Heart({ listing }: { listing: Pick<ListingCard, 'id' | 'ownerId' | 'title' | 'status'> }) {
    const { favorites } = useTexts();
    const saved = useIsFavorite(listing.id);
    const isOwn = useUser()?.id === listing.ownerId;
    if (isOwn || (listing.status !== 'active' && !saved)) return null;

    function toggle() {
        if (currentUser() || !onlineManager.isOnline()) change(listing.id, !saved);
        else requireAccount(() => change(listing.id, true));
    }

    return (
        <IconButton
            role="checkbox"
            aria-checked={saved}
            label={favorites.heart(listing.title)}
            icon={saved ? 'heart' : 'heart-outline'}
            color={saved ? 'brand' : 'secondary'}
            onPress={toggle}
        />
    );
}
