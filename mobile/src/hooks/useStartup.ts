import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '../i18n';
import { NO_FILTERS } from '../services/browse/filters';
import { resultsQuery } from '../services/browse/queries';
import { watchConnectivity } from '../services/connectivity';
import { restoreTokens } from '../services/credentials';
import { queryClient } from '../services/queryClient';
import { reloadUser } from '../services/session';
import { storesRestored } from '../stores/persistedStore';
import { useUser } from '../stores/session';
import { useFontsReady } from './useFontsReady';

/** Reads what the device kept, and answers whether the first screen can show. Needs no connection. */
export function useStartup(): boolean {
    const fontsReady = useFontsReady();
    const [restored, setRestored] = useState(false);
    const userId = useUser()?.id;
    const language = useLanguage();

    useEffect(() => {
        watchConnectivity();
        void storesRestored()
            .then(restoreTokens)
            // Home's listings travel while the first screen is drawn.
            .then(() => void queryClient.prefetchInfiniteQuery(resultsQuery(NO_FILTERS)))
            .finally(() => setRestored(true));
    }, []);

    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.lang = language;
    }, [language]);

    // Keeps the saved account current: on start, on reconnecting and on coming back to the app.
    useQuery({ queryKey: ['me', userId], queryFn: reloadUser, enabled: restored && Boolean(userId) });

    return restored && fontsReady;
}
