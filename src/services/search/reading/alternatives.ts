import { brandNames, findColor, foldText, headNoun, lazy, numberKey, tokenize } from '@mercado-textil/domain';

const MOST_SIDES = 4;
const OR = /\s(?:y\/)?[oóu]\s/i;
const ARTICLE = /^(?:una?s?|unos|el|la|los|las) /i;

const brands = lazy(() => new Set(brandNames().map(foldText)));

function classOf(word = ''): string {
    if (numberKey(word)) return 'number';
    if (brands().has(foldText(word))) return 'brand';
    if (findColor(word)) return 'color';
    const head = headNoun(word);
    return head?.noun ? `noun ${head.subcategory.category} ${head.role}` : 'other';
}

const isNoun = (wordClass: string) => wordClass.startsWith('noun');

/** Where the words start that `word` is an alternative to: at the last run of its class, or else at the last word. */
function startOfAlternative(words: string[], word: string): number {
    const wanted = classOf(word);
    const classes = words.map(classOf);
    let at = wanted === 'other' ? -1 : classes.lastIndexOf(wanted);
    if (at < 0) return isNoun(wanted) && classes.some(isNoun) ? 0 : words.length - 1;
    while (wanted === 'color' && classes[at - 1] === wanted) at--;
    return at;
}

/** What follows the last alternative and holds for them all: the unit of "4 o 5 hilos", or "usada" after two brands. */
function sharedEnding(left: string[], right: string[]): string[] {
    const [first = '', second = ''] = right;
    const number = numberKey(left.at(-1) ?? '');
    if (number && classOf(first) === 'number') return right.slice(1);
    const isOwn =
        /\d/.test(first) || (classOf(first) === 'brand' && /\d/.test(second)) || classOf(second) === classOf(first);
    return isOwn || left.length > 1 ? [] : right.slice(1);
}

/** The searches that a text with "o" stands for. "Recta Juki o Jack" is "recta Juki" and "recta Jack". */
export function sidesOf(text: string): string[] {
    const [first = [], ...others] = text
        .split(OR)
        .filter((piece, _, all) => all.length === 1 || tokenize(piece).length > 0)
        .slice(0, MOST_SIDES)
        .map((piece, at) => (at > 0 ? piece.trim().replace(ARTICLE, '') : piece.trim()).split(/\s+/));
    let sides = [first];
    for (const right of others) {
        const left = sides.at(-1) ?? [];
        const start = startOfAlternative(left, right[0] ?? '');
        const standsAlone = isNoun(classOf(right[0])) || tokenize(right[0] ?? '').length === 0;
        const ending = standsAlone ? [] : sharedEnding(left.slice(start), right);
        sides = [...sides.map((side) => [...side, ...ending]), [...left.slice(0, start), ...right]];
    }
    return sides.map((words) => words.join(' '));
}
