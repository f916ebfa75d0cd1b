import {
    type AdvertProduct,
    DESCRIPTION_MAX,
    IMPORT_LIMITS,
    PRICE_BASIS_NAMES,
    readAdvert,
} from '@mercado-textil/domain';
import { Failure } from '../../../failure';
import { mapPaced } from '../../pacing';
import type { Table } from '../types';
import { type Exportable, exportLayout } from './exportLayout';

const LONGEST_LINE = 500;
const HEADING_LINES = 3;

const isPriced = (line: string) => /\$ ?\d|\d ?(?:pesos|mxn)\b|\s\d[\d,.]*$/i.test(line);

/** A price that the reader would have asked about is kept as text, so that its row names the doubt. */
function withPriceDoubt({ priceQuestion: doubt, ...product }: AdvertProduct): Exportable {
    if (!doubt) return product;
    const prices = doubt.choices.map(({ price }) => price);
    if (doubt.reason === 'basis') return { ...product, price: `$${doubt.amount} ${PRICE_BASIS_NAMES[doubt.basis].es}` };
    const [low = 0] = prices.sort((a, b) => a - b);
    return {
        ...product,
        price: doubt.reason === 'ambiguous' ? low.toFixed(3) : prices.map((price) => `$${price}`).join(' o ') + '?',
    };
}

function productsIn(message: string): AdvertProduct[] {
    const { draft, products, priceQuestion } = readAdvert(message);
    return products ?? (draft.price !== undefined || priceQuestion ? [{ ...draft, priceQuestion }] : []);
}

/** The reader takes a message of ordinary length. A longer one is read in parts, each under the heading before it. */
function partsOf(lines: string[]): string[] {
    const parts: string[][] = [[]];
    let heading: string[] = [];
    let length = 0;
    lines.forEach((line, index) => {
        if (length + line.length > DESCRIPTION_MAX && isPriced(lines[index - 1] ?? '')) {
            parts.push(isPriced(line) ? [...heading] : []);
            length = 0;
        }
        if (!isPriced(line))
            heading = isPriced(lines[index - 1] ?? '') ? [line] : [...heading, line].slice(-HEADING_LINES);
        parts.at(-1)?.push(line);
        length += line.length + 1;
    });
    return parts.map((part) => part.join('\n'));
}

/** A message that names products and prices in words, as a table in our own layout. */
export async function tableFromMessage(text: string): Promise<Table[]> {
    const lines = text.split(/\r\n?|\n/, IMPORT_LIMITS.rows * 3).map((line) => line.trim());
    if (lines.length >= IMPORT_LIMITS.rows * 3 || lines.filter(isPriced).length > IMPORT_LIMITS.rows) {
        throw new Failure('list_too_long');
    }
    const isShort = text.length <= DESCRIPTION_MAX * 2;
    if (!isShort && lines.some((line) => line.length > LONGEST_LINE)) return [];
    const parts = isShort ? [text] : partsOf(lines.filter(Boolean));
    const products = (await mapPaced(parts, productsIn)).flat();
    const { columns, cellsOf } = exportLayout('es');
    const rows = products.map((product, index) => ({ line: index + 1, cells: cellsOf(withPriceDoubt(product)) }));
    return rows.length > 0 ? [{ sheet: '', columns, preamble: [], rows }] : [];
}
