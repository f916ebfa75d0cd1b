import type { Context, Transaction } from '../../context';
import type { ListingRow } from '../listings/listings.tables';

/** Called in the transaction that posts, edits or removes a listing. Sales and moderators change only `status`. */
export async function indexListing(_trx: Transaction, _listing: ListingRow): Promise<void> {}

/** Called at start and after a restore. Rebuilds the index if it is missing or out of date. */
export async function ensureSearchIndex(_context: Context): Promise<void> {}
