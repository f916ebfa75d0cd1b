import type { Attribute, SearchFilters } from '@mercado-textil/domain';
import { ATTRIBUTES, attributesFor } from '@mercado-textil/domain/listing/attributes';
import { CATEGORIES } from '@mercado-textil/domain/listing/terms';
import { foldText } from '@mercado-textil/domain/text';

export const NO_FILTERS: SearchFilters = { kind: 'offer' };

/** The attributes that can filter this search. With no category, those that every category has, and those in use. */
export function filterAttributes(filters: Pick<SearchFilters, 'category' | 'kind'>): Attribute[] {
    const { category, kind } = filters;
    if (category) return attributesFor(category, kind);
    return ATTRIBUTES.filter((attribute) =>
        CATEGORIES[attribute.key in filters ? 'some' : 'every']((one) => attributesFor(one, kind).includes(attribute)),
    );
}

/** Changes some fields of a search or of its form, and drops those that no longer apply. */
export function withChanges<Filters extends Pick<SearchFilters, 'kind' | 'category'>>(
    filters: Filters,
    changes: Partial<Filters>,
): Filters {
    const changed = { ...filters, ...changes };
    const applicable = filterAttributes(changed);
    const dropped: string[] = ATTRIBUTES.filter((attribute) => !applicable.includes(attribute)).map(({ key }) => key);
    if (changed.category !== filters.category && !('subcategory' in changes)) dropped.push('subcategory');
    if (changed.category === 'services') dropped.push('condition');
    return Object.fromEntries(Object.entries(changed).filter(([key]) => !dropped.includes(key))) as Filters;
}

const usesDistance = ({ radiusKm, sort }: Partial<SearchFilters>) => radiusKm !== undefined || sort === 'nearest';

/** One form for each search, without the fields that say nothing, so that equal searches share a cache entry. */
export function canonicalSearch({ states, condition, sort, near, ...others }: SearchFilters): SearchFilters {
    const fields = {
        ...others,
        states: states?.length ? [...states].sort() : undefined,
        condition: condition === 'any' ? undefined : condition,
        near: usesDistance({ ...others, sort }) ? near : undefined,
        // Words such as "cerca de Puebla" sort by distance, unless the newest are asked for.
        sort: sort === 'newest' && !others.q ? undefined : sort,
    };
    const stated = Object.entries(fields).filter(([, value]) => value !== undefined && value !== '' && value !== false);
    return Object.fromEntries(stated) as SearchFilters;
}

/** What decides which listings match, as opposed to their order. */
export const unsorted = (filters: SearchFilters) => canonicalSearch({ ...filters, sort: undefined });

/** It asks for less than every listing of its kind. */
export const isNarrowed = (filters: SearchFilters) => Object.keys(unsorted(filters)).some((key) => key !== 'kind');

const wordStarts = (text: string): string[] => foldText(text).match(/\b[a-z]{4}/g) ?? [];

/** Whether two texts are about one thing. Words count by their first four letters, as "over" is "overlock". */
export const sharesWord = (one: string, other: string) =>
    wordStarts(one).some((start) => wordStarts(other).includes(start));
