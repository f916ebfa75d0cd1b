import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, border, radius, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { haptics } from '../../services/haptics';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const LOOKS = {
    primary: { fill: 'brandFill', ink: 'onBrand', edge: 'clear' },
    secondary: { fill: 'surface', ink: 'brand', edge: 'brand' },
    ghost: { fill: 'clear', ink: 'brand', edge: 'clear' },
    danger: { fill: 'dangerFill', ink: 'onBrand', edge: 'clear' },
    whatsapp: { fill: 'whatsapp', ink: 'onBrand', edge: 'clear' },
    /** A ghost button on the brand gradient. */
    onBrand: { fill: 'clear', ink: 'onBrand', edge: 'clear' },
} as const satisfies Record<string, Record<string, ColorName>>;
const DISABLED = { fill: 'inset', ink: 'muted', edge: 'hairline' } as const;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof LOOKS;
    icon?: IconName;
    compact?: boolean;
    loading?: boolean;
    disabled?: boolean;
    /** Disables the button and says why under its label. */
    disabledReason?: string | false | null;
    /** For screen readers, when the label alone is ambiguous. */
    'aria-label'?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    compact,
    loading,
    disabled,
    disabledReason,
    style,
    ...props
}: ButtonProps) {
    const { colors } = useTheme();
    const off = Boolean(disabled || disabledReason);
    const { fill, ink, edge } = off ? DISABLED : LOOKS[variant];
    const press = () => {
        if (ink === 'onBrand') haptics.tap();
        onPress();
    };

    return (
        <Pressable
            {...props}
            onPress={press}
            disabled={off || loading}
            aria-busy={loading}
            style={[
                styles.button,
                compact && styles.compact,
                { backgroundColor: colors[fill] },
                edge !== 'clear' && { borderWidth: border.hairline, borderColor: colors[edge] },
                style,
            ]}
        >
            {variant === 'primary' && !off && <BrandGradient style={styles.gradient} />}
            <View style={styles.line}>
                {loading ? (
                    <ActivityIndicator aria-hidden color={colors[ink]} />
                ) : (
                    icon && <Icon name={icon} size={compact ? 'sm' : 'md'} color={ink} />
                )}
                <Text variant={compact ? 'label' : 'bodyStrong'} color={ink} center style={styles.label}>
                    {label}
                </Text>
            </View>
            {disabledReason ? (
                <Text variant="caption" color="secondary" center>
                    {disabledReason}
                </Text>
            ) : null}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: size.control,
        minWidth: size.touch,
        justifyContent: 'center',
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.lg,
    },
    compact: { minHeight: size.touch, paddingHorizontal: space.smd, borderRadius: radius.md },
    gradient: { position: 'absolute', inset: 0, borderRadius: radius.lg },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
    label: { flexShrink: 1 },
});
