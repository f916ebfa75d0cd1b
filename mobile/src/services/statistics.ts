import type { Period } from '@mercado-textil/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { LISTINGS, byCursor } from './listings';

const NO_LISTINGS = { items: [], nextCursor: null };

/** Each page has the overview and its part of the per-listing list. With no activity, the list is empty. */
export const statisticsQuery = (days: Period) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [LISTINGS, 'statistics', days],
        async queryFn({ pageParam, signal }) {
            const query = { days, cursor: pageParam };
            const { listings, ...overview } = await call('statistics', { query, signal });
            return { ...overview, ...(Object.values(overview.totals).some(Boolean) ? listings : NO_LISTINGS) };
        },
    });

export const listingStatisticsQuery = (id: string, days: Period) =>
    queryOptions({
        queryKey: [LISTINGS, 'listingStatistics', id, days],
        queryFn: ({ signal }) => call('listingStatistics', { params: { id }, query: { days }, signal }),
    });

export const summaryStatusQuery = queryOptions({
    queryKey: ['summary'],
    queryFn: ({ signal }) => call('summaryStatus', { signal }),
});

export const generateSummary = () => call('generateSummary');
