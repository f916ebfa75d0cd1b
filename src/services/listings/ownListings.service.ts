import { setImmediate as nextTurn } from 'node:timers/promises';
import {
    type Listing,
    type ListingStatus,
    type Page,
    type Received,
    type ReplyOf,
    type api,
    foldedWords,
} from '@mercado-textil/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { Failure } from '../../failure';
import { asWritten } from '../accounts/ownPhones';
import type { Viewer } from '../accounts/viewer.service';
import { mapPage, newestFirst, oldestFirst } from '../paging';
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

/** What My listings shows for a filter. Each word must be in the title or the code. */
export function isOwnAndMatches(ownerId: string, { status, q = '' }: { status?: ListingStatus[]; q?: string }) {
    // Only the public title is stored folded. Whether `lower` changes an accented letter depends on the database's locale.
    const unfolded = sql`concat_ws(' ', listings.written->>'title', coalesce(listings.written->>'sku', listings.sku))`;
    const searched = sql`listings.folded_title || ' ' || translate(lower(${unfolded}), 'áéíóúüÁÉÍÓÚÜÑ', 'aeiouuaeiouuñ')`;
    const conditions = [
        sql`listings.owner_id = ${ownerId}`,
        status?.length ? sql`listings.status in (${sql.join(status)})` : sql`listings.status <> 'removed'`,
        ...foldedWords(q).map((word) => sql`strpos(${searched}, ${word}) > 0`),
    ];
    return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

export async function listOwnListings(
    context: Context,
    ownerId: string,
    { status, q, kind, ...page }: Received<typeof api.myListings, 'query'>,
): Promise<Page<Listing>> {
    let query = selectListings(context.db).where(isOwnAndMatches(ownerId, { status, q }));
    if (kind) query = query.where('listings.kind', '=', kind);
    const rows = await newestFirst(query, ['listings.createdAt', 'listings.id'], page);
    return mapPage(rows, (row) => toListing(context, asWritten(row)));
}

const READ_AT_ONCE = 500;

/** Oldest first. They are read in parts, with a turn for other requests after each. */
export async function readListingsWhere({ db }: Context, condition: RawBuilder<boolean>): Promise<ListingRow[]> {
    const matching = db.selectFrom('listings').selectAll().where(condition);
    const listings: ListingRow[] = [];
    let cursor: string | undefined;
    do {
        const page = await oldestFirst(matching, ['createdAt', 'id'], { cursor, limit: READ_AT_ONCE });
        listings.push(...page.items);
        cursor = page.nextCursor ?? undefined;
        await nextTurn();
    } while (cursor);
    return listings;
}

/** All but the removed. */
export const allOwnListings = (context: Context, ownerId: string) =>
    readListingsWhere(context, isOwnAndMatches(ownerId, {}));

export async function countListingsWhere({ db }: Context, condition: RawBuilder<boolean>): Promise<number> {
    const { count } = await db
        .selectFrom('listings')
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .where(condition)
        .executeTakeFirstOrThrow();
    return count;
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
