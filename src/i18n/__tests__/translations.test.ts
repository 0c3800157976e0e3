import { flattenObject, mapValues } from 'es-toolkit/object';

import { LANGUAGES, type Language } from '../../domain/records';
import { createFormatter } from '../createFormatter';
import { createI18n, TRANSLATIONS } from '../createI18n';
import { getNotificationText } from '../getNotificationText';
import { selectLanguage } from '../languages';

const PLURAL_SUFFIX = /_(one|other)$/;

function getPlaceholdersByKey(language: Language): Record<string, string[]> {
  return mapValues(flattenObject(TRANSLATIONS[language]), (text: string) =>
    (text.match(/{{.*?}}/g) ?? []).sort(),
  );
}

function getFormatter(language: Language) {
  return createFormatter(createI18n(language).t, language);
}

test.each(LANGUAGES)(
  '%s has the keys and placeholders of English, in its plural forms',
  (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedEntries = Object.entries(getPlaceholdersByKey('en')).flatMap(
      ([key, placeholders]) =>
        pluralCategories.map((category) => [
          key.replace(PLURAL_SUFFIX, `_${category}`),
          placeholders,
        ]),
    );
    expect(getPlaceholdersByKey(language)).toEqual(Object.fromEntries(expectedEntries));
  },
);

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no empty text or English phrase',
  (language) => {
    const englishPhrases = Object.values(flattenObject(TRANSLATIONS.en)).filter((text) =>
      /[a-z] [a-z]/.test(text),
    );
    const texts = Object.values(flattenObject(TRANSLATIONS[language]));
    expect(texts.filter((text) => text === '' || englishPhrases.includes(text))).toEqual([]);
  },
);

test.each([
  ['en', 0, '0 s'],
  ['en', 59_999, '59 s'],
  ['en', 3_599_000, '59 min 59 s'],
  ['en', 3_659_000, '1 h'],
  ['ko', 5_400_000, '1시간 30분'],
  ['ja', 90_000, '1分30秒'],
  ['vi', 36_060_000, '10 giờ 1 phút'],
] as const)('formatDuration in %s writes %i ms as %s', (language, durationMs, expected) => {
  expect(getFormatter(language).formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['en', 0, '0 KB'],
  ['en', 1, '1 KB'],
  ['en', 999_999, '1 MB'],
  ['en', 999_999_999, '1 GB'],
  ['fr', 2_500_000, '2,5\u00a0Mo'],
] as const)('formatBytes in %s writes %i bytes as %s', (language, byteCount, expected) => {
  expect(getFormatter(language).formatBytes(byteCount)).toBe(expected);
});

test('the notification text has the elapsed time only while the timer is stopped', () => {
  expect(getNotificationText('en', 'finished', 125_000)).toMatchObject({
    title: 'Saving…',
    body: 'Study time: 2 min 5 s',
  });
  expect(getNotificationText('en', 'paused', 125_000).body).toBe('Study time: 2 min 5 s');
  expect(getNotificationText('en', 'focused', 125_000).body).toBe('Study in progress');
});

test('selectLanguage takes the first supported language, else English', () => {
  expect(selectLanguage([{ languageCode: 'de' }, { languageCode: 'vi' }])).toBe('vi');
  expect(selectLanguage([{ languageCode: 'de' }, { languageCode: null }])).toBe('en');
});
