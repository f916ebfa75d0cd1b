import type { Transaction } from '../../context';
import { Failure } from '../../failure';
import { refuseSpareAccount } from '../accounts/barred';
import type { ListingRow } from '../listings/listings.tables';

type Posted = Pick<ListingRow, 'id' | 'ownerId' | 'status' | 'subcategory' | 'foldedTitle'>;

/** Another subcategory is allowed, since a wrong one is a reason for hiding that the owner can put right. */
async function refuseHiddenCopy({ db }: Transaction, { ownerId, subcategory, foldedTitle }: Posted): Promise<void> {
    const original = await db
        .selectFrom('takedowns')
        .innerJoin('listings', 'listings.id', 'takedowns.listingId')
        .select('listings.id')
        .where('takedowns.ownerId', '=', ownerId)
        .where('listings.subcategory', '=', subcategory)
        .where('listings.foldedTitle', '=', foldedTitle)
        .executeTakeFirst();
    if (original) throw new Failure('copy_of_hidden');
}

/** Refuses to publish what a hiding or a suspension took down. `before` is the listing as it was, if it is an edit. */
export async function refuseEvasion(trx: Transaction, listing: Posted, before?: Posted): Promise<void> {
    if (listing.status === 'draft' || listing.status === 'removed') return;
    const isNew = !before || before.status === 'draft';
    if (isNew) await refuseSpareAccount(trx, listing.ownerId);
    if (isNew || before.foldedTitle !== listing.foldedTitle || before.subcategory !== listing.subcategory) {
        await refuseHiddenCopy(trx, listing);
    }
}
