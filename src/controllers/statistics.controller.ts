import type { api } from '@mercado-textil/domain';
import { getListingStatistics, getStatistics } from '../services/statistics/statistics.service';
import { generateSummary, getLastSummary, getSummaryStatus } from '../services/statistics/summary.service';
import type { Controller } from './controller';

export const show: Controller<typeof api.statistics> = ({ context, viewer, query }) =>
    getStatistics(context, viewer.id, query);

export const showListing: Controller<typeof api.listingStatistics> = ({ context, viewer, params, query }) =>
    getListingStatistics(context, viewer, params.id, query.days);

export const showSummary: Controller<typeof api.lastSummary> = ({ context, viewer }) =>
    getLastSummary(context, viewer.id);

export const showSummaryStatus: Controller<typeof api.summaryStatus> = ({ context, viewer }) =>
    getSummaryStatus(context, viewer.id);

export const createSummary: Controller<typeof api.generateSummary> = ({ context, viewer, language }) =>
    generateSummary(context, viewer.id, language);
