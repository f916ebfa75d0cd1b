export * from './catalog';
export * from './subcategories';
export type { Subcategory } from './subcategory';
