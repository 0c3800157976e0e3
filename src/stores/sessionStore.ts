import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { UnfocusedCause } from '../domain/detection';
import type { PictureIssue } from '../domain/frame';
import type { Buckets, CameraFacing, FocusStatus, Totals } from '../domain/records';
import type { SessionPhase } from '../domain/session';

export interface LiveSession {
  id: string;
  /** `finished` lasts until the final record is saved and the open clip is finalised. */
  phase: SessionPhase;
  camera: CameraFacing;
  status: FocusStatus;
  /** Set while `status` is `unfocused`. */
  unfocusedCause: UnfocusedCause | null;
  pictureIssue: PictureIssue | null;
  /** Replaced when the timer reaches a new second or another field changes. */
  totals: Totals;
  /** The buckets in whole seconds, which sum to the timer. */
  counters: Buckets;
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

export function isSessionRunning({ session }: SessionStoreState): boolean {
  return session?.phase === 'running';
}

/** Skips an update that would display the same, so a steady session renders once a second. */
export function publishSession(store: SessionStore, session: LiveSession): void {
  const previous = store.getState().session;
  if (previous && shallow(previous, { ...session, totals: previous.totals })) return;
  store.setState({ session, finishedSessionId: null });
}
