import { CATEGORIES, type Category } from '../listing/terms';
import { FABRICS } from './fabrics';
import { MACHINERY } from './machinery';
import { SERVICES } from './services';
import type { CatalogSection, Subcategory } from './subcategory';
import { TRIMS } from './trims';

const SECTIONS: Record<Category, CatalogSection> = {
    machinery: MACHINERY,
    fabrics: FABRICS,
    trims: TRIMS,
    services: SERVICES,
};

export const SUBCATEGORIES: readonly Subcategory[] = CATEGORIES.flatMap((category) =>
    SECTIONS[category].rows.map(([slug, es, en, unusual]) => ({
        category,
        slug,
        name: { es, en },
        ...SECTIONS[category].usual,
        ...unusual,
    })),
);
