import type { Listing, Page } from '@mercado-textil/domain';
import { type InfiniteData, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { queryClient } from './queryClient';

/** The key of every query that shows listings starts with this, so that one change refreshes them all. */
export const LISTINGS = 'listings';

export const listingQuery = (id: string) =>
    queryOptions({
        queryKey: [LISTINGS, 'detail', id],
        queryFn: ({ signal }) => call('getListing', { params: { id }, signal }),
        meta: { persist: true },
    });

/** Until the lists have reloaded, a row that is edited in place would otherwise go back to its old values. */
function showChanged(changed: Listing): void {
    queryClient.setQueryData(listingQuery(changed.id).queryKey, changed);
    const withChange = (page: Page<Listing>) => ({
        ...page,
        items: page.items.map((row) => (row.id === changed.id ? changed : row)),
    });
    queryClient.setQueriesData<InfiniteData<Page<Listing>>>(
        { queryKey: [LISTINGS, 'mine'] },
        (list) => list && { ...list, pages: list.pages.map(withChange) },
    );
}

/** Call after anything that changes which listings show, or how. Pass the changed listing when the reply has it. */
export function refreshListings(changed?: Listing): Promise<void> {
    if (changed) showChanged(changed);
    // Otherwise another tab of My listings would open from its cache, without the listing that just moved there.
    queryClient.removeQueries({ queryKey: [LISTINGS, 'mine'], predicate: (query) => query.getObserversCount() === 0 });
    return queryClient.invalidateQueries({ queryKey: [LISTINGS] });
}

/** Spread into the options of an infinite query over `{ items, nextCursor }`. */
export const byCursor = {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (last: Pick<Page<unknown>, 'nextCursor'>) => last.nextCursor ?? undefined,
};
