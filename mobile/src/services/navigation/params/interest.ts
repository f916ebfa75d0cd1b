import type { ListingCard } from '@mercado-textil/domain';

export type InterestParams = {
    /** `card` shows while the rest loads. */
    Listing: { id: string; card?: ListingCard };
    /** `ids` are separated by commas. */
    Compare: { ids: string };
    Contacted: undefined;
    /** The leads of one listing, of one member, or of everything. */
    Leads: { listingId?: string; userId?: string } | undefined;
    /** `id` is the request's, to answer it or to compare its answers. */
    Quote: { id: string };
    Quotes: { id: string };
    Notifications: undefined;
};
