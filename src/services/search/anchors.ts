import { type SearchFilters, foldText, soundKey } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import type { Context } from '../../context';
import { mapPaced } from '../pacing';
import { FIRST_ID } from '../paging';
import { requiredTerms } from './criteria';
import { SPELLING, facetTerm } from './index/terms';
import { vocabularyVersion } from './index/version';
import { readSearchText } from './reading/searchText';
import type { Synonyms } from './reading/synonyms';
import { NOTHING_LISTED, type Need } from './reading/types';

// A saved search is filed under anchors, of which any listing that it could find has at least one. They only pick the
// searches worth running for a new listing: the search itself decides.

const BATCH = 1000;
const ALL_LISTED = { ...NOTHING_LISTED, hasWord: (word: string) => !/^\d/.test(word) };

/** A typo, a completion or a compound keeps one end of a word as it was. */
const endsOf = (word: string) => [`<${soundKey(word).slice(0, 2)}`, `>${soundKey(word).slice(-2)}`];

/** General words and numbers are in too many listings to be good anchors. */
const isCommon = ({ ways }: Need) => ways.flat().some((key) => /^[\d~^]/.test(key));

/** How a word that the vocabulary lacks is read depends on the listings of the day, so both readings are anchored. */
const readingsOf = (q?: string) => [NOTHING_LISTED, ALL_LISTED].flatMap((listed) => readSearchText(q, listed).sides);

const anchorsOfNeed = (need: Need) => [...need.ways.flat(), ...endsOf(need.text)];

function anchorsOf(filters: Partial<SearchFilters>): string[] {
    const needs = readingsOf(filters.q).map((side) => side.needs.find((need) => !isCommon(need)) ?? side.needs[0]);
    const anchors = needs.flatMap((need) => (need ? anchorsOfNeed(need) : requiredTerms(filters).slice(0, 1)));
    return [...new Set(anchors)];
}

/** The anchors of a listing that has these terms. A word's term is the digit of its zone and then its key. */
export const anchorsIn = (terms: string[]) =>
    terms.flatMap((term) => {
        if (term.startsWith(facetTerm(SPELLING))) return endsOf(foldText(term.slice(facetTerm(SPELLING).length)));
        return term.replace(/^\d/, '');
    });

const synonymAnchors = new WeakMap<Synonyms, { found: string[]; searched: string[] }[]>();

/**
 * Adds to a listing's anchors those of the words that find it through a synonym. Saved searches therefore need not be
 * filed again when a synonym is added or removed.
 */
export async function withSynonymAnchors(anchors: string[], synonyms: Synonyms): Promise<string[]> {
    const pairs =
        synonymAnchors.get(synonyms) ??
        (await mapPaced(synonyms.all, ({ words, alsoFinds }) => ({
            found: anchorsOf({ q: alsoFinds }),
            searched: readingsOf(words).flatMap(({ needs }) => needs.flatMap(anchorsOfNeed)),
        })));
    synonymAnchors.set(synonyms, pairs);
    const own = new Set(anchors);
    return [...own, ...pairs.flatMap(({ found, searched }) => (found.some((key) => own.has(key)) ? searched : []))];
}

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
