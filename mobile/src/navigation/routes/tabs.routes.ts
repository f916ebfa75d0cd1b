import HomeScreen from '../../screens/tabs/HomeScreen';
import type { TabParams } from '../../services/navigation/params/tabs';
import { SEARCH_PARAMS } from '../../utils/searchAddress';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const tabScreens: ScreenTable<TabParams> = {
    Home: { screen: HomeScreen, path: 'inicio', query: SEARCH_PARAMS },
    Favorites: {
        screen: lazyScreen(() => import('../../screens/tabs/FavoritesScreen')),
        path: 'favoritos',
        preload: 'everyone',
    },
    MyListings: {
        screen: lazyScreen(() => import('../../screens/tabs/MyListingsScreen')),
        path: 'mis-anuncios',
        preload: 'members',
    },
    Account: {
        screen: lazyScreen(() => import('../../screens/tabs/AccountScreen')),
        path: 'cuenta',
        preload: 'everyone',
    },
};
