import type { Language } from '../domain/records';

/** A browser selects Han glyphs and the screen reader's voice by `lang`. A phone has no document. */
export function setDocumentLanguage(language: Language): void {
  if (typeof document === 'undefined') return;
  document.documentElement.lang = language;
  // By default a browser breaks Korean lines inside words.
  document.documentElement.style.wordBreak = language === 'ko' ? 'keep-all' : '';
}
