import { useEffect, useState } from 'react';
import { NO_FILTERS } from '../services/browse/filters';
import { resultsQuery } from '../services/browse/queries';
import { watchConnectivity } from '../services/connectivity';
import { restoreTokens } from '../services/credentials';
import { keepQueries, restoreQueries } from '../services/offlineCache';
import { queryClient } from '../services/queryClient';
import '../stores/kept';
import { storesRestored } from '../stores/persistedStore';
import { useFontsReady } from './useFontsReady';
// It asks the system now, so that the first screen has the answer.
import './useReducedMotion';

async function restore(): Promise<void> {
    const queries = restoreQueries();
    await storesRestored()
        .then(restoreTokens)
        .finally(() => queries);
    // With none kept to show, Home's listings travel while the first screen is drawn.
    const listings = resultsQuery(NO_FILTERS);
    if (!queryClient.getQueryData(listings.queryKey)) void queryClient.prefetchInfiniteQuery(listings);
}

/** Reads what the device kept, and answers whether the first screen can show. Needs no connection. */
export function useStartup(): boolean {
    const fontsReady = useFontsReady();
    const [restored, setRestored] = useState(false);

    useEffect(() => {
        watchConnectivity();
        void restore().finally(() => setRestored(true));
    }, []);
    useEffect(() => (restored ? keepQueries() : undefined), [restored]);

    return restored && fontsReady;
}
