import {
  beginTestSession,
  installFakeTimers,
  killAndRelaunch,
  launchApp,
  readNewestDetail,
} from '../../../test/appHarness';
import { createFakePlatform } from '../../../test/fakePlatform';
import { EYES_CLOSED, READING } from '../../../test/frames';
import { storeSession } from '../../../test/recordBuilders';
import { sumBuckets } from '../../domain/totals';

installFakeTimers();

it.each([
  ['playable', true, 1],
  ['unplayable', false, 0],
])(
  'killed app: is interrupted with its totals when the open clip is %s',
  async (_description, isPlayable, expectedClipCount) => {
    const { platform, playCamera } = await beginTestSession();
    platform.clipRecorder.behavior.isPartialFilePlayable = isPlayable;
    await playCamera(READING, 76_800);
    await playCamera(EYES_CLOSED, 18_200);

    const { session, clips, timeline } = await readNewestDetail(await killAndRelaunch(platform));
    expect(session).toMatchObject({
      status: 'interrupted',
      totalMs: 90_000,
      unfocusedMs: 10_000,
      endedAt: '2027-03-01T09:01:30.200Z',
    });
    expect(timeline.map(sumBuckets)).toEqual([59_800, 20_200, 10_000]);
    expect([clips.length, platform.clipStorage.files.size]).toEqual([
      expectedClipCount,
      expectedClipCount,
    ]);
    expect(await platform.keyValueStore.listKeys('recovery/')).toEqual([]);
  },
);

it('shows an unfinished session as interrupted when recovery cannot write', async () => {
  const platform = createFakePlatform();
  await storeSession(platform, { startedAt: '2027-03-01T08:00:00Z', status: 'running' });
  platform.keyValueStore.rejectsWrites = true;
  expect((await readNewestDetail(await launchApp(platform))).session.status).toBe('interrupted');
  expect(await platform.keyValueStore.listKeys('recovery/')).toHaveLength(1);
});

it('recovers the session of a closed tab when this tab becomes active', async () => {
  const platform = createFakePlatform();
  await storeSession(platform, { startedAt: '2027-03-01T08:00:00Z', status: 'paused' });
  platform.sessionLock.isHeld = true;
  const app = await launchApp(platform);
  expect((await readNewestDetail(app)).session.status).toBe('paused');

  platform.sessionLock.isHeld = false;
  platform.lifecycle.emitEvent('active');
  await jest.advanceTimersByTimeAsync(0);
  expect((await readNewestDetail(app)).session.status).toBe('interrupted');
});

it.each(['{"version":1,"da', '{"version":1,"data":{"id":7}}', '{"version":2,"data":[]}', 'null'])(
  'unreadable records: skips %s, leaves it in place and deletes no file',
  async (corruptText) => {
    const platform = createFakePlatform();
    const { values } = platform.keyValueStore;
    const older = await storeSession(platform, { startedAt: '2027-02-01T08:00:00Z', clipCount: 2 });
    const newer = await storeSession(platform, {
      startedAt: '2027-02-02T08:00:00Z',
      clipCount: 2,
      status: 'running',
    });

    values.set(`session/${newer.session.id}`, corruptText);
    expect((await (await launchApp(platform)).library.listSessions(1)).sessions).toEqual([
      older.session,
    ]);

    for (const key of values.keys()) values.set(key, corruptText);
    values.set('settings', corruptText);
    const expectedValues = new Map(values);
    const { library, settings } = await killAndRelaunch(platform);
    expect(await library.listSessions(3)).toEqual({ sessions: [], nextCursor: null });
    expect([await library.getTodayFocusedMs(), settings.store.getState().language]).toEqual([
      0,
      'en',
    ]);
    expect([values, platform.clipStorage.files.size]).toEqual([expectedValues, 4]);
  },
);

it('opens a session whose timeline and clip records are unreadable', async () => {
  const platform = createFakePlatform();
  const { session } = await storeSession(platform, {
    startedAt: new Date().toISOString(),
    clipCount: 1,
  });
  platform.keyValueStore.values.set(`timeline/${session.id}`, '{').set(`clips/${session.id}`, '{');
  const { library } = await launchApp(platform);
  expect(await library.getSessionDetail(session.id)).toMatchObject({ session, clips: [] });
  expect(await library.getTodayFocusedMs()).toBe(session.focusedMs);
});

it('opens and keeps the clip pending when probeClip never settles', async () => {
  const { platform, playCamera } = await beginTestSession();
  await playCamera(EYES_CLOSED, 5_000);
  jest.spyOn(platform.clipStorage, 'probeClip').mockReturnValueOnce(new Promise(() => {}));
  const app = await killAndRelaunch(platform);
  await jest.advanceTimersByTimeAsync(8_000);
  expect(await readNewestDetail(app)).toMatchObject({
    session: { status: 'interrupted' },
    clips: [],
  });
  expect((await readNewestDetail(await killAndRelaunch(platform))).clips).toHaveLength(1);
});

it('deletes the session of a tab that was closed while this one stayed in view', async () => {
  const platform = createFakePlatform();
  const { session } = await storeSession(platform, {
    startedAt: '2027-03-01T08:00:00Z',
    status: 'running',
  });
  platform.sessionLock.isHeld = true;
  const { library } = await launchApp(platform);
  await expect(library.deleteSession(session.id)).rejects.toThrow('cannot be deleted');
  platform.sessionLock.isHeld = false;
  await library.deleteSession(session.id);
  expect(platform.keyValueStore.values.size).toBe(0);
});
