import writeWorkbook from 'write-excel-file/node';
import type { clientFor } from './client';

type Client = ReturnType<typeof clientFor>;
export type Rows = (string | number | null)[][];

export const SMALL_LIST: Rows = [
    ['Código', 'Producto', 'Precio', 'Unidad', 'Existencia'],
    ['007', 'Mezclilla rígida 14 oz', 85.5, 'metro', 300],
    ['G-2', 'Gabardina stretch', 1250.5, 'rollo', 12],
    ['H-3', 'Hilo poliéster 40/2', 38, 'cono', 900],
];

const FABRICS = [
    'Mezclilla',
    'Gabardina',
    'Popelina',
    'Manta',
    'Franela',
    'Terciopelo',
    'Lona',
    'Satín',
    'Pana',
    'Lino',
];
const COLORS = ['negro', 'blanco', 'marino', 'rojo', 'vino', 'beige', 'gris'];

export const codeOf = (index: number) => `T-${String(index + 1).padStart(4, '0')}`;

/** A distributor's list of made-up fabrics, with its header. */
export const fabricList = (products: number, priceOf = (index: number) => 40 + (index % 90)): Rows => [
    ['Código', 'Producto', 'Color', 'Ancho', 'Precio', 'Unidad', 'Existencia'],
    ...Array.from({ length: products }, (_, index) => [
        codeOf(index),
        `${FABRICS[index % FABRICS.length]} línea ${index + 1}`,
        COLORS[index % COLORS.length] ?? null,
        1.5,
        priceOf(index),
        'MTS',
        100 + index,
    ]),
];

export function csvText(rows: Rows, separator = ','): string {
    const field = (cell: Rows[0][0]) => {
        const text = String(cell ?? '');
        return text.includes(separator) || /["\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
    };
    return rows.map((row) => `${row.map(field).join(separator)}\r\n`).join('');
}

export const csv = (rows: Rows, separator?: string) => Buffer.from(csvText(rows, separator));

/** Sheets by name. */
export const workbook = (sheets: Record<string, Rows>) =>
    writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const sendList = (seller: Client, file: Buffer | string, name = 'lista.csv') =>
    seller.post('/imports').attach('file', Buffer.from(file), name);

export async function previewList(seller: Client, file: Buffer | string) {
    const { status, body } = await sendList(seller, file);
    if (status !== 201) throw new Error(`Loading the list gave ${status}: ${JSON.stringify(body)}`);
    return body;
}

/** Every page of a list route. */
export async function allItems(client: Client, path: string, query = {}) {
    const items = [];
    let cursor: string | undefined;
    do {
        const { body } = await client.get(path, { ...query, limit: 50, cursor }).expect(200);
        items.push(...body.items);
        cursor = body.nextCursor;
    } while (cursor);
    return items;
}
