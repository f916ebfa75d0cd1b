import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet, type TextStyle } from 'react-native';
import { type ColorName, TYPE_SCALE, type TextVariant } from '../constants/theme';
import { font } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...props }: TextProps) {
    const { colors } = useTheme();
    return (
        <NativeText {...props} style={[variants[variant], { color: colors[color] }, center && styles.center, style]} />
    );
}

const variants = StyleSheet.create<Record<string, TextStyle>>(
    Object.fromEntries(Object.keys(TYPE_SCALE).map((variant) => [variant, font(variant as TextVariant)])),
);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
