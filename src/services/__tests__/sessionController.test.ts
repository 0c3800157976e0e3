import {
  beginTestSession,
  installFakeTimers,
  launchApp,
  readNewestDetail,
  readStoredSession,
} from '../../../test/appHarness';
import { createFakePlatform } from '../../../test/fakePlatform';
import { BASELINE, EYES_CLOSED, READING, TURNED_AWAY } from '../../../test/frames';

installFakeTimers();

it('stores the totals and clips of a session with a pause', async () => {
  const { app, playCamera, finishSession, getLiveSession } = await beginTestSession();
  await playCamera(READING, 9_800);
  await playCamera(EYES_CLOSED, 6_000);
  expect(getLiveSession()).toMatchObject({
    status: 'unfocused',
    unfocusedCause: 'eyes_closed',
    isRecording: true,
  });
  await playCamera(READING, 4_200);
  app.session.pauseSession();
  await playCamera(READING, 30_000);
  app.session.resumeSession();
  await playCamera(TURNED_AWAY, 10_000);

  const { session, clips } = await finishSession();
  expect(session).toMatchObject({
    status: 'finished',
    totalMs: 30_000,
    pausedMs: 30_000,
    focusedMs: 21_600,
    unfocusedMs: 8_200,
    unmeasurableMs: 200,
  });
  expect(clips).toMatchObject([
    { reason: 'eyes_closed', offsetMs: 13_000, durationMs: 5_000 },
    { reason: 'posture_change', offsetMs: 25_200, durationMs: 4_800 },
  ]);
  expect(app.session.store.getState()).toEqual({ session: null, finishedSessionId: session.id });
  expect(jest.getTimerCount()).toBe(0);
});

it('publishes once a second while the status is steady', async () => {
  const { app, playCamera } = await beginTestSession();
  const listener = jest.fn();
  app.session.store.subscribe(listener);
  await playCamera(READING, 30_000);
  expect(listener).toHaveBeenCalledTimes(30);
});

it('starts one session for a double tap, and none while another tab holds the lock', async () => {
  const platform = createFakePlatform();
  const { session } = await launchApp(platform);
  const results = await Promise.all([
    session.beginSession('front', BASELINE),
    session.beginSession('front', BASELINE),
  ]);
  expect(results).toEqual(['started', 'already_running']);

  const secondTab = await launchApp({
    ...createFakePlatform(platform),
    sessionLock: platform.sessionLock,
  });
  expect(await secondTab.session.beginSession('front', BASELINE)).toBe('running_elsewhere');
  expect((await readNewestDetail(secondTab)).session.status).toBe('running');
});

it('changes no total when the wall clock changes', async () => {
  const { platform, playCamera, finishSession } = await beginTestSession();
  for (const offsetMs of [0, 86_400_000, -3_600_000]) {
    platform.clock.wallClockOffsetMs = offsetMs;
    await playCamera(READING, 10_000);
  }
  expect((await finishSession()).session).toMatchObject({ totalMs: 30_000, focusedMs: 30_000 });
});

it('stalled timers: frames alone drive clips, saves and the notification', async () => {
  const { app, platform } = await beginTestSession();
  const notificationTitles = new Set<string | undefined>();
  for (let elapsedMs = 200; elapsedMs <= 120_000; elapsedMs += 200) {
    platform.clock.stalledMs = elapsedMs;
    platform.faceAnalyzer.output = elapsedMs >= 7_000 ? EYES_CLOSED : READING;
    platform.faceAnalyzer.emitOutput();
    await jest.advanceTimersByTimeAsync(0);
    notificationTitles.add(platform.sessionNotifier.notification?.title);
  }
  const { clips } = await readNewestDetail(app);
  expect((await readStoredSession(platform)).totalMs).toBe(120_000);
  expect(clips).toMatchObject([{ offsetMs: 10_000, durationMs: 60_000 }]);
  expect([...notificationTitles]).toEqual(['focused', 'unfocused']);
});

it('stalled process: the whole stall is unmeasurable and makes no clip', async () => {
  const { platform, playCamera, finishSession } = await beginTestSession();
  await playCamera(EYES_CLOSED, 2_000);
  platform.clock.stalledMs = 119_800;
  await playCamera(EYES_CLOSED, 1_200);
  const { session, clips } = await finishSession();
  expect(session).toMatchObject({ totalMs: 123_000, focusedMs: 3_000, unmeasurableMs: 120_000 });
  expect(clips).toEqual([]);
});

it('shows a failed save and retries it', async () => {
  const { platform, playCamera, getLiveSession } = await beginTestSession();
  platform.keyValueStore.rejectsWrites = true;
  await playCamera(READING, 25_000);
  expect(getLiveSession()).toMatchObject({ hasSaveFailed: true, totals: { totalMs: 25_000 } });

  platform.keyValueStore.rejectsWrites = false;
  await playCamera(READING, 1_000);
  expect(getLiveSession()?.hasSaveFailed).toBe(false);
  expect((await readStoredSession(platform)).totalMs).toBe(20_000);
});

it('shows a save that never settles as failed', async () => {
  const { platform, playCamera, getLiveSession } = await beginTestSession();
  jest.spyOn(platform.keyValueStore, 'setMany').mockReturnValue(new Promise(() => {}));
  await playCamera(READING, 21_000);
  expect(getLiveSession()?.hasSaveFailed).toBe(true);
});

it('service stop: keeps the session and its notification until the final record is saved', async () => {
  const { app, platform, playCamera, finishSession, getLiveSession } = await beginTestSession();
  await playCamera(EYES_CLOSED, 7_000);
  platform.lifecycle.emitEvent('background');
  platform.keyValueStore.rejectsWrites = true;
  await finishSession();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getLiveSession()).toMatchObject({ phase: 'finished', hasSaveFailed: true });
  expect(platform.sessionNotifier.notification).toMatchObject({
    title: 'finished',
    isRunning: false,
  });

  platform.keyValueStore.rejectsWrites = false;
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await readNewestDetail(app)).toMatchObject({
    session: { status: 'finished', totalMs: 7_000 },
    clips: [{ durationMs: 3_800 }],
  });
  expect([getLiveSession(), platform.sessionNotifier.notification]).toEqual([null, null]);
});

it.each([
  ['background', 'running'],
  ['destroyed', 'paused'],
] as const)('saves at once on the %s event, as %s', async (event, status) => {
  const { platform, playCamera } = await beginTestSession();
  await playCamera(READING, 7_000);
  platform.lifecycle.emitEvent(event);
  expect(await readStoredSession(platform)).toMatchObject({ status, totalMs: 7_000 });
});
