import {
    ATTRIBUTES,
    type Attribute,
    type AttributeValue,
    type Point,
    SUBCATEGORIES,
    type SearchFilters,
    type StateCode,
    type Understood,
    locate,
} from '@mercado-textil/domain';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { termsIn } from './index/entries';
import { roleTerm } from './index/identity';
import { type Query, allOf, anyOf, not } from './index/query';
import type { SearchIndex } from './index/searchIndex';
import { VERIFIED, ZONES, type Zone, facetTerm, filedTerm, keysOf, sellerTerm, wordTerm } from './index/terms';
import type { Exclusion, Need, SearchText } from './reading/types';

// A search as a query of the index. Browse, counts and saved searches all ask in these terms.

type Filters = Partial<SearchFilters>;

const SMALLEST_AMOUNT = 0.0005;
const ATTRIBUTES_BY_KEY = new Map<string, Attribute>(ATTRIBUTES.map((attribute) => [attribute.key, attribute]));

export function meets({ ways }: Pick<Need, 'ways'>, zones: readonly Zone[]): Query {
    const keys: string[] = [];
    const any: Query[] = [{ keys, zones }];
    for (const way of ways) {
        if (way.length > 1) any.push(allOf(way.map((key) => ({ keys: [key], zones }))));
        else keys.push(...way);
    }
    return anyOf(any);
}

export const meetsAll = (needs: Need[], zones: readonly Zone[]) => allOf(needs.map((need) => meets(need, zones)));

/** It says "sin motor" itself. */
export const statesLack = ({ statedKey }: Exclusion): Query => ({ keys: [statedKey], zones: ZONES });

export const lacks = (exclusion: Exclusion) =>
    not(allOf([meetsAll(exclusion.needs, ['title', 'fields', 'description']), not(statesLack(exclusion))]));

export const wordsQuery = ({ sides, without }: SearchText): Query =>
    allOf([anyOf(sides.map(({ needs }) => meetsAll(needs, ZONES))), ...without.map(lacks)]);

/** The title answers for a color, and for a brand that the seller did not give. "Para Juki" counts only for a part. */
function textAttributeQuery(field: string, keys: string[]): Query {
    const stated = keys.map((key) => facetTerm(field, key));
    const inTitle = keys.map((key) => wordTerm('title', key));
    if (field === 'color') return anyOf([...stated, ...inTitle]);
    if (field !== 'brand') return anyOf(stated);
    const asPurpose = allOf([{ keys, zones: ['purpose'] }, roleTerm('part')]);
    return anyOf([...stated, allOf([anyOf([...inTitle, asPurpose]), not(facetTerm('brand'))])]);
}

function attributeQuery(attribute: Attribute, value: AttributeValue): Query {
    const { key: field } = attribute;
    if (attribute.type === 'number') return { field, [attribute.filter === 'atLeast' ? 'min' : 'max']: Number(value) };
    if (attribute.type !== 'text') return facetTerm(field, value);
    return allOf(termsIn(String(value)).map((term) => textAttributeQuery(field, keysOf(term))));
}

/** The terms that a listing must have, all of them. */
export function requiredTerms({ ownerId, category, subcategory, unit, condition, withPhotos, kind }: Filters) {
    return [
        ownerId && sellerTerm(ownerId),
        category && (subcategory ? filedTerm({ category, slug: subcategory }) : facetTerm('category', category)),
        unit && facetTerm('unit', unit),
        condition !== 'any' && condition && facetTerm('condition', condition),
        withPhotos && facetTerm('photos'),
        kind && facetTerm('kind', kind),
    ].filter((term) => typeof term === 'string');
}

/** The filters that bitmaps answer. */
export function facetsQuery(filters: Filters): Query {
    const { category, subcategory, states, verified } = filters;
    const parts: Query[] = requiredTerms(filters);
    if (subcategory && !category) {
        parts.push(anyOf(SUBCATEGORIES.filter(({ slug }) => slug === subcategory).map(filedTerm)));
    }
    if (states?.length) parts.push(anyOf(states.map((state) => facetTerm('state', state))));
    if (verified) parts.push(VERIFIED);
    for (const [key, value] of Object.entries(filters)) {
        const attribute = ATTRIBUTES_BY_KEY.get(key);
        if (attribute && value !== undefined && value !== false)
            parts.push(attributeQuery(attribute, value as AttributeValue));
    }
    return allOf(parts);
}

export function pointOf(near: string | undefined): Point | undefined {
    return near === undefined ? undefined : locate(near.slice(0, 3) as StateCode, near.slice(4));
}

/** The filters that look at each listing, and so come last. */
function rangesQuery(index: SearchIndex, { priceMin, priceMax, near, radiusKm }: Filters): Query {
    const parts: Query[] = [];
    if ((priceMin ?? priceMax) !== undefined) parts.push({ measure: index.price, min: priceMin, max: priceMax });
    const origin = radiusKm === undefined ? undefined : pointOf(near);
    if (origin) parts.push({ measure: index.distanceFrom(origin), max: radiusKm });
    return allOf(parts);
}

/** A minimum order counts in its listing's unit, so it says nothing of an amount in another. */
function acceptsOrder({ quantity, quantityUnit }: Understood): Query {
    if (quantity === undefined || !quantityUnit) return allOf([]);
    const units = quantityUnit === 'piece' ? ['piece', 'service'] : [quantityUnit];
    const asksMore = { field: 'minimumOrder', min: quantity + SMALLEST_AMOUNT };
    return not(allOf([asksMore, anyOf(units.map((unit) => facetTerm('unit', unit)))]));
}

/** Both the filters and those that were read from the words. */
export function filtersQuery(index: SearchIndex, filters: Filters, { understood }: SearchText): Query {
    return allOf([
        facetsQuery(filters),
        facetsQuery(understood),
        acceptsOrder(understood),
        rangesQuery(index, filters),
        rangesQuery(index, understood),
    ]);
}

export const searchQuery = (index: SearchIndex, filters: Filters, text: SearchText): Query =>
    allOf([wordsQuery(text), filtersQuery(index, filters, text)]);

/** Fills in a member's own place where a search needs one, and refuses a search whose place cannot be found. */
export async function withOrigin<Search extends Filters>({ db }: Context, memberId: string | null, search: Search) {
    if (search.radiusKm === undefined && search.sort !== 'nearest') return search;
    let { near } = search;
    if (!near && memberId) {
        const own = await db
            .selectFrom('users')
            .select(['state', 'municipality'])
            .where('id', '=', memberId)
            .executeTakeFirst();
        if (own?.state) near = `${own.state}:${own.municipality}`;
    }
    if (!pointOf(near)) throw new Failure('place_needed', { field: 'near' });
    return { ...search, near };
}
