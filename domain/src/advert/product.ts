import type { Kind } from '../listing/terms';
import type { Head } from '../search/headNoun';
import { findAmounts } from './amounts';
import { readCondition } from './condition';
import { findCounts, isStock } from './counts';
import { readAttributes } from './details';
import { findFigures } from './figures';
import { MEASURES, unitFields } from './measures';
import type { Passage } from './passage';
import { readPrice } from './price';
import { readStock, stockMeasure } from './stock';
import { isWholeMachine } from './subject';
import { namingWords, titleOf } from './title';
import type { AdvertProduct } from './types';
import { soldBy, usualMeasures } from './unit';

/** The sums of money and the counts of goods in a passage. */
export function scan(passage: Passage, head?: Head) {
    const figures = findFigures(passage, isWholeMachine(head?.subcategory));
    const amounts = findAmounts(passage, figures, head);
    return { amounts, counts: findCounts(passage, figures, amounts, head) };
}

/** The terms on which one product is offered or sought. */
export function readProduct(passage: Passage, head: Head | undefined, kind: Kind): AdvertProduct {
    const goods = head?.subcategory;
    const { amounts, counts } = scan(passage, head);
    const { measure: pricedBy, thresholds = [], ...price } = readPrice(amounts, { passage, counts, kind, goods });

    // A workshop's figures are its machines and its capacity, not stock.
    const held =
        goods?.category === 'services' && kind === 'offer' ? [] : counts.filter((count) => !thresholds.includes(count));
    // The count that one price buys is the size of a pack, unless it is called the lot.
    const isPackPrice =
        pricedBy === MEASURES.several && !passage.words.some(({ text }) => /^(lote|tod[oa]s?)$/.test(text));
    const stocked = held.map((count) =>
        isPackPrice && count.role === 'plain' && !count.isByName ? { ...count, role: 'loose' as const } : count,
    );
    const isUnitOpen = price.price !== undefined && !pricedBy;
    const unpriced = stockMeasure(stocked) ?? soldBy(passage) ?? (isWholeMachine(goods) ? MEASURES.piece : undefined);
    const measure = pricedBy && !pricedBy.basis ? pricedBy : isUnitOpen ? undefined : unpriced;
    const leftOut = [
        ...amounts,
        ...counts.filter((count) => isStock(count) && !(count.isByName && count.at > (head?.mention.at ?? 0))),
    ];

    return {
        category: goods?.category,
        subcategory: goods?.slug,
        title: head && titleOf(namingWords(passage, head.mention, leftOut), head),
        ...price,
        ...(measure && unitFields(measure)),
        unitQuestion: isUnitOpen
            ? { choices: usualMeasures(goods).flatMap((usual) => unitFields(usual) ?? []) }
            : undefined,
        ...readStock(stocked, measure),
        ...readCondition(passage, head, kind === 'offer'),
        attributes: head && readAttributes(passage, head, kind),
    };
}
