import type { SearchFilters } from '@mercado-textil/domain';
import { WEB_APP_PATH } from '@mercado-textil/domain/brand';
import { fromParams, toParams } from '../utils/searchAddress';

const KEY = 'search';

/**
 * The search in Home's address. On another screen it is this tab's search before it reloaded, which a cheap phone also
 * does on the way back from WhatsApp.
 */
export function keptSearch(): SearchFilters | undefined {
    if (location.pathname === `${WEB_APP_PATH}/inicio`) {
        return fromParams(Object.fromEntries(new URLSearchParams(location.search)));
    }
    try {
        return fromParams(JSON.parse(sessionStorage.getItem(KEY) ?? '{}'));
    } catch {
        return undefined;
    }
}

export function keepSearch(filters: SearchFilters): void {
    try {
        sessionStorage.setItem(KEY, JSON.stringify(toParams(filters)));
    } catch {
        // With storage blocked or full, the search still runs.
    }
}
