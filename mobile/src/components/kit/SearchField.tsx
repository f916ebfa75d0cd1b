import { type Ref, useContext, useState } from 'react';
import { type StyleProp, type TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { SELECTS_NATIVELY, selectOnWeb } from '../../utils/selectOnFocus';
import { InputContext, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
    /** Read by screen readers, and the placeholder unless one is given. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<TextInput>;
}

export function SearchField({ label, style, selectTextOnFocus, ...input }: SearchFieldProps) {
    const styles = useFieldStyles();
    const { colors, scheme } = useTheme();
    const { common } = useTexts();
    const Input = useContext(InputContext);
    const [focused, setFocused] = useState(false);

    return (
        <View style={[styles.box, styles.endsInButton, focused && styles.focused, style]}>
            <Icon name="search-outline" color="muted" />
            <Input
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.muted}
                keyboardAppearance={scheme}
                returnKeyType="search"
                autoCapitalize="none"
                autoCorrect={false}
                {...input}
                selectTextOnFocus={selectTextOnFocus && SELECTS_NATIVELY}
                onFocus={(event) => {
                    setFocused(true);
                    if (selectTextOnFocus) selectOnWeb(event);
                }}
                onBlur={() => setFocused(false)}
                style={styles.input}
            />
            {input.value !== '' && (
                <IconButton
                    icon="close-circle"
                    color="muted"
                    label={common.clearText}
                    onPress={() => input.onChangeText('')}
                />
            )}
        </View>
    );
}
