import Big from 'big.js';
import { PRICE_PLACES, fitsPlaces } from '../amounts';
import type { Subcategory } from '../catalog';
import type { Kind, Unit } from '../listing';
import { LOT, MEASURE_NAME, type Measure, PIECE, measureNamed } from './measures';
import { everyMatch, words } from './passage';
import type { PriceMention } from './priceMentions';
import type { Count } from './counts';
import type { PriceChoice, PriceQuestion } from './types';

interface PriceReading {
    price?: number;
    unit?: Unit;
    question?: PriceQuestion;
}

interface Context {
    folded: string;
    counts: Count[];
    kind: Kind;
    subject?: Subcategory;
}

const SOLD_BY = words`(?<!\d ?[a-z]{0,8}\.? |\brinde .{0,20})\b(?:por|x|precio del?(?: la)?) (${MEASURE_NAME})`;
const BULK_OF_TRIMS =
    /\b(?:gruesas?|millar(?:es)?|docenas?|(?<!por )cientos?|cajas?|paquetes?|paq|bolsas?|par|yardas?)\b/;
const BULK_OF_CLOTH = /\b(?:yardas?|decimetros?|pacas?|bultos?|costal|docenas?|millar)\b/;
const WHOLE_LOT = /\b(?:lote|paquete de|todo junto|todas juntas|en conjunto|taller completo)\b/;
/** Above these, a price with no unit beside a quantity is more likely that of the whole. */
const USUAL_CEILING: Record<Unit, number> = { meter: 600, kilo: 600, piece: 60, roll: 8000, service: Infinity };
/** Above these, a bare price of small goods is seldom that of one piece. */
const DEAREST_PIECE: Record<string, number> = {
    botones: 8,
    broches: 8,
    'remaches-ojillos': 5,
    etiquetas: 8,
    agujas: 20,
    pedreria: 10,
    cierres: 45,
    herrajes: 60,
};
const PRICE_ON_REQUEST = /\bprecios? (?:de l[a-z]+ [a-z]+ )?(?:por|x|en|al) (?:inbox|mensaje|privado|whats|dm\b)/;
/** Hides cost hundreds, so a smaller price for leather is by the decimeter. */
const CHEAPEST_HIDE = 40;

/** What the message says that the goods are sold by, away from any price: "venta por kilo". */
function soldBy(folded: string): Measure | undefined {
    const named = everyMatch(folded, SOLD_BY).flatMap(([, name]) => measureNamed(name) ?? []);
    return named.find(
        (measure) => measure.basis !== 'other' && measure.unit !== 'service' && !/\bpor tod/.test(folded),
    );
}

/** Small goods come in bulk, so any word for a bulk measure makes a bare price doubtful. */
function bulkMeasure(folded: string, subject?: Subcategory): Measure | undefined {
    const isSmall = subject?.category === 'trims' || subject?.slug === 'agujas';
    const name = (isSmall ? BULK_OF_TRIMS : BULK_OF_CLOTH).exec(folded)?.[0];
    return subject?.slug === 'empaque' && /^bolsa|^caja/.test(name ?? '') ? undefined : measureNamed(name);
}

/** What a price is for, when its own words do not say. */
function impliedMeasure(mention: PriceMention, { folded, counts, subject }: Context): Measure | undefined {
    const amount = mention.readings[0] ?? 0;
    const stock = counts.find(({ holder }) => !holder);
    const holder = counts.find((count) => count.holder)?.holder;
    const bulk = holder ?? (stock ? undefined : bulkMeasure(folded, subject));
    if (stock?.measure.basis === 'ton' && amount < USUAL_CEILING.kilo) return measureNamed('kilo');
    if (mention.isEach) return stock?.measure ?? bulk ?? (subject?.unit === 'roll' ? undefined : PIECE);
    const general = soldBy(folded);
    if (general) return general;
    if (/(?:^|[^\d.,])\d{1,2} ?(?:x|por) ?$/.test(mention.before)) return LOT;
    if (bulk && !stock) return bulk;
    if (subject?.slug === 'piel' && amount < CHEAPEST_HIDE) return measureNamed('decimetro');
    const isRate = /\ba(?: solo)? $/.test(mention.before);
    if (WHOLE_LOT.test(folded) && !(isRate && stock)) return LOT;
    if (!stock || stock.amount === 1 || stock.measure.basis) return stock?.measure;

    const unit = stock.measure.unit ?? 'piece';
    const isDear = amount > USUAL_CEILING[unit];
    const isTotal =
        /\bpor(?: solo)? $/.test(mention.before) || (isDear && (!isRate || unit === 'meter' || unit === 'kilo'));
    // "Recta Juki $6,500, tengo 3" prices one machine before it counts them.
    return isTotal && (stock.start < mention.start || unit !== 'piece') ? LOT : stock.measure;
}

/** An amount with no unit of its own that is likelier a budget, a side cost or the price of a pack. */
function isDoubtful({ per, isEach, before, readings }: PriceMention, { folded, kind, subject }: Context): boolean {
    if (per || isEach) return false;
    if (kind === 'request') return !/\b(?:pag[oa]|ofrezco|precio)/.test(before);
    return PRICE_ON_REQUEST.test(folded) || Number(readings[0]) > (DEAREST_PIECE[subject?.slug ?? ''] ?? Infinity);
}

/** The price by the listing's unit, when it comes to whole centavos. */
function choicesFor(amount: number, per: Measure | undefined, counts: Count[]): PriceChoice[] {
    if (!per?.basis) return [{ price: amount, ...(per?.unit && { unit: per.unit }) }];
    const contents = counts.filter(({ holder }) => (per === LOT ? !holder : holder === per));
    const within = contents.length === 1 ? contents[0] : undefined;
    const unit = per.unit ?? within?.measure.unit;
    const size = per.size ?? (within && within.amount * (within.measure.size ?? 1));
    if (!unit || !size) return [];
    const price = Big(amount).div(size).toNumber();
    return price > 0 && fitsPlaces(price, PRICE_PLACES) ? [{ price, unit }] : [];
}

/** The one price of a message, or the question that its figures raise. */
export function readPrice(mentions: PriceMention[], context: Context): PriceReading {
    // "$8,200 cada una o las dos por 15 mil" has one price by the piece, and a deal.
    const byUnit = mentions.filter(({ per }) => !per?.basis);
    const isUnitStated = byUnit.length === 1 && byUnit.every(({ per, isEach }) => per || isEach);
    const measured = (isUnitStated ? byUnit : mentions).map((mention) => ({
        ...mention,
        per: mention.per ?? impliedMeasure(mention, context),
    }));
    const [first] = measured;
    if (!first) {
        const general = soldBy(context.folded);
        return { unit: general?.basis ? undefined : general?.unit };
    }
    const [amount = 0] = first.readings;
    const unit = first.per?.basis ? undefined : first.per?.unit;
    const everyChoice = measured.flatMap(({ readings, per }) =>
        readings.flatMap((value) => choicesFor(value, per, context.counts)),
    );
    const choices = [...new Map(everyChoice.map((choice) => [`${choice.price} ${choice.unit}`, choice])).values()];

    const isOne = measured.every(({ readings, per }) => readings[0] === amount && per?.basis === first.per?.basis);
    if (!isOne || first.isBound || (!first.per?.basis && mentions.every((mention) => isDoubtful(mention, context))))
        return { unit, question: { reason: 'several', choices } };
    if (first.readings.length > 1) return { unit, question: { reason: 'ambiguous', choices } };
    if (first.per?.basis) return { question: { reason: 'basis', amount, basis: first.per.basis, choices } };
    return { price: amount, unit };
}
