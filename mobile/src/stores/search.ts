import { SEARCH_TEXT_MAX, type SearchFilters, cleanLine, cutText, foldText } from '@mercado-textil/domain';
import { z } from 'zod';
import { create } from 'zustand';
import { NO_FILTERS, tidy, withChanges } from '../services/browse/filters';
import { persistedStore } from './persistedStore';
import { onSignOut } from './session';

const MAX_RECENT = 8;

/** What Home shows. It is not kept, so that the app never starts behind a forgotten filter. */
export const useSearch = create<SearchFilters>(() => NO_FILTERS);

export const setSearch = (filters: SearchFilters) => useSearch.setState(tidy(filters), true);

export const changeSearch = (changes: Partial<SearchFilters>) => setSearch(withChanges(useSearch.getState(), changes));

export const useRecentSearches = persistedStore('recentSearches', z.object({ texts: z.array(z.string()).catch([]) }));

const recentExcept = (text: string) =>
    useRecentSearches.getState().texts.filter((other) => foldText(other) !== foldText(text));

export const forgetSearch = (text: string) => void useRecentSearches.setState({ texts: recentExcept(text) });
export const forgetSearches = () => void useRecentSearches.setState({ texts: [] });

/** New words look in every category, since the one chosen for the last search would hide their results. */
export function searchFor(typed: string): void {
    const q = cutText(cleanLine(typed), SEARCH_TEXT_MAX);
    const isNew = q !== '' && q !== useSearch.getState().q;
    changeSearch(isNew ? { q, category: undefined } : { q });
    if (q) void useRecentSearches.setState({ texts: [q, ...recentExcept(q)].slice(0, MAX_RECENT) });
}

onSignOut(() => {
    setSearch(NO_FILTERS);
    forgetSearches();
});
