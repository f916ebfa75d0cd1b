import { randomUUID } from 'node:crypto';
import type { Listing } from '@mercado-textil/domain';
import { type Context, transact } from '../../context';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import { type Idempotency, writeOnce } from '../idempotency/idempotency.service';
import { claimPhotos } from '../media/photos.service';
import { type NewListing, newRow } from './listingRules';
import { insertListings } from './listingWrites';
import { presentListing } from './reading.service';

export function createListing(
    context: Context,
    ownerId: string,
    input: NewListing,
    idempotency: Idempotency | null = null,
): Promise<Listing> {
    return transact(context, async (trx) => {
        const poster = await holdMember(trx, ownerId);
        const { id } = await writeOnce(trx, idempotency, async () => {
            const photos = await claimPhotos(trx, ownerId, input.photos, 'photos');
            const listing = { ...newRow(poster, { ...input, photos }), id: randomUUID() };
            await insertListings(trx, ownerId, [listing]);
            if (listing.status === 'active') await enqueue(trx, 'listing_published', { listingId: listing.id });
            return { id: listing.id };
        });
        return presentListing(trx, id);
    });
}
