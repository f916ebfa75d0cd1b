import type { Language, NewListing, SearchFilters } from '@mercado-textil/domain';
import { findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { TITLE_LENGTH, otherKind } from '@mercado-textil/domain/listing/terms';
import { guessSubcategory } from '@mercado-textil/domain/search/headNoun';
import { cutText } from '@mercado-textil/domain/text';
import type { Texts } from '../../i18n';
import { filterAttributes } from '../../utils/searchFilters';

const OPENING = /^¿?\s*(?:busco|necesito|compro|ocupo|quiero|vendo|qui[eé]n (?:vende|tiene|compra))\s+/iu;

/** The start of a listing that asks for, or offers, what a search did not find. */
export function listingFromSearch(
    filters: SearchFilters,
    language: Language,
    words: Texts['browse']['empty'],
): Partial<NewListing> {
    const { q = '', category, condition } = filters;
    const kind = otherKind(filters.kind);
    const subcategory =
        (category && filters.subcategory && findSubcategory(category, filters.subcategory)) ||
        guessSubcategory(q, category);
    const thing = q.replace(OPENING, '').replace(/\?+$/, '') || subcategory?.name[language].toLowerCase();
    // A numeric filter is a limit, not a fact about the product.
    const attributes = filterAttributes({ category, kind })
        .filter(({ key, type }) => type !== 'number' && filters[key] !== undefined)
        .map(({ key }) => [key, filters[key]]);

    const fields = {
        kind,
        category: category ?? subcategory?.category,
        subcategory: subcategory?.slug,
        title: thing && cutText((kind === 'request' ? words.wanted : words.selling)(thing), TITLE_LENGTH.max),
        unit: filters.unit ?? subcategory?.unit,
        condition: subcategory?.condition === 'na' ? 'na' : condition,
        attributes: attributes.length > 0 ? Object.fromEntries(attributes) : undefined,
    };
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
