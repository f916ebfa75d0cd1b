import {
    ATTRIBUTES,
    SUBCATEGORIES,
    type Attribute,
    type AttributeValue,
    type Kind,
    type SearchFilters,
} from '@mercado-textil/domain';
import { termsOf } from '../index/entries';
import {
    PLACES,
    PRICE_BANDS,
    type Place,
    bandLexeme,
    boundLexemes,
    facetLexeme,
    placesOf,
    priceBand,
    wordLexeme,
} from '../index/lexemes';
import { type Query, allOf, anyOf, not } from '../index/query';
import { type Need, needOf } from './searchText';

/** Which listings are wanted. Browse, counts, matches and saved searches all ask in these terms. */
export interface Criteria {
    kind: Kind;
    /** Matches any listing that is wanted. */
    query: Query;
    /** A JSON path test of the listing's price and numeric attributes. */
    amounts: string;
    verifiedOnly: boolean;
    exceptOwners: string[];
}

/** `query` split into groups of tiers that share no listing. Featured listings lead each group, tier by tier. */
export type Ranking = Query[][];

export const meets = (need: Need, places: readonly Place[]) =>
    anyOf(need.flatMap((key) => placesOf(key, places).map((place) => wordLexeme(place, key))));

function attributeFacets(attribute: Attribute, value: AttributeValue): string[][] {
    if (attribute.type === 'number') return [boundLexemes(attribute, Number(value)).slice(-1)];
    if (attribute.type !== 'text') return value === false ? [] : [[facetLexeme(attribute.key, value)]];
    return termsOf(String(value)).map((term) => needOf(term).map((key) => facetLexeme(attribute.key, key)));
}

const attributeFilters = (filters: SearchFilters) =>
    ATTRIBUTES.flatMap((attribute) => {
        const value = filters[attribute.key];
        return value === undefined ? [] : [{ attribute, value }];
    });

export const priceScope = ({ subcategory, category }: SearchFilters) => subcategory ?? category ?? '';

/** The bands that a price filter leaves, cheapest first, or nothing without one. */
export function bandsWithin({ priceMin, priceMax }: SearchFilters): number[] | undefined {
    if (priceMin === undefined && priceMax === undefined) return undefined;
    const [lowest, highest] = [priceBand(priceMin ?? 0), priceMax === undefined ? Infinity : priceBand(priceMax)];
    return PRICE_BANDS.filter((band) => band >= lowest && band <= highest);
}

/** No other category has that subcategory, so the index need not read the category's long list. */
function isCategoryImplied({ category, subcategory }: SearchFilters): boolean {
    const named = SUBCATEGORIES.filter(({ slug }) => slug === subcategory);
    return named.length === 1 && named[0]?.category === category;
}

/** For each filter, the lexemes of which a listing must have one. The most selective come first. */
export function facetsOf(filters: SearchFilters): string[][] {
    const exact = (field: 'ownerId' | 'subcategory' | 'category' | 'unit' | 'condition') => {
        const value = filters[field];
        return value === undefined || (field === 'condition' && value === 'any') ? [] : [facetLexeme(field, value)];
    };
    return [
        exact('ownerId'),
        exact('subcategory'),
        ...attributeFilters(filters).flatMap(({ attribute, value }) => attributeFacets(attribute, value)),
        [...new Set(filters.states)].map((state) => facetLexeme('state', state)),
        isCategoryImplied(filters) ? [] : exact('category'),
        exact('unit'),
        exact('condition'),
        bandsWithin(filters)?.map((band) => bandLexeme(priceScope(filters), band)) ?? [],
        filters.withPhotos ? [facetLexeme('photos')] : [],
    ].filter((lexemes) => lexemes.length > 0);
}

function amountsTest(filters: SearchFilters): string {
    const tests = attributeFilters(filters).flatMap(({ attribute, value }) =>
        attribute.type === 'number'
            ? `$.${attribute.key} ${attribute.filter === 'atLeast' ? '>=' : '<='} ${Number(value)}`
            : [],
    );
    if (filters.priceMin !== undefined) tests.push(`$.price >= ${filters.priceMin}`);
    if (filters.priceMax !== undefined) tests.push(`$.price <= ${filters.priceMax}`);
    return tests.join(' && ') || 'true';
}

const meetsAll = (needs: Need[], places: readonly Place[]) => allOf(needs.map((need) => meets(need, places)));

function queryOf(filters: SearchFilters, needs: Need[]): Query {
    const facets = facetsOf(filters).map(anyOf);
    return needs.length + facets.length > 0
        ? allOf([...needs.map((need) => meets(need, PLACES)), ...facets])
        : facetLexeme('kind', filters.kind);
}

export const criteriaOf = (filters: SearchFilters, needs: Need[]): Criteria => ({
    kind: filters.kind,
    query: queryOf(filters, needs),
    amounts: amountsTest(filters),
    verifiedOnly: filters.verified ?? false,
    exceptOwners: [],
});

/** Listings that need their description to match form the second group. Sorting by price keeps only that split. */
export function rankingOf(filters: SearchFilters, needs: Need[]): Ranking {
    if (needs.length === 0) return [[queryOf(filters, needs)]];
    const facets = facetsOf(filters).map(anyOf);
    const within = PLACES.map((_, last) => meetsAll(needs, PLACES.slice(0, last + 1)));
    function tier(from: number, to: number): Query {
        const [better, wanted] = [within[from - 1], [within[to - 1] as Query, ...facets]];
        if (!better) return allOf(wanted);
        // The rest implies this, but the index would not see that these shorter lists are the ones to follow.
        const someWordHere = meets(needs.flat(), PLACES.slice(from, to));
        return allOf([someWordHere, ...wanted, not(better)]);
    }
    const byPrice = filters.sort !== undefined && filters.sort !== 'newest';
    return [byPrice ? [tier(0, 3)] : [tier(0, 1), tier(1, 2), tier(2, 3)], [tier(3, 4)]];
}
