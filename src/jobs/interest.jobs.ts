import { sweepAlertClaims } from '../services/interest/alerts';
import { sweepDroppedFavorites } from '../services/interest/favorites.service';
import { announcePriceDrop, announcePriceDrops } from '../services/interest/priceDrops.service';
import { remindOfStaleListings } from '../services/interest/reminders.service';
import type { Jobs } from './tasks';

export const interestJobs: Jobs = {
    onTask: { listing_changed: announcePriceDrop, listings_changed: announcePriceDrops },
    scheduled: {
        // Mid-morning, when a workshop is open.
        remindOfStaleListings: { cron: '0 10 * * *', run: remindOfStaleListings },
        sweepAlertClaims: { cron: '5 * * * *', run: sweepAlertClaims },
        sweepDroppedFavorites: { cron: '10 * * * *', run: sweepDroppedFavorites },
    },
};
