import pTimeout from 'p-timeout';

import type { PendingClip, Session } from '../domain/records';
import { listTimelineEntries, type Timeline } from '../domain/timeline';
import type { Timers } from '../ports/device';
import type { ClipFileInfo } from '../ports/storage';
import { createErrorLogger } from './errorLogger';
import type { Persistence } from './persistence';

export interface SessionSaver {
  saveSession(session: Session, timeline: Timeline): void;
  /** Not retried. Rejects while the session has no record, since nothing would list the clip. */
  savePendingClip(clip: PendingClip): Promise<void>;
  finalizeClip(clip: PendingClip, fileInfo: ClipFileInfo | null): void;
  retryFailedWrites(): void;
  /** True from a failed write until its retry succeeds. */
  hasFailedWrite(): boolean;
  /** True when the session is saved and each clip is saved or left to launch recovery. */
  isComplete(): boolean;
}

interface Write {
  execute(): Promise<void>;
  failureCount: number;
  /** The attempt in flight. Never rejects. */
  attempt: Promise<void> | null;
}

const SESSION_WRITE_KEY = 'session';
const WRITE_TIMEOUT_MS = 10_000;
/** After this many failures a clip write no longer delays Finish; its record stays pending. */
const MAX_CLIP_FAILURE_COUNT = 3;

/** Holds each write of one session until it succeeds or a newer one replaces it. */
export function createSessionSaver(
  { sessionRepository, clipRepository, incrementRevision }: Persistence,
  timers: Timers,
  onStatusChanged: () => void,
): SessionSaver {
  const unsavedWrites = new Map<string, Write>();
  let storedStatus: Session['status'] | null = null;
  let storedEntryCount = 0;

  function attemptWrite(key: string, write: Write): void {
    write.attempt = pTimeout(write.execute(), {
      milliseconds: WRITE_TIMEOUT_MS,
      customTimers: timers,
    })
      .then(
        () => {
          if (unsavedWrites.get(key) === write) unsavedWrites.delete(key);
        },
        (error: unknown) => {
          const latestWrite = unsavedWrites.get(key) ?? write;
          if (latestWrite.failureCount === 0) createErrorLogger(`Write of "${key}"`)(error);
          latestWrite.failureCount += 1;
          write.attempt = null;
        },
      )
      .then(onStatusChanged);
  }

  function submitWrite(key: string, execute: Write['execute']): void {
    const failureCount = unsavedWrites.get(key)?.failureCount ?? 0;
    const write = { execute, failureCount, attempt: null };
    unsavedWrites.set(key, write);
    attemptWrite(key, write);
  }

  return {
    saveSession(session, timeline) {
      submitWrite(SESSION_WRITE_KEY, async () => {
        const entryCount = timeline.closedEntries.length + (timeline.openEntry ? 1 : 0);
        const isTimelineDue = session.status !== 'running' || entryCount !== storedEntryCount;
        const entries = isTimelineDue ? listTimelineEntries(timeline) : undefined;
        await sessionRepository.saveSession(session, entries);
        storedEntryCount = entryCount;
        if (storedStatus !== session.status) incrementRevision();
        storedStatus = session.status;
      });
    },

    async savePendingClip(clip) {
      if (!storedStatus) await unsavedWrites.get(SESSION_WRITE_KEY)?.attempt;
      if (!storedStatus) throw new Error(`Session "${clip.sessionId}" has no stored record.`);
      await clipRepository.appendClips(clip.sessionId, [clip]);
    },

    finalizeClip(clip, fileInfo) {
      submitWrite(clip.filePath, () =>
        clipRepository.finalizeClip(clip, fileInfo).then(incrementRevision),
      );
    },

    retryFailedWrites() {
      for (const [key, write] of unsavedWrites) {
        if (!write.attempt) attemptWrite(key, write);
      }
    },

    hasFailedWrite: () => [...unsavedWrites.values()].some((write) => write.failureCount > 0),

    isComplete: () =>
      !unsavedWrites.has(SESSION_WRITE_KEY) &&
      [...unsavedWrites.values()].every(
        ({ attempt, failureCount }) => !attempt && failureCount >= MAX_CLIP_FAILURE_COUNT,
      ),
  };
}
