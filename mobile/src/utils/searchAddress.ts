import type { Attribute, SearchFilters } from '@mercado-textil/domain';
import { PRICE_PLACES } from '@mercado-textil/domain/amounts';
import { NEAR_MAX, RADIUS_KM_MAX, SEARCH_TEXT_MAX, SORTS } from '@mercado-textil/domain/api/searchLimits';
import { findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { ATTRIBUTES, ATTRIBUTE_TEXT_MAX } from '@mercado-textil/domain/listing/attributes';
import { CATEGORIES, KINDS, UNITS } from '@mercado-textil/domain/listing/terms';
import { STATE_CODES } from '@mercado-textil/domain/states';
import { cleanLine, cutText } from '@mercado-textil/domain/text';
import { NO_FILTERS, canonicalSearch } from './searchFilters';

/** A search as the query of Home's address, under the names that `GET /listings` uses. */
type SearchParams = Partial<Record<keyof SearchFilters, string>>;

type Reader = (text: string) => unknown;

const oneOf = (values: readonly string[]) => (text: string) => values.find((value) => value === text);
const line = (max: number) => (text: string) => cutText(cleanLine(text), max);
const flag = (text: string) => text === 'true';
const amount = (places: number) => (text: string) =>
    /^\d{1,9}(\.\d+)?$/.test(text) && (text.split('.')[1] ?? '').length <= places ? Number(text) : undefined;

function place(text: string): string | undefined {
    const near = line(NEAR_MAX)(text);
    return STATE_CODES.some((code) => near.startsWith(`${code}:`) && near !== `${code}:`) ? near : undefined;
}

function attributeReader(attribute: Attribute): Reader {
    if (attribute.type === 'choice') return oneOf(attribute.options.map(({ value }) => value));
    if (attribute.type === 'number') return amount(attribute.places);
    return attribute.type === 'text' ? line(ATTRIBUTE_TEXT_MAX) : flag;
}

// The API's schema would do this, but it would bring zod into Home's download.
const READERS: Record<string, Reader> = {
    q: line(SEARCH_TEXT_MAX),
    kind: oneOf(KINDS),
    category: oneOf(CATEGORIES),
    subcategory: line(ATTRIBUTE_TEXT_MAX),
    condition: oneOf(['new', 'used']),
    priceMin: amount(PRICE_PLACES),
    priceMax: amount(PRICE_PLACES),
    unit: oneOf(UNITS),
    states: (text) => STATE_CODES.filter((code) => text.split(',').includes(code)),
    near: place,
    radiusKm: (text) => (Number(text) <= RADIUS_KM_MAX ? amount(0)(text) : undefined),
    verified: flag,
    withPhotos: flag,
    sort: oneOf(SORTS),
    ...Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute.key, attributeReader(attribute)])),
};

export const SEARCH_PARAMS = Object.keys(READERS) as (keyof SearchFilters)[];

/** Equal searches give equal parameters, in the same order. The front page has none. */
export const toParams = (filters: SearchFilters): SearchParams =>
    Object.fromEntries(
        SEARCH_PARAMS.filter((key) => filters[key] !== undefined && filters[key] !== NO_FILTERS[key]).map((key) => [
            key,
            String(filters[key]),
        ]),
    );

/** Leaves out whatever makes no sense, so that a damaged link still opens. */
export function fromParams(params: Record<string, unknown> = {}): SearchFilters {
    const fields = Object.entries(READERS).map(([key, read]) => {
        const text = params[key];
        return [key, typeof text === 'string' ? read(text) : undefined];
    });
    const filters: Partial<SearchFilters> = Object.fromEntries(fields);
    const { kind = NO_FILTERS.kind, category, subcategory, priceMin = 0, priceMax = Infinity } = filters;
    return canonicalSearch({
        ...filters,
        kind,
        subcategory: category && subcategory && findSubcategory(category, subcategory)?.slug,
        priceMin: priceMin > priceMax ? undefined : filters.priceMin,
    });
}
