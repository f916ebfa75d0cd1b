import {
    type ReplyOf,
    SUBCATEGORIES,
    type api,
    foldText,
    searchSubcategories,
    tradeLexicon,
    wordKey,
} from '@mercado-textil/domain';
import type { Context } from '../../context';
import { findListedWords } from './reading/listedWords';
import { respell } from './reading/searchText';
import { completionsOf, nearestWord } from './reading/spelling';
import { lexicon } from './vocabulary/lexicon';

const MOST_QUERIES = 6;
const MOST_SUBCATEGORIES = 3;
const SHORTEST_LOOKUP = 3;

/** The catalog's terms, each subcategory's main ones first. */
const PHRASES = SUBCATEGORIES.flatMap(({ terms }) =>
    terms.map((term, position) => ({ position, text: term.toLowerCase(), folded: foldText(term) })),
).sort((one, other) => one.position - other.position);

async function completeLastWord({ db }: Context, viewer: string | null, text: string): Promise<string[]> {
    const [, before = '', last = ''] = /^(.*?)(\p{L}*)$/u.exec(text) ?? [];
    const start = foldText(last);
    if (!start) return [];

    const listed = start.length >= SHORTEST_LOOKUP ? await findListedWords(db, viewer, [start], start) : [];
    const known = completionsOf(start, listed);
    const isTrade = (word: { folded: string }) => tradeLexicon().has(word.folded);
    const words = [...known.filter(isTrade), ...known.filter((word) => !isTrade(word))];
    const nearest = words.length === 0 && !lexicon.has(start) ? nearestWord(start) : undefined;
    return (nearest ? [nearest] : words).map((word) => before + word.spelling);
}

export async function suggest(
    context: Context,
    viewer: string | null,
    typed: string,
): Promise<ReplyOf<typeof api.suggestions>> {
    const text = respell(typed).toLowerCase();
    const folded = foldText(text);
    if (!folded) return { queries: [], subcategories: [] };

    const phrases = PHRASES.filter((phrase) => phrase.folded.startsWith(folded)).map((phrase) => phrase.text);
    const queries = new Map<string, string>();
    for (const query of [...phrases, ...(await completeLastWord(context, viewer, text))]) {
        // A word and its plural are one search.
        const key = wordKey(foldText(query));
        if (!queries.has(key)) queries.set(key, query);
    }
    const [likeliest = text] = queries.values();
    return {
        queries: [...queries.values()].slice(0, MOST_QUERIES),
        subcategories: [...new Set([...searchSubcategories(likeliest), ...searchSubcategories(text)])]
            .slice(0, MOST_SUBCATEGORIES)
            .map(({ category, slug }) => ({ category, slug })),
    };
}
