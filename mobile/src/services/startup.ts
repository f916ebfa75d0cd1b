import { restoreStores } from '../stores/restoreAtStart';
import { prefetchHome } from './browse/queries';
import { watchConnectivity } from './connectivity';
import { restoreTokens } from './credentials';
import { watchInstallOffers } from './homeScreen';
import { keepQueries, restoreQueries } from './offlineCache';
import { keepReportingSignOuts } from './signOuts';

let starting: Promise<void> | undefined;

async function start(): Promise<void> {
    watchConnectivity();
    watchInstallOffers();
    await Promise.allSettled([restoreQueries(), restoreStores().then(restoreTokens)]);
    keepQueries();
    prefetchHome();
    keepReportingSignOuts();
}

/** Reads what the device kept, once, and asks for Home's listings. Needs no connection. */
export const startUp = () => (starting ??= start());
