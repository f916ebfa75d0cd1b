import type { Listing } from '@mercado-textil/domain';
import { isEditable } from '@mercado-textil/domain/listing/status';
import { canRecordSale } from '@mercado-textil/domain/sales/stock';
import type { ListingActions } from '../../hooks/myListings/useListingActions';
import { useLayout } from '../../hooks/useLayout';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import type { CardAction } from '../kit/CardActions';

export type RowSheet = 'menu' | 'sale' | 'saleOfAll' | 'terms' | 'markSold' | 'share';

export interface OwnRowProps {
    listing: Listing;
    actions: ListingActions;
    onOpenSheet: (sheet: RowSheet, listing: Listing) => void;
}

/** How many of its actions a row has room for. The others head its menu. */
export const SHOWN_ACTIONS = 2;

/** The two or three things that a seller most needs in this status. The rest is in the menu. */
export function useRowActions({ listing, actions, onOpenSheet }: OwnRowProps): CardAction[] {
    const { common, myListings } = useTexts();
    const words = myListings.actions;
    const offline = useOfflineReason();
    const editsInPlace = useLayout().wide;
    const { kind, status } = listing;
    const possible: (CardAction | false)[] = [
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
        status === 'active' &&
            !editsInPlace && {
                label: words.terms,
                icon: 'pricetag-outline',
                onPress: () => onOpenSheet('terms', listing),
            },
        isEditable(status) && { label: common.edit, icon: 'create-outline', onPress: () => actions.edit(listing) },
        status === 'sold' && { label: words.copy, icon: 'copy-outline', onPress: () => actions.copy(listing) },
    ];
    return possible.filter((action) => action !== false);
}
