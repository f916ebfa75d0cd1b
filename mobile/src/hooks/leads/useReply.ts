import type { Lead } from '@mercado-textil/domain';
import { requestReplyLink } from '../../services/leads';
import { toast } from '../../services/toast';
import { useContactLink } from '../detail/useContactLink';

export type Reply = ReturnType<typeof useReply>;

/** Opens WhatsApp to a member who allowed a reply. One serves a whole list. */
export function useReply() {
    const { busy, unopened, dismiss, open } = useContactLink();
    const start = ({ id, listing, userId }: Lead) =>
        open('contact_whatsapp', id, () => requestReplyLink(listing.id, userId)).catch(toast.error);
    return { busyLeadId: busy?.button, unopened, dismiss, start };
}
