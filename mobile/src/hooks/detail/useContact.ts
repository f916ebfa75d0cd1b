import type { ContactType, ListingCard, QuickQuestion } from '@mercado-textil/domain';
import { isFinal } from '../../services/ApiError';
import { recordContact } from '../../services/events';
import { listingQuery } from '../../services/listings';
import { requireAccount } from '../../services/navigation/signInFlow';
import { queryClient } from '../../services/queryClient';
import { toast } from '../../services/toast';
import { useContactLink } from './useContactLink';
import { useOrder } from './useOrder';

export type Contact = ReturnType<typeof useContact>;

/** Records a contact, then opens its link. A guest signs in first, with `card` in view. */
export function useContact(listingId: string, card?: ListingCard) {
    const { busy, unopened, dismiss, open } = useContactLink();
    const order = useOrder(card);

    async function send(type: ContactType, question?: QuickQuestion) {
        try {
            await open(type, question ?? type, () => recordContact({ listingId, type, question, ...order.chosen }));
        } catch (error) {
            toast.error(error);
            // It may have been sold or paused meanwhile.
            if (isFinal(error)) void queryClient.refetchQueries(listingQuery(listingId));
        }
    }

    function start(type: ContactType, question?: QuickQuestion) {
        if (order.problem) return toast.error(order.problem);
        requireAccount(() => send(type, question), card && { listing: card, purpose: type });
    }

    return { busy: busy?.type, unopened, dismiss, order, start };
}
