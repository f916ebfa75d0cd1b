import type { Api, Sent, StateCode, User } from '@mercado-textil/domain';
import { queryOptions } from '@tanstack/react-query';
import { setUser } from '../stores/session';
import { call } from './client';
import { discardDraftsOf } from './posting/drafts';
import { signOut } from './session';

const SUGGESTIONS_FRESH_MS = 5 * 60 * 1000;

export async function updateAccount(body: Sent<Api['updateMe'], 'body'>): Promise<User> {
    const user = await call('updateMe', { body });
    setUser(user);
    return user;
}

export async function deleteAccount(userId: string): Promise<void> {
    await call('deleteMe');
    await Promise.all([signOut(), discardDraftsOf(userId)]);
}

/** The names that others in a state use most. */
export const municipalitiesInUse = (state: StateCode | null | undefined) =>
    queryOptions({
        queryKey: ['municipalities', state],
        queryFn: async ({ signal }) =>
            state ? (await call('municipalities', { query: { state }, signal })).items : [],
        staleTime: SUGGESTIONS_FRESH_MS,
    });
