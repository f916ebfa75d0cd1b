import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { type ComponentType, type ReactElement, type ReactNode, createContext, useContext } from 'react';
import { ConfirmHost } from '../src/components/kit/Dialog';
import { ToastHost } from '../src/components/frame/ToastHost';
import { navigationRef } from '../src/services/navigation/navigationRef';
import { STACK_SCREENS } from '../src/navigation/registry';
import { holdTokens } from '../src/services/credentials';
import { queryClient } from '../src/services/queryClient';
import { useSession } from '../src/stores/session';
import { sampleUser } from './samples';

const Stack = createNativeStackNavigator();
const Content = createContext<ReactNode>(null);
const Subject = () => useContext(Content);
const Blank = () => null;

function Providers({ children, component = Subject, params }) {
    return (
        <QueryClientProvider client={queryClient}>
            <Content value={children}>
                <NavigationContainer ref={navigationRef}>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name="Subject" component={component} initialParams={params} />
                        {['Tabs', ...Object.keys(STACK_SCREENS)].map((name) => (
                            <Stack.Screen key={name} name={name} component={Blank} />
                        ))}
                    </Stack.Navigator>
                    <ToastHost />
                    <ConfirmHost />
                </NavigationContainer>
            </Content>
        </QueryClientProvider>
    );
}

/** Renders inside a screen of the app. Every other screen is blank: check `currentRoute()` after navigating. */
export const renderWithProviders = (element: ReactElement) => render(element, { wrapper: Providers });

/** The same for a screen that takes `route` and `navigation`. */
export const renderScreen = (screen: ComponentType<never>, params?: object) =>
    render(<Providers component={screen} params={params} />);

export const currentRoute = () => navigationRef.getCurrentRoute();

/** Call before rendering. Each test starts as a guest. */
export async function signInAs(changes = {}) {
    const user = sampleUser(changes);
    await holdTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });
    useSession.setState({ user });
    return user;
}
