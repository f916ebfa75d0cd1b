import { type ListingCard, publicListingPath } from '@mercado-textil/domain';
import ListingScreen from '../../screens/ListingScreen';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export type InterestParams = {
    /** `card` shows while the rest loads. */
    Listing: { id: string; card?: ListingCard };
    Contacted: undefined;
    Notifications: undefined;
};

export const interestScreens: ScreenTable<InterestParams> = {
    Listing: { screen: ListingScreen, path: 'anuncio/:id', aliases: [publicListingPath(':id')] },
    Contacted: {
        screen: lazyScreen(() => import('../../screens/ContactedScreen')),
        path: 'contactados',
        needsAccount: true,
    },
    Notifications: {
        screen: lazyScreen(() => import('../../screens/NotificationsScreen')),
        path: 'avisos',
        needsAccount: true,
    },
};
