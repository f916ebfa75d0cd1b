import { foldText, measureKey, numberKey } from '@mercado-textil/domain';

const NUMBER = String.raw`\d{1,5}(?:[.,]\d\d?)?`;
const RANGE = new RegExp(
    String.raw`(?:\b(\p{L}+)\.? #?)?(?<![\p{L}\d.,/-])(${NUMBER})(?: ?([a-z]{1,3}|")(?= a))?( ?[-–/] ?| al | a | hasta (?:el )?)#?(${NUMBER})(?!\d|[.,/-]\d) ?(\p{L}+|")?`,
    'gu',
);
/** Before a range that has no unit. */
const LABEL = /^(?:del?|desde|calibres?|cal|tallas?|numeros?|nums?|nos?|medidas?)$/;
/** With these, 3/4 is a fraction. */
const IN_FRACTIONS = /(?:in|hp)$/;
const STEPS = [1, 5, 10, 50, 100, 1000, 10_000];
const MOST_VALUES = 40;
const MOST_RANGES = 5;

/** Both ends, and the round numbers between them. */
function valuesBetween(low: number, high: number): number[] {
    const steps = Number.isInteger(low) && Number.isInteger(high) ? STEPS : [0.1, ...STEPS];
    const step = steps.find((size) => (high - low) / size <= MOST_VALUES) ?? Infinity;
    const values = [low, high];
    for (let nth = Math.floor(low / step) + 1; nth * step < high; nth++) values.push(Number((nth * step).toFixed(1)));
    return values;
}

/** The keys of what a range takes in: 12 for "calibres 9 al 18", 110 V for "110-120 v", and both of "12/14 oz". */
export function rangeKeysIn(text: string): string[] {
    if (!/\d\D+\d/.test(text)) return [];
    return [...foldText(text).matchAll(RANGE)].slice(0, MOST_RANGES).flatMap((match) => {
        const [, label = '', first = '', firstUnit, link = '', last = '', unit = ''] = match;
        const [low, high] = [Number(numberKey(first)), Number(numberKey(last))];
        const measure = measureKey(String(high), unit);
        const isList = link.includes('/');
        const isRange = measure
            ? !(isList && IN_FRACTIONS.test(measure))
            : !firstUnit && (link === ' al ' || LABEL.test(label));
        if (!isRange || !(low < high) || unit.startsWith('peso')) return [];
        const values = (isList ? [low, high] : valuesBetween(low, high)).map(String);
        return values.flatMap((value) => [value, ...(measure ? [measureKey(value, unit) ?? value] : [])]);
    });
}
