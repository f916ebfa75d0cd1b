import Big from 'big.js';
import { AMOUNT_CEILING, quantityPlaces } from '../../amounts';
import { amountProblem } from '../../input/amount';
import { type Count, isStock } from './counts';
import { MEASURES, type Measure, unitFields } from '../measures';
import type { AdvertProduct } from '../types';

/** In words. */
const NEAR = 4;
/** A bare number that is this much larger or smaller than a count is a width or a price. */
const LIKE_RATIO = 20;
const MOST_CONTAINERS = 12;
const MOST_CHOICES = 4;

/** A count in another measure, when that is exact: 2 toneladas are 2,000 kilos, and 3,000 piezas are 3 millares. */
export function countIn({ value, measure }: Pick<Count, 'value' | 'measure'>, target: Measure): number | undefined {
    if (!target.unit) return undefined;
    let converted: number | undefined;
    if (!measure || measure === target) converted = value;
    else if (measure.unit === target.unit && measure.size && target.size)
        converted = Big(value).times(measure.size).div(target.size).toNumber();
    return converted !== undefined && !amountProblem(converted, quantityPlaces(target.unit)) ? converted : undefined;
}

/** What the goods are counted by, when no price says. */
export function stockMeasure(counts: Count[]): Measure | undefined {
    const measure = counts.find((count) => isStock(count) && count.measure)?.measure;
    if (measure === MEASURES.ton) return MEASURES.kilo;
    return measure?.basis ? undefined : measure;
}

/** "10 rollos de 500 metros" are 5,000 meters. */
function multiplied(counts: Count[], target: Measure): Count[] {
    const contents = counts.filter(({ role }) => role === 'content');
    return counts.filter(isStock).flatMap((count) => {
        const [content, another] = count.measure?.isContainer
            ? contents.filter(({ holder }) => holder === count.measure)
            : [];
        const each = content && !another && countIn(content, target);
        if (!each) return [];
        const value = Big(each).times(count.value).toNumber();
        return [{ ...count, value, measure: target, role: content.isRough ? ('loose' as const) : count.role }];
    });
}

/** The counts that may be the stock, in the measure that the goods are sold by. */
function candidatesOf(counts: Count[], target: Measure): Count[] {
    const converted = (list: Count[]) =>
        list.flatMap((count) => {
            const value = countIn(count, target);
            return value ? [{ ...count, value }] : [];
        });
    const direct = converted(counts.filter((count) => isStock(count) || count.role === 'loose'));
    const all = direct.some(({ measure }) => measure)
        ? direct
        : [...direct.filter(isStock), ...converted(multiplied(counts.slice(0, MOST_CONTAINERS), target))];
    const cuedRole = all.some(({ role }) => role === 'remaining') ? 'remaining' : 'stock';

    // Once a count is called the stock, another rivals it only from nearby: "tengo 300 m en azul y 200 en negro".
    const isAnyCued = all.some(({ role }) => role === cuedRole);
    const plain = all.find(isStock);
    const candidates: Count[] = [];
    for (const count of all) {
        const last = candidates[candidates.length - 1];
        const isAlike =
            last && (count.measure ?? (count.value < last.value * LIKE_RATIO && last.value < count.value * LIKE_RATIO));
        const isBeside = isAlike && count.at - last.next <= NEAR;
        const isAside = count.role === 'loose' && count.value * LIKE_RATIO < (plain?.value ?? 0);
        const isRival = isAnyCued
            ? count.role === cuedRole
            : !isAside && (count.isByName || (count.measure && count.value > 1));
        if (isRival || isBeside) candidates.push(count);
    }
    return candidates;
}

/** The stock, or a question when the counts disagree or are not clearly stock. */
export function readStock(
    counts: Count[],
    target: Measure | undefined,
): Pick<AdvertProduct, 'quantity' | 'stockQuestion'> {
    const fields = target && unitFields(target);
    if (!fields || target === MEASURES.lot || counts.length === 0) return {};
    const candidates = candidatesOf(counts, target);
    const [first, ...others] = candidates;
    if (!first) return {};
    if (others.length === 0 && isStock(first)) return { quantity: first.value };

    const values = candidates.map(({ value }) => value);
    const sum = values.reduce((total, value) => total.plus(value), Big(0)).toNumber();
    // Equal counts in the same role are two colors' stock, and not one count said twice.
    const isRestated = others.every(({ value, role }) => value === first.value && role !== first.role);
    // "Hay 500 m: 300 en azul y 200 en negro"
    const isBrokenDown = others.length > 1 && sum === first.value * 2;
    if ((isRestated || isBrokenDown) && candidates.some(isStock)) return { quantity: first.value };

    const quantities = [...new Set([sum, ...values])].filter((value) => value < AMOUNT_CEILING).slice(0, MOST_CHOICES);
    return { stockQuestion: { choices: quantities.map((quantity) => ({ quantity, ...fields })) } };
}
