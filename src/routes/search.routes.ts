import { api } from '@mercado-textil/domain';
import * as search from '../controllers/search.controller';
import { endpoint, searchEndpoint } from './endpoint';

export const searchEndpoints = [
    searchEndpoint(api.browse, search.list),
    searchEndpoint(api.searchCounts, search.count),
    searchEndpoint(api.suggestions, search.suggestions),
    searchEndpoint(api.categories, search.categories),
    endpoint(api.savedSearches, search.listSaved),
    endpoint(api.saveSearch, search.save),
    endpoint(api.deleteSavedSearch, search.removeSaved),
];
