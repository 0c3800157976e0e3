import { expect, type Page } from '@playwright/test';

import type { Totals } from '../src/domain/records';
import { sumBuckets } from '../src/domain/totals';
import { getVisibleByTestId } from './studySteps';

export async function expectStatus(page: Page, text: string): Promise<void> {
  await expect(getVisibleByTestId(page, 'status-banner')).toContainText(text);
}

export async function expectRecording(page: Page, isRecording: boolean): Promise<void> {
  await expect(getVisibleByTestId(page, 'recording-indicator')).toHaveCount(Number(isRecording));
}

export async function readTimerSeconds(page: Page): Promise<number> {
  const text = await getVisibleByTestId(page, 'elapsed-timer').innerText();
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** Waits until the session timer has advanced by `seconds`, to within its 1 s resolution. */
export async function waitForTimerAdvance(page: Page, seconds: number): Promise<void> {
  const targetSeconds = (await readTimerSeconds(page)) + seconds;
  await expect
    .poll(() => readTimerSeconds(page), { intervals: [200] })
    .toBeGreaterThanOrEqual(targetSeconds);
}

export function expectBucketsSumToTotal(totals: Totals): void {
  expect(sumBuckets(totals)).toBe(totals.totalMs);
}
