import { IsRestoringProvider, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { AppFrame } from './components/frame/AppFrame';
import { ErrorBoundary } from './components/frame/ErrorBoundary';
import { ToastHost } from './components/frame/ToastHost';
import { InterestHost } from './components/interest/InterestHost';
import { ConfirmHost } from './components/kit/Dialog';
import { SheetProvider } from './components/kit/sheet/SheetProvider';
import { useFirstFrameDrawn } from './hooks/useFirstFrameDrawn';
import { useStartup } from './hooks/useStartup';
import { useLanguage } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { RootNavigator } from './navigation/RootNavigator';
import { SideNavigation } from './navigation/SideNavigation';
import { queryClient } from './services/queryClient';
import { reloadUser } from './services/session';
import { useUser } from './stores/session';

void preventAutoHideAsync();
// On the web too, so that the tabs behind the current one are out of the keyboard's reach.
enableScreens();

/** The first frame shows what the device kept. Queries are held back until it has been drawn. */
function QueriesAfterFirstFrame({ children }: { children: ReactNode }) {
    return <IsRestoringProvider value={!useFirstFrameDrawn()}>{children}</IsRestoringProvider>;
}

const Interest = () => useFirstFrameDrawn() && <InterestHost />;
const Messages = () =>
    useFirstFrameDrawn() && (
        <>
            <ToastHost />
            <ConfirmHost />
        </>
    );

function Upkeep() {
    const userId = useUser()?.id;
    const language = useLanguage();
    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.lang = language;
    }, [language]);
    // Keeps the saved account current: on start, on reconnecting and on coming back to the app.
    useQuery({ queryKey: ['me', userId], queryFn: reloadUser, enabled: Boolean(userId) });
    return null;
}

const Started = () => (
    <QueryClientProvider client={queryClient}>
        <AppNavigation>
            <QueriesAfterFirstFrame>
                <Upkeep />
                <SheetProvider>
                    <AppFrame side={<SideNavigation />}>
                        <RootNavigator />
                        <Interest />
                    </AppFrame>
                </SheetProvider>
                <Messages />
            </QueriesAfterFirstFrame>
        </AppNavigation>
    </QueryClientProvider>
);

const WhenStarted = () => useStartup() && <Started />;

export function App() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary>
                <WhenStarted />
            </ErrorBoundary>
        </SafeAreaProvider>
    );
}
