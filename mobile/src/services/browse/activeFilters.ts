import type { Attribute, AttributeValue, Language, SearchFilters, UnderstoodPart } from '@mercado-textil/domain';
import { formatMoney, formatQuantity, perUnit } from '@mercado-textil/domain/amounts';
import { CATEGORY_NAMES, findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { ATTRIBUTES, formatAttribute } from '@mercado-textil/domain/listing/attributes';
import { CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { stateName } from '@mercado-textil/domain/states';
import { capitalized } from '@mercado-textil/domain/text';
import type { Texts } from '../../i18n';
import { readOrigin } from '../../stores/origin';

type Words = Texts['browse']['filters'];

interface ActiveFilter {
    label: string;
    /** The change that removes it. */
    removal: Partial<SearchFilters>;
}

function priceLabel({ priceMin, priceMax }: Partial<SearchFilters>, words: Words): string | undefined {
    if (priceMin === undefined) return priceMax === undefined ? undefined : words.upTo(formatMoney(priceMax));
    if (priceMax === undefined) return words.from(formatMoney(priceMin));
    return words.between(formatMoney(priceMin), formatMoney(priceMax));
}

function distanceLabel({ near, radiusKm }: Partial<SearchFilters>, words: Words): string | undefined {
    const place = readOrigin(near)?.municipality;
    if (radiusKm === undefined) return place && words.near(place);
    return radiusKm === 0 && place ? place : words.radius(radiusKm, place);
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
        [filters.radiusKm !== undefined && distanceLabel(filters, words), { radiusKm: undefined }],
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

/** A filter that the server read from the words. Removing it searches for the other words. */
export function understoodFilter({ text, filters, q }: UnderstoodPart, language: Language, words: Words): ActiveFilter {
    const { states, quantity, quantityUnit } = filters;
    const label =
        priceLabel(filters, words) ??
        distanceLabel(filters, words) ??
        states?.map(stateName).join(', ') ??
        (quantity && quantityUnit ? words.amount(formatQuantity(quantity, quantityUnit, language)) : capitalized(text));
    return { label, removal: { q } };
}

/** Several fields as one filter, such as those that the server advises dropping. */
export function filterOfFields(fields: string[], active: ActiveFilter[]): ActiveFilter {
    const named = active.filter(({ removal }) => fields.some((field) => field in removal));
    return {
        label: named.map(({ label }) => label).join(', '),
        removal: Object.fromEntries(fields.map((field) => [field, undefined])),
    };
}
