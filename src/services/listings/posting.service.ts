import { type Listing, type Received, type api, foldText } from '@mercado-textil/domain';
import { type Context, type Transaction, transact } from '../../context';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import type { MemberPhones } from '../accounts/ownPhones';
import { type Idempotency, writeOnce } from '../idempotency/idempotency.service';
import { claimPhotos } from '../media/photos.service';
import { indexListing } from '../search/indexing.service';
import { refuseEvasion } from '../trust/evasion';
import { originalTexts, withPublicTexts } from './publicTexts';
import { presentListing } from './reading.service';
import { explainTakenSku } from './uniqueSku';

type NewListing = Received<typeof api.createListing, 'body'>;

async function insertListing(trx: Transaction, ownerId: string, poster: MemberPhones, input: NewListing) {
    const shown = withPublicTexts(poster, input);
    const { quantity, photos, attributes, priceTiers, ...fields } = shown;
    const listing = await trx.db
        .insertInto('listings')
        .values({
            ...fields,
            ownerId,
            foldedTitle: foldText(fields.title),
            photos: await claimPhotos(trx, ownerId, photos, 'photos'),
            priceTiers: JSON.stringify(priceTiers),
            attributes: JSON.stringify(attributes),
            written: originalTexts(input, shown),
            quantityInitial: quantity,
            quantityLeft: quantity,
        })
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(explainTakenSku);

    await refuseEvasion(trx, listing);
    await indexListing(trx, listing);
    if (listing.status === 'active') await enqueue(trx, 'listing_published', { listingId: listing.id });
    return { id: listing.id };
}

export function createListing(
    context: Context,
    ownerId: string,
    input: NewListing,
    idempotency: Idempotency | null = null,
): Promise<Listing> {
    return transact(context, async (trx) => {
        const poster = await holdMember(trx, ownerId);
        const { id } = await writeOnce(trx, idempotency, () => insertListing(trx, ownerId, poster, input));
        return presentListing(trx, id);
    });
}
