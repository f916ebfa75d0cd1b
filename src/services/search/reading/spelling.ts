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

const allowedSlips = (word: string) => (word.length >= TWO_SLIPS_FROM ? 2 : 1);

const swapsOf = (word: string) =>
    [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2));

/** Sounds that are one slip away from a word's, to be looked up among the words of listings. */
export function nearSounds(word: string): string[] {
    const sound = soundKey(word);
    if (word.length < SHORTEST_TYPO || word.length > LONGEST_TYPO) return [sound];
    const sounds = [sound, ...swapsOf(word).map(soundKey)];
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

/** As bits: the letters that both a word and its key have, and those that either has. */
function withLetters<Word extends Pick<KnownWord, 'folded' | 'key'>>(word: Word) {
    const [written, keyed] = [lettersOf(word.folded), lettersOf(word.key)];
    return { word, surely: written & keyed, maybe: written | keyed };
}

function hasMoreBits(bits: number, most: number): boolean {
    for (let count = 0; count < most; count++) bits &= bits - 1;
    return bits !== 0;
}

const VOCABULARY = lexicon.words.map(withLetters);

/** Each slip brings in or takes out one letter at most, which rules out most words before any distance is worked out. */
function candidatesFor(folded: string): KnownWord[] {
    const { surely, maybe } = withLetters({ folded, key: wordKey(folded) });
    const [sound, most] = [soundKey(folded), allowedSlips(folded) + 1];
    return VOCABULARY.filter(
        (known) =>
            !(hasMoreBits(surely & ~known.maybe, most) || hasMoreBits(known.surely & ~maybe, most)) ||
            known.word.sound === sound,
    ).map(({ word }) => word);
}

/** The real word that a typo most likely stands for, among the vocabulary and these words of listings. */
export function nearestWord(word: string, listed: KnownWord[] = []): KnownWord | undefined {
    if (isLookAlike(word)) return undefined;
    const slips = slipsFrom(word);
    let [nearest, least]: [KnownWord | undefined, number] = [undefined, Infinity];
    for (const known of [...candidatesFor(word), ...listed, ...FILLERS]) {
        const found = slips(known);
        if (found < least) [nearest, least] = [known, found];
    }
    return nearest;
}

function wordsBy(form: 'folded' | 'sound'): Map<string, KnownWord[]> {
    const initials = new Set(lexicon.words.map((word) => word[form].charAt(0)));
    return new Map(
        [...initials].map((initial) => [initial, lexicon.words.filter((word) => word[form][0] === initial)]),
    );
}
const [WORDS_BY_INITIAL, WORDS_BY_FIRST_SOUND] = [wordsBy('folded'), wordsBy('sound')];

/** These words and the vocabulary's that start like this or, failing any, the vocabulary's that sound as if they did. */
export function completionsOf(start: string, listed: KnownWord[] = []): KnownWord[] {
    // "cober" may be the start of cobertor, but is more likely the whole of cover.
    const alike = lexicon.soundAlike(start);
    const fits = ({ folded, spelling }: KnownWord) => folded.startsWith(start) || spelling === alike;
    const known = alike ? lexicon.words : (WORDS_BY_INITIAL.get(start.charAt(0)) ?? []);
    const written = [...known.filter(fits), ...listed.filter(fits)];
    if (written.length > 0 || start.length < SHORTEST_TYPO) return written;
    const sound = soundOf(start);
    return (WORDS_BY_FIRST_SOUND.get(sound.charAt(0)) ?? []).filter((word) => word.sound.startsWith(sound));
}
