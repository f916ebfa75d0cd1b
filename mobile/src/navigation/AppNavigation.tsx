import { APP_NAME } from '@mercado-textil/domain/brand';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';
import { keepAppOnDevice } from '../services/appCode';
import { navigationRef } from '../services/navigation/navigationRef';
import { forgetAbandonedSignIn, returnToSignInOrigin } from '../services/navigation/signInFlow';
import { useSession } from '../stores/session';
import { shieldFromTaps } from '../stores/tapShield';
import { linking } from './linking';
import { ALL_SCREENS } from './registry';
import { startMirroringSearch } from './searchHistory';

// Late enough to leave a slow connection to the first listings.
const PRELOAD_AFTER_MS = 1500;
const DOCUMENT_TITLE = { formatter: (options?: { title?: string }) => options?.title ?? APP_NAME };

async function preloadScreens(isMember: boolean) {
    await keepAppOnDevice();
    for (const { preload, screen } of Object.values(ALL_SCREENS)) {
        if (preload === 'everyone' || (preload === 'members' && isMember)) screen.preload?.();
    }
    if (!isMember) return;
    // If its code cannot be fetched now, the posting screen starts it.
    const posting = await import('./chunks/places').catch(() => undefined);
    posting?.keepUploading();
}

const stackDepth = () => navigationRef.getRootState()?.routes.length;
let depth: number | undefined;

function handleStateChange() {
    forgetAbandonedSignIn();
    // Another screen's buttons are now where the last one's were.
    if (stackDepth() !== depth) shieldFromTaps('bottom');
    depth = stackDepth();
}

function handleReady() {
    returnToSignInOrigin();
    depth = stackDepth();
    hideSplash();
}

export function AppNavigation({ children }: { children: ReactNode }) {
    const { scheme, colors } = useTheme();
    const isMember = useSession(({ user }) => user !== null);
    useEffect(startMirroringSearch, []);
    useEffect(() => {
        const timer = setTimeout(() => void preloadScreens(isMember), PRELOAD_AFTER_MS);
        return () => clearTimeout(timer);
    }, [isMember]);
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
            onStateChange={handleStateChange}
        >
            {children}
        </NavigationContainer>
    );
}
