import type { Transaction } from '../../context';
import { Failure } from '../../failure';
import { PHONE_COLUMNS } from './ownPhones';

/**
 * Keeps the caller's account from being deleted until the transaction ends. It comes before any lock on their listings
 * or photos, since a deletion takes the member first, and the other order would deadlock with it. Returns their numbers.
 */
export const holdMember = ({ db }: Transaction, id: string) =>
    db
        .selectFrom('users')
        .select(PHONE_COLUMNS)
        .where('id', '=', id)
        .forKeyShare()
        .executeTakeFirstOrThrow(() => new Failure('sign_in_required'));
