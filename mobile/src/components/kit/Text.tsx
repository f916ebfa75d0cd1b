import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet, type TextStyle } from 'react-native';
import { type ColorName, TYPE_SCALE, type TextVariant } from '../../constants/theme';
import { font, maxScaleOf } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...props }: TextProps) {
    const { colors } = useTheme();
    // A browser cannot shrink text to fit, so there such text does not grow unless it names a limit.
    const fixed = props.allowFontScaling === false || props.adjustsFontSizeToFit;
    const limit = props.maxFontSizeMultiplier ?? (fixed ? 1 : undefined);
    return (
        <NativeText
            maxFontSizeMultiplier={maxScaleOf(variant)}
            {...props}
            style={[
                styles.text,
                limit ? font(variant, limit) : variants[variant],
                inkStyle(colors[color]),
                center && styles.center,
                style,
            ]}
        />
    );
}

const inks: Record<string, TextStyle> = {};
/** On the web a sheet's style is compiled once, while an inline one is converted in every render. */
const inkStyle = (color: string) => (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);

const variants = StyleSheet.create<Record<string, TextStyle>>(
    Object.fromEntries(Object.keys(TYPE_SCALE).map((variant) => [variant, font(variant as TextVariant)])),
);
const styles = StyleSheet.create({
    // Without it, a browser lets a long word push the text out of its row.
    text: { minWidth: 0 },
    center: { textAlign: 'center' },
});
