import { foldText } from '../text';
import { numberKey } from './measures';
import { memoize } from './memoize';
import { soundKey, soundOf } from './wordKeys';
import { MISSPELLINGS, lazy, wordsIn } from './wordLists';

/** The keys under which a word is looked up in a phrase table. */
interface WordKeys {
    type: 'word' | 'number' | 'sign';
    /** Lower case, without accents. */
    text: string;
    /** Equal for spellings that sound alike: vendo and bendo, cinco and 5. */
    sound: string;
    /** Also equal for a word's plural, and for an adjective's other gender. */
    stem: string;
}

/** A word, number or sign, with its place in the text. Unlike `tokenize`, this keeps the small words. */
export interface Word extends WordKeys {
    /** Below `HASHES`. With these a phrase table rules out most words without comparing any text. */
    soundHash: number;
    stemHash: number;
    start: number;
    end: number;
    /** The spaces and punctuation before it. */
    gap: string;
    /** Serial numbers of the clause, sentence and line that it stands in. */
    clause: number;
    sentence: number;
    line: number;
}

const PIECE = /\d+(?:[.,']\d+)*|\p{L}[\p{L}\p{M}]*|[$%"/+#€]|📍/gu;
const SENTENCE_BREAK = /[^\s,:()[\]='*_~®™°º&–—-]/;
const CLAUSE_BREAK = /[,()[\]]/;
const LONGEST_WORD = 30;

/** The period after one of these ends no sentence. */
const LABELS = new Set(
    wordsIn(
        'a no num mod cal col av sr sra srita dr dra mtro mtra profr profra prof arq fracc lic ing edo cd sta sto sn blvd calz gral min ref art',
    ),
);
/** The period after one of these ends a sentence only before a capital or a number. */
const SHORT_UNITS = new Set(wordsIn('m mt mts cm cms kg kgs gr grs oz pz pza pzas pzs gsa doc paq mill aprox'));

/** Words that only sound like a trade word: varias is not varillas, and chiffon is a sheer where chifón is a knit. */
const DISTINCT = new Set(
    wordsIn(`chiffon viyela varia varias tina piquete piquetes top tops vicio pañal pañales com mono rivet rivets
    conoce conoces conose conoses fabrique precioso preciosos cotice calzada pick vie`),
);

const misspelled = lazy(() => new Map([...MISSPELLINGS].map(([wrong, right]) => [soundKey(wrong), foldText(right)])));

function workOutKeys(written: string): WordKeys {
    const text = foldText(written.slice(0, LONGEST_WORD));
    const number = text === 'una' ? undefined : numberKey(text);
    if (number) return { type: 'number', text, sound: number, stem: number };
    if (!/^\p{L}/u.test(text)) return { type: 'sign', text, sound: text, stem: text };
    // Words without a vowel are codes, where DB is not DV.
    if (!/[aeiouy]/.test(text)) return { type: 'word', text, sound: text, stem: text };
    if (DISTINCT.has(text)) return { type: 'word', text, sound: text, stem: `=${text}` };
    const stem = soundKey(text);
    const meant = misspelled().get(stem);
    return { type: 'word', text, sound: soundOf(text), stem: meant ? soundKey(meant) : stem };
}

export const HASHES = 2048;

function hashOf(key: string): number {
    let hash = 0;
    for (let at = 0; at < key.length; at++) hash = (hash * 131 + key.charCodeAt(at)) % HASHES;
    return hash;
}

/** One copy of each key, since a text is compared with itself at no cost. */
const shared = memoize((key) => key);

const keysOf = memoize((written) => {
    const { type, text, sound, stem } = workOutKeys(written);
    return { type, text, sound: shared(sound), stem: shared(stem), soundHash: hashOf(sound), stemHash: hashOf(stem) };
});

const isAbbreviated = (previous: string, next: string) =>
    LABELS.has(previous) || (SHORT_UNITS.has(previous) && /^[a-z$]/.test(next));

/** Splits a text into words. Commas and brackets end a clause; periods, emoji and bullets also end a sentence. */
export function splitWords(text: string): Word[] {
    const words: Word[] = [];
    let [clause, sentence, line] = [0, 0, 0];
    let previous: Word | undefined;
    for (const written of text.match(PIECE) ?? []) {
        const start = text.indexOf(written, previous?.end ?? 0);
        const gap = text.slice(previous?.end ?? 0, start);
        const isPlain = gap === ' ' || gap === '';
        const marks =
            !isPlain && gap.startsWith('.') && isAbbreviated(previous?.text ?? '', written) ? gap.slice(1) : gap;
        const opensLine = !isPlain && marks.includes('\n');
        if (opensLine) line++;
        if (opensLine || (!isPlain && SENTENCE_BREAK.test(marks)) || written === '📍') sentence++;
        if (sentence !== previous?.sentence || (!isPlain && CLAUSE_BREAK.test(marks))) clause++;
        const { type, text: folded, sound, stem, soundHash, stemHash } = keysOf(written);
        previous = {
            type,
            text: folded,
            sound,
            stem,
            soundHash,
            stemHash,
            start,
            end: start + written.length,
            gap,
            clause,
            sentence,
            line,
        };
        words.push(previous);
    }
    return words;
}
