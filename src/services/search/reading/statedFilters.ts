import { FILLER_WORDS, type Understood, type UnderstoodPart, cleanLine, foldText } from '@mercado-textil/domain';
import { findPrice, findQuantity } from './statedAmounts';
import { findStatedPlace } from './statedPlaces';
import type { Stated } from './types';

const MOST_OF_A_KIND = 3;

const WITHOUT =
    /\b(?:sin|no(?! tejid| woven| se| es)|que no (?:sean?|tengan?|traigan?)|excepto) (?:(?:el|la|de|nada de) )?(\p{L}{3,}(?: (?:ni|o) (?:sin )?\p{L}{3,})*)/u;

function findWithout(text: string): Stated | undefined {
    const match = WITHOUT.exec(text);
    const without = match?.[1]?.split(/ (?:ni|o) (?:sin )?/).filter((word) => !FILLER_WORDS.has(word));
    if (!match || !without?.length) return undefined;
    return { start: match.index, end: match.index + match[0].length, filters: { without } };
}

/** Folded so that each character keeps its position. */
const foldInPlace = (text: string) => text.replace(/[^ -@[-~]/g, (character) => foldText(character)[0] ?? ' ');

const blanked = (text: string, { start, end }: Stated) =>
    text.slice(0, start) + ' '.repeat(end - start) + text.slice(end);

/** Takes the prices, amounts, places and "sin" out of a search's text. */
export function takeFilters(typed: string) {
    let [rest, folded] = [typed, foldInPlace(typed)];
    const parts: UnderstoodPart[] = [];
    const understood: Understood = {};
    for (const find of [findPrice, findQuantity, findStatedPlace, findWithout]) {
        for (let count = 0; count < MOST_OF_A_KIND; count++) {
            const stated = find(folded);
            if (!stated) break;
            const { start, end, filters } = stated;
            parts.push({ text: typed.slice(start, end).trim(), filters, q: cleanLine(blanked(typed, stated)) });
            Object.assign(understood, filters, {
                ...(filters.without && { without: [...(understood.without ?? []), ...filters.without] }),
                ...(filters.states && { states: [...(understood.states ?? []), ...filters.states] }),
            });
            [rest, folded] = [blanked(rest, stated), blanked(folded, stated)];
        }
    }
    return { rest: parts.length > 0 ? cleanLine(rest) : typed, parts, understood };
}
