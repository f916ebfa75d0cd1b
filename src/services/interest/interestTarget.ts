import { sql } from 'kysely';
import { PREPARED } from '../../config/postgresPool';
import type { Transaction } from '../../context';
import { Failure } from '../../failure';
import type { Viewer } from '../accounts/viewer.service';
import type { ListingRow } from '../listings/listings.tables';
import { isOpenableAsMember, posterIsOpenTo } from '../listings/visibility';

/**
 * Locks a listing before its counters change, and says how the viewer stands to it. The members' rows come first, as
 * they do when an account is deleted, so that the two cannot deadlock.
 */
export async function lockTarget({ db }: Transaction, viewer: Viewer | null, listingId: string) {
    const owner = db.selectFrom('listings').select('ownerId').where('id', '=', listingId);
    const members = await db
        .selectFrom('users')
        .select('id')
        .where(sql<boolean>`id = any (array[${viewer?.id ?? null}::uuid, ${owner}])`)
        .forKeyShare()
        .modifyEnd(PREPARED)
        .execute();
    if (viewer && !members.some(({ id }) => id === viewer.id)) throw new Failure('sign_in_required');

    return db
        .selectFrom('listings')
        .selectAll()
        .select(isOpenableAsMember(viewer?.id ?? null).as('openable'))
        .select(posterIsOpenTo(viewer?.id ?? null).as('posterIsOpen'))
        .where('id', '=', listingId)
        .forNoKeyUpdate()
        .modifyEnd(PREPARED)
        .executeTakeFirst();
}

/** Only another member's active listing can be contacted or saved. */
export function requireAvailable(
    listing: (ListingRow & { openable: boolean }) | undefined,
    viewer: Viewer,
): ListingRow {
    if (!listing?.openable) throw new Failure('listing_not_found');
    if (listing.ownerId === viewer.id) throw new Failure('own_listing');
    if (listing.status !== 'active') throw new Failure('listing_sold');
    return listing;
}
