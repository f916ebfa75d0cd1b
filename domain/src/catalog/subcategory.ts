import type { Bilingual } from '../language';
import type { Category, Condition, Unit } from '../listing/terms';

export interface Subcategory {
    category: Category;
    /** Unique only within its category. */
    slug: string;
    name: Bilingual;
    /** The usual unit and condition, which a new listing starts with. */
    unit: Unit;
    condition: Condition;
}

type Usual = Pick<Subcategory, 'unit' | 'condition'>;

/** One category as it is written down: a row states only what is unusual. */
export interface CatalogSection {
    usual: Usual;
    rows: readonly [slug: string, es: string, en: string, unusual?: Partial<Usual>][];
}
