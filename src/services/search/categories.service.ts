import {
    CATEGORIES,
    CATEGORY_NAMES,
    type Kind,
    type Language,
    type ReplyOf,
    type api,
    attributesFor,
    subcategoriesOf,
} from '@mercado-textil/domain';
import { withFinder } from './finder';
import { facetTerm, filedTerm } from './index/terms';
import type { MarketView } from './sync/market.service';

export function listCategories(view: MarketView, kind: Kind, language: Language): ReplyOf<typeof api.categories> {
    const counts = withFinder(view, (finder) => finder.tally(finder.select(facetTerm('kind', kind))));

    const items = CATEGORIES.map((category) => {
        const attributes = attributesFor(category, kind).map((attribute) => ({
            key: attribute.key,
            type: attribute.type,
            label: attribute.label[language],
            options: attribute.type === 'choice' ? attribute.options.map((option) => option.value) : undefined,
        }));
        const subcategories = subcategoriesOf(category).map(({ slug, name, unit, condition }) => ({
            slug,
            name: name[language],
            unit,
            condition,
            count: counts.get(filedTerm({ category, slug })) ?? 0,
            attributes,
        }));
        const count = subcategories.reduce((sum, subcategory) => sum + subcategory.count, 0);
        return { category, name: CATEGORY_NAMES[category].full[language], count, subcategories };
    });
    return { items, nextCursor: null };
}
