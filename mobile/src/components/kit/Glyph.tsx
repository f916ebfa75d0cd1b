import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import glyphs from '../../../assets/fonts/Ionicons.json';

const Ionicons = createIconSet(glyphs, 'ionicons', require('../../../assets/fonts/Ionicons.ttf'));

export interface GlyphProps {
    /** The font holds only the icons in use. To use another, write its name and run mobile/assets/cutIcons.mjs. */
    name: keyof typeof glyphs;
    side: number;
    color: string;
}

export function Glyph({ name, side, color }: GlyphProps) {
    return (
        <View aria-hidden style={[styles.box, { width: side, height: side }]}>
            <Ionicons name={name} size={side} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
