import type { Listing } from '@mercado-textil/domain';
import { canRecordSale } from '@mercado-textil/domain/sales/stock';
import { useTexts } from '../../i18n';
import { Button, Dialog } from '../kit';

interface MarkSoldDialogProps {
    listing: Listing;
    onRecordSale: () => void;
    onMarkSold: () => void;
    onClose: () => void;
}

/** A sold listing takes no more sales, so this is the last chance for the sale to count in the statistics. */
export function MarkSoldDialog({ listing, onRecordSale, onMarkSold, onClose }: MarkSoldDialogProps) {
    const { common, myListings } = useTexts();
    const words = { ...myListings.soldQuestion, ...(listing.kind === 'request' && myListings.filledQuestion) };
    const recordable = canRecordSale(listing);
    const message = words.message(listing.title) + (recordable ? `\n\n${words.recordHint}` : '');
    return (
        <Dialog visible title={words.title} message={message} onClose={onClose}>
            {recordable && <Button label={words.record} onPress={onRecordSale} />}
            <Button label={words.confirm} variant={recordable ? 'secondary' : 'primary'} onPress={onMarkSold} />
            <Button label={common.cancel} variant="ghost" onPress={onClose} />
        </Dialog>
    );
}
