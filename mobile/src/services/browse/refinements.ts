import type { Api, Category, Language, Refinement, ReplyOf, SearchFilters } from '@mercado-textil/domain';
import { formatMoney } from '@mercado-textil/domain/amounts';
import { findSubcategory, subcategoriesOf } from '@mercado-textil/domain/catalog/catalog';
import { capitalized } from '@mercado-textil/domain/text';
import type { Texts } from '../../i18n';

type Counts = ReplyOf<Api['searchCounts']> | undefined;

export interface RefinementChoice {
    label: string;
    count?: number;
    changes: Partial<SearchFilters>;
}

const ofFacet = (counts: Counts, facet: Refinement['facet']) =>
    counts?.refinements.filter((refinement) => refinement.facet === facet) ?? [];

/** A facet's values that leave fewer listings than the search finds now. */
export function refinementChoices(
    counts: Counts,
    facet: Refinement['facet'],
    language: Language,
    words: Texts['browse']['filters'],
): RefinementChoice[] {
    function labelOf({ category, subcategory, brand, color, priceMax }: Refinement['filters']) {
        if (priceMax !== undefined) return words.upTo(formatMoney(priceMax));
        const filed = category && subcategory ? findSubcategory(category, subcategory) : undefined;
        return filed?.name[language] ?? capitalized(brand ?? color ?? '');
    }
    return ofFacet(counts, facet)
        .filter(({ count }) => count !== counts?.total)
        .map(({ filters, count }) => ({ label: labelOf(filters), count, changes: filters }));
}

/**
 * A category's subcategories that have listings, the fullest first. The server counts only the commonest, and offline
 * none, so the others follow without a number unless the counted ones hold every listing.
 */
export function subcategoryChoices(category: Category, counts: Counts, language: Language): RefinementChoice[] {
    const counted = new Map(ofFacet(counts, 'subcategory').map(({ filters, count }) => [filters.subcategory, count]));
    const isComplete = [...counted.values()].reduce((sum, count) => sum + count, 0) === counts?.total;
    return subcategoriesOf(category)
        .map(({ slug, name }) => ({ label: name[language], count: counted.get(slug), changes: { subcategory: slug } }))
        .filter(({ count }) => count !== undefined || !isComplete)
        .sort((one, other) => (other.count ?? 0) - (one.count ?? 0));
}
