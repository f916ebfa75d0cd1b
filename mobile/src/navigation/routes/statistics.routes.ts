import type { StatisticsParams } from '../../services/navigation/params/statistics';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const statisticsScreens: ScreenTable<StatisticsParams> = {
    Statistics: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/charts')).StatisticsScreen })),
        path: 'estadisticas',
        needsAccount: true,
    },
    ListingStats: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/charts')).ListingStatsScreen })),
        path: 'estadisticas/:id',
        needsAccount: true,
    },
    Summary: { screen: lazyScreen(() => import('../../screens/SummaryScreen')), path: 'resumen', needsAccount: true },
};
