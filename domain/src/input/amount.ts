import Big from 'big.js';
import { AMOUNT_CEILING, PRICE_PLACES, fitsPlaces, quantityPlaces } from '../amounts';
import { type SellingUnit, UNITS } from '../listing/terms';
import { foldText } from '../text';
import type { InputProblem, Parsed } from './problems';
import { plainLine } from './typed';

const LONGEST_AMOUNT = 60;
const CURRENCY_BEFORE = /^(?:mxn?|m\.?n\.?)? ?\$? ?/;
const CURRENCY_AFTER = /(?: ?(?:\$|(?:de )?pesos?(?: mexicanos)?|mxn|mxp|m\.? ?n\.?))+$/;
const UNIT_WORDS: Record<SellingUnit, string> = {
    meter: 'm|mts?|metros?|meters?',
    kilo: 'kgs?|kilos?|kilogramos?',
    piece: 'pzs?|pzas?|piezas?|pieces?|pcs?|unidad(?:es)?',
    roll: 'rollos?|rolls?',
    service: 'servicios?',
    dozen: 'docenas?',
    gross: 'gruesas?',
    thousand: 'millar(?:es)?',
    box: 'cajas?',
    package: 'paquetes?',
    cone: 'conos?',
    lot: 'lotes?',
};
const unitAfter = (words: string) => new RegExp(` ?(?:c/u|cada un[oa]|(?:/ ?|(?:el|la|por|x) )?(?:${words}))$`);
// A pack is left out: where no unit is expected, "2 docenas" must not read as 2.
const UNIT_AFTER = unitAfter(UNITS.map((unit) => UNIT_WORDS[unit]).join('|'));
const ANY_UNIT_AFTER = unitAfter(Object.values(UNIT_WORDS).join('|'));
const FOREIGN_CURRENCY = /us\$|usd|dll?s|dolar|dollar|eur|€/;
const RANGE = /\d ?(?:mil|k)? ?(?:-|~|al?|o|hasta) ?\$? ?\d/;
const SCALED = /^(?:(.+?) ?(?:millon(?:es)?|mdp) ?)?(?:(.*?) ?(mil|k))?(?: (\d{2,3}))?$/;

/** What is wrong with an amount, however it arrived. */
export function amountProblem(amount: number, places: number): InputProblem | undefined {
    if (amount < 0) return 'amountNegative';
    if (amount >= AMOUNT_CEILING) return 'amountTooLarge';
    if (!fitsPlaces(amount, places)) return places === 0 ? 'amountNotWhole' : 'amountTooPrecise';
    return undefined;
}

/** What is wrong with a quantity that is stocked, sold or ordered in this unit. */
export const quantityProblem = (quantity: number, unit: SellingUnit): InputProblem | undefined =>
    quantity === 0 ? 'amountZero' : amountProblem(quantity, quantityPlaces(unit));

/** Every number that the digits can mean: none, one, or two for "15.000". */
function readDigits(digits: string, places: number): Big[] {
    const without = (marks: RegExp) => Big(digits.replace(marks, '').replace(',', '.'));
    // Meters and kilos can have three decimals, but hardly anyone writes the zeros of "1.500" to mean 1.5.
    const mayBeThousands = places < 3 || (places === 3 && digits.endsWith('0'));
    if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits) && mayBeThousands) return [Big(digits), without(/\./g)];
    if (/^(\d+|\d*\.\d+)$/.test(digits)) return [Big(digits)];
    if (/^[1-9]\d{0,2}([,' ]\d{3})+(\.\d+)?$/.test(digits)) return [without(/[,' ]/g)];
    if (/^[1-9]\d{0,2}[.']\d{3}(\.\d{3})+$/.test(digits)) return [without(/[.']/g)];
    if (/^\d{4,},\d{3}$/.test(digits)) return [without(/ /g), without(/,/g)];
    if (/^(\d*|[1-9]\d{0,2}([.' ]\d{3})+),\d+$/.test(digits)) return [without(/[.' ]/g)];
    return [];
}

/** "15 mil 500", "1.5 millones", "15k" */
function readScaled(words: string): Big[] {
    const [, millions, thousands, scale, rest] = SCALED.exec(words) ?? [];
    if (!millions && (!scale || (scale === 'k' && !thousands))) return [];
    if (rest?.length === 2 && scale !== 'mil') return [];
    const parts: [string | undefined, number][] = [
        [millions === 'un' ? '1' : millions, 1_000_000],
        [scale && (thousands || '1'), 1000],
        [rest, 1],
    ];
    let total = Big(0);
    let above = Infinity;
    for (const [digits, factor] of parts) {
        if (!digits) continue;
        const count = readDigits(digits, Infinity)[0];
        if (!count || count.times(factor).toNumber() >= above) return [];
        // "15,000 mil" is usually a slip for fifteen thousand.
        if (factor === 1000 && count.gte(1000)) return [count, count.times(factor)];
        total = total.plus(count.times(factor));
        above = count.mod(1).eq(0) ? factor : 0;
    }
    return [total];
}

/** Reads an amount as people type it, with at most `places` decimals. Given a `unit`, it refuses any other. */
export function parseAmount(text: string, places = PRICE_PLACES, unit?: SellingUnit): Parsed<number> {
    const line = plainLine(text);
    if (line.length > LONGEST_AMOUNT || /[²³¹¼-¾⁰-₉⅐-⅞]/.test(line)) return { error: 'amountUnreadable' };
    const typed = foldText(line);
    if (FOREIGN_CURRENCY.test(typed)) return { error: 'amountForeign' };
    const phrase = typed.replace(/(\S)(?:\.-|[.,])$/, '$1');
    const withoutUnit = phrase.replace(unit ? ANY_UNIT_AFTER : UNIT_AFTER, '');
    const bare = withoutUnit
        .replace(CURRENCY_AFTER, '')
        .replace(/(\d)\.oo$/, '$1.00')
        .replace(CURRENCY_BEFORE, '');
    if (!bare) return { error: /^\$?$/.test(typed) ? 'amountMissing' : 'amountUnreadable' };
    if (/^- ?\$? ?[\d.]/.test(bare)) return { error: 'amountNegative' };

    const readings = (/[a-z]/.test(bare) ? readScaled(bare) : readDigits(bare, places)).map(Number);
    const [value] = readings;
    if (value === undefined) return { error: RANGE.test(bare) ? 'amountIsRange' : 'amountUnreadable' };
    // "$1.5M" may be meters or millions.
    if (/^\$.*\d ?M$/.test(line)) readings.push(Big(value).times(1_000_000).toNumber());
    const possible = readings.filter((reading) => !amountProblem(reading, places));
    if (readings.length > 1 && possible.length > 0) return { error: 'amountAmbiguous', readings: possible };
    if (unit && withoutUnit !== phrase && !unitAfter(UNIT_WORDS[unit]).test(phrase))
        return { error: 'amountOtherUnit' };
    const error = amountProblem(value, places);
    return error ? { error } : { value };
}

/** An amount as the text of a form field, which `parseAmount` reads back as the same amount. */
export function amountToText(value: number, places = PRICE_PLACES): string {
    const amount = Big(value);
    return places === PRICE_PLACES && !amount.mod(1).eq(0) ? amount.toFixed(PRICE_PLACES) : amount.toFixed();
}
