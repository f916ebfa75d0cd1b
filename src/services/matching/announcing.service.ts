import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Kind, Reach } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import type { Notice } from '../interest/notices';
import { notifyMembers } from '../interest/notifications.service';
import type { ListingRow } from '../listings/listings.tables';
import { isBrowsable } from '../listings/visibility';
import { chunksOf, mapPaced } from '../pacing';
import { type Finder, withFinder } from '../search/finder';
import { anyOf, not } from '../search/index/query';
import { sellerTerm } from '../search/index/terms';
import { type MarketView, viewMarket } from '../search/sync/market.service';
import { findMatches } from './finding';
import { type Announced, searchersOf } from './savedSearchMatches';

/** How many owners of fitting listings one listing tells. More may hear of an offer, since they asked for it. */
const MOST_TOLD: Record<Kind, number> = { request: 20, offer: 50 };
const LISTINGS_AT_ONCE = 200;
const NOTICES_AT_ONCE = 500;

/**
 * Owners of earlier listings that fit this one. The owner of a later one was shown this one on publishing. Those who
 * were `told` count toward the limit, however often the listing is edited.
 */
function ownersToTell(finder: Finder, listing: ListingRow, told: string[]): string[] {
    const { index } = finder;
    const isEarlier = { measure: (doc: number) => index.postedAt[doc] as number, max: listing.createdAt.getTime() };
    const owners = new Set(told);
    while (owners.size < MOST_TOLD[listing.kind]) {
        const wanted = MOST_TOLD[listing.kind] - owners.size;
        const hits = findMatches(finder, listing, wanted, [not(anyOf([...owners].map(sellerTerm))), isEarlier]);
        for (const { doc } of hits) owners.add(index.ownerOf(doc));
        if (hits.length < wanted) break;
    }
    return [...owners].slice(told.length);
}

const readAnnounced = ({ db }: Context, listingIds: string[]): Promise<(Announced & { told: string[] })[]> =>
    db
        .selectFrom('listings')
        .leftJoin('priceCuts', 'priceCuts.listingId', 'listings.id')
        .selectAll('listings')
        .select(['priceCuts.priceBefore', 'priceCuts.cutAt'])
        .select(
            sql<string[]>`array(
                select user_id::text from sent_notices where listing_id = listings.id and type = 'match')`.as('told'),
        )
        .where(sql<boolean>`listings.id = any(${listingIds}::uuid[])`)
        .where(isBrowsable(null))
        .execute();

/** One notice for each member who is looking for one of these listings. Not for use inside a transaction. */
async function noticesFor(context: Context, listingIds: string[]): Promise<Notice[]> {
    const listings = await readAnnounced(context, listingIds);
    if (listings.length === 0) return [];
    const views = new Map<string, MarketView>();
    for (const { ownerId } of listings) views.set(ownerId, views.get(ownerId) ?? (await viewMarket(context, ownerId)));
    const searchers = await searchersOf(context, await viewMarket(context, null), listings);

    const notices = await mapPaced(listings, (listing): Notice[] => {
        const { id: listingId, ownerId, told, createdAt, updatedAt } = listing;
        const owners = withFinder(views.get(ownerId) as MarketView, (finder) => ownersToTell(finder, listing, told));
        const savers = [...(searchers.get(listing) ?? [])].filter((userId) => !owners.includes(userId));
        const detail = updatedAt > createdAt ? ({ wasEdited: true } as const) : undefined;
        return [
            ...owners.map((userId) => ({ userId, listingId, type: 'match' as const })),
            ...savers.map((userId) => ({ userId, listingId, type: 'saved_search' as const, detail })),
        ];
    });
    return notices.flat();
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
        // The embedded database never yields by itself.
        await nextTurn();
    }
    // One transaction for many members, but never part of a member's notices.
    let batch: Notice[] = [];
    for (const [index, notices] of [...byMember.values()].entries()) {
        batch = batch.concat(notices);
        if (batch.length < NOTICES_AT_ONCE && index < byMember.size - 1) continue;
        await transact(context, (trx) => notifyMembers(trx, batch));
        batch = [];
        await nextTurn();
    }
}

export const announceListing = (context: Context, { listingId }: { listingId: string }) =>
    announceListings(context, { listingIds: [listingId] });

/** One statement, so that a task cannot finish between the count and the look at the queue. */
export async function readReach({ db }: Context, listingId: string): Promise<Reach | undefined> {
    const { rows } = await sql<Reach>`
        select count(*)::int as told, exists (
            select from tasks
            where payload ->> 'listingId' = ${listingId} or payload -> 'listingIds' @> to_jsonb(${listingId}::text)
        ) as pending
        from sent_notices where listing_id = ${listingId}::uuid and type in ('match', 'saved_search')`.execute(db);
    return rows[0];
}
