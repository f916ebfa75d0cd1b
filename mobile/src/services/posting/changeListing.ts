import type { Listing, ListingChanges } from '@mercado-textil/domain';
import type { Attempt } from '../../stores/attempts';
import { newId } from '../../utils/newId';
import { ApiError } from '../ApiError';
import { attemptWrite } from '../attempts';
import { call } from '../client';
import { refreshListings } from '../listings';

/** The server refused a new price or stock because it has changed since the editor saw it. */
export class StaleEdit extends ApiError {
    readonly current: Listing;

    constructor(refusal: ApiError, current: Listing) {
        super(refusal.message, refusal);
        this.current = current;
    }
}

async function patch(id: string, body: ListingChanges, idempotencyKey: string): Promise<Listing> {
    const params = { id };
    try {
        return await call('updateListing', { params, body, idempotencyKey });
    } catch (error) {
        if (!(error instanceof ApiError && (error.code === 'stale_stock' || error.code === 'stale_price'))) throw error;
        const current = await call('getListing', { params });
        void refreshListings(current);
        if (error.code === 'stale_price' || current.quantityLeft !== body.quantity) throw new StaleEdit(error, current);
        // The stock is already what was asked for, so there is nothing to ask about.
        const { quantity, expectedQuantity, ...rest } = body;
        return current.status === 'sold' ? current : patch(id, rest, idempotencyKey);
    }
}

/** Sends changes to a listing as the given attempt, and has every list show them. */
export const sendChanges = (id: string, changes: ListingChanges, attempt: Omit<Attempt, 'outcome'>) =>
    attemptWrite(attempt, async (key) => {
        void refreshListings(await patch(id, changes, key));
        return id;
    });

export const changeListing = ({ id, ownerId, title }: Listing, changes: ListingChanges) =>
    sendChanges(id, changes, { key: newId(), ownerId, kind: 'edit', listingId: id, title });
