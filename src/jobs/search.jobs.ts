import { announceListing, announceListings } from '../services/matching/announcing.service';
import { trimChanges } from '../services/search/sync/changeLog';
import type { Jobs } from './tasks';

export const searchJobs: Jobs = {
    onTask: {
        listing_published: announceListing,
        listing_changed: announceListing,
        listings_changed: announceListings,
    },
    scheduled: { trimChanges: { cron: '*/10 * * * *', run: trimChanges } },
};
