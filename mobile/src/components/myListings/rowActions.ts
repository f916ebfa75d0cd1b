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

/** How many buttons a row has room for. */
export const SHOWN_ACTIONS = 2;

/** What a seller most needs in this status: the actions that fit on the row, and those that head its menu. */
export function useRowActions({ listing, actions, onOpenSheet }: OwnRowProps) {
    const { common, myListings } = useTexts();
    const words = myListings.actions;
    const offline = useOfflineReason();
    const { wide } = useLayout();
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
        isEditable(status) && { label: common.edit, icon: 'create-outline', onPress: () => actions.edit(listing) },
        status === 'sold' && { label: words.copy, icon: 'copy-outline', onPress: () => actions.copy(listing) },
    ];
    const all = possible.filter((action) => action !== false);
    // On a phone, an active listing's row also has Share, beside its price.
    const room = status === 'active' && !wide ? SHOWN_ACTIONS - 1 : SHOWN_ACTIONS;
    return { onRow: all.slice(0, room), inMenu: all.slice(room) };
}
