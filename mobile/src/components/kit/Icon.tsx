import { StyleSheet, View } from 'react-native';
import { type ColorName, TONES, type Tone, iconSize, radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Glyph, type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];
type IconSize = keyof typeof iconSize;

/** Decoration: screen readers skip it, so its control carries the label. */
export function Icon({ name, size = 'md', color = 'text' }: { name: IconName; size?: IconSize; color?: ColorName }) {
    const { colors } = useTheme();
    return <Glyph name={name} side={iconSize[size]} color={colors[color]} />;
}

export function IconDisc({ name, size = 'md', tone = 'brand' }: { name: IconName; size?: IconSize; tone?: Tone }) {
    const { colors } = useTheme();
    const { ink, tint } = TONES[tone];
    const side = iconSize[size] * 2;
    return (
        <View style={[styles.disc, { width: side, height: side, backgroundColor: colors[tint] }]}>
            <Icon name={name} size={size} color={ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
