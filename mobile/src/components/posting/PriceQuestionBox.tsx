import type { PriceQuestion, Unit } from '@mercado-textil/domain';
import { PRICE_BASIS_NAMES, formatMoney, formatPrice, perUnit } from '@mercado-textil/domain/amounts';
import { amountToText } from '@mercado-textil/domain/input/amount';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import { Chip, ChipRow, TipBox } from '../kit';

interface PriceQuestionBoxProps extends Pick<StepProps, 'change'> {
    question: PriceQuestion;
    unit: Unit;
}

/** Asks about a price that the pasted message left open, as "$120 la docena". */
export function PriceQuestionBox({ question, unit, change }: PriceQuestionBoxProps) {
    const words = useTexts().posting.priceQuestion;
    const language = useLanguage();
    const message =
        question.reason === 'basis'
            ? words.basis(
                  `${formatMoney(question.amount)} ${PRICE_BASIS_NAMES[question.basis][language]}`,
                  perUnit(question.choices[0]?.unit ?? unit, language),
              )
            : words[question.reason];

    return (
        <TipBox tone="warning" icon="help-circle-outline" message={message}>
            <ChipRow>
                {question.choices.map(({ price, unit: per = unit }) => (
                    <Chip
                        key={`${price} ${per}`}
                        label={formatPrice(price, per, language, { exact: true })}
                        onPress={() => change({ price: amountToText(price), unit: per, priceQuestion: null })}
                    />
                ))}
                <Chip label={words.toAgree} onPress={() => change({ price: '', priceQuestion: null })} />
            </ChipRow>
        </TipBox>
    );
}
