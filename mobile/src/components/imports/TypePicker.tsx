import { CATEGORY_NAMES } from '@mercado-textil/domain/catalog/catalog';
import { SUBCATEGORIES } from '@mercado-textil/domain/catalog/subcategories';
import { useLanguage } from '../../i18n';
import { PickerField } from '../kit';

interface TypePickerProps {
    label: string;
    /** `category/subcategory` */
    value: string | null;
    onChange: (value: string) => void;
}

/** A subcategory of any category. */
export function TypePicker(props: TypePickerProps) {
    const language = useLanguage();
    const options = SUBCATEGORIES.map(({ category, slug, name }) => ({
        value: `${category}/${slug}`,
        label: name[language],
        hint: CATEGORY_NAMES[category].short[language],
        aliases: [CATEGORY_NAMES[category].short[language]],
    }));
    return <PickerField {...props} options={options} />;
}
