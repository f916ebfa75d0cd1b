import { SUBCATEGORIES, type Subcategory } from '../../catalog';
import type { Category } from '../../listing/terms';
import { expandPhrases } from '../phrases';
import { lazy } from '../wordLists';
import type { Entry, Section } from './entry';
import { FABRICS } from './fabrics';
import { MACHINERY } from './machinery';
import { SERVICES } from './services';
import { TRIMS } from './trims';

const SECTIONS: Record<Category, Section> = {
    machinery: MACHINERY,
    fabrics: FABRICS,
    trims: TRIMS,
    services: SERVICES,
};

export const entryOf = ({ category, slug }: Subcategory): Entry => SECTIONS[category][slug] ?? {};

const terms = lazy(
    () =>
        new Map(
            SUBCATEGORIES.map((subcategory) => {
                const { nouns, broad, general, hints, brands } = entryOf(subcategory);
                const phrases = [broad, nouns, general, hints, brands].flatMap(expandPhrases);
                return [subcategory, phrases.filter((phrase) => !/\b0\b|^\d+$/.test(phrase))];
            }),
        ),
);

/** The names, features and brands that point to a subcategory, spelled out. */
export const termsOf = (subcategory: Subcategory): readonly string[] => terms().get(subcategory) ?? [];

/** Every brand, as its maker spells it. */
export const brandNames = lazy(() =>
    SUBCATEGORIES.flatMap((subcategory) => expandPhrases(entryOf(subcategory).brands)),
);
