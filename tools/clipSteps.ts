import { expect, type Locator, type Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

import type { Clip } from '../src/domain/records';
import { getVisibleByTestId } from './studySteps';

/** A player may leave out the duration of the last frame. */
const DURATION_TOLERANCE_MS = 250;
const PLAYBACK_TIMEOUT_MS = 30_000;
const HAVE_ENOUGH_DATA = 4;

async function readVideoFile(video: Locator): Promise<Buffer> {
  const dataUrl = await video.evaluate(async ({ currentSrc }: HTMLVideoElement) => {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(currentSrc)).blob());
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    return reader.result as string;
  });
  return Buffer.from(await (await fetch(dataUrl)).arrayBuffer());
}

/** Returns the type of each track in a video file: `['video']` for a silent clip. */
export async function listTrackTypes(file: Buffer): Promise<string[]> {
  const input = new Input({ source: new BufferSource(file), formats: ALL_FORMATS });
  return (await input.getTracks()).map((track) => track.type);
}

/** Asserts that the paused video decodes a frame at `fraction` of its duration. */
async function expectSeekSucceeds(video: Locator, fraction: number): Promise<void> {
  const reachedFraction = await video.evaluate(async (element: HTMLVideoElement, target) => {
    element.pause();
    element.currentTime = element.duration * target;
    await new Promise((resolve, reject) => {
      element.addEventListener('seeked', resolve);
      element.addEventListener('error', () => reject(new Error(element.error?.message)));
    });
    return element.currentTime / element.duration;
  }, fraction);
  expect(reachedFraction).toBeCloseTo(fraction, 1);
}

/**
 * In Clip Player. Asserts that the file has no audio track, matches the record `clip`, scrubs in
 * both directions and plays to its end.
 */
export async function expectClipPlays(page: Page, clip: Clip): Promise<void> {
  const video = page.locator('video[src^="blob:"]').filter({ visible: true });
  await expect(video).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA, {
    timeout: PLAYBACK_TIMEOUT_MS,
  });

  const file = await readVideoFile(video);
  expect(await listTrackTypes(file)).toEqual(['video']);
  expect(file.byteLength).toBe(clip.sizeBytes);
  const durationMs = await video.evaluate(({ duration }: HTMLVideoElement) => duration * 1000);
  expect(Math.abs(durationMs - clip.durationMs)).toBeLessThan(DURATION_TOLERANCE_MS);

  await expectSeekSucceeds(video, 0.8);
  await expectSeekSucceeds(video, 0.1);
  await video.evaluate((element: HTMLVideoElement) => {
    element.playbackRate = 16;
    return element.play();
  });
  await expect(video).toHaveJSProperty('ended', true, { timeout: PLAYBACK_TIMEOUT_MS });
  await expect(video).toHaveJSProperty('error', null);
}

/** In Summary or Session Detail. Opens the clip at `clipIndex`, counted in time order. */
export async function openClip(page: Page, clipIndex: number): Promise<void> {
  await getVisibleByTestId(page, /^clip-row-/)
    .nth(clipIndex)
    .click();
}

/** In Summary or Session Detail. Runs `expectClipPlays` on each listed clip and comes back. */
export async function expectAllClipsPlay(page: Page, clips: Clip[]): Promise<void> {
  await expect(getVisibleByTestId(page, /^clip-row-/)).toHaveCount(clips.length);
  for (const [clipIndex, clip] of clips.entries()) {
    await openClip(page, clipIndex);
    await expectClipPlays(page, clip);
    await page.goBack();
  }
}
