import { infiniteQueryOptions } from '@tanstack/react-query';
import { call } from './client';
import { LISTINGS, byCursor } from './listings';
import { queryClient } from './queryClient';

const LEADS = [LISTINGS, 'leads'];
const LARGEST_PAGE = 50;

/** The leads of one listing, of one member, or with neither, of everything. */
export const leadsQuery = ({ listingId, userId }: { listingId?: string; userId?: string }) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [...LEADS, { listingId, userId }],
        queryFn: ({ pageParam: cursor, signal }) =>
            listingId
                ? call('listingLeads', { params: { id: listingId }, query: { cursor }, signal })
                : call('myLeads', { query: { userId, cursor }, signal }),
        staleTime: 0,
        meta: { persist: true },
    });

export const quotesQuery = (id: string) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [...LEADS, 'quotes', id],
        queryFn: ({ pageParam: cursor, signal }) =>
            call('listingLeads', { params: { id }, query: { quoted: true, limit: LARGEST_PAGE, cursor }, signal }),
        staleTime: 0,
    });

/** Returns the link to open. A refusal reloads the lists too, since the permission may have been withdrawn. */
export async function requestReplyLink(listingId: string, userId: string): Promise<string> {
    try {
        return (await call('replyToLead', { params: { id: listingId, userId } })).url;
    } finally {
        void queryClient.invalidateQueries({ queryKey: LEADS });
    }
}
