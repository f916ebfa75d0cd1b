import type { SearchFilters } from '@mercado-textil/domain';

// Only a browser reloads the page, so only keptSearch.web.ts does anything.
export const keptSearch = (): SearchFilters | undefined => undefined;
export const keepSearch: (filters: SearchFilters) => void = () => undefined;
