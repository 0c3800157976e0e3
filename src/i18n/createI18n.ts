// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { mapValues } from 'es-toolkit/object';
import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/records';
import en from './locales/en.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import vi from './locales/vi.json';
import zh from './locales/zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { ko, en, zh, ja, vi, hi, fr } satisfies Record<Language, object>;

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
