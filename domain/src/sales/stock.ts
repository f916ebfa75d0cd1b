import Big from 'big.js';
import { PRICE_PLACES } from '../amounts';
import { quantityProblem } from '../input/amount';
import type { InputProblem } from '../input/problems';
import type { Kind, ListingStatus, Unit } from '../listing';

export const SALE_UNDO_HOURS = 24;

interface Stock {
    kind: Kind;
    status: ListingStatus;
    quantityLeft: number | null;
}

/** Only an offer with stock, on sale or paused. */
export const canRecordSale = ({ kind, status, quantityLeft }: Stock) =>
    kind === 'offer' && Boolean(quantityLeft) && (status === 'active' || status === 'paused');

export const canDeleteSale = (recordedAt: Date | string, now = Date.now()) =>
    now - new Date(recordedAt).getTime() < SALE_UNDO_HOURS * 3_600_000;

/** The stock that selling `quantity` leaves, or why that much cannot be sold. */
export function stockAfterSale(
    { unit, quantityLeft }: { unit: Unit; quantityLeft: number | null },
    quantity: number,
): { left: number } | { problem: InputProblem | 'oversold' } {
    const problem = quantityProblem(quantity, unit);
    if (problem) return { problem };
    const left = Big(quantityLeft ?? 0).minus(quantity);
    return left.lt(0) ? { problem: 'oversold' } : { left: left.toNumber() };
}

/** Rounded half up to the centavo. It is text, since the largest totals have more digits than a number keeps. */
export const saleTotal = (quantity: number, unitPrice: number) =>
    Big(quantity).times(unitPrice).toFixed(PRICE_PLACES, Big.roundHalfUp);
