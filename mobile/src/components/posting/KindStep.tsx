import type { Category } from '@mercado-textil/domain';
import { CATEGORY_NAMES } from '@mercado-textil/domain/catalog/catalog';
import { CATEGORIES, KINDS } from '@mercado-textil/domain/listing/terms';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import { SubcategoryPicker } from '../browse/SubcategoryPicker';
import { ChoiceTiles, Field, Segmented } from '../kit';
import { CATEGORY_LOOKS } from '../listing/categoryLook';
import { WizardField } from './WizardField';
import { PasteAdvert } from './PasteAdvert';
import { PriceListInvite } from './PriceListInvite';

export function KindStep({ draft, errors, change, showField }: StepProps) {
    const words = useTexts().posting.kind;
    const language = useLanguage();
    const { form } = draft;

    function chooseCategory(category: Category) {
        if (category !== form.category) change({ category, subcategory: null });
        showField('subcategory');
    }

    return (
        <>
            {!draft.editing && <PasteAdvert draft={draft} change={change} />}
            <WizardField field="kind">
                <Field label={words.label}>
                    <Segmented
                        label={words.label}
                        options={KINDS.map((value) => ({ value, label: words[value] }))}
                        value={form.kind}
                        onChange={(kind) => change({ kind })}
                    />
                </Field>
            </WizardField>
            <WizardField field="category">
                <Field label={words.category} error={errors.category}>
                    <ChoiceTiles
                        label={words.category}
                        options={CATEGORIES.map((value) => ({
                            value,
                            label: CATEGORY_NAMES[value].short[language],
                            icon: CATEGORY_LOOKS[value].icon,
                        }))}
                        value={form.category}
                        onChange={chooseCategory}
                    />
                </Field>
            </WizardField>
            {form.category && (
                <WizardField field="subcategory">
                    <SubcategoryPicker
                        category={form.category}
                        value={form.subcategory}
                        error={errors.subcategory}
                        onChange={({ category, slug }) => change({ category, subcategory: slug })}
                    />
                </WizardField>
            )}
            {!draft.editing && !form.category && <PriceListInvite />}
        </>
    );
}
