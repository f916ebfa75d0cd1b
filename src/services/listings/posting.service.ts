import { type Listing, type Received, type api, foldText } from '@mercado-textil/domain';
import { type Context, transact } from '../../context';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import { claimPhotos } from '../media/photos.service';
import { indexListing } from '../search/indexing.service';
import { withPublicTexts } from './publicTexts';
import { presentListing } from './reading.service';

export function createListing(
    context: Context,
    ownerId: string,
    input: Received<typeof api.createListing, 'body'>,
    idempotencyKey: string | null = null,
): Promise<Listing> {
    return transact(context, async (trx) => {
        const { quantity, photos, attributes, ...fields } = withPublicTexts(await holdMember(trx, ownerId), input);
        const listing = await trx.db
            .insertInto('listings')
            .values({
                ...fields,
                ownerId,
                idempotencyKey,
                foldedTitle: foldText(fields.title),
                photos: await claimPhotos(trx, ownerId, photos, 'photos'),
                attributes: JSON.stringify(attributes),
                quantityInitial: quantity,
                quantityLeft: quantity,
            })
            // A twin request waits here until the first has committed.
            .onConflict((conflict) =>
                conflict.columns(['ownerId', 'idempotencyKey']).where('idempotencyKey', 'is not', null).doNothing(),
            )
            .returningAll()
            .executeTakeFirst();

        if (!listing) {
            const first = await trx.db
                .selectFrom('listings')
                .select('id')
                .where('ownerId', '=', ownerId)
                .where('idempotencyKey', '=', idempotencyKey)
                .executeTakeFirstOrThrow();
            return presentListing(trx, first.id);
        }

        await indexListing(trx, listing);
        if (listing.status === 'active') await enqueue(trx, 'listing_published', { listingId: listing.id });
        return presentListing(trx, listing.id);
    });
}
