// @ts-check
import { format, getFormatDateInfo } from 'numfmt';

const EXCEL_DIGITS = 15;
const MS_PER_DAY = 86_400_000;
/** Excel counts days from 1900, and this is 1 January 1970. */
const UNIX_EPOCH_DAY = 25_569;

/** 1,250.50, $ 86 or (12): the format has only rounded the number, grouped its digits or added a peso sign. */
const PLAIN_NUMBER = /^[\s$(-]*(?:0|[1-9][\d,]*)?(?:\.\d*)?(?:E[+-]\d+)?[\s$)-]*$/;
/** The code 1.10 is not the code 1.1. */
const TRAILING_ZERO = /^\d+\.[1-9]0$/;

/**
 * A whole date is given as 2027-01-31, since its format depends on the computer that opens the file. Part of one is
 * given as Excel shows it in Mexico: 03-abr or feb-40.
 * @param {Date} date
 * @param {string} pattern
 */
function shownDate(date, pattern) {
    const { year, month, day } = getFormatDateInfo(pattern);
    const shownAs = !month ? pattern : !year ? 'dd-mmm' : !day ? 'mmm-yy' : 'yyyy-mm-dd';
    return format(shownAs, date.getTime() / MS_PER_DAY + UNIX_EPOCH_DAY, { locale: 'es', throws: false });
}

/**
 * A number stays a number, with all its digits, unless its format tells the reader more: 007, 16%, 3/4 or 85.00 USD.
 * @param {number} value
 * @param {string} [pattern]
 */
function shownNumber(value, pattern) {
    const number = Number(value.toPrecision(EXCEL_DIGITS));
    if (!pattern) return number;
    const text = format(pattern, number, { throws: false, invalid: '' }).trim();
    const isPlain = PLAIN_NUMBER.test(text) && !(TRAILING_ZERO.test(text) && Number(text) === number);
    return isPlain ? number : text;
}

/**
 * A cell's value as the seller sees it.
 * @param {import('hucre').CellValue} value
 * @param {string} [pattern] The cell's number format.
 */
export function shownValue(value, pattern) {
    if (value instanceof Date) return shownDate(value, pattern ?? 'yyyy-mm-dd');
    return typeof value === 'number' ? shownNumber(value, pattern) : value;
}
