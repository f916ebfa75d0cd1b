import { SUBCATEGORIES, type Subcategory } from '../catalog';
import type { Category } from '../listing/terms';
import { tradeLexicon } from './lexicon';
import { readTerms, termKey } from './terms';
import { lazy } from './wordLists';

interface SubcategoryMatch {
    subcategory: Subcategory;
    /** About 1 for one plain trade word; less for a brand or a word far into the text, more for several. */
    score: number;
}

const LONGEST_PHRASE = 3;
const BRAND_WEIGHT = 0.5;
const GENERAL_WEIGHT = 0.4;
const PURPOSE_WEIGHT = 0.2;
/** Each word further into the text counts this much of the one before: an advert names its subject first. */
const FADING = 0.8;
const CATEGORY_BOOST = 4;

/** Subcategories that any more exact one of their category should beat. */
const isGeneral = ({ slug }: Subcategory) => /^(otr[ao]s?-|confeccion$)/.test(slug);

const CATEGORY_WORDS: Record<Category, string> = {
    machinery: 'máquina equipo',
    fabrics: 'tela',
    trims: 'avíos',
    services: 'maquila servicio confección fabricamos fabricación hacemos',
};

const keysOf = (text: string) => readTerms(text).map(termKey);

const categoryByWord = lazy(
    () =>
        new Map(
            Object.entries(CATEGORY_WORDS).flatMap(([category, words]) =>
                words.split(' ').map((word) => [keysOf(word).join(' '), category] as const),
            ),
        ),
);

const pointers = lazy(() => {
    const table = new Map<string, Map<Subcategory, number>>();
    for (const subcategory of SUBCATEGORIES) {
        subcategory.terms.forEach((term, position) => {
            const key = keysOf(term).join(' ');
            const weight = /^[A-Z][a-z]/.test(term) ? BRAND_WEIGHT : isGeneral(subcategory) ? GENERAL_WEIGHT : 1;
            const targets = table.get(key) ?? new Map<Subcategory, number>();
            // A word shared by two subcategories leans to the one that lists it earlier.
            if (!targets.has(subcategory)) targets.set(subcategory, weight * (1 - position / 200));
            table.set(key, targets);
        });
    }
    return table;
});

/** The subcategories that a text's words point to, likeliest first. */
export function matchSubcategories(text: string): SubcategoryMatch[] {
    const terms = readTerms(tradeLexicon().respell(text));
    const keys = terms.map(termKey);
    const scores = new Map<Subcategory, number>();
    let namedCategory: string | undefined;
    let prominence = 1;

    for (let at = 0; at < terms.length;) {
        if (scores.size === 0) namedCategory ??= categoryByWord().get(keys[at] ?? '');
        let length = Math.min(LONGEST_PHRASE, terms.length - at);
        while (length > 1 && !pointers().has(keys.slice(at, at + length).join(' '))) length--;

        const isFirst = scores.size === 0;
        const emphasis = terms[at]?.tokens[0]?.purpose && !isFirst ? PURPOSE_WEIGHT : 1;
        for (const [subcategory, weight] of pointers().get(keys.slice(at, at + length).join(' ')) ?? []) {
            const score = weight * emphasis * prominence * (1 + (length - 1) / 5);
            // Further words for the same subcategory add little, so that a list of uses cannot outvote the subject.
            const before = scores.get(subcategory) ?? 0;
            scores.set(subcategory, Math.max(before, score) + Math.min(before, score) / 4);
        }
        if (scores.size > 0) prominence *= FADING;
        at += length;
    }

    return [...scores]
        .map(([subcategory, score]) => ({
            subcategory,
            score: namedCategory && namedCategory !== subcategory.category ? score / CATEGORY_BOOST : score,
        }))
        .sort((first, second) => second.score - first.score);
}

/** The subcategory that a title or an advert is about, if any of its words tell. */
export const guessSubcategory = (text: string): Subcategory | undefined => matchSubcategories(text)[0]?.subcategory;
