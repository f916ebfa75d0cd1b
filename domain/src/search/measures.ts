import { wordKey } from './wordKeys';
import { lazy, wordsIn } from './wordLists';

interface MeasureUnit {
    symbol: string;
    /** How many of `symbol` it holds, so that 1.50 m and 150 cm are one measure. */
    factor: number;
    /** Above this the number counts goods: "500 agujas" is not a kind of machine. */
    max: number;
}

const UNIT_NAMES: readonly [names: string, symbol: string, factor?: number, max?: number][] = [
    ['mm milimetros', 'mm'],
    ['cm cms centimetros', 'mm', 10],
    ['m mt mts mtr mtrs metros', 'mm', 1000],
    ['" in plg pulg pulgadas', 'in'],
    ['yd yds yardas', 'yd'],
    ['oz onz onzas', 'oz'],
    ['g gr grs gsm gramos', 'g'],
    ['kg kgs kilos kilogramos', 'g', 1000],
    ['lt lts litros', 'lt'],
    ['v volt volts voltios', 'v'],
    ['w watt watts', 'w'],
    ['hp caballos', 'hp'],
    ['%', '%'],
    ['hilos h', 'hilo', 1, 6],
    ['agujas', 'aguja', 1, 33],
    ['cabezas cabezales', 'cabeza', 1, 56],
    ['colores', 'color', 1, 15],
    ['hoyos ojos agujeros perforaciones orificios', 'hoyo', 1, 4],
];

/** Every way to write a unit. */
export const UNIT_WORDS = UNIT_NAMES.flatMap(([names]) => wordsIn(names));

const unitsByKey = lazy(
    () =>
        new Map<string, MeasureUnit>(
            UNIT_NAMES.flatMap(([names, symbol, factor = 1, max = Infinity]) =>
                wordsIn(names).map((name) => [wordKey(name), { symbol, factor, max }] as const),
            ),
        ),
);

export const NUMBER_WORDS = wordsIn('cero una dos tres cuatro cinco seis siete ocho nueve diez once doce');

/** A number in one spelling: "5,000" is 5000, "1,50" is 1.5, "cinco" is 5 and "40 / 2" is 40/2. */
export function numberKey(word: string): string | undefined {
    if (!/^\d/.test(word)) return NUMBER_WORDS.includes(word) ? String(NUMBER_WORDS.indexOf(word)) : undefined;
    return word.replace(/\s/g, '').replace(/[\d.,]+/g, (digits) =>
        digits
            .replace(/,(?=\d{3}(?!\d))/g, '')
            .replace(/,/g, '.')
            .replace(/(\.\d*?)0+$/, '$1')
            .replace(/\.$/, ''),
    );
}

/** One key for a number and the unit after it, or nothing if that word is no unit of it. */
export function measureKey(number: string, word: string): string | undefined {
    const unit = unitsByKey().get(wordKey(word));
    // Neither "botón 14 color negro" nor "DBx1 agujas" counts anything.
    if (!unit || word === 'color' || (unit.max < Infinity && number === '1' && word.endsWith('s'))) return undefined;
    if (number.split(/[/x]/).some((part) => Number(part) > unit.max)) return undefined;
    const amount = Math.round(Number(number) * unit.factor * 1000) / 1000;
    return Number.isFinite(amount) ? `${amount}${unit.symbol}` : `${number}${unit.symbol}${unit.factor}`;
}
