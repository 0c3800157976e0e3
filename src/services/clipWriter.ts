import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { PendingClip } from '../domain/records';
import { MAX_CLIP_DURATION_MS } from '../domain/thresholds';
import type { ClipRecording } from '../ports/camera';
import type { AppPlatform } from '../ports/platform';
import type { ClipFileInfo } from '../ports/storage';
import { createErrorLogger } from './errorLogger';

/** Applies separately to the pending record, the first frame and the completion of the file. */
export const RECORDER_TIMEOUT_MS = 5_000;

export interface ClipWriterListener {
  /** Stores the record. Recording starts only if this resolves. */
  onPending(clip: PendingClip): Promise<void>;
  onStarted(): void;
  /** The recording ended or failed before `stopClip`. */
  onEndedEarly(): void;
  /** The trigger has produced no clip, although a slow recorder may still complete one. */
  onFailed(): void;
  /** `fileInfo` is null when there is no playable file. May follow `waitUntilIdle`. */
  onFileClosed(clip: PendingClip, fileInfo: ClipFileInfo | null): void;
}

export interface ClipWriter {
  /** Resolves when the recorder no longer needs the camera. Never rejects. */
  startClip(clip: PendingClip): Promise<void>;
  stopClip(): void;
  waitUntilIdle(): Promise<void>;
}

/** Runs one recording at a time on a recorder that may be slow, fail or never settle. */
export function createClipWriter(
  { clipRecorder, clipStorage, timers }: AppPlatform,
  listener: ClipWriterListener,
): ClipWriter {
  const runExclusive = pLimit(1);
  let stopController: AbortController | undefined;

  function applyTimeout<T>(stepName: string, promise: Promise<T>): Promise<T> {
    const message = `${stepName} did not settle within ${RECORDER_TIMEOUT_MS} ms.`;
    return pTimeout(promise, { milliseconds: RECORDER_TIMEOUT_MS, message, customTimers: timers });
  }

  /** Rejects when the file cannot be probed; its record then stays pending for launch recovery. */
  async function waitForFile(clip: PendingClip, recording: ClipRecording): Promise<void> {
    const fileInfo = await recording.finished.catch((error: unknown) => {
      createErrorLogger(`Recording of "${clip.filePath}"`)(error);
      return clipStorage.probeClip(clip.filePath);
    });
    listener.onFileClosed(clip, fileInfo);
    if (!fileInfo) throw new Error(`File "${clip.filePath}" is missing or unplayable.`);
  }

  async function recordClip(clip: PendingClip, stopSignal: AbortSignal): Promise<void> {
    if (stopSignal.aborted) return listener.onFailed();
    await applyTimeout('onPending', listener.onPending(clip));
    if (stopSignal.aborted) {
      listener.onFileClosed(clip, null);
      return listener.onFailed();
    }

    const recording = clipRecorder.start(clip.filePath, MAX_CLIP_DURATION_MS);
    const fileClosed = waitForFile(clip, recording);
    const stopRequested = new Promise((resolve) => stopSignal.addEventListener('abort', resolve));
    const ended = Promise.race([fileClosed, stopRequested]).then(() => false);
    try {
      const hasStarted = await applyTimeout(
        'recording.started',
        Promise.race([ended, recording.started.then(() => true)]),
      );
      if (hasStarted) listener.onStarted();
      await ended;
    } finally {
      recording.stop();
      if (!stopSignal.aborted) endClipEarly();
      await applyTimeout('recording.finished', fileClosed);
    }
  }

  function stopClip(): void {
    stopController?.abort();
  }

  function endClipEarly(): void {
    stopClip();
    listener.onEndedEarly();
  }

  return {
    startClip(clip) {
      stopController = new AbortController();
      const { signal } = stopController;
      return runExclusive(recordClip, clip, signal).catch((error: unknown) => {
        createErrorLogger(`recordClip("${clip.filePath}")`)(error);
        if (!signal.aborted) endClipEarly();
        listener.onFailed();
      });
    },
    stopClip,
    waitUntilIdle: () => runExclusive(() => undefined),
  };
}
