// One web chunk for all that needs fuse.js and the trade's vocabulary. What two chunks share comes with every lazy screen.
export { listingFromSearch } from '../services/browse/listingFromSearch';
export { default as CategoriesScreen } from './CategoriesScreen';
export { default as FiltersScreen } from './FiltersScreen';
export { default as PostScreen } from './PostScreen';
