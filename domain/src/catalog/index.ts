export * from './catalog';
export * from './subcategories';
