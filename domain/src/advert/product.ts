import { isWholeMachine } from '../catalog';
import type { Kind } from '../listing/terms';
import { readCondition } from './condition';
import { readAttributes } from './details';
import { findFigures } from './figures';
import { MEASURES, type Measure, unitFields } from './measures';
import { type Passage, oneOf } from './passage';
import { findAmounts } from './price/amounts';
import { readPrice } from './price/readPrice';
import { soldBy, usualMeasures } from './price/unit';
import { type Count, findCounts, isStock } from './stock/counts';
import { readStock, stockMeasure } from './stock/readStock';
import { titleOf } from './title';
import type { AdvertProduct } from './types';

const namesLot = oneOf('lote todo toda todos todas');

/** The counts that may tell the stock, given what the price buys. */
function stockCounts({ words, goods }: Passage, counts: Count[], kind: Kind, pricedBy?: Measure): Count[] {
    // A workshop's figures are its machines and its capacity.
    if (goods?.category === 'services' && kind === 'offer') return [];
    // The count that one price buys is the size of a pack, unless it is called the lot.
    if (pricedBy !== MEASURES.several || words.some(namesLot)) return counts;
    return counts.map((count) => (count.role === 'plain' && !count.isByName ? { ...count, role: 'loose' } : count));
}

/** The figures of a passage, and the sums of money among them. */
export function scan(passage: Passage) {
    const figures = findFigures(passage);
    return { figures, amounts: findAmounts(passage, figures) };
}

/** The terms on which one product is offered or sought. */
export function readProduct(passage: Passage, kind: Kind, { figures, amounts } = scan(passage)): AdvertProduct {
    const { goods, head } = passage;
    const counts = findCounts(passage, figures, amounts);
    const { measure: pricedBy, thresholds = [], ...price } = readPrice(passage, amounts, counts, kind);
    const stock = stockCounts(
        passage,
        counts.filter((count) => !thresholds.includes(count)),
        kind,
        pricedBy,
    );

    const isUnitOpen = price.price !== undefined && !pricedBy;
    const unpriced = stockMeasure(stock) ?? soldBy(passage) ?? (isWholeMachine(goods) ? MEASURES.piece : undefined);
    const measure = isUnitOpen || (pricedBy && !pricedBy.basis) ? pricedBy : unpriced;
    const unitChoices = usualMeasures(goods).flatMap((usual) => unitFields(usual) ?? []);
    // The 800 of "taller para 800 blusas" is part of the name.
    const untitled = counts.filter(
        (count) => isStock(count) && !(count.isByName && count.at > (head?.mention.at ?? 0)),
    );

    return {
        category: goods?.category,
        subcategory: goods?.slug,
        title: titleOf(passage, [...amounts, ...untitled]),
        ...price,
        ...(measure && unitFields(measure)),
        unitQuestion: isUnitOpen ? { choices: unitChoices } : undefined,
        ...readStock(stock, measure),
        ...readCondition(passage, kind === 'offer', amounts),
        attributes: readAttributes(passage, kind),
    };
}
