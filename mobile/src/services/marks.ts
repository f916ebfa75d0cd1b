import type { Marks } from '@mercado-textil/domain';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { queryClient } from './queryClient';

/** The ids behind every heart and "contacted" mark. `InterestHost` keeps them fresh. */
export const marksQuery = queryOptions({
    queryKey: ['marks'],
    queryFn: ({ signal }) => call('myMarks', { signal }),
    meta: { persist: true },
});

export const refreshMarks = () => queryClient.invalidateQueries(marksQuery);

/** Shows a change that the server has accepted, without asking it again. */
export async function setMark(kind: keyof Marks, listingId: string, marked: boolean): Promise<void> {
    // A reply already on its way would not have the change.
    const interrupted = queryClient.isFetching(marksQuery) > 0;
    await queryClient.cancelQueries(marksQuery);
    const known = queryClient.getQueryData(marksQuery.queryKey);
    const marks = known ?? { favorites: [], contacted: [] };
    const others = marks[kind].filter((id) => id !== listingId);
    queryClient.setQueryData(marksQuery.queryKey, { ...marks, [kind]: marked ? [listingId, ...others] : others });
    if (interrupted || !known) void refreshMarks();
}
