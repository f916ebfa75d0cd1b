import type { SearchFilters } from '@mercado-textil/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { countsQuery, keepFirstPage, resultsQuery } from '../../services/browse/queries';
import { isNarrowed } from '../../utils/searchFilters';
import { useReloadOnFocus } from '../useReloadOnFocus';

/** A search's pages and, once it is narrowed, its counts. `filters` must keep its identity between renders. */
export function useResults(filters: SearchFilters) {
    const narrowed = isNarrowed(filters);
    const results = useInfiniteQuery(resultsQuery(filters));
    const counts = useQuery({ ...countsQuery(filters), enabled: narrowed });

    useReloadOnFocus(() => narrowed && counts.refetch({ cancelRefetch: false }));
    useEffect(() => () => keepFirstPage(filters), [filters]);

    return {
        results,
        counts: narrowed ? counts.data : undefined,
        correctedQuery: results.data?.pages[0]?.correctedQuery,
        /** It is not on the device, and runs when the connection returns. */
        awaitsConnection: results.data === undefined && results.fetchStatus === 'paused',
    };
}
