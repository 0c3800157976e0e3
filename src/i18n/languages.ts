import { LANGUAGES, type Language } from '../domain/records';

/** Each name is in its own language, so that it can be found from any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  zh: '简体中文',
  ja: '日本語',
  vi: 'Tiếng Việt',
  hi: 'हिन्दी',
  fr: 'Français',
};

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language of the device's preference list, else English. */
export function selectLanguage(locales: readonly { languageCode: string | null }[]): Language {
  return locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en';
}
