import { useInfiniteQuery } from '@tanstack/react-query';
import { savedSearchesQuery } from '../../services/browse/savedSearches';
import { useUser } from '../../stores/session';

/** None for a guest, or until they load. One page holds them all. */
export function useSavedSearches() {
    const { data } = useInfiniteQuery({ ...savedSearchesQuery, enabled: useUser()?.status === 'active' });
    return data?.pages[0]?.items ?? [];
}
