import { SIGN_IN_CODE, findSignInCode } from '@mercado-textil/domain/api/auth.api';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { font } from '../../constants/typography';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Text } from '../kit';

const { digits } = SIGN_IN_CODE;
// iOS gives no touches, and so no Paste menu, to a view that is fully transparent.
const ALMOST_CLEAR = 0.02;

/** A whole code that is pasted, or a digit typed after a full one, replaces what was there. */
function nextCode(before: string, text: string): string {
    const added = text.startsWith(before) ? text.slice(before.length) : text;
    const kept = before.length === digits ? added : text;
    return findSignInCode(added) ?? kept.replace(/\D/g, '').slice(0, digits);
}

/** Six boxes under one real input, so that paste, SMS autofill and screen readers all work. */
export function CodeBoxes({
    value,
    onChange,
    invalid,
}: {
    value: string;
    onChange: (code: string) => void;
    invalid: boolean;
}) {
    const styles = useStyles();
    const { code } = useTexts().auth;
    const [focused, setFocused] = useState(false);
    const cursor = focused ? Math.min(value.length, digits - 1) : -1;

    return (
        <View>
            <View aria-hidden style={styles.boxes}>
                {Array.from({ length: digits }, (_, index) => (
                    <View key={index} style={[styles.box, index === cursor && styles.current]}>
                        <Text variant="title" color={invalid ? 'danger' : 'text'} maxFontSizeMultiplier={1.4}>
                            {value[index] ?? ''}
                        </Text>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label={code.label}
                aria-invalid={invalid}
                autoFocus
                caretHidden
                autoComplete="one-time-code"
                inputMode="numeric"
                value={value}
                onChangeText={(text) => onChange(nextCode(value, text))}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={styles.input}
            />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    boxes: { flexDirection: 'row', gap: space.sm },
    box: {
        flex: 1,
        minHeight: size.control + space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.md,
        backgroundColor: colors.surface,
    },
    current: { borderWidth: border.strong * 2, borderColor: colors.gold },
    input: {
        ...font('body'),
        position: 'absolute',
        inset: 0,
        width: '100%',
        color: colors.clear,
        opacity: ALMOST_CLEAR,
    },
}));
