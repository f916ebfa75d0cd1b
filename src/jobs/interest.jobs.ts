import type { Context } from '../context';
import { sweepAlertClaims } from '../services/interest/alerts';
import { sweepDroppedFavorites } from '../services/interest/favorites.service';
import { announcePriceDrops } from '../services/interest/priceDrops.service';
import { remindOfStaleListings } from '../services/interest/reminders.service';
import { announceSales } from '../services/interest/soldFavorites.service';
import type { Jobs, TaskPayloads } from './tasks';

async function tellSavers(context: Context, changed: TaskPayloads['listings_changed']): Promise<void> {
    await announcePriceDrops(context, changed);
    await announceSales(context, changed);
}

export const interestJobs: Jobs = {
    onTask: {
        listing_changed: (context, { listingId }) => tellSavers(context, { listingIds: [listingId] }),
        listings_changed: tellSavers,
    },
    scheduled: {
        // Mid-morning, when a workshop is open.
        remindOfStaleListings: { cron: '0 10 * * *', run: remindOfStaleListings },
        sweepAlertClaims: { cron: '5 * * * *', run: sweepAlertClaims },
        sweepDroppedFavorites: { cron: '10 * * * *', run: sweepDroppedFavorites },
    },
};
