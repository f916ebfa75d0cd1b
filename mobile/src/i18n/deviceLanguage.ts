import { getLocales } from 'expo-localization';

export const deviceLanguageTag = () => getLocales()[0]?.languageTag;
