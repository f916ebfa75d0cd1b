import type { ListingCard } from '@mercado-textil/domain';
import { formatQuantity } from '@mercado-textil/domain/amounts';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { useLanguage, useTexts } from '../i18n';

/** How much an offer has left or a request wants, in words. Undefined when it does not say, or is sold. */
export function useStockText(listing: Pick<ListingCard, 'kind' | 'status' | 'quantityLeft' | 'unit' | 'pack'>) {
    const { stockLeft, quantityWanted } = useTexts().common;
    const language = useLanguage();
    const { kind, status, quantityLeft } = listing;
    if (!quantityLeft || status === 'sold') return undefined;
    return (kind === 'offer' ? stockLeft : quantityWanted)(formatQuantity(quantityLeft, soldBy(listing), language));
}
