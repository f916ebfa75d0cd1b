import { isWholeMachine } from '../catalog';
import type { Kind } from '../listing/terms';
import { readCondition } from './condition';
import { readAttributes } from './details';
import { findFigures } from './figures';
import { MEASURES, type Measure, unitFields } from './measures';
import { type Passage, oneOf, sameSentence } from './passage';
import { findAmounts } from './price/amounts';
import { readPrice } from './price/readPrice';
import { soldBy, usualMeasures } from './price/unit';
import { type Count, findCounts, isStock } from './stock/counts';
import { readStock, stockMeasure } from './stock/readStock';
import { titleOf } from './title';
import type { AdvertProduct } from './types';

const isHaving = oneOf('tengo tenemos quedan');
/** A smaller count among unknown words is more often an example: "con 3 metros te queda un vestido". */
const SMALLEST_LOOSE_STOCK = 20;

const namesLot = oneOf('lote todo toda todos todas');

/** The counts that may tell the stock, given what the price buys. */
function stockCounts({ words, goods }: Passage, counts: Count[], kind: Kind, pricedBy?: Measure): Count[] {
    const isWork = goods?.category === 'services';
    // A workshop's figures are its machines and its capacity.
    if (isWork && kind === 'offer') return [];
    // A carrier's cargo is not a quantity of the service.
    if (goods?.slug === 'fletes-renta') return [];
    // What a buyer has already is not what is wanted, unless it is work to give out.
    if (kind === 'request' && !isWork) counts = counts.filter(({ at }) => !isHaving(words[at - 1]));
    const loose = counts.filter(
        ({ isUnqualified, value, measure }) =>
            isUnqualified &&
            (isWork
                ? measure === MEASURES.piece && value >= SMALLEST_LOOSE_STOCK
                : kind === 'request' || value >= SMALLEST_LOOSE_STOCK),
    );
    // With no better count in sight, the only one that nothing speaks against is the quantity.
    if (loose.length === 1 && !counts.some(isStock))
        counts = counts.map((count) => (count === loose[0] ? { ...count, role: 'plain' } : count));
    // The count that one price buys is the size of a pack, unless it is called the lot.
    if (pricedBy !== MEASURES.several || words.some(namesLot)) return counts;
    return counts.map((count) => (count.role === 'plain' && !count.isByName ? { ...count, role: 'loose' } : count));
}

const unpricedMeasure = (passage: Passage, stock: Count[]) =>
    stockMeasure(stock) ??
    soldBy(passage) ??
    (isWholeMachine(passage.goods) || (passage.goods?.unit === 'piece' && stock.some(isStock))
        ? MEASURES.piece
        : undefined);

/** No listing is sold by the pair, so the poster says whether a pair is a piece or a package. */
function unitQuestion({ goods }: Passage, pricedBy?: Measure): AdvertProduct['unitQuestion'] {
    const measures = pricedBy ? [MEASURES.piece, MEASURES.package] : usualMeasures(goods);
    const choices = measures.flatMap((measure) => unitFields(measure) ?? []);
    return pricedBy ? { basis: pricedBy.basis, choices } : { choices };
}

/** The figures of a passage, and the sums of money among them. */
export function scan(passage: Passage) {
    const figures = findFigures(passage);
    return { figures, amounts: findAmounts(passage, figures) };
}

/** The terms on which one product is offered or sought. What it does not state is undefined. */
export function readProduct(passage: Passage, kind: Kind, { figures, amounts } = scan(passage)): AdvertProduct {
    const { goods, head } = passage;
    const counts = findCounts(passage, figures, amounts);
    const {
        measure: pricedBy,
        thresholds = [],
        price,
        priceTiers,
        plusVat,
        priceQuestion,
    } = readPrice(passage, amounts, counts, kind);
    // "3 millares en $2,250" is an offer for several, beside the price of one.
    const bundles = new Set(
        amounts.filter(({ value, role }) => value > (price ?? Infinity) && role !== 'other').map(({ at }) => at),
    );
    const isBundle = ({ role, next }: Count) => role === 'plain' && (bundles.has(next) || bundles.has(next + 1));
    // "Mayoreo $124 (100 kg)"
    const volumeEnds = new Set(
        amounts.filter(({ role, value }) => role === 'wholesale' || value < (price ?? 0)).map(({ next }) => next),
    );
    const isVolume = ({ role, at }: Count) =>
        role === 'plain' && volumeEnds.has(at) && sameSentence(passage.words, at - 1, at);
    const stock = stockCounts(
        passage,
        counts.filter((count) => !thresholds.includes(count) && !isBundle(count) && !isVolume(count)),
        kind,
        pricedBy,
    );

    const isSellable = pricedBy !== undefined && !pricedBy.basis;
    const isUnitOpen = price !== undefined && !isSellable;
    const measure = isSellable || isUnitOpen ? pricedBy : unpricedMeasure(passage, stock);
    const sold = measure && unitFields(measure);
    const { quantity, stockQuestion } = readStock(stock, measure);
    const { condition, conditionQuestion } = readCondition(passage, kind === 'offer', amounts);
    // The 800 of "taller para 800 blusas" is part of the name.
    const untitled = counts.filter(
        (count) => isStock(count) && !(count.isByName && count.at > (head?.mention.at ?? 0)),
    );

    // A list may have hundreds of products, and naming each field is several times quicker than spreading them.
    return {
        kind,
        category: goods?.category,
        subcategory: goods?.slug,
        title: titleOf(passage, [...amounts, ...untitled]),
        price,
        priceTiers,
        plusVat,
        unit: sold?.unit,
        pack: sold?.pack,
        quantity,
        condition,
        attributes: readAttributes(passage, kind),
        priceQuestion,
        unitQuestion: isUnitOpen ? unitQuestion(passage, pricedBy) : undefined,
        stockQuestion,
        conditionQuestion,
    };
}
