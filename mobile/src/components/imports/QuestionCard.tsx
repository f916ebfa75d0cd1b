import type { ImportQuestion } from '@mercado-textil/domain';
import { QUANTITY_PLACES, formatNumber } from '@mercado-textil/domain/amounts';
import { parseAmount } from '@mercado-textil/domain/input/amount';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useCorrection } from '../../hooks/imports/useCorrection';
import { useTexts } from '../../i18n';
import { Button, Card, Chip, ChipRow, Pill, Text } from '../kit';
import { AmountField } from '../posting/AmountField';
import { TypePicker } from './TypePicker';

function QuantityAnswer({ answer, onAnswer }: { answer: string | null; onAnswer: (answer: string) => void }) {
    const words = useTexts().imports.question;
    const [text, setText] = useState(Number(answer) > 0 ? String(answer) : '');
    const parsed = parseAmount(text, QUANTITY_PLACES);
    const quantity = 'value' in parsed && parsed.value > 0 ? String(parsed.value) : undefined;
    return (
        <>
            <AmountField
                label={words.quantity}
                places={QUANTITY_PLACES}
                value={text}
                onChangeText={setText}
                describe={(amount) => words.from(formatNumber(amount))}
            />
            {quantity && quantity !== answer && (
                <Button compact variant="secondary" label={words.use} onPress={() => onAnswer(quantity)} />
            )}
        </>
    );
}

/** One question about the list, answered once for all the rows that raise it. */
export function QuestionCard({ importId, question }: { importId: string; question: ImportQuestion }) {
    const words = useTexts().imports.question;
    const { correct, pending } = useCorrection(importId);
    const { id, text, rows, example, input, choices } = question;
    const answer = pending?.answers?.[0]?.answer ?? question.answer;
    const give = (value: string) => correct({ answers: [{ id, answer: value }] });

    return (
        <Card role="group" aria-label={text} style={styles.card}>
            {answer === null && <Pill tone="warning" icon="help-circle-outline" label={words.waiting} />}
            <View>
                <Text variant="bodyStrong">{text}</Text>
                <Text variant="small" color="secondary">
                    {words.about(rows, example)}
                </Text>
            </View>
            {input === 'quantity' && <QuantityAnswer answer={answer} onAnswer={give} />}
            <ChipRow>
                {choices.map(({ value, label }) => (
                    <Chip key={value} label={label} selected={value === answer} onPress={() => give(value)} />
                ))}
            </ChipRow>
            {input === 'subcategory' && <TypePicker label={words.exactType} value={answer} onChange={give} />}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
