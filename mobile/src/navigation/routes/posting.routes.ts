import type { PostingParams } from '../../services/navigation/params/posting';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const postingScreens: ScreenTable<PostingParams> = {
    Post: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/places')).PostScreen })),
        path: 'publicar',
        query: ['editId', 'copyId'],
        needsAccount: true,
        preload: 'members',
        fromBelow: true,
    },
    PriceList: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/imports')).PriceListScreen })),
        path: 'lista',
        needsAccount: true,
    },
    Import: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/imports')).ImportScreen })),
        path: 'lista/:id',
        needsAccount: true,
    },
    Matches: {
        screen: lazyScreen(() => import('../../screens/MatchesScreen')),
        path: 'coincidencias/:id',
        needsAccount: true,
    },
};
