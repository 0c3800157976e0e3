import type { Page as PuppeteerPage } from 'puppeteer-core';

import { SAVE_INTERVAL_MS } from '../../src/domain/thresholds';
import { expectAllClipsPlay } from '../../tools/clipSteps';
import {
  expectBucketsSumToTotal,
  expectRecording,
  expectStatus,
  readTimerSeconds,
  waitForTimerAdvance,
} from '../../tools/sessionSteps';
import { readLatestSession, readStoredSessions } from '../../tools/storedData';
import {
  calibratePosture,
  finishSession,
  getVisibleByTestId,
  launchApp,
  pressControl,
  startSession,
} from '../../tools/studySteps';
import { processTest as test } from '../support/chromiumProcess';
import { expectWakeLockCount } from '../support/contextAudit';
import { expect } from '../support/fixtures';

const MAX_LOST_VIDEO_MS = 2_000;

async function waitForRecording(tab: PuppeteerPage, isRecording: boolean) {
  await tab.waitForFunction(
    (isExpected) =>
      Boolean(document.querySelector('[data-testid="recording-indicator"]')) === isExpected,
    { polling: 100 },
    isRecording,
  );
}

test('a session survives the back button, navigation, a second tab and a cancelled close', async ({
  page,
  context,
}) => {
  await launchApp(page);
  await startSession(page);

  await page.goBack();
  await pressControl(page, 'open-history-button');
  await expect(getVisibleByTestId(page, 'in-progress-badge')).toBeVisible();
  await page.goBack();
  await pressControl(page, 'open-settings-button');
  await pressControl(page, 'back-button');

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getVisibleByTestId(secondPage, 'other-tab-badge')).toBeVisible();
  await pressControl(secondPage, 'start-study-button');
  await calibratePosture(secondPage);
  await pressControl(secondPage, 'begin-session-button');
  await expect(getVisibleByTestId(secondPage, 'running-elsewhere-notice')).toBeVisible();
  await secondPage.close();

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await dialog.dismiss();

  await pressControl(page, 'return-to-session-button');
  await expectStatus(page, 'Focused');
  await finishSession(page);
  expect(await readStoredSessions(page)).toMatchObject([{ status: 'finished', pausedMs: 0 }]);
  expect(await page.evaluate(() => window.capturedTracks.length), 'camera openings').toBe(1);
});

test('a hidden tab keeps watching and recording, and retakes the wake lock on return', async ({
  launchChromium,
  baseURL,
  webcam,
}) => {
  const { puppeteerBrowser, connectPlaywright } = await launchChromium();
  const appTab = (await puppeteerBrowser.pages())[0]!;
  let page = await connectPlaywright();
  await launchApp(page, baseURL);
  await startSession(page);
  await expectWakeLockCount(page, 1);
  await page.context().browser()!.close();

  const otherTab = await puppeteerBrowser.newPage();
  await appTab.waitForFunction(
    () => document.hidden && window.wakeLockSentinels.every((sentinel) => sentinel.released),
    { polling: 100 },
  );
  await webcam.showScene('eyes_closed');
  await waitForRecording(appTab, true);
  await webcam.showScene('reading');
  await waitForRecording(appTab, false);
  await otherTab.close();

  page = await connectPlaywright();
  await expectWakeLockCount(page, 1);
  await finishSession(page);
  await expectWakeLockCount(page, 0);
  const session = await readLatestSession(page);
  expect(session.clips).toMatchObject([{ reason: 'eyes_closed' }]);
  expect(session.unmeasurableMs).toBeLessThan(session.focusedMs);
  await expectAllClipsPlay(page, session.clips);
});

test('a browser killed during a clip keeps the totals and the clip', async ({
  launchChromium,
  baseURL,
  webcam,
}) => {
  const firstProcess = await launchChromium();
  const firstPage = await firstProcess.connectPlaywright();
  await launchApp(firstPage, baseURL);
  await startSession(firstPage);
  await webcam.showScene('eyes_closed');
  await expectRecording(firstPage, true);
  await waitForTimerAdvance(firstPage, 4);
  await expect
    .poll(async () => (await readLatestSession(firstPage)).totalMs)
    .toBeGreaterThanOrEqual(SAVE_INTERVAL_MS);
  const { totalMs, focusedMs, unfocusedMs } = await readLatestSession(firstPage);
  const killTimeMs = (await readTimerSeconds(firstPage)) * 1000;
  await firstProcess.kill();

  const page = await (await launchChromium()).connectPlaywright();
  await page.goto(baseURL!);
  await expect(getVisibleByTestId(page, 'interrupted-badge')).toBeVisible();
  const session = await readLatestSession(page);
  expect(session).toMatchObject({
    status: 'interrupted',
    totalMs,
    focusedMs,
    unfocusedMs,
    clips: [{ reason: 'eyes_closed' }],
  });
  expectBucketsSumToTotal(session);
  const { offsetMs, durationMs } = session.clips[0]!;
  expect(offsetMs + durationMs).toBeGreaterThan(killTimeMs - MAX_LOST_VIDEO_MS);

  await pressControl(page, 'session-row');
  await expectAllClipsPlay(page, session.clips);
});
