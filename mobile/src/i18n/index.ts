import { DEFAULT_LANGUAGE, type Language } from '@mercado-textil/domain';
import { getLocales } from 'expo-localization';
import { type Preferences, usePreferences } from '../stores/preferences';
import { en } from './en';
import { es } from './es';

export type Texts = typeof es;

const DICTIONARIES: Record<Language, Texts> = { es, en };
const deviceLanguage: Language = getLocales()[0]?.languageCode === 'en' ? 'en' : DEFAULT_LANGUAGE;

const languageOf = ({ language }: Preferences) => (language === 'system' ? deviceLanguage : language);

export const useLanguage = () => usePreferences(languageOf);
export const useTexts = () => DICTIONARIES[useLanguage()];

/** For code outside components. */
export const currentLanguage = () => languageOf(usePreferences.getState());
export const currentTexts = () => DICTIONARIES[currentLanguage()];
