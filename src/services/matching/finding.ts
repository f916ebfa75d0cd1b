import { otherKind } from '@mercado-textil/domain';
import type { ListingRow } from '../listings/listings.tables';
import { meets } from '../search/criteria';
import type { Finder } from '../search/finder';
import { termsIn } from '../search/index/entries';
import { type Hit, Order, take } from '../search/index/order';
import { type Query, allOf, anyOf, not } from '../search/index/query';
import { FEATURED, facetTerm, filedTerm, keysOf, sellerTerm } from '../search/index/terms';
import { runsOf } from '../search/ranking';
import { goodsQueries } from './goodsTerms';

const MOST_TITLE_WORDS = 4;

const sameState = ({ state }: ListingRow) => facetTerm('state', state);

/** Listings with the first words of this title. */
export const sameWords = (title: string, count: number) =>
    allOf(
        termsIn(title)
            .filter((term) => !term.tokens[0]?.purpose)
            .slice(0, count)
            .map((term) => meets({ ways: keysOf(term).map((key) => [key]) }, ['title', 'fields'])),
    );

/** Those that satisfy the first of `preferred` lead, and so on. Featured listings and then the newest break ties. */
function findInOrder(finder: Finder, query: Query, preferred: Query[], limit: number): Hit[] {
    const levels = [...preferred, FEATURED].map((level) => [level]);
    return take(new Order(finder.index).hits(runsOf(finder, finder.select(query), levels), limit), limit);
}

/** Other members' listings of the other kind that fit this one, and satisfy `also`. */
export function findMatches(finder: Finder, listing: ListingRow, limit: number, also: Query[] = []): Hit[] {
    const { fitting, named } = goodsQueries(listing);
    const others = [facetTerm('kind', otherKind(listing.kind)), not(sellerTerm(listing.ownerId))];
    const condition = facetTerm('condition', listing.condition);
    const preferred = [sameState(listing), named, sameWords(listing.title, MOST_TITLE_WORDS), condition];
    return findInOrder(finder, allOf([fitting, ...others, ...also]), preferred, limit);
}

/** Listings of its own kind: those of the same goods first, wherever they are filed, then the rest of its subcategory. */
export function findSimilar(finder: Finder, listing: ListingRow, limit: number): Hit[] {
    const { named } = goodsQueries(listing);
    const related = anyOf([named, filedTerm({ category: listing.category, slug: listing.subcategory })]);
    const preferred = [named, sameWords(listing.title, 2), sameState(listing)];
    const itself = finder.index.ids.find(listing.id);
    return findInOrder(finder, allOf([related, facetTerm('kind', listing.kind)]), preferred, limit + 1)
        .filter(({ doc }) => doc !== itself)
        .slice(0, limit);
}
