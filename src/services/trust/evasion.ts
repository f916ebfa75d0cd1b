import { lazy } from '@mercado-textil/domain';
import type { Transaction } from '../../context';
import { Failure } from '../../failure';
import { refuseSpareAccount } from '../accounts/barred';
import type { ListingRow } from '../listings/listings.tables';

type Posted = Pick<ListingRow, 'status' | 'subcategory' | 'foldedTitle'>;

/** Another subcategory is allowed, since a wrong one is a reason for hiding that the owner can put right. */
const isCopy = (one: Omit<Posted, 'status'>, other: Posted) =>
    one.subcategory === other.subcategory && one.foldedTitle === other.foldedTitle;

/**
 * A check that refuses to publish what a hiding or a suspension took down. It reads the database at most once, however
 * many of the member's listings it is given. `before` is the listing as it was, if it is an edit.
 */
export function evasionGuard(trx: Transaction, ownerId: string) {
    const checkAccount = lazy(() => refuseSpareAccount(trx, ownerId));
    const takenDown = lazy(() =>
        trx.db
            .selectFrom('takedowns')
            .innerJoin('listings', 'listings.id', 'takedowns.listingId')
            .select(['listings.subcategory', 'listings.foldedTitle'])
            .where('takedowns.ownerId', '=', ownerId)
            .execute(),
    );

    return async (listing: Posted, before?: Posted): Promise<void> => {
        if (listing.status === 'draft' || listing.status === 'removed') return;
        const isNew = !before || before.status === 'draft';
        if (isNew) await checkAccount();
        if (!isNew && isCopy(before, listing)) return;
        if ((await takenDown()).some((original) => isCopy(original, listing))) throw new Failure('copy_of_hidden');
    };
}
