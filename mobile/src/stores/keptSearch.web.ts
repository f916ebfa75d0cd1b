import type { SearchFilters } from '@mercado-textil/domain';

// Another version of the app may have other filters, so each reads only what it wrote. scripts/build-web.mjs sets the tag.
const KEY = `search:${document.querySelector<HTMLMetaElement>('meta[name="build"]')?.content}`;

/** This tab's search before it reloaded, which a cheap phone also does on the way back from WhatsApp. */
export function keptSearch(): SearchFilters | undefined {
    try {
        return JSON.parse(sessionStorage.getItem(KEY) ?? 'null') ?? undefined;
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
