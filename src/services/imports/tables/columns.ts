import { type ColumnRole, TITLE_LENGTH, findColor, readTitle } from '@mercado-textil/domain';
import { isAmount, readWidth } from '../rows/amounts';
import { readCondition, readState, readUnit, readYesNo } from '../rows/words';
import type { Cell, Column, Line } from '../types';
import { meaningOf, plainWords } from './labels';

const SAMPLE_ROWS = 200;

/** Roles that several columns may share. */
export const REPEATABLE: ReadonlySet<ColumnRole> = new Set([
    'wholesalePrice',
    'wholesaleFrom',
    'description',
    'category',
    'variant',
    'available',
    'optionName',
    'optionValue',
]);

type Value = NonNullable<Cell>;

interface Candidate extends Column {
    rank: number;
    values: Value[];
}

function candidatesOf(labels: Cell[], rows: Line[]): Candidate[] {
    const products = rows.filter(({ cells }) => cells.filter((cell) => cell !== null).length > 1);
    const width = products.reduce((widest, { cells }) => Math.max(widest, cells.length), labels.length);
    return Array.from({ length: width }, (_, index) => ({
        label: String(labels[index] ?? ''),
        role: null,
        rank: Infinity,
        ...meaningOf(labels[index]),
        values: products.flatMap(({ cells }) => cells[index] ?? []).slice(0, SAMPLE_ROWS),
    }));
}

const mostly = ({ values }: Candidate, test: (value: Value) => unknown) =>
    values.filter(test).length > values.length * 0.6;

const isCode = (value: Value) => /^\S*\d\S*$/.test(String(value));
const isWordy = (value: Value) => /\p{L}{3}/u.test(String(value)) && !isCode(value) && !isAmount(value);
/** 1, 2, 3: it numbers the rows, and would name other products in the seller's next list. */
const isCounter = ({ values }: Candidate) =>
    values.length > 1 && values.every((value, at) => `${value}` === `${at + 1}`);

/** Some labels mean several things: "Estado", "Tipo", "Disponible", "Medida". The values say which. */
function roleByValues(column: Candidate): ColumnRole | null {
    const { role, label } = column;
    if (column.values.length === 0) return role === 'price' ? role : null;
    switch (role) {
        case 'state':
            if (mostly(column, readCondition)) return 'condition';
            if (mostly(column, readState)) return role;
            return mostly(column, (value) => readYesNo(value) !== undefined) ? 'available' : null;
        case 'category':
            return mostly(column, (value) => /^(simple|variable|variation)\b/.test(`${value}`)) ? 'productType' : role;
        case 'stock':
            // WooCommerce's "¿Existencias?" holds 1 for yes.
            return label.includes('?') ? 'available' : role;
        case 'size':
            return mostly(column, (value) => !/\d/.test(`${value}`) && readUnit(value)) ? 'unit' : role;
        case 'unit':
            return /^(presentacion|empaque)$/.test(plainWords(label)) && !mostly(column, readUnit) ? 'variant' : role;
        case 'code':
            return /^id\b/i.test(label) && isCounter(column) ? null : role;
        default:
            return role;
    }
}

const withRole = (columns: Candidate[], role: ColumnRole | null) => columns.filter((column) => column.role === role);

/** Of "Precio 2026" and "Precio 2027", the later one holds. */
const yearOf = ({ label }: Candidate) => Number(/\b20\d\d\b/.exec(label)?.[0] ?? 0);

function keepBestOfEach(columns: Candidate[]): void {
    const taken = new Set<ColumnRole>();
    const filledFirst = (column: Candidate) => (column.values.length > 0 ? 0 : 1);
    for (const column of columns.toSorted(
        (a, b) => filledFirst(a) - filledFirst(b) || a.rank - b.rank || yearOf(b) - yearOf(a),
    )) {
        if (!column.role || REPEATABLE.has(column.role)) continue;
        if (!taken.has(column.role)) taken.add(column.role);
        else column.role = column.role === 'name' ? 'category' : null;
    }
}

function wordiest(columns: Candidate[]): Candidate | undefined {
    const variety = ({ values }: Candidate) => [...new Set(values)].join('').length;
    return columns.filter((column) => mostly(column, isWordy)).sort((a, b) => variety(b) - variety(a))[0];
}

/** Many lists name their goods under "Descripción", and keep "Artículo" for the code. */
function settleName(columns: Candidate[]): void {
    const [named] = withRole(columns, 'name');
    const [described] = withRole(columns, 'description').sort((a, b) => a.rank - b.rank);
    if (named && !(described && mostly(named, isCode))) return;
    if (named) named.role = withRole(columns, 'code').length > 0 ? null : 'code';
    const isRemark = described && !/^desc/.test(plainWords(described.label));
    const spare: (ColumnRole | null)[] = [null, 'code', 'category', 'model', 'material'];
    const best =
        described && !isRemark
            ? described
            : (wordiest(columns.filter(({ role }) => spare.includes(role))) ?? described);
    if (best) best.role = 'name';
}

function settlePrices(columns: Candidate[]): void {
    // With no retail price, the first wholesale one is the price.
    const [wholesale] = withRole(columns, 'wholesalePrice');
    if (wholesale && withRole(columns, 'price').length === 0) wholesale.role = 'price';

    columns.forEach((column, index) => {
        const followsWholesale = columns[index - 1]?.role === 'wholesalePrice';
        const isItsQuantity = column.role === 'minimumOrder' && followsWholesale;
        if (isItsQuantity && withRole(columns, 'wholesaleFrom').length === 0) column.role = 'wholesaleFrom';
    });
    if (withRole(columns, 'wholesalePrice').length > 0) return;
    for (const column of withRole(columns, 'wholesaleFrom')) column.role = 'minimumOrder';
}

function settle(columns: Candidate[]): Column[] {
    keepBestOfEach(columns);
    settleName(columns);
    settlePrices(columns);
    return columns.map(({ label, role }) => ({ label, role }));
}

export const columnsByLabel = (labels: Cell[], rows: Line[]): Column[] =>
    settle(candidatesOf(labels, rows).map((column) => ({ ...column, role: roleByValues(column) })));

function guessRole(column: Candidate): ColumnRole | null {
    if (mostly(column, (value) => `${value}`.includes('$') && isAmount(value))) return 'price';
    if (mostly(column, (value) => !/\d/.test(`${value}`) && readUnit(value))) return 'unit';
    if (mostly(column, (value) => findColor(`${value}`))) return 'color';
    if (mostly(column, readCondition)) return 'condition';
    const isUnique = new Set(column.values).size === column.values.length;
    return isUnique && mostly(column, (value) => isCode(value) && /^0\d|^\p{L}/u.test(`${value}`)) ? 'code' : null;
}

const isFabricWidth = (value: Value) => /^[0-3][.,]\d/.test(`${value}`) && (readWidth(value, '') ?? 0) >= 0.7;
const isFabric = (value: Value) => readTitle(`${value}`.slice(0, TITLE_LENGTH.max)).category === 'fabrics';

/** The price is left open, to be asked, unless just one column can be it. */
export function columnsByValues(labels: Cell[], rows: Line[]): Column[] {
    const columns = candidatesOf(labels, rows).map((column) => ({ ...column, role: column.role ?? guessRole(column) }));
    const prices = withRole(columns, 'price');
    if (prices.length > 1) for (const column of prices) column.role = null;

    const amounts = () => withRole(columns, null).filter((column) => mostly(column, isAmount) && !isCounter(column));
    // Among fabrics "1.50" is a width. Among buttons it would be the price.
    const width = amounts().find((column) => column.values.every(isFabricWidth));
    const hasOthers = amounts().length > 1 || prices.length > 0;
    const names = wordiest(withRole(columns, null));
    if (width && hasOthers && names && mostly(names, isFabric)) width.role = 'width';

    const [only, another] = amounts();
    if (only && !another && prices.length === 0) only.role = 'price';
    return settle(columns);
}
