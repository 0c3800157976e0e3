import { sumBy } from 'es-toolkit/math';

import type { Clip, PendingClip, Session } from '../../src/domain/records';
import { sumBuckets } from '../../src/domain/totals';
import type { AppServices } from '../../src/services/appServices';
import { RECORDER_TIMEOUT_MS } from '../../src/services/clipWriter';
import type { RecordingLogEntry } from '../fakeCamera';
import type { FakePlatform } from '../fakePlatform';

/** A period in which the app could run no code. */
export interface Stall {
  startMs: number;
  endMs: number;
}

/** A deadline that a stall covers or has delayed is due one tick after the stall. */
export function getEffectiveDeadlineMs(deadlineMs: number, stalls: Stall[]): number {
  return stalls.reduce(
    (dueMs, { startMs, endMs }) => (startMs <= dueMs ? Math.max(dueMs, endMs + 1_000) : dueMs),
    deadlineMs,
  );
}

export function assertRecordings(recordings: RecordingLogEntry[], stalls: Stall[], nowMs: number) {
  recordings.forEach(({ requestedAtMs, stopRequestedAtMs, closedAtMs }, index) => {
    expect(stopRequestedAtMs ?? closedAtMs ?? nowMs).toBeLessThanOrEqual(
      getEffectiveDeadlineMs(requestedAtMs + 60_000, stalls),
    );
    // A recorder that ignores its stop is abandoned after the timeout.
    const abandonedAtMs = (stopRequestedAtMs ?? Infinity) + RECORDER_TIMEOUT_MS;
    expect(recordings[index + 1]?.requestedAtMs ?? Infinity).toBeGreaterThanOrEqual(
      Math.min(closedAtMs ?? Infinity, abandonedAtMs),
    );
  });
}

export function assertNoOpenRecording({ clipRecorder }: FakePlatform) {
  expect(clipRecorder.recordings.filter((entry) => entry.stopRequestedAtMs === null)).toEqual([]);
}

export function assertPlayableFilesKept({ clipRecorder, clipStorage }: FakePlatform) {
  const lostRecordings = clipRecorder.recordings.filter(
    ({ hasPlayableFile, filePath }) => hasPlayableFile && !clipStorage.files.has(filePath),
  );
  expect(lostRecordings).toEqual([]);
}

export function assertNothingRunning(app: AppServices, fakes: FakePlatform) {
  assertNoOpenRecording(fakes);
  expect({
    session: app.session.store.getState().session,
    timerCount: jest.getTimerCount(),
    cameraFacing: fakes.faceAnalyzer.facing,
    notification: fakes.sessionNotifier.notification,
    isLockHeld: fakes.sessionLock.isHeld,
    isTonePlaying: fakes.tonePlayer.isPlaying,
    keepCpuAwake: fakes.wakeLocks.wakeState?.keepCpuAwake,
  }).toEqual({
    session: null,
    timerCount: 0,
    cameraFacing: null,
    notification: null,
    isLockHeld: false,
    isTonePlaying: false,
    keepCpuAwake: false,
  });
}

export interface StorageSnapshot {
  sessions: Session[];
  savedClips: Clip[];
  playableFilePaths: string[];
}

/** Reads the stored values without the repositories under test. */
export function takeStorageSnapshot({ keyValueStore, clipStorage }: FakePlatform): StorageSnapshot {
  const readRecords = <T>(prefix: string): T[] =>
    [...keyValueStore.values].flatMap(([key, text]) =>
      key.startsWith(prefix) ? JSON.parse(text).data : [],
    );
  return {
    sessions: readRecords<Session>('session/'),
    savedClips: readRecords<Clip | PendingClip>('clips/').filter((clip) => clip.state === 'saved'),
    playableFilePaths: [...clipStorage.files]
      .flatMap(([path, file]) => (file.durationMs ? path : []))
      .sort(),
  };
}

/** Checks a relaunched app against the storage as it was when the previous process ended. */
export async function assertRecovered(
  app: AppServices,
  fakes: FakePlatform,
  snapshot: StorageSnapshot,
) {
  const listedClips: Clip[] = [];
  for (const { status, endedAt: _endedAt, ...expectedFields } of snapshot.sessions) {
    const { session, timeline, clips } = (await app.library.getSessionDetail(expectedFields.id))!;
    expect(session).toEqual({
      ...expectedFields,
      status: status === 'finished' ? 'finished' : 'interrupted',
      endedAt: expect.any(String),
    });
    expect([sumBuckets(session), sumBy(timeline, sumBuckets)]).toEqual([
      session.totalMs,
      session.totalMs,
    ]);
    listedClips.push(...clips);
  }
  expect(listedClips).toEqual(expect.arrayContaining(snapshot.savedClips));
  expect(listedClips.map((clip) => clip.filePath).sort()).toEqual(snapshot.playableFilePaths);
  expect([...fakes.clipStorage.files.keys()].sort()).toEqual(snapshot.playableFilePaths);
}
