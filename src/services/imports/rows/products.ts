import {
    ATTRIBUTES,
    type AttributeKey,
    DESCRIPTION_MAX,
    type Kind,
    type RowCorrection,
    cleanLine,
    cleanParagraphs,
    findColor,
} from '@mercado-textil/domain';
import { compile } from 'html-to-text';
import { Failure } from '../../../failure';
import { mapPaced } from '../../pacing';
import { PROBLEMS, RowProblem } from '../plan/problems';
import { QUESTIONS, type RaisedQuestions } from '../plan/questions';
import { KIND_WORDS } from '../tables/exportLayout';
import { plainWords } from '../tables/labels';
import type { Corrections, Table } from '../types';
import { alteredCellIn } from './alteredCells';
import { decimalMarkIn, isAmount } from './amounts';
import { type Place, type Remark, type SourceRow, type Value, allOf, sortRows, valueOf } from './sourceRows';
import { type TableTerms, type Terms, readTerms } from './terms';
import { namesForeignMoney, plusVatIn, readCondition, readState, readYesNo, unitIn } from './words';

/** What one row says, before it is compared with the seller's listings. */
export interface Product extends Place {
    name: string;
    /** The name, with whatever tells it from its namesakes in the list. */
    title: string;
    sku?: string;
    /** Only our own export has it. */
    listingId?: string;
    kind: Kind;
    description?: string;
    condition?: ReturnType<typeof readCondition>;
    state?: ReturnType<typeof readState>;
    municipality?: string;
    /** False when it is out of stock or withdrawn. */
    available?: boolean;
    terms: Terms;
    details: Partial<Record<AttributeKey, Value>>;
    variants: Value[];
    /** What helps to file it: its category cells, its section, and the names of its sheet and its column. */
    hints: { categories: string[]; heading: string; table: string };
    correction: RowCorrection;
    /** The rows that it stands for, when colors were combined. */
    combines?: Product[];
    problem?: RowProblem;
}

export const isForSale = ({ available, terms }: Product) => available !== false && terms.quantity !== 0;

const HTML = /<\/?(?:p|br|div|span|ul|li|b|i|em|strong|h\d|table|a|meta)\b[^<>]*>|&(?:nbsp|amp|[a-z]acute|ntilde);/i;

const htmlToText = compile({
    wordwrap: false,
    limits: { maxDepth: 30 },
    selectors: [
        { selector: 'a', options: { ignoreHref: true } },
        { selector: 'img', format: 'skip' },
        { selector: 'ul', options: { itemPrefix: '• ' } },
        ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
    ],
});

/** Shops export HTML, and WooCommerce writes a line break as \n. */
function withoutMarkup(cell: string | number): string {
    const text = String(cell).replace(/\n?\\n/g, '\n');
    const plain = HTML.test(text)
        ? htmlToText(/<(?:p|br|div|li)\b/.test(text) ? text : text.replaceAll('\n', '<br>'))
        : text;
    return cleanParagraphs(
        plain
            .replace(/[^\S\n]+/g, ' ')
            .replace(/ ?\n ?/g, '\n')
            .replace(/\n{3,}/g, '\n\n'),
    );
}

/** Under "GABARDINA", a row may say just "Negro" or "20 cm". Beside a brand and a model, it may say just "Recta". */
function nameOf(written: string, row: SourceRow): string {
    const { heading } = row;
    if (/^\p{L}+$/u.test(written) && valueOf(row, 'model')) {
        return cleanLine([written, valueOf(row, 'brand')?.cell, valueOf(row, 'model')?.cell].join(' '));
    }
    const isBare = findColor(written) || /^(?:#|no\.? ?)?\d[\d./]* ?\p{L}{0,2}$/iu.test(written);
    return isBare && heading ? `${heading.replace(/:$/, '')} ${written}` : written;
}

function describe(row: SourceRow, tableHint: string, correction: RowCorrection): Omit<Product, 'terms'> {
    const { id, sheet, line, heading } = row;
    const lineOf = (role: 'code' | 'listingId' | 'municipality') =>
        cleanLine(`${valueOf(row, role)?.cell ?? ''}`) || undefined;
    const listingId = lineOf('listingId');
    // Our own export holds the seller's text exactly as it is stored.
    const textOf = ({ cell }: Value) => (listingId ? String(cell) : withoutMarkup(cell));
    const written = cleanLine(allOf(row, 'name').map(textOf).join(' '));
    const name = correction.title ?? (listingId ? written : nameOf(written, row));
    const flags = allOf(row, 'available').flatMap(({ cell }) => readYesNo(cell) ?? []);
    const kind = plainWords(valueOf(row, 'kind')?.cell);
    return {
        id,
        sheet,
        line,
        name,
        title: name,
        sku: lineOf('code'),
        listingId,
        kind: Object.values(KIND_WORDS.request).some((word) => plainWords(word) === kind) ? 'request' : 'offer',
        description:
            [...new Set(allOf(row, 'description').map(textOf))]
                .sort((a, b) => a.length - b.length)
                .join('\n\n')
                .slice(0, DESCRIPTION_MAX * 2) || undefined,
        condition: readCondition(valueOf(row, 'condition')?.cell),
        state: readState(valueOf(row, 'state')?.cell),
        municipality: lineOf('municipality'),
        // Giving it stock by hand says that there is some.
        available: flags.length > 0 && !correction.quantity ? flags.every(Boolean) : undefined,
        details: Object.fromEntries(
            ATTRIBUTES.flatMap(({ key }) =>
                allOf(row, key)
                    .slice(0, 1)
                    .map((value) => [key, value]),
            ),
        ),
        variants: allOf(row, 'variant'),
        hints: { categories: allOf(row, 'category').map(({ cell }) => String(cell)), heading, table: tableHint },
        correction,
    };
}

function tableTermsOf(table: Table, rows: SourceRow[], remarks: Remark[]): TableTerms {
    const notes = [...table.preamble, ...remarks.map(({ text }) => text)].map((note) => note.slice(0, 300));
    const aboutPrices = notes.flatMap((note) => /\b(?:precios?|prices?|moneda)\b[^.;]*/i.exec(note) ?? []);
    const amounts = rows.flatMap((row) =>
        (['price', 'salePrice', 'wholesalePrice', 'stock', 'width'] as const).flatMap((role) => allOf(row, role)),
    );
    const stocks = rows.flatMap((row) => allOf(row, 'stock'));
    const units = aboutPrices
        .flatMap((note) => /\b(?:por|x|per) \S+/i.exec(note) ?? [])
        .flatMap((per) => unitIn(per) ?? []);
    return {
        decimalMark: decimalMarkIn(amounts.map(({ cell }) => cell)),
        padsStock: stocks.length > 1 && stocks.every(({ cell }) => /\.\d{3}$/.test(`${cell}`)),
        plusVat: notes.map(plusVatIn).find((flag) => flag !== undefined),
        soldBy: new Set(units).size === 1 ? units[0] : undefined,
        foreignMoney: aboutPrices.find((note) => namesForeignMoney(note) && !/peso|mxn|cambio/i.test(note)),
    };
}

/** Where several columns of amounts could be the price, the seller says which. Returns undefined until then. */
function withPriceColumn(table: Table, index: number, questions: RaisedQuestions): Table | undefined {
    if (table.columns.some(({ role }) => role === 'price' || role === 'salePrice')) return table;
    const choices = table.columns.flatMap(({ role, label }, column) => {
        const examples = role
            ? []
            : table.rows
                  .slice(0, 20)
                  .map(({ cells }) => cells[column] ?? null)
                  .filter(isAmount);
        const text = `${label && `${label}: `}${examples.slice(0, 3).join(', ')}`;
        return examples.length > 0 ? [[column, { es: text, en: text }] as const] : [];
    });
    if (choices.length === 0) return table;
    const answer = questions.ask(
        QUESTIONS.priceColumn(index, Object.fromEntries(choices)),
        table.sheet,
        table.rows.length,
    );
    const columns = table.columns.map((column, at) =>
        `${at}` === answer ? { ...column, role: 'price' as const } : column,
    );
    return answer ? { ...table, columns } : undefined;
}

/** Reads a table's rows. `firstId` numbers them, and `room` is how many more products the list may have. */
export async function readProducts(
    given: Table,
    { index, firstId, room }: { index: number; firstId: number; room: number },
    corrections: Corrections,
    questions: RaisedQuestions,
): Promise<{ products: Product[]; remarks: Remark[] }> {
    const priced = withPriceColumn(given, index, questions);
    const table = priced ?? given;
    const { rows, remarks } = sortRows(table, firstId);
    if (rows.length > room) throw new Failure('list_too_long');
    const terms = tableTermsOf(table, rows, remarks);
    const tableHint = `${table.sheet} ${table.columns.find(({ role }) => role === 'name')?.label ?? ''}`;

    const products = await mapPaced(rows, (row): Product => {
        const correction = corrections.rows[row.id] ?? {};
        const product = {
            ...describe(row, tableHint, correction),
            ...readTerms({ row, table: terms, questions }, correction),
        };
        if (correction.leftOut) return { ...product, problem: new RowProblem(PROBLEMS.leftOut) };
        const altered = alteredCellIn(row, correction);
        if (altered) return { ...product, problem: altered };
        const lacksPrice = !priced && correction.price === undefined;
        return lacksPrice ? { ...product, problem: new RowProblem(PROBLEMS.noPriceColumn) } : product;
    });
    return { products, remarks };
}
