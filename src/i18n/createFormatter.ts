import type { TFunction } from 'i18next';

import type { Clip } from '../domain/records';
import { formatTimer, getCompactUnit, getDurationParts } from '../utils/duration';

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
  function formatDate(isoDate: string): string {
    const date = new Date(isoDate);
    const isCurrentYear = date.getFullYear() === new Date().getFullYear();
    return date.toLocaleDateString(language, {
      month: 'short',
      day: 'numeric',
      ...(isCurrentYear ? { weekday: 'short' } : { year: 'numeric' }),
    });
  }

  function formatTime(isoDate: string): string {
    return new Date(isoDate).toLocaleTimeString(language, { hour: 'numeric', minute: '2-digit' });
  }

  function formatDateTime(isoDate: string): string {
    return `${formatDate(isoDate)} · ${formatTime(isoDate)}`;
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
