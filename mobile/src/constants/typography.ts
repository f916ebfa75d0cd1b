import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';
import { bold, regular, semibold } from './fontFiles';
import { TYPE_SCALE, type TextVariant } from './theme';

export const FONT_FILES = {
    'Inter-regular': { uri: regular, display: FontDisplay.SWAP },
    'Inter-semibold': { uri: semibold, display: FontDisplay.SWAP },
    'Inter-bold': { uri: bold, display: FontDisplay.SWAP },
};

// The web shows text at once, in the system's font until Inter arrives.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** The font of a text variant, for what cannot be a `Text`: inputs, chart labels, Markdown. */
export function font(variant: TextVariant) {
    const { weight, fontSize, lineHeight } = TYPE_SCALE[variant];
    return { fontFamily: `Inter-${weight}${FALLBACK}`, fontSize, lineHeight };
}
