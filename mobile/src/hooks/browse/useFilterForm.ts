import type { FieldErrors, SearchFilters } from '@mercado-textil/domain';
import { PRICE_PLACES } from '@mercado-textil/domain/amounts';
import { searchFilters } from '@mercado-textil/domain/api/search.api';
import { validate } from '@mercado-textil/domain/api/validate';
import { amountToText } from '@mercado-textil/domain/input/amount';
import { ATTRIBUTES } from '@mercado-textil/domain/listing/attributes';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useLanguage } from '../../i18n';
import { countsQuery } from '../../services/browse/queries';
import { setSearch, useSearch } from '../../stores/search';
import { NO_FILTERS, canonicalSearch, withChanges } from '../../utils/searchFilters';
import { useDebounced } from '../useDebounced';

/** A search whose amounts are still the text that was typed. */
type FilterValues = Omit<SearchFilters, 'priceMin' | 'priceMax'> & { priceMin?: string; priceMax?: string };
export type FilterForm = ReturnType<typeof useFilterForm>;

const TYPED_FIELDS = [
    { key: 'priceMin', places: PRICE_PLACES } as const,
    { key: 'priceMax', places: PRICE_PLACES } as const,
    ...ATTRIBUTES.filter(({ type }) => type === 'text' || type === 'number'),
];

function toValues(filters: SearchFilters): FilterValues {
    const amounts = TYPED_FIELDS.flatMap((field) => {
        const value = filters[field.key];
        return typeof value === 'number' && 'places' in field ? [[field.key, amountToText(value, field.places)]] : [];
    });
    return { ...filters, ...Object.fromEntries(amounts) };
}

const withoutBlanks = (values: FilterValues) =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => typeof value !== 'string' || value.trim()));

/** A draft of Home's filters, checked and counted as it changes. */
export function useFilterForm() {
    const language = useLanguage();
    const applied = toValues(useSearch());
    const [values, setValues] = useState(applied);
    const { filters, errors } = useMemo((): { filters?: SearchFilters; errors: FieldErrors } => {
        const checked = validate(searchFilters, withoutBlanks(values), language);
        return 'value' in checked
            ? { filters: canonicalSearch(checked.value), errors: {} }
            : { errors: checked.fields };
    }, [values, language]);

    const counted = useDebounced(filters);
    const counts = useQuery({ ...countsQuery(counted ?? NO_FILTERS), enabled: counted !== undefined });

    return {
        values,
        errors,
        /** Undefined while a field is wrong. */
        filters,
        /** Undefined until it is known for what the form says now. */
        total: filters && filters === counted ? counts.data?.total : undefined,
        hasUnappliedText: TYPED_FIELDS.some(({ key }) => values[key] && values[key] !== applied[key]),
        change: (changes: Partial<FilterValues>) => setValues((before) => withChanges(before, changes)),
        /** Takes effect at once. The search text and the order are not filters, and stay. */
        clear() {
            const cleared = { ...NO_FILTERS, q: values.q, sort: values.sort };
            setValues(toValues(cleared));
            setSearch(cleared);
        },
    };
}
