import { api } from '@mercado-textil/domain';
import * as search from '../controllers/search.controller';
import { endpoint } from './endpoint';

export const searchEndpoints = [
    endpoint(api.browse, search.list),
    endpoint(api.searchCounts, search.count),
    endpoint(api.suggestions, search.suggestions),
    endpoint(api.categories, search.categories),
    endpoint(api.similarListings, search.similar),
    endpoint(api.listingMatches, search.matches),
    endpoint(api.savedSearches, search.listSaved),
    endpoint(api.saveSearch, search.save),
    endpoint(api.deleteSavedSearch, search.removeSaved),
];
