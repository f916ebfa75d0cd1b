import { type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { displacedRows } from '../utils/displacedRows';

export type PagedQuery<Row> = UseInfiniteQueryResult<{ pages: { items: Row[] }[] }>;

/**
 * The rows of an infinite query. A reload fetches as many pages as before, so new rows at the top push others off the
 * end. While the list is `scrolled`, those stay until later pages replace them, as the reader may be looking at one.
 */
export function useListRows<Row extends { id: string }>(
    { data, hasNextPage }: PagedQuery<Row>,
    scrolled: boolean,
): Row[] {
    const cache = useQueryClient().getQueryCache();
    const [shown, setShown] = useState(() => ({ data, ...read() }));

    function read() {
        // A listing edited between two pages can come in both.
        const rows = [...new Map(data?.pages.flatMap((page) => page.items).map((row) => [row.id, row])).values()];
        return { rows, source: data && cache.getAll().find(({ state }) => state.data === data) };
    }

    if (shown.data === data) return shown.rows;
    const { rows, source } = read();
    // Another search or tab is another query, which takes nothing from this one.
    if (scrolled && hasNextPage && source && source === shown.source) rows.push(...displacedRows(shown.rows, rows));
    setShown({ data, rows, source });
    return rows;
}
