import type { ListingCard } from '@mercado-textil/domain';

export type InterestParams = {
    /** `card` shows while the rest loads. */
    Listing: { id: string; card?: ListingCard };
    Contacted: undefined;
    Notifications: undefined;
};
