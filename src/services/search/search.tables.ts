import type { Category, Kind, SearchFilters } from '@mercado-textil/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** Tables whose names start with `search_` are derived, and hold nothing that a member would lose. */
export interface SearchTables {
    savedSearches: {
        id: Generated<string>;
        userId: string;
        filters: JSONColumnType<SearchFilters>;
        createdAt: Generated<Date>;
    };
    /** The other columns are read and written only by raw SQL. */
    searchEntries: { id: string };
    /** Each listing's words that the vocabulary lacks. */
    searchWords: { listingId: string; key: string; sound: string; spelling: string };
    searchTallies: { kind: Kind; category: Category; subcategory: string; change: number };
    searchAnchors: { savedSearchId: string; anchor: string; facets: string };
    searchVersion: { version: number };
}
