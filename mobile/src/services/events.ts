import type { Api, ContactType, Sent } from '@mercado-textil/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { currentTexts } from '../i18n';
import { installId, usePreferences } from '../stores/preferences';
import { call } from './client';
import { LISTINGS, byCursor, listingQuery } from './listings';
import { setMark } from './marks';
import { queryClient } from './queryClient';
import { toast } from './toast';

/** A view that is lost is not worth a message. */
export const recordView = (listingId: string) =>
    call('recordEvent', { body: { listingId, type: 'view', installId: installId() } }).catch(() => undefined);

type NewContact = Omit<Sent<Api['recordEvent'], 'body'>, 'allowReply'> & { type: ContactType };

/** Returns the link to open. Show `ReplyConsent` beside whatever calls this. */
export async function recordContact(contact: NewContact): Promise<string> {
    const { allowReply } = usePreferences.getState();
    const { url } = await call('recordEvent', { body: { ...contact, allowReply } });
    if (!url) throw new Error('A contact was answered without its link');
    void setMark('contacted', contact.listingId, true);
    return url;
}

export const contactedQuery = infiniteQueryOptions({
    ...byCursor,
    queryKey: [LISTINGS, 'contacted'],
    queryFn: ({ pageParam, signal }) => call('myContacted', { query: { cursor: pageParam }, signal }),
    meta: { persist: true },
});

/** The member's latest quote for a request, with its offer while that is on sale. */
export const ownQuoteQuery = (listingId: string) =>
    queryOptions({
        queryKey: ['ownQuote', listingId],
        async queryFn({ signal }) {
            const quote = (await call('myContacted', { query: { listingId }, signal })).items[0]?.quote;
            if (!quote) return null;
            const offer =
                quote.offerId && (await queryClient.fetchQuery(listingQuery(quote.offerId)).catch(() => null));
            return { ...quote, offer: offer && offer.status === 'active' ? offer : null };
        },
        // It is read once for each opening of the form.
        gcTime: 0,
        staleTime: Infinity,
    });

export async function withdrawReplyConsent(listingId: string): Promise<void> {
    try {
        await call('forbidReply', { params: { listingId } });
        toast.success(currentTexts().leads.consent.withdrawn);
        await queryClient.invalidateQueries(contactedQuery);
    } catch (error) {
        toast.error(error);
    }
}
