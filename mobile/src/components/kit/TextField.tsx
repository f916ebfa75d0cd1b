import { type ReactNode, type Ref, useContext, useState } from 'react';
import { type TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Field, type FieldProps, InputContext, useFieldStyles } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
    /** As "+52" or "$". */
    prefix?: string;
    /** As a unit. */
    suffix?: string;
    /** An `IconButton` at the end of the box. */
    trailing?: ReactNode;
    /** One line of text that shows whole, on as many lines as it takes. */
    wraps?: boolean;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    optional,
    hint,
    error,
    style,
    prefix,
    suffix,
    trailing,
    wraps,
    ...input
}: TextFieldProps) {
    const styles = useFieldStyles();
    const { colors, scheme } = useTheme();
    const Input = useContext(InputContext);
    const [focused, setFocused] = useState(false);

    return (
        <Field label={label} optional={optional} hint={hint} error={error} style={style}>
            <View
                style={[
                    styles.box,
                    focused && styles.focused,
                    !!error && styles.invalid,
                    !!trailing && styles.endsInButton,
                ]}
            >
                {prefix ? <Text color="secondary">{prefix}</Text> : null}
                <Input
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    accessibilityHint={error ?? hint}
                    placeholderTextColor={colors.muted}
                    keyboardAppearance={scheme}
                    {...input}
                    {...(wraps && {
                        multiline: true,
                        blurOnSubmit: true,
                        onChangeText: (text) => input.onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
                    })}
                    onFocus={(event) => {
                        setFocused(true);
                        input.onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        input.onBlur?.(event);
                    }}
                    style={[
                        styles.input,
                        (wraps || input.multiline) && styles.growing,
                        input.multiline && styles.multiline,
                    ]}
                />
                {suffix ? <Text color="secondary">{suffix}</Text> : null}
                {trailing}
            </View>
        </Field>
    );
}
