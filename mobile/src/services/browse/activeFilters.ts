import type { Attribute, AttributeValue, Language, SearchFilters } from '@mercado-textil/domain';
import { formatMoney, perUnit } from '@mercado-textil/domain/amounts';
import { CATEGORY_NAMES, findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { ATTRIBUTES, formatAttribute } from '@mercado-textil/domain/listing/attributes';
import { CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { stateName } from '@mercado-textil/domain/states';
import { capitalized } from '@mercado-textil/domain/text';
import type { Texts } from '../../i18n';

type Words = Texts['browse']['filters'];

interface ActiveFilter {
    label: string;
    /** The change that removes it. */
    removal: Partial<SearchFilters>;
}

function priceLabel({ priceMin, priceMax }: SearchFilters, words: Words): string | undefined {
    if (priceMin === undefined) return priceMax === undefined ? undefined : words.upTo(formatMoney(priceMax));
    if (priceMax === undefined) return words.from(formatMoney(priceMin));
    return words.between(formatMoney(priceMin), formatMoney(priceMax));
}

function attributeLabel(attribute: Attribute, value: AttributeValue, language: Language, words: Words): string {
    const shown = formatAttribute(attribute, value, language);
    if (attribute.type === 'flag') return shown;
    return `${attribute.label[language]}: ${attribute.type === 'number' ? `${words[attribute.filter]} ` : ''}${shown}`;
}

/** The filters in use as people read them, one for each state. The text, the kind and the order are not filters. */
export function activeFilters(filters: SearchFilters, language: Language, words: Words): ActiveFilter[] {
    const { category, subcategory, condition, unit, states = [] } = filters;
    const candidates: [label: string | false | undefined, removal: ActiveFilter['removal']][] = [
        [category && CATEGORY_NAMES[category].short[language], { category: undefined }],
        [category && subcategory && findSubcategory(category, subcategory)?.name[language], { subcategory: undefined }],
        [
            (condition === 'new' || condition === 'used') && CONDITION_NAMES[condition][language],
            { condition: undefined },
        ],
        [priceLabel(filters, words), { priceMin: undefined, priceMax: undefined }],
        [unit && capitalized(perUnit(unit, language)), { unit: undefined }],
        [filters.verified && words.verified, { verified: undefined }],
        [filters.withPhotos && words.withPhotos, { withPhotos: undefined }],
    ];
    for (const state of states) candidates.push([stateName(state), { states: states.filter((one) => one !== state) }]);
    for (const attribute of ATTRIBUTES) {
        const value = filters[attribute.key];
        if (value === undefined || value === false) continue;
        candidates.push([attributeLabel(attribute, value, language, words), { [attribute.key]: undefined }]);
    }
    return candidates.flatMap(([label, removal]) => (label ? [{ label, removal }] : []));
}

/** The fields that the server advises dropping, as one filter. */
export function filterOfFields(fields: string[], active: ActiveFilter[]): ActiveFilter {
    const named = active.filter(({ removal }) => fields.some((field) => field in removal));
    return {
        label: named.map(({ label }) => label).join(', '),
        removal: Object.fromEntries(fields.map((field) => [field, undefined])),
    };
}
