import { execFileSync } from 'node:child_process';

import { sumBy } from 'es-toolkit/math';

import {
  beginTestSession,
  installFakeTimers,
  killAndRelaunch,
  launchApp,
} from '../../../test/appHarness';
import { createFakePlatform } from '../../../test/fakePlatform';
import { EYES_CLOSED, READING } from '../../../test/frames';
import { storeSession } from '../../../test/recordBuilders';
import * as localDayModule from '../../domain/localDay';
import type { SessionPage } from '../appServices';

installFakeTimers();

async function launchWithTwoSessions() {
  const platform = createFakePlatform();
  const older = await storeSession(platform, { startedAt: '2027-02-01T08:00:00Z', clipCount: 2 });
  const newer = await storeSession(platform, { startedAt: '2027-02-02T08:00:00Z', clipCount: 3 });
  return { platform, older, newer, library: (await launchApp(platform)).library };
}

it('deletes a session with its files and no others', async () => {
  const { platform, library, older, newer } = await launchWithTwoSessions();
  await library.deleteSession(newer.session.id);
  expect([...platform.clipStorage.files.keys()]).toEqual(older.clips.map((clip) => clip.filePath));
  expect(
    [...platform.keyValueStore.values.keys()].filter((key) => key.includes(newer.session.id)),
  ).toEqual([]);
  expect(await library.getSessionDetail(newer.session.id)).toBeNull();
});

it('deletes one clip, or every file listed or not, without changing any total', async () => {
  const { platform, library, older, newer } = await launchWithTwoSessions();
  await library.deleteClip(newer.clips[0]!);
  expect(await library.getSessionDetail(newer.session.id)).toMatchObject({
    session: newer.session,
    clips: newer.clips.slice(1),
  });
  expect(await library.openClip(newer.clips[0]!)).toBeNull();

  platform.clipStorage.files.set('unlisted/1.mp4', { durationMs: 1, sizeBytes: 1 });
  const onProgress = jest.fn();
  await library.deleteAllClips(onProgress);
  expect(onProgress.mock.calls).toEqual([[0], [1]]);
  expect(await library.getUsedBytes()).toBe(0);
  expect((await library.getSessionDetail(older.session.id))?.clips).toEqual([]);
  expect((await library.listSessions(5)).sessions).toEqual([newer.session, older.session]);
});

it.each(['rejectsDeletes', 'rejectsWrites'])(
  'loses nothing when deletion fails with %s',
  async (fault) => {
    const { platform, library, newer } = await launchWithTwoSessions();
    platform.clipStorage.rejectsDeletes = fault === 'rejectsDeletes';
    platform.keyValueStore.rejectsWrites = fault === 'rejectsWrites';
    await expect(library.deleteClip(newer.clips[0]!)).rejects.toThrow(fault);
    await expect(library.deleteSession(newer.session.id)).rejects.toThrow(fault);
    await expect(library.deleteAllClips(() => {})).rejects.toThrow(fault);
    expect(await library.getSessionDetail(newer.session.id)).toMatchObject(newer);
    expect(platform.clipStorage.files.size).toBe(5);
  },
);

it('deletes clips on a disk that is too full for any write', async () => {
  const { platform, library } = await launchWithTwoSessions();
  platform.clipStorage.freeBytes = 0;
  jest.spyOn(platform.keyValueStore, 'setMany').mockRejectedValue(new Error('Disk is full.'));
  await library.deleteAllClips(() => {});
  expect(platform.clipStorage.files.size).toBe(0);
});

it('counts the time after a wall clock that was days behind is corrected', async () => {
  const platform = createFakePlatform();
  await storeSession(platform, { startedAt: '2027-02-27T09:00:00Z' });
  platform.clock.wallClockOffsetMs = -3 * 86_400_000;
  const { app, playCamera, finishSession } = await beginTestSession(platform);
  platform.clock.wallClockOffsetMs = 0;
  await playCamera(READING, 20_000);
  await finishSession();
  expect(await app.library.getTodayFocusedMs()).toBe(20_000);
});

it('counts an interrupted session that was resumed today, after a sleep that stopped the monotonic clock', async () => {
  const { app, platform, playCamera } = await beginTestSession();
  await playCamera(READING, 30_000);
  app.session.pauseSession();
  platform.clock.wallClockOffsetMs = 86_400_000;
  app.session.resumeSession();
  await playCamera(READING, 20_000);
  app.session.pauseSession();
  await jest.advanceTimersByTimeAsync(0);
  const { library } = await killAndRelaunch(platform);
  expect(await library.getTodayFocusedMs()).toBe(19_800);
});

it('protects the running session and its open clip', async () => {
  const { app, playCamera, finishSession, getLiveSession } = await beginTestSession();
  for (const frame of [EYES_CLOSED, READING, EYES_CLOSED]) await playCamera(frame, 5_000);
  await expect(app.library.deleteSession(getLiveSession()!.id)).rejects.toThrow(
    'cannot be deleted',
  );
  await app.library.deleteAllClips(() => {});
  expect((await finishSession()).clips).toMatchObject([{ offsetMs: 13_200 }]);
});

/** Jest cannot change the time zone of its own process, so a child process runs `getLocalDay`. */
function getLocalDayInZone(timeZone: string, epochMs: number): localDayModule.EpochRange {
  const modulePath = JSON.stringify(require.resolve('../../domain/localDay'));
  const script = `JSON.stringify(require(${modulePath}).getLocalDay(${epochMs}))`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' } as const;
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], options),
  );
}

it.each([
  ['Asia/Seoul', '2027-03-01T23:30:00+09:00', 24],
  ['Asia/Kolkata', '2027-03-01T23:30:00+05:30', 24],
  ['Europe/Paris', '2027-03-27T23:30:00+01:00', 23],
  ['Europe/Paris', '2027-10-30T23:30:00+02:00', 25],
])(
  'midnight: counts 35 min today in %s for a start at %s',
  async (timeZone, startedAt, expectedHourCount) => {
    const getLocalDay = jest
      .spyOn(localDayModule, 'getLocalDay')
      .mockImplementation((epochMs) => getLocalDayInZone(timeZone, epochMs));
    jest.setSystemTime(Date.parse(startedAt) - 200);
    const { app, platform, playCamera, finishSession } = await beginTestSession();
    await playCamera(READING, 20 * 60_000);
    app.session.pauseSession();
    await playCamera(READING, 20 * 60_000);
    app.session.resumeSession();
    await jest.advanceTimersByTimeAsync(0);
    platform.faceAnalyzer.emitOutput();
    await playCamera(READING, 35 * 60_000);

    expect((await finishSession()).session.focusedMs).toBe(55 * 60_000);
    expect(await app.library.getTodayFocusedMs()).toBe(35 * 60_000);
    const { startEpochMs, endEpochMs } = getLocalDay.mock.results[0]!.value;
    expect(endEpochMs - startEpochMs).toBe(expectedHourCount * 3_600_000);
  },
);

it('sums more sessions of today than fit one page', async () => {
  const platform = createFakePlatform();
  const { startEpochMs } = localDayModule.getLocalDay(Date.now());
  for (let index = -5; index < 20; index++) {
    await storeSession(platform, {
      startedAt: new Date(startEpochMs + index * 120_000).toISOString(),
      minuteCount: 1,
    });
  }
  expect(await (await launchApp(platform)).library.getTodayFocusedMs()).toBe(20 * 45_000);
});

it('large history: loads 1,000 sessions and 20,000 clips from small values', async () => {
  const platform = createFakePlatform();
  for (let index = 0; index < 1_000; index++) {
    const startedAt = new Date(Date.UTC(2024, 0, index + 1)).toISOString();
    await storeSession(platform, { startedAt, minuteCount: 120, clipCount: 20 });
  }
  const { library } = await launchApp(platform);
  const startTimes: string[] = [];
  let clipCount = 0;
  let page: SessionPage | undefined;
  do {
    page = await library.listSessions(30, page?.nextCursor);
    for (const { id, startedAt } of page.sessions) {
      startTimes.push(startedAt);
      clipCount += (await library.getSessionDetail(id))!.clips.length;
    }
  } while (page.nextCursor);

  expect([new Set(startTimes).size, clipCount]).toEqual([1_000, 20_000]);
  expect(startTimes).toEqual([...startTimes].sort().reverse());
  const values = [...platform.keyValueStore.values.values()];
  expect(Math.max(...values.map((value) => value.length))).toBeLessThan(10_000);
  expect(sumBy(values, (value) => value.length)).toBeLessThan(10_000_000);
});
