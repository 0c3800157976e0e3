import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { listTrackTypes, openClip } from '../../tools/clipSteps';
import { expectRecording, waitForTimerAdvance } from '../../tools/sessionSteps';
import { prepareSharing } from '../../tools/sharingSteps';
import { readLatestSession } from '../../tools/storedData';
import { finishSession, launchApp, pressControl, startSession } from '../../tools/studySteps';
import { expect } from '../support/fixtures';
import { productionTest as test } from '../support/webcamFixtures';

test('acceptance check 9: a clip is shared only after verification passes', async ({
  page,
  webcam,
}) => {
  await launchApp(page);
  await startSession(page);
  await webcam.showScene('eyes_closed');
  await expectRecording(page, true);
  await waitForTimerAdvance(page, 2);
  await finishSession(page);
  await openClip(page, 0);

  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  const { addAuthenticator } = await prepareSharing(page);

  await test.step('no lock', async () => {
    await pressControl(page, 'share-clip-button');
    await expect(page.getByText('first set a screen lock')).toBeVisible();
    expect(downloads).toHaveLength(0);
  });

  const setUserVerified = await addAuthenticator();
  // Checks 1 and 2 register a passkey, 3 and 4 use it, and 5 registers again after the failure.
  for (const isUserVerified of [false, true, true, false, true]) {
    await test.step(`verification ${isUserVerified ? 'passes' : 'fails'}`, async () => {
      const expectedCount = downloads.length + Number(isUserVerified);
      await setUserVerified(isUserVerified);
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
