import type { api } from '@mercado-textil/domain';
import { callerKey } from '../middleware/rateLimit.middleware';
import { browse } from '../services/search/browse.service';
import { listCategories } from '../services/search/categories.service';
import { countResults } from '../services/search/counts.service';
import { deleteSavedSearch, listSavedSearches, saveSearch } from '../services/search/savedSearches.service';
import { suggest } from '../services/search/suggestions.service';
import type { Controller, SearchController } from './controller';

export const list: SearchController<typeof api.browse> = ({ context, query, request, response }, view) =>
    browse(context, view, query, callerKey(request, response));

export const count: SearchController<typeof api.searchCounts> = ({ context, query }, view) =>
    countResults(context, view, query);

export const suggestions: SearchController<typeof api.suggestions> = async ({ query }, view) => suggest(view, query.q);

export const categories: SearchController<typeof api.categories> = async ({ query, language }, view) =>
    listCategories(view, query.kind, language);

export const listSaved: Controller<typeof api.savedSearches> = ({ context, viewer, query }) =>
    listSavedSearches(context, viewer.id, query);

export const save: Controller<typeof api.saveSearch> = ({ context, viewer, body }) =>
    saveSearch(context, viewer.id, body.filters);

export const removeSaved: Controller<typeof api.deleteSavedSearch> = ({ context, viewer, params }) =>
    deleteSavedSearch(context, viewer.id, params.id);
