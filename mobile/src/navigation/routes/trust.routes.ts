import type { TrustParams } from '../../services/navigation/params/trust';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const trustScreens: ScreenTable<TrustParams> = {
    Verification: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/documents')).VerificationScreen })),
        path: 'cuenta/verificacion',
        needsAccount: true,
    },
    Blocked: {
        screen: lazyScreen(() => import('../../screens/BlockedScreen')),
        path: 'cuenta/bloqueados',
        needsAccount: true,
    },
    Counterparts: {
        screen: lazyScreen(() => import('../../screens/CounterpartsScreen')),
        path: 'cuenta/reportar',
        needsAccount: true,
    },
    Moderation: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/documents')).ModerationScreen })),
        path: 'moderacion',
        needsAccount: true,
    },
    Insights: {
        screen: lazyScreen(() => import('../../screens/InsightsScreen')),
        path: 'moderacion/mercado',
        needsAccount: true,
    },
};
