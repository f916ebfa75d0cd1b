import { APP_SCHEME, WEB_APP_PATH } from '@mercado-textil/domain/brand';
import { type LinkingOptions, findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import { API_URL } from '../constants/server';
import type { RootParams } from '../services/navigation/types';
import { ALL_SCREENS, STACK_SCREENS } from './registry';
import { tabScreens } from './routes/tabs.routes';
import type { ScreenEntry } from './screenTable';

const pathsOf = (table: Record<string, ScreenEntry>) =>
    Object.fromEntries(
        Object.entries(table).map(([name, { path, aliases }]) => [
            name,
            { path: `${WEB_APP_PATH}/${path}`.slice(1), alias: aliases },
        ]),
    );

const KEPT_IN_ADDRESS = new Set(Object.values(ALL_SCREENS).flatMap(({ query = [] }) => query));

/** Keeps phone numbers and drafts out of the browser's history, and a link's stray parameters out of screens. */
function withDeclaredQuery(address: string): string {
    const [path = '', query = ''] = address.split('?');
    const kept = query
        .split('&')
        .filter((pair) => KEPT_IN_ADDRESS.has(pair.replace(/=.*/, '')) && !pair.endsWith('=undefined'));
    return kept.length > 0 ? `${path}?${kept.join('&')}` : path;
}

export const linking: LinkingOptions<RootParams> = {
    prefixes: [`${APP_SCHEME}://`, API_URL],
    // Left to itself, the navigator gives up on the link after 150 ms, which a slow phone can need.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(STACK_SCREENS) },
    },
    getPathFromState: (state, config) => withDeclaredQuery(getPathFromState(state, config)),
    getStateFromPath(address, config) {
        const state = getStateFromPath(withDeclaredQuery(address), config);
        const opened = state && findFocusedRoute(state);
        return opened && ALL_SCREENS[opened.name]?.transient ? undefined : state;
    },
};
