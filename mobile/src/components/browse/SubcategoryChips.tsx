import type { Category } from '@mercado-textil/domain';
import { subcategoriesOf } from '@mercado-textil/domain/catalog/catalog';
import { useLanguage } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { Chip, ChipRow } from '../kit';

export function SubcategoryChips({ category }: { category: Category }) {
    const language = useLanguage();
    return (
        // The key starts another category's row from its beginning.
        <ChipRow key={category} scroll>
            {subcategoriesOf(category).map(({ slug, name }) => (
                <Chip key={slug} label={name[language]} onPress={() => changeSearch({ subcategory: slug })} />
            ))}
        </ChipRow>
    );
}
