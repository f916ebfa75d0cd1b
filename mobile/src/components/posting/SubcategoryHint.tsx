import { readTitle } from '@mercado-textil/domain/advert';
import { findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useDebounced } from '../../hooks/useDebounced';
import { useLanguage, useTexts } from '../../i18n';
import { Button, TipBox } from '../kit';

/** Proposes the subcategory that the title names, when another was chosen. */
export function SubcategoryHint({ draft: { form }, change }: Pick<StepProps, 'draft' | 'change'>) {
    const words = useTexts().posting.text;
    const language = useLanguage();
    const { category, subcategory } = readTitle(useDebounced(form.title));
    const named = category && subcategory ? findSubcategory(category, subcategory) : undefined;
    if (!named || (named.category === form.category && named.slug === form.subcategory)) return null;
    const name = named.name[language];
    return (
        <TipBox tone="info" icon="sparkles-outline" message={words.looksLike(name)}>
            <Button
                compact
                variant="secondary"
                label={words.moveTo(name)}
                onPress={() => change({ category: named.category, subcategory: named.slug })}
            />
        </TipBox>
    );
}
