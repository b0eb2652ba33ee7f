import {createInstance, type i18n} from 'i18next';
import {en} from './locales/en';
import {es} from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const TRANSLATIONS = {en, es} satisfies Record<string, typeof en>;

export type Language = keyof typeof TRANSLATIONS;

/** Each language's name in that language, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', es: 'Español'};

export function getPhoneLanguage(): Language {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es') ? 'es' : 'en';
}

/**
 * Hermes may lack Intl.PluralRules. i18next then selects `_one` for a count of 1 and `_other` for
 * the rest, which is correct for English and Spanish only.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: TRANSLATIONS.en}, es: {translation: TRANSLATIONS.es}},
    initAsync: false,
    // Text components do not parse HTML, so an escaped value would show its entities.
    interpolation: {escapeValue: false},
  });
  return instance;
}
