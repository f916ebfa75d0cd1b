import type { SavedSearch, SearchFilters } from '@mercado-textil/domain';
import { MAX_SAVED_SEARCHES } from '@mercado-textil/domain/interest/savedSearches';
import { hashKey, infiniteQueryOptions } from '@tanstack/react-query';
import { currentTexts } from '../../i18n';
import { unsorted } from '../../utils/searchFilters';
import { failedWith } from '../ApiError';
import { call } from '../client';
import { byCursor } from '../listings';
import { queryClient } from '../queryClient';
import { toast } from '../toast';

export const savedSearchesQuery = infiniteQueryOptions({
    ...byCursor,
    queryKey: ['savedSearches'],
    queryFn: ({ pageParam, signal }) =>
        call('savedSearches', { query: { cursor: pageParam, limit: MAX_SAVED_SEARCHES }, signal }),
    meta: { persist: true },
});

const reload = () => queryClient.invalidateQueries({ queryKey: savedSearchesQuery.queryKey });

export const isSameSearch = (one: SearchFilters, other: SearchFilters) =>
    hashKey([unsorted(one)]) === hashKey([unsorted(other)]);

/** `showList` opens the saved searches, where one can also be deleted to make room. */
export async function saveSearch(filters: SearchFilters, showList?: () => void): Promise<void> {
    const { saved } = currentTexts().browse;
    const action = showList && { label: saved.see, onPress: showList };
    try {
        await call('saveSearch', { body: { filters: unsorted(filters) } });
    } catch (error) {
        return toast.error(error, failedWith(error, 'too_many_saved_searches') ? action : undefined);
    }
    toast.success(saved.promise, action);
    await reload();
}

export async function deleteSavedSearch({ id, filters }: SavedSearch): Promise<void> {
    const { common, browse } = currentTexts();
    try {
        await call('deleteSavedSearch', { params: { id } });
    } catch (error) {
        // A second tap, or another device, has already deleted it.
        if (!failedWith(error, 'not_found')) return toast.error(error);
    }
    toast.success(browse.saved.deleted, { label: common.undo, onPress: () => void saveSearch(filters) });
    await reload();
}
