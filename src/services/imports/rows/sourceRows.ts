import { ATTRIBUTES, type ColumnRole } from '@mercado-textil/domain';
import { meaningOf, plainWords } from '../tables/labels';
import type { Column, Line, Table } from '../types';
import { isAmount } from './amounts';
import { isFiller } from './words';

export interface Value {
    cell: string | number;
    label: string;
}

/** Where something stands in the list. `id` is unique in the import; corrections and photos refer to it. */
export interface Place {
    id: number;
    sheet: string;
    line: number;
}

/** A row that describes a product, with its values by what they mean. */
export interface SourceRow extends Place {
    /** The nearest section heading above it. */
    heading: string;
    /** A role that several columns share has an entry for each, null where the cell is empty. */
    values: Partial<Record<ColumnRole, (Value | null)[]>>;
}

/** A heading, a note or a total. */
export interface Remark extends Place {
    text: string;
}

export const allOf = (row: SourceRow, role: ColumnRole) => (row.values[role] ?? []).filter((value) => value !== null);
export const valueOf = (row: SourceRow, role: ColumnRole): Value | undefined => allOf(row, role)[0];

const TOTAL = /^(?:(?:gran|sub) ?)?(?:total(?:es)?|sumas?)(?: (?:general|del? .*|\d+.*))?$/;
const NOTE = /^(?:precios? (?:sujet|mas|con|sin|no|en|inclu|valid|vigent)|vigencia|valido hasta|actualizad|elaboro)/;
const CONTACT = /^(?:tel(?:efonos?)?|cel(?:ular)?|whats ?app|correo|e ?mail|contacto|direccion|notas?|fecha)$/;
const LONGEST_HEADING = 60;

/** What a variant takes from its product's row, where its own cell is empty. */
const NOT_INHERITED: ReadonlySet<string> = new Set<ColumnRole>([
    'code',
    'listingId',
    'stock',
    'color',
    'size',
    'variant',
    'optionValue',
    'salePrice',
    'productType',
]);

/** A cell merged over several rows holds for each of them, but for what only one product can have. */
const NOT_SHARED: readonly Column['role'][] = ['code', 'listingId', 'stock'];

const FREE_TEXT: readonly ColumnRole[] = [
    'code',
    'name',
    'description',
    ...ATTRIBUTES.flatMap(({ key, type }) => (type === 'text' ? key : [])),
];

function withMerged({ columns }: Table, { line, cells, merged }: Line): Line {
    if (!merged) return { line, cells };
    const shared = (index: number) => (NOT_SHARED.includes(columns[index]?.role ?? null) ? null : merged[index]);
    return { line, cells: cells.map((cell, index) => cell ?? shared(index) ?? null) };
}

function valuesOf({ columns }: Table, { cells }: Line): SourceRow['values'] {
    const values: SourceRow['values'] = {};
    // In our own export, a text such as "S/N" is what the seller wrote.
    const isExported = Boolean(cells[columns.findIndex(({ role }) => role === 'listingId')]);
    columns.forEach(({ role, label }, index) => {
        const cell = cells[index] ?? null;
        const isEmpty = cell === null || (isFiller(cell) && !(isExported && role && FREE_TEXT.includes(role)));
        if (role) (values[role] ??= []).push(isEmpty ? null : { cell, label });
    });
    return values;
}

function inherit(row: SourceRow, from: SourceRow): void {
    for (const role of Object.keys(from.values) as ColumnRole[]) {
        if (!NOT_INHERITED.has(role) && !valueOf(row, role)) row.values[role] = from.values[role];
    }
}

const OPTION_ROLES: ReadonlySet<ColumnRole | undefined> = new Set([
    'color',
    'width',
    'size',
    'brand',
    'model',
    'composition',
    'material',
    'weight',
    'unit',
] as const);

/** Online shops keep a pair of columns for each option: its name, such as "Color", and its value. */
function withOptions(row: SourceRow): SourceRow {
    const values = { ...row.values };
    row.values.optionValue?.forEach((value, index) => {
        const label = String(row.values.optionName?.[index]?.cell ?? '');
        if (!value || value.cell === 'Default Title') return;
        const named = meaningOf(label)?.role;
        const role = named && OPTION_ROLES.has(named) ? named : 'variant';
        values[role] = [...(values[role] ?? []), { cell: value.cell, label }];
    });
    return { ...row, values };
}

function isRemark(row: SourceRow, texts: string[]): boolean {
    if (valueOf(row, 'listingId')) return false;
    const [first = ''] = texts;
    const openings = [first, valueOf(row, 'name')?.cell].map(plainWords);
    if (texts.length === 1 || openings.some((words) => [TOTAL, NOTE, CONTACT].some((pattern) => pattern.test(words))))
        return true;
    if (/^\D{1,30}:$/.test(first) && !valueOf(row, 'code')) return true;
    return valueOf(row, 'productType')?.cell === 'variable';
}

/** The row's texts. A name with nothing beside it but words in unused columns counts as standing alone. */
function textsOf({ columns }: Table, { cells }: Line): string[] {
    const counted = cells.filter((cell, index) => cell !== null && (columns[index]?.role || isAmount(cell)));
    const isAlone = counted.length === 1 && columns.some(({ role }) => role === 'price');
    return (isAlone && !isAmount(counted[0] ?? null) ? counted : cells.filter((cell) => cell !== null)).map(String);
}

const has = (row: SourceRow, ...roles: ColumnRole[]) => roles.some((role) => valueOf(row, role));

/** Sorts a table's rows into products and remarks. `firstId` numbers them. */
export function sortRows(table: Table, firstId: number): { rows: SourceRow[]; remarks: Remark[] } {
    const rows: SourceRow[] = [];
    const remarks: Remark[] = [];
    const parents = new Map<string, SourceRow>();
    // The line above the header is the first heading, unless it is the list's title or a date.
    let heading =
        table.preamble
            .slice(-1)
            .find((text) => /^(?!lista|precios|cat[aá]logo)\D+$/i.test(text) && text.split(' ').length <= 3) ?? '';
    let above: SourceRow | undefined;

    table.rows.forEach((written, index) => {
        const line = withMerged(table, written);
        const place = { id: firstId + index, sheet: table.sheet, line: line.line };
        const row = { ...place, heading, values: valuesOf(table, line) };
        const texts = textsOf(table, line);
        const group = valueOf(row, 'group')?.cell;
        const isVariable = valueOf(row, 'productType')?.cell === 'variable';
        // WooCommerce's variants name their parent by its code, or else as "id:" and the first column.
        if (isVariable) for (const key of [valueOf(row, 'code')?.cell, `id:${texts[0]}`]) parents.set(`${key}`, row);

        const isNamed = has(row, 'name');
        const isVariant = !isNamed && has(row, 'color', 'size', 'variant', 'optionValue');
        const parent = group === undefined ? isVariant && above : parents.get(`${group}`);
        // A shop adds a row with nothing else for each further picture, and a list may end with bare sums.
        const isBare =
            !isNamed &&
            !isVariant &&
            !has(row, 'code', 'listingId', 'unit') &&
            (parent || index === table.rows.length - 1 || !has(row, 'price'));

        if (isBare || (isRemark(row, texts) && !(isVariant && parent && !texts.join().includes(':')))) {
            const text = isVariable ? String(valueOf(row, 'name')?.cell) : texts.join(' ');
            if (texts.length === 1 && text.length <= LONGEST_HEADING) heading = text;
            if (!(isBare && parent)) remarks.push({ ...place, text });
            above = undefined;
            return;
        }
        if (parent) inherit(row, parent);
        else if (group !== undefined) parents.set(`${group}`, row);
        rows.push(withOptions(row));
        above = row;
    });
    return { rows, remarks };
}
