import type { ColumnRole } from '@mercado-textil/domain';
import { isAmount } from '../rows/amounts';
import type { Line, Sheet, Table } from '../types';
import { columnsByLabel, columnsByValues } from './columns';
import { meaningOf, plainWords } from './labels';

const NAMING: readonly ColumnRole[] = ['name', 'description', 'code'];
const PRICING: readonly ColumnRole[] = ['price', 'wholesalePrice'];
const PREAMBLE_LINES = 12;
const LISTING_ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

const filled = ({ cells }: Line) => cells.filter((cell) => cell !== null);
const textOf = (line: Line) => filled(line).join(' ');
const hasAmounts = (line: Line) => line.cells.some((cell) => isAmount(cell) && !meaningOf(cell));

/** A line that names two kinds of column, one of which names or prices the goods. It takes more to outweigh an amount. */
export function isHeader(line: Line): boolean {
    const meanings = line.cells.flatMap((cell) => meaningOf(cell) ?? []);
    const roles = new Set(meanings.map(({ role }) => role));
    const [isNaming, isPricing] = [NAMING, PRICING].map((wanted) => wanted.some((role) => roles.has(role)));
    if (roles.size < 2 || !(isNaming || isPricing)) return false;
    // A listing in our export may be titled "Mayoreo" and described as "Telas".
    if (line.cells.some((cell) => LISTING_ID.test(`${cell}`))) return false;
    return (roles.size > 2 && Boolean(isNaming && isPricing)) || !hasAmounts(line);
}

/** The lower half of a header has nothing under the column of names: "Menudeo" and "Mayoreo", or a row of units. */
function continuesHeader(header: Line, next: Line): boolean {
    if (next.line !== header.line + 1 || hasAmounts(next)) return false;
    const isNaming = (cell: Line['cells'][number]) => NAMING.some((role) => role === meaningOf(cell)?.role);
    const under = next.cells.filter((cell, index) => cell !== null && isNaming(header.cells[index] ?? null));
    const isLabel = (cell: Line['cells'][number]) => meaningOf(cell) || /^[([].*[)\]]$/.test(String(cell));
    return under.length === 0 && (filled(next).length > 1 || filled(next).every(isLabel));
}

function joinedLabels(upper: Line, lower: Line): Line['cells'] {
    return Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, index) => {
        const [above = null, below = null] = [upper.cells[index], lower.cells[index]];
        const both = [above, below].filter(Boolean).join(' ');
        return [both, below, above].find(meaningOf) ?? (both || null);
    });
}

/** Lists made for printing repeat their columns side by side. Returns where each copy starts. */
function copiesIn(labels: Line['cells']): number[] {
    const words = labels.map(plainWords);
    const first = words.findIndex(Boolean);
    const starts = words.flatMap((word, index) => (word === words[first] ? [index] : []));
    const repeats = starts.every((start) => words[start + 1] === words[first + 1]);
    return repeats ? [0, ...starts.slice(1)] : [0];
}

interface Block {
    header: Line;
    preamble: Line[];
    rows: Line[];
}

function blocksIn(lines: Line[]): Block[] {
    const above: Line[] = [];
    const blocks: Block[] = [];
    for (const line of lines) {
        const block = blocks.at(-1);
        if (block?.rows.length === 0 && continuesHeader(block.header, line)) {
            block.header = { line: block.header.line, cells: joinedLabels(block.header, line) };
        } else if (!isHeader(line)) {
            (block?.rows ?? above).push(line);
        } else if (!block || plainWords(block.header.cells.join()) !== plainWords(line.cells.join())) {
            // The heading of a table stands above its header, at the end of the table before.
            const last = block?.rows.at(-1);
            const heading = last && filled(last).length === 1 ? (block?.rows.splice(-1) ?? []) : [];
            blocks.push({ header: line, preamble: [...above.slice(-PREAMBLE_LINES), ...heading], rows: [] });
        }
    }
    return blocks;
}

/** Each header of a sheet, with the rows under it. */
export function findTables({ name, lines }: Sheet): Table[] {
    return blocksIn(lines).flatMap(({ header, preamble, rows }) =>
        copiesIn(header.cells).flatMap((start, index, starts) => {
            const end = starts[index + 1];
            const part = ({ line, cells, merged }: Line) => ({
                line,
                cells: cells.slice(start, end),
                merged: merged?.slice(start, end),
            });
            const own = rows.map(part).filter((row) => filled(row).length > 0);
            if (!own.some((row) => filled(row).length > 1)) return [];
            const columns = columnsByLabel(part(header).cells, own);
            return [{ sheet: name, columns, preamble: preamble.map(textOf), rows: own }];
        }),
    );
}

/** Rows whose header is missing or in words that we do not know. Their values tell the columns apart. */
export function tableWithoutHeader({ name, lines }: Sheet): Table | undefined {
    const first = lines.findIndex((line) => filled(line).length > 1 && hasAmounts(line));
    if (first < 0) return undefined;
    const [above, rows] = [lines.slice(0, first), lines.slice(first)];
    const header = above.findLast((line) => filled(line).length > 1);
    const columns = columnsByValues(header?.cells ?? [], rows);
    const preamble = above.filter((line) => line !== header).slice(-PREAMBLE_LINES);
    return columns.some(({ role }) => role === 'name')
        ? { sheet: name, columns, preamble: preamble.map(textOf), rows }
        : undefined;
}
