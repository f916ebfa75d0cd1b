import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../config/database';
import { isBrowsable } from '../../listings/visibility';
import { FIRST_ID } from '../../paging';
import { statement } from '../../statement';
import { toEntry } from '../index/entries';
import { SEPARATOR } from '../index/postings';
import type { IndexedListing } from '../index/searchIndex';
import { type EntrySource, SOURCE_COLUMNS } from '../index/source';
import { vocabularyVersion } from '../index/version';

// Working out a listing's terms takes far longer than reading them, so search_entries keeps them for the next start. An
// entry counts only while its stamp, a hash of the listing's texts and the vocabulary, is still the listing's.

const LOAD_BATCH = 500;

type Row = Omit<IndexedListing, 'terms'> & ({ terms: string; source: null } | { terms: null; source: EntrySource });

export interface StoredListing extends IndexedListing {
    /** Its terms were worked out just now, and are not stored yet. */
    isNew: boolean;
}

const sourceOf = (column: string) => sql.ref(`listings.${column}`);

/** What the index takes from some rows of `listings`. */
function selectRows(listings: RawBuilder<unknown>) {
    const source = sql.join(SOURCE_COLUMNS.flatMap((column) => [sql.lit(column), sourceOf(column)]));
    return sql`
        select listings.id, owner_id, seller.*, featured, price, state, municipality, stamped.stamp, entry.terms,
            round(date_part('epoch', created_at) * 1000) as posted_at,
            case when entry.terms is null then jsonb_build_object(${source}) end as source
        from (${listings}) listings
        cross join lateral (
            select coalesce(business_name, '') as business_name, verified = 'verified' as verified
            from users where users.id = owner_id offset 0) seller
        cross join lateral (
            select hashtextextended(row(${sql.join(SOURCE_COLUMNS.map(sourceOf))})::text, ${vocabularyVersion()}) >> 11 as stamp
            offset 0) stamped
        left join lateral (
            select terms from search_entries where listing_id = listings.id and stamp = stamped.stamp offset 0) entry on true
        order by created_at, listings.id`;
}

function toListing(row: Row): StoredListing {
    const terms = row.terms === null ? toEntry(row.source).join(SEPARATOR) : row.terms;
    return Object.assign(row, { terms, isNew: row.terms === null });
}

const readByPrefix = statement<{ idPrefixes: string[] }, Row>((value) =>
    selectRows(sql`
        select listings.* from unnest(${value('idPrefixes', 'text[]')}) prefix, lateral (
            select * from listings
            where id between rpad(prefix, 32, '0')::uuid and rpad(prefix, 32, 'f')::uuid and (${isBrowsable(null)}) is true
            offset 0
        ) listings`),
);

/** The browsable listings whose ids start with any of these. */
export const readListings = async (db: Database, idPrefixes: string[]): Promise<StoredListing[]> =>
    (await readByPrefix(db, { idPrefixes })).map(toListing);

/** Every browsable listing, oldest first. The database reads the next batch while this one is used. */
export async function* allListings(db: Database): AsyncGenerator<StoredListing[]> {
    const readAfter = async (postedAt: number, id: string) => {
        const listings = sql`
            select * from listings
            where (created_at, id) > (${new Date(postedAt)}, ${id}) and (${isBrowsable(null)}) is true
            order by created_at, id limit ${LOAD_BATCH}`;
        return (await selectRows(listings).execute(db)).rows as Row[];
    };
    let rows = await readAfter(0, FIRST_ID);
    for (let last = rows.at(-1); last; last = rows.at(-1)) {
        const next = readAfter(last.postedAt, last.id);
        // A failure is thrown below, where it is awaited.
        next.catch(() => undefined);
        await new Promise(setImmediate);
        yield rows.map(toListing);
        rows = await next;
    }
}

/** Skips a listing that someone is changing or deleting, since that change will have it read again. */
export async function storeEntries(db: Database, listings: StoredListing[]): Promise<void> {
    const entries = listings.filter(({ isNew }) => isNew).map(({ id, stamp, terms }) => ({ id, stamp, terms }));
    if (entries.length === 0) return;
    await sql`
        insert into search_entries
        select entry.* from json_to_recordset(${JSON.stringify(entries)}::text::json) as entry (id uuid, stamp bigint, terms text),
            lateral (select from listings where listings.id = entry.id for key share skip locked) listing
        order by entry.id
        on conflict (listing_id) do update set stamp = excluded.stamp, terms = excluded.terms
            where search_entries.stamp <> excluded.stamp`.execute(db);
}
