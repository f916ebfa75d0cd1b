import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { SearchFilters } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import type { Notice } from '../interest/notices';
import { notifyMembers } from '../interest/notifications.service';
import type { ListingRow } from '../listings/listings.tables';
import { isBrowsable } from '../listings/visibility';
import { chunksOf } from '../pacing';
import { anchorsIn } from './anchors';
import { searchQuery } from './criteria';
import { withFinder } from './finder';
import { toEntry } from './index/entries';
import { sellerTerm } from './index/terms';
import { readSearchText } from './reading/searchText';
import type { SearchText } from './reading/types';
import { findMatches } from './related.service';
import { viewMarket } from './sync/market.service';

const MOST_SUPPLIERS = 20;
const LISTINGS_AT_ONCE = 200;
const NOTICES_AT_ONCE = 2000;
/** Requests are answered between batches of this many saved searches. */
const BATCH = 100;

/** Saved searches that may find the listing, each distinct one with all who saved it. */
async function candidatesFor({ db }: Context, listing: ListingRow) {
    const terms = [...toEntry(listing), sellerTerm(listing.ownerId)];
    const { rows } = await sql<{ filters: SearchFilters; members: string[] }>`
        select filters, jsonb_agg(user_id) as members
        from search_anchors, lateral (select * from saved_searches where id = saved_search_id offset 0) saved
        where anchors && ${anchorsIn(terms)}::text[] and (facets <@ ${terms}::text[]) is true
            and user_id <> ${listing.ownerId}
        group by filters`.execute(db);
    return rows;
}

async function membersSearchingFor(context: Context, listing: ListingRow): Promise<string[]> {
    const candidates = await candidatesFor(context, listing);
    if (candidates.length === 0) return [];
    const view = await viewMarket(context, null);
    const doc = view.replica.index.ids.find(listing.id);
    const readings = new Map<string | undefined, SearchText>();
    const members = new Set<string>();

    for (let at = 0; doc !== undefined && at < candidates.length; at += BATCH) {
        withFinder(view, (finder) => {
            const alone = finder.only(doc);
            for (const { filters, members: savers } of candidates.slice(at, at + BATCH)) {
                const text = readings.get(filters.q) ?? readSearchText(filters.q, finder);
                readings.set(filters.q, text);
                if (finder.select(searchQuery(finder.index, filters, text), alone).isEmpty) continue;
                for (const member of savers) members.add(member);
            }
        });
        await endOfTurn();
    }
    return [...members];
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
    withFinder(await viewMarket(context, request.ownerId), (finder) => {
        while (owners.size < MOST_SUPPLIERS) {
            const wanted = MOST_SUPPLIERS - owners.size;
            const offers = findMatches(finder, request, wanted, [...owners]);
            for (const { doc } of offers) owners.add(finder.index.ownerOf(doc));
            if (offers.length < wanted) break;
        }
    });
    return [...owners].slice(told.length);
}

/** A notice for everyone who is looking for one of these listings. Not for use inside a transaction. */
async function noticesFor(context: Context, listingIds: string[]): Promise<Notice[]> {
    const listings = await context.db
        .selectFrom('listings')
        .selectAll()
        .where(sql<boolean>`id = any(${listingIds}::uuid[])`)
        .where(isBrowsable(null))
        .execute();
    const notices: Notice[] = [];
    for (const listing of listings) {
        const { id: listingId } = listing;
        const suppliers = listing.kind === 'request' ? await suppliersFor(context, listing) : [];
        for (const userId of suppliers) notices.push({ userId, listingId, type: 'match' });
        for (const userId of await membersSearchingFor(context, listing)) {
            notices.push({ userId, listingId, type: 'saved_search' });
        }
        // The embedded database never yields by itself.
        await endOfTurn();
    }
    return notices;
}

/** `notifyMembers` leaves out repeats and whoever is across a block. It groups what it is given in one call. */
export async function announceListings(context: Context, { listingIds }: { listingIds: string[] }): Promise<void> {
    const byMember = new Map<string, Notice[]>();
    for (const ids of chunksOf(listingIds, LISTINGS_AT_ONCE)) {
        for (const notice of await noticesFor(context, ids)) {
            const notices = byMember.get(notice.userId) ?? [];
            byMember.set(notice.userId, notices);
            notices.push(notice);
        }
    }
    // One transaction for many members, but never part of a member's notices.
    let batch: Notice[] = [];
    for (const [index, notices] of [...byMember.values()].entries()) {
        batch = batch.concat(notices);
        if (batch.length < NOTICES_AT_ONCE && index < byMember.size - 1) continue;
        await transact(context, (trx) => notifyMembers(trx, batch));
        batch = [];
        await endOfTurn();
    }
}

export const announceListing = (context: Context, { listingId }: { listingId: string }) =>
    announceListings(context, { listingIds: [listingId] });
