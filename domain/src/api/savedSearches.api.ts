import { z } from 'zod';
import { idField, instantField, pageOf, pageQuery } from './fields';
import { type FailureTable, route } from './route';
import { searchFilters } from './search.api';

export const MAX_SAVED_SEARCHES = 50;

const savedSearch = z.object({ id: idField, filters: searchFilters, createdAt: instantField });
export type SavedSearch = z.output<typeof savedSearch>;

export const savedSearchRoutes = {
    savedSearches: route({
        method: 'get',
        path: '/saved-searches',
        summary: 'My saved searches, newest first',
        access: 'member',
        query: pageQuery,
        response: pageOf(savedSearch),
    }),
    saveSearch: route({
        method: 'post',
        path: '/saved-searches',
        summary: 'Save a search and be told of new matches. Saving it again returns the first',
        access: 'member',
        body: z.object({ filters: searchFilters }),
        created: true,
        response: savedSearch,
    }),
    deleteSavedSearch: route({
        method: 'delete',
        path: '/saved-searches/:id',
        summary: 'Delete a saved search',
        access: 'member',
    }),
};

export const savedSearchFailures = {
    too_many_saved_searches: {
        status: 409,
        es: `Ya guardaste ${MAX_SAVED_SEARCHES} búsquedas. Borra una para guardar otra.`,
        en: `You have ${MAX_SAVED_SEARCHES} saved searches. Delete one to save another.`,
    },
} satisfies FailureTable;
