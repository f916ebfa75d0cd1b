import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import { onSignOut } from '../stores/session';
import { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
    interface Register {
        /** `persist` keeps a query on the device, to be shown offline and on the next start. */
        queryMeta: { persist?: boolean };
    }
}

export const CACHE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

const MAX_PAGES_RELOADED = 5;

export const isPaged = (data: unknown): data is InfiniteData<unknown> =>
    typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

/** A reload fetches every loaded page again, which deep in a list would waste prepaid data unless asked for. */
export const cheapToReload = (data: unknown) => !isPaged(data) || data.pages.length <= MAX_PAGES_RELOADED;

// After a timeout the user has waited enough, and gets the retry button.
const worthRetrying = (error: Error) => error instanceof ApiError && error.transient && error.kind !== 'timeout';

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            gcTime: CACHE_LIFE_MS,
            retry: (failures, error) => failures < 1 && worthRetrying(error),
            refetchOnWindowFocus: ({ state }) => cheapToReload(state.data),
            refetchOnReconnect: ({ state }) => cheapToReload(state.data),
        },
        // A change made offline fails at once instead of waiting unseen.
        mutations: { networkMode: 'always' },
    },
});

onSignOut(() => {
    queryClient.getMutationCache().clear();
    queryClient.removeQueries({ type: 'inactive', predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.resetQueries();
});
