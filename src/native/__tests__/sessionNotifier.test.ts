import { READING } from '../../../test/native/cameraDouble';
import { createPhone, type Phone } from '../../../test/native/phone';
import {
  beginPhoneSession,
  installPhoneHarness,
  launchAdapters,
} from '../../../test/native/phoneHarness';
import type { SessionNotification } from '../../ports/device';

installPhoneHarness();

/** `ServiceInfo.FOREGROUND_SERVICE_TYPE_CAMERA` */
const CAMERA_SERVICE_TYPE = 64;
const NOTIFICATION: SessionNotification = {
  channelName: 'Study',
  title: 'Focused',
  body: 'Studying',
  pauseLabel: 'Pause',
  elapsedMs: 0,
  isRunning: true,
};

function expectServiceStopped({ system, notifier }: Phone) {
  expect(system.isForegroundServiceRunning).toBe(false);
  expect(notifier).toMatchObject({ visibleNotification: null, pendingRunnerCount: 0 });
}

test('runs one silent camera service from Begin to Finish, through pauses', async () => {
  const { phone, app, finishSession } = await beginPhoneSession('android');
  await phone.runFor(3_000);
  expect(phone.notifier.channel).toMatchObject({ vibration: false, lights: false });
  expect(phone.notifier.channel).not.toHaveProperty('sound');
  expect(phone.notifier.visibleNotification?.android).toMatchObject({
    foregroundServiceTypes: [CAMERA_SERVICE_TYPE],
    ongoing: true,
    onlyAlertOnce: true,
    smallIcon: 'notification_icon',
  });

  app.session.pauseSession();
  await phone.runFor(10_000);
  expect(phone.notifier.visibleNotification?.android?.showChronometer).toBe(false);
  expect(phone.notifier.visibleNotification?.android?.actions ?? []).toEqual([]);

  app.session.resumeSession();
  await phone.runFor(3_000);
  expect(Date.now() - phone.notifier.visibleNotification!.android!.timestamp!).toBe(6_000);
  await finishSession();
  expect(phone.notifier.serviceStartCount).toBe(1);
  expectServiceStopped(phone);
});

test.each(['active', 'background'] as const)('the Pause action works while %s', async (state) => {
  const { phone, getLiveSession } = await beginPhoneSession('android');
  await phone.runFor(2_000);
  phone.system.setAppState(state);
  await phone.notifier.pressAction('pause');
  await phone.runFor(2_000);

  expect(getLiveSession()).toMatchObject({ phase: 'paused', totals: { totalMs: 2_000 } });
  expect(phone.notifier.visibleNotification?.title).toBe('paused');
  expect(phone.camera.openSession).toBeUndefined();
});

test('service start: waits until the app is active again, while timing goes on', async () => {
  const { phone, getLiveSession } = await beginPhoneSession('android');
  phone.system.setAppState('background');
  await phone.runFor(20_000);
  expect(phone.notifier.displayTimesMs).toEqual([]);

  phone.system.setAppState('active');
  await phone.runFor(3_000);
  expect(phone.notifier.serviceStartCount).toBe(1);
  expect(phone.notifier.visibleNotification?.title).toBe('focused');
  expect(getLiveSession().totals.totalMs).toBe(23_000);
});

test('service stop: in the background, the record is saved first and nothing remains', async () => {
  const { phone, finishSession } = await beginPhoneSession('android');
  await phone.runFor(3_000);
  phone.system.setAppState('background');
  let storedAtStop = '';
  phone.system.events.on('serviceStopped', () => {
    storedAtStop = [...phone.disk.keyValues.values()].join();
  });

  await finishSession();
  expect(storedAtStop).toContain('"status":"finished"');
  expectServiceStopped(phone);
});

test('a second session starts the service again', async () => {
  const { phone, beginSession, finishSession } = await beginPhoneSession('android');
  await phone.runFor(2_000);
  await finishSession();
  await beginSession();
  await phone.runFor(2_000);
  expect(phone.notifier).toMatchObject({ serviceStartCount: 2, pendingRunnerCount: 1 });
  expect(phone.system.isForegroundServiceRunning).toBe(true);
});

test('with notifications refused, the session is still measured in the background', async () => {
  const phone = createPhone('android');
  Object.assign(phone.notifier, { permission: 'not-determined', permissionAnswer: 'refused' });
  const { finishSession } = await beginPhoneSession(phone);
  await phone.runFor(5_000);
  phone.system.setAppState('background');
  await phone.runFor(30_000);

  expect(phone.notifier).toMatchObject({ permission: 'refused', visibleNotification: null });
  expect((await finishSession()).session).toMatchObject({ totalMs: 35_000, focusedMs: 35_000 });
});

test('the notification appears once it is allowed, in the dialog or in the settings', async () => {
  const phone = createPhone('android');
  phone.notifier.permission = 'not-determined';
  await beginPhoneSession(phone);
  await phone.runFor(5_000);
  expect(phone.notifier.visibleNotification?.title).toBe('focused');

  phone.system.setAppState('background');
  phone.notifier.visibleNotification = null;
  phone.system.setAppState('active');
  await phone.runFor(2_000);
  expect(phone.notifier.visibleNotification).toMatchObject({ title: 'focused' });
});

test('a flickering status gives at most one update a second and ends on the last', async () => {
  const { phone } = await beginPhoneSession('android');
  for (let cycleIndex = 0; cycleIndex < 25; cycleIndex += 1) {
    await phone.runFor(200, READING);
    await phone.runFor(200, []);
  }
  await phone.runFor(2_000);

  const times = phone.notifier.displayTimesMs;
  const intervalsMs = times.slice(1).map((timeMs, index) => timeMs - times[index]!);
  expect(intervalsMs.length).toBeGreaterThan(5);
  expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(1_000);
  expect(phone.notifier.visibleNotification?.title).toBe('unmeasurable');
});

test('a refused service start is retried', async () => {
  const phone = createPhone('android');
  phone.notifier.isStartRefused = true;
  await beginPhoneSession(phone);
  await phone.runFor(3_000);
  expectServiceStopped(phone);

  phone.notifier.isStartRefused = false;
  await phone.runFor(3_000);
  expect(phone.system.isForegroundServiceRunning).toBe(true);
});

describe('without the services', () => {
  // 0: before the start. 200: during it. 500: before the runner. 1,600: during an update.
  test.each([0, 200, 500, 1_600])(
    'an update racing a stop at %d ms restarts nothing',
    async (stopAtMs) => {
      const { phone, platform } = launchAdapters('android');
      const notifier = platform.sessionNotifier!;
      phone.notifier.displayDurationMs = 300;
      void notifier.show(NOTIFICATION);
      await phone.runFor(stopAtMs / 2);
      void notifier.show({ ...NOTIFICATION, title: 'Unfocused' });
      await phone.runFor(stopAtMs / 2);
      void notifier.show({ ...NOTIFICATION, title: 'Paused' });
      void notifier.dismiss();

      await phone.runFor(5_000);
      phone.system.setAppState('active');
      await phone.runFor(1_000);
      expect(phone.notifier.serviceStartCount).toBe(stopAtMs === 0 ? 0 : 1);
      expectServiceStopped(phone);
    },
  );

  test('does not start the service without the camera permission', async () => {
    const { phone, platform } = launchAdapters('android');
    phone.system.cameraPermission = 'denied';
    void platform.sessionNotifier!.show(NOTIFICATION);
    await phone.runFor(2_000);
    expect(phone.notifier.serviceStartCount).toBe(0);
  });

  test('a deferred notification shows the time that has passed since', async () => {
    const { phone, platform } = launchAdapters('android');
    phone.system.setAppState('background');
    void platform.sessionNotifier!.show({ ...NOTIFICATION, elapsedMs: 5_000 });
    await phone.runFor(10_000);
    phone.system.setAppState('active');
    await phone.runFor(1_000);
    expect(Date.now() - phone.notifier.visibleNotification!.android!.timestamp!).toBe(16_000);
  });

  test('renames the channel when the language changes', async () => {
    const { phone, platform } = launchAdapters('android');
    void platform.sessionNotifier!.show(NOTIFICATION);
    await phone.runFor(2_000);
    void platform.sessionNotifier!.show({ ...NOTIFICATION, channelName: '勉強' });
    await phone.runFor(2_000);
    expect(phone.notifier.channel?.name).toBe('勉強');
  });
});
