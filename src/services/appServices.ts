import type { StoreApi } from 'zustand/vanilla';

import type {
  Baseline,
  CameraFacing,
  Clip,
  Session,
  Settings,
  TimelineEntry,
} from '../domain/records';
import type { VerificationResult } from '../ports/device';
import type { ClipSource } from '../ports/storage';
import type { CalibrationStore } from '../stores/calibrationStore';
import type { CameraStore } from '../stores/cameraStore';
import type { SessionStore } from '../stores/sessionStore';

/** What screens use: they read the stores and call the commands. */
export interface AppServices {
  camera: CameraService;
  calibration: CalibrationService;
  session: SessionController;
  library: LibraryService;
  settings: SettingsService;
  soundMode: SoundModeService;
  tone: ToneService;
  sharing: SharingService;
}

export interface CameraService {
  store: CameraStore;
  /** Restarts a failed camera now, and asks for permission again where the system allows it. */
  retryCamera(): void;
}

export interface CalibrationService {
  store: CalibrationStore;
  /** The returned function releases the camera and resets the store. */
  openCamera(facing: CameraFacing): () => void;
  /** Samples 3 s of frames. */
  startCalibration(): void;
}

export type BeginResult = 'started' | 'already_running' | 'running_elsewhere';

/** A command that does not apply to the current phase, such as a double tap, has no effect. */
export interface SessionController {
  store: SessionStore;
  /** Call while Setup still holds the camera, so that the stream stays open. */
  beginSession(camera: CameraFacing, baseline: Baseline): Promise<BeginResult>;
  pauseSession(): void;
  resumeSession(): void;
  /** Replaces the camera and baseline of a paused session. */
  recalibrateSession(camera: CameraFacing, baseline: Baseline): void;
  /** Completion is reported through `finishedSessionId` in the store. */
  finishSession(): void;
}

export interface SessionPage {
  /** Newest first. Includes a running or paused session, also one of another browser tab. */
  sessions: Session[];
  /** Pass to `listSessions` for the next page; null on the last page. */
  nextCursor: string | null;
}

export interface SessionDetail {
  session: Session;
  /** In session order. The entries sum to the session's buckets. */
  timeline: TimelineEntry[];
  /** In time order. */
  clips: Clip[];
}

/** Stored sessions and clips. Every promise rejects when storage fails. */
export interface LibraryService {
  /** `revision` increases when earlier results are outdated, except for the periodic save. */
  store: StoreApi<{ revision: number }>;
  listSessions(limit: number, cursor?: string | null): Promise<SessionPage>;
  /** Returns null for a deleted, unknown or unreadable session. */
  getSessionDetail(sessionId: string): Promise<SessionDetail | null>;
  /** Returns the focused time between the previous and the next local midnight. */
  getTodayFocusedMs(): Promise<number>;
  getUsedBytes(): Promise<number>;
  /** Returns null when the video file is missing. */
  openClip(clip: Clip): Promise<ClipSource | null>;
  deleteClip(clip: Clip): Promise<void>;
  /** Deletes the records and clip files. Rejects for a running or paused session. */
  deleteSession(sessionId: string): Promise<void>;
  /** Deletes every file but one that is being recorded. `fraction` runs from 0 to 1. */
  deleteAllClips(onProgress: (fraction: number) => void): Promise<void>;
}

export interface SettingsService {
  store: StoreApi<Settings>;
  /** Applies `changes` at once. Rejects if they cannot be saved; the next update saves them too. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

/** `needs_policy_access`: silent was not attempted. `rejected`: the system refused the change. */
export type SoundModeRefusal = 'needs_policy_access' | 'rejected';

/** Applies the sound mode by itself: when the app opens or returns, on start and resume, and when it is chosen. */
export interface SoundModeService {
  store: StoreApi<{ refusal: SoundModeRefusal | null }>;
  dismissRefusal(): void;
}

export interface ToneState {
  isSupported: boolean;
  isPlaying: boolean;
  /** The latest `startTone` failed. */
  hasFailed: boolean;
}

/** Stops the tone by itself after 60 s, on pause, on finish and when the app leaves the view. */
export interface ToneService {
  store: StoreApi<ToneState>;
  /** Has no effect unless the session is running and the speaker supports the tone. */
  startTone(): void;
  stopTone(): void;
}

export type ShareResult = 'opened' | Exclude<VerificationResult, 'verified'>;

export interface SharingService {
  /** Opens the share sheet only after verification. Rejects when sharing fails. */
  shareClip(clip: Clip, promptMessage: string): Promise<ShareResult>;
}
