import { memoize } from './memoize';
import { wordsIn } from './wordLists';

// Gender is dropped only from adjectives, since lona, lana, manta and bolsa each have a different masculine.
const ADJECTIVE_ENDING = /^.{3,}(?:ad|id|os|iv|ic|ian|can|ean)a$/;
const ADJECTIVES = new Set(
    wordsIn(`
        amarilla ancha angosta antigua blanca camisera casera china chica clara completa corta cruda dura fina gruesa
        alta baja bovina porcina vacuna curva fresca ignifuga larga ligera sencilla vaquera lisa mediana mixta negra nueva obscura opaca oscura pequeña pura redonda roja usada vieja
    `),
);
const NATIONALITIES = new Set(wordsIn('alemana escocesa española francesa inglesa japonesa'));
const NOT_ADJECTIVES = new Set(wordsIn('elastica mecanica'));

function singular(word: string): string {
    if (word.length <= 3) return word;
    const bare = word.replace(/s$/, '');
    // A final e goes too, because botones and cierres cannot be told apart without a dictionary.
    if (bare.length <= 3 || !/[lnrdjsyciu]e$/.test(bare)) return bare;
    const stem = bare.slice(0, -1).replace(/c$/, 'z');
    return stem.endsWith('s') ? singular(stem) : stem;
}

/** What a folded word has in common with its plural and, for an adjective, its other gender. Not for display. */
export const wordKey = memoize((word) => {
    const key = singular(word);
    if (NATIONALITIES.has(key)) return singular(key.slice(0, -1));
    const feminine = (ADJECTIVE_ENDING.test(key) || ADJECTIVES.has(key)) && !NOT_ADJECTIVES.has(key);
    return feminine ? `${key.slice(0, -1)}o` : key;
});

const SOUNDS: readonly [RegExp, string][] = [
    [/[cs]h/g, '#'],
    [/ph/g, 'f'],
    [/h/g, ''],
    [/g(?=[ei])/g, 'j'],
    [/gu(?=[ei])/g, 'g'],
    [/c(?=[ei])|z/g, 's'],
    [/qu?|c/g, 'k'],
    [/v/g, 'b'],
    [/ll(?=[aeiou])|y/g, 'i'],
    [/ñ/g, 'n'],
    [/n(?=[bp])/g, 'm'],
    // A double r is a sound of its own: forro is not foro.
    [/([^r])\1+/g, '$1'],
];

/** A folded word as it sounds in Mexico: b/v, s/c/z, ll/y, g/j, k/qu and silent h. */
export const soundOf = (word: string) => SOUNDS.reduce((sound, [from, to]) => sound.replace(from, to), word);

/** The same for all forms and sound-alike spellings of a word. */
export const soundKey = memoize((word) => {
    const key = wordKey(word);
    // The final e must still be there to sound the letter before it: encage, piqué.
    const sound = soundOf(key.endsWith('o') ? key : word);
    return sound.slice(0, 3) + sound.slice(3).replace(/s?e?s?$/, '');
});
