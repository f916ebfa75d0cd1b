import type { Condition } from '@mercado-textil/domain';
import { unitName } from '@mercado-textil/domain/amounts';
import { CONDITION_NAMES, UNITS } from '@mercado-textil/domain/listing/terms';
import { capitalized } from '@mercado-textil/domain/text';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import { conditionOf, sellingUnitOf, unitOf } from '../../services/posting/draftForm';
import { openQuestions } from '../../services/posting/questions';
import { MunicipalityField } from '../account/MunicipalityField';
import { Field, Segmented, StatePicker } from '../kit';
import { DraftPreview } from './DraftPreview';
import { DraftPriceRange } from './DraftPriceRange';
import { WizardField } from './WizardField';
import { QuestionBox } from './QuestionBox';
import { PriceField, QuantityField } from './TermFields';
import { TradeTermFields } from './TradeTermFields';

export function TermsStep({ draft, errors, change }: StepProps) {
    const words = useTexts().posting.terms;
    const language = useLanguage();
    const { form } = draft;
    const unit = sellingUnitOf(form);
    const asked = openQuestions(form);
    const [question] = asked;
    const conditions: { value: Condition; label: string }[] = [
        { value: 'new', label: CONDITION_NAMES.new[language] },
        { value: 'used', label: CONDITION_NAMES.used[language] },
    ];
    if (form.kind === 'request') conditions.push({ value: 'na', label: words.anyCondition });

    return (
        <>
            {question ? <QuestionBox name={question} draft={draft} change={change} /> : <DraftPreview draft={draft} />}
            <WizardField field="price">
                <PriceField
                    unit={unit}
                    value={form.price}
                    onChangeText={(price) => change({ price })}
                    hint={words.help[form.kind]}
                    error={errors.price}
                />
            </WizardField>
            <WizardField field="unit">
                <Field label={words.unit} error={errors.unit}>
                    <Segmented
                        label={words.unit}
                        options={UNITS.map((value) => ({
                            value,
                            label: capitalized(unitName((value === 'piece' && form.pack) || value, language)),
                        }))}
                        value={asked.includes('unitQuestion') ? null : unitOf(form)}
                        onChange={(chosen) => change({ unit: chosen, ...(chosen !== 'piece' && { pack: null }) })}
                    />
                </Field>
            </WizardField>
            <DraftPriceRange form={form} />
            <WizardField field="quantity">
                <QuantityField
                    unit={unit}
                    value={form.quantity}
                    onChangeText={(quantity) => change({ quantity })}
                    hint={words.quantityHint[form.kind]}
                    error={errors.quantity}
                />
            </WizardField>
            {form.category !== 'services' && (
                <WizardField field="condition">
                    <Field label={words.condition} error={errors.condition}>
                        <Segmented
                            label={words.condition}
                            options={conditions}
                            value={asked.includes('conditionQuestion') ? null : conditionOf(form)}
                            onChange={(condition) => change({ condition })}
                        />
                    </Field>
                </WizardField>
            )}
            <TradeTermFields draft={draft} errors={errors} change={change} />
            <WizardField field="state">
                <StatePicker
                    value={form.state}
                    onChange={(state) => state !== form.state && change({ state, municipality: '' })}
                    error={errors.state}
                />
            </WizardField>
            <WizardField field="municipality">
                <MunicipalityField
                    state={form.state}
                    value={form.municipality}
                    onChange={(municipality) => change({ municipality })}
                    error={errors.municipality}
                />
            </WizardField>
        </>
    );
}
