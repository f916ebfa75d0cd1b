import { type SearchFilters, replaceWords, soundKey, tokenize } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import type { toEntry } from './index/entries';
import { facetLexeme, shelvesOf } from './index/lexemes';
import { written } from './index/query';
import { criteriaOf, facetsOf } from './reading/criteria';
import { type Need, isUnknown, needsOf, respell, unfinishedWord } from './reading/searchText';
import { nearestWord } from './reading/spelling';

// A saved search is filed under anchors, of which any listing that it could find has at least one. They only pick the
// searches worth running for a new listing: the search itself decides.

/** A typo or a completion keeps one end of a word as it was. */
const endsOf = (sound: string) => [`<${sound.slice(0, 2)}`, `>${sound.slice(-2)}`];

/** General words and numbers are in too many listings to be good anchors. */
const mostTelling = (needs: Need[]) => needs.find((need) => !need.some((key) => /^[\d~^]/.test(key))) ?? needs[0];

function anchorsOf(filters: SearchFilters): string[] {
    const text = respell(filters.q ?? '');
    const tokens = tokenize(text);
    const start = unfinishedWord(tokens);
    const unknown = tokens.filter(isUnknown).map((token) => token.text);
    const needs = needsOf(text);

    // How an unknown or unfinished word is read depends on the listings of the day, so each reading is anchored.
    const corrected = replaceWords(text, (word) => (unknown.includes(word) ? nearestWord(word)?.spelling : undefined));
    const open = [...unknown.slice(0, 1), ...(start ? [start] : [])].flatMap((word) => endsOf(soundKey(word)));
    const words = [...(mostTelling(needs) ?? []), ...(mostTelling(needsOf(corrected)) ?? []), ...open];
    return [...new Set(words.length > 0 ? words : (facetsOf(filters)[0] ?? [facetLexeme('kind', filters.kind)]))];
}

export const anchorsIn = ({ keys, facets, words }: ReturnType<typeof toEntry>) => [
    ...keys,
    ...facets,
    ...words.flatMap(({ sound }) => endsOf(sound)),
];

export async function writeAnchors(db: Database, searches: { id: string; filters: SearchFilters }[]): Promise<void> {
    const rows = searches.map(({ id, filters }) => ({
        id,
        anchors: anchorsOf(filters),
        facets: written(criteriaOf(filters, []).query, shelvesOf(filters.kind)),
    }));
    await db
        .deleteFrom('searchAnchors')
        .where(sql<boolean>`saved_search_id = any(${searches.map(({ id }) => id)}::uuid[])`)
        .execute();
    await sql`
        insert into search_anchors
        select id, unnest(anchors), facets from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
            as search (id uuid, anchors text[], facets tsquery)`.execute(db);
}
