import type { Measure } from '../measures';
import type { Span } from '../passage';

/** What the words around an amount make of it. */
export type Role =
    /** Called the price: "pido $6,500". */
    | 'stated'
    /** Replaces a higher price: "ahora $62". */
    | 'reduced'
    | 'retail'
    | 'wholesale'
    /** Follows the goods, or stands alone. */
    | 'plain'
    /** Has unknown words beside it, but also the goods' own unit or a word for their price: "conmigo a $85 el metro". */
    | 'likely'
    /** Follows the name of something else, or an unknown word: "mesa $800". */
    | 'labelled'
    /** The price only if there is no other: "con factura $9,280". */
    | 'secondary'
    /** One end of a range: "desde $12". */
    | 'limit'
    /** Stands among words that are not understood: "doy $2,000 encima". */
    | 'unsure'
    /** Is something else: a former price, shipping, a deposit. */
    | 'other';

/** What an amount buys. "C/u" names no measure, and buys one of whatever is counted. */
export interface PricedBy {
    measure?: Measure;
    /** "El", "por" or "/" ties it to the amount, so it is beyond doubt. */
    isLinked: boolean;
}

/** A sum of money in a message. Its span takes in its unit. */
export interface Amount extends Span {
    /** Two for "15.000", and otherwise one. */
    readings: number[];
    /** The largest of the readings. */
    value: number;
    role: Role;
    per?: PricedBy;
    /** The words that lead up to it. */
    lead: Span;
}

export const hasRole = ({ role }: Pick<Amount, 'role'>, ...roles: Role[]) => roles.includes(role);

export const isCalledPrice = (amount: Amount) => hasRole(amount, 'stated', 'reduced', 'retail');

const NEAR_RATIO = 2.5;

/** Whether two amounts are of a size to be prices of the same thing. */
export const isNear = (one: Amount, other: Amount) =>
    Math.max(one.value, other.value) < Math.min(one.value, other.value) * NEAR_RATIO;
