import type { Language, Listing } from '@mercado-textil/domain';
import { type Context, transact } from '../../context';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import type { Viewer } from '../accounts/viewer.service';
import { type Idempotency, writeOnce } from '../idempotency/idempotency.service';
import { claimPhotos } from '../media/photos.service';
import { type Changes, editedRow, isNews } from './listingRules';
import { saveEdits } from './listingWrites';
import { lockOwnListing } from './ownListings.service';
import { presentListing } from './reading.service';

export function updateListing(
    context: Context,
    viewer: Viewer,
    id: string,
    changes: Changes,
    language: Language,
    idempotency: Idempotency | null = null,
): Promise<Listing> {
    return transact(context, async (trx) => {
        const poster = await holdMember(trx, viewer.id);
        await writeOnce(trx, idempotency, async () => {
            const before = await lockOwnListing(trx, viewer, id);
            const photos = changes.photos && (await claimPhotos(trx, viewer.id, changes.photos, 'photos'));
            const after = editedRow(poster, before, { ...changes, photos }, language);
            await saveEdits(trx, viewer.id, [{ before, after }]);
            if (isNews(before, after)) {
                await enqueue(trx, before.status === 'draft' ? 'listing_published' : 'listing_changed', {
                    listingId: id,
                });
            }
            return { id };
        });
        return presentListing(trx, id);
    });
}
