import { DESCRIPTION_MAX } from '../listing/terms';
import { cutText } from '../text';
import { statedKind } from './kind';
import { cleanMessage } from './message';
import { passageOf } from './passage';
import { readPlace } from './place/readPlace';
import { readPriceList } from './priceList';
import { readProduct, scan } from './product';
import { readSubject } from './subject';
import type { Advert, AdvertDraft, AdvertProduct } from './types';
import { withoutGaps } from './tidy';

const asDescription = (text = '') => cutText(text, DESCRIPTION_MAX).trim();

/** The value that all the products of a list agree on. */
function common<Key extends keyof AdvertDraft>(products: AdvertProduct[], key: Key): AdvertProduct[Key] | undefined {
    return products.every((product) => product[key] === products[0]?.[key]) ? products[0]?.[key] : undefined;
}

function asAdvert(product: AdvertProduct, products?: AdvertProduct[]): Advert {
    const { priceQuestion, unitQuestion, stockQuestion, conditionQuestion, placeQuestion, ...draft } = product;
    return withoutGaps({
        draft: withoutGaps(draft),
        products,
        priceQuestion,
        unitQuestion,
        stockQuestion,
        conditionQuestion,
        placeQuestion,
    });
}

/** Reads an advert pasted from a chat: the fields that it states, and what its poster must still be asked. */
export function readAdvert(pasted: string): Advert {
    const message = cleanMessage(pasted);
    if (!message) return { draft: {} };
    const whole = passageOf(message);
    const stated = statedKind(whole);
    const passage = readSubject(whole, stated);
    const kind = stated?.kind ?? (passage.head && 'offer');
    const general = { kind, ...readPlace({ ...whole, head: passage.head }, kind) };
    const description = asDescription(message);

    const scanned = scan(passage);
    const listed = readPriceList(passage, kind ?? 'offer', scanned.amounts);
    if (!listed) return asAdvert({ ...readProduct(passage, kind ?? 'offer', scanned), ...general, description });

    const products = listed.map((product) =>
        withoutGaps(Object.assign(product, general, { description: asDescription(product.description) })),
    );
    const category = common(products, 'category');
    const isOneUnit = new Set(products.map(({ unit, pack }) => pack ?? unit)).size === 1;
    const agreed = {
        category,
        subcategory: category && common(products, 'subcategory'),
        ...(isOneUnit && { unit: common(products, 'unit'), pack: common(products, 'pack') }),
        condition: common(products, 'condition'),
    };
    return asAdvert({ ...general, ...agreed, title: products[0]?.title, description }, products);
}

/** The `POST /listings` fields that a message states. */
export const draftFromMessage = (pasted: string): AdvertDraft => readAdvert(pasted).draft;
