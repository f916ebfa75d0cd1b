import { SEARCH_TEXT_MAX } from '@mercado-textil/domain/api/searchLimits';
import { cutText } from '@mercado-textil/domain/text';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { myCountsQuery, myListingsQuery } from '../../services/myListings';
import { TAB_STATUSES, type StatusTab, tabCount, useMyListingsView } from '../../stores/myListingsView';
import { useDebounced } from '../useDebounced';
import { useReloadOnFocus } from '../useReloadOnFocus';
import { useReloadWith } from '../useReloadWith';

export type MyListings = ReturnType<typeof useMyListings>;

/** The member's listings under the chosen tab and search, and how many each tab holds. */
export function useMyListings() {
    const tab = useMyListingsView((view) => view.tab);
    const search = useMyListingsView((view) => view.search);
    const settled = useDebounced(cutText(search.trim(), SEARCH_TEXT_MAX));
    const searched = search.trim() && settled;
    const listings = useInfiniteQuery(myListingsQuery(TAB_STATUSES[tab], searched));
    const countsQuery = useQuery(myCountsQuery);
    const counts = countsQuery.data;
    useReloadOnFocus(() => countsQuery.refetch({ cancelRefetch: false }));
    useReloadWith(listings, countsQuery);

    return {
        listings,
        /** The text that the rows on screen were found by. */
        searched,
        countOf: (name: StatusTab) => counts && tabCount(name, counts),
        total: counts && counts.active + counts.sold + counts.paused + counts.hidden,
        serverDrafts: counts?.draft ?? 0,
    };
}
