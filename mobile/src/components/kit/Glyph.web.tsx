import glyphs from '../../../assets/fonts/Ionicons.json';
import type { GlyphProps } from './Glyph';

/** One bare element, since a screen has dozens. `requestFonts` declares the font. */
export function Glyph({ name, side, color }: GlyphProps) {
    const font = `${side}px/1 ionicons`;
    return (
        <div
            aria-hidden
            style={{ position: 'relative', flex: 'none', width: side, height: side, font, color, userSelect: 'none' }}
        >
            {String.fromCodePoint(glyphs[name])}
        </div>
    );
}
