import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { IMPORT_LIMITS } from '@mercado-textil/domain';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { Failure } from '../../../failure';

const HEAP_MB = 256;
const TIMEOUT_MS = 15_000;

type RawSheet = { name: string; rows: [line: number, cells: unknown[]][] };

// The library fills in every cell up to the farthest one used, so a tiny file can ask for gigabytes. A thread of its own
// bounds that, and keeps the parsing from delaying other requests.
const READ_IN_THREAD = `
const { parentPort, workerData: { library, bytes, maxRows, maxColumns } } = require('node:worker_threads');
const filledRows = (data) => data
    .flatMap((cells, index) => (cells.some((cell) => cell !== null) ? [[index + 1, cells.slice(0, maxColumns)]] : []))
    .slice(0, maxRows);
require(library)(bytes).then((sheets) =>
    parentPort.postMessage(sheets.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) }))));`;

/** The archive's directory, read without unpacking anything. */
function entriesOf(bytes: Buffer): UnzipFileInfo[] {
    const entries: UnzipFileInfo[] = [];
    try {
        unzipSync(bytes, { filter: (entry) => !entries.push(entry) });
    } catch (cause) {
        throw new Failure('list_damaged', { cause });
    }
    return entries;
}

/** The rows that have any value, of every sheet. A formula gives the result that was saved with it. */
export async function readWorkbook(bytes: Buffer, size: { maxRows: number; maxColumns: number }): Promise<RawSheet[]> {
    const entries = entriesOf(bytes);
    if (!entries.some(({ name }) => name === 'xl/workbook.xml')) throw new Failure('list_format');
    const unpacked = entries.reduce((sum, { originalSize }) => sum + originalSize, 0);
    if (unpacked > IMPORT_LIMITS.unpackedBytes) throw new Failure('list_unpacks_too_large');

    const worker = new Worker(READ_IN_THREAD, {
        eval: true,
        execArgv: [],
        workerData: { library: require.resolve('read-excel-file/universal'), bytes, ...size },
        resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    });
    try {
        const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
        return sheets as RawSheet[];
    } catch (cause) {
        const { code } = cause as NodeJS.ErrnoException;
        const ranOut = code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
        throw new Failure(ranOut ? 'list_unpacks_too_large' : 'list_damaged', { cause });
    } finally {
        void worker.terminate();
    }
}
