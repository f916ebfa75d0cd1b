import type { Head } from '../search/headNoun';
import { namedPhrases } from '../search/phrases';
import type { Figure } from './figures';
import { MEASURES, type Measure, measureNames } from './measures';
import { type Passage, type Span, isEmpty, oneOf, restAfter, sameClause } from './passage';
import { isWholeMachine } from './subject';

/** What an amount buys. "C/u" names no measure, and buys one of whatever is counted. */
export interface PricedBy {
    measure?: Measure;
    /** "El", "por" or "/" ties it to the amount, so it is beyond doubt. */
    isLinked: boolean;
}

const connectors = namedPhrases({
    each: 'c / u, cu, cada un@|1, por cada un@, la unidad',
    link: 'por|x|cada|/ el|la|cada|un|una?, el, la, al, c|p /, precio por, es por|el',
    plural: 'por|x? los|las',
    tax: '+|más iva, neto(s), m n, mxn, pesos',
});

/** What a garment maker or a tanner prices by the piece. */
const isPieceName = oneOf(
    'maquina piel cuero hoja logo juego kit madeja carrete tubo impresion estampado bordado operacion',
);
const isReason = oneOf(
    'mayoreo menudeo inbox whats cambio cierre urgencia liquidacion falta no que motivo viaje mudanza tiempo esta este hoy solo ser fin favor ella el volumen',
);
const isPlural = (text = '') => text.endsWith('s') && text.length > 3;
const isBy = oneOf('por x cada');
const isCounter = oneOf('en su para');

/** The measure that follows an amount, and the index after it. */
export function pricedByAfter(
    { words, mentionAt }: Passage,
    figure: Figure,
    head?: Head,
): { per?: PricedBy; next: number } {
    const none = { next: figure.next };
    let at = figure.next;
    let connector = connectors.startingAt(words, at);
    if (connector?.value === 'tax') connector = connectors.startingAt(words, (at = connector.next));
    const nameAt = connector?.next ?? at;
    const named = measureNames.startingAt(words, nameAt);
    const next = connector?.value === 'each' ? nameAt : (named?.next ?? nameAt + 1);
    const rest = restAfter(words, { at, next });
    // Across a comma or a line, only a unit that stands alone is the amount's: "$85 (el metro)".
    if (!sameClause(words, at, figure.at) && !(connector && isEmpty(rest) && (named || connector.value === 'each')))
        return none;
    if (connector?.value === 'each') return { per: { isLinked: true }, next };
    if (!sameClause(words, nameAt, at)) return none;

    const found = (measure: Measure, isLinked: boolean) => ({ per: { measure, isLinked }, next });
    if (connector && !named && words[nameAt]?.type === 'number') {
        const counted = measureNames.startingAt(words, nameAt + 1);
        const isThousand = words[nameAt]?.sound === '1000' && (!counted || counted.value === MEASURES.piece);
        const isOne = words[nameAt]?.sound === '1' && counted;
        const measure = isOne ? counted.value : isThousand ? MEASURES.thousand : MEASURES.several;
        return figure.hasCurrency ? { per: { measure, isLinked: true }, next: counted?.next ?? next } : none;
    }
    if (connector?.value === 'plural') return none;
    if (named && connector) return found(named.value, true);
    if (named) {
        // "$85 metro" has its unit, but not "$85 rollos de 50" or "$85 rollo $4,000".
        const startsAnother =
            isPlural(words[nameAt]?.text) ||
            (words[next]?.text === '$' && measureNames.startingAt(words, figure.at - 1));
        const isUnit = named.value.unit !== 'service' && named.value !== MEASURES.other;
        const isWhole = named.value === MEASURES.several;
        return isUnit && (isWhole ? isEmpty(rest) : !startsAnother) ? found(named.value, false) : none;
    }
    if (!connector) return none;
    const category = mentionAt[nameAt]?.senses.some(
        ({ subcategory }) => subcategory.category === head?.subcategory.category,
    );
    if (isPieceName(words[nameAt]) || (category && head?.subcategory.category !== 'fabrics'))
        return found(MEASURES.piece, true);
    return isBy(words[at]) && words[nameAt]?.type === 'word' && !isReason(words[nameAt]) && figure.hasCurrency
        ? found(MEASURES.other, false)
        : none;
}

/** The measure that leads to an amount: "el metro a $85", "caja con 12 conos $300", "las dos por $900". */
export function pricedByBefore(
    { words }: Passage,
    lead: Span,
    figureAt: (Figure | undefined)[],
    head?: Head,
): PricedBy | undefined {
    const phrases = measureNames
        .findAll(words.slice(lead.at, lead.next))
        .map((found) => ({ ...found, at: found.at + lead.at, next: found.next + lead.at }));
    // "2 x $480"
    if (lead.next - lead.at === 2 && isBy(words[lead.next - 1]) && figureAt[lead.at])
        return { measure: MEASURES.several, isLinked: true };
    for (let at = lead.at; at < lead.next - 1; at++) {
        const connector = connectors.startingAt(words, at)?.value;
        if (connector === 'each') return { isLinked: true };
        if (connector === 'plural' && figureAt[at + 1]) return { measure: MEASURES.several, isLinked: true };
    }
    for (const { at, next, value: measure } of phrases.reverse()) {
        const before = at > lead.at ? words[at - 1] : undefined;
        const isCounted = (figureAt[at - 1]?.afterMeasure === next && before?.sound !== '1') || isCounter(before);
        const isGoods = at === head?.mention.at && measure !== MEASURES.cone && !head.isGeneral;
        const isLinked = before !== undefined && connectors.startingAt(words, at - 1)?.value === 'link';
        const isNear = lead.next - next <= 2;
        if (isCounted || isGoods || (isPlural(words[at]?.text) && !measure.isContainer && measure !== MEASURES.several))
            continue;
        if (isWholeMachine(head?.subcategory) && measure.basis !== 'lot' && measure !== MEASURES.lot) continue;
        const opensLead = at === lead.at && !isPlural(words[at]?.text);
        if (
            measure === MEASURES.other || measure.unit === 'service'
                ? (isLinked || opensLead) && isNear
                : measure.isContainer || isLinked || isNear || opensLead
        ) {
            if ((measure !== MEASURES.several && measure !== MEASURES.lot) || isNear)
                return { measure, isLinked: isLinked && isNear };
        }
    }
    return undefined;
}
