import type { Page } from '@playwright/test';

import { expectStatus } from '../../tools/sessionSteps';
import {
  finishSession,
  getVisibleByTestId,
  launchApp,
  openSetup,
  pressControl,
  startSession,
} from '../../tools/studySteps';
import { expectLiveTrackCount } from '../support/contextAudit';
import { expect } from '../support/fixtures';
import { productionTest as test } from '../support/webcamFixtures';

test.beforeEach(({ page }) => launchApp(page));

async function expectSetupFailure(page: Page, message: string) {
  await pressControl(page, 'start-study-button');
  await expect(getVisibleByTestId(page, 'camera-failure')).toContainText(message);
  await expect(getVisibleByTestId(page, 'calibrate-button')).toBeDisabled();
}

async function expectSetupRecovery(page: Page) {
  await expect(getVisibleByTestId(page, 'calibrate-button')).toBeEnabled();
  await expect(getVisibleByTestId(page, 'camera-failure')).toBeHidden();
}

test('a refused camera is explained, and works once it is allowed', async ({ page, context }) => {
  await context.clearPermissions();
  await expectSetupFailure(page, 'Camera access is off');

  await context.grantPermissions(['camera']);
  await pressControl(page, 'retry-camera-button');
  await expectSetupRecovery(page);
});

test('a missing camera is explained, and is found once it is connected', async ({ page }) => {
  // Chromium's fake device cannot be unplugged, so this reproduces its error for no device.
  const connectCamera = await page.evaluateHandle(() => {
    const { getUserMedia } = navigator.mediaDevices;
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
    return () => void (navigator.mediaDevices.getUserMedia = getUserMedia);
  });
  await expectSetupFailure(page, 'No camera found');

  await connectCamera.evaluate((connect) => connect());
  await expectSetupRecovery(page);
});

test('a model that fails to load is explained, and loads on a retry', async ({
  page,
  context,
  audit,
}) => {
  audit.expectedProblems.push(/Face analysis failed/, /ERR_FAILED/);
  await context.route(/face_mesh/, (route) => route.abort());
  await expectSetupFailure(page, 'Face analysis did not start');

  await context.unrouteAll();
  await pressControl(page, 'retry-camera-button');
  await expectSetupRecovery(page);
});

test('the camera is released on leaving Setup, on pause and on finish', async ({ page, audit }) => {
  await test.step('Home loads neither the face model nor the remuxer', () => {
    expect(audit.requestUrls).not.toContainEqual(expect.stringMatching(/face_?mesh|remux/i));
  });

  await openSetup(page);
  await expectLiveTrackCount(page, 1);
  await pressControl(page, 'back-button');
  await expectLiveTrackCount(page, 0);

  await startSession(page);
  await expectLiveTrackCount(page, 1);
  await pressControl(page, 'pause-session-button');
  await expectLiveTrackCount(page, 0);

  await pressControl(page, 'resume-session-button');
  await expectStatus(page, 'Focused');
  await expectLiveTrackCount(page, 1);
  await finishSession(page);
  await expectLiveTrackCount(page, 0);
});
