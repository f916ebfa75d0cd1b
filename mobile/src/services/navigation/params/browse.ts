export type BrowseParams = {
    Search: undefined;
    Categories: undefined;
    Filters: undefined;
    SavedSearches: undefined;
    Poster: { id: string };
};

export const posterPath = (id: string) => `negocio/${id}`;
