import { type SearchFilters, foldText, replaceWords, soundKey, tokenize } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import type { Context } from '../../context';
import { FIRST_ID } from '../paging';
import { requiredTerms } from './criteria';
import { SPELLING, facetTerm } from './index/terms';
import { vocabularyVersion } from './index/version';
import { type ListedWords, type Need, isUnknown, needsOf, respell, unfinishedWord } from './reading/searchText';
import { nearestWord } from './reading/spelling';

// A saved search is filed under anchors, of which any listing that it could find has at least one. They only pick the
// searches worth running for a new listing: the search itself decides.

const BATCH = 1000;
const NOTHING_LISTED: ListedWords = { hasWord: () => false, wordsStartingWith: () => [], wordsSounding: () => [] };

/** A typo or a completion keeps one end of a word as it was. */
const endsOf = (word: string) => [`<${soundKey(word).slice(0, 2)}`, `>${soundKey(word).slice(-2)}`];

/** General words and numbers are in too many listings to be good anchors. */
function mostTelling(needs: Need[]): string[] {
    const keys = needs.map(({ ways }) => ways.flat());
    return keys.find((need) => !need.some((key) => /^[\d~^]/.test(key))) ?? keys[0] ?? [];
}

function anchorsOf(filters: SearchFilters): string[] {
    const text = respell(filters.q ?? '');
    const tokens = tokenize(text);
    const start = unfinishedWord(tokens);
    const unknown = tokens.filter(isUnknown).map((token) => token.text);

    // How an unknown or unfinished word is read depends on the listings of the day, so each reading is anchored.
    const corrected = replaceWords(text, (word) => (unknown.includes(word) ? nearestWord(word)?.spelling : undefined));
    const open = [...unknown.slice(0, 1), ...(start ? [start] : [])].flatMap(endsOf);
    const words = [...[text, corrected].flatMap((one) => mostTelling(needsOf(one, NOTHING_LISTED))), ...open];
    return words.length > 0 ? [...new Set(words)] : requiredTerms(filters).slice(0, 1);
}

/** The anchors of a listing that has these terms. A word's term is the digit of its zone and then its key. */
export const anchorsIn = (terms: string[]) =>
    terms.flatMap((term) => {
        if (term.startsWith(facetTerm(SPELLING))) return endsOf(foldText(term.slice(facetTerm(SPELLING).length)));
        return term.replace(/^\d/, '');
    });

export async function writeAnchors(db: Database, searches: { id: string; filters: SearchFilters }[]): Promise<void> {
    const rows = searches.map(({ id, filters }) => ({
        id,
        anchors: anchorsOf(filters),
        facets: requiredTerms(filters),
    }));
    await sql`
        insert into search_anchors
        select id, ${vocabularyVersion()}, anchors, facets
        from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as search (id uuid, anchors text[], facets text[]),
            lateral (select from saved_searches where saved_searches.id = search.id for key share) saved
        on conflict (saved_search_id) do update
            set vocabulary = excluded.vocabulary, anchors = excluded.anchors, facets = excluded.facets`.execute(db);
}

/** Files again the saved searches that were filed under another vocabulary, or never. */
export async function refreshAnchors({ db }: Context): Promise<void> {
    for (let after: string | undefined = FIRST_ID; after;) {
        const searches: { id: string; filters: SearchFilters }[] = await db
            .selectFrom('savedSearches')
            .leftJoin('searchAnchors', 'savedSearchId', 'id')
            .select(['id', 'filters'])
            .where('id', '>', after)
            .where('vocabulary', 'is distinct from', vocabularyVersion())
            .orderBy('id')
            .limit(BATCH)
            .execute();
        await writeAnchors(db, searches);
        after = searches.at(-1)?.id;
    }
}
