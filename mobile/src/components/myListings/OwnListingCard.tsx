import type { Listing } from '@mercado-textil/domain';
import { isEditable } from '@mercado-textil/domain/listing/status';
import { canRecordSale } from '@mercado-textil/domain/sales/stock';
import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { ListingActions } from '../../hooks/myListings/useListingActions';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useLanguage, useTexts } from '../../i18n';
import { Icon, IconButton, Pill, Pressable, Text, TipBox } from '../kit';
import { type CardAction, CardActions } from '../kit/CardActions';
import { ListingCardView } from '../listing/ListingCardView';
import { StillAvailable, isStale } from './StillAvailable';

export type RowSheet = 'menu' | 'sale' | 'saleOfAll' | 'terms' | 'markSold';

interface OwnListingCardProps {
    listing: Listing;
    actions: ListingActions;
    onOpenSheet: (sheet: RowSheet, listing: Listing) => void;
}

/** The two or three things that a seller most needs in this status. The rest is in the menu. */
function useRowActions({ listing, actions, onOpenSheet }: OwnListingCardProps): (CardAction | false)[] {
    const { common, myListings } = useTexts();
    const words = myListings.actions;
    const offline = useOfflineReason();
    const { kind, status } = listing;
    return [
        status === 'paused' && {
            label: words.resume,
            icon: 'play-outline',
            disabledReason: offline,
            onPress: () => actions.resume(listing),
        },
        (canRecordSale(listing) || (kind === 'offer' && status === 'sold')) && {
            label: words.recordSale,
            icon: 'cash-outline',
            disabledReason: status === 'sold' ? common.statuses.sold : offline,
            onPress: () => onOpenSheet('sale', listing),
        },
        status === 'active' && {
            label: words.terms,
            icon: 'pricetag-outline',
            onPress: () => onOpenSheet('terms', listing),
        },
        isEditable(status) && { label: common.edit, icon: 'create-outline', onPress: () => actions.edit(listing) },
        status === 'sold' && { label: words.copy, icon: 'copy-outline', onPress: () => actions.copy(listing) },
    ];
}

export const OwnListingCard = memo(function OwnListingCard(props: OwnListingCardProps) {
    const { listing, actions, onOpenSheet } = props;
    const { common, myListings: words } = useTexts();
    const rowActions = useRowActions(props);
    const figures = formatInterest({ views: listing.viewCount, contacts: listing.contactCount }, useLanguage());

    return (
        <ListingCardView
            listing={listing}
            onPress={actions.open}
            tags={listing.kind === 'request' && <Pill label={common.kinds.request} tone="info" />}
            corner={
                <IconButton
                    icon="ellipsis-vertical"
                    color="secondary"
                    label={`${common.moreOptions}: ${listing.title}`}
                    onPress={() => onOpenSheet('menu', listing)}
                />
            }
            footer={
                <>
                    <Pressable
                        aria-label={`${figures}. ${words.actions.statistics}`}
                        onPress={() => actions.showStatistics(listing)}
                        style={styles.figures}
                    >
                        <Icon name="stats-chart-outline" size="sm" color="muted" />
                        <Text variant="small" color="secondary" style={styles.words}>
                            {figures}
                        </Text>
                        <Icon name="chevron-forward" size="sm" color="muted" />
                    </Pressable>
                    {listing.hiddenReason && (
                        <View style={styles.notice}>
                            <TipBox tone="danger" icon="eye-off-outline" message={words.hidden[listing.hiddenReason]} />
                        </View>
                    )}
                    {isStale(listing) && (
                        <View style={styles.notice}>
                            <StillAvailable listing={listing} actions={actions} />
                        </View>
                    )}
                    <CardActions actions={rowActions} />
                </>
            }
        />
    );
});

const styles = StyleSheet.create({
    figures: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
    },
    words: { flex: 1 },
    notice: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
