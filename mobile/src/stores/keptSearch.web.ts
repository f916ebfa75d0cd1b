import type { SearchFilters } from '@mercado-textil/domain';
import { searchFilters } from '@mercado-textil/domain/api/search.api';

const KEY = 'search';

/** This tab's search before it reloaded, which a cheap phone also does on the way back from WhatsApp. */
export function keptSearch(): SearchFilters | undefined {
    try {
        const kept = sessionStorage.getItem(KEY);
        return kept ? searchFilters.parse(JSON.parse(kept)) : undefined;
    } catch {
        return undefined;
    }
}

export function keepSearch(filters: SearchFilters): void {
    try {
        sessionStorage.setItem(KEY, JSON.stringify(filters));
    } catch {
        // With storage blocked or full, the search still runs.
    }
}
