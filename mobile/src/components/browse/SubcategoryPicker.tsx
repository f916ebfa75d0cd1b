import type { Category, Subcategory } from '@mercado-textil/domain';
import { CATEGORY_NAMES, findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { searchSubcategories } from '@mercado-textil/domain/search/searchSubcategories';
import { useLanguage, useTexts } from '../../i18n';
import { PickerField } from '../kit';

interface SubcategoryPickerProps {
    /** Limits the list. Without it, the subcategories of every category are offered. */
    category?: Category;
    /** A slug of `category`. */
    value: string | null | undefined;
    onChange: (subcategory: Subcategory) => void;
    label?: string;
    placeholder?: string;
    hint?: string;
    error?: string;
}

// A few slugs repeat between categories.
const keyOf = ({ category, slug }: Subcategory) => `${category}/${slug}`;

/** Finds a subcategory by its name, a trade word, a brand or a misspelling. */
export function SubcategoryPicker({ category, value, onChange, ...field }: SubcategoryPickerProps) {
    const { browse } = useTexts();
    const language = useLanguage();
    const offered = searchSubcategories('', category);
    const chosen = category && value ? findSubcategory(category, value) : undefined;
    const toOption = (entry: Subcategory) => ({
        value: keyOf(entry),
        label: entry.name[language],
        hint: category ? undefined : CATEGORY_NAMES[entry.category].full[language],
    });

    function pick(key: string) {
        const picked = offered.find((entry) => keyOf(entry) === key);
        if (picked) onChange(picked);
    }

    return (
        <PickerField
            {...field}
            label={field.label ?? browse.subcategory}
            options={offered.map(toOption)}
            search={(text) => searchSubcategories(text, category).map(toOption)}
            value={chosen && keyOf(chosen)}
            onChange={pick}
        />
    );
}
