import type { SearchFilters, Subcategory } from '@mercado-textil/domain';
import { SEARCH_TEXT_MAX } from '@mercado-textil/domain/api/searchLimits';
import { cleanLine, cutText, foldText } from '@mercado-textil/domain/text';
import { create } from 'zustand';
import { NO_FILTERS, sharesWord, tidy, withChanges } from '../utils/searchFilters';
import { keepSearch, keptSearch } from './keptSearch';
import { isText, persistedStore } from './persistedStore';
import { onSignOut } from './session';

const MAX_RECENT = 8;

/** What Home shows. It outlives a browser's reload but not a new start, which would open behind a forgotten filter. */
export const useSearch = create<SearchFilters>(() => tidy(keptSearch() ?? NO_FILTERS));
useSearch.subscribe(keepSearch);

export const setSearch = (filters: SearchFilters) => useSearch.setState(tidy(filters), true);

export const changeSearch = (changes: Partial<SearchFilters>) => setSearch(withChanges(useSearch.getState(), changes));

/** Back to every listing of the kind on view. */
export const endSearch = () => setSearch({ kind: useSearch.getState().kind });

export const useRecentSearches = persistedStore('recentSearches', {
    texts: (stored) => (Array.isArray(stored) ? stored.filter(isText) : []),
});

const recentExcept = (text: string) =>
    useRecentSearches.getState().texts.filter((other) => foldText(other) !== foldText(text));

export const forgetSearch = (text: string) => void useRecentSearches.setState({ texts: recentExcept(text) });
export const forgetSearches = () => void useRecentSearches.setState({ texts: [] });

/** The price and condition chosen for a machine would hide the fabric searched for next. */
function outdatedBy(words: string): Partial<SearchFilters> {
    const { q } = useSearch.getState();
    if (!q || sharesWord(q, words)) return {};
    return { condition: undefined, priceMin: undefined, priceMax: undefined, unit: undefined };
}

/** A subcategory that was suggested for `typed` takes the place of the words. */
export const searchIn = ({ category, slug }: Subcategory, typed: string) =>
    changeSearch({ ...outdatedBy(typed), q: undefined, category, subcategory: slug });

/** New words look in every category, since the one chosen for the last search would hide their results. */
export function searchFor(typed: string): void {
    const q = cutText(cleanLine(typed), SEARCH_TEXT_MAX);
    const isNew = q !== '' && q !== useSearch.getState().q;
    changeSearch(isNew ? { ...outdatedBy(q), q, category: undefined } : { q });
    if (q) void useRecentSearches.setState({ texts: [q, ...recentExcept(q)].slice(0, MAX_RECENT) });
}

onSignOut(() => {
    setSearch(NO_FILTERS);
    forgetSearches();
});
