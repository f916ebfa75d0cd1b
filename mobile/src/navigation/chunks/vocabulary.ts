// One web chunk for all that needs fuse.js, the trade's vocabulary or the gazetteer.
// What two chunks share comes with every lazy screen.
export { keepUploading } from '../../services/posting/uploads';
export { default as CategoriesScreen } from '../../screens/CategoriesScreen';
export { default as DistanceScreen } from '../../screens/DistanceScreen';
export { default as ProfileSetupScreen } from '../../screens/auth/ProfileSetupScreen';
export { default as EditProfileScreen } from '../../screens/EditProfileScreen';
export { default as FiltersScreen } from '../../screens/FiltersScreen';
export { default as PostScreen } from '../../screens/PostScreen';
