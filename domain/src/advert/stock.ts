import Big from 'big.js';
import { quantityPlaces } from '../amounts';
import { amountProblem } from '../input/amount';
import { type Count, isStock } from './counts';
import { MEASURES, type Measure, unitFields } from './measures';
import type { AdvertProduct } from './types';

/** In words. */
const NEAR = 4;

/** A count in another measure, when that is exact: 2 toneladas are 2,000 kilos, and 3,000 piezas are 3 millares. */
export function countIn({ value, measure }: Pick<Count, 'value' | 'measure'>, target: Measure): number | undefined {
    if (!target.unit) return undefined;
    let converted: Big | undefined;
    if (!measure || measure === target) converted = Big(value);
    else if (measure.unit === target.unit && measure.size && target.size)
        converted = Big(value).times(measure.size).div(target.size);
    return converted && !amountProblem(converted.toNumber(), quantityPlaces(target.unit))
        ? converted.toNumber()
        : undefined;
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

/** The stock in what the goods are sold by, or a question when the counts disagree or are not clearly stock. */
export function readStock(
    counts: Count[],
    target: Measure | undefined,
): Pick<AdvertProduct, 'quantity' | 'stockQuestion'> {
    const fields = target && unitFields(target);
    if (!target || !fields || target === MEASURES.lot) return {};
    const inTarget = (list: Count[]) =>
        list.flatMap((count) => {
            const value = countIn(count, target);
            return value ? [{ ...count, value }] : [];
        });
    const direct = inTarget(counts.filter((count) => isStock(count) || count.role === 'loose'));
    const measured = direct.some(({ measure }) => measure)
        ? direct
        : [...direct.filter(isStock), ...inTarget(multiplied(counts.slice(0, 12), target))];
    const remaining = measured.filter(({ role }) => role === 'remaining');
    const isCued = measured.some(({ role }) => role === 'stock');
    // Once a count is called the stock, another rivals it only from nearby: "tengo 300 m en azul y 200 en negro".
    const candidates = (remaining.length > 0 ? remaining : measured).filter(
        (count, index, all) =>
            count.role === 'stock' ||
            count.role === 'remaining' ||
            count.at - (all[index - 1]?.next ?? -Infinity) <= NEAR ||
            (count.measure && !isCued && count.value > 1) ||
            count.isByName,
    );

    const values = candidates.map(({ value }) => value);
    const [first] = candidates;
    if (!first) return {};
    const isRepeated =
        values.every((value) => value === first.value) &&
        (values.length === 1 || candidates.some(({ role }) => role !== first.role));
    const sum = values.reduce((total, value) => total.plus(value), Big(0)).toNumber();
    // "Hay 500 m: 300 en azul y 200 en negro"
    const isBrokenDown = values.length > 2 && sum === first.value * 2;
    if ((isRepeated || isBrokenDown) && candidates.some(isStock)) return { quantity: first.value };
    const choices = [...new Set([sum, ...values])].slice(0, 4).filter((value) => !amountProblem(value, 3));
    return { stockQuestion: { choices: choices.map((quantity) => ({ quantity, ...fields })) } };
}
