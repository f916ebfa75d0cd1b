import type { Marks } from '@mercado-textil/domain';
import { useQuery } from '@tanstack/react-query';
import { usePendingHearts } from '../../services/favorites';
import { marksQuery } from '../../services/marks';

/** It only reads the cache, and renders again only when this listing's answer changes. */
const useMark = (kind: keyof Marks, listingId: string) =>
    useQuery({ ...marksQuery, enabled: false, select: (marks) => marks[kind].includes(listingId) }).data ?? false;

export const useIsContacted = (listingId: string) => useMark('contacted', listingId);

export function useIsFavorite(listingId: string): boolean {
    const saved = useMark('favorites', listingId);
    return usePendingHearts((pending) => pending[listingId]) ?? saved;
}
