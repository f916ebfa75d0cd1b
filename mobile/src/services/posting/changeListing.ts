import type { Listing, ListingChanges } from '@mercado-textil/domain';
import { ApiError, failedWith } from '../ApiError';
import { call } from '../client';
import { refreshListings } from '../listings';

/** The server refused a new stock because a sale came since the editor saw the old one. */
export class StaleStock extends ApiError {
    readonly quantityLeft: number | null;

    constructor(refusal: ApiError, { quantityLeft }: Listing) {
        super(refusal.message, refusal);
        this.quantityLeft = quantityLeft;
    }
}

async function patch(id: string, body: ListingChanges): Promise<Listing> {
    const params = { id };
    try {
        return await call('updateListing', { params, body });
    } catch (error) {
        if (!failedWith(error, 'stale_stock')) throw error;
        const current = await call('getListing', { params });
        void refreshListings(current);
        if (current.quantityLeft !== body.quantity) throw new StaleStock(error, current);
        // The stock is already what was asked for, as when the reply to this same change was lost.
        const { quantity, expectedQuantity, ...rest } = body;
        return current.status === 'sold' ? current : call('updateListing', { params, body: rest });
    }
}

/** Sends changes to a listing, and has every list show them. */
export async function changeListing(id: string, changes: ListingChanges): Promise<Listing> {
    const listing = await patch(id, changes);
    void refreshListings(listing);
    return listing;
}
