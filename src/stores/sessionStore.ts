import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PictureIssue } from '../domain/frame';
import type { CameraFacing, ClipReason, FocusStatus, Totals } from '../domain/records';

export interface LiveSession {
  id: string;
  /** `finished` lasts until the final record is saved and the open clip is finalised. */
  phase: 'running' | 'paused' | 'finished';
  camera: CameraFacing;
  status: FocusStatus;
  /** Set while `status` is `unfocused`. */
  unfocusedCause: Exclude<ClipReason, 'face_absent'> | null;
  pictureIssue: PictureIssue | null;
  /** Replaced when the timer reaches a new second or another field changes. */
  totals: Totals;
  isRecording: boolean;
  isStorageLow: boolean;
  /** The latest save failed. It is retried automatically. */
  hasSaveFailed: boolean;
  /** The latest trigger produced no clip. Cleared when a later recording starts. */
  hasRecordingFailed: boolean;
}

export interface SessionStoreState {
  session: LiveSession | null;
  /** The session that finished last. Set in the update that clears `session`; cleared by Begin. */
  finishedSessionId: string | null;
}

export type SessionStore = StoreApi<SessionStoreState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionStoreState>(() => ({ session: null, finishedSessionId: null }));
}
