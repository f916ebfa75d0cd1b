import { IMPORT_LIMITS } from '@mercado-textil/domain';
import { type UnzipFileInfo, strFromU8, unzipSync } from 'fflate';
import { Failure } from '../../../failure';
import type { Cell } from '../types';
import { inThread, ranOut } from './thread';

// The reader fills in every cell up to the farthest one used, so without a limit a tiny file could take gigabytes.
const READING_LIMITS = { heapMb: 256, timeoutMs: 15_000 };
const WRITING_LIMITS = { heapMb: 1024, timeoutMs: 60_000 };

const READ = `async (read, { bytes, maxRows, maxColumns }) => (await read(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data
        .flatMap((cells, index) => (cells.some((cell) => cell !== null) ? [[index + 1, cells.slice(0, maxColumns)]] : []))
        .slice(0, maxRows),
}))`;
const WRITE = '(write, { rows, options }) => write(rows, options).toBuffer()';

type RawSheet = { name: string; rows: [line: number, cells: unknown[]][] };

const INDEX = 'xl/workbook.xml';

/** The workbook's list of sheets. It checks the unpacked size from the archive's directory, before unpacking any sheet. */
function readIndex(bytes: Buffer): string {
    let unpacked = 0;
    const filter = ({ name, originalSize }: UnzipFileInfo) => {
        unpacked += originalSize;
        if (unpacked > IMPORT_LIMITS.unpackedBytes) throw new Failure('list_unpacks_too_large');
        return name === INDEX;
    };
    const index = unzipSync(bytes, { filter })[INDEX];
    if (!index) throw new Failure('list_format');
    return strFromU8(index);
}

/** The rows that have any value, of each sheet that is not hidden. A formula gives the result that was saved with it. */
export async function readWorkbook(bytes: Buffer, size: { maxRows: number; maxColumns: number }): Promise<RawSheet[]> {
    try {
        // Sellers hide the sheet that has their costs, and the reader does not say which sheets are hidden.
        const tags = readIndex(bytes).match(/<(?:\w+:)?sheet [^<>]*/g) ?? [];
        const sheets = await inThread<RawSheet[]>(
            'read-excel-file/universal',
            READ,
            { bytes, ...size },
            READING_LIMITS,
        );
        return sheets.filter((_, index) => !/ state="(?:veryH|h)idden"/.test(tags[index] ?? ''));
    } catch (cause) {
        if (cause instanceof Failure) throw cause;
        throw new Failure(ranOut(cause) ? 'list_unpacks_too_large' : 'list_damaged', { cause });
    }
}

/** The text format keeps a code's zeros, and a title that starts with =, as they are even when the cell is edited. */
const toWorkbookCell = (cell: Cell) => (typeof cell === 'string' ? { value: cell, format: '@' } : cell);

/** One sheet, whose header stays in view. Widths are in characters. */
export async function writeWorkbook(
    sheet: string,
    columns: { label: string; width: number }[],
    cells: Cell[][],
): Promise<Buffer> {
    const header = columns.map(({ label }) => ({ value: label, fontWeight: 'bold' }));
    const rows = [header, ...cells.map((row) => row.map(toWorkbookCell))];
    const options = { sheet, stickyRowsCount: 1, columns: columns.map(({ width }) => ({ width })) };
    return Buffer.from(await inThread<Uint8Array>('write-excel-file/node', WRITE, { rows, options }, WRITING_LIMITS));
}
