import type { NavigationAction, ParamListBase, Router, TabNavigationState } from '@react-navigation/native';
import { Platform } from 'react-native';
import { closeTopOverlay, isCovered } from '../hooks/useBackCloses';
import { navigationRef } from '../services/navigation/navigationRef';
import { showSearch, useSearch } from '../stores/search';
import { fromParams, toParams } from '../utils/searchAddress';
import { NO_FILTERS } from '../utils/searchFilters';

// Home's route parameters mirror the search store, which puts the search in a browser's address and history.

type Tabs = TabNavigationState<ParamListBase>;
type Params = object | undefined;
type Visit = { type: 'route' | 'search'; key: string; params?: object };

const SHOW_SEARCH = 'SHOW_SEARCH';

const homeParams = (state: Tabs): Params => state.routes.find(({ name }) => name === 'Home')?.params;

const withHome = (state: Tabs, params: Params, history: Visit[]): Tabs => ({
    ...state,
    routes: state.routes.map((route) => (route.name === 'Home' ? { ...route, params } : route)),
    history: history as Tabs['history'],
});

/**
 * Extends the tabs' router so that a browser's Back button undoes the last change of search. React Navigation adds a
 * history entry whenever a navigator's `history` grows, so each earlier search is kept there.
 */
export function withSearchHistory<Action extends NavigationAction>(
    tabs: Router<Tabs, Action>,
): Partial<Router<Tabs, Action>> {
    return {
        getStateForAction(state, action, options) {
            const history: Visit[] = state.history;
            const searches = history.filter(({ type }) => type === 'search');
            const visits = history.filter(({ type }) => type === 'route');
            if (action.type === SHOW_SEARCH) {
                // A phone's back button ends the whole search instead.
                if (Platform.OS === 'web') searches.push({ type: 'search', key: 'Home', params: homeParams(state) });
                return withHome(state, action.payload, [...searches, ...visits]);
            }
            const undone = action.type === 'GO_BACK' && visits.length === 1 ? searches.pop() : undefined;
            if (undone) return withHome(state, undone.params, [...searches, ...visits]);

            const next = tabs.getStateForAction({ ...state, history: visits as Tabs['history'] }, action, options);
            if (next?.stale !== false) return next;
            // Opening the tab would otherwise clear its parameters.
            return withHome(next, homeParams(next) ?? homeParams(state), [...searches, ...next.history]);
        },
    };
}

const textOf = (filters: typeof NO_FILTERS) => JSON.stringify(toParams(filters));

let lastInRoute = textOf(NO_FILTERS);

/** Whichever of the route and the store has changed, the other follows. */
function mirrorSearch(): void {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    if (route?.name !== 'Home') return;
    const inRoute = fromParams(route.params);
    const stored = useSearch.getState();
    const storedParams = toParams(stored);
    const isMirrored = textOf(fromParams(storedParams)) === textOf(inRoute);
    const routeChanged = textOf(inRoute) !== lastInRoute;
    lastInRoute = textOf(inRoute);
    if (isMirrored) return;
    if (routeChanged && !isCovered()) return showSearch(inRoute);
    // A browser's Back cannot be prevented here, so it closes the sheet and the search goes back into the history.
    if (routeChanged) closeTopOverlay();
    lastInRoute = textOf(fromParams(storedParams));
    navigationRef.dispatch({ type: SHOW_SEARCH, payload: storedParams });
}

/** Returns the function that stops it. */
export function startMirroringSearch(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    // Later, so that the browser's history has first dropped the screen that made the search.
    function schedule() {
        clearTimeout(timer);
        timer = setTimeout(mirrorSearch);
    }
    const stops = [
        useSearch.subscribe(schedule),
        navigationRef.addListener('state', schedule),
        () => clearTimeout(timer),
    ];
    schedule();
    return () => stops.forEach((stop) => stop());
}
