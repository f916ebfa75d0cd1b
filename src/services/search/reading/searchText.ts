import { headNoun, readTerms, replaceWords, termKey, tokenize } from '@mercado-textil/domain';
import { sidesOf } from './alternatives';
import { correctionsFor } from './corrections';
import { needsOf } from './needs';
import { takeFilters } from './statedFilters';
import { NO_SYNONYMS, type Synonyms } from './synonyms';
import type { Exclusion, ListedWords, SearchText } from './types';

const NO_TEXT: SearchText = { sides: [{ needs: [], head: undefined }], without: [], understood: {}, parts: [] };

/** Stretch comes from spandex, whether or not the listing says both. */
const STRETCH_KEYS = readTerms('stretch, licra').map(termKey);

export const hasWords = ({ sides }: SearchText) => sides.some(({ needs }) => needs.length > 0);

const corrected = (text: string, corrections: Map<string, string>) =>
    corrections.size > 0 ? replaceWords(text, (word) => corrections.get(word)) : text;

function exclusionOf(typed: string, listed: ListedWords): Exclusion {
    const words = corrected(typed, correctionsFor(typed, listed));
    const needs = needsOf(words, listed).map((need) => {
        const isStretch = need.ways.flat().some((key) => STRETCH_KEYS.includes(key));
        return isStretch ? { ...need, ways: STRETCH_KEYS.map((key) => [key]) } : need;
    });
    return { needs, statedKey: tokenize(`sin ${words}`)[0]?.key ?? '' };
}

export function readSearchText(typed: string | undefined, listed: ListedWords & { synonyms?: Synonyms }): SearchText {
    if (!typed) return NO_TEXT;
    const { rest, parts, understood } = takeFilters(typed);
    const { synonyms = NO_SYNONYMS } = listed;
    const corrections = correctionsFor(rest, listed);
    // A word that was given a synonym is a real word, however much it looks like another.
    for (const word of synonyms.wordsIn(rest)) corrections.delete(word);
    const texts = sidesOf(corrected(rest, corrections));
    if (texts.length > 1) {
        const filters = { either: texts };
        const others = parts.map(({ text }) => text);
        parts.push({ text: rest, filters, q: [texts[0], ...others].join(' ') });
        Object.assign(understood, filters);
    }
    return {
        sides: texts
            .flatMap((text) => synonyms.wordingsOf(text))
            .map((text) => {
                const head = headNoun(text);
                return { head, needs: needsOf(text, listed, head?.noun) };
            }),
        without: (understood.without ?? [])
            .map((words) => exclusionOf(words, listed))
            .filter(({ needs }) => needs.length > 0),
        understood,
        parts,
        corrected: corrections.size > 0 ? corrected(typed, corrections) : undefined,
    };
}
