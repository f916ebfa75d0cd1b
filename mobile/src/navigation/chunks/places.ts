// One web chunk for all that needs the gazetteer, which a guest who only browses never downloads.
// What two chunks share comes with every lazy screen.
export { keepUploading } from '../../services/posting/uploads';
export { default as DistanceScreen } from '../../screens/DistanceScreen';
export { default as ProfileSetupScreen } from '../../screens/auth/ProfileSetupScreen';
export { default as EditProfileScreen } from '../../screens/EditProfileScreen';
export { default as PostScreen } from '../../screens/PostScreen';
