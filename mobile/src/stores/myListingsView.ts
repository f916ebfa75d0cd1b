import type { Listing, ListingStatus } from '@mercado-textil/domain';
import { create } from 'zustand';
import { onSignOut } from './session';

/** The statuses under each tab of My listings. */
export const SHELVES = {
    active: ['active'],
    sold: ['sold'],
    paused: ['paused', 'hidden'],
} satisfies Record<string, ListingStatus[]>;
export type Shelf = keyof typeof SHELVES;

export const SHELF_NAMES = Object.keys(SHELVES) as Shelf[];

export const shelfCount = (shelf: Shelf, counts: Record<(typeof SHELVES)[Shelf][number], number>) =>
    SHELVES[shelf].reduce((sum, status) => sum + counts[status], 0);

interface MyListingsView {
    shelf: Shelf;
    search: string;
    /** The listing that was just published, which is shown with those that fit it. */
    publishedId: string | null;
}

const START: MyListingsView = { shelf: 'active', search: '', publishedId: null };

export const useMyListingsView = create(() => START);

export const showPublished = ({ id }: Listing) => useMyListingsView.setState({ ...START, publishedId: id });

onSignOut(() => useMyListingsView.setState(START));
