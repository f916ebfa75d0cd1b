import type { ColumnRole, RowCorrection } from '@mercado-textil/domain';

/** A number here was a number in a workbook, so it has no separators to misread. */
export type Cell = string | number | null;

export interface Line {
    /** Its number in the sheet, from 1. */
    line: number;
    cells: Cell[];
    /** By column, the values of merged cells that start in a line above and reach into this one. */
    merged?: Cell[];
}

export interface Sheet {
    name: string;
    /** Without the empty ones. */
    lines: Line[];
}

export interface Column {
    label: string;
    role: ColumnRole | null;
}

/** The rows under one header. */
export interface Table {
    sheet: string;
    columns: Column[];
    /** The lines above the header: a title, terms of sale, or the first heading. */
    preamble: string[];
    rows: Line[];
}

export interface ImportPhoto {
    key: string;
    name: string;
    /** Set when the seller placed it by hand. */
    row?: number;
}

/** What the seller changed in the preview. */
export interface Corrections {
    excludedTables: number[];
    /** By `table:column`. */
    roles: Record<string, ColumnRole | null>;
    answers: Record<string, string>;
    rows: Record<number, RowCorrection>;
    photos: ImportPhoto[];
}

export const NO_CORRECTIONS: Corrections = { excludedTables: [], roles: {}, answers: {}, rows: {}, photos: [] };
