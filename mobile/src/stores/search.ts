import type { SearchFilters, Subcategory } from '@mercado-textil/domain';
import { SEARCH_TEXT_MAX } from '@mercado-textil/domain/api/searchLimits';
import { cleanLine, cutText, foldText } from '@mercado-textil/domain/text';
import { create } from 'zustand';
import { pick } from '../utils/pick';
import { NO_FILTERS, sharesWord, canonicalSearch, withChanges } from '../utils/searchFilters';
import { keepSearch, keptSearch } from './keptSearch';
import { currentOrigin } from './origin';
import { isText, persistedStore } from './persistedStore';
import { onSignOut } from './session';

const MAX_RECENT = 8;

/** What Home shows. It outlives a browser's reload but not a new start, which would open behind a forgotten filter. */
export const useSearch = create<SearchFilters>(() => canonicalSearch(keptSearch() ?? NO_FILTERS));
useSearch.subscribe(keepSearch);

interface DroppedFilters {
    /** The search before the filters were dropped. */
    before?: SearchFilters;
    fields: (keyof SearchFilters)[];
    /** False when they cannot apply to the new search, as a brand to fabrics. */
    canRestore: boolean;
}

const NONE_DROPPED: DroppedFilters = { fields: [], canRestore: false };

/** The filters that the last change removed without being asked to. Home names them. */
export const useDroppedFilters = create<DroppedFilters>(() => NONE_DROPPED);

/** Shows exactly this search, as when an address is opened. */
export function showSearch(filters: SearchFilters): void {
    useDroppedFilters.setState(NONE_DROPPED, true);
    useSearch.setState(canonicalSearch(filters), true);
}

/** A search by distance carries its place, so that it means the same when it is saved or shared. */
export const setSearch = (filters: SearchFilters) => showSearch({ ...filters, near: filters.near ?? currentOrigin() });

/** Moves to `next`, and records the filters that it lacks although `asked` does not mention them. */
function replaceSearch(next: SearchFilters, asked: Partial<SearchFilters>): void {
    const before = useSearch.getState();
    setSearch(next);
    const after = useSearch.getState();
    // Everyone expects a subcategory to go with its category.
    const expected = ['q', 'sort', 'near', ...Object.keys(asked), 'category' in asked && 'subcategory'];
    const fields = (Object.keys(before) as DroppedFilters['fields']).filter(
        (field) => !(field in after) && !expected.includes(field),
    );
    if (fields.length === 0) return;
    const restored = withChanges(after, pick(before, fields));
    useDroppedFilters.setState({ before, fields, canRestore: fields.every((field) => field in restored) });
}

export const changeSearch = (changes: Partial<SearchFilters>) =>
    replaceSearch(withChanges(useSearch.getState(), changes), changes);

/** Starts afresh with only these filters. */
export const startSearch = (filters: SearchFilters) => replaceSearch(filters, filters);

export function undoDrop(): void {
    const { before, fields } = useDroppedFilters.getState();
    if (before) changeSearch({ near: before.near, ...pick(before, fields) });
}

/** Back to every listing of the kind on view. */
export const endSearch = () => setSearch({ kind: useSearch.getState().kind });

export const useRecentSearches = persistedStore('recentSearches', {
    texts: (stored) => (Array.isArray(stored) ? stored.filter(isText) : []),
});

const recentExcept = (text: string) =>
    useRecentSearches.getState().texts.filter((other) => foldText(other) !== foldText(text));

export const forgetSearch = (text: string) => void useRecentSearches.setState({ texts: recentExcept(text) });
export const forgetSearches = () => void useRecentSearches.setState({ texts: [] });

/** The category, price and brand chosen for a machine would hide the fabric searched for next. */
function keptFor(words: string): SearchFilters {
    const filters = useSearch.getState();
    if (!filters.q || !words || sharesWord(filters.q, words)) return filters;
    const { kind, states, near, radiusKm, verified, withPhotos, givesInvoice, sort } = filters;
    return { kind, states, near, radiusKm, verified, withPhotos, givesInvoice, sort };
}

/** A subcategory that was suggested for `typed` takes the place of the words. */
export function searchIn({ category, slug }: Subcategory, typed: string): void {
    const changes = { q: undefined, category, subcategory: slug };
    replaceSearch(withChanges(keptFor(typed), changes), changes);
}

export function searchFor(typed: string): void {
    const q = cutText(cleanLine(typed), SEARCH_TEXT_MAX);
    replaceSearch({ ...keptFor(q), q }, { q });
    if (q) void useRecentSearches.setState({ texts: [q, ...recentExcept(q)].slice(0, MAX_RECENT) });
}

onSignOut(() => {
    setSearch(NO_FILTERS);
    forgetSearches();
});
