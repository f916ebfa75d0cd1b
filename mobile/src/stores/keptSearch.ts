import type { SearchFilters } from '@mercado-textil/domain';

// Only a browser reloads: see the web twin.
export const keptSearch = (): SearchFilters | undefined => undefined;
export const keepSearch: (filters: SearchFilters) => void = () => undefined;
