import type { Page } from '@playwright/test';

import type { ClipReason } from '../../src/domain/records';
import { FRAME_JITTER_MS } from '../../src/domain/thresholds';
import { expectAllClipsPlay } from '../../tools/clipSteps';
import {
  expectBucketsSumToTotal,
  expectRecording,
  expectStatus,
  waitForTimerAdvance,
} from '../../tools/sessionSteps';
import { readLatestSession } from '../../tools/storedData';
import { finishSession, getVisibleByTestId, launchApp, startSession } from '../../tools/studySteps';
import { expect } from '../support/fixtures';
import { productionTest as test } from '../support/webcamFixtures';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await startSession(page);
  await expectStatus(page, 'Focused');
});

/** Finishes, and asserts after a reload that Summary has one playable, silent clip of `reason`. */
async function finishWithOneClip(page: Page, reason: ClipReason) {
  await finishSession(page);
  await page.reload();
  await expect(getVisibleByTestId(page, `clip-row-${reason}`)).toBeVisible();
  const session = await readLatestSession(page);
  expect(session).toMatchObject({ status: 'finished', clips: [{ reason }] });
  expectBucketsSumToTotal(session);
  await expectAllClipsPlay(page, session.clips);
  return session;
}

test('acceptance check 2: a missing face is unmeasurable at once and starts a clip after 10 s', async ({
  page,
  webcam,
}) => {
  await webcam.showScene('absent');
  await expectStatus(page, 'Unmeasurable');
  await expectRecording(page, false);
  await expectRecording(page, true);
  await waitForTimerAdvance(page, 2);

  const { focusedMs, unfocusedMs, clips } = await finishWithOneClip(page, 'face_absent');
  // The focused time ends when the face leaves, so the rest of the offset is the trigger delay.
  const triggerDelayMs = clips[0]!.offsetMs - focusedMs;
  expect(triggerDelayMs).toBeGreaterThanOrEqual(10_000 - FRAME_JITTER_MS);
  expect(unfocusedMs).toBe(0);
});

test('acceptance check 3: closed eyes are unfocused and their clip appears on Summary', async ({
  page,
  webcam,
}) => {
  await webcam.showScene('eyes_closed');
  await expectStatus(page, 'Unfocused');
  await expectRecording(page, true);
  await webcam.showScene('reading');
  await expectStatus(page, 'Focused');
  await expectRecording(page, false);

  const { unfocusedMs } = await finishWithOneClip(page, 'eyes_closed');
  expect(unfocusedMs).toBeGreaterThan(0);
});

test('acceptance check 4: a clip needs no microphone or network, and has no audio track', async ({
  page,
  context,
  webcam,
  audit,
}) => {
  await context.setOffline(true);
  await webcam.showScene('turned_away');
  await expectRecording(page, true);
  await webcam.showScene('reading');
  await expect.poll(async () => (await readLatestSession(page)).clips).toHaveLength(1);
  await context.setOffline(false);

  await finishWithOneClip(page, 'posture_change');
  expect(audit.soundUses).toEqual([]);
  // Only a worker requests the model, so the audit of every test covers workers too.
  expect(audit.requestUrls).toContainEqual(expect.stringMatching(/\.wasm$/));
});
