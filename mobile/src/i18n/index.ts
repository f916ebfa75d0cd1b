import type { Language } from '@mercado-textil/domain';
import { DEFAULT_LANGUAGE } from '@mercado-textil/domain/language';
import { type Preferences, usePreferences } from '../stores/preferences';
import { deviceLanguageTag } from './deviceLanguage';
import { en } from './en';
import { es } from './es';

export type Texts = typeof es;

// Functions, so that only the current language's dictionary is built.
const DICTIONARIES: Record<Language, () => Texts> = { es: () => es, en: () => en };
const deviceLanguage: Language = deviceLanguageTag()?.split('-')[0] === 'en' ? 'en' : DEFAULT_LANGUAGE;

const languageOf = ({ language }: Preferences) => (language === 'system' ? deviceLanguage : language);

export const useLanguage = () => usePreferences(languageOf);
export const useTexts = () => DICTIONARIES[useLanguage()]();

/** For code outside components. */
export const currentLanguage = () => languageOf(usePreferences.getState());
export const currentTexts = () => DICTIONARIES[currentLanguage()]();
