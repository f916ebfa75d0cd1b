import type { Category, SearchFilters, SearchResult } from '@mercado-textil/domain';
import { useState } from 'react';
import { size } from '../../constants/theme';
import { useLayout } from '../useLayout';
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

/** How many cards of the row shape fit across `width`. */
export const useRowColumns = (width: number) => Math.max(1, Math.floor(width / useTextScale() / size.row));

/** Whether results are tiles or rows, and how many fit across `width`. */
export function useCardLayout(filters: SearchFilters, firstPage: SearchResult[] | undefined, width: number) {
    const room = width / useTextScale();
    const largeText = useLargeText();
    // Decided once for each search, so that a reload does not rearrange the list under the reader.
    const [decided, setDecided] = useState<{ filters: SearchFilters; grid: boolean }>();
    const grid = decided?.filters === filters ? decided.grid : suitsGrid(filters, firstPage ?? []);
    if (firstPage?.length && decided?.filters !== filters) setDecided({ filters, grid });

    const rowColumns = useRowColumns(width);
    // Beside a tablet's filter rail, only tiles make a grid.
    const tilesOnly = useLayout().wide && rowColumns === 1 && filters.kind === 'offer';

    return (grid || tilesOnly) && !largeText
        ? ({ shape: 'tile', columns: Math.max(2, Math.floor(room / size.tile)) } as const)
        : ({ shape: 'row', columns: rowColumns } as const);
}
