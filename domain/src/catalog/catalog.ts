import type { Bilingual } from '../language';
import type { Category } from '../listing/terms';
import { SUBCATEGORIES } from './subcategories';

export const CATEGORY_NAMES: Record<Category, { short: Bilingual; full: Bilingual }> = {
    machinery: {
        short: { es: 'Máquinas', en: 'Machines' },
        full: { es: 'Maquinaria y equipo', en: 'Machinery and equipment' },
    },
    fabrics: { short: { es: 'Telas', en: 'Fabrics' }, full: { es: 'Telas y pieles', en: 'Fabrics and leathers' } },
    trims: { short: { es: 'Avíos', en: 'Trims' }, full: { es: 'Avíos y mercería', en: 'Trims and notions' } },
    services: {
        short: { es: 'Maquila', en: 'Services' },
        full: { es: 'Maquila y servicios', en: 'Services and manufacturing' },
    },
};

export const subcategoriesOf = (category: Category) => SUBCATEGORIES.filter((entry) => entry.category === category);

export const findSubcategory = (category: Category, slug: string) =>
    SUBCATEGORIES.find((entry) => entry.category === category && entry.slug === slug);

/** Whether a subcategory is its category's "other", which says nothing about the goods. */
export const isCatchAll = (slug: string) => /^otr[ao]s?-/.test(slug);

/** Whether a subcategory holds things for machines, and not machines. */
export const isMachinePart = ({ slug }: { slug: string }) => ['motores', 'refacciones', 'agujas'].includes(slug);

/** Whether a subcategory holds machines, and not their parts or a workshop's tools. */
export const isWholeMachine = (subcategory?: { category: Category; slug: string }) =>
    subcategory?.category === 'machinery' && !isMachinePart(subcategory) && subcategory.slug !== 'equipo-taller';
