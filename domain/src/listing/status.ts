import type { ListingStatus } from './terms';

/** The status changes that an owner may make. Sales and moderation have their own rules. */
const OWNER_MOVES: Record<ListingStatus, readonly ListingStatus[]> = {
    draft: ['active', 'removed'],
    active: ['paused', 'sold', 'removed'],
    paused: ['active', 'sold', 'removed'],
    sold: ['removed'],
    hidden: ['removed'],
    removed: [],
};

export const ownerMayMove = (from: ListingStatus, to: ListingStatus) => OWNER_MOVES[from].includes(to);

/** A sold listing is a record, and a hidden one is evidence for its review. */
export const isEditable = (status: ListingStatus) => status === 'draft' || status === 'active' || status === 'paused';

/** It was published and its owner has not deleted it, so it can be reported and reviewed. */
export const isPublished = (status: ListingStatus) => status !== 'draft' && status !== 'removed';

/** What anyone but the owner may open. */
export const PUBLIC_STATUSES = ['active', 'sold'] as const satisfies readonly ListingStatus[];
