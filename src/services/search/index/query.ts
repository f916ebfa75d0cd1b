/** What a listing's lexemes must satisfy. Text stands for having that lexeme. */
export type Query = string | { all: Query[] } | { any: Query[] } | { not: Query };

export const allOf = (queries: Query[]): Query => ({ all: queries });
export const anyOf = (queries: Query[]): Query => ({ any: queries });
export const not = (query: Query): Query => ({ not: query });

/** A tsquery in its text form. It is cast, never parsed as language, so the database's locale plays no part. */
export function written(query: Query, shelves: string[]): string {
    if (typeof query === 'string') {
        const lexeme = query.replace(/['\\]/g, '$&$&');
        return shelves.map((shelf) => `'${shelf}${lexeme}'`).join('|');
    }
    if ('not' in query) return `!(${written(query.not, shelves)})`;
    if ('any' in query) return query.any.map((part) => written(part, shelves)).join('|');
    return query.all.map((part) => `(${written(part, shelves)})`).join('&');
}

export function isMetBy(query: Query, lexemes: ReadonlySet<string>): boolean {
    if (typeof query === 'string') return lexemes.has(query);
    if ('not' in query) return !isMetBy(query.not, lexemes);
    const isMet = (part: Query) => isMetBy(part, lexemes);
    return 'any' in query ? query.any.some(isMet) : query.all.every(isMet);
}

/** How many tsqueries a step of a search has. */
export const PARTS = 4;
/** No listing has this lexeme, as it names no shelf. */
const ANY_LISTING = '!_';

const conditionsOf = (query: Query): Query[] =>
    typeof query === 'object' && 'all' in query ? query.all.flatMap(conditionsOf) : [query];

/** The index leaps between the lists of separate tsqueries, but within one it tests every entry of the shortest. */
export function writtenInParts(query: Query, shelves: string[]): string[] {
    const conditions = conditionsOf(query);
    return Array.from({ length: PARTS }, (_, at) => {
        const part = conditions.slice(at, at === PARTS - 1 ? undefined : at + 1);
        return part.length > 0 ? written(allOf(part), shelves) : ANY_LISTING;
    });
}
