import { FILLER_WORDS, type KnownWord, soundKey, soundOf, wordKey } from '@mercado-textil/domain';
import { distance } from 'fastest-levenshtein';
import { isLookAlike, lexicon } from '../vocabulary/lexicon';
import type { ListedWords } from './types';

const SHORTEST_TYPO = 4;
const LONGEST_TYPO = 30;
const TWO_SLIPS_FROM = 9;
const SOUND_LETTERS = [...'abdefgijklmnoprstuwx#'];

const FILLERS = [...FILLER_WORDS]
    .filter((word) => word.length > SHORTEST_TYPO + 1)
    .map((word) => ({ spelling: word, folded: word, key: word, sound: soundKey(word) }));

const allowedSlips = (word: string) => (word.length >= TWO_SLIPS_FROM ? 2 : 1);

const swapsOf = (word: string) =>
    [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2));

/** The sounds that have one letter more, fewer or changed. */
function slipsOf(sound: string): string[] {
    const sounds: string[] = [];
    for (let at = 0; at <= sound.length; at++) {
        const [before, from, after] = [sound.slice(0, at), sound.slice(at), sound.slice(at + 1)];
        sounds.push(before + after);
        for (const letter of SOUND_LETTERS) sounds.push(before + letter + from, before + letter + after);
    }
    return sounds;
}

/** Scores how far real words are from a typed one. Lower is nearer, and Infinity is too far to be a typo. */
function slipsFrom(word: string): (known: KnownWord) => number {
    const [key, sound] = [wordKey(word), soundKey(word)];
    const swapped = new Set(swapsOf(word).map(wordKey));
    const allowed = allowedSlips(word);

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

const lettersOf = (word: string) => [...word].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 32)), 0);

function hasMoreBits(bits: number, most: number): boolean {
    for (let count = 0; count < most; count++) bits &= bits - 1;
    return bits !== 0;
}

/** As bits: the letters that both a word and its key have, and those that either has. */
const SURE_LETTERS = Int32Array.from(lexicon.words, ({ folded, key }) => lettersOf(folded) & lettersOf(key));
const ALL_LETTERS = Int32Array.from(lexicon.words, ({ folded, key }) => lettersOf(folded + key));

/** Each slip brings in or takes out one letter at most, which rules out most words before any distance is worked out. */
function candidatesFor(folded: string): KnownWord[] {
    const [written, keyed, most] = [lettersOf(folded), lettersOf(wordKey(folded)), allowedSlips(folded) + 1];
    const sound = soundKey(folded);
    const candidates = wordsStarting('sound', sound).filter((word) => word.sound === sound);
    for (let at = 0; at < ALL_LETTERS.length; at++) {
        if (hasMoreBits(written & keyed & ~(ALL_LETTERS[at] as number), most)) continue;
        if (hasMoreBits((SURE_LETTERS[at] as number) & ~(written | keyed), most)) continue;
        candidates.push(lexicon.words[at] as KnownWord);
    }
    return candidates;
}

/** The real word that a typo most likely stands for, among the vocabulary and the words of listings. */
export function nearestWord(word: string, listed?: ListedWords): KnownWord | undefined {
    if (isLookAlike(word)) return undefined;
    const slips = slipsFrom(word);
    let [nearest, least]: [KnownWord | undefined, number] = [undefined, Infinity];
    function consider(words: KnownWord[]): void {
        for (const known of words) {
            const found = slips(known);
            if (found < least) [nearest, least] = [known, found];
        }
    }
    const sound = soundKey(word);
    const maySlip = word.length >= SHORTEST_TYPO && word.length <= LONGEST_TYPO;
    consider(candidatesFor(word));
    if (listed) consider(listed.wordsSounding([sound, ...(maySlip ? swapsOf(word).map(soundKey) : [])]));
    // There are hundreds of these, and none scores under 1.
    if (listed && maySlip && least > 1) consider(listed.wordsSounding(slipsOf(sound)));
    consider(FILLERS);
    return nearest;
}

function wordsByStart(form: 'folded' | 'sound'): Map<string, KnownWord[]> {
    const byStart = new Map<string, KnownWord[]>();
    for (const word of lexicon.words) {
        for (const start of new Set([word[form].slice(0, 1), word[form].slice(0, 2)])) {
            byStart.set(start, [...(byStart.get(start) ?? []), word]);
        }
    }
    return byStart;
}
const WORDS_BY_START = { folded: wordsByStart('folded'), sound: wordsByStart('sound') };

const wordsStarting = (form: 'folded' | 'sound', start: string) =>
    (WORDS_BY_START[form].get(start.slice(0, 2)) ?? []).filter((word) => word[form].startsWith(start));

/** These words and the vocabulary's that start like this or, failing any, the vocabulary's that sound as if they did. */
export function completionsOf(start: string, listed: KnownWord[] = []): KnownWord[] {
    // "cober" may be the start of cobertor, but is more likely the whole of cover.
    const alike = lexicon.soundAlike(start);
    const fits = ({ folded, spelling }: KnownWord) => folded.startsWith(start) || spelling === alike;
    const written = [...(alike ? lexicon.words.filter(fits) : wordsStarting('folded', start)), ...listed.filter(fits)];
    return written.length > 0 || start.length < SHORTEST_TYPO ? written : wordsStarting('sound', soundOf(start));
}
