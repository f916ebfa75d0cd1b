import type { ListingStatus } from '@mercado-textil/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { LISTINGS, byCursor } from './listings';

export const myListingsQuery = (status: Exclude<ListingStatus, 'removed'>[], q = '') =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [LISTINGS, 'mine', status.join(), q],
        queryFn: ({ pageParam, signal }) =>
            call('myListings', { query: { status, q: q || undefined, cursor: pageParam }, signal }),
        meta: { persist: q === '' },
    });

export const myCountsQuery = queryOptions({
    queryKey: [LISTINGS, 'myCounts'],
    queryFn: ({ signal }) => call('myListingCounts', { signal }),
    meta: { persist: true },
});

export const hasFilledRequestQuery = queryOptions({
    queryKey: [LISTINGS, 'hasFilledRequest'],
    queryFn: async ({ signal }) =>
        (await call('myListings', { query: { status: ['sold'], kind: 'request', limit: 1 }, signal })).items.length > 0,
    meta: { persist: true },
});

const REACH_CHECK_MS = 1500;
const MOST_REACH_CHECKS = 10;

export const matchesQuery = (id: string, limit: number) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [LISTINGS, 'matches', id, limit],
        queryFn: ({ signal }) => call('listingMatches', { params: { id }, query: { limit }, signal }),
        // Notices go out just after publishing, and the reply counts them.
        refetchInterval: ({ state }) =>
            Boolean(state.data?.pages[0]?.reach?.pending) &&
            state.dataUpdateCount < MOST_REACH_CHECKS &&
            REACH_CHECK_MS,
    });
