import { expectAllClipsPlay } from '../../tools/clipSteps';
import { expectBucketsSumToTotal } from '../../tools/sessionSteps';
import { readLatestSession } from '../../tools/storedData';
import { finishSession, launchApp, startSession } from '../../tools/studySteps';
import { expect, test } from '../support/fixtures';

const SCRIPT_DEADLINE_MS = 90_000;

test('without a webcam, the untouched script saves a clip for each reason', async ({ page }) => {
  await launchApp(page);
  await startSession(page);
  await expect
    .poll(async () => (await readLatestSession(page)).clips, { timeout: SCRIPT_DEADLINE_MS })
    .toHaveLength(3);
  await finishSession(page);

  await page.reload();
  const session = await readLatestSession(page);
  expect(session.clips.map((clip) => clip.reason)).toEqual([
    'eyes_closed',
    'posture_change',
    'face_absent',
  ]);
  expect(Math.min(session.focusedMs, session.unfocusedMs, session.unmeasurableMs)).toBeGreaterThan(
    0,
  );
  expectBucketsSumToTotal(session);
  await expectAllClipsPlay(page, session.clips);
});
