import type { RawBuilder } from 'kysely';
import type { Transaction } from '../../context';

/**
 * A query that locks listings in the order of their ids. Whatever writes to several listings or to their favorites
 * starts with it, so that no two such transactions wait for each other.
 */
export const lockingListings = ({ db }: Transaction, condition: RawBuilder<boolean>) =>
    db.selectFrom('listings').where(condition).orderBy('id').forNoKeyUpdate();
