import { type Listing, type Page, type Received, type ReplyOf, type api, foldText } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { Failure } from '../../failure';
import { asWritten } from '../accounts/ownPhones';
import type { Viewer } from '../accounts/viewer.service';
import { mapPage, newestFirst } from '../paging';
import type { ListingRow } from './listings.tables';
import { selectListings, toListing } from './presentation';
import { isOpenable } from './visibility';

/** The viewer's own listing, in any status. */
export async function getOwnListing(
    { db }: Context,
    viewer: Viewer,
    id: string,
    { lock = false } = {},
): Promise<ListingRow> {
    const listing = await db
        .selectFrom('listings')
        .selectAll()
        .where('id', '=', id)
        .where((eb) => eb.or([eb('ownerId', '=', viewer.id), isOpenable(viewer)]))
        .$if(lock, (query) => query.forNoKeyUpdate())
        .executeTakeFirst();
    if (!listing) throw new Failure('listing_not_found');
    if (listing.ownerId !== viewer.id) throw new Failure('not_your_listing');
    return listing;
}

/** The same, locked until the transaction ends. */
export const lockOwnListing = (trx: Transaction, viewer: Viewer, id: string) =>
    getOwnListing(trx, viewer, id, { lock: true });

export async function listOwnListings(
    context: Context,
    ownerId: string,
    { status, q = '', ...page }: Received<typeof api.myListings, 'query'>,
): Promise<Page<Listing>> {
    let query = selectListings(context.db).where('listings.ownerId', '=', ownerId);
    query = status?.length
        ? query.where('listings.status', 'in', status)
        : query.where('listings.status', '<>', 'removed');
    for (const word of foldText(q).split(' ').filter(Boolean)) {
        query = query.where(
            sql<boolean>`strpos(concat_ws(' ', listings.folded_title, lower(listings.written->>'title')), ${word}) > 0`,
        );
    }
    const rows = await newestFirst(query, ['listings.createdAt', 'listings.id'], page);
    return mapPage(rows, (row) => toListing(context, asWritten(row)));
}

export async function countOwnListings({ db }: Context, ownerId: string): Promise<ReplyOf<typeof api.myListingCounts>> {
    const rows = await db
        .selectFrom('listings')
        .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
        .where('ownerId', '=', ownerId)
        .where('status', '<>', 'removed')
        .groupBy('status')
        .execute();
    const counts = Object.fromEntries(rows.map(({ status, count }) => [status, count]));
    return { draft: 0, active: 0, paused: 0, sold: 0, hidden: 0, ...counts };
}
