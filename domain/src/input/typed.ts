import { cleanLine } from '../text';

/** The longest text in which a phone number or an e-mail address is looked for. */
export const LONGEST_PASTE = 400;

/** One line in plain characters: full-width forms, keycaps, and every kind of space, dash and apostrophe. */
export function plainLine(text: string): string {
    return cleanLine(
        text
            .replace(/[´`‘’′]/g, "'")
            .replace(/[\u2010-\u2015\u2212]/g, '-')
            .replace(/\u200c|\u200d|\ufe0f|\u20e3/g, '')
            // Not NFKC on the whole, which would turn 5² into 52.
            .replace(/[\uff01-\uff5e]|[\u{1d400}-\u{1d7ff}]/gu, (wide) => wide.normalize('NFKC')),
    );
}
