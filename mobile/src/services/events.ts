import type { ContactType, QuickQuestion } from '@mercado-textil/domain';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { installId } from '../stores/preferences';
import { call } from './client';
import { LISTINGS, byCursor } from './listings';
import { setMark } from './marks';

/** A view that is lost is not worth a message. */
export const recordView = (listingId: string) =>
    call('recordEvent', { body: { listingId, type: 'view', installId: installId() } }).catch(() => undefined);

/** Returns the link to open. */
export async function recordContact(listingId: string, type: ContactType, question?: QuickQuestion): Promise<string> {
    const { url } = await call('recordEvent', { body: { listingId, type, question } });
    if (!url) throw new Error('A contact was answered without its link');
    void setMark('contacted', listingId, true);
    return url;
}

export const contactedQuery = infiniteQueryOptions({
    ...byCursor,
    queryKey: [LISTINGS, 'contacted'],
    queryFn: ({ pageParam, signal }) => call('myContacted', { query: { cursor: pageParam }, signal }),
    meta: { persist: true },
});
