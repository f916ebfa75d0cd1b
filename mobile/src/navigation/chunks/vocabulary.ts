// One web chunk for all that needs fuse.js and the trade's vocabulary. What two chunks share comes with every lazy screen.
export { keepUploading } from '../../services/posting/uploads';
export { default as CategoriesScreen } from '../../screens/CategoriesScreen';
export { default as FiltersScreen } from '../../screens/FiltersScreen';
export { default as PostScreen } from '../../screens/PostScreen';
