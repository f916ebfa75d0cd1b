import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export type BrowseParams = {
    Search: undefined;
    Categories: undefined;
    Filters: undefined;
    SavedSearches: undefined;
    Poster: { id: string };
};

export const browseScreens: ScreenTable<BrowseParams> = {
    Search: { screen: lazyScreen(() => import('../../screens/SearchScreen')), path: 'buscar', preload: true },
    Categories: {
        screen: lazyScreen(async () => ({ default: (await import('../../screens/withVocabulary')).CategoriesScreen })),
        path: 'categorias',
        preload: true,
    },
    Filters: {
        screen: lazyScreen(async () => ({ default: (await import('../../screens/withVocabulary')).FiltersScreen })),
        path: 'filtros',
        fromBelow: true,
        preload: true,
    },
    SavedSearches: {
        screen: lazyScreen(() => import('../../screens/SavedSearchesScreen')),
        path: 'busquedas',
        needsAccount: true,
    },
    Poster: { screen: lazyScreen(() => import('../../screens/PosterScreen')), path: 'negocio/:id' },
};
