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
import type { Grounded } from './freshness/grounds';
import { NONE_LISTED, findListedWords } from './reading/listedWords';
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

async function completeLastWord({ db }: Context, viewer: string | null, text: string) {
    const [, before = '', last = ''] = /^(.*?)(\p{L}*)$/u.exec(text) ?? [];
    const start = foldText(last);
    if (!start) return { completed: [], lookups: [] };

    const listed = start.length >= SHORTEST_LOOKUP ? await findListedWords(db, viewer, [start], start) : NONE_LISTED;
    const known = completionsOf(start, listed.words);
    const isTrade = (word: { folded: string }) => tradeLexicon().has(word.folded);
    const words = [...known.filter(isTrade), ...known.filter((word) => !isTrade(word))];
    const nearest = words.length === 0 && !lexicon.has(start) ? nearestWord(start) : undefined;
    return { completed: (nearest ? [nearest] : words).map((word) => before + word.spelling), lookups: listed.lookups };
}

export async function suggest(
    context: Context,
    viewer: string | null,
    typed: string,
): Promise<Grounded<ReplyOf<typeof api.suggestions>>> {
    const text = respell(typed).toLowerCase();
    const folded = foldText(text);
    const { completed, lookups } = await completeLastWord(context, viewer, text);
    const grounds = { lookups, reaches: [], listings: [] };
    if (!folded) return { reply: { queries: [], subcategories: [] }, grounds };

    const phrases = PHRASES.filter((phrase) => phrase.folded.startsWith(folded)).map((phrase) => phrase.text);
    const queries = new Map<string, string>();
    for (const query of [...phrases, ...completed]) {
        // A word and its plural are one search.
        const key = wordKey(foldText(query));
        if (!queries.has(key)) queries.set(key, query);
    }
    const [likeliest = text] = queries.values();
    const reply = {
        queries: [...queries.values()].slice(0, MOST_QUERIES),
        subcategories: [...new Set([...searchSubcategories(likeliest), ...searchSubcategories(text)])]
            .slice(0, MOST_SUBCATEGORIES)
            .map(({ category, slug }) => ({ category, slug })),
    };
    return { reply, grounds };
}
