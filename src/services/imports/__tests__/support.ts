import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { type Rows, workbook } from '../../../../tests/support/priceLists';
import { readPriceList } from '../files/readPriceList';
import { planImport } from '../plan/plan';
import { NO_CORRECTIONS } from '../types';

const seller = { authId: 'a@example.com', whatsapp: null, callPhone: null, state: 'PUE', municipality: 'Tehuacán' };

/** The listings that a file would create, and the causes of the rows that it would skip. */
export async function read(file: Buffer | string, answers = {}) {
    const tables = await readPriceList(Buffer.from(file));
    const corrections = { ...NO_CORRECTIONS, answers };
    const { rows, overview } = await planImport({
        tables,
        corrections,
        seller,
        listings: [],
        loadedAt: new Date(),
        language: 'es',
    });
    return {
        listings: rows.flatMap(({ write }) => write?.create ?? []),
        problems: rows.flatMap(({ summary }) => summary.problem ?? []),
        questions: overview.questions.map(({ id }) => id),
    };
}

export async function editedWorkbook(
    rows: Rows,
    edit: (xml: string) => string,
    { path = 'xl/worksheets/sheet1.xml', before = {} } = {},
) {
    const parts = unzipSync(await workbook({ ...before, Hoja1: rows }));
    return Buffer.from(zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) }, { level: 1 }));
}
