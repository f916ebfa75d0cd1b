import type { Marks } from '@mercado-textil/domain';
import { useSyncExternalStore } from 'react';
import { usePendingHearts } from '../../services/favorites';
import { marksQuery } from '../../services/marks';
import { queryClient } from '../../services/queryClient';

const { queryKey } = marksQuery;

const watchMarks = (onChange: () => void) =>
    queryClient.getQueryCache().subscribe(({ query }) => query.queryKey[0] === queryKey[0] && onChange());

/** Renders again only when this listing's answer changes. A `useQuery` in each card would cost far more. */
const useMark = (kind: keyof Marks, listingId: string) =>
    useSyncExternalStore(watchMarks, () => queryClient.getQueryData(queryKey)?.[kind].includes(listingId) ?? false);

export const useIsContacted = (listingId: string) => useMark('contacted', listingId);

export function useIsFavorite(listingId: string): boolean {
    const saved = useMark('favorites', listingId);
    return usePendingHearts((pending) => pending[listingId]) ?? saved;
}
