import { formatNumber } from '@mercado-textil/domain/amounts';
import { HIDDEN_PHONE, hidePhones } from '@mercado-textil/domain/input/hidePhones';
import { DESCRIPTION_MAX, TITLE_LENGTH } from '@mercado-textil/domain/listing/terms';
import { countCharacters } from '@mercado-textil/domain/text';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useTexts } from '../../i18n';
import { changesForTitle } from '../../services/posting/fillingIn';
import { TextField, TipBox } from '../kit';
import { AttributeFields } from './AttributeFields';
import { WizardField } from './WizardField';
import { SubcategoryHint } from './SubcategoryHint';

const COUNT_FROM_SHARE = 0.75;

export function TextStep({ draft, errors, change }: StepProps) {
    const words = useTexts().posting.text;
    const { form } = draft;
    const hasPhone = [form.title, form.description].some((text) => hidePhones(text).includes(HIDDEN_PHONE));

    // `maxLength` on the input would silently cut pasted text.
    function counter(text: string, max: number) {
        const used = countCharacters(text);
        return used >= max * COUNT_FROM_SHARE ? words.count(formatNumber(used), formatNumber(max)) : undefined;
    }

    return (
        <>
            <TipBox message={words.help[form.kind]} />
            <WizardField field="title">
                <TextField
                    wraps
                    label={words.title}
                    placeholder={form.category ? words.examples[form.category] : undefined}
                    value={form.title}
                    onChangeText={(title) => change(changesForTitle(form, title))}
                    hint={counter(form.title, TITLE_LENGTH.max)}
                    error={errors.title}
                    autoCapitalize="sentences"
                    returnKeyType="done"
                />
            </WizardField>
            <SubcategoryHint draft={draft} change={change} />
            <WizardField field="description">
                <TextField
                    multiline
                    optional
                    label={words.description}
                    value={form.description}
                    onChangeText={(description) => change({ description })}
                    hint={counter(form.description, DESCRIPTION_MAX) ?? (hasPhone ? undefined : words.noPhoneNeeded)}
                    error={errors.description}
                    autoCapitalize="sentences"
                />
            </WizardField>
            {hasPhone && <TipBox tone="info" icon="lock-closed-outline" message={words.phonesHidden} />}
            <AttributeFields draft={draft} errors={errors} change={change} />
        </>
    );
}
