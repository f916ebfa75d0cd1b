import { ownerMayMove } from '@mercado-textil/domain/listing/status';
import { useNavigation } from '@react-navigation/native';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { ActionSheet } from '../kit';
import { type OwnRowProps, useRowActions } from './rowActions';

interface ListingMenuProps extends OwnRowProps {
    visible: boolean;
    onClose: () => void;
}

export function ListingMenu({ visible, onClose, ...row }: ListingMenuProps) {
    const { listing, actions, onOpenSheet } = row;
    const navigation = useNavigation();
    const { inMenu } = useRowActions(row);
    const { common, leads, myListings } = useTexts();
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
                ...inMenu,
                {
                    label: leads.title,
                    icon: 'chatbubbles-outline',
                    onPress: () => navigation.navigate('Leads', { listingId: listing.id }),
                },
                active && {
                    label: leads.share.title,
                    icon: 'share-social-outline',
                    onPress: () => onOpenSheet('share', listing),
                },
                {
                    label: words.statistics,
                    icon: 'stats-chart-outline',
                    onPress: () => actions.showStatistics(listing),
                },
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
