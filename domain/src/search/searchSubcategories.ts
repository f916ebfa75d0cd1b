import Fuse from 'fuse.js';
import { SUBCATEGORIES, type Subcategory } from '../catalog';
import type { Category } from '../listing/terms';
import { foldText } from '../text';
import { guessSubcategory } from './headNoun';
import { tradeLexicon } from './lexicon';
import { findMentions } from './mentions';
import { termsOf } from './vocabulary';
import { splitWords } from './words';
import { lazy } from './wordLists';

const LONGEST_PATTERN = 32;
const SHORTEST_FUZZY = 4;

const labels = lazy(() =>
    [
        ...SUBCATEGORIES.map((subcategory) => ({ subcategory, label: subcategory.name.es })),
        ...SUBCATEGORIES.flatMap((subcategory) => termsOf(subcategory).map((label) => ({ subcategory, label }))),
        ...SUBCATEGORIES.map((subcategory) => ({ subcategory, label: subcategory.name.en })),
    ].map(({ subcategory, label }) => ({ subcategory, label: foldText(label) })),
);

const fuse = lazy(() => new Fuse(labels(), { keys: ['label'], threshold: 0.34, ignoreLocation: true }));

/** Subcategories by name, trade word, brand or misspelling, best first. With no text, all of them in order. */
export function searchSubcategories(text: string, category?: Category): Subcategory[] {
    const within = (found: readonly Subcategory[]) =>
        [...new Set(found)].filter((entry) => !category || entry.category === category);
    const typed = foldText(text).trim().slice(0, LONGEST_PATTERN);
    if (!typed) return within(SUBCATEGORIES);

    const starting = (start: string) => labels().filter(({ label }) => ` ${label}`.includes(` ${start}`));
    const guessed = guessSubcategory(text, category);
    const mentioned = findMentions(splitWords(text)).flatMap(({ senses }) => senses);
    const matches = [...mentioned, ...starting(typed), ...starting(foldText(tradeLexicon().respell(typed)))];
    const certain = within([...(guessed ? [guessed] : []), ...matches.map(({ subcategory }) => subcategory)]);
    if (certain.length > 0 || typed.length < SHORTEST_FUZZY) return certain;
    return within(
        fuse()
            .search(typed)
            .map(({ item }) => item.subcategory),
    );
}
