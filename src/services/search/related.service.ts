import { type Kind, type Page, type SearchResult, isCatchAll, otherKind, termKey } from '@mercado-textil/domain';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import type { Viewer } from '../accounts/viewer.service';
import { listWith } from '../jsonText';
import type { ListingRow } from '../listings/listings.tables';
import { isOpenable, posterIsOpenTo } from '../listings/visibility';
import { meets } from './criteria';
import { type Finder, withFinder } from './finder';
import { productsOf, termsIn } from './index/entries';
import { type Hit, Order, take } from './index/order';
import { type Query, allOf, anyOf, not } from './index/query';
import { FEATURED, facetTerm, filedTerm, keysOf, sellerTerm } from './index/terms';
import { runsOf } from './ranking';
import type { MarketView } from './sync/market.service';
import { SETTING_KEYS } from './vocabulary/filing';

const MOST_TITLE_WORDS = 4;

const sameState = ({ state }: ListingRow) => facetTerm('state', state);
const sameSubcategory = ({ category, subcategory }: ListingRow, kind: Kind) =>
    allOf([filedTerm({ category, slug: subcategory }), facetTerm('kind', kind)]);
const anyKeyOf = (keys: string[]) => ({ ways: keys.map((key) => [key]) });

/** Listings with the first words of its title. */
const sameWords = ({ title }: ListingRow, count: number) =>
    allOf(
        termsIn(title)
            .filter((term) => !term.tokens[0]?.purpose)
            .slice(0, count)
            .map((term) => meets(anyKeyOf(keysOf(term)), ['title', 'fields'])),
    );

/** Those that satisfy the first of `preferred` lead, and so on. Featured listings and then the newest break ties. */
function findInOrder(finder: Finder, query: Query, preferred: Query[], limit: number): Hit[] {
    const levels = [...preferred, FEATURED].map((level) => [level]);
    return take(new Order(finder.index).hits(runsOf(finder, finder.select(query), levels), limit), limit);
}

/** Of the same subcategory, unless the two titles name different products of it: a request for lino gets no manta. */
function fitting(listing: ListingRow): Query {
    const products = productsOf(listing).map((product) => facetTerm('product', product));
    const parts = [sameSubcategory(listing, otherKind(listing.kind))];
    if (products.length > 0) parts.push(anyOf([...products, facetTerm('product')]));
    // The catch-all subcategories say nothing about what a listing is.
    if (isCatchAll(listing.subcategory)) {
        const telling = termsIn(listing.title).filter((term) => !SETTING_KEYS.includes(termKey(term)));
        if (telling.length > 0) parts.push(meets(anyKeyOf(telling.flatMap(keysOf)), ['title']));
    }
    return allOf(parts);
}

/** Other members' listings of the other kind that fit: the same state first, then those with the same words. */
export function findMatches(finder: Finder, listing: ListingRow, limit: number, exceptOwners: string[] = []): Hit[] {
    const query = allOf([fitting(listing), not(anyOf([listing.ownerId, ...exceptOwners].map(sellerTerm)))]);
    return findInOrder(finder, query, [sameState(listing), sameWords(listing, MOST_TITLE_WORDS)], limit);
}

async function readListing({ db }: Context, id: string, mayRead: Expression<SqlBool>): Promise<ListingRow> {
    const listing = await db.selectFrom('listings').selectAll().where('id', '=', id).where(mayRead).executeTakeFirst();
    if (!listing) throw new Failure('listing_not_found');
    return listing;
}

const toCards = async (context: Context, { replica }: MarketView, hits: Hit[]) =>
    listWith<Page<SearchResult>>(await replica.cards.toJson(context, hits), { nextCursor: null });

export async function listMatches(
    context: Context,
    view: MarketView,
    viewer: Viewer | null,
    id: string,
    limit: number,
) {
    const listing = await readListing(context, id, isOpenable(viewer));
    return toCards(
        context,
        view,
        withFinder(view, (finder) => findMatches(finder, listing, limit)),
    );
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
    const preferred = [sameWords(listing, 2), sameState(listing)];
    const hits = withFinder(view, (finder) =>
        findInOrder(finder, sameSubcategory(listing, listing.kind), preferred, limit + 1),
    );
    const itself = view.replica.index.ids.find(id);
    return toCards(context, view, hits.filter(({ doc }) => doc !== itself).slice(0, limit));
}
