import { sql } from 'kysely';
import type { Database } from '../../config/database';
import { type Context, type Transaction, transact } from '../../context';
import type { ListingRow } from '../listings/listings.tables';
import { FIRST_ID } from '../paging';
import { writeAnchors } from './anchors';
import { foldTallies } from './categories.service';
import { toEntry } from './index/entries';
import { priceRanks } from './index/lexemes';

/** Raise this with any change to the vocabulary, the tokeniser or the entries, and the next start rebuilds the index. */
export const INDEX_VERSION = 4;
const BATCH = 1000;

export async function writeEntries(db: Database, listings: ListingRow[]): Promise<void> {
    const entries = listings.map((listing) => {
        const { lexemes, amounts, words } = toEntry(listing);
        return { id: listing.id, lexemes, amounts, words, ...priceRanks(listing.price) };
    });
    await db
        .deleteFrom('searchEntries')
        .where(sql<boolean>`id = any(${entries.map(({ id }) => id)}::uuid[])`)
        .execute();
    await sql`
        with entry as (
            select * from jsonb_to_recordset(${JSON.stringify(entries)}::text::jsonb)
                as entry (id uuid, lexemes text[], amounts jsonb, price_asc bigint, price_desc bigint, words jsonb)
        ), written as (
            insert into search_entries
                (id, owner_id, newest, price_asc, price_desc, kind, status, category, subcategory, amounts, terms)
            select id, owner_id, search_rank(featured, created_at), price_asc, price_desc, kind, status, category, subcategory,
                amounts, array_to_tsvector(lexemes)
            from entry, lateral (select owner_id, featured, created_at, kind, status, category, subcategory
                from listings where listings.id = entry.id and status <> 'removed' offset 0) listing
            returning id
        )
        insert into search_words
        select id, word.* from entry, jsonb_to_recordset(words) as word (key text, sound text, spelling text)
        where id in (select id from written)`.execute(db);
}

/** Called in the transaction that posts, edits or removes a listing. A trigger follows changes of `status` alone. */
export const indexListing = (trx: Transaction, listing: ListingRow) => writeEntries(trx.db, [listing]);

/** Oldest first, so that listings of like age lie together, which the index's slots rely on for speed. */
async function reindexListings(context: Context): Promise<void> {
    let after: Pick<ListingRow, 'createdAt' | 'id'> | undefined = { createdAt: new Date(0), id: FIRST_ID };
    while (after) {
        const position = sql<boolean>`(created_at, id) > (${after.createdAt}, ${after.id})`;
        after = await transact(context, async ({ db }): Promise<ListingRow | undefined> => {
            const listings = await db
                .selectFrom('listings')
                .selectAll()
                .where(position)
                .orderBy('createdAt')
                .orderBy('id')
                .limit(BATCH)
                .forNoKeyUpdate()
                .execute();
            await writeEntries(db, listings);
            return listings.at(-1);
        });
    }
}

async function reindexSavedSearches(context: Context): Promise<void> {
    let after: string | undefined = FIRST_ID;
    while (after) {
        const position: string = after;
        after = await transact(context, async ({ db }): Promise<string | undefined> => {
            const searches = await db
                .selectFrom('savedSearches')
                .select(['id', 'filters'])
                .where('id', '>', position)
                .orderBy('id')
                .limit(BATCH)
                .forNoKeyUpdate()
                .execute();
            await writeAnchors(db, searches);
            return searches.at(-1)?.id;
        });
    }
}

/** Rebuilds the index in small transactions, so that other servers can go on searching and posting meanwhile. */
export async function reindexAll(context: Context): Promise<void> {
    await context.db.deleteFrom('searchVersion').execute();
    await reindexListings(context);
    await reindexSavedSearches(context);
    await foldTallies(context);
    await context.db.insertInto('searchVersion').values({ version: INDEX_VERSION }).execute();
}

/** Called at start and after a restore. Rebuilds the index if it is missing or out of date. */
export async function ensureSearchIndex(context: Context): Promise<void> {
    const { rows } = await sql<{ current: boolean }>`
        select exists (select from search_version where version = ${INDEX_VERSION})
            and exists (select from search_entries) = exists (select from listings where status <> 'removed')
            and exists (select from search_anchors) = exists (select from saved_searches) as current`.execute(
        context.db,
    );
    if (!rows[0]?.current) await reindexAll(context);
}
