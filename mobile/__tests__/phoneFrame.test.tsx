import NetInfo from '@react-native-community/netinfo';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { useContext } from 'react';
import { AppState, DeviceEventEmitter, Dimensions, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppFrame } from '../src/components/frame/AppFrame';
import { Screen } from '../src/components/kit';
import { WindowInsets } from '../src/components/kit/windowInsets';
import { watchConnectivity } from '../src/services/connectivity';
import { accessToken, holdTokens } from '../src/services/credentials';
import { renderWithProviders } from '../testing/render';

function Insets() {
    const [left, whole] = [useContext(SafeAreaInsetsContext), useContext(WindowInsets)];
    return <Text>{`screen ${left.top}/${left.bottom}, window ${whole.top}/${whole.bottom}`}</Text>;
}

it('takes from screens, but not from what covers the window, the insets that the strip and the keyboard fill', () => {
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
    const keyboard = (change) =>
        act(() => {
            const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
            DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 400, height: 300 } });
        });
    render(<Insets />, { wrapper: AppFrame });
    keyboard('Show');
    expect(screen.getByText('screen 47/0, window 47/34')).toBeOnTheScreen();
    keyboard('Hide');
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText('screen 0/34, window 47/34')).toBeOnTheScreen();
});

it.each([
    ['the tab bar of a phone', 360, 0],
    ['the screen of a tablet, which has no tab bar', 800, 34],
])('leaves the home bar to %s', (_, width, paddingBottom) => {
    const usual = Dimensions.get('window');
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
    Dimensions.set({ window: { ...usual, width, fontScale: 1 } });
    renderWithProviders(
        <BottomTabBarHeightContext value={0}>
            <Screen />
        </BottomTabBarHeightContext>,
    );
    expect(screen.UNSAFE_getByType(Screen).findByType('View')).toHaveStyle({ paddingBottom });
    act(() => Dimensions.set({ window: usual }));
});

it('is online once the server answers, whatever the system thinks, and asks again on coming back', async () => {
    watchConnectivity();
    const { reachabilityTest } = jest.mocked(NetInfo.configure).mock.lastCall[0];
    jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected: true, isInternetReachable: false });
    await reachabilityTest({ status: 502 });
    expect(onlineManager.isOnline()).toBe(false);
    await reachabilityTest({ status: 200 });
    expect(onlineManager.isOnline()).toBe(true);

    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
    expect(NetInfo.refresh).toHaveBeenCalled();
});

it('signs in for now when the keystore refuses the tokens', async () => {
    jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('Could not encrypt the value'));
    await holdTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });
    expect(await accessToken()).toBe('access-1');
});
