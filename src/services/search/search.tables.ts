import type { MissedSearch, SearchFilters, SynonymInput } from '@mercado-textil/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** Tables whose names start with `search_` are derived, and hold nothing that a member would lose. */
export interface SearchTables {
    savedSearches: {
        id: Generated<string>;
        userId: string;
        filters: JSONColumnType<SearchFilters>;
        createdAt: Generated<Date>;
    };
    synonyms: SynonymInput & { id: Generated<string>; key: string; createdAt: Generated<Date> };
    searchMisses: MissedSearch & { key: string };
    searchEntries: { listingId: string; stamp: number; terms: string };
    searchAnchors: { savedSearchId: string; vocabulary: number; anchors: string[]; facets: string[] };
}
