import type { SellingUnit } from '@mercado-textil/domain';
import { PRICE_PLACES } from '@mercado-textil/domain/amounts';
import { amountToText, parseAmount } from '@mercado-textil/domain/input/amount';
import { INPUT_PROBLEMS } from '@mercado-textil/domain/input/problems';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { Chip, ChipRow } from '../kit/Chip';
import { TextField, type TextFieldProps } from '../kit/TextField';

// "12." and "1," are unfinished amounts, and show no error yet.
const UNFINISHED = /\d[.,]$/;

interface AmountFieldProps extends TextFieldProps {
    /** The text as typed. Read it with `parseAmount(value, places, unit)`. */
    value: string;
    onChangeText: (text: string) => void;
    /** The decimals allowed; a price's by default. */
    places?: number;
    /** What the amount counts or prices. Typing any other unit is refused. */
    unit?: SellingUnit;
    /** How the amount is echoed, as "$15,000.00 por pieza". `hint` shows while the field is empty. */
    describe: (amount: number) => string;
}

/** Takes an amount as people type it, says what it understood, and asks when the text can mean two. */
export function AmountField({ places = PRICE_PLACES, unit, describe, hint, error, style, ...field }: AmountFieldProps) {
    const language = useLanguage();
    const words = useTexts().posting.amount;
    const parsed = field.value.trim() ? parseAmount(field.value, places, unit) : undefined;
    const unread = parsed && 'error' in parsed ? parsed : undefined;
    const problem =
        unread &&
        !UNFINISHED.test(field.value) &&
        (unread.readings ? words.which : INPUT_PROBLEMS[unread.error][language]);

    return (
        <View style={[styles.field, style]}>
            <TextField
                inputMode={places > 0 ? 'decimal' : 'numeric'}
                autoComplete="off"
                autoCorrect={false}
                {...field}
                hint={parsed && 'value' in parsed ? describe(parsed.value) : hint}
                error={problem || error}
            />
            {unread?.readings && (
                <ChipRow>
                    {unread.readings.map((reading) => (
                        <Chip
                            key={reading}
                            label={describe(reading)}
                            onPress={() => field.onChangeText(amountToText(reading, places))}
                        />
                    ))}
                </ChipRow>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
