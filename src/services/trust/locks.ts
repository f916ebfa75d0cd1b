import type { Transaction } from '../../context';
import { Failure } from '../../failure';
import { holdMember } from '../accounts/holdMember';

// Members are locked before their listings and requests, as deleting an account does, so that the two never deadlock.

const withProfile = ({ db }: Transaction, id: string) =>
    db.selectFrom('users').select(['verified', 'status']).where('id', '=', id).where('businessName', 'is not', null);

/** A member with a profile, whom nobody else can change until the transaction ends. */
export const lockMember = (trx: Transaction, id: string) =>
    withProfile(trx, id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => new Failure('not_found'));

/** Checks that one member can act on another, and keeps both accounts from being deleted meanwhile. */
export async function holdBoth(trx: Transaction, actorId: string, targetId: string): Promise<void> {
    if (actorId === targetId) throw new Failure('own_account');
    await holdMember(trx, actorId);
    await withProfile(trx, targetId)
        .forKeyShare()
        .executeTakeFirstOrThrow(() => new Failure('not_found'));
}

/** A listing in any status. Its owner is locked too, so reports and decisions about one member happen in turn. */
export async function lockListing({ db }: Transaction, id: string) {
    const listing = db.selectFrom('listings').where('listings.id', '=', id);
    await db.selectFrom('users').select('id').where('id', '=', listing.select('ownerId')).forNoKeyUpdate().execute();
    return listing
        .select(['id', 'ownerId', 'title', 'photos', 'status', 'statusBeforeHiding', 'hiddenReason'])
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => new Failure('listing_not_found'));
}
export type LockedListing = Awaited<ReturnType<typeof lockListing>>;
