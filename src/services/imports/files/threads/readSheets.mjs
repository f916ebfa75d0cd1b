// @ts-check
import { parentPort, workerData } from 'node:worker_threads';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { colToLetter, readXlsx } from 'hucre/xlsx';
import { shownValue } from './shownValue.mjs';

/** @type {{ bytes: Uint8Array; maxLines: number; maxColumns: number }} */
const { bytes, maxLines, maxColumns } = workerData;
/** The reader fills in every cell up to the farthest one, and a stray format may lie a million rows down. */
const LAST_ROW = 30_000;
/** A sheet with a value this near the last row that is read is taken to go on past it. */
const MARGIN_ROWS = 1000;
const SHEET_LINKS = 'xl/_rels/workbook.xml.rels';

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
    const isCutShort = rows.slice(LAST_ROW - MARGIN_ROWS).some((values) => values.some((value) => value !== null));
    return { name, lines, isCutShort };
}

// fflate unpacks a part to no more than its declared size, which the caller has checked. hucre takes a declared 0 for
// no limit, and unpacks a picture each time it is shown, so it is given only the XML, already unpacked.
const xmlParts = unzipSync(bytes, { filter: ({ name }) => /\.(?:xml|rels)$/i.test(name) });
// hucre fails on a tab that holds only a chart. Linked as a worksheet, it reads as an empty one.
const links = strFromU8(xmlParts[SHEET_LINKS] ?? new Uint8Array());
xmlParts[SHEET_LINKS] = strToU8(links.replaceAll('/relationships/chartsheet', '/relationships/worksheet'));
const { sheets } = await readXlsx(zipSync(xmlParts, { level: 0 }), {
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    range: `A1:${colToLetter(maxColumns - 1)}${LAST_ROW}`,
    readStyles: true,
});
parentPort?.postMessage(sheets.map(shownSheet));
