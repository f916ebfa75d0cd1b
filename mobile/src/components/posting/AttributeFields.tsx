import type { Attribute, SellingUnit } from '@mercado-textil/domain';
import { formatQuantity } from '@mercado-textil/domain/amounts';
import { isMachinePart } from '@mercado-textil/domain/catalog/catalog';
import { attributesFor, formatAttribute } from '@mercado-textil/domain/listing/attributes';
import { formatListingAttribute } from '@mercado-textil/domain/listing/tradeTerms';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import type { DraftForm } from '../../stores/draftSchema';
import { chosenSubcategory, readForm, sellingUnitOf } from '../../services/posting/draftForm';
import { Card, Chip, ChipRow, Divider, Field, FoldRow, SwitchRow, TextField } from '../kit';
import { AmountField } from './AmountField';
import { ColorField } from './ColorField';
import { WizardField } from './WizardField';

const EXAMPLES_SHOWN = 3;
const PART_DETAILS = ['partNumber', 'fits'];

function isPart(form: DraftForm): boolean {
    const subcategory = chosenSubcategory(form);
    return subcategory !== undefined && isMachinePart(subcategory);
}

interface AttributeFieldProps {
    attribute: Attribute;
    value: string | boolean | undefined;
    /** Counts an amount that has no unit of its own. */
    unit: SellingUnit;
    error?: string;
    onChange: (value: string | boolean) => void;
}

function AttributeField({ attribute, value, unit, error, onChange }: AttributeFieldProps) {
    const language = useLanguage();
    const { example } = useTexts().posting.attributes;
    const label = attribute.label[language];
    const input = { label, error, value: typeof value === 'string' ? value : '', onChangeText: onChange };

    switch (attribute.type) {
        case 'text':
            if (attribute.key === 'color') return <ColorField {...input} style={styles.field} />;
            return (
                <TextField
                    {...input}
                    wraps={attribute.key === 'fits'}
                    placeholder={example(attribute.example)}
                    style={styles.field}
                />
            );
        case 'number':
            return (
                <AmountField
                    {...input}
                    places={attribute.places}
                    unit={attribute.unit ? undefined : unit}
                    suffix={attribute.unit?.[language]}
                    describe={(amount) =>
                        attribute.unit
                            ? formatAttribute(attribute, amount, language)
                            : formatQuantity(amount, unit, language)
                    }
                    style={styles.field}
                />
            );
        case 'choice':
            return (
                <Field label={label} error={error} style={styles.field}>
                    <ChipRow>
                        {attribute.options.map((option) => (
                            <Chip
                                key={option.value}
                                label={option.label[language]}
                                selected={option.value === value}
                                onPress={() => onChange(option.value === value ? '' : option.value)}
                            />
                        ))}
                    </ChipRow>
                </Field>
            );
        case 'flag':
            return <SwitchRow label={label} value={value === true} onChange={onChange} />;
    }
}

/** The category's optional details, folded away behind a line that sums them up. */
export function AttributeFields({ draft: { form }, errors, change }: Omit<StepProps, 'showField'>) {
    const { attributes: words, review } = useTexts().posting;
    const language = useLanguage();
    const [open, setOpen] = useState(false);
    const attributes = (form.category ? attributesFor(form.category, form.kind) : []).filter(
        ({ key }) => !PART_DETAILS.includes(key) || isPart(form) || key in form.attributes,
    );
    const errorOf = ({ key }: Attribute) => errors[`attributes.${key}`];
    if (!open && attributes.some(errorOf)) setOpen(true);

    const { fields } = readForm(form, []);
    const stated = attributes.flatMap((attribute) => {
        const value = fields.attributes[attribute.key];
        if (value === undefined) return [];
        const text = formatListingAttribute(fields, attribute, value, language);
        return attribute.type === 'flag' ? text : `${attribute.label[language]}: ${text}`;
    });
    const isUnreviewed = attributes.some(({ key }) => form.filledIn.includes(`attributes.${key}`));
    const summary = isUnreviewed ? review.summary(stated.join(' · ')) : stated.join(' · ');
    const examples = attributes.slice(0, EXAMPLES_SHOWN).map(({ label }) => label[language].toLowerCase());

    return (
        <Card flush>
            <FoldRow
                label={words.title}
                hint={summary || words.hint(examples.join(', '))}
                open={open}
                onChange={setOpen}
            />
            {open && <Divider />}
            {open && (
                <View style={styles.fields}>
                    {attributes.map((attribute) => (
                        <WizardField field={`attributes.${attribute.key}`} key={attribute.key}>
                            <AttributeField
                                attribute={attribute}
                                value={form.attributes[attribute.key]}
                                unit={sellingUnitOf(form)}
                                error={errorOf(attribute)}
                                onChange={(value) =>
                                    change({ attributes: { ...form.attributes, [attribute.key]: value } })
                                }
                            />
                        </WizardField>
                    ))}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    fields: { paddingVertical: space.sm },
    field: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
