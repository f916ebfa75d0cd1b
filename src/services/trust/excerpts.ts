import { plainLetters } from './plainLetters';

const CONTEXT_LENGTH = 60;
/** A longer word, such as a link, is split, so that it can be cut. */
const WORD_OR_GAP = /\S{1,30}|\s+/gu;

/** The form of a text in which risks are looked for. */
export const searchable = (written: string) => plainLetters(written).replace(/[^\S\n]+/g, ' ');

/** Each word and gap of a text, with where it lies in the searchable form. */
function locateWords(written: string) {
    let [end, afterSpace] = [0, false];
    return (written.match(WORD_OR_GAP) ?? []).map((word) => {
        const plain = searchable(word);
        const start = end;
        end += plain.length - (afterSpace && plain.startsWith(' ') ? 1 : 0);
        if (plain) afterSpace = plain.endsWith(' ');
        return { word, start, end };
    });
}

/**
 * Returns a function that quotes the whole words around a range of the searchable form, as they were written. A number
 * that a cut runs through is left out, since part of a phone number would not be masked.
 */
export function excerptsOf(written: string) {
    const words = locateWords(written);
    const length = words.at(-1)?.end ?? 0;
    const quote = (isShown: (word: { start: number; end: number }) => boolean) =>
        words
            .filter(isShown)
            .map(({ word }) => word)
            .join('')
            .normalize('NFKC')
            .replace(/[\p{M}\p{Cf}\p{Cs}]/gu, '')
            .replace(/\s+/g, ' ');

    return (range: { start: number; end: number }): string => {
        const shownEnd = Math.min(range.end, range.start + CONTEXT_LENGTH);
        const [from, to] = [range.start - CONTEXT_LENGTH, shownEnd + CONTEXT_LENGTH];
        const lead = quote(({ start, end }) => start >= from && end <= range.start);
        const found = quote(({ start, end }) => end > range.start && start < shownEnd);
        const trail = quote(({ start, end }) => start >= shownEnd && end <= to);
        return [
            from > 0 ? `…${lead.replace(/^[\d ().+-]+/, '')}` : lead,
            found,
            to < length ? `${trail.replace(/[\d ().+-]+$/, '')}…` : trail,
        ]
            .join('')
            .trim();
    };
}
