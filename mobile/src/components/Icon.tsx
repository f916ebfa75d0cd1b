import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import glyphs from '../../assets/fonts/Ionicons.json';
import { type ColorName, TONES, type Tone, iconSize, radius } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const Ionicons = createIconSet(glyphs, 'ionicons', require('../../assets/fonts/Ionicons.ttf'));

/** The font holds only the icons in use. To use another, write its name and run mobile/assets/cutIcons.mjs. */
export type IconName = keyof typeof glyphs;
type IconSize = keyof typeof iconSize;

/** Decoration: screen readers skip it, so its control carries the label. */
export function Icon({ name, size = 'md', color = 'text' }: { name: IconName; size?: IconSize; color?: ColorName }) {
    const { colors } = useTheme();
    const side = iconSize[size];
    return (
        <View aria-hidden style={[styles.centered, { width: side, height: side }]}>
            <Ionicons name={name} size={side} color={colors[color]} />
        </View>
    );
}

export function IconDisc({ name, size = 'md', tone = 'brand' }: { name: IconName; size?: IconSize; tone?: Tone }) {
    const { colors } = useTheme();
    const { ink, tint } = TONES[tone];
    const side = iconSize[size] * 2;
    return (
        <View style={[styles.centered, styles.disc, { width: side, height: side, backgroundColor: colors[tint] }]}>
            <Icon name={name} size={size} color={ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    centered: { alignItems: 'center', justifyContent: 'center' },
    disc: { borderRadius: radius.pill },
});
