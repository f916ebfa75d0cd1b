import type { FieldErrors, Language, SearchFilters } from '@mercado-textil/domain';
import { amountToText } from '@mercado-textil/domain/input/amount';
import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { space } from '../../constants/theme';
import { type Checked, useCheckedForm } from '../../hooks/useForm';
import { useTexts } from '../../i18n';
import { readAmount } from '../../utils/readAmount';
import { Text, TextField } from '../kit';

const ENDS = ['priceMin', 'priceMax'] as const;
type Range = Pick<SearchFilters, (typeof ENDS)[number]>;

function readRange(typed: Record<keyof Range, string>, language: Language): Checked<Range> {
    const fields: FieldErrors = {};
    const [min, max] = ENDS.map((end) => {
        const { amount, problem } = readAmount(typed[end], language);
        if (problem) fields[end] = problem;
        return amount ?? undefined;
    });
    if (Object.keys(fields).length > 0) return { fields };
    const reversed = min !== undefined && max !== undefined && min > max;
    return { value: reversed ? { priceMin: max, priceMax: min } : { priceMin: min, priceMax: max } };
}

const textOf = (amount: number | undefined) => (amount === undefined ? '' : amountToText(amount));

/** A lowest and a highest price, applied with Enter or on leaving the fields. */
export function PriceRange({ value, onChange }: { value: Range; onChange: (range: Range) => void }) {
    const words = useTexts().browse.filters;
    const texts = { priceMin: textOf(value.priceMin), priceMax: textOf(value.priceMax) };
    const form = useCheckedForm(readRange, texts, { live: true });

    const inputs = useRef<(TextInput | null)[]>([]);

    function apply() {
        if (Object.keys(form.touched).length === 0) return;
        void form.submit((range) => {
            onChange(range);
            form.reset();
        });
    }

    return (
        <View style={styles.range}>
            {ENDS.map((end, index) => (
                <TextField
                    key={end}
                    ref={(input) => void (inputs.current[index] = input)}
                    {...form.field(end)}
                    label={words[end]}
                    prefix="$"
                    inputMode="decimal"
                    autoComplete="off"
                    blurOnSubmit={false}
                    onSubmitEditing={apply}
                    // Moving to the other field leaves the range half typed.
                    onBlur={() => setTimeout(() => inputs.current.some((input) => input?.isFocused()) || apply())}
                    style={form.errors[end] ? styles.whole : styles.half}
                />
            ))}
            {(texts.priceMin || texts.priceMax) !== '' && (
                <Text variant="caption" color="muted" style={styles.whole}>
                    {words.priceNote}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    range: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    half: { flexGrow: 1, flexBasis: '45%' },
    whole: { width: '100%' },
});
