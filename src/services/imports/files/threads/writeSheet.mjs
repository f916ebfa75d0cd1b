// @ts-check
import { parentPort, workerData } from 'node:worker_threads';
import writeXlsx from 'write-excel-file/node';

/** @type {{ sheet: string; columns: { label: string; width: number }[]; rows: import('../../types').Cell[][] }} */
const { sheet, columns, rows } = workerData;

/**
 * The text format keeps a code's zeros, and a title that starts with =, as they are even when the cell is edited.
 * In a workbook _x000D_ stands for a character, so a text that really has it needs its underscore escaped.
 * @param {string} text
 */
const textCell = (text) => ({ value: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), format: '@' });

const header = columns.map(({ label }) => ({ value: label, fontWeight: /** @type {const} */ ('bold') }));
const body = rows.map((cells) => cells.map((cell) => (typeof cell === 'string' ? textCell(cell) : cell)));
const options = { sheet, stickyRowsCount: 1, columns: columns.map(({ width }) => ({ width })) };
parentPort?.postMessage(await writeXlsx([header, ...body], options).toBuffer());
