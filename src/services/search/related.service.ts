import { type Kind, type ListingCard, type Page, otherKind, termKey } from '@mercado-textil/domain';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import type { Viewer } from '../accounts/viewer.service';
import type { ListingRow } from '../listings/listings.tables';
import { type CardRow, toCard } from '../listings/presentation';
import { isOpenable, posterIsOpenTo } from '../listings/visibility';
import { findListings } from './finding.service';
import { productsOf, termsOf } from './index/entries';
import { ladderOf } from './index/ladder';
import { facetLexeme } from './index/lexemes';
import { type Query, allOf, anyOf, not } from './index/query';
import { bucketsByAge } from './index/steps';
import { facetsOf, meets } from './reading/criteria';
import { needOf } from './reading/searchText';
import { SETTING_KEYS } from './vocabulary/filing';

const MOST_TITLE_WORDS = 4;

const sameState = ({ state }: ListingRow) => facetLexeme('state', state);
const sameSubcategory = ({ kind, category, subcategory }: ListingRow) =>
    allOf(facetsOf({ kind, category, subcategory }).map(anyOf));

/** A query for each of the first words of its title. */
const titleWords = ({ title }: ListingRow) =>
    termsOf(title)
        .filter((term) => !term.tokens[0]?.purpose)
        .slice(0, MOST_TITLE_WORDS)
        .map((term) => meets(needOf(term), ['title', 'fields']));

/** Splits each query in two: first the listings that also match `preferred`. */
const preferring = (queries: Query[], preferred: Query) =>
    queries.flatMap((query) => [allOf([query, preferred]), allOf([query, not(preferred)])]);

async function findInOrder(
    { db }: Context,
    viewer: string | null,
    wanted: { kind: Kind; queries: Query[]; exceptOwners: string[]; limit: number },
): Promise<CardRow[]> {
    const { kind, queries, exceptOwners, limit } = wanted;
    const criteria = { kind, query: anyOf(queries), amounts: 'true', verifiedOnly: false, exceptOwners };
    const ranking = queries.map((query) => [query]);
    return findListings(db, viewer, criteria, { buckets: bucketsByAge(ranking, await ladderOf(db, kind)), limit });
}

/** Of the same subcategory, unless the two titles name different products of it: a request for lino gets no manta. */
function fitting(listing: ListingRow): Query {
    const products = productsOf(listing).map((product) => facetLexeme('product', product));
    const parts = [sameSubcategory(listing)];
    if (products.length > 0) parts.push(anyOf([...products, facetLexeme('product')]));
    // The catch-all subcategories say nothing about what a listing is.
    if (/^otr[ao]s?-/.test(listing.subcategory)) {
        const telling = termsOf(listing.title).filter((term) => !SETTING_KEYS.includes(termKey(term)));
        if (telling.length > 0) parts.push(meets(telling.flatMap(needOf), ['title']));
    }
    return allOf(parts);
}

/** Other members' listings of the other kind that fit: the same state first, then those with the same words. */
export function findMatches(
    context: Context,
    viewer: string | null,
    listing: ListingRow,
    limit: number,
    exceptOwners: string[] = [],
) {
    const words = titleWords(listing);
    const byState = preferring([fitting(listing)], sameState(listing));
    return findInOrder(context, viewer, {
        kind: otherKind(listing.kind),
        queries: words.length > 0 ? preferring(byState, allOf(words)) : byState,
        exceptOwners: [listing.ownerId, ...exceptOwners],
        limit,
    });
}

async function readListing({ db }: Context, id: string, mayRead: Expression<SqlBool>): Promise<ListingRow> {
    const listing = await db.selectFrom('listings').selectAll().where('id', '=', id).where(mayRead).executeTakeFirst();
    if (!listing) throw new Failure('listing_not_found');
    return listing;
}

const toCards = (context: Context, rows: CardRow[]): Page<ListingCard> => ({
    items: rows.map((row) => toCard(context, row)),
    nextCursor: null,
});

export async function listMatches(context: Context, viewer: Viewer | null, id: string, limit: number) {
    const listing = await readListing(context, id, isOpenable(viewer));
    return toCards(context, await findMatches(context, viewer?.id ?? null, listing, limit));
}

/** A favorite that is paused or removed cannot be opened, but still leads to others like it. */
const isFavoriteOf = (viewer: string) => sql<boolean>`(${posterIsOpenTo(viewer)}
    and exists (select from favorites where user_id = ${viewer} and listing_id = listings.id))`;

export async function listSimilar(context: Context, viewer: Viewer | null, id: string, limit: number) {
    const mayRead = viewer ? sql<boolean>`(${isOpenable(viewer)} or ${isFavoriteOf(viewer.id)})` : isOpenable(null);
    const listing = await readListing(context, id, mayRead);
    const words = titleWords(listing).slice(0, 2);
    const byWords =
        words.length > 0 ? preferring([sameSubcategory(listing)], allOf(words)) : [sameSubcategory(listing)];
    const rows = await findInOrder(context, viewer?.id ?? null, {
        kind: listing.kind,
        queries: preferring(byWords, sameState(listing)),
        exceptOwners: [],
        limit: limit + 1,
    });
    return toCards(context, rows.filter((row) => row.id !== id).slice(0, limit));
}
