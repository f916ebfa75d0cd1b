import { IMPORT_LIMITS } from '@mercado-textil/domain';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { Failure } from '../../../failure';
import type { Cell } from '../types';
import { inThread, ranOut } from './thread';

const READING_LIMITS = { heapMb: 384, timeoutMs: 15_000 };
const WRITING_LIMITS = { heapMb: 1024, timeoutMs: 60_000 };

export interface ShownSheet {
    name: string;
    lines: { line: number; values: unknown[]; merged?: unknown[] }[];
    /** It has more rows than were read. */
    isCutShort: boolean;
}

/** Reads only the archive's directory. */
function checkArchive(bytes: Buffer): void {
    let unpackedBytes = 0;
    let isWorkbook = false;
    const filter = ({ name, originalSize, size }: UnzipFileInfo) => {
        unpackedBytes += Math.max(originalSize, size);
        if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw new Failure('list_unpacks_too_large');
        isWorkbook ||= name === 'xl/workbook.xml';
        return false;
    };
    unzipSync(bytes, { filter });
    if (!isWorkbook) throw new Failure('list_format');
}

/** What the seller sees: the filled rows, without hidden sheets, rows or columns. A formula gives its saved result. */
export async function readWorkbook(
    bytes: Buffer,
    size: { maxLines: number; maxColumns: number },
): Promise<ShownSheet[]> {
    try {
        checkArchive(bytes);
        return await inThread<ShownSheet[]>('readSheets', { bytes, ...size }, READING_LIMITS);
    } catch (cause) {
        if (cause instanceof Failure) throw cause;
        throw new Failure(ranOut(cause) ? 'list_unpacks_too_large' : 'list_damaged', { cause });
    }
}

/** One sheet, whose header stays in view. Widths are in characters. */
export async function writeWorkbook(
    sheet: string,
    columns: { label: string; width: number }[],
    rows: Cell[][],
): Promise<Buffer> {
    return Buffer.from(await inThread<Uint8Array>('writeSheet', { sheet, columns, rows }, WRITING_LIMITS));
}
