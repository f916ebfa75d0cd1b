import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FONT_FILES } from '../constants/typography';
import { useLanguage } from '../i18n';
import { watchConnectivity } from '../services/connectivity';
import { restoreTokens } from '../services/credentials';
import { reloadUser } from '../services/session';
import { storesRestored } from '../stores/persistedStore';
import { useUser } from '../stores/session';

const ON_WEB = Platform.OS === 'web';

/** Reads what the device kept, and answers whether the first screen can show. Needs no connection. */
export function useStartup(): boolean {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [restored, setRestored] = useState(false);
    const userId = useUser()?.id;
    const language = useLanguage();

    useEffect(() => {
        watchConnectivity();
        void storesRestored()
            .then(restoreTokens)
            .finally(() => setRestored(true));
    }, []);

    useEffect(() => {
        if (ON_WEB) document.documentElement.lang = language;
    }, [language]);

    // Keeps the saved account current: on start, on reconnecting and on coming back to the app.
    useQuery({ queryKey: ['me', userId], queryFn: reloadUser, enabled: restored && Boolean(userId) });

    return restored && (ON_WEB || fontsLoaded || Boolean(fontError));
}
