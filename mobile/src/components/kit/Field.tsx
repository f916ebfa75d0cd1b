import { type ComponentType, type ReactNode, type Ref, createContext, useContext } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { font } from '../../constants/typography';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Icon } from './Icon';
import { Text } from './Text';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet on a phone needs its own input to move out of the keyboard's way. */
export const InputContext = createContext<InputComponent>(TextInput);

/** A mark for the outermost field inside it to show beside its label. */
export const FieldTag = createContext<ReactNode>(undefined);

export interface FieldProps {
    label: string;
    optional?: boolean;
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, optional, hint, error, style, children }: FieldProps & { children: ReactNode }) {
    const styles = useFieldStyles();
    const { common } = useTexts();
    const tag = useContext(FieldTag);
    return (
        <View style={[styles.field, style]}>
            <View style={styles.labelRow}>
                <Text variant="label" style={styles.label}>
                    {label}
                    {optional && <Text variant="small" color="muted">{` (${common.optional})`}</Text>}
                </Text>
                {tag}
            </View>
            <FieldTag value={undefined}>{children}</FieldTag>
            {error ? (
                <View role="alert" aria-live="polite" style={styles.error}>
                    <Icon name="alert-circle" size="sm" color="danger" />
                    <Text variant="small" color="danger" style={styles.grow}>
                        {error}
                    </Text>
                </View>
            ) : hint ? (
                <Text variant="small" color="muted">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}

// Phones grow a multiline input by themselves.
const GROWS_IN_BROWSERS = { fieldSizing: 'content' };

export const useFieldStyles = makeStyles(({ colors }) => ({
    field: { gap: space.xs + space.xxs },
    labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    label: { flexShrink: 1 },
    error: { flexDirection: 'row', gap: space.xs },
    grow: { flex: 1 },
    answer: { flex: 1, paddingVertical: space.smd },
    box: {
        minHeight: size.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        borderRadius: radius.lg,
        borderWidth: border.hairline,
        borderColor: colors.inputBorder,
        backgroundColor: colors.inset,
    },
    focused: { borderColor: colors.brand, backgroundColor: colors.surface, boxShadow: `0 0 0 1px ${colors.brand}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    endsInButton: { paddingRight: space.xxs },
    input: {
        ...font('body'),
        flex: 1,
        minWidth: 0,
        minHeight: size.touch,
        paddingHorizontal: 0,
        paddingVertical: space.smd,
        color: colors.text,
    },
    growing: { ...GROWS_IN_BROWSERS, maxHeight: size.touch * 6, textAlignVertical: 'top' },
    multiline: { minHeight: size.touch * 2.5 },
}));
