import type { ListingCard } from '@mercado-textil/domain';
import { onlineManager } from '@tanstack/react-query';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useIsFavorite } from '../../hooks/interest/useMarks';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../hooks/useTheme';
import { currentTexts, useTexts } from '../../i18n';
import { setFavorite } from '../../services/favorites';
import { haptics } from '../../services/haptics';
import { requireAccount } from '../../services/navigation/signInFlow';
import { currentUser, useUser } from '../../stores/session';
import { shieldFromTaps } from '../../stores/tapShield';
import { useToast } from '../../stores/toast';
import { IconButton, toast } from '../kit';

function change(listingId: string, saved: boolean): void {
    const { common, favorites } = currentTexts();
    if (!onlineManager.isOnline()) return toast.info(common.noConnection);
    haptics.tap();
    if (!saved) {
        // In Favorites the next card's heart takes this one's place.
        shieldFromTaps('screen');
        toast.info(favorites.removed, { label: common.undo, onPress: () => change(listingId, true) });
    } else if (useToast.getState().shown?.message === favorites.removed) toast.hide();
    setFavorite(listingId, saved).catch(toast.error);
}

interface HeartProps {
    listing: Pick<ListingCard, 'id' | 'ownerId' | 'title' | 'status'>;
    /** Puts it on a disc, so that it shows on any photo. */
    onPhoto?: boolean;
}

/** Saves a listing or removes it, with undo. One's own listing has none. Offline it is gray, and a tap says why. */
export function Heart({ listing, onPhoto }: HeartProps) {
    const styles = useStyles();
    const { favorites } = useTexts();
    const saved = useIsFavorite(listing.id);
    const online = useOnline();
    const isOwn = useUser()?.id === listing.ownerId;
    if (isOwn || (listing.status !== 'active' && !saved)) return null;

    function toggle() {
        if (currentUser() || !online) change(listing.id, !saved);
        else requireAccount(() => change(listing.id, true));
    }

    return (
        <View>
            {onPhoto && <View style={styles.disc} />}
            <IconButton
                role="checkbox"
                aria-checked={saved}
                label={favorites.heart(listing.title)}
                icon={saved ? 'heart' : 'heart-outline'}
                color={online ? (saved ? 'brand' : 'secondary') : 'inputBorder'}
                onPress={toggle}
            />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    disc: { position: 'absolute', inset: space.sm, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
