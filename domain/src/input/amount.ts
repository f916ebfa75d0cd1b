import Big from 'big.js';
import { AMOUNT_CEILING, PRICE_PLACES, fitsPlaces } from '../amounts';
import { cleanLine, foldText } from '../text';
import type { InputProblem, Parsed } from './problems';

/** What is wrong with an amount, however it arrived. */
export function amountProblem(amount: number, places: number): InputProblem | undefined {
    if (amount < 0) return 'amountNegative';
    if (amount >= AMOUNT_CEILING) return 'amountTooLarge';
    if (!fitsPlaces(amount, places)) return places === 0 ? 'amountNotWhole' : 'amountTooPrecise';
    return undefined;
}

function readDigits(digits: string, places: number): Parsed<Big> {
    if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits) && places < 3) return { error: 'amountAmbiguous' };
    if (/^\d*\.?\d+$/.test(digits)) return { value: Big(digits) };
    if (/^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/.test(digits)) return { value: Big(digits.replace(/[, ]/g, '')) };
    if (/^(\d*|[1-9]\d{0,2}([. ]\d{3})+),\d+$/.test(digits)) {
        return { value: Big(digits.replace(/[. ]/g, '').replace(',', '.')) };
    }
    return { error: /\d ?(-|a) ?\$?\d/.test(digits) ? 'amountIsRange' : 'amountUnreadable' };
}

/** Reads an amount as people type it, with at most `places` decimals. */
export function parseAmount(text: string, places = PRICE_PLACES): Parsed<number> {
    const bare = foldText(cleanLine(text)).replace(/^\$ ?| ?(pesos?|mxn)$/g, '');
    if (!bare) return { error: 'amountMissing' };
    if (bare.startsWith('-')) return { error: 'amountNegative' };
    const digits = bare.replace(/ ?mil$/, '');
    const read = readDigits(digits, places);
    if ('error' in read) return read;
    const value = read.value.times(digits === bare ? 1 : 1000).toNumber();
    const error = amountProblem(value, places);
    return error ? { error } : { value };
}
