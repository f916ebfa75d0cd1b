import type { SearchFilters } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { notifyMembers } from '../interest/notifications.service';
import type { ListingRow } from '../listings/listings.tables';
import { isBrowsable } from '../listings/visibility';
import { anchorsIn } from './anchors';
import { fromVerified } from './finding.service';
import { toEntry } from './index/entries';
import { shelvesOf } from './index/lexemes';
import { written } from './index/query';
import { criteriaOf } from './reading/criteria';
import { type Need, readSearchText } from './reading/searchText';
import { findMatches } from './related.service';

const MOST_SUPPLIERS = 20;

/** Saved searches that may find the listing, each distinct one with all who saved it. */
async function candidatesFor({ db }: Context, listing: ListingRow) {
    const { rows } = await sql<{ filters: SearchFilters; members: string[] }>`
        select filters, jsonb_agg(user_id) as members from (
            select distinct saved_search_id from search_anchors
            where anchor = any(${anchorsIn(toEntry(listing))}::text[])
                and (select terms from search_entries where id = ${listing.id}) @@ facets
        ) anchored join saved_searches on id = saved_search_id
        where user_id <> ${listing.ownerId}
        group by filters`.execute(db);
    return rows;
}

async function membersSearchingFor(context: Context, listing: ListingRow): Promise<string[]> {
    const readings = new Map<string, Need[]>();
    const searches = [];
    for (const { filters, members } of await candidatesFor(context, listing)) {
        const text = filters.q ?? '';
        const needs = readings.get(text) ?? (await readSearchText(context.db, null, text)).needs;
        readings.set(text, needs);
        const { query, amounts, verifiedOnly } = criteriaOf(filters, needs);
        searches.push({ query: written(query, shelvesOf(filters.kind)), amounts, verifiedOnly, members });
    }
    if (searches.length === 0) return [];

    const { rows } = await sql<{ member: string }>`
        select distinct unnest(members) as member
        from search_entries listings, jsonb_to_recordset(${JSON.stringify(searches)}::text::jsonb)
            as search (query tsquery, amounts jsonpath, "verifiedOnly" boolean, members uuid[])
        where listings.id = ${listing.id} and terms @@ search.query and listings.amounts @@ search.amounts
            and ${fromVerified(sql`search."verifiedOnly"`)}`.execute(context.db);
    return rows.map((row) => row.member);
}

/** Owners of offers that fit a request. Those told earlier count toward the limit, however often it is edited. */
async function suppliersFor(context: Context, request: ListingRow): Promise<string[]> {
    const told = await context.db
        .selectFrom('sentNotices')
        .select('userId')
        .where('listingId', '=', request.id)
        .where('type', '=', 'match')
        .execute();
    const owners = new Set(told.map(({ userId }) => userId));
    while (owners.size < MOST_SUPPLIERS) {
        const wanted = MOST_SUPPLIERS - owners.size;
        const offers = await findMatches(context, request.ownerId, request, wanted, [...owners]);
        for (const { ownerId } of offers) owners.add(ownerId);
        if (offers.length < wanted) break;
    }
    return [...owners].slice(told.length);
}

/** Tells those who are looking for a listing. `notifyMembers` leaves out repeats and whoever is across a block. */
export async function announceListing(context: Context, { listingId }: { listingId: string }): Promise<void> {
    const listing = await context.db
        .selectFrom('listings')
        .selectAll()
        .where('id', '=', listingId)
        .where(isBrowsable(null))
        .executeTakeFirst();
    if (!listing) return;

    const suppliers = listing.kind === 'request' ? await suppliersFor(context, listing) : [];
    const searchers = await membersSearchingFor(context, listing);
    const notices = [
        ...suppliers.map((userId) => ({ userId, listingId, type: 'match' as const })),
        ...searchers.map((userId) => ({ userId, listingId, type: 'saved_search' as const })),
    ];
    if (notices.length > 0) await transact(context, (trx) => notifyMembers(trx, notices));
}
