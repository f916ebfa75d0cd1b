import { APP_NAME } from '@mercado-textil/domain';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';
import { keepAppOnDevice } from '../services/appCode';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { ALL_SCREENS } from './registry';
import { forgetAbandonedSignIn } from './signInFlow';

// Late enough to leave a slow connection to the first listings.
const PRELOAD_AFTER_MS = 1500;
const DOCUMENT_TITLE = { formatter: (options?: { title?: string }) => options?.title ?? APP_NAME };

async function preloadScreens() {
    await keepAppOnDevice();
    for (const { preload, screen } of Object.values(ALL_SCREENS)) if (preload) screen.preload?.();
}

function handleReady() {
    hideSplash();
    setTimeout(preloadScreens, PRELOAD_AFTER_MS);
}

export function AppNavigation({ children }: { children: ReactNode }) {
    const { scheme, colors } = useTheme();
    const theme = useMemo(() => {
        const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
        return {
            ...base,
            colors: { ...base.colors, primary: colors.brand, background: colors.page, card: colors.surface },
        };
    }, [scheme, colors]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={linking}
            documentTitle={DOCUMENT_TITLE}
            onReady={handleReady}
            onStateChange={forgetAbandonedSignIn}
        >
            {children}
        </NavigationContainer>
    );
}
