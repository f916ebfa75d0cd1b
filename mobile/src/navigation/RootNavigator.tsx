import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useState } from 'react';
import { SignInPrompt } from '../components/auth/SignInPrompt';
import { ErrorBoundary } from '../components/frame/ErrorBoundary';
import { Screen } from '../components/kit';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { usePreferences } from '../stores/preferences';
import { currentUser, useUser } from '../stores/session';
import { ALL_SCREENS, STACK_SCREENS } from './registry';
import { tabScreens } from './routes/tabs.routes';
import { withSearchHistory } from './searchHistory';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
// Without a `header` the navigators would load their own, although it is hidden.
const NO_HEADER = { headerShown: false, header: () => null };

function MembersOnly({ children }: { children: ReactNode }) {
    if (useUser()) return children;
    return (
        <Screen>
            <SignInPrompt />
        </Screen>
    );
}

/** A crash stays inside its screen. */
const guarded = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
    <ErrorBoundary>
        {ALL_SCREENS[route.name]?.needsAccount ? <MembersOnly>{children}</MembersOnly> : children}
    </ErrorBoundary>
);

function Tabs() {
    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={guarded}
            screenOptions={NO_HEADER}
            UNSTABLE_router={withSearchHistory}
            detachInactiveScreens
        >
            {Object.entries(tabScreens).map(([name, { screen }]) => (
                <Tab.Screen key={name} name={name} component={screen as ComponentType} />
            ))}
        </Tab.Navigator>
    );
}

export function RootNavigator() {
    const reduced = useReducedMotion();
    // A link brings its own screens, so this decides only a plain start.
    const [first] = useState(() => (currentUser() || usePreferences.getState().welcomed ? 'Tabs' : 'Welcome'));
    return (
        <Stack.Navigator initialRouteName={first} screenLayout={guarded} screenOptions={NO_HEADER}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {Object.entries(STACK_SCREENS).map(([name, { screen, fromBelow }]) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    component={screen as ComponentType}
                    // Another listing or poster opens on top, so that back returns to this one.
                    getId={({ params }) => (params as { id?: string } | undefined)?.id}
                    options={{ animation: reduced ? 'none' : fromBelow ? 'slide_from_bottom' : 'slide_from_right' }}
                />
            ))}
        </Stack.Navigator>
    );
}
