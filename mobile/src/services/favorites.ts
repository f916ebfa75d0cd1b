import type { Category } from '@mercado-textil/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';
import { currentUser } from '../stores/session';
import { call } from './client';
import { LISTINGS, byCursor } from './listings';
import { refreshMarks, setMark } from './marks';
import { queryClient } from './queryClient';

const FAVORITES = [LISTINGS, 'favorites'];

export const favoritesQuery = (filters: { q?: string; category?: Category }) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [...FAVORITES, filters],
        async queryFn({ pageParam, signal }) {
            const page = await call('listFavorites', { query: { ...filters, cursor: pageParam }, signal });
            // Another device may have changed them.
            if (!pageParam) void refreshMarks();
            return page;
        },
        meta: { persist: !filters.q && !filters.category },
    });

/** The member's notes on these listings, by id. */
export const notesQuery = (ids: string[]) =>
    queryOptions({
        queryKey: [...FAVORITES, 'notes', ids],
        async queryFn({ signal }): Promise<Record<string, string>> {
            const { items } = await call('listFavorites', { query: { ids }, signal });
            return Object.fromEntries(items.map(({ id, note }) => [id, note]));
        },
    });

const refreshFavorites = () => queryClient.invalidateQueries({ queryKey: FAVORITES });

/** What each tapped heart shows until the server has answered, by listing. */
export const usePendingHearts = create<Record<string, boolean>>(() => ({}));

/**
 * Changes the heart at once. Taps made while a call is under way are sent after it, so the last one wins. On a failure
 * the heart goes back, and this rejects.
 */
export async function setFavorite(listingId: string, saved: boolean): Promise<void> {
    const wanted = () => usePendingHearts.getState()[listingId];
    const sending = wanted() !== undefined;
    usePendingHearts.setState({ [listingId]: saved });
    if (sending) return;

    const memberId = currentUser()?.id;
    const params = { listingId };
    try {
        let sent: boolean | undefined;
        while (sent !== wanted()) {
            sent = wanted();
            await (sent ? call('saveFavorite', { params }) : call('removeFavorite', { params }));
            if (currentUser()?.id !== memberId) return;
            await setMark('favorites', listingId, sent === true);
        }
    } finally {
        usePendingHearts.setState(({ [listingId]: _settled, ...others }) => others, true);
        void refreshFavorites();
    }
}

export async function saveNote(listingId: string, note: string): Promise<void> {
    await call('saveFavorite', { params: { listingId }, body: { note } });
    await refreshFavorites();
}
