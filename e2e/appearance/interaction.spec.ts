import type { Locator } from '@playwright/test';

import { SAMPLE_SESSIONS } from '../../dev/sampleSessions';
import { openClip } from '../../tools/clipSteps';
import {
  calibratePosture,
  getVisibleByTestId,
  launchApp,
  openSetup,
  pressControl,
} from '../../tools/studySteps';
import { loadSampleHistory } from '../support/devToolbarSteps';
import { expect, test } from '../support/fixtures';

function swipeLeft(row: Locator): Promise<void> {
  return row.dragTo(row, {
    sourcePosition: { x: 280, y: 40 },
    targetPosition: { x: 120, y: 40 },
    steps: 8,
    force: true,
  });
}

test('a swipe asks before deleting, and the video offers no way around verification', async ({
  page,
}) => {
  await launchApp(page);
  await loadSampleHistory(page);
  await pressControl(page, 'open-history-button');
  const rows = getVisibleByTestId(page, 'session-row');
  await expect(rows).toHaveCount(SAMPLE_SESSIONS.length);

  await test.step('swipe the interrupted session, cancel, swipe again and confirm', async () => {
    await swipeLeft(rows.nth(1));
    await pressControl(page, 'cancel-dialog-button');
    await expect(page).toHaveURL('/history');
    await rows.nth(1).getByTestId('interrupted-badge').hover();
    await swipeLeft(rows.nth(1));
    await pressControl(page, 'confirm-dialog-button');
    await expect(rows).toHaveCount(SAMPLE_SESSIONS.length - 1);
    await expect(getVisibleByTestId(page, 'interrupted-badge')).toHaveCount(0);
  });

  await test.step('open a clip', async () => {
    await rows.first().press('Enter');
    await openClip(page, 0);
    const video = page.getByTestId('clip-video').locator('video');
    await expect(video).toHaveAttribute('controlslist', 'nodownload noremoteplayback');
    await expect(video).not.toHaveJSProperty('currentTime', 0);
    const opensContextMenu = await video.evaluate((element) =>
      element.dispatchEvent(new MouseEvent('contextmenu', { cancelable: true })),
    );
    expect(opensContextMenu).toBe(false);
  });
});

test('a double click presses once, and Space operates a switch', async ({ page }) => {
  await launchApp(page);
  await openSetup(page);
  await calibratePosture(page);
  await pressControl(page, 'begin-session-button');

  await page.getByTestId('tone-toggle').press('Space');
  await pressControl(page, 'cancel-dialog-button');

  await page.getByTestId('pause-session-button').dblclick();
  // Home's Settings button is at the position of this button.
  await page.getByTestId('leave-session-button').dblclick({ delay: 50 });
  await expect(getVisibleByTestId(page, 'live-session-status')).toContainText('Paused');
  await expect(page).toHaveURL('/');
});
