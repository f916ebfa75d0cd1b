import { PRICE_PLACES, type Parsed, amountProblem, foldText, parseAmount } from '@mercado-textil/domain';
import Big from 'big.js';
import type { Cell } from '../types';
import { type SoldBy, namesPair, readUnit } from './words';

const LONGEST_AMOUNT = 60;
const METERS_PER_INCH = 0.0254;

/** The mark that a list puts before decimals. */
export type DecimalMark = '.' | ',';

const VAT_NOTE = /\(?(?:\+|mas|sin|con) ?i\.?v\.?a\.?\)?|\(?iva incluido\)?/;
const MEASURE_AFTER = /^(.*\d(?: ?(?:mxn|pesos|m\.n\.))?) ?((?:\/|por |x |el |la )? ?\p{L}[\p{L}./]*)$/u;

/** "$85/m + IVA" as its amount and its unit. */
export function splitAmount(cell: string | number): { amount: string | number; soldBy?: SoldBy } {
    if (typeof cell === 'number' || cell.length > LONGEST_AMOUNT || /^\$.*\d ?M$|\dk$/.test(cell))
        return { amount: cell };
    const text = foldText(cell).replace(VAT_NOTE, '').replace(/\s+/g, ' ').trim();
    const [, amount, measure] = MEASURE_AFTER.exec(text) ?? [];
    const soldBy = /^m\.?n/.test(measure ?? '') ? undefined : readUnit(measure);
    return amount && (soldBy ?? namesPair(measure)) ? { amount, soldBy } : { amount: text };
}

/** The mark that these cells agree on, where any of them shows it: "85,50" or "1.250,50" against "85.50". */
export function decimalMarkIn(cells: Cell[]): DecimalMark | undefined {
    const texts = cells.filter((cell) => typeof cell === 'string');
    const comma = texts.some((text) => /\d,\d\d?(?![\d,.])|\d\.\d{3}\.\d{3}/.test(text));
    const point = texts.some((text) => /\d\.\d\d?(?![\d,.])|\d,\d{3},\d{3}/.test(text));
    if (comma === point) return undefined;
    return comma ? ',' : '.';
}

/** A formula leaves more decimals than its cell shows. */
function rounded(amount: number | string, places: number): Parsed<number> {
    const value = Big(amount).round(places, Big.roundHalfUp).toNumber();
    const error = amountProblem(value, places);
    return error ? { error } : { value };
}

/**
 * Reads an amount as `parseAmount` does, with what the rest of the list shows of "1.250" and "1,250". In a list with
 * decimal points "1.250" may still be a slip for thousands, so it stays ambiguous until the mark is `confirmed`.
 */
export function readAmount(
    amount: string | number,
    places: number,
    mark?: DecimalMark,
    confirmed = false,
): Parsed<number> {
    if (typeof amount === 'number') return rounded(amount, places);
    const [, whole, separator, rest] = /^[^\d-]*([1-9]\d{0,2})([.,])(\d{3})\D*$/.exec(amount) ?? [];
    const plain = parseAmount(amount, places);
    const isOtherwiseFine = 'value' in plain || plain.error === 'amountAmbiguous';
    if (separator && mark && isOtherwiseFine) {
        if (separator !== mark) return { value: Number(`${whole}${rest}`) };
        if (confirmed || (mark === ',' && places > PRICE_PLACES)) return rounded(`${whole}.${rest}`, places);
        if (mark === ',') return { error: 'amountAmbiguous' };
    }
    const isComputed = /^\d{1,12}(?:[.,]\d{4,20}|(?:\.\d{1,20})?e[+-]?\d\d?)$/i.test(amount);
    return isComputed ? rounded(amount.replace(',', '.'), places) : plain;
}

export function isAmount(cell: Cell): boolean {
    if (typeof cell !== 'string') return cell !== null;
    if (cell.length > LONGEST_AMOUNT || !/^\D{0,5}[\d０-９]/.test(cell)) return false;
    const parsed = readAmount(splitAmount(cell).amount, PRICE_PLACES);
    return 'value' in parsed || parsed.error !== 'amountUnreadable';
}

/** A fabric's width in meters, from "1.50", "150 cm" or 60 under "Ancho (pulgadas)". A bare 60 could be either. */
export function readWidth(cell: string | number, label: string): number | undefined {
    const [, digits, measure] = /^(\d{1,4}(?:[.,]\d{1,6})?) ?(\D{0,20})$/.exec(foldText(String(cell))) ?? [];
    if (!digits) return undefined;
    const width = Big(digits.replace(',', '.'));
    const unit = measure || foldText(label);
    const inMeters = (factor: number) => width.times(factor).round(2).toNumber();
    if (/pulg|plg|\bin\b|["”]/.test(unit)) return inMeters(METERS_PER_INCH);
    if (/\bmm\b/.test(unit)) return inMeters(0.001);
    if (width.lt(4) && !/^c/.test(measure ?? '')) return inMeters(1);
    return /\bcms?\b|centim/.test(unit) || (width.gte(80) && width.lt(400)) ? inMeters(0.01) : undefined;
}
