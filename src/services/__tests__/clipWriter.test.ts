import { delay } from 'es-toolkit/promise';

import {
  beginTestSession,
  installFakeTimers,
  killAndRelaunch,
  readNewestDetail,
} from '../../../test/appHarness';
import type { RecorderBehavior } from '../../../test/fakeCamera';
import { ABSENT, EYES_CLOSED, READING } from '../../../test/frames';

installFakeTimers();

/** Begins a session whose first clip is triggered at 3.2 s. */
async function triggerClip(behavior: Partial<RecorderBehavior> = {}) {
  const harness = await beginTestSession();
  const defaultBehavior = harness.platform.clipRecorder.behavior;
  harness.platform.clipRecorder.behavior = { ...defaultBehavior, ...behavior };
  await harness.playCamera(EYES_CLOSED, 3_200);
  harness.platform.clipRecorder.behavior = defaultBehavior;
  return harness;
}

it.each<[string, Partial<RecorderBehavior>]>([
  ['fails at once', { failureDelayMs: 0 }],
  ['never starts', { startDelayMs: Infinity }],
  ['never settles', { startDelayMs: Infinity, stopDelayMs: Infinity }],
  ['leaves an unplayable file', { failureDelayMs: 1_000, isPartialFilePlayable: false }],
])(
  'reports a recorder that %s, keeps timing and records the next trigger',
  async (_description, behavior) => {
    const { platform, playCamera, finishSession, getLiveSession } = await triggerClip(behavior);
    await playCamera(EYES_CLOSED, 11_800);
    expect(getLiveSession()).toMatchObject({ isRecording: false, hasRecordingFailed: true });

    await playCamera(ABSENT, 15_000);
    expect(getLiveSession()).toMatchObject({ isRecording: true, hasRecordingFailed: false });
    const { session, clips } = await finishSession();
    expect(session.totalMs).toBe(30_000);
    expect(clips).toMatchObject([{ reason: 'face_absent' }]);
    expect([...platform.clipStorage.files.keys()]).toEqual([clips[0]!.filePath]);
  },
);

it('keeps the playable part of a failed recording', async () => {
  const { playCamera, finishSession } = await triggerClip({ failureDelayMs: 1_500 });
  await playCamera(EYES_CLOSED, 5_000);
  expect((await finishSession()).clips).toMatchObject([{ durationMs: 1_500 }]);
});

it('holds the camera and the summary until a slow recorder has closed its file', async () => {
  const { platform, finishSession, getLiveSession } = await triggerClip({ stopDelayMs: 2_000 });
  await finishSession();
  expect([getLiveSession()?.phase, platform.faceAnalyzer.facing]).toEqual(['finished', 'front']);
  await jest.advanceTimersByTimeAsync(2_000);
  expect([getLiveSession(), platform.faceAnalyzer.facing]).toEqual([null, null]);
});

it('keeps a clip that completes after the recorder timeout', async () => {
  const { app, finishSession, getLiveSession } = await triggerClip({ stopDelayMs: 20_000 });
  await finishSession();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(getLiveSession()).toBeNull();
  await jest.advanceTimersByTimeAsync(15_000);
  expect((await readNewestDetail(app)).clips).toHaveLength(1);
});

it('deletes a late clip of a session that was deleted in the meantime', async () => {
  const { app, platform, finishSession } = await triggerClip({ stopDelayMs: 20_000 });
  const { session } = await finishSession();
  await jest.advanceTimersByTimeAsync(5_000);
  await app.library.deleteSession(session.id);
  await jest.advanceTimersByTimeAsync(15_000);
  expect([platform.clipStorage.files.size, platform.keyValueStore.values.size]).toEqual([0, 0]);
});

it('leaves a file that cannot be probed to launch recovery', async () => {
  const { platform, playCamera, finishSession } = await triggerClip({ failureDelayMs: 1_000 });
  jest
    .spyOn(platform.clipStorage, 'probeClip')
    .mockRejectedValueOnce(new Error('Decoder is busy.'));
  await playCamera(EYES_CLOSED, 2_000);
  expect((await finishSession()).clips).toEqual([]);
  expect((await readNewestDetail(await killAndRelaunch(platform))).clips).toHaveLength(1);
});

it('does not record without a pending record', async () => {
  const { platform, playCamera, getLiveSession } = await beginTestSession();
  platform.keyValueStore.rejectsWrites = true;
  await playCamera(EYES_CLOSED, 5_000);
  expect(platform.clipRecorder.recordings).toEqual([]);
  expect(getLiveSession()?.hasRecordingFailed).toBe(true);
});

it('disk fills: keeps the open clip, starts no other and keeps timing', async () => {
  const { platform, playCamera, finishSession, getLiveSession } = await beginTestSession();
  platform.clipStorage.freeBytes = 201_000_000;
  await playCamera(EYES_CLOSED, 5_000);
  platform.clipStorage.freeBytes = 199_000_000;
  await playCamera(READING, 5_000);
  await playCamera(EYES_CLOSED, 5_000);
  expect(getLiveSession()).toMatchObject({ isStorageLow: true, isRecording: false });
  expect(await finishSession()).toMatchObject({
    session: { totalMs: 15_000 },
    clips: [{ offsetMs: 3_200, durationMs: 2_000 }],
  });
});

it('reports a clip that ended before a slow store had written its pending record', async () => {
  const { platform, playCamera, getLiveSession } = await beginTestSession();
  jest
    .spyOn(platform.keyValueStore, 'getMany')
    .mockImplementationOnce(() => delay(4_000).then(() => [null]));
  await playCamera(EYES_CLOSED, 4_000);
  await playCamera(READING, 4_000);
  expect([platform.clipRecorder.recordings, getLiveSession()?.hasRecordingFailed]).toEqual([
    [],
    true,
  ]);
});

it('finishes the session when a clip write keeps failing', async () => {
  const { platform, playCamera, finishSession, getLiveSession } = await triggerClip({
    failureDelayMs: 1_000,
    isPartialFilePlayable: false,
  });
  platform.clipStorage.rejectsDeletes = true;
  await playCamera(READING, 1_000);
  await finishSession();
  await jest.advanceTimersByTimeAsync(3_000);
  expect([getLiveSession(), jest.getTimerCount()]).toEqual([null, 0]);
});

it('withdraws the failure notice when the clip completes late', async () => {
  const { playCamera, getLiveSession } = await triggerClip({ stopDelayMs: 9_000 });
  await playCamera(READING, 8_000);
  expect(getLiveSession()?.hasRecordingFailed).toBe(true);
  await playCamera(READING, 4_000);
  expect(getLiveSession()?.hasRecordingFailed).toBe(false);
});
