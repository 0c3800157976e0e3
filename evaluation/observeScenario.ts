import { chromium, expect, type Page } from '@playwright/test';
import { delay, minBy } from 'es-toolkit';
import pTimeout from 'p-timeout';

import type { Clip } from '../src/domain/records';
import { getChromiumPath, getFakeWebcamArguments, PHONE_VIEWPORT } from '../tools/chromium';
import { expectClipPlays, openClip } from '../tools/clipSteps';
import { listExternalUrls, recordRequestUrls } from '../tools/requestLog';
import { readLatestSession } from '../tools/storedData';
import {
  beginSession,
  calibratePosture,
  finishSession,
  getVisibleByTestId,
  launchApp,
  openSetup,
  pressControl,
} from '../tools/studySteps';
import type { Scenario } from './scenarios';
import type { Observation, RecordedClip } from './scoring';
import { readTimecode } from './timecode';

const SAMPLE_INTERVAL_MS = 200;
/** Finish is pressed this long before the end, because the fake webcam loops. */
const FINISH_MARGIN_MS = 1_000;
/** Time allowed for a scenario beyond the duration of its video. */
const OVERHEAD_TIMEOUT_MS = 180_000;

interface ScreenSample {
  videoMs: number;
  epochMs: number;
  issue: string | null;
}

async function sampleScreen(page: Page): Promise<ScreenSample> {
  const timecode = await readTimecode(getVisibleByTestId(page, 'webcam-preview'));
  const [noticeText] = await getVisibleByTestId(page, 'picture-issue').allInnerTexts();
  // The title is the first line with a letter; the icon is a private-use character.
  return { ...timecode, issue: noticeText?.match(/\p{L}.*/u)?.[0] ?? null };
}

async function sampleScreenUntil(page: Page, endMs: number): Promise<ScreenSample[]> {
  const samples: ScreenSample[] = [];
  let videoMs = 0;
  while (videoMs < endMs) {
    await delay(SAMPLE_INTERVAL_MS);
    const sample = await sampleScreen(page);
    if (sample.videoMs < videoMs) {
      throw new Error(
        `The video restarted at ${videoMs} ms: it is shorter than durationMs, or the camera was reopened.`,
      );
    }
    samples.push(sample);
    videoMs = sample.videoMs;
  }
  return samples;
}

/** Converts a wall-clock time with the nearest sample, since playback can drift from the clock. */
function getVideoPositionMs(isoTime: string, samples: ScreenSample[]): number {
  const epochMs = Date.parse(isoTime);
  const nearestSample = minBy(samples, (sample) => Math.abs(sample.epochMs - epochMs))!;
  return nearestSample.videoMs + epochMs - nearestSample.epochMs;
}

/** In Summary. Throws unless each clip is listed, plays, scrubs and has no audio track. */
async function inspectClips(page: Page, clips: Clip[]): Promise<RecordedClip[]> {
  await getVisibleByTestId(page, 'session-totals').waitFor();
  const clipRows = getVisibleByTestId(page, /^clip-row-/);
  await expect(clipRows).toHaveCount(clips.length);

  const recordedClips: RecordedClip[] = [];
  for (const [clipIndex, clip] of clips.entries()) {
    await expect(clipRows.nth(clipIndex)).toHaveAttribute('data-testid', `clip-row-${clip.reason}`);
    await openClip(page, clipIndex);
    await expectClipPlays(page, clip);
    const video = getVisibleByTestId(page, 'clip-video').locator('video');
    await video.evaluate((element: HTMLVideoElement) => (element.currentTime = 0));
    const { videoMs: startMs } = await readTimecode(video);
    recordedClips.push({ reason: clip.reason, startMs, endMs: startMs + clip.durationMs });
    await page.goBack();
  }
  return recordedClips;
}

async function observeSession(
  page: Page,
  appUrl: string,
  scenario: Scenario,
): Promise<Observation> {
  const requestUrls = recordRequestUrls(page.context());

  // The first visit to Setup loads the model. Reopening the camera restarts the video, so a slow
  // load does not use up the footage that is meant for calibration.
  await launchApp(page, appUrl);
  await openSetup(page);
  await pressControl(page, 'back-button');
  await page.getByTestId('webcam-preview').waitFor({ state: 'detached' });
  await openSetup(page);
  await calibratePosture(page);
  const setupSample = await sampleScreen(page);

  await beginSession(page);
  const sessionSamples = await sampleScreenUntil(page, scenario.durationMs - FINISH_MARGIN_MS);
  await finishSession(page);

  await page.reload();
  const { startedAt, endedAt, clips, ...totals } = await readLatestSession(page);
  if (!endedAt) throw new Error('The finished session is stored without endedAt.');
  const samples = [setupSample, ...sessionSamples];
  return {
    sessionStartMs: getVideoPositionMs(startedAt, samples),
    sessionEndMs: getVideoPositionMs(endedAt, samples),
    totals,
    clips: await inspectClips(page, clips),
    setupIssue: setupSample.issue,
    sessionIssues: sessionSamples,
    externalUrls: listExternalUrls(requestUrls, appUrl),
  };
}

/** Runs one session in a new Chromium profile, with `y4mPath` as the webcam. */
export async function observeScenario(
  scenario: Scenario,
  y4mPath: string,
  appUrl: string,
): Promise<Observation> {
  const browser = await chromium.launch({
    executablePath: getChromiumPath(),
    args: getFakeWebcamArguments(y4mPath),
  });
  try {
    const page = await browser.newPage({
      viewport: PHONE_VIEWPORT,
      locale: 'en-US',
      reducedMotion: 'reduce',
    });
    return await pTimeout(observeSession(page, appUrl, scenario), {
      milliseconds: scenario.durationMs + OVERHEAD_TIMEOUT_MS,
    });
  } finally {
    await browser.close();
  }
}
