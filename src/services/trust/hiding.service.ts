import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { notifyMembers } from '../interest/notifications.service';
import { readFingerprints } from '../media/fingerprints';
import { refuseOwnCase } from './impartiality';
import { type LockedListing, lockListing } from './locks';

const tellOwner = (trx: Transaction, { id, ownerId }: LockedListing, action: 'listing_hidden' | 'listing_restored') =>
    notifyMembers(trx, [{ userId: ownerId, type: 'moderation', listingId: id, detail: { action } }]);

/** The status to come back to is kept, also when a moderator confirms what reports had hidden. */
export async function hide(trx: Transaction, listing: LockedListing, reason: 'reports' | 'moderator'): Promise<void> {
    await trx.db
        .updateTable('listings')
        .set({
            status: 'hidden',
            statusBeforeHiding: listing.statusBeforeHiding ?? listing.status,
            hiddenReason: reason,
            updatedAt: sql`now()`,
        })
        .where('id', '=', listing.id)
        .execute();
    const fingerprints = await readFingerprints(trx, listing.photos);
    await trx.db
        .insertInto('takedowns')
        .values({ listingId: listing.id, ownerId: listing.ownerId, reason, fingerprints })
        .onConflict((conflict) => conflict.column('listingId').doUpdateSet({ reason }))
        .execute();
    if (listing.status !== 'hidden') await tellOwner(trx, listing, 'listing_hidden');
}

export async function unhide(trx: Transaction, listing: LockedListing): Promise<void> {
    await trx.db.deleteFrom('takedowns').where('listingId', '=', listing.id).execute();
    if (!listing.statusBeforeHiding) return;
    await trx.db
        .updateTable('listings')
        .set({ status: listing.statusBeforeHiding, statusBeforeHiding: null, hiddenReason: null })
        .where('id', '=', listing.id)
        .execute();
    await tellOwner(trx, listing, 'listing_restored');
}

export function hideListing(context: Context, id: string): Promise<void> {
    return transact(context, async (trx) => {
        const listing = await lockListing(trx, id);
        if (listing.status === 'removed') throw new Failure('listing_not_found');
        await trx.db
            .updateTable('reports')
            .set({ status: 'actioned' })
            .where('listingId', '=', id)
            .where('status', '=', 'open')
            .execute();
        if (listing.hiddenReason !== 'moderator') await hide(trx, listing, 'moderator');
    });
}

/** Undoing a hide says that its reports were wrong, so even those that were upheld end as dismissed. */
export function restoreListing(context: Context, moderatorId: string, id: string): Promise<void> {
    return transact(context, async (trx) => {
        const listing = await lockListing(trx, id);
        if (listing.status === 'removed') throw new Failure('listing_not_found');
        if (listing.status !== 'hidden') return;
        await refuseOwnCase(trx, moderatorId, listing.ownerId);
        await trx.db.updateTable('reports').set({ status: 'dismissed' }).where('listingId', '=', id).execute();
        await unhide(trx, listing);
    });
}
