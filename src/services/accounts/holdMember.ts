import type { Transaction } from '../../context';
import { Failure } from '../../failure';

/**
 * Keeps the caller's account from being deleted until the transaction ends. It comes before any lock on their listings
 * or photos, since a deletion takes the member first, and the other order would deadlock with it.
 */
export const holdMember = ({ db }: Transaction, id: string) =>
    db
        .selectFrom('users')
        .select('id')
        .where('id', '=', id)
        .forKeyShare()
        .executeTakeFirstOrThrow(() => new Failure('sign_in_required'));
