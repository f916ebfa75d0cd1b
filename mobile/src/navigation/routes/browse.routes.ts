import { type BrowseParams, posterPath } from '../../services/navigation/params/browse';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const browseScreens: ScreenTable<BrowseParams> = {
    Search: { screen: lazyScreen(() => import('../../screens/SearchScreen')), path: 'buscar', preload: true },
    Categories: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/vocabulary')).CategoriesScreen })),
        path: 'categorias',
        preload: true,
    },
    Filters: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/vocabulary')).FiltersScreen })),
        path: 'filtros',
        fromBelow: true,
        preload: true,
    },
    Distance: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/vocabulary')).DistanceScreen })),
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
