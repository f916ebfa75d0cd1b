import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SearchFilters } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { ListingRow } from '../listings/listings.tables';
import { chunksOf, mapPaced } from '../pacing';
import { anchorsIn, withSynonymAnchors } from '../search/anchors';
import { searchQuery } from '../search/criteria';
import { withFinder } from '../search/finder';
import { toEntry } from '../search/index/entries';
import { sellerTerm } from '../search/index/terms';
import { readSearchText } from '../search/reading/searchText';
import type { SearchText } from '../search/reading/types';
import type { MarketView } from '../search/sync/market.service';

/** Requests are answered between batches of this many saved searches. */
const BATCH = 100;

/** A listing, with its latest price cut if it has had one. */
export type Announced = ListingRow & { priceBefore: number | null; cutAt: Date | null };

interface Candidate {
    filters: SearchFilters;
    savers: { userId: string; savedAt: number }[];
}

/** Saved searches that may find one of the listings, each distinct one with all who saved it. */
async function candidatesFor({ db }: Context, view: MarketView, listings: ListingRow[]): Promise<Candidate[]> {
    const entries = await mapPaced(listings, (listing) => [...toEntry(listing), sellerTerm(listing.ownerId)]);
    const terms = [...new Set(entries.flat())];
    const anchors = await withSynonymAnchors(anchorsIn(terms), view.replica.synonyms);
    const { rows } = await sql<Candidate>`
        select filters, jsonb_agg(
            jsonb_build_object('userId', user_id, 'savedAt', round(extract(epoch from created_at) * 1000))) as savers
        from search_anchors, lateral (select * from saved_searches where id = saved_search_id offset 0) saved
        where anchors && ${anchors}::text[] and (facets <@ ${terms}::text[]) is true
        group by filters`.execute(db);
    return rows;
}

/** Whoever saved a search after a listing was posted has seen it among the results, unless it was too dear until now. */
function isUnseen({ createdAt, cutAt, priceBefore }: Announced, savedAt: number, priceMax: number): boolean {
    if (savedAt <= createdAt.getTime()) return true;
    return cutAt !== null && savedAt <= cutAt.getTime() && (priceBefore ?? Infinity) > priceMax;
}

/** Each listing with the members whose saved search finds it, and who have not seen it yet. */
export async function searchersOf(context: Context, view: MarketView, listings: Announced[]) {
    const found = new Map(listings.map((listing) => [listing, new Set<string>()]));
    const readings = new Map<string | undefined, SearchText>();

    for (const candidates of chunksOf(await candidatesFor(context, view, listings), BATCH)) {
        withFinder(view, (finder) => {
            const byDoc = new Map(listings.map((listing) => [finder.index.ids.find(listing.id), listing]));
            const docs = finder.visible.among([...byDoc.keys()].filter((doc) => doc !== undefined));
            for (const { filters, savers } of candidates) {
                const text = readings.get(filters.q) ?? readSearchText(filters.q, finder);
                readings.set(filters.q, text);
                const priceMax = Math.min(filters.priceMax ?? Infinity, text.understood.priceMax ?? Infinity);
                for (const doc of finder.select(searchQuery(finder.index, filters, text), docs).toArray()) {
                    const listing = byDoc.get(doc) as Announced;
                    for (const { userId, savedAt } of savers) {
                        if (userId === listing.ownerId || !isUnseen(listing, savedAt, priceMax)) continue;
                        found.get(listing)?.add(userId);
                    }
                }
            }
        });
        await nextTurn();
    }
    return found;
}
