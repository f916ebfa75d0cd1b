import type { Attribute } from '@mercado-textil/domain';
import { ATTRIBUTE_TEXT_MAX, formatAttribute } from '@mercado-textil/domain/listing/attributes';
import type { FilterForm } from '../../hooks/browse/useFilterForm';
import { useLanguage, useTexts } from '../../i18n';
import { SwitchRow, TextField } from '../kit';
import { AmountField } from '../posting/AmountField';
import { ChoiceChips } from './ChoiceChips';

export function AttributeFilter({ attribute, form }: { attribute: Attribute; form: FilterForm }) {
    const words = useTexts().browse.filters;
    const language = useLanguage();
    const label = attribute.label[language];
    const value = form.values[attribute.key];
    const set = (changed: string | boolean | undefined) => form.change({ [attribute.key]: changed });
    const typed = { value: String(value ?? ''), onChangeText: set, error: form.errors[attribute.key] };

    switch (attribute.type) {
        case 'text':
            return (
                <TextField
                    {...typed}
                    label={label}
                    placeholder={words.example(attribute.example)}
                    maxLength={ATTRIBUTE_TEXT_MAX}
                    autoCorrect={false}
                />
            );
        case 'number':
            return (
                <AmountField
                    {...typed}
                    label={`${label} (${words[attribute.filter]})`}
                    places={attribute.places}
                    suffix={attribute.unit?.[language]}
                    describe={(amount) => formatAttribute(attribute, amount, language)}
                />
            );
        case 'choice': {
            const options = attribute.options.map((option) => ({ ...option, label: option.label[language] }));
            return <ChoiceChips label={label} options={options} value={value} onChange={set} />;
        }
        case 'flag':
            return <SwitchRow label={label} value={value === true} onChange={set} />;
    }
}
