import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';
import { TYPE_SCALE, type TextVariant } from './theme';

export const FONT_FILES = {
    'Inter-regular': { uri: Inter_400Regular, display: FontDisplay.SWAP },
    'Inter-semibold': { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
    'Inter-bold': { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

// The web shows text at once, in the system's font until Inter arrives.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** The font of a text variant, for what cannot be a `Text`: inputs, chart labels, Markdown. */
export function font(variant: TextVariant) {
    const { weight, fontSize, lineHeight } = TYPE_SCALE[variant];
    return { fontFamily: `Inter-${weight}${FALLBACK}`, fontSize, lineHeight };
}
