import type { ListingStatus } from '@mercado-textil/domain';
import { create } from 'zustand';
import { onSignOut } from './session';

/** The statuses under each tab of My listings. */
export const TAB_STATUSES = {
    active: ['active'],
    sold: ['sold'],
    paused: ['paused', 'hidden'],
} satisfies Record<string, ListingStatus[]>;
export type StatusTab = keyof typeof TAB_STATUSES;

export const STATUS_TABS = Object.keys(TAB_STATUSES) as StatusTab[];

export const tabCount = (tab: StatusTab, counts: Record<(typeof TAB_STATUSES)[StatusTab][number], number>) =>
    TAB_STATUSES[tab].reduce((sum, status) => sum + counts[status], 0);

/** The rows in `ids`, or with `all`, every listing under the tab and search except those. */
export interface Selection {
    all: boolean;
    ids: string[];
}

interface MyListingsView {
    tab: StatusTab;
    search: string;
    /** The listing that was just published, which is shown with those that fit it. */
    publishedId: string | null;
    /** Null while no rows are being chosen. */
    selection: Selection | null;
}

const START: MyListingsView = { tab: 'active', search: '', publishedId: null, selection: null };

export const useMyListingsView = create(() => START);

export const showPublished = (id: string) => useMyListingsView.setState({ ...START, publishedId: id });

/** Another tab or search shows other rows, so the selection ends. */
export const filterMyListings = (filter: Partial<Pick<MyListingsView, 'tab' | 'search'>>) =>
    useMyListingsView.setState({ ...filter, selection: null });

export const startSelecting = () => useMyListingsView.setState({ selection: { all: false, ids: [] } });
export const selectAll = () => useMyListingsView.setState({ selection: { all: true, ids: [] } });
export const stopSelecting = () => useMyListingsView.setState({ selection: null });

export function toggleSelected(id: string): void {
    const { all = false, ids = [] } = useMyListingsView.getState().selection ?? {};
    const toggled = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    useMyListingsView.setState({ selection: { all, ids: toggled } });
}

export const useIsSelected = (id: string) =>
    useMyListingsView(({ selection }) => selection !== null && selection.all !== selection.ids.includes(id));

onSignOut(() => useMyListingsView.setState(START));
