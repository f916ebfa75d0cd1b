import {
    type ReplyOf,
    SUBCATEGORIES,
    type api,
    foldText,
    replaceWords,
    searchSubcategories,
    termsOf,
    tradeLexicon,
    wordKey,
} from '@mercado-textil/domain';
import { type Finder, withFinder } from './finder';
import { nameWords } from './index/searchIndex';
import { SHORTEST_LOOKUP } from './index/spellings';
import { sellerTerm } from './index/terms';
import { soundAlikesIn } from './reading/corrections';
import { completionsOf, nearestWord } from './reading/spelling';
import type { MarketView } from './sync/market.service';
import { lexicon } from './vocabulary/lexicon';

const MOST_QUERIES = 6;
const MOST_SUBCATEGORIES = 3;
const MOST_BUSINESSES = 3;
/** The best names are picked among this many that fit. */
const BUSINESSES_COMPARED = 200;

/** The catalog's terms, each subcategory's main ones first. */
const PHRASES = SUBCATEGORIES.flatMap((subcategory) =>
    termsOf(subcategory).map((term, position) => ({ position, text: term.toLowerCase(), folded: foldText(term) })),
).sort((one, other) => one.position - other.position);

function completeLastWord(finder: Finder, text: string): string[] {
    const [, before = '', last = ''] = /^(.*?)(\p{L}*)$/u.exec(text) ?? [];
    const start = foldText(last);
    if (!start) return [];

    const listed = start.length >= SHORTEST_LOOKUP ? finder.wordsStartingWith(start) : [];
    const known = completionsOf(start, listed);
    const isTrade = (word: { folded: string }) => tradeLexicon().has(word.folded);
    const words = [...known.filter(isTrade), ...known.filter((word) => !isTrade(word))];
    const nearest = words.length === 0 && !lexicon.has(start) ? nearestWord(start) : undefined;
    return (nearest ? [nearest] : words).map((word) => before + word.spelling);
}

/** Sellers with something listed, whose names have words that start with each of the typed ones. */
function businessesNamed(finder: Finder, typed: string) {
    const starts = nameWords(typed);
    const whole = starts.join('');
    if (whole.trim().length < SHORTEST_LOOKUP) return [];
    const named = [];
    for (const seller of finder.index.sellersLike(starts)) {
        const fits = starts.every((start) => seller.words.includes(start));
        const isWanted = fits && (named.length < BUSINESSES_COMPARED || seller.words === whole);
        if (isWanted && finder.isListed(sellerTerm(seller.id))) named.push(seller);
    }
    const rank = ({ words }: { words: string }) => words.length + (words.startsWith(whole) ? 0 : 1000);
    return [...new Set(named)]
        .sort((one, other) => rank(one) - rank(other))
        .slice(0, MOST_BUSINESSES)
        .map(({ id, businessName }) => ({ id, businessName }));
}

export function suggest(view: MarketView, typed: string): ReplyOf<typeof api.suggestions> {
    const alikes = soundAlikesIn(typed);
    const text = replaceWords(typed, (word) => alikes.get(word)).toLowerCase();
    const folded = foldText(text);
    if (!folded) return { queries: [], subcategories: [], businesses: [] };
    const [completed, businesses] = withFinder(
        view,
        (finder) => [completeLastWord(finder, text), businessesNamed(finder, typed)] as const,
    );

    const phrases = PHRASES.filter((phrase) => phrase.folded.startsWith(folded)).map((phrase) => phrase.text);
    const queries = new Map<string, string>();
    for (const query of [...phrases, ...completed]) {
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
        businesses,
    };
}
