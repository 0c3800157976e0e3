import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import { adapterTest as test } from './adapterFixtures';

// Chromium updates an origin's usage with a delay, so each failing write exceeds the whole quota.

/** Returns a function that removes the limit. */
async function limitQuota(page: Page, quotaSize: number) {
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => devtools.send('Storage.overrideQuotaForOrigin', { origin });
}

function readFreeBytes(page: Page) {
  return page.evaluate(() => window.adapters.clipStorage.getFreeBytes());
}

function listPaddingKeys(page: Page) {
  return page.evaluate(async () =>
    (await window.adapters.database.connect()).getAllKeys('padding'),
  );
}

test('a chunk over the quota ends and keeps the clip, and frees the reserve', async ({ page }) => {
  const quotaBytes = 50_000_000;
  await limitQuota(page, quotaBytes);
  expect(await readFreeBytes(page)).toBeNull();
  await expect.poll(() => listPaddingKeys(page)).toEqual(['reserve']);

  const { fileInfo, usedBytes, chunkCount } = await page.evaluate(async (oversizedBytes) => {
    const { clipFileStore, clipStorage, openRecorder } = window.adapters;
    const { appendChunk } = clipFileStore;
    let appendCount = 0;
    clipFileStore.appendChunk = (filePath, chunk) =>
      appendChunk(
        filePath,
        ++appendCount === 3 ? new Blob([new ArrayBuffer(oversizedBytes)]) : chunk,
      );

    const { recorder } = await openRecorder();
    return {
      fileInfo: await recorder.start('session/clip', 60_000).finished,
      usedBytes: await clipStorage.getUsedBytes(),
      chunkCount: appendCount,
    };
  }, quotaBytes + 1);

  expect(chunkCount).toBe(3);
  expect(fileInfo.durationMs).toBeGreaterThan(0);
  expect(fileInfo.sizeBytes).toBe(usedBytes);
  await expect.poll(() => listPaddingKeys(page)).toEqual([]);
  expect(await readFreeBytes(page)).toBe(0);
});

test('a quota without room for a clip is low storage until space returns', async ({ page }) => {
  await page.clock.install();
  const removeLimit = await limitQuota(page, 1_000_000);
  await expect.poll(() => readFreeBytes(page)).toBe(0);

  await removeLimit();
  await expect
    .poll(() => page.clock.fastForward('01:00').then(() => readFreeBytes(page)))
    .toBeNull();
});
