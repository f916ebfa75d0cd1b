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

interface MyListingsView {
    tab: StatusTab;
    search: string;
    /** The listing that was just published, which is shown with those that fit it. */
    publishedId: string | null;
}

const START: MyListingsView = { tab: 'active', search: '', publishedId: null };

export const useMyListingsView = create(() => START);

export const showPublished = (id: string) => useMyListingsView.setState({ ...START, publishedId: id });

onSignOut(() => useMyListingsView.setState(START));
