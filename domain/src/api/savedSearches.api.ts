import { z } from 'zod';
import { MAX_SAVED_SEARCHES } from '../interest/savedSearches';
import { idField, instantField, pageOf, pageQuery } from './fields';
import { type FailureTable, contracts } from './route';
import { searchFilters } from './search.api';

const savedSearch = z.object({ id: idField, filters: searchFilters, createdAt: instantField });
export type SavedSearch = z.output<typeof savedSearch>;

export const savedSearchRoutes = contracts({
    savedSearches: {
        summary: 'My saved searches, newest first',
        query: pageQuery,
        response: pageOf(savedSearch),
    },
    saveSearch: {
        summary: 'Save a search and be told of new matches. Saving it again returns the first',
        body: z.object({ filters: searchFilters }),
        created: true,
        response: savedSearch,
    },
    deleteSavedSearch: {
        summary: 'Delete a saved search',
    },
});

export const savedSearchFailures = {
    too_many_saved_searches: {
        status: 409,
        es: `Ya guardaste ${MAX_SAVED_SEARCHES} búsquedas. Borra una para guardar otra.`,
        en: `You have ${MAX_SAVED_SEARCHES} saved searches. Delete one to save another.`,
    },
} satisfies FailureTable;
