import { SEARCH_TEXT_MAX } from '@mercado-textil/domain/api/searchLimits';
import { cutText } from '@mercado-textil/domain/text';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { myCountsQuery, myListingsQuery } from '../../services/myListings';
import { TAB_STATUSES, type StatusTab, tabCount, useMyListingsView } from '../../stores/myListingsView';
import { useDebounced } from '../useDebounced';
import { useReloadOnFocus } from '../useReloadOnFocus';

/** The member's listings under the chosen tab and search, and how many each tab holds. */
export function useMyListings() {
    const { tab, search } = useMyListingsView();
    const settled = useDebounced(cutText(search.trim(), SEARCH_TEXT_MAX));
    const searched = search.trim() && settled;
    const listings = useInfiniteQuery(myListingsQuery(TAB_STATUSES[tab], searched));
    const { data: counts, refetch } = useQuery(myCountsQuery);
    useReloadOnFocus(refetch);

    return {
        listings,
        searching: searched !== '',
        countOf: (name: StatusTab) => counts && tabCount(name, counts),
        total: counts && counts.active + counts.sold + counts.paused + counts.hidden,
        serverDrafts: counts?.draft ?? 0,
    };
}
