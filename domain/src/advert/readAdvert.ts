import { hidePhones } from '../input';
import { DESCRIPTION_MAX, type Kind } from '../listing';
import { cutText } from '../text';
import { readCondition } from './condition';
import { statedKind } from './kind';
import { cleanMessage } from './message';
import { type Passage, type Span, passageOf, slicePassage } from './passage';
import { readState } from './place';
import { type PriceList, readPriceList } from './priceList';
import { readProduct, scan } from './product';
import { readSubject } from './subject';
import { titleOf } from './title';
import type { Advert, AdvertDraft, AdvertProduct } from './types';

const withoutGaps = <Fields extends object>(fields: Fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

const asDescription = (text: string) => hidePhones(cutText(text, DESCRIPTION_MAX)).trim();

function productsOf(passage: Passage, { entries, heading, footer }: PriceList, kind: Kind): AdvertProduct[] {
    const textOf = (span: Span) =>
        slicePassage(passage, span)
            .written.replace(/\| ?/g, '')
            .replace(/^[\s,.;/-]+(?:y )?/, '')
            .trim();
    const [above, below] = [textOf(heading), textOf(footer)];
    const shared = passageOf(`${above}\n${below}`).folded;
    return entries.map((entry) => {
        const product = readProduct(slicePassage(passage, entry), entry.subject, kind, shared);
        return {
            ...product,
            condition: product.condition ?? readCondition(shared, product.category === 'machinery'),
            title: titleOf(entry.naming, entry.subject),
            description: asDescription([above, textOf(entry), below].join('\n')),
        };
    });
}

/** The value that all the products of a list agree on. */
function common<Key extends keyof AdvertDraft>(products: AdvertProduct[], key: Key): AdvertProduct[Key] | undefined {
    return new Set(products.map((product) => product[key])).size === 1 ? products[0]?.[key] : undefined;
}

/** Reads an advert pasted from a chat: the fields that it states, and what its poster must still be asked. */
export function readAdvert(pasted: string): Advert {
    const message = cleanMessage(pasted);
    if (!message) return { draft: {} };
    const passage = passageOf(message);
    const subject = readSubject(passage.folded);
    const kind = statedKind(passage.folded) ?? (subject.category && 'offer');
    const general = { kind, state: readState(passage.folded) };
    const description = asDescription(message);
    const title = kind && titleOf(scan(passage, subject).naming, subject);

    const list = readPriceList(passage, subject);
    if (!list) {
        const { priceQuestion, ...product } = readProduct(passage, subject, kind ?? 'offer');
        return withoutGaps({ draft: withoutGaps({ ...general, ...product, title, description }), priceQuestion });
    }
    const products = productsOf(passage, list, kind ?? 'offer').map((product) =>
        withoutGaps({ ...general, ...product }),
    );
    const category = common(products, 'category');
    const agreed = {
        category,
        subcategory: category && common(products, 'subcategory'),
        unit: common(products, 'unit'),
        condition: common(products, 'condition'),
    };
    return { draft: withoutGaps({ ...general, ...agreed, title, description }), products };
}

/** The `POST /listings` fields that a message states. */
export const draftFromMessage = (pasted: string): AdvertDraft => readAdvert(pasted).draft;
