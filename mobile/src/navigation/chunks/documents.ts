// One web chunk for both, since they share expo-image, which shows private documents.
export { default as ModerationScreen } from '../../screens/ModerationScreen';
export { default as VerificationScreen } from '../../screens/VerificationScreen';
