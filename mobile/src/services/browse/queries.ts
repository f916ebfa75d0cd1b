import type { Api, Kind, ReplyOf, SearchFilters } from '@mercado-textil/domain';
import { type InfiniteData, infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { currentOrigin } from '../../stores/origin';
import { useSearch } from '../../stores/search';
import { canonicalSearch, unsorted } from '../../utils/searchFilters';
import { call } from '../client';
import { LISTINGS, byCursor } from '../listings';
import { queryClient } from '../queryClient';

const RESULTS = [LISTINGS, 'browse'] as const;
const SUGGESTIONS_FRESH_MS = 60_000;
const PREFETCH_FRESH_MS = 5000;

const LEADING_PER_SELLER = 3;
const NEARBY = { sort: 'nearest', radiusKm: 150, perSeller: 2, limit: 10 } as const;

let prefetchedAt = 0;

// The origin is not in a query's key, so that a list keeps its place when a guest signs in.
const withOrigin = (filters: SearchFilters) => ({ ...filters, near: filters.near ?? currentOrigin() });

// Each search has its own key, so a late reply can only fill its own entry.
export const resultsQuery = (filters: SearchFilters) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [...RESULTS, filters],
        queryFn: ({ pageParam, signal }) => {
            const perSeller = filters.ownerId ? undefined : LEADING_PER_SELLER;
            return call('browse', { query: { ...withOrigin(filters), perSeller, cursor: pageParam }, signal });
        },
        // The reply of `prefetchHome` can arrive before Home is ready for it.
        refetchOnMount: ({ state }) =>
            state.isInvalidated || state.dataUpdatedAt < prefetchedAt || Date.now() - prefetchedAt > PREFETCH_FRESH_MS,
        meta: { persist: true },
    });

/** If no listings are cached, Home's request starts while the first screen is being drawn. */
export function prefetchHome(): void {
    const home = resultsQuery(useSearch.getState());
    if (queryClient.getQueryData(home.queryKey)) return;
    prefetchedAt = Date.now();
    void queryClient.prefetchInfiniteQuery(home);
}

export const nearbyQuery = (kind: Kind, near: string | undefined) =>
    queryOptions({
        queryKey: [LISTINGS, 'nearby', kind, near],
        queryFn: ({ signal }) => call('browse', { query: { ...NEARBY, kind, near }, signal }),
        meta: { persist: true },
    });

export const countsQuery = (filters: SearchFilters) =>
    queryOptions({
        queryKey: [LISTINGS, 'searchCounts', unsorted(filters)],
        queryFn: ({ signal }) =>
            call('searchCounts', { query: canonicalSearch(withOrigin(unsorted(filters))), signal }),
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
