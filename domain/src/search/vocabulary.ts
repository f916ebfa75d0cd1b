import { SUBCATEGORIES, type Subcategory } from '../catalog';
import type { Category } from '../listing/terms';
import { lazy } from './wordLists';

/** The words that name a whole category. */
export const CATEGORY_WORDS: Record<Category, string> = {
    machinery: 'máquina, equipo',
    fabrics: 'tela',
    trims: 'avíos',
    services: 'maquila, servicio, confección',
};

/** The names and brands that point to a subcategory. They are not synonyms of each other. */
export const termsOf = (subcategory: Subcategory): readonly string[] => subcategory.terms;

/** Every brand, as its maker spells it. */
export const brandNames = lazy(() => [
    ...new Set(SUBCATEGORIES.flatMap(termsOf).filter((term) => /^[A-Z][a-zü]\D*$/.test(term))),
]);
