import { memoize } from 'es-toolkit/function';
import type { TFunction } from 'i18next';

import type { Clip } from '../domain/records';
import { formatTimer, getCompactUnit, getDurationParts } from '../utils/duration';

/** A format is slow to create and keeps its time zone, so the cache key has the UTC offset. */
const getDateFormats = memoize(
  (language: string) => {
    const monthAndDay = { month: 'short', day: 'numeric' } as const;
    return {
      dateWithWeekday: new Intl.DateTimeFormat(language, { ...monthAndDay, weekday: 'short' }),
      dateWithYear: new Intl.DateTimeFormat(language, { ...monthAndDay, year: 'numeric' }),
      time: new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' }),
    };
  },
  { getCacheKey: (language) => `${language} ${new Date().getTimezoneOffset()}` },
);

/** Uses only Intl.DateTimeFormat and Intl.NumberFormat, which Hermes has on Android and iOS. */
export function createFormatter(t: TFunction, language: string) {
  function formatDuration(durationMs: number, smallestUnit = getCompactUnit(durationMs)): string {
    return getDurationParts(durationMs, smallestUnit)
      .map(({ value, unit }) => t('format.durationPart', { value, unit: t(`format.${unit}`) }))
      .reduce((first, second) => t('format.durationPair', { first, second }));
  }

  /** The length is rounded to the nearest second, but never to zero. */
  function formatClipTiming({
    offsetMs,
    durationMs,
  }: Pick<Clip, 'offsetMs' | 'durationMs'>): string {
    const duration = formatDuration(Math.max(1, Math.round(durationMs / 1000)) * 1000);
    return t('format.clipTiming', { offset: formatTimer(offsetMs), duration });
  }

  /** Has the weekday within the current year, and the year otherwise. */
  function formatDateTime(isoDate: string): string {
    const date = new Date(isoDate);
    const formats = getDateFormats(language);
    const isCurrentYear = date.getFullYear() === new Date().getFullYear();
    const dateFormat = isCurrentYear ? formats.dateWithWeekday : formats.dateWithYear;
    return `${dateFormat.format(date)} · ${formats.time.format(date)}`;
  }

  function formatPercentage(value: number): string {
    return t('format.percentage', { value });
  }

  /** Uses decimal units, as the storage screens of Android and iOS do. */
  function formatBytes(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / 1e3);
    if (kilobytes < 1000) return t('format.kilobytes', { value: kilobytes });
    const megabytes = Math.round(byteCount / 1e5) / 10;
    if (megabytes < 1000) return t('format.megabytes', { value: megabytes });
    return t('format.gigabytes', { value: Math.round(byteCount / 1e8) / 10 });
  }

  return { formatDuration, formatClipTiming, formatDateTime, formatPercentage, formatBytes };
}
