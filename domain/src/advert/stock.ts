import Big from 'big.js';
import { quantityPlaces } from '../amounts';
import { amountProblem } from '../input';
import type { Unit } from '../listing';
import type { Count } from './counts';

/** How much there is, in the price's unit when there is one. */
export function readStock(counts: Count[], priceUnit?: Unit): { quantity: number; unit: Unit } | undefined {
    const stated = counts.filter(({ holder }) => !holder);
    // "4 rectas y 2 over" is no one stock.
    if (stated.filter(({ isPartOfName }) => isPartOfName).length > 1) return undefined;
    const contents = counts.find(({ holder }) => holder);
    const totals = stated.map(({ amount, measure }) => ({ amount: Big(amount), measure }));
    if (contents && stated[0] && (priceUnit || !stated[0].measure.unit)) {
        totals.push({ amount: Big(stated[0].amount).times(contents.amount), measure: contents.measure });
    }
    const total = totals.find(({ measure }) => measure.unit && (!priceUnit || measure.unit === priceUnit));
    const unit = total?.measure.unit;
    if (!total || !unit || unit === 'service') return undefined;
    const quantity = total.amount.times(total.measure.size ?? 1).toNumber();
    return amountProblem(quantity, quantityPlaces(unit)) ? undefined : { quantity, unit };
}
