import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { listTrackTypes, openClip } from '../../tools/clipSteps';
import { readLatestSession } from '../../tools/storedData';
import { finishSession, launchApp, pressControl, startSession } from '../../tools/studySteps';
import { expect } from '../support/fixtures';
import { expectRecording, waitForTimerAdvance } from '../support/sessionSteps';
import { productionTest as test } from '../support/webcamFixtures';

test('acceptance check 9: a clip is shared only after verification passes', async ({
  page,
  context,
  webcam,
}) => {
  // Chromium has a share sheet on macOS and Windows, which a test cannot operate.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'canShare'));
  await launchApp(page);
  await startSession(page);
  await webcam.showScene('eyes_closed');
  await expectRecording(page, true);
  await waitForTimerAdvance(page, 2);
  await finishSession(page);
  await openClip(page, 0);

  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');

  await test.step('no lock', async () => {
    await pressControl(page, 'share-clip-button');
    await expect(page.getByText('first set a screen lock')).toBeVisible();
    expect(downloads).toHaveLength(0);
  });

  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true },
  });
  // Checks 1 and 2 register a passkey, 3 and 4 use it, and 5 registers again after the failure.
  for (const isUserVerified of [false, true, true, false, true]) {
    await test.step(`verification ${isUserVerified ? 'passes' : 'fails'}`, async () => {
      const expectedCount = downloads.length + Number(isUserVerified);
      await devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
      await pressControl(page, 'share-clip-button');
      await expect(page.getByText('nothing was shared')).toBeVisible({ visible: !isUserVerified });
      await expect.poll(() => downloads.length).toBe(expectedCount);
    });
  }

  const file = await readFile(await downloads[0]!.path());
  expect(downloads).toHaveLength(3);
  expect(downloads[0]!.suggestedFilename()).toMatch(/^hotalumi-.+\.(mp4|webm)$/);
  expect(file.byteLength).toBe((await readLatestSession(page)).clips[0]!.sizeBytes);
  expect(await listTrackTypes(file)).toEqual(['video']);
});
