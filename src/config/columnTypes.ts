const INT8 = 20;
const DATE = 1082;
const NUMERIC = 1700;

/**
 * Both drivers read these types alike. An amount has at most 12 digits, which a number carries unchanged;
 * arithmetic on amounts happens in SQL or big.js.
 */
export const COLUMN_PARSERS: Record<number, (text: string) => unknown> = {
    [INT8]: Number,
    [NUMERIC]: Number,
    [DATE]: String,
};
