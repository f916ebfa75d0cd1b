import { StyleSheet, View } from 'react-native';
import { TONES, type Tone, radius, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName, Pressable, Text } from '../kit';

interface IconTileProps {
    label: string;
    icon: IconName;
    tone?: Tone;
    onPress: () => void;
    /** Makes it a checkbox. */
    selected?: boolean;
    /** With no tint behind the icon, and only as wide as its label. */
    bare?: boolean;
    'aria-label'?: string;
}

/** The icon sits above the name, so that several fit across a small phone. */
export function IconTile({ label, icon, tone = 'brand', selected, bare, ...props }: IconTileProps) {
    const { colors } = useTheme();
    const { ink, tint } = TONES[tone];
    return (
        <Pressable
            {...props}
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            style={[styles.tile, !bare && styles.shared]}
        >
            <View style={!bare && [styles.tint, { backgroundColor: colors[selected ? 'brandFill' : tint] }]}>
                <Icon name={icon} color={selected ? 'onBrand' : ink} />
            </View>
            <Text variant="captionStrong" color={selected ? 'brand' : 'text'}>
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    tile: { minWidth: size.touch, minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
    shared: { flexGrow: 1, gap: space.xxs },
    tint: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.lg },
});
