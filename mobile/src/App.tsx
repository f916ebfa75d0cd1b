import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { AppFrame } from './components/AppFrame';
import { ConfirmHost } from './components/Dialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { InterestHost } from './components/interest/InterestHost';
import { SheetProvider } from './components/sheet/SheetProvider';
import { ToastHost } from './components/ToastHost';
import { useStartup } from './hooks/useStartup';
import { AppNavigation } from './navigation/AppNavigation';
import { RootNavigator } from './navigation/RootNavigator';
import { offlineCache } from './services/offlineCache';
import { queryClient } from './services/queryClient';

void preventAutoHideAsync();
// On the web too, so that the tabs behind the current one are out of the keyboard's reach.
enableScreens();

function Started() {
    if (!useStartup()) return null;
    return (
        <AppNavigation>
            <SheetProvider>
                <AppFrame>
                    <RootNavigator />
                    <InterestHost />
                </AppFrame>
            </SheetProvider>
            <ToastHost />
            <ConfirmHost />
        </AppNavigation>
    );
}

export function App() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
                <ErrorBoundary>
                    <Started />
                </ErrorBoundary>
            </PersistQueryClientProvider>
        </SafeAreaProvider>
    );
}
