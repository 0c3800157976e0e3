import { SAMPLE_SESSIONS } from '../../dev/sampleSessions';
import { expectClipPlays, openClip } from '../../tools/clipSteps';
import { expectStatus } from '../../tools/sessionSteps';
import { readStoredSessions } from '../../tools/storedData';
import {
  finishSession,
  getVisibleByTestId,
  launchApp,
  pressControl,
  startSession,
} from '../../tools/studySteps';
import { loadSampleHistory, pressToolbarControl } from '../support/devToolbarSteps';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => launchApp(page));

test('the toolbar drives faults and shows the phone state during a session', async ({
  page,
  audit,
}) => {
  audit.expectedProblems.push(/Write rejected by the dev toolbar/);
  const getElement = (testId: string) => getVisibleByTestId(page, testId);
  await pressControl(page, 'dev-toolbar-toggle');
  // Playwright refuses to click a covered control, so these steps also check the layout.
  await startSession(page);
  await pressControl(page, 'dev-scene-reading');
  await expect(getElement('dev-notification')).toContainText('Focused');
  await expect(getElement('dev-wake-state')).toContainText('screen');

  await pressControl(page, 'dev-scene-too_dark');
  await expect(getElement('picture-issue')).toContainText('Too dark');
  await pressControl(page, 'dev-scene-too_far');
  await expect(getElement('picture-issue')).toContainText('Too far');
  await pressControl(page, 'dev-scene-camera_lost');
  await expectStatus(page, 'Camera unavailable');
  await pressControl(page, 'dev-scene-reading');
  await expectStatus(page, 'Focused');

  await pressControl(page, 'dev-low-storage');
  await expect(getElement('low-storage-notice')).toBeVisible();
  await pressControl(page, 'dev-low-storage');

  await pressControl(page, 'tone-toggle');
  await pressControl(page, 'confirm-dialog-button');
  await expect(getElement('dev-tone-state')).toHaveText('playing');

  await pressControl(page, 'dev-failing-saves');
  await pressControl(page, 'dev-notification-pause');
  await expectStatus(page, 'Paused');
  await expect(getElement('save-failed-notice')).toBeVisible();
  await expect(getElement('dev-tone-state')).toHaveText('stopped');
  await expect(getElement('dev-camera-state')).toHaveText('released');

  await pressControl(page, 'dev-failing-saves');
  await finishSession(page);
  await expect(getElement('dev-notification')).toHaveText('None');
  await expect(getElement('dev-wake-state')).toHaveText('none');
});

test('the ringer needs policy access for silent, and keeps it over a reload', async ({ page }) => {
  const summary = page.getByTestId('dev-toolbar-toggle');
  await pressControl(page, 'open-settings-button');
  await pressControl(page, 'sound-mode-row');
  await pressControl(page, 'option-silent');
  await pressControl(page, 'open-policy-access-button');
  await expect(summary).toContainText('ringer: sound');

  await pressControl(page, 'dev-policy-allow');
  await expect(summary).toContainText('ringer: silent');

  await pressToolbarControl(page, 'dev-ringer-vibrate');
  await expect(summary).toContainText('ringer: vibrate');
  await page.reload();
  await expect(summary).toContainText('ringer: silent');
});

test('the sample history has playable clips, an interrupted session and a missing file', async ({
  page,
}) => {
  const sessionRows = getVisibleByTestId(page, 'session-row');
  await loadSampleHistory(page);
  await expect(sessionRows.nth(1)).toContainText('Interrupted');
  const sessions = await readStoredSessions(page);
  expect(sessions).toHaveLength(SAMPLE_SESSIONS.length);

  await sessionRows.nth(2).click();
  await openClip(page, 0);
  await expect(getVisibleByTestId(page, 'clip-missing')).toContainText('Video file missing');
  await page.goBack();
  await page.goBack();

  await sessionRows.first().click();
  await openClip(page, 0);
  await expectClipPlays(page, sessions[0]!.clips[0]!);
  await pressToolbarControl(page, 'dev-verification-failed');
  await pressControl(page, 'share-clip-button');
  await expect(page.getByText('nothing was shared')).toBeVisible();
  await expect(page.getByTestId('dev-share-sheet')).toBeHidden();
  await pressToolbarControl(page, 'dev-verification-verified');
  await pressControl(page, 'share-clip-button');
  await expect(page.getByTestId('dev-share-sheet')).toBeVisible();
});
