import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
    type PersistQueryClientOptions,
    type PersistedClient,
    persistQueryClientRestore,
    persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { onSignOut } from '../stores/session';
import { CACHE_LIFE_MS, isPaged, queryClient } from './queryClient';

const MAX_QUERIES = 60;

const firstPage = (data: unknown) =>
    isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** Keeps the latest queries, each with its first page and without the failure of its last reload. */
function serialize(client: PersistedClient): string {
    const queries = [...client.clientState.queries]
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(0, MAX_QUERIES)
        .map(({ state, ...query }) => ({
            ...query,
            state: { ...state, data: firstPage(state.data), status: 'success', error: null, fetchFailureReason: null },
        }));
    return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize });

onSignOut(() => void persister.removeClient());

export const offlineCache: PersistQueryClientOptions = {
    queryClient,
    persister,
    maxAge: CACHE_LIFE_MS,
    // Change it when the shape of a kept reply changes.
    buster: '2',
    dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined },
};

/** It fails on what cannot be read, and drops it. */
export const restoreQueries = () => persistQueryClientRestore(offlineCache);

/** Only once they are restored, or it would write over them. */
export const keepQueries = () => void persistQueryClientSubscribe(offlineCache);
