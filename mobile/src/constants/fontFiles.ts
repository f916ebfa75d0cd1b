export { Inter_400Regular as regular } from '@expo-google-fonts/inter/400Regular';
export { Inter_600SemiBold as semibold } from '@expo-google-fonts/inter/600SemiBold';
export { Inter_700Bold as bold } from '@expo-google-fonts/inter/700Bold';
