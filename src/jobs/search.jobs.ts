import { announceListing } from '../services/search/alerts.service';
import { foldTallies } from '../services/search/categories.service';
import { trimChanges } from '../services/search/freshness/changes.service';
import type { Jobs } from './tasks';

export const searchJobs: Jobs = {
    onTask: { listing_published: announceListing, listing_changed: announceListing },
    scheduled: {
        foldTallies: { cron: '*/5 * * * *', run: foldTallies },
        trimChanges: { cron: '*/5 * * * *', run: trimChanges },
    },
};
