import type { Api, Received } from '@mercado-textil/domain';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { call } from './client';
import { LISTINGS } from './listings';

export const listingRangeQuery = (id: string) =>
    queryOptions({
        queryKey: [LISTINGS, 'priceRange', id],
        queryFn: ({ signal }) => call('listingPriceRange', { params: { id }, signal }),
    });

export const draftRangeQuery = (query?: Received<Api['priceRange'], 'query'>) =>
    queryOptions({
        queryKey: [LISTINGS, 'priceRange', query],
        queryFn: query ? ({ signal }) => call('priceRange', { query, signal }) : skipToken,
    });
