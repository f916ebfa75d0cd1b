import { PRICE_PLACES, QUANTITY_PLACES } from '../../amounts';
import { isWholeMachine } from '../../catalog';
import { hasStrength, mayMean, namesGoods } from '../../search/mentions';
import type { Found } from '../../search/phrases';
import { cuesAfter, cuesBefore } from '../cues/stock';
import { type Figure, readingsOf } from '../figures';
import { MEASURES, type Measure } from '../measures';
import {
    type Passage,
    type Span,
    byWord,
    leadUpTo,
    oneOf,
    sameClause,
    textOf,
    wordAfter,
    wordBefore,
} from '../passage';
import { holderAfter, holderBefore, isRoughly } from './holders';
import { isKeptBack, isOwnStock, isPart, isQualified } from './unqualified';
import { isLeadUnderstood, isRestUnderstood } from '../understood';

/** A number of goods. Its span takes in its measure. */
export interface Count extends Span {
    value: number;
    /** Absent when the words leave it unsaid, as in "quedan 150". */
    measure?: Measure;
    /**
     * `remaining` and `stock` are said to be what there is. `plain` stands where a stock would, and `loose` does not.
     * `threshold` starts a volume price or a minimum order, and `content` is what a roll or a box holds.
     */
    role: 'remaining' | 'stock' | 'plain' | 'loose' | 'threshold' | 'content';
    /** What holds a content. */
    holder?: Measure;
    /** It is approximate, or one of a series, so nothing is worked out from it. */
    isRough: boolean;
    /** It counts the goods by their name, as in "3 rectas". */
    isByName: boolean;
}

const isFiller = oneOf(
    `de es son solo solamente unicamente como unos unas los las aprox aproximadamente un una aun todavia ya en nomas apenas actual otros otras
    exactamente
    hechos hechas listos listas armados armadas terminados terminadas guardados guardadas ahorita hoy`,
);
const joinsFeature = oneOf('de con para hasta');
const joinsSeries = oneOf('a al y o');
const leadsToMoney = oneOf('a en');
const isArticle = oneOf('los las');
const isMachineName = oneOf('maquinas equipos');
const isPieceName = oneOf('pieles cueros hojas madejas carretes tubos');
export const isWanting = oneOf('necesito necesitamos ocupo ocupamos quiero queremos busco buscamos requerimos urge');
const isMaking = oneOf('hice hicimos');
const isTally = oneOf('piezas unidades pzas equipos metros kilos');
const followsBareCount = oneOf(
    `a en y de pero $ esta este hoy ahorita nomas nadamas todavia nuevos nuevas usados usadas
    surtidos surtidas terminados terminadas aqui aca armados armadas igualitos igualitas asi todos todas ya porque`,
);
/** In words. */
const LONGEST_LABEL = 6;
const WIDEST_CLOTH = 4;
/** A larger number is a voltage. */
const MOST_MACHINES = 100;

/** The cues that give a count its role, the strongest first. */
const CUED_ROLES = ['threshold', 'remaining', 'stock'] as const;

export const isStock = ({ role }: Count) => role === 'remaining' || role === 'stock' || role === 'plain';

/** What a figure counts, and the index after the words that say so. The 3 of "3 rectas" counts pieces. */
function countedBy({ words, mentionAt, head, goods }: Passage, figure: Figure) {
    const named = wordAfter(words, figure) && mentionAt[figure.next];
    const isGarment = goods?.category === 'services' && mayMean(named, ({ category }) => category === 'services');
    const isGoods =
        named &&
        (named === head?.mention ||
            // "Dos Siruba F007"
            (isWholeMachine(goods) && hasStrength(named, 'brands') && !wordBefore(words, figure)) ||
            (namesGoods(named) && (isGarment || mayMean(named, (one) => one === goods))));
    if (isGoods && goods?.category !== 'fabrics' && (!figure.measure || isGarment || goods?.slug === 'empaque')) {
        return { measure: MEASURES.piece, isByName: true, next: figure.next, end: named.next };
    }
    // Whatever a workshop is sought for comes in pieces: "maquila para 5,000 cubrebocas".
    const isOrder =
        goods?.category === 'services' &&
        figure.at === (head?.mention.next ?? 0) + 1 &&
        words[figure.at - 1]?.text === 'para';
    if (isOrder && !figure.measure && wordAfter(words, figure))
        return { measure: MEASURES.piece, isByName: true, next: figure.next, end: figure.next + 1 };
    const isPiece =
        !figure.measure &&
        (goods?.category === 'machinery'
            ? isMachineName(words[figure.next])
            : goods?.category !== 'services' && isPieceName(words[figure.next]));
    const next = figure.afterMeasure;
    return { measure: isPiece ? MEASURES.piece : figure.measure, isByName: false, next, end: next + Number(isPiece) };
}

/** The cue before a figure, past any small words, and whether only such words lead up to it. */
function leadInTo(passage: Passage, figure: Figure, cueAt: (Found<string> | undefined)[]) {
    const { words, goods } = passage;
    const lead = leadUpTo(words, figure.at);
    let start = figure.at;
    while (start > lead.at && isFiller(words[start - 1]) && !cueAt[start - 1]) start--;
    // "Necesito estampar 900 metros"
    if (
        !cueAt[start - 1] &&
        start - 2 >= lead.at &&
        isWanting(words[start - 2]) &&
        /[aei]r$/.test(words[start - 1]?.text ?? '')
    )
        start--;
    const opensClause = start === lead.at;
    const isLabelled = !opensClause || /[:(]/.test(words[start]?.gap ?? '');
    // "Inventario al día de hoy: 9,000 metros"
    const label = words[start]?.gap.includes(':') && lead.next - lead.at <= LONGEST_LABEL ? cueAt[lead.at] : undefined;
    // "Piezas: 1,200"
    const isTallied = words[start]?.gap.includes(':') && start === lead.at + 1 && isTally(words[lead.at]);
    // "Hice 380" on a line of its own
    const isMade = start === lead.at + 1 && isMaking(words[lead.at]) && !isWholeMachine(goods);
    // Only its accent tells "pesó" from "peso".
    const isWeighed =
        words[start - 1]?.text === 'peso' && textOf(passage, { at: start - 1, next: start }).toLowerCase() === 'pesó';
    const cue = isTallied || isMade || isWeighed ? 'stock' : (cueAt[start - 1] ?? label)?.value;
    return {
        opensClause,
        isHeaded: isMade || isTallied || label?.value === 'stock',
        before: isLabelled ? cue : undefined,
    };
}

/** A cloth's width, a machine's specification, or the thread size in "hilo 120 caja con 12". */
function isSpecification(
    { words, goods }: Passage,
    { value, measure, next }: Omit<Count, 'role'>,
    isCued: boolean,
): boolean {
    if (isWholeMachine(goods) && (value > MOST_MACHINES || (measure ?? MEASURES.piece) !== MEASURES.piece)) return true;
    if (goods?.category === 'machinery' && measure && measure.unit !== 'piece' && goods.slug !== 'refacciones')
        return true;
    if (isWholeMachine(goods) && words[next - 1]?.text.startsWith('juego')) return true;
    // "Dos piezas son nuevas" counts a machine's parts.
    if (
        isWholeMachine(goods) &&
        !isCued &&
        words[next - 1]?.text === 'piezas' &&
        wordAfter(words, { next })?.text === 'son'
    )
        return true;
    if (measure === MEASURES.meter) return value < WIDEST_CLOTH && !(isCued && Number.isInteger(value));
    return measure?.isContainer === true && value > 1 && /^.{3,}[^s]$/.test(words[next - 1]?.text ?? '');
}

function readCount(
    passage: Passage,
    figure: Figure,
    cueAt: (Found<string> | undefined)[],
    earlier?: Count,
): Count | undefined {
    const { words, head, goods } = passage;
    const { measure, isByName, next, end } = countedBy(passage, figure);
    const { opensClause, isHeaded, before } = leadInTo(passage, figure, cueAt);
    const after = wordAfter(words, { next: end }) && cuesAfter.startingAt(words, end)?.value;
    const isAnnounced = before === 'stock' || before === 'remaining';
    // Nobody stocks "1.500 piezas" in thousandths, but tons and kilos are weighed in them.
    const readings = readingsOf(figure, measure === MEASURES.ton ? QUANTITY_PLACES : PRICE_PLACES);
    if (
        readings.length === 0 ||
        before === 'other' ||
        after === 'other' ||
        (after === 'distance' && !isAnnounced && (measure ?? MEASURES.meter) === MEASURES.meter) ||
        measure === MEASURES.other ||
        measure === MEASURES.several
    )
        return undefined;

    const value = Math.max(...readings);
    const isRough =
        after === 'rough' ||
        isRoughly(words[figure.at - 1]) ||
        cuesAfter.startingAt(words, figure.at - 3)?.value === 'rough' ||
        (readings.length > 1 && measure === MEASURES.kilo);
    const count = { at: figure.at, next, value, measure, isByName, isRough };
    const cued = CUED_ROLES.find((role) => role === before || role === after);
    const following = wordAfter(words, { next });
    // "Tengo 30 colores" counts something else.
    const countsOther =
        !measure &&
        following &&
        !after &&
        !followsBareCount(following) &&
        !(following.text === 'para' && isWanting(words[figure.at - 1])) &&
        !/[-:(]/.test(following.gap);
    // A bare number that no word calls a count may be anything: "Av. Veracruz 118".
    const isBare =
        !measure &&
        !cued &&
        !following &&
        !opensClause &&
        words[figure.at]?.sentence !== words[earlier?.at ?? -1]?.sentence;
    // "La pagué a 240"
    if (!measure && !cued && leadsToMoney(wordBefore(words, figure))) return undefined;
    // "Cotícenme las dos" points back at two choices.
    if (!measure && value <= 3 && before !== 'remaining' && isArticle(wordBefore(words, figure))) return undefined;
    if (countsOther || isBare || isSpecification(passage, count, cued !== undefined)) return undefined;

    const holder = holderAfter(passage, figure, earlier) ?? (isAnnounced ? undefined : holderBefore(passage, figure));
    if (holder || (goods?.slug === 'hilos' && measure?.unit === 'meter')) return { ...count, holder, role: 'content' };
    if (cued === 'threshold') return { ...count, role: cued };
    if (isPart(passage, { at: figure.at, next: end })) return undefined;

    // The count of what is named next, or of the garments that a workshop is to sew: "3 rectas", "taller para 800 blusas".
    const isInName = words[figure.at]?.clause === head?.mention.clause;
    const isWork = goods?.category === 'services' && (isByName || !joinsFeature(words[figure.at - 1]));
    const isPurpose = wordBefore(words, figure)?.text === 'para';
    const countsHead = isInName && ((figure.at < (head?.mention.at ?? 0) && !isPurpose) || isWork);
    // "Mezclilla 300 m" is stock, where "caldera de 2 planchas" tells what one caldera is like.
    const standsFree = (opensClause || isInName) && !isByName && !joinsFeature(wordBefore(words, figure));
    const isPlain = measure && (value > 1 || isByName) && (countsHead || standsFree);
    const role = cued ?? (isPlain ? 'plain' : undefined);
    if (!role) return isWholeMachine(goods) ? undefined : { ...count, role: 'loose' };

    const opensLine = words[figure.at - 1]?.line !== words[figure.at]?.line;
    const isUnderstood =
        countsHead ||
        ((isLeadUnderstood(passage, leadUpTo(words, figure.at)) ||
            ((cued === 'remaining' || (isAnnounced && (measure ?? isHeaded))) && isOwnStock(passage, figure))) &&
            (role === 'remaining' ||
                after !== undefined ||
                ((cued || opensLine) && !isQualified(passage, end, !cued)) ||
                isRestUnderstood(passage, { next: end })));
    return { ...count, role: isUnderstood && !isKeptBack(passage, end) ? role : 'loose' };
}

/** Whether a figure goes on from the count before it: "de 50 a 99 metros", "rollos de 80 y 95 m". */
function continuesSeries({ words }: Passage, figure: Figure, earlier: Count): boolean {
    const between = figure.at - earlier.next;
    const link = between === 1 ? words[figure.at - 1] : undefined;
    const isJoined = between === 0 ? words[figure.at]?.gap.includes('-') : joinsSeries(link);
    return (
        Boolean(isJoined) &&
        sameClause(words, earlier.at, figure.at) &&
        (earlier.role === 'content' || link?.text !== 'y')
    );
}

/** "Reece 101" */
const isModel = ({ words, mentionAt }: Passage, { at, measure }: Figure) =>
    !measure && sameClause(words, at - 1, at) && hasStrength(mentionAt[at - 1], 'brands');

/** The figures that count goods: not widths, capacities, models or `amounts` of money. */
export function findCounts(passage: Passage, figures: Figure[], amounts: Span[]): Count[] {
    const { words, mentionAt } = passage;
    if (figures.every(({ hasCurrency }) => hasCurrency)) return [];
    const amountAt = byWord(words, amounts);
    const free = figures.filter(
        (figure) => !figure.hasCurrency && !amountAt[figure.at] && !mentionAt[figure.at] && !isModel(passage, figure),
    );
    if (free.length === 0) return [];
    const cueAt = byWord(words, cuesBefore.findAll(words));
    const counts: Count[] = [];

    for (const figure of free) {
        const earlier = counts[counts.length - 1];
        if (earlier && continuesSeries(passage, figure, earlier)) {
            const role = earlier.role === 'content' ? 'content' : 'threshold';
            counts[counts.length - 1] = {
                ...earlier,
                next: figure.afterMeasure,
                measure: earlier.measure ?? figure.measure,
                role,
                isRough: true,
            };
            continue;
        }
        const count = readCount(passage, figure, cueAt, earlier);
        if (count) counts.push(count);
    }
    return counts;
}
