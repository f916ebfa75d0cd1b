import { type Term, synonymGroups, tokenize } from '@mercado-textil/domain';

// How a listing's words and fields are named in the index.

/** Where a word stands in a listing, best first. Each word is kept only in its best zone. */
export const ZONES = ['title', 'fields', 'purpose', 'description'] as const;
export type Zone = (typeof ZONES)[number];

export const wordTerm = (zone: Zone, key: string) => `${ZONES.indexOf(zone)}${key}`;
export const facetTerm = (field: string, value: string | number | boolean = '') => `${field}:${value}`;

export const FEATURED = facetTerm('featured');
export const VERIFIED = facetTerm('verified');
export const sellerTerm = (ownerId: string) => facetTerm('ownerId', ownerId);
/** Some slugs are in two categories. */
export const filedTerm = ({ category, slug }: { category: string; slug: string }) =>
    facetTerm('filed', `${category}/${slug}`);
/** The field of the spellings that the vocabulary lacks. */
export const SPELLING = 'spelling';
/** The fields of brands and colors as they are shown. */
export const LABEL_FIELDS = { brand: 'brandName', color: 'colorName' } as const;

const TALLIED = ['filed', ...Object.values(LABEL_FIELDS)].map((field) => facetTerm(field));
/** Whether refinements count listings by this term. */
export const isTallied = (term: string) => TALLIED.some((start) => term.startsWith(start));

/** The first letters of a word or digits of a model, for text too short to be completed from a list. */
export const startKey = (start: string) => `^${start}`;
export const LONGEST_START = 2;
export const settingKey = (key: string) => `~${key}`;
export const useKey = (key: string) => `~>${key}`;

/** Every key that finds a term. A word with synonyms needs only its concept, while a phrase also keeps its words. */
export function keysOfTerm({ concept, tokens }: Term): string[] {
    const words = concept && tokens.length === 1 ? [] : tokens.map((token) => token.key);
    return [...(concept ? [concept] : []), ...words, ...tokens.flatMap((token) => token.parts)];
}

/** A word with synonyms is indexed as itself only inside one of these phrases. */
const PHRASE_WORDS = new Set(
    synonymGroups()
        .flat()
        .map(tokenize)
        .flatMap((tokens) => (tokens.length > 1 ? tokens.map((token) => token.key) : [])),
);

/** The keys by which a term of a search finds a listing's. */
export function keysOf({ concept, tokens }: Term): string[] {
    const literal = tokens.length === 1 ? tokens.map((token) => token.key) : [];
    return concept ? [concept, ...literal.filter((key) => PHRASE_WORDS.has(key))] : literal;
}
