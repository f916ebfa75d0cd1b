import { type Subcategory, isWholeMachine } from '../../catalog';
import { MEASURES, type Measure, measureNames } from '../measures';
import { type Passage, leadUpTo, oneOf, wordBefore } from '../passage';
import { type Count, isStock } from '../stock/counts';
import { stockMeasure } from '../stock/readStock';
import type { Amount } from './amount';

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
const DEAREST_OTHER_PIECE = 300;
const DEAREST_METER_OR_KILO = 600;
const CHEAPEST_ROLL_OF_CLOTH = 250;
const CHEAPEST_ROLL_OF_TRIM = 25;
const CHEAPEST_HIDE = 40;
/** Services that are charged by the job. */
const BY_THE_JOB = ['mecanico', 'calidad-capacitacion', 'fletes-renta', 'patronaje', 'diseno-muestras', 'sastreria'];

const isBy = oneOf('por x');

export const isEquipment = (goods?: Subcategory) =>
    isWholeMachine(goods) || goods?.slug === 'motores' || goods?.slug === 'equipo-taller';

/** Whether a price could be that of one such measure of the goods. */
export function isPlausible(price: number, measure: Measure, goods?: Subcategory): boolean {
    const isCloth = goods?.category === 'fabrics';
    if (measure === meter || measure === kilo || measure === cone) return price <= DEAREST_METER_OR_KILO;
    if (measure === roll) return price >= (isCloth ? CHEAPEST_ROLL_OF_CLOTH : CHEAPEST_ROLL_OF_TRIM);
    if (measure !== piece || !goods) return true;
    return (
        price <=
        (DEAREST_PIECE[goods.slug] ?? (isCloth || goods.category === 'machinery' ? Infinity : DEAREST_OTHER_PIECE))
    );
}

/** What a message says that its goods are sold by, away from any price: "venta por kilo". Two such leave it open. */
export function soldBy({ words, goods }: Passage): Measure | undefined {
    // "Por metro Nopalera" is no unit of a machine.
    if (isEquipment(goods)) return undefined;
    const named = measureNames
        .findAll(words)
        .filter(({ at, value }) => isBy(words[at - 1]) && value.unit && !value.basis && value !== service)
        .filter(
            ({ at }) =>
                !words
                    .slice(Math.max(leadUpTo(words, at, 'sentence').at, at - 4), at)
                    .some(({ type, text }) => type === 'number' || text === 'no'),
        );
    const measures = new Set(named.map(({ value }) => value));
    return measures.size === 1 ? named[0]?.value : undefined;
}

/** Whether an amount with no unit is for a whole count: "500 m por $9,000", "144 pzas $40", but not "300 m a $18". */
function buysSeveral({ words, goods }: Passage, amount: Amount, counts: Count[]): boolean {
    const preposition = wordBefore(words, amount)?.text;
    const earlier = counts.filter(({ next, value, role }) => next <= amount.at && value > 1 && role !== 'content');
    const followsCount = earlier.some(({ next }) => amount.at - next <= 6);
    const followsMeasure = !isWholeMachine(goods) && measureNames.startingAt(words, amount.at - 2) !== undefined;
    if (preposition === 'por' && (followsCount || followsMeasure)) return true;

    const isLot = words.slice(0, amount.at).some(({ text }) => text === 'lote') && !stockMeasure(counts);
    if (isLot && (isWholeMachine(goods) || amount.value > DEAREST_METER_OR_KILO)) return true;
    if (isEquipment(goods)) return preposition !== 'a' && earlier.some(isStock);
    return preposition !== undefined && earlier.some(({ next, role }) => role === 'plain' && next === amount.at);
}

/** What an amount buys when its own words do not say. `several` means that it may be the price of all the stock. */
export function impliedMeasure(passage: Passage, amount: Amount, counts: Count[]): Measure | undefined {
    const { goods } = passage;
    const counted = stockMeasure(counts);
    // A box that is mentioned only after the price is one more way to buy: "$28 c/u, 12 conos por caja".
    const holder = counts.find(
        (count) =>
            count.holder?.isContainer && (count.at < amount.at || count.holder === roll || count.holder === cone),
    )?.holder;
    // "C/u" is one of whatever can be counted.
    if (amount.per) {
        if (counted?.unit === 'piece' || counted === roll) return counted;
        const isTooCheapForRoll = goods?.category === 'trims' && amount.value < CHEAPEST_ROLL_OF_TRIM;
        return (
            holder ??
            (goods?.unit === 'piece' || goods?.category === 'services' || isTooCheapForRoll ? piece : undefined)
        );
    }
    if (goods?.category === 'services' && BY_THE_JOB.includes(goods.slug)) return service;
    if (buysSeveral(passage, amount, counts)) return several;
    if (isEquipment(goods)) return piece;

    const fits = (measure?: Measure) => (measure && isPlausible(amount.value, measure, goods) ? measure : undefined);
    const general = soldBy(passage);
    if (fits(general)) return general;
    if (goods?.slug === 'piel' && amount.value < CHEAPEST_HIDE) return decimeter;
    if (holder) return !counted || counted === holder ? fits(holder) : undefined;
    if (counted) return fits(counted) ?? (counted === roll ? undefined : several);
    if (general) return undefined;
    if (goods?.category === 'services') return goods.slug.startsWith('maquila-') ? fits(piece) : undefined;
    return goods?.unit === 'piece' ? fits(piece) : undefined;
}

/** The likeliest answers to "what is that price for?". */
export function usualMeasures(goods?: Subcategory): Measure[] {
    if (goods?.slug === 'piel') return [piece, kilo];
    if (goods?.category === 'fabrics') return goods.unit === 'kilo' ? [kilo, meter, roll] : [meter, kilo, roll];
    if (goods?.category === 'services') return [piece, service, meter, kilo];
    if (goods?.slug === 'hilos') return [cone, box, kilo];
    if (goods && goods.unit !== 'piece') return [roll, meter, piece];
    return goods ? [piece, MEASURES.package, box, dozen, gross, thousand] : [piece, meter, kilo, roll, service];
}
