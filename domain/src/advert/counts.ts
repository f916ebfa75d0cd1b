import { QUANTITY_PLACES } from '../amounts';
import type { Head } from '../search/headNoun';
import type { Amount } from './amounts';
import { cuesAfter, cuesBefore } from './cues/stock';
import { type Figure, readingsOf } from './figures';
import { MEASURES, type Measure, measureNames } from './measures';
import { type Passage, type Span, byWord, isEmpty, leadUpTo, oneOf, restAfter, sameClause } from './passage';
import { isWholeMachine } from './subject';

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
    'de es son solo solamente unicamente como unos unas los las aprox aproximadamente un una aun todavia ya compra venta en',
);
const isRoughly = oneOf('aprox aproximadamente como unos unas entre');
const joinsContent = oneOf('de con c / trae traen tiene contiene');
const joinsSeries = oneOf('a al y o');
const isEach = oneOf('por x cada el la / c');
const isPieceName = oneOf('maquinas pieles cueros hojas juegos madejas carretes tubos');
const followsBareCount = oneOf('a en y de pero');
const WIDEST_CLOTH = 4;
const MOST_MACHINES = 200;

/** What holds a count: the roll of "rollo de 50 m" and of "50 m por rollo". */
function holderOf({ words }: Passage, figure: Figure, lead: Span, earlier?: Count): Measure | undefined {
    const { afterMeasure } = figure;
    let each = afterMeasure;
    if (isRoughly(words[each])) each++;
    if (sameClause(words, each, figure.at) && isEach(words[each])) {
        const holder =
            measureNames.startingAt(words, each + 1)?.value ??
            (/^(cada|c)$/.test(words[each]?.text ?? '') ? (earlier?.measure ?? MEASURES.roll) : undefined);
        if (holder?.unit && holder !== figure.measure) return holder;
    }
    for (let at = lead.next - 1; at >= lead.at; at--) {
        const named = measureNames.startingAt(words, at);
        if (!named?.value.isContainer || named.value === figure.measure) continue;
        const isJoined = words.slice(named.next - 1, lead.next).some(joinsContent) || named.next === lead.next;
        if (isJoined) return named.value;
    }
    return undefined;
}

/** The figures that count goods: not widths, capacities, models or money. */
export function findCounts(passage: Passage, figures: Figure[], amounts: Amount[], head?: Head): Count[] {
    const { words, mentionAt } = passage;
    const cueAt = byWord(words, cuesBefore.findAll(words));
    const amountAt = byWord(words, amounts);
    const category = head?.subcategory.category;
    const counts: Count[] = [];
    let earlierFigure: Figure | undefined;

    for (const figure of figures) {
        const previous = earlierFigure;
        earlierFigure = figure;
        if (figure.hasCurrency || amountAt[figure.at] || mentionAt[figure.at]) continue;
        const lead = leadUpTo(words, figure.at);
        let start = figure.at;
        while (start > lead.at && isFiller(words[start - 1]) && !cueAt[start - 1]) start--;
        const isLabelled = start > lead.at || /[:(]/.test(words[start]?.gap ?? '');
        const before = isLabelled ? cueAt[start - 1]?.value : undefined;

        const named = sameClause(words, figure.next, figure.at) ? mentionAt[figure.next] : undefined;
        const namesGoods = named?.senses.some(
            ({ subcategory, strength }) =>
                (strength === 'nouns' || strength === 'broad') &&
                (subcategory === head?.subcategory || (category === 'services' && strength === 'broad')),
        );
        const isByName =
            category !== 'fabrics' &&
            (!figure.measure || head?.subcategory.slug === 'empaque') &&
            (namesGoods || (named !== undefined && named === head?.mention));
        const measure =
            isByName || (isPieceName(words[figure.next]) && !figure.measure) ? MEASURES.piece : figure.measure;
        const next = isByName ? figure.next : figure.afterMeasure;
        const afterAt = isByName ? (named?.next ?? next) : next;
        const after = sameClause(words, afterAt, figure.at) ? cuesAfter.startingAt(words, afterAt)?.value : undefined;
        // Nobody stocks "1.500 piezas" in thousandths, but kilos are weighed in them.
        const readings = readingsOf(figure, measure?.basis === 'ton' ? QUANTITY_PLACES : 2);
        const value = readings[readings.length - 1];
        if (!value || before === 'other' || after === 'other' || measure === MEASURES.other || measure?.basis === 'lot')
            continue;

        const earlier = counts[counts.length - 1];
        const joinsPrevious =
            previous &&
            !previous.hasCurrency &&
            !amountAt[previous.at] &&
            figure.at - previous.afterMeasure <= 1 &&
            sameClause(words, previous.at, figure.at) &&
            (joinsSeries(words[figure.at - 1]) || words[figure.at]?.gap.includes('-'));
        if (
            joinsPrevious &&
            earlier?.at === previous.at &&
            (earlier.role === 'content' || words[figure.at - 1]?.text !== 'y')
        ) {
            // "De 50 a 99 metros" starts at 50.
            Object.assign(earlier, {
                measure: earlier.measure ?? measure,
                isRough: true,
                next,
                role: earlier.role === 'content' ? 'content' : 'threshold',
            });
            continue;
        }
        const cue =
            [before, after].find((name) => name === 'threshold') ??
            [before, after].find((name) => name === 'remaining') ??
            [before, after].find((name) => name === 'stock');
        const holder =
            before === 'stock' || before === 'remaining'
                ? holderOf(passage, figure, { at: figure.at, next: figure.at }, earlier)
                : holderOf(passage, figure, lead, earlier);
        const rest = restAfter(words, { at: figure.at, next });
        const isBare =
            !measure &&
            !(
                isEmpty(rest) ||
                after ||
                followsBareCount(words[next]) ||
                words[next]?.text === '$' ||
                words[next]?.gap.includes('-')
            );
        const isWidth = measure === MEASURES.meter && value < WIDEST_CLOTH && (!cue || !Number.isInteger(value));
        const isMachineSpec =
            isWholeMachine(head?.subcategory) && (value > MOST_MACHINES || (measure && measure !== MEASURES.piece));
        const isSingular = measure?.isContainer && value > 1 && !words[next - 1]?.text.endsWith('s');
        if (isBare || isSingular || isWidth || isMachineSpec || (value === 1 && !cue && !isByName && amountAt[next]))
            continue;

        const isPlain =
            measure &&
            (value > 1 || isByName) &&
            (start === lead.at || words[figure.at]?.clause === head?.mention.clause);
        const isLength = head?.subcategory.slug === 'hilos' && measure?.unit === 'meter';
        const role = holder || isLength ? 'content' : (cue ?? (isPlain ? 'plain' : 'loose'));
        const isRough =
            after === 'rough' || isRoughly(words[figure.at - 1]) || (readings.length > 1 && measure === MEASURES.kilo);
        counts.push({ at: figure.at, next, value, measure, role, holder, isRough, isByName: Boolean(isByName) });
    }
    return counts;
}

export const isStock = ({ role }: Count) => role === 'remaining' || role === 'stock' || role === 'plain';
