import type { Page, ReplyOf, SearchResult, api } from '@mercado-textil/domain';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import type { Viewer } from '../accounts/viewer.service';
import { listWith } from '../jsonText';
import type { ListingRow } from '../listings/listings.tables';
import { isOpenable, posterIsOpenTo } from '../listings/visibility';
import { withFinder } from '../search/finder';
import type { MarketView } from '../search/sync/market.service';
import { readReach } from './announcing.service';
import { findMatches, findSimilar } from './finding';
import { findPriceRange } from './priceRange';

async function readListing({ db }: Context, id: string, mayRead: Expression<SqlBool>): Promise<ListingRow> {
    const listing = await db.selectFrom('listings').selectAll().where('id', '=', id).where(mayRead).executeTakeFirst();
    if (!listing) throw new Failure('listing_not_found');
    return listing;
}

export async function listMatches(
    context: Context,
    view: MarketView,
    viewer: Viewer | null,
    id: string,
    limit: number,
) {
    const listing = await readListing(context, id, isOpenable(viewer));
    const reach = listing.ownerId === viewer?.id ? await readReach(context, id) : undefined;
    const hits = withFinder(view, (finder) => findMatches(finder, listing, limit));
    const cards = await view.replica.cards.toJson(context, hits);
    return listWith<ReplyOf<typeof api.listingMatches>>(cards, { nextCursor: null, reach });
}

/** A favorite that is paused or removed cannot be opened, but still leads to others like it. */
const isFavoriteOf = (viewer: string) => sql<boolean>`(${posterIsOpenTo(viewer)}
    and exists (select from favorites where user_id = ${viewer} and listing_id = listings.id))`;

export async function listSimilar(
    context: Context,
    view: MarketView,
    viewer: Viewer | null,
    id: string,
    limit: number,
) {
    const mayRead = viewer ? sql<boolean>`(${isOpenable(viewer)} or ${isFavoriteOf(viewer.id)})` : isOpenable(null);
    const listing = await readListing(context, id, mayRead);
    const hits = withFinder(view, (finder) => findSimilar(finder, listing, limit));
    return listWith<Page<SearchResult>>(await view.replica.cards.toJson(context, hits), { nextCursor: null });
}

export async function listingPriceRange(context: Context, view: MarketView, viewer: Viewer | null, id: string) {
    const listing = await readListing(context, id, isOpenable(viewer));
    return { range: findPriceRange(view, listing, listing.ownerId) };
}
