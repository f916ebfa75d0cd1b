import { isWholeMachine } from '../../catalog';
import { hasStrength, mayMean } from '../../search/mentions';
import { type Found, namedPhrases } from '../../search/phrases';
import { cuesBefore } from '../cues/money';
import type { Figure } from '../figures';
import { MEASURES, type Measure, measureNames } from '../measures';
import { type Passage, type Span, isGarment, oneOf, sameClause, wordAfter, wordsOf } from '../passage';
import type { PricedBy } from './amount';
import { isPlausible } from './unit';

const connectors = namedPhrases({
    each: 'c / u, cu, cada un@|1, por cada un@, la unidad, cada|por máquina|equipo, unitario, each',
    link: 'por|x|cada|/ el|la|cada|un|una?, el, la, al, c|p /, precio por, es por|el',
    plural: 'por|x? los|las',
    tax: '+|más iva, neto(s), m n, mxn, pesos, de hechura|maquila|costura, de mano de obra',
});

/** What a garment maker or a tanner prices by the piece. */
const isPieceName = oneOf(
    'maquina piel cuero hoja logo juego kit madeja carrete tubo impresion estampado bordado operacion',
);
const isJobName = oneOf(
    'modelo estilo trabajo proyecto ficha clase sesion persona alumno alumna participante inspeccion auditoria muestra flete afinacion reparacion prototipo asesoria',
);
const isReason = oneOf(
    'mayoreo menudeo inbox whats cambio cierre urgencia liquidacion falta no que motivo viaje mudanza tiempo esta este hoy solo ser fin favor ella el volumen',
);
const isPlural = (text = '') => text.endsWith('s') && text.length > 3;
const isBy = oneOf('por x cada');
const denies = oneOf('no ni');
const isCounter = oneOf('en su para');

interface Following {
    per?: PricedBy;
    /** The index after the unit, or after the amount when there is none. */
    next: number;
}

const linked = (measure: Measure | undefined, next: number) => ({ per: { measure, isLinked: true }, next });

/** "$150 por 100" and "$40 los 3 metros" buy several at once. */
function perNumber({ words }: Passage, at: number): Following {
    const counted = measureNames.startingAt(words, at + 1);
    const next = counted?.next ?? at + 1;
    if (words[at]?.sound === '1' && counted) return linked(counted.value, next);
    const isThousand = words[at]?.sound === '1000' && (!counted || counted.value === MEASURES.piece);
    return linked(isThousand ? MEASURES.thousand : MEASURES.several, next);
}

/** "$9 por playera" is by the piece, "$9 por tramo" by something else, and "$9 por cierre de taller" by nothing. */
function perNoun({ words, mentionAt, goods }: Passage, figure: Figure, link: Span): Following | undefined {
    const noun = words[link.next];
    // A workshop's garments are pieces, but its processes are not: "$900 por tendido".
    const isService = goods?.category === 'services';
    // Without its article, "sobre" is a preposition.
    if (noun?.text === 'sobre') return linked(MEASURES.package, link.next + 1);
    if (isService && isJobName(noun)) return linked(MEASURES.service, link.next + 1);
    const isProcess = isService && hasStrength(mentionAt[link.next], 'nouns');
    const isGoods =
        !isProcess &&
        goods?.category !== 'fabrics' &&
        mayMean(mentionAt[link.next], ({ category }) => category === goods?.category);
    if (isGoods || isPieceName(noun)) return linked(MEASURES.piece, link.next + 1);
    // So is whatever else it makes: "$28 la funda".
    const isMade = isService && !isProcess && figure.hasCurrency && noun?.type === 'word' && !isReason(noun);
    if (isMade && !isBy(words[link.at]) && !cuesBefore.startingAt(words, link.next))
        return linked(MEASURES.piece, link.next + 1);
    const isUnknown = figure.hasCurrency && isBy(words[link.at]) && noun?.type === 'word' && !isReason(noun);
    return isUnknown ? { per: { measure: MEASURES.other, isLinked: false }, next: link.next + 1 } : undefined;
}

/** "$85 metro" has its unit, but not "$85 rollos de 50" or "metro $85 rollo $4,000". */
function perBareUnit(
    { words }: Passage,
    figure: Figure,
    { at, next, value: measure }: Found<Measure>,
): Following | undefined {
    const labelsNext = wordAfter(words, { next })?.text === '$' && measureNames.startingAt(words, figure.at - 1);
    const isOwn =
        measure === MEASURES.several ? !wordAfter(words, { next }) : !isPlural(words[at]?.text) && !labelsNext;
    return isOwn && measure.unit !== 'service' && measure !== MEASURES.other
        ? { per: { measure, isLinked: false }, next }
        : undefined;
}

function perFollowing(passage: Passage, figure: Figure): Following | undefined {
    const { words } = passage;
    const first = connectors.startingAt(words, figure.next);
    const at = first?.value === 'tax' ? first.next : figure.next;
    const link = at === figure.next ? first : connectors.startingAt(words, at);
    const named = measureNames.startingAt(words, link?.next ?? at);
    const isBeside = sameClause(words, at, figure.at);
    if (!link) return isBeside && named ? perBareUnit(passage, figure, named) : undefined;

    const unit = link.value === 'each' ? link : named;
    // Across a comma or a line, only a unit that stands alone is the amount's: "$85 (el metro)".
    const following = unit && words[unit.next];
    const standsAlone = unit && following?.sentence !== words[at]?.sentence && following?.text !== '$';
    if (!isBeside && !standsAlone) return undefined;
    if (link.value === 'each') return linked(undefined, link.next);
    const object = wordAfter(words, link);
    if (object?.type === 'number' && !named) return figure.hasCurrency ? perNumber(passage, link.next) : undefined;
    if (!object || link.value === 'plural') return undefined;
    // In "kilo $185 / rollo cerrado a $168" the stroke only parts two prices.
    if (words[at]?.text === '/' && object.gap && measureNames.startingAt(words, figure.at - 1)) return undefined;
    // A workshop sews bags, and does not sell by them.
    const isWork =
        passage.goods?.category === 'services' && (isGarment(passage.mentionAt[link.next]) || isJobName(object));
    return named && !isWork ? linked(named.value, named.next) : perNoun(passage, figure, link);
}

/** The measure that follows an amount. */
export const pricedByAfter = (passage: Passage, figure: Figure): Following =>
    perFollowing(passage, figure) ?? { next: figure.next };

/** Whether a measure named before an amount is what the amount buys, and not a count or the goods' name. */
function leadsToPrice(
    passage: Passage,
    lead: Span,
    { at, next, value: measure }: Found<Measure>,
    isLinked: boolean,
): boolean {
    const { words, head, goods } = passage;
    const isNear = lead.next - next <= 2;
    const isSingular = !isPlural(words[at]?.text);
    if (measure === MEASURES.several || measure === MEASURES.lot) return isNear;
    if (isWholeMachine(goods)) return (measure === MEASURES.piece || measure === MEASURES.pair) && isLinked && isNear;
    if (at === head?.mention.at && measure !== MEASURES.cone && !head.isGeneral) return false;
    if (measure.isContainer) return true;
    if (measure === MEASURES.other || measure.unit === 'service')
        return isSingular && isNear && (isLinked || at === lead.at);
    return isSingular && (isNear || isLinked || at === lead.at);
}

/** The measure that leads to an amount: "el metro a $85", "caja con 12 conos $300", "las dos por $900", "2 x $480". */
export function pricedByBefore(
    passage: Passage,
    lead: Span,
    figureAt: (Figure | undefined)[],
    price: number,
): PricedBy | undefined {
    const { words, goods } = passage;
    const several = { measure: MEASURES.several, isLinked: true };
    if (lead.next - lead.at === 2 && figureAt[lead.at] && isBy(words[lead.at + 1])) return several;
    for (let at = lead.at; at < lead.next; at++) {
        const connector = connectors.startingAt(words, at)?.value;
        if (connector === 'each') return { isLinked: true };
        if (connector === 'plural' && at + 1 < lead.next && figureAt[at + 1] && words[at - 1]?.text !== 'con')
            return several;
    }
    for (const found of measureNames.findAll(wordsOf(passage, lead)).reverse()) {
        const named = { ...found, at: lead.at + found.at, next: lead.at + found.next };
        const before = found.at > 0 ? words[named.at - 1] : undefined;
        const isOne = before?.sound === '1' && words[named.at - 2]?.text !== 'de';
        const isCounted = (figureAt[named.at - 1]?.afterMeasure === named.next && !isOne) || isCounter(before);
        const isLinked = before !== undefined && connectors.startingAt(words, named.at - 1)?.value === 'link';
        // "Bolsa de un millar" is sold by the bag.
        const isContent =
            before?.sound === '1' && !isOne && measureNames.startingAt(words, named.at - 3)?.value.isContainer;
        // "No por kilo: $60"
        const isDenied = isLinked && denies(words[named.at - 2]);
        if (isCounted || isContent || isDenied || !leadsToPrice(passage, lead, named, isLinked)) continue;
        // Cloth "por rollo $75" is still priced by the meter.
        const isBolt = found.value === MEASURES.piece && figureAt[named.next + 1]?.measure === MEASURES.meter;
        const holder = isBolt && goods?.category === 'fabrics' ? MEASURES.roll : found.value;
        if (holder.isContainer && !isPlausible(price, holder, goods)) return undefined;
        return { measure: found.value, isLinked: isLinked && lead.next - named.next <= 2 };
    }
    return undefined;
}
