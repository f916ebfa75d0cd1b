import { Platform } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { TYPE_SCALE, type TextVariant } from './theme';

// The web shows text at once, in the system's font until Inter arrives.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

// As in the phones' own scaling, what is already large grows less, so that a word still fits a line.
const LARGEST_FONTS: Partial<Record<TextVariant, number>> = { display: 40, title: 36 };
const LARGEST_FONT = 32;

export const maxScaleOf = (variant: TextVariant) =>
    (LARGEST_FONTS[variant] ?? LARGEST_FONT) / TYPE_SCALE[variant].fontSize;

/** The font of a text variant, for what cannot be a `Text`: inputs, chart labels, Markdown. */
export function font(variant: TextVariant, maxScale = maxScaleOf(variant)) {
    const { weight, fontSize, lineHeight } = TYPE_SCALE[variant];
    const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
    return { fontFamily: `Inter-${weight}${FALLBACK}`, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
