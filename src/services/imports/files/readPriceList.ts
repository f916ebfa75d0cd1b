import { type FailureCode, IMPORT_LIMITS, cleanParagraphs } from '@mercado-textil/domain';
import { decode } from 'iconv-lite';
import { filetypeextension } from 'magic-bytes.js';
import { Failure } from '../../../failure';
import { mapPaced } from '../../pacing';
import { findTables, isHeader, tableWithoutHeader } from '../tables/findTables';
import { tableFromMessage } from '../tables/message';
import type { Cell, Line, Sheet, Table } from '../types';
import { readRecords, sampleRecords } from './csv';
import { readWorkbook } from './workbook';

/** Leaves room for headings and notes among the products. */
const MAX_LINES = IMPORT_LIMITS.rows * 2;
const MAX_COLUMNS = 200;
const LONGEST_CELL = 10_000;

/** Those of Excel's "Save as" menu in Mexico. */
const ENCODINGS = ['UTF-8', 'windows-1252', 'macintosh', 'cp850', 'UTF-16LE', 'UTF-16BE'];
const SEPARATORS = ['\t', ';', '|', ','];

const REFUSED_FORMATS: Record<string, FailureCode> = {
    pdf: 'list_is_pdf',
    xls: 'list_is_old_workbook',
    jpeg: 'list_is_picture',
    png: 'list_is_picture',
    webp: 'list_is_picture',
    heif: 'list_is_picture',
    heic: 'list_is_picture',
    gif: 'list_is_picture',
    rtf: 'list_format',
    rar: 'list_format',
    gz: 'list_format',
    '7z': 'list_format',
};

function toCell(value: unknown): Cell {
    if (typeof value === 'number') return Number.isFinite(value) ? value : String(value);
    return cleanParagraphs(String(value ?? '').slice(0, LONGEST_CELL)) || null;
}

const toLine = (line: number, values: unknown[]): Line => ({ line, cells: values.slice(0, MAX_COLUMNS).map(toCell) });
const isFilled = ({ cells }: Line) => cells.some((cell) => cell !== null);

/** Pasted rows may have no header. Their separator then gives most lines the same number of cells. */
function isRegular(lines: Line[], separator: string): boolean {
    const widths = lines.map(({ cells }) => cells.length).filter((width) => width > 1);
    // In a message, a comma is a pause or marks thousands.
    const isProse =
        separator === ',' && lines.some(({ cells }) => /\$ ?\d+,\d{3}|, ?\$.* \p{L}|\p{L} \$/u.test(cells.join()));
    return !isProse && widths.length > lines.length / 2 && (separator === '\t' || new Set(widths).size === 1);
}

/** The separator that reveals a header, or else regular rows. A message has none. */
function separatorOf(text: string): string | undefined {
    const samples = SEPARATORS.filter((separator) => text.includes(separator)).map((separator) => {
        const rows = sampleRecords(text, separator);
        return { separator, lines: rows.map((values, index) => toLine(index + 1, values)).filter(isFilled) };
    });
    const headed = samples.find(({ lines }) => lines.some(isHeader));
    return (headed ?? samples.find(({ lines, separator }) => isRegular(lines, separator)))?.separator;
}

async function csvSheet(text: string, separator: string): Promise<Sheet> {
    const lines: Line[] = [];
    for await (const { number, values } of readRecords(text, separator)) {
        const line = toLine(number, values);
        if (isFilled(line)) lines.push(line);
        if (lines.length > MAX_LINES) break;
    }
    return { name: '', lines };
}

async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
    const sheets: Sheet[] = [];
    for (const { name, lines: shown, isCutShort } of await readWorkbook(bytes, {
        maxLines: MAX_LINES + 1,
        maxColumns: MAX_COLUMNS,
    })) {
        if (isCutShort) throw new Failure('list_too_long');
        const lines = await mapPaced(shown, ({ line, values, merged }) => ({
            ...toLine(line, values),
            merged: merged?.map(toCell),
        }));
        sheets.push({ name: String(toCell(name) ?? ''), lines: lines.filter(isFilled) });
    }
    return sheets;
}

function tablesIn(sheets: Sheet[]): Table[] {
    if (sheets.reduce((sum, { lines }) => sum + lines.length, 0) > MAX_LINES) throw new Failure('list_too_long');
    const headed = sheets.flatMap(findTables);
    return headed.length > 0 ? headed : sheets.flatMap((sheet) => tableWithoutHeader(sheet) ?? []);
}

async function readText(bytes: Buffer): Promise<Table[]> {
    // Its tables take 7 MB, so they wait until a process reads a list.
    const { chardet } = await import('jschardet');
    const { encoding } = chardet.detect(bytes, {
        includeEncodings: ENCODINGS,
        noMatchEncoding: 'windows-1252',
        maxBytes: bytes.length,
    });
    if (!encoding) throw new Failure('list_format');
    const text = decode(bytes, encoding);
    const separator = separatorOf(text);
    const tables = separator ? tablesIn([await csvSheet(text, separator)]) : [];
    return tables.length > 0 ? tables : tableFromMessage(text);
}

/** The tables of a workbook, a CSV file or pasted text. The contents decide which it is, not the file's name. */
export async function readPriceList(bytes: Buffer): Promise<Table[]> {
    if (bytes.length === 0) throw new Failure('list_missing');
    const formats = filetypeextension(bytes);
    const refusal = formats.map((format) => REFUSED_FORMATS[format]).find(Boolean);
    if (refusal) throw new Failure(refusal);
    const tables = formats.includes('zip') ? tablesIn(await workbookSheets(bytes)) : await readText(bytes);
    if (tables.length === 0) throw new Failure('list_has_no_products');
    return tables;
}
