import type { Api, Kind, ReplyOf, SearchFilters } from '@mercado-textil/domain';
import { type InfiniteData, infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { NO_FILTERS, unsorted } from '../../utils/searchFilters';
import { call } from '../client';
import { LISTINGS, byCursor } from '../listings';
import { queryClient } from '../queryClient';

const RESULTS = [LISTINGS, 'browse'] as const;
const SUGGESTIONS_FRESH_MS = 60_000;
const PREFETCH_FRESH_MS = 5000;

let prefetchedAt = 0;

// Each search has its own key, so a late reply can only fill its own entry.
export const resultsQuery = (filters: SearchFilters) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [...RESULTS, filters],
        queryFn: ({ pageParam, signal }) => call('browse', { query: { ...filters, cursor: pageParam }, signal }),
        // The reply of `prefetchHome` can arrive before Home is ready for it.
        refetchOnMount: ({ state }) =>
            state.isInvalidated || state.dataUpdatedAt < prefetchedAt || Date.now() - prefetchedAt > PREFETCH_FRESH_MS,
        meta: { persist: true },
    });

/** With no listings kept to show, Home's travel while the first screen is drawn. */
export function prefetchHome(): void {
    const home = resultsQuery(NO_FILTERS);
    if (queryClient.getQueryData(home.queryKey)) return;
    prefetchedAt = Date.now();
    void queryClient.prefetchInfiniteQuery(home);
}

export const countsQuery = (filters: SearchFilters) =>
    queryOptions({
        queryKey: [LISTINGS, 'searchCounts', unsorted(filters)],
        queryFn: ({ signal }) => call('searchCounts', { query: unsorted(filters), signal }),
    });

export const suggestionsQuery = (q: string) =>
    queryOptions({
        queryKey: ['suggestions', q],
        queryFn: ({ signal }) => call('suggestions', { query: { q }, signal }),
        staleTime: SUGGESTIONS_FRESH_MS,
        gcTime: SUGGESTIONS_FRESH_MS,
    });

export const categoriesQuery = (kind: Kind) =>
    queryOptions({
        queryKey: [LISTINGS, 'categories', kind],
        queryFn: ({ signal }) => call('categories', { query: { kind }, signal }),
    });

export const posterQuery = (id: string) =>
    queryOptions({
        queryKey: [LISTINGS, 'poster', id],
        queryFn: ({ signal }) => call('getPoster', { params: { id }, signal }),
        meta: { persist: true },
    });

/** Running a search again would otherwise reload every page that was once scrolled through. */
export function keepFirstPage(filters: SearchFilters): void {
    const { queryKey } = resultsQuery(filters);
    const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
    if (!data || data.pages.length < 2) return;
    const first = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
    queryClient.setQueryData(queryKey, first, { updatedAt: dataUpdatedAt });
}

/** The latest search of Home whose results are on the device. */
export function lastKeptSearch(): SearchFilters | undefined {
    return queryClient
        .getQueryCache()
        .findAll({ queryKey: RESULTS })
        .filter(({ state }) => (state.data as InfiniteData<ReplyOf<Api['browse']>> | undefined)?.pages[0]?.items[0])
        .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
        .map(({ queryKey }) => queryKey.at(-1) as SearchFilters)
        .find(({ ownerId }) => !ownerId);
}
