import type { Category, SearchFilters, SearchResult } from '@mercado-textil/domain';
import { useState } from 'react';
import { size } from '../../constants/theme';
import { useLargeText, useTextScale } from '../useTextScale';

/** What is chosen by its looks. A machine or a service is chosen by its details, which need a whole row. */
const isVisual = ({ category }: { category?: Category }) => category === 'fabrics' || category === 'trims';

function suitsGrid(filters: SearchFilters, results: SearchResult[]): boolean {
    if (filters.kind === 'request') return false;
    if (filters.category) return isVisual(filters);
    const main = results.filter(({ group }) => group === results[0]?.group);
    const most = (test: (result: SearchResult) => unknown) => main.filter(test).length * 2 >= main.length;
    return most(({ thumbnail }) => thumbnail) && (!filters.q || most(isVisual));
}

/** Whether results are tiles or rows, and how many fit across `width`. */
export function useCardLayout(filters: SearchFilters, firstPage: SearchResult[] | undefined, width: number) {
    const room = width / useTextScale();
    const largeText = useLargeText();
    // Decided once for each search, so that a reload does not rearrange the list under the reader.
    const [decided, setDecided] = useState<{ filters: SearchFilters; grid: boolean }>();
    const grid = decided?.filters === filters ? decided.grid : suitsGrid(filters, firstPage ?? []);
    if (firstPage?.length && decided?.filters !== filters) setDecided({ filters, grid });

    return grid && !largeText
        ? ({ shape: 'tile', columns: Math.max(2, Math.floor(room / size.tile)) } as const)
        : ({ shape: 'row', columns: Math.max(1, Math.floor(room / size.row)) } as const);
}
