import type { Listing } from '@mercado-textil/domain';
import { ownerMayMove } from '@mercado-textil/domain/listing/status';
import type { ListingActions } from '../../hooks/myListings/useListingActions';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { ActionSheet } from '../kit';

interface ListingMenuProps {
    listing: Listing;
    visible: boolean;
    actions: ListingActions;
    onClose: () => void;
}

export function ListingMenu({ listing, visible, actions, onClose }: ListingMenuProps) {
    const { common, myListings } = useTexts();
    const words = myListings.actions;
    const disabledReason = useOfflineReason();
    const { kind, status, featured } = listing;
    const active = status === 'active';

    return (
        <ActionSheet
            visible={visible}
            title={listing.title}
            onClose={onClose}
            actions={[
                active && {
                    label: featured ? words.unfeature : words.feature,
                    hint: featured ? undefined : words.featureHint,
                    icon: 'star-outline',
                    disabledReason,
                    onPress: () => actions.toggleFeatured(listing),
                },
                active && {
                    label: myListings.matches.title[kind],
                    icon: 'people-outline',
                    onPress: () => actions.showMatches(listing),
                },
                status !== 'hidden' && {
                    label: words.copy,
                    icon: 'copy-outline',
                    onPress: () => actions.copy(listing),
                },
                ownerMayMove(status, 'paused') && {
                    label: words.pause,
                    hint: words.pauseHint,
                    icon: 'pause-outline',
                    disabledReason,
                    onPress: () => actions.pause(listing),
                },
                ownerMayMove(status, 'sold') && {
                    label: words.markSold[kind],
                    icon: 'checkmark-done-outline',
                    disabledReason,
                    onPress: () => actions.markSold(listing),
                },
                {
                    label: common.delete,
                    icon: 'trash-outline',
                    danger: true,
                    disabledReason,
                    onPress: () => actions.remove(listing),
                },
            ]}
        />
    );
}
