import type { ListingCard as Card } from '@mercado-textil/domain';
import { type ReactNode, memo } from 'react';
import { useIsContacted } from '../../hooks/interest/useMarks';
import { useTexts } from '../../i18n';
import { navigationRef } from '../../services/navigation/navigationRef';
import { Pill } from '../kit';
import { ListingCardView } from '../listing/ListingCardView';
import { ListingTileView } from '../listing/ListingTileView';
import { Heart } from './Heart';

/** The card goes along, so that the screen has something to show at once. */
export const openListing = (card: Card) => navigationRef.navigate('Listing', { id: card.id, card });

export function ContactedMark({ listingId }: { listingId: string }) {
    const { contacted } = useTexts().favorites;
    return useIsContacted(listingId) ? <Pill label={contacted.mark} tone="success" icon="checkmark-done" /> : null;
}

interface ListingCardProps {
    listing: Card;
    shape?: 'row' | 'tile';
    /** In place of the "contacted" mark. */
    tags?: ReactNode;
    footer?: ReactNode;
}

/** A listing in any list. The heart and the mark watch their own state, so a tap redraws nothing else. */
export const ListingCard = memo(function ListingCard({ listing, shape, tags, footer }: ListingCardProps) {
    const isTile = shape === 'tile';
    const CardView = isTile ? ListingTileView : ListingCardView;
    return (
        <CardView
            listing={listing}
            onPress={openListing}
            corner={<Heart listing={listing} onPhoto={isTile} />}
            tags={tags ?? <ContactedMark listingId={listing.id} />}
            footer={footer}
        />
    );
});
