import type { Attribute, Kind, Term } from '@mercado-textil/domain';

// How a listing's words and fields are named in `search_entries.terms`.

/** Where a word stands in a listing, best first. Each word is kept only in its best place. */
export const PLACES = ['title', 'fields', 'purpose', 'description'] as const;
export type Place = (typeof PLACES)[number];

export const wordLexeme = (place: Place, key: string) => `${PLACES.indexOf(place)}${key}`;
export const facetLexeme = (field: string, value: string | number | boolean = '') => `${field}:${value}`;

/** The first letters of a word or digits of a model, for text too short to be completed from a list. */
export const startKey = (start: string) => `^${start}`;
export const LONGEST_START = 2;
export const settingKey = (key: string) => `~${key}`;
export const useKey = (key: string) => `~>${key}`;

/** Those of these places where such a key can stand. Each lexeme of a query costs time, even one that no listing has. */
export function placesOf(key: string, places: readonly Place[]): readonly Place[] {
    if (key.startsWith(useKey(''))) return places.filter((place) => place === 'fields');
    return key.startsWith(settingKey('')) ? places.filter((place) => place === 'title') : places;
}

/** Every key that finds a term. A word with synonyms needs only its concept, while a phrase also keeps its words. */
export function keysOfTerm({ concept, tokens }: Term): string[] {
    const words = concept && tokens.length === 1 ? [] : tokens.map((token) => token.key);
    return [...(concept ? [concept] : []), ...words, ...tokens.flatMap((token) => token.parts)];
}

/** Starts every lexeme of a listing, so that offers, requests and the featured of each have lists of their own. */
export function shelfOf(kind: Kind, featured: boolean): string {
    const letter = kind.charAt(0);
    return featured ? letter.toUpperCase() : letter;
}

export const shelvesOf = (kind: Kind) => [shelfOf(kind, true), shelfOf(kind, false)];

/** Takes a listing's stored lexemes off their shelf. */
export const splitShelf = (stored: string[]) => ({
    shelf: stored[0]?.charAt(0) ?? '',
    lexemes: new Set(stored.map((lexeme) => lexeme.slice(1))),
});

const LOWEST_BAND = 6;
const HIGHEST_BAND = 26;
export const PRICE_BANDS = Array.from({ length: HIGHEST_BAND - LOWEST_BAND + 1 }, (_, at) => LOWEST_BAND + at);
const centavos = (price: number) => Math.round(price * 100);

/** Beyond any price, so that "a convenir" sorts last in both directions. */
const UNPRICED = 1e12;

export const priceRanks = (price: number | null) => ({
    price_asc: price === null ? UNPRICED : centavos(price),
    price_desc: price === null ? UNPRICED : UNPRICED - 1 - centavos(price),
});

/** Prices within a factor of two share a band, which lets the index narrow by price. */
export const priceBand = (price: number) =>
    Math.min(Math.max(centavos(price).toString(2).length, LOWEST_BAND), HIGHEST_BAND);

/** `scope` is a subcategory, a category or empty. Within one, most bands are empty and cost nothing to look at. */
export const bandLexeme = (scope: string, band: number | null) => facetLexeme('price', `${scope}:${band ?? 'none'}`);

const ROUND_AMOUNTS = [1, 1.5, 2, 3, 5, 10, 30, 100, 300, 1000, 3000, 10_000];

/**
 * The round bounds that a numeric attribute's value lies within, loosest first. A listing has them all, and a filter asks
 * for the tightest of its own, which spares it most of the listings that the exact test would turn down.
 */
export function boundLexemes({ key, filter, max }: Extract<Attribute, { type: 'number' }>, value: number): string[] {
    const bounds =
        filter === 'atLeast'
            ? ROUND_AMOUNTS.filter((bound) => bound <= value)
            : ROUND_AMOUNTS.filter((bound) => bound >= value && bound < max).reverse();
    return ['', ...bounds].map((bound) => facetLexeme(key, bound));
}
