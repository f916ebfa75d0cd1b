import { CONDITION_NAMES, type Condition, UNITS, unitName } from '@mercado-textil/domain';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import { conditionOf, unitOf } from '../../services/posting/draftForm';
import { MunicipalityField } from '../account/MunicipalityField';
import { Chip, ChipRow, Field, Segmented, StatePicker, TipBox } from '..';
import { DraftPreview } from './DraftPreview';
import { PriceQuestionBox } from './PriceQuestionBox';
import { PriceField, QuantityField } from './TermFields';

const capitalized = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export function TermsStep({ draft, errors, change }: StepProps) {
    const words = useTexts().posting.terms;
    const language = useLanguage();
    const { form } = draft;
    const unit = unitOf(form);
    const conditions: { value: Condition; label: string }[] = [
        { value: 'new', label: CONDITION_NAMES.new[language] },
        { value: 'used', label: CONDITION_NAMES.used[language] },
    ];
    if (form.kind === 'request') conditions.push({ value: 'na', label: words.anyCondition });

    return (
        <>
            {form.priceQuestion ? (
                <PriceQuestionBox question={form.priceQuestion} unit={unit} change={change} />
            ) : (
                <TipBox message={words.help[form.kind]} />
            )}
            <PriceField
                unit={unit}
                value={form.price}
                onChangeText={(price) => change({ price, priceQuestion: null })}
                error={errors.price}
            />
            <Field label={words.unit} error={errors.unit}>
                <ChipRow>
                    {UNITS.map((option) => (
                        <Chip
                            key={option}
                            label={capitalized(unitName(option, language))}
                            selected={option === unit}
                            onPress={() => change({ unit: option })}
                        />
                    ))}
                </ChipRow>
            </Field>
            <QuantityField
                unit={unit}
                value={form.quantity}
                onChangeText={(quantity) => change({ quantity })}
                hint={words.quantityHint[form.kind]}
                error={errors.quantity}
            />
            {form.category !== 'services' && (
                <Field label={words.condition} error={errors.condition}>
                    <Segmented
                        label={words.condition}
                        options={conditions}
                        value={conditionOf(form)}
                        onChange={(condition) => change({ condition })}
                    />
                </Field>
            )}
            <StatePicker
                value={form.state}
                onChange={(state) => state !== form.state && change({ state, municipality: '' })}
                error={errors.state}
            />
            <MunicipalityField
                state={form.state}
                value={form.municipality}
                onChange={(municipality) => change({ municipality })}
                error={errors.municipality}
            />
            <DraftPreview draft={draft} />
        </>
    );
}
