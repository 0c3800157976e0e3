// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { mapValues } from 'es-toolkit';
import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/records';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en };

/** Returns an instance that is ready at once, because every language is bundled. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
