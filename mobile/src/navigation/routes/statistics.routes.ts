import type { Period } from '@mercado-textil/domain';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export type StatisticsParams = {
    Statistics: undefined;
    ListingStats: { id: string; days?: Period };
    Summary: undefined;
};

export const statisticsScreens: ScreenTable<StatisticsParams> = {
    Statistics: {
        screen: lazyScreen(async () => ({ default: (await import('../../screens/chartScreens')).StatisticsScreen })),
        path: 'estadisticas',
        needsAccount: true,
    },
    ListingStats: {
        screen: lazyScreen(async () => ({ default: (await import('../../screens/chartScreens')).ListingStatsScreen })),
        path: 'estadisticas/:id',
        needsAccount: true,
    },
    Summary: { screen: lazyScreen(() => import('../../screens/SummaryScreen')), path: 'resumen', needsAccount: true },
};
