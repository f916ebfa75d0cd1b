import { type BrowseParams, posterPath } from '../../services/navigation/params/browse';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const browseScreens: ScreenTable<BrowseParams> = {
    Search: { screen: lazyScreen(() => import('../../screens/SearchScreen')), path: 'buscar', preload: 'everyone' },
    Categories: {
        screen: lazyScreen(() => import('../../screens/CategoriesScreen')),
        path: 'categorias',
        preload: 'everyone',
    },
    Filters: {
        screen: lazyScreen(() => import('../../screens/FiltersScreen')),
        path: 'filtros',
        fromBelow: true,
        preload: 'everyone',
    },
    Distance: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/places')).DistanceScreen })),
        path: 'distancia',
        fromBelow: true,
    },
    SavedSearches: {
        screen: lazyScreen(() => import('../../screens/SavedSearchesScreen')),
        path: 'busquedas',
        needsAccount: true,
    },
    Poster: { screen: lazyScreen(() => import('../../screens/PosterScreen')), path: posterPath(':id') },
};
