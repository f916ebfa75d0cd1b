import type { SearchFilters } from '@mercado-textil/domain';

export type BrowseParams = {
    Search: undefined;
    Categories: undefined;
    Filters: undefined;
    SavedSearches: undefined;
    Distance: { nearestFirst: true } | undefined;
    /** `search` is the one to run among the business's listings. */
    Poster: { id: string; search?: SearchFilters };
};

export const posterPath = (id: string) => `negocio/${id}`;
