import type { Subcategory } from '../catalog';
import type { Amount } from './amounts';
import { type Count, isStock } from './counts';
import { MEASURES, type Measure, measureNames } from './measures';
import { type Passage, oneOf, sameClause } from './passage';
import { stockMeasure } from './stock';
import { isWholeMachine } from './subject';

const { meter, kilo, piece, roll, service, several, decimeter, gross, thousand, dozen, cone, box } = MEASURES;

/** Above these, a price of small goods with no unit is seldom that of one piece. */
const DEAREST_PIECE: Record<string, number> = {
    botones: 8,
    broches: 8,
    'remaches-ojillos': 5,
    etiquetas: 8,
    agujas: 20,
    pedreria: 10,
    cierres: 45,
    herrajes: 60,
    empaque: 15,
};
const DEAREST_LENGTH = 600;
const CHEAPEST_ROLL_OF_CLOTH = 250;
const CHEAPEST_ROLL_OF_TRIM = 25;
const CHEAPEST_HIDE = 40;
/** Services that are charged by the job. */
const BY_THE_JOB = ['mecanico', 'calidad-capacitacion', 'fletes-renta', 'patronaje', 'diseno-muestras', 'sastreria'];

const isBy = oneOf('por x');

/** Whether a price could be that of one such measure of the goods. */
export function isPlausible(price: number, measure: Measure, goods?: Subcategory): boolean {
    if (measure === meter || measure === kilo) return price <= DEAREST_LENGTH;
    if (measure === roll)
        return goods?.category === 'fabrics' ? price >= CHEAPEST_ROLL_OF_CLOTH : price >= CHEAPEST_ROLL_OF_TRIM;
    if (measure === cone) return price <= DEAREST_LENGTH;
    if (measure !== piece || !goods || isWholeMachine(goods)) return true;
    return (
        price <=
        (DEAREST_PIECE[goods.slug] ?? (goods.category === 'trims' || goods.category === 'services' ? 300 : Infinity))
    );
}

/** What a message says that its goods are sold by, away from any price: "venta por kilo". Two such leave it open. */
export function soldBy({ words }: Passage): Measure | undefined {
    const named = measureNames
        .findAll(words)
        .filter(({ at, value }) => isBy(words[at - 1]) && value.unit && value !== service)
        .filter(
            ({ at }) =>
                !words.slice(Math.max(0, at - 4), at).some(({ type, text }) => type === 'number' || text === 'no'),
        );
    const measures = new Set(named.map(({ value }) => value));
    return measures.size === 1 ? named[0]?.value : undefined;
}

/** What an amount buys when its own words do not say. `several` means that it may be the price of all the stock. */
export function impliedMeasure(
    passage: Passage,
    amount: Amount,
    counts: Count[],
    goods?: Subcategory,
): Measure | undefined {
    const price = amount.readings[amount.readings.length - 1] ?? 0;
    const stock = counts.find(isStock);
    const counted = stockMeasure(counts);
    const holder = counts.find((count) => count.holder?.isContainer)?.holder;
    const isMachinery = goods?.category === 'machinery';
    if (amount.per) {
        const countable = counted?.unit === 'piece' || counted === roll ? counted : undefined;
        return countable ?? holder ?? (goods?.unit === 'piece' || goods?.category === 'services' ? piece : undefined);
    }

    const preposition = passage.words[amount.at - 1]?.text;
    const isAfterCount = counts.some(
        ({ next, value, role }) => value > 1 && role !== 'content' && next <= amount.at && amount.at - next <= 6,
    );
    const isAfterLength = measureNames.startingAt(passage.words, amount.at - 2) !== undefined && !isWholeMachine(goods);
    if (preposition === 'por' && (isAfterCount || isAfterLength)) return several;
    const isLot = passage.words.slice(0, amount.at).some(({ text }) => text === 'lote');
    if (isLot && !counted && (isWholeMachine(goods) || price > DEAREST_LENGTH)) return several;
    if (isWholeMachine(goods) || goods?.slug === 'motores' || goods?.slug === 'equipo-taller') {
        return stock && stock.value > 1 && stock.at < amount.at && preposition !== 'a' ? several : piece;
    }
    // "Tinta 4 kg $900" and "144 pzas $40" price the count, where "300 m a $18" prices each.
    if (
        counts.some(({ next, role }) => role === 'plain' && next === amount.at) &&
        sameClause(passage.words, amount.at - 1, amount.at)
    )
        return several;
    const general = soldBy(passage);
    if (general && isPlausible(price, general, goods)) return general;
    if (goods?.slug === 'piel' && price < CHEAPEST_HIDE) return decimeter;
    if (counted && !holder) {
        const isEachOne =
            isPlausible(price, counted, goods) &&
            !(counted === roll && price < CHEAPEST_ROLL_OF_CLOTH && goods?.category === 'fabrics');
        if (isEachOne) return counted;
        return counted === roll ? undefined : several;
    }
    if (holder) return isPlausible(price, holder, goods) && (!counted || counted === holder) ? holder : undefined;
    if (general && !isMachinery) return undefined;
    if (goods?.category === 'services') return BY_THE_JOB.includes(goods.slug) ? service : undefined;
    return goods?.unit === 'piece' && isPlausible(price, piece, goods) ? piece : undefined;
}

/** The likeliest answers to "what is that price for?". */
export function usualMeasures(goods?: Subcategory): Measure[] {
    if (goods?.category === 'fabrics')
        return goods.unit === 'kilo'
            ? [kilo, meter, roll]
            : [meter, kilo, roll, ...(goods.unit === 'piece' ? [piece] : [])];
    if (goods?.category === 'services') return [piece, service, meter, kilo];
    if (goods?.slug === 'hilos') return [cone, box, kilo];
    if (goods && goods.unit !== 'piece') return [roll, meter, piece];
    return goods ? [piece, MEASURES.package, box, dozen, gross, thousand] : [piece, meter, kilo, roll, service];
}
