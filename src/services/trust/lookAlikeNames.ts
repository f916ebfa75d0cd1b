import { plainLetters } from './plainLetters';

const LEGAL_FORM = /\b(?:s ?a ?p ?i|s ?a ?s?|s ?(?:de )?r ?l|s ?c)(?: ?(?:de )?c ?v)? *$/;
/** Words that an impostor can add or drop while the name still reads as the same business. */
const FILLERS = new Set('el la los las de del y e oficial original matriz ventas mx mex mexico com'.split(' '));

/** Each group looks or sounds alike in Spanish, and becomes one spelling. The order matters. */
const ALIKE: [RegExp, string][] = [
    [/0/g, 'o'],
    [/3/g, 'e'],
    [/4/g, 'a'],
    [/5/g, 's'],
    [/7/g, 't'],
    [/rn/g, 'm'],
    [/vv/g, 'w'],
    [/c(?=[ei])|z/g, 's'],
    [/qu|k/g, 'c'],
    [/g(?=[ei])/g, 'j'],
    [/v/g, 'b'],
    [/(?<!c)h/g, ''],
    [/[1iy]/g, 'l'],
    [/(\D)\1+/g, '$1'],
];

const respelled = (word: string) => ALIKE.reduce((text, [alike, as]) => text.replace(alike, as), word);
const singular = (word: string) => (word.length > 3 ? word.replace(/e?s$|e$/, '') : word);

/** The words of a name as the eye takes them in. */
export function nameShape(name: string): string[] {
    const words = plainLetters(name)
        .replace(/(?<=[a-z])[@$|!](?=[a-z])/g, (sign) => ({ '@': 'a', $: 's' })[sign] ?? 'l')
        .replace(/[^\p{L}\d]+/gu, ' ')
        .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')
        .replace(LEGAL_FORM, '')
        .split(' ')
        .filter(Boolean);
    const telling = words.filter((word) => !FILLERS.has(word));
    return (telling.length > 0 ? telling : words).map((word) => (/^\d+$/.test(word) ? word : respelled(word)));
}

const LONG_WORD = 7;

/** One letter added, dropped or swapped inside a long word. A changed letter is another name: Hernández, Fernández. */
function isSlip(one: string, other: string): boolean {
    const [short, long] = one.length <= other.length ? [one, other] : [other, one];
    if (short.length < LONG_WORD || /\d/.test(long)) return false;
    const at = Array.from(short).findIndex((letter, index) => letter !== long[index]);
    if (at < 1) return false;
    const swapped = long.slice(0, at) + long.charAt(at + 1) + long.charAt(at) + long.slice(at + 2);
    return short === swapped || short === long.slice(0, at) + long.slice(at + 1);
}

export function looksAlike(one: string[], other: string[]): boolean {
    if (one.length === 0 || other.length === 0) return false;
    const joined = (words: string[]) => words.join('').replace(/(\D)\1+/g, '$1');
    if (joined(one) === joined(other)) return true;
    if (one.length !== other.length) return false;
    return one.every((word, at) => singular(word) === singular(other[at] ?? '') || isSlip(word, other[at] ?? ''));
}

/** A tick, a shield or the word itself would pass for the badge. */
export const imitatesBadge = (name: string) =>
    /[✓✔✅☑🗸🗹√🛡]/u.test(name) || /\bverifi(?:cad[oa]s?|ed)\b/.test(plainLetters(name));
