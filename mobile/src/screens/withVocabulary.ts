// One web chunk for all that needs fuse.js and the trade's vocabulary. What two chunks share is loaded with Home.
export { listingFromSearch } from '../services/browse/listingFromSearch';
export { default as CategoriesScreen } from './CategoriesScreen';
export { default as FiltersScreen } from './FiltersScreen';
export { default as PostScreen } from './PostScreen';
