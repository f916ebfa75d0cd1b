import { useQuery } from '@tanstack/react-query';
import { type BulkTarget, bulkPreviewQuery } from '../../services/bulkChanges';
import { TAB_STATUSES, useMyListingsView } from '../../stores/myListingsView';
import type { MyListings } from './useMyListings';

export type SelectedListings = ReturnType<typeof useSelection>;

/** The selection as the server takes it, and how many listings it holds, once that is known. */
export function useSelection({ listings, searched, countOf }: MyListings): { target: BulkTarget; count?: number } {
    const { tab, selection } = useMyListingsView();
    const { all = false, ids = [] } = selection ?? {};
    const matching = { status: TAB_STATUSES[tab], q: searched || undefined };
    const rows = new Set(listings.data?.pages.flatMap(({ items }) => items.map(({ id }) => id)));
    // A row that has left the list must not be changed unseen.
    const listed = ids.filter((id) => rows.has(id));

    const found = useQuery({
        ...bulkPreviewQuery({ matching, confirm: true }),
        enabled: all && searched !== '' && listings.hasNextPage,
        select: ({ updated, unchanged, skipped }) => updated + unchanged + skipped,
    });

    if (!all) return { target: { ids: listed }, count: listed.length };
    const total = listings.data && !listings.hasNextPage ? rows.size : searched ? found.data : countOf(tab);
    return { target: { matching: { ...matching, except: ids } }, count: total && total - listed.length };
}
