import type { api } from '@mercado-textil/domain';
import { browse } from '../services/search/browse.service';
import { listCategories } from '../services/search/categories.service';
import { countResults } from '../services/search/counts.service';
import { listMatches, listSimilar } from '../services/search/related.service';
import { deleteSavedSearch, listSavedSearches, saveSearch } from '../services/search/savedSearches.service';
import { suggest } from '../services/search/suggestions.service';
import type { Controller, SearchController } from './controller';

export const list: SearchController<typeof api.browse> = ({ context, viewer, query }) =>
    browse(context, viewer?.id ?? null, query);

export const count: SearchController<typeof api.searchCounts> = ({ context, viewer, query }) =>
    countResults(context, viewer?.id ?? null, query);

export const suggestions: SearchController<typeof api.suggestions> = ({ context, viewer, query }) =>
    suggest(context, viewer?.id ?? null, query.q);

export const categories: SearchController<typeof api.categories> = ({ context, viewer, query, language }) =>
    listCategories(context, viewer?.id ?? null, query.kind, language);

export const similar: Controller<typeof api.similarListings> = ({ context, viewer, params, query }) =>
    listSimilar(context, viewer, params.id, query.limit);

export const matches: Controller<typeof api.listingMatches> = ({ context, viewer, params, query }) =>
    listMatches(context, viewer, params.id, query.limit);

export const listSaved: Controller<typeof api.savedSearches> = ({ context, viewer, query }) =>
    listSavedSearches(context, viewer.id, query);

export const save: Controller<typeof api.saveSearch> = ({ context, viewer, body }) =>
    saveSearch(context, viewer.id, body.filters);

export const removeSaved: Controller<typeof api.deleteSavedSearch> = ({ context, viewer, params }) =>
    deleteSavedSearch(context, viewer.id, params.id);
