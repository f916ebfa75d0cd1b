import type { Kind } from '../listing';
import { readCondition } from './condition';
import { findCounts } from './counts';
import { readAttributes } from './details';
import { findFigures } from './figures';
import type { Passage } from './passage';
import { readPrice } from './price';
import { findPriceMentions } from './priceMentions';
import { readStock } from './stock';
import type { Subject } from './subject';
import { namingWords } from './title';
import type { AdvertProduct } from './types';

/** The prices, the quantities and the naming words of a passage. */
export function scan(passage: Passage, subject: Subject) {
    const figures = findFigures(passage.folded);
    const mentions = findPriceMentions(passage.folded, figures, subject.category === 'machinery');
    const priceStarts = new Set(mentions.map(({ start }) => start));
    const counts = findCounts(
        figures.filter(({ start }) => !priceStarts.has(start)),
        subject,
    );
    const spans = [...mentions, ...counts.filter(({ holder }) => !holder)].sort(
        (one, other) => one.start - other.start,
    );
    return { mentions, counts, naming: namingWords(passage, spans, subject) };
}

/** The terms on which one product is offered or sought. `shared` is what a price list says of all its products. */
export function readProduct(passage: Passage, subject: Subject, kind: Kind, shared = ''): AdvertProduct {
    const { category, subcategory } = subject;
    const { folded } = passage;
    const { mentions, counts } = scan(passage, subject);
    const isService = category === 'services';
    // A workshop's figures are its machines and its capacity, not stock.
    const stated = isService && kind === 'offer' ? [] : counts;
    const { price, unit, question } = readPrice(mentions, {
        folded: `${folded}\n${shared}`,
        counts,
        kind,
        subject: subcategory,
    });
    const stock = readStock(stated, unit);
    const isUsualUnit = price !== undefined || category === 'machinery';
    return {
        category,
        subcategory: subcategory?.slug,
        price,
        unit:
            unit ??
            stock?.unit ??
            (isUsualUnit ? subcategory?.unit : undefined) ??
            (category === 'machinery' ? 'piece' : undefined),
        quantity: stock?.quantity,
        condition: isService ? 'na' : readCondition(folded, category === 'machinery'),
        attributes: category && readAttributes(passage, category, kind),
        priceQuestion: question,
    };
}
