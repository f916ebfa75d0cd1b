import { type SearchFilters, foldText } from '@mercado-textil/domain';
import { facetsQuery, filtersQuery, lacks, meets, searchQuery } from './criteria';
import type { Finder } from './finder';
import { allOf } from './index/query';
import { ZONES } from './index/terms';
import { readSearchText } from './reading/searchText';
import type { Need, SearchText } from './reading/types';

interface Fallback {
    q: string;
    dropped: string[];
}

/** Keeps each word in turn that still leaves something to find, starting from the one that names the thing. */
function nearestWords(finder: Finder, filters: SearchFilters, text: SearchText, needs: Need[]): Need[] {
    let docs = finder.select(allOf([facetsQuery(filters), ...text.without.map(lacks)]));
    const kept = new Set<Need>();
    for (const need of needs.toSorted((one, other) => Number(other.isSubject) - Number(one.isSubject))) {
        const narrowed = finder.select(meets(need, ZONES), docs);
        if (finder.select(filtersQuery(finder.index, filters, text), narrowed).isEmpty) continue;
        docs = narrowed;
        kept.add(need);
    }
    return needs.filter((need) => kept.has(need));
}

/** For words that find nothing: the most of them that find something under the same filters. */
export function fallbackFor(finder: Finder, filters: SearchFilters, text: SearchText): Fallback | undefined {
    const finds = (q: string) => !finder.select(searchQuery(finder.index, filters, readSearchText(q, finder))).isEmpty;
    const part = text.parts.find(({ q }) => q && finds(q));
    if (part) return { q: part.q, dropped: [part.text] };

    const needs = text.sides[0]?.needs ?? [];
    if (needs.length < 2) return undefined;
    const kept = nearestWords(finder, filters, text, needs);
    if (kept.length === 0) return undefined;
    const typed = new Map((text.corrected ?? filters.q)?.match(/\p{L}+/gu)?.map((word) => [foldText(word), word]));
    const asTyped = (need: Need) => need.text.replace(/\p{L}+/gu, (word) => typed.get(word) ?? word);
    return {
        q: [...kept.map(asTyped), ...text.parts.filter(({ filters }) => !filters.either).map((part) => part.text)].join(
            ' ',
        ),
        dropped: needs.filter((need) => !kept.includes(need)).map(asTyped),
    };
}
