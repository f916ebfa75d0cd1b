import Big from 'big.js';
import { PRICE_PLACES } from '../amounts';

/** A price after a rise, or after a cut if `percent` is negative. It rounds half up to the centavo. */
export const withPercent = (price: number, percent: number) =>
    Big(price).times(Big(percent).plus(100)).div(100).round(PRICE_PLACES, Big.roundHalfUp).toNumber();
