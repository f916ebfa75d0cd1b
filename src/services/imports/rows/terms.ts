import {
    INPUT_PROBLEMS,
    PACKS,
    PRICE_PLACES,
    QUANTITY_PLACES,
    type RowCorrection,
    TITLE_LENGTH,
    UNITS,
    cleanLine,
    cutText,
    marketDay,
    parseAmount,
} from '@mercado-textil/domain';
import { PROBLEMS, RowProblem, cellProblem } from '../plan/problems';
import { QUESTIONS, type RaisedQuestions } from '../plan/questions';
import { plainWords } from '../tables/labels';
import { type DecimalMark, readAmount, splitAmount } from './amounts';
import { type SourceRow, type Value, allOf, valueOf } from './sourceRows';
import {
    type SoldBy,
    isDetailedUnit,
    namesForeignMoney,
    namesPair,
    plusVatIn,
    readUnit,
    readYesNo,
    unitIn,
} from './words';

/** What holds for a whole table. */
export interface TableTerms {
    decimalMark?: DecimalMark;
    /** Its stock is always written with three decimals, as stock programs do. */
    padsStock: boolean;
    plusVat?: boolean;
    soldBy?: SoldBy;
    /** The note that puts its prices in another currency. */
    foreignMoney?: string;
}

/** A line for the description, for what the listing has no field for. */
export type Note = [label: string, text: string];

/** A volume price, with the quantity that it starts at if the list says. */
interface Wholesale {
    label: string;
    price: number;
    from?: number;
}

/** The price, unit and stock that a row states. What it leaves empty is absent. */
export interface Terms extends Partial<SoldBy> {
    price?: number | null;
    /** Empty when the list has columns for them and this row leaves them blank. */
    wholesale?: Wholesale[];
    plusVat?: boolean;
    quantity?: number;
    /** What the stock is counted in, where the list says. */
    stockUnit?: SoldBy;
    notes: Note[];
}

interface Reading {
    row: SourceRow;
    table: TableTerms;
    questions: RaisedQuestions;
}

const TO_AGREE =
    /^(?:precio )?(?:a |por |bajo )?(?:convenir|tratar|consultar?|cotizar|cotizacion|preguntar?|negotiable|negociable)\b/;

export function soldByOf(answer: string | null): SoldBy | undefined {
    const [unit, pack] = [UNITS.find((one) => one === answer), PACKS.find((one) => one === answer)];
    return pack ? { unit: 'piece', pack } : unit && { unit, pack: null };
}

function amountIn(
    { cell }: Value,
    role: 'price' | 'wholesalePrice' | 'wholesaleFrom' | 'stock',
    reading: Reading,
): number {
    const { questions, table } = reading;
    const places = role === 'price' || role === 'wholesalePrice' ? PRICE_PLACES : QUANTITY_PLACES;
    const { amount } = splitAmount(cell);
    let parsed = readAmount(amount, places, table.decimalMark, role === 'stock' && table.padsStock);
    if ('error' in parsed && parsed.error === 'amountAmbiguous' && /\d[.,]\d{3}/.test(`${amount}`)) {
        const mark = questions.ask(QUESTIONS.decimalMark, String(cell)) as DecimalMark | null;
        if (mark) parsed = readAmount(amount, places, mark, true);
    }
    if ('error' in parsed) throw cellProblem(role, cell, INPUT_PROBLEMS[parsed.error]);
    return parsed.value;
}

/** A shop keeps the sale price of a sale that is over. */
function isOnSale(row: SourceRow): boolean {
    const lastDay = String(valueOf(row, 'saleEnds')?.cell)
        .match(/\d{4}-\d\d-\d\d/g)
        ?.at(-1);
    return !lastDay || lastDay >= marketDay(new Date());
}

/** Outside our own export, a price of 0 is a formula over an empty cell, or a product that was never priced. */
const isUnpriced = (price: number | undefined, row: SourceRow) => price === 0 && !valueOf(row, 'listingId');

function priceIn(reading: Reading): number | null | undefined {
    const { row, table } = reading;
    const [regular, sale] = [valueOf(row, 'price'), valueOf(row, 'salePrice')];
    if (regular && TO_AGREE.test(plainWords(regular.cell))) return null;
    const foreign = [valueOf(row, 'currency')?.cell, regular?.label].find((text) => namesForeignMoney(`${text}`));
    const currency = foreign ?? (valueOf(row, 'currency') ? undefined : table.foreignMoney);
    if (regular && currency) throw cellProblem('currency', currency, INPUT_PROBLEMS.amountForeign);
    const written = regular && amountIn(regular, 'price', reading);
    const price = isUnpriced(written, row) ? undefined : written;
    const isReduced = sale && isOnSale(row) && readYesNo(sale.cell) === undefined;
    const reduced = (isReduced && amountIn(sale, 'price', reading)) || undefined;
    return price && reduced ? Math.min(price, reduced) : (price ?? reduced);
}

/** The 50 of "Mayoreo (50+ m)" or "Desde 1,000 pzas". The 2 of "Mayoreo 2" only numbers the column. */
function quantityInLabel(label: string): number | undefined {
    const [digits = ''] = /\d[\d,]*(?![\d,]* ?%)/.exec(label) ?? [];
    const parsed = parseAmount(digits, 0);
    const isOrdinal = /(?:mayoreo|mayorista|precio|price) [1-4]$/.test(plainWords(label));
    return 'value' in parsed && parsed.value > 1 && !isOrdinal ? parsed.value : undefined;
}

function wholesaleIn(basePrice: number, reading: Reading): Wholesale[] | undefined {
    const { row } = reading;
    const { wholesalePrice: prices, wholesaleFrom: quantities = [] } = row.values;
    return prices?.flatMap((value, index) => {
        const price = value && !TO_AGREE.test(plainWords(value.cell)) && amountIn(value, 'wholesalePrice', reading);
        if (!value || typeof price !== 'number' || isUnpriced(price, row)) return [];
        if (price === basePrice || (price > basePrice && valueOf(row, 'salePrice'))) return [];
        // One column of quantities beside several of prices belongs to the last.
        const stated =
            quantities.length === prices.length ? quantities[index] : index === prices.length - 1 && quantities[0];
        const label = cleanLine(value.label);
        return { label, price, from: stated ? amountIn(stated, 'wholesaleFrom', reading) : quantityInLabel(label) };
    });
}

const isPricedByPair = (row: SourceRow) =>
    namesPair(valueOf(row, 'price')?.cell) || namesPair(valueOf(row, 'price')?.label);

/** The unit that goes with the price comes first: "Precio por pieza" outranks a unit of "caja". */
function soldByIn({ row, table, questions }: Reading): SoldBy | undefined {
    const price = valueOf(row, 'price');
    const withPrice = price && (splitAmount(price.cell).soldBy ?? unitIn(price.label));
    const unit = isPricedByPair(row) ? 'par' : valueOf(row, 'unit')?.cell;
    if (withPrice || unit === undefined) return withPrice ?? table.soldBy;
    const words = cutText(plainWords(unit), 40).trim();
    const name = cutText(String(valueOf(row, 'name')?.cell ?? ''), TITLE_LENGTH.max);
    const soldBy = readUnit(unit) ?? soldByOf(questions.ask(QUESTIONS.unknownUnit(words), name));
    if (!soldBy) throw cellProblem('unit', unit, PROBLEMS.unknownUnit);
    return soldBy;
}

function stockIn(reading: Reading): Pick<Terms, 'quantity' | 'stockUnit'> {
    const stock = valueOf(reading.row, 'stock');
    if (!stock) return {};
    const { cell, label } = stock;
    // Stock programs go below zero when sales are entered before deliveries.
    if (/^'?-\d/.test(`${cell}`) || readYesNo(cell) === false) return { quantity: 0 };
    if (!/\d/.test(`${cell}`) && readYesNo(cell)) return {};
    return { quantity: amountIn(stock, 'stock', reading), stockUnit: splitAmount(cell).soldBy ?? unitIn(label) };
}

function plusVatOf({ row, table }: Reading): boolean | undefined {
    const [vat, price] = [valueOf(row, 'plusVat'), valueOf(row, 'price')];
    const stated = [vat?.cell, price?.cell, price?.label]
        .map((text) => plusVatIn(`${text}`))
        .find((flag) => flag !== undefined);
    if (stated !== undefined || !vat) return stated ?? table.plusVat;
    if (plusVatIn(vat.label) ?? /vat/i.test(vat.label)) return readYesNo(vat.cell);
    // Under a bare "IVA", "sí" could mean either. An amount or a rate is tax that the price leaves out.
    return table.plusVat ?? (/^\D?\s?0*[.,]?0*[1-9]/.test(`${vat.cell}`) || undefined);
}

/**
 * Reads what it can, and returns the first problem beside it. A cell that the seller has corrected is not read, so its
 * problem goes away. A stock corrected to nothing is as an empty cell.
 */
export function readTerms(reading: Reading, correction: RowCorrection): { terms: Terms; problem?: RowProblem } {
    let problem: RowProblem | undefined;
    function attempt<Part>(read: () => Part): Part | undefined {
        try {
            return read();
        } catch (error) {
            if (!(error instanceof RowProblem)) throw error;
            problem ??= error;
            return undefined;
        }
    }

    const price = correction.price === undefined ? attempt(() => priceIn(reading)) : correction.price;
    const wholesale = price ? attempt(() => wholesaleIn(price, reading)) : undefined;
    const soldBy = correction.unit
        ? { unit: correction.unit, pack: correction.pack ?? null }
        : attempt(() => soldByIn(reading));
    const stock =
        correction.quantity === undefined
            ? attempt(() => stockIn(reading))
            : { quantity: correction.quantity ?? undefined };
    const unitNotes = allOf(reading.row, 'unit')
        .filter(({ cell }) => !correction.unit && (isDetailedUnit(cell) || !readUnit(cell)))
        .map(({ label, cell }): Note => [cleanLine(label), `${cell}`]);
    if (isPricedByPair(reading.row) && !correction.unit) unitNotes.push(['Unidad', 'par']);
    const terms = {
        price,
        wholesale: price === null ? [] : wholesale,
        plusVat: plusVatOf(reading),
        ...soldBy,
        ...stock,
        notes: unitNotes,
    };
    return { terms, problem };
}
