import { SUBCATEGORIES } from '../catalog';
import { foldText } from '../text';
import { NUMBER_WORDS, UNIT_WORDS } from './measures';
import { synonymGroups } from './synonyms';
import { termsOf } from './vocabulary';
import { soundKey, soundOf, wordKey } from './wordKeys';
import { FILLER_WORDS, MISSPELLINGS, lazy } from './wordLists';

export interface KnownWord {
    /** With its accents, in lower case. */
    spelling: string;
    folded: string;
    key: string;
    sound: string;
}

interface Lexicon {
    words: readonly KnownWord[];
    /** Whether a folded word is a real one, in any number or gender. */
    has(word: string): boolean;
    /** The real word that a folded, misspelled one sounds like or is known to stand for. */
    soundAlike(word: string): string | undefined;
    /** The text with such words put right. A real word is never changed. */
    respell(text: string): string;
}

// Shorter words are mostly model codes, where DB is not DV.
const SHORTEST_SOUND_ALIKE = 3;

export const replaceWords = (text: string, replacement: (folded: string) => string | undefined) =>
    text.replace(/[\p{L}\p{M}]+/gu, (word) => replacement(foldText(word)) ?? word);

/** The words of some texts. Of two that sound the same, the earlier is offered. */
export function createLexicon(texts: readonly string[]): Lexicon {
    const spellings = new Set(
        texts
            .join(' ')
            .toLowerCase()
            .match(/\p{L}+/gu),
    );
    const words = [...spellings].map((spelling) => {
        const folded = foldText(spelling);
        return { spelling, folded, key: wordKey(folded), sound: soundKey(folded) };
    });
    const keys = new Set(words.map((word) => word.key));
    const bySound = new Map([
        ...[...FILLER_WORDS].map((word) => [soundKey(word), word] as const),
        ...[...words].reverse().map((word) => [word.sound, word.spelling] as const),
    ]);
    const byExactSound = new Map([...words].reverse().map((word) => [soundOf(word.folded), word.spelling]));
    const slips = new Map([...MISSPELLINGS].map(([wrong, right]) => [soundKey(wrong), right]));

    const has = (word: string) => FILLER_WORDS.has(word) || keys.has(wordKey(word));
    const soundAlike = (word: string) => {
        if (word.length < SHORTEST_SOUND_ALIKE || has(word) || !/[aeiouy]/.test(word)) return undefined;
        const sound = soundKey(word);
        return slips.get(sound) ?? byExactSound.get(soundOf(word)) ?? bySound.get(sound);
    };
    return { words, has, soundAlike, respell: (text) => replaceWords(text, soundAlike) };
}

export const tradeTexts = () => [
    ...SUBCATEGORIES.flatMap((entry) => [...termsOf(entry), entry.name.es]),
    ...synonymGroups().flat(),
    ...UNIT_WORDS,
    ...NUMBER_WORDS,
];

export const tradeLexicon = lazy(() => createLexicon(tradeTexts()));
