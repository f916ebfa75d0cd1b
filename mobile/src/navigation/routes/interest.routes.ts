import { publicListingPath } from '@mercado-textil/domain/brand';
import ListingScreen from '../../screens/ListingScreen';
import type { InterestParams } from '../../services/navigation/params/interest';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const interestScreens: ScreenTable<InterestParams> = {
    Listing: { screen: ListingScreen, path: 'anuncio/:id', aliases: [publicListingPath(':id')] },
    Compare: {
        screen: lazyScreen(() => import('../../screens/CompareScreen')),
        path: 'comparar/:ids',
        needsAccount: true,
    },
    Contacted: {
        screen: lazyScreen(() => import('../../screens/ContactedScreen')),
        path: 'contactados',
        needsAccount: true,
    },
    Leads: {
        screen: lazyScreen(() => import('../../screens/LeadsScreen')),
        path: 'interesados',
        query: ['listingId', 'userId'],
        needsAccount: true,
    },
    Quote: {
        screen: lazyScreen(() => import('../../screens/QuoteScreen')),
        path: 'cotizar/:id',
        needsAccount: true,
        fromBelow: true,
    },
    Quotes: {
        screen: lazyScreen(() => import('../../screens/QuotesScreen')),
        path: 'cotizaciones/:id',
        needsAccount: true,
    },
    Notifications: {
        screen: lazyScreen(() => import('../../screens/NotificationsScreen')),
        path: 'avisos',
        needsAccount: true,
    },
};
