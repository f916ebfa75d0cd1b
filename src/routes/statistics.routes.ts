import { api } from '@mercado-textil/domain';
import * as statistics from '../controllers/statistics.controller';
import { endpoint } from './endpoint';

export const statisticsEndpoints = [
    endpoint(api.statistics, statistics.show),
    endpoint(api.listingStatistics, statistics.showListing),
    endpoint(api.lastSummary, statistics.showSummary),
    endpoint(api.summaryStatus, statistics.showSummaryStatus),
    endpoint(api.generateSummary, statistics.createSummary, { perMinute: 30 }),
];
