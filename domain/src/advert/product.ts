import { isWholeMachine } from '../catalog';
import type { Kind } from '../listing/terms';
import { readCondition } from './condition';
import { readAttributes } from './details';
import { findFigures } from './figures';
import { MEASURES, type Measure, unitFields } from './measures';
import type { Passage } from './passage';
import { findAmounts } from './price/amounts';
import { readPrice } from './price/readPrice';
import { soldBy, usualMeasures } from './price/unit';
import { type Count, findCounts, isStock } from './stock/counts';
import { readStock, stockMeasure } from './stock/readStock';
import { stockCounts, withoutOrders } from './stock/stockCounts';
import { titleOf } from './title';
import type { AdvertProduct } from './types';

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
    const stock = stockCounts(passage, withoutOrders(passage, counts, amounts, { price, thresholds }), kind, pricedBy);

    // What a buyer counts in says more than a price that they only mention.
    const isOverruled = kind === 'request' && price === undefined && stockMeasure(stock) !== undefined;
    const isSellable = pricedBy !== undefined && !pricedBy.basis && !isOverruled;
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
