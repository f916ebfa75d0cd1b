import type { Language, SellingUnit } from '@mercado-textil/domain';
import { PRICE_BASIS_NAMES, formatMoney, formatPrice, formatQuantity, perUnit } from '@mercado-textil/domain/amounts';
import { CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { stateName } from '@mercado-textil/domain/states';
import { capitalized } from '@mercado-textil/domain/text';
import { View } from 'react-native';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import { sellingUnitOf } from '../../services/posting/draftForm';
import { changesOf, choicesFor } from '../../services/posting/questions';
import type { Choice, QuestionName } from '../../stores/draftQuestions';
import type { DraftForm } from '../../stores/draftSchema';
import { Chip, ChipRow, TipBox } from '../kit';

function labelOf(choice: Choice, usual: SellingUnit, language: Language): string {
    const { price, quantity, condition, state, municipality } = choice;
    const unit = choice.pack ?? choice.unit ?? usual;
    if (price !== undefined) return formatPrice(price, unit, language, { exact: true });
    if (quantity !== undefined) return formatQuantity(quantity, unit, language);
    if (condition && condition !== 'na') return CONDITION_NAMES[condition][language];
    if (state) return [municipality, stateName(state)].filter(Boolean).join(', ');
    return capitalized(perUnit(unit, language));
}

/** Asks, with one-tap answers, about something that the pasted message left open. */
export function QuestionBox({
    name,
    draft: { form },
    change,
}: Pick<StepProps, 'draft' | 'change'> & { name: QuestionName }) {
    const { priceQuestion: priceWords, questions: words } = useTexts().posting;
    const language = useLanguage();
    const unit = sellingUnitOf(form);

    function message() {
        if (name !== 'priceQuestion') return words[name];
        const question = form.priceQuestion;
        if (question?.reason !== 'basis') return priceWords[question?.reason ?? 'several'];
        const [first] = question.choices;
        return priceWords.basis(
            `${formatMoney(question.amount)} ${PRICE_BASIS_NAMES[question.basis][language]}`,
            perUnit(first?.pack ?? first?.unit ?? unit, language),
        );
    }

    const lastAnswers: Partial<Record<QuestionName, [string, Partial<DraftForm>]>> = {
        priceQuestion: [priceWords.toAgree, { price: '', priceTiers: [] }],
        stockQuestion: [words.noStock, { quantity: '' }],
        placeQuestion: [words.keepPlace(form.municipality), { placeQuestion: null }],
    };
    const last = lastAnswers[name];
    const answers = choicesFor(form, name, unit).map(
        (choice) => [labelOf(choice, unit, language), changesOf(choice)] as const,
    );

    return (
        <View aria-live="polite">
            <TipBox tone="warning" icon="help-circle-outline" message={message()}>
                <ChipRow>
                    {[...answers, ...(last ? [last] : [])].map(([label, changes]) => (
                        <Chip key={label} label={label} onPress={() => change(changes)} />
                    ))}
                </ChipRow>
            </TipBox>
        </View>
    );
}
