import type { SearchFilters } from '@mercado-textil/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { countsQuery, keepFirstPage, resultsQuery } from '../../services/browse/queries';
import { isNarrowed } from '../../utils/searchFilters';
import { useReloadOnFocus } from '../useReloadOnFocus';

export type Results = ReturnType<typeof useResults>;

/** A search's pages and, once it is narrowed, its counts. */
function useAnswer(filters: SearchFilters, enabled: boolean) {
    const counted = enabled && isNarrowed(filters);
    const pages = useInfiniteQuery({ ...resultsQuery(filters), enabled });
    const counts = useQuery({ ...countsQuery(filters), enabled: counted });

    useReloadOnFocus(() => counted && counts.refetch({ cancelRefetch: false }));
    useEffect(() => () => keepFirstPage(filters), [filters]);

    return {
        pages,
        firstPage: pages.data?.pages[0],
        counts: counted ? counts.data : undefined,
        isCounting: counts.isLoading,
    };
}

/**
 * What a search finds or, when that is nothing, what its nearest words find.
 * `filters` must keep its identity between renders.
 */
export function useResults(filters: SearchFilters) {
    const exact = useAnswer(filters, true);
    const fallback = exact.firstPage?.fallback;
    const nearestWords = fallback?.q;
    const shownFilters = useMemo(
        () => (nearestWords === undefined ? filters : { ...filters, q: nearestWords }),
        [filters, nearestWords],
    );
    const nearest = useAnswer(shownFilters, fallback !== undefined);
    const shown = fallback ? nearest : exact;

    // Coming back reloads only the list on view, and the exact words may have a match by now.
    useReloadOnFocus(() => fallback && exact.pages.refetch({ cancelRefetch: false }));

    return {
        ...shown,
        filters,
        /** The search that the pages and the counts belong to. */
        shownFilters,
        fallback,
        exactCounts: exact.counts,
        /** It is not on the device, and runs when the connection returns. */
        awaitsConnection: shown.pages.data === undefined && shown.pages.fetchStatus === 'paused',
    };
}
