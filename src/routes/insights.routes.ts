import { api } from '@mercado-textil/domain';
import * as insights from '../controllers/insights.controller';
import { endpoint } from './endpoint';

export const insightEndpoints = [
    endpoint(api.marketWeeks, insights.weeks),
    endpoint(api.missedSearches, insights.misses),
    endpoint(api.synonyms, insights.synonyms),
    endpoint(api.addSynonym, insights.add),
    endpoint(api.removeSynonym, insights.remove),
];
