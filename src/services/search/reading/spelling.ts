import { FILLER_WORDS, type KnownWord, soundKey, soundOf, wordKey } from '@mercado-textil/domain';
import { distance } from 'fastest-levenshtein';
import { isLookAlike, lexicon } from '../vocabulary/lexicon';

const SHORTEST_TYPO = 4;
const LONGEST_TYPO = 30;
const TWO_SLIPS_FROM = 9;
const SOUND_LETTERS = [...'abdefgijklmnoprstuwx#'];

const FILLERS = [...FILLER_WORDS]
    .filter((word) => word.length > SHORTEST_TYPO + 1)
    .map((word) => ({ spelling: word, folded: word, key: word, sound: soundKey(word) }));

const swapsOf = (word: string) =>
    [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2));

/** Sounds that are one slip away from a word's, to be looked up among the words of listings. */
export function nearSounds(word: string): string[] {
    const sound = soundKey(word);
    if (word.length < SHORTEST_TYPO || word.length > LONGEST_TYPO) return [sound];
    const edits = [...sound, ''].flatMap((_, at) => {
        const [before, from, after] = [sound.slice(0, at), sound.slice(at), sound.slice(at + 1)];
        return [
            before + after,
            ...SOUND_LETTERS.flatMap((letter) => [before + letter + from, before + letter + after]),
        ];
    });
    return [...new Set([sound, ...swapsOf(word).map(soundKey), ...edits])];
}

/** Scores how far real words are from a typed one. Lower is nearer, and Infinity is too far to be a typo. */
function slipsFrom(word: string): (known: KnownWord) => number {
    const [key, sound] = [wordKey(word), soundKey(word)];
    const swapped = new Set(swapsOf(word).map(wordKey));
    const allowed = word.length >= TWO_SLIPS_FROM ? 2 : 1;

    return (known) => {
        if (Math.abs(known.key.length - key.length) > 2) return Infinity;
        if (known.sound === sound) return 0;
        if (word.length < SHORTEST_TYPO) return Infinity;
        if (swapped.has(known.key)) return 0.5;
        const written = Math.min(distance(word, known.folded), distance(key, known.key));
        const slips = written === allowed + 1 ? Math.min(written, distance(sound, known.sound) + 0.2) : written;
        const sameStart = known.sound[0] === sound[0];
        // Short words lie so close together that only a dropped letter is taken for a slip.
        const tooShort = word.length === SHORTEST_TYPO && (known.folded.length <= word.length || written > 1);
        if (Math.floor(slips) > allowed || tooShort || (!sameStart && (word.length < 6 || slips >= 2))) return Infinity;
        return slips + (sameStart ? 0 : 0.3) + (known.folded.length > word.length ? 0 : 0.1);
    };
}

/** The real word that a typo most likely stands for, among the vocabulary and these words of listings. */
export function nearestWord(word: string, listed: KnownWord[] = []): KnownWord | undefined {
    if (isLookAlike(word)) return undefined;
    const slips = slipsFrom(word);
    let [nearest, least]: [KnownWord | undefined, number] = [undefined, Infinity];
    for (const known of [...lexicon.words, ...listed, ...FILLERS]) {
        const found = slips(known);
        if (found < least) [nearest, least] = [known, found];
    }
    return nearest;
}

/** These words and the vocabulary's that start like this or, failing any, the vocabulary's that sound as if they did. */
export function completionsOf(start: string, listed: KnownWord[] = []): KnownWord[] {
    // "cober" may be the start of cobertor, but is more likely the whole of cover.
    const alike = lexicon.soundAlike(start);
    const fits = ({ folded, spelling }: KnownWord) => folded.startsWith(start) || spelling === alike;
    const written = [...lexicon.words.filter(fits), ...listed.filter(fits)];
    if (written.length > 0 || start.length < SHORTEST_TYPO) return written;
    const sound = soundOf(start);
    return lexicon.words.filter((known) => known.sound.startsWith(sound));
}
