import type { ComponentType } from 'react';

import type { AnalyzedFrame } from '../domain/frame';
import type { CameraFacing } from '../domain/records';
import type { ClipFileInfo } from './storage';

/** `unavailable` covers a camera that is busy, interrupted, unplugged or delivers no frames. */
export type CameraFailure = 'permission_denied' | 'not_found' | 'unavailable' | 'model_failed';

export interface FaceAnalyzerListener {
  /** About 5 calls a second, each for a new camera frame. A call clears any earlier failure. */
  onFrame(frame: AnalyzedFrame): void;
  onFailure(failure: CameraFailure): void;
}

/**
 * Owns the camera. The caller detects frame timeouts and retries with `stop` and `start`. It does
 * not await one call before making the next, so an adapter applies them in call order.
 */
export interface FaceAnalyzer {
  /** Shows the system prompt if one is due. The following `start` reports a refusal. */
  requestPermission(): Promise<void>;
  /**
   * Opens the camera and loads the model. Resolves when frames are due or a failure has been
   * reported. A rejection counts as `unavailable`.
   */
  start(facing: CameraFacing, listener: FaceAnalyzerListener): Promise<void>;
  /** Releases the camera, including one that a pending `start` is still opening. */
  stop(): Promise<void>;
}

/** Fills its parent with the analyzer's live picture. Mount one at a time. */
export type CameraPreview = ComponentType;

export interface ClipRecording {
  /** Resolves at the first recorded frame. Never rejects; stays pending if there is none. */
  started: Promise<void>;
  /**
   * Resolves when the file is complete. Rejects on any failure, after which a partial file may
   * exist. May stay pending; the caller applies the timeouts.
   */
  finished: Promise<ClipFileInfo>;
  /** Idempotent, and valid before `started`: a recording that starts late is stopped at once. */
  stop(): void;
}

/** Records the analyzer's camera without an audio track, sound or vibration. */
export interface ClipRecorder {
  /** Returns the extension of the files that `start` writes, without the dot. */
  getFileExtension(): string;
  /** `filePath` is relative to the clip directory of `ClipStorage`. */
  start(filePath: string, maxDurationMs: number): ClipRecording;
}
