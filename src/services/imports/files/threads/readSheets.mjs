// @ts-check
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import { colToLetter, readXlsx } from 'hucre/xlsx';
import { shownValue } from './shownValue.mjs';

/** @type {{ bytes: Uint8Array; maxLines: number; maxColumns: number }} */
const { bytes, maxLines, maxColumns } = workerData;
const LAST_ROW = 1_048_576;

/**
 * For each row, the values of the merged cells that reach into it from above, by column.
 * @param {import('hucre').MergeRange[]} merges
 * @param {(row: number, column: number) => unknown} valueAt
 * @param {number} rowCount
 */
function mergedFromAbove(merges, valueAt, rowCount) {
    /** @type {unknown[][]} */
    const rows = [];
    for (const { startRow, endRow, startCol } of merges) {
        const value = valueAt(startRow, startCol);
        for (let row = startRow + 1; row <= endRow && row < rowCount; row++) (rows[row] ??= [])[startCol] = value;
    }
    return rows;
}

/**
 * @param {import('hucre').Sheet} sheet
 * @returns {import('../workbook').ShownSheet}
 */
function shownSheet({ name, rows, cells, columns = [], rowDefs, merges = [] }) {
    /** @type {(row: number, column: number) => unknown} */
    const valueAt = (row, column) =>
        shownValue(rows[row]?.[column] ?? null, cells?.get(`${row},${column}`)?.style?.numFmt);
    const visibleColumns = (rows[0] ?? []).flatMap((_, column) => (columns[column]?.hidden ? [] : column));
    const merged = mergedFromAbove(merges, valueAt, rows.length);
    const lines = rows
        .flatMap((values, row) => (rowDefs?.get(row)?.hidden || values.every((value) => value === null) ? [] : row))
        .slice(0, maxLines)
        .map((row) => ({
            line: row + 1,
            values: visibleColumns.map((column) => valueAt(row, column)),
            merged: merged[row] && visibleColumns.map((column) => merged[row]?.[column]),
        }));
    return { name, lines };
}

// fflate unpacks a part to no more than its declared size, which the caller has checked. hucre takes a declared 0 for
// no limit, and unpacks a picture each time it is shown, so it is given only the XML, already unpacked.
const xmlParts = unzipSync(bytes, { filter: ({ name }) => /\.(?:xml|rels)$/i.test(name) });
const { sheets } = await readXlsx(zipSync(xmlParts, { level: 0 }), {
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    range: `A1:${colToLetter(maxColumns - 1)}${LAST_ROW}`,
    readStyles: true,
});
parentPort?.postMessage(sheets.map(shownSheet));
