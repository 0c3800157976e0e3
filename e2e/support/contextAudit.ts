import { expect, type BrowserContext, type Page } from '@playwright/test';

import { listExternalUrls, recordRequestUrls } from '../../tools/requestLog';

declare global {
  interface Window {
    capturedTracks: MediaStreamTrack[];
    wakeLockSentinels: WakeLockSentinel[];
    reportSoundUse(description: string): void;
  }
}

/** What the pages and workers of a browser context have done. */
export interface ContextAudit {
  requestUrls: string[];
  /** Console warnings and errors, and uncaught exceptions. */
  consoleProblems: string[];
  /** Requests for a microphone, and calls that could make a sound or a vibration. */
  soundUses: string[];
  /** A test that provokes a failure adds the messages that it expects. */
  expectedProblems: RegExp[];
}

/** Runs in the page, before the app. Every observed call still reaches the browser. */
function observeDeviceCalls() {
  window.capturedTracks = [];
  window.wakeLockSentinels = [];
  if (!isSecureContext) return;

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (constraints?.audio) window.reportSoundUse('getUserMedia with audio');
    const stream = await getUserMedia(constraints);
    window.capturedTracks.push(...stream.getTracks());
    return stream;
  };

  const requestWakeLock = navigator.wakeLock.request.bind(navigator.wakeLock);
  navigator.wakeLock.request = async (type) => {
    const sentinel = await requestWakeLock(type);
    window.wakeLockSentinels.push(sentinel);
    return sentinel;
  };

  function observeFunction<T extends CallableFunction>(name: string, original: T) {
    return new Proxy(original, {
      apply(...callArguments) {
        window.reportSoundUse(name);
        return Reflect.apply(...callArguments);
      },
    });
  }
  navigator.vibrate = observeFunction('vibrate', navigator.vibrate);
  AudioNode.prototype.connect = observeFunction('Web Audio', AudioNode.prototype.connect);
  Audio.prototype.play = observeFunction('audio element', Audio.prototype.play);
}

export async function startAudit(context: BrowserContext): Promise<ContextAudit> {
  const audit: ContextAudit = {
    requestUrls: recordRequestUrls(context),
    consoleProblems: [],
    soundUses: [],
    expectedProblems: [],
  };
  context.on('weberror', (webError) => audit.consoleProblems.push(String(webError.error())));
  context.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) audit.consoleProblems.push(message.text());
  });
  await context.exposeFunction('reportSoundUse', (name: string) => audit.soundUses.push(name));
  await context.addInitScript(observeDeviceCalls);
  return audit;
}

export function expectCleanAudit(audit: ContextAudit, appUrl: string): void {
  expect({
    externalUrls: listExternalUrls(audit.requestUrls, appUrl),
    soundUses: audit.soundUses,
    consoleProblems: audit.consoleProblems.filter(
      (problem) => !audit.expectedProblems.some((pattern) => pattern.test(problem)),
    ),
  }).toEqual({ externalUrls: [], soundUses: [], consoleProblems: [] });
}

/** Waits until exactly `trackCount` of the camera tracks that `page` has opened are live. */
export async function expectLiveTrackCount(page: Page, trackCount: number): Promise<void> {
  const countLiveTracks = () =>
    page.evaluate(
      () => window.capturedTracks.filter((track) => track.readyState === 'live').length,
    );
  await expect.poll(countLiveTracks).toBe(trackCount);
}

export async function expectWakeLockCount(page: Page, lockCount: number): Promise<void> {
  const countHeldLocks = () =>
    page.evaluate(() => window.wakeLockSentinels.filter((sentinel) => !sentinel.released).length);
  await expect.poll(countHeldLocks).toBe(lockCount);
}
