import type { Api, Sent, StateCode, User } from '@mercado-textil/domain';
import { cutText } from '@mercado-textil/domain/text';
import { queryOptions } from '@tanstack/react-query';
import { setUser } from '../stores/session';
import { call } from './client';
import { discardDraftsOf } from './posting/drafts';
import { signOut } from './session';

const MUNICIPALITY_MAX = 80;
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

export const municipalitiesQuery = (state: StateCode | null | undefined, typed: string) =>
    queryOptions({
        queryKey: ['municipalities', state, typed],
        queryFn: async ({ signal }) =>
            state
                ? (await call('municipalities', { query: { state, q: cutText(typed, MUNICIPALITY_MAX) }, signal }))
                      .items
                : [],
        staleTime: SUGGESTIONS_FRESH_MS,
        gcTime: SUGGESTIONS_FRESH_MS,
    });
