import { act, render } from '@testing-library/react-native';

import { readNewestDetail, readStoredSession } from '../../../test/appHarness';
import { EYES_CLOSED, READING } from '../../../test/native/cameraDouble';
import {
  beginPhoneSession,
  installPhoneHarness,
  matchWithinOneSecond,
  PHONE_OSES,
} from '../../../test/native/phoneHarness';
import type { PhoneOs } from '../../../test/native/system';

installPhoneHarness();

/** Begins a session, mounts the preview, and runs until the session timer shows 2 s. */
async function beginWithPreview(os: PhoneOs) {
  const harness = await beginPhoneSession(os);
  const { phone, platform } = harness;
  const preview = render(<platform.CameraPreview />);

  /** React renders at the end of each `act`, so the time passes in short slices. */
  async function runFor(durationMs: number, detectionResult = phone.camera.detectionResult) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) {
      await act(() => phone.runFor(200, detectionResult));
    }
  }

  async function finishSession() {
    await act(harness.finishSession);
    return readNewestDetail(harness.app);
  }

  await runFor(2_000);
  return { ...harness, preview, runFor, finishSession };
}

describe('Android', () => {
  test('acceptance check 6: background running', async () => {
    const { phone, runFor, getLiveSession, finishSession } = await beginWithPreview('android');
    phone.system.setAppState('background');
    await runFor(60_000, READING);
    await runFor(10_000, EYES_CLOSED);
    expect(phone.notifier.visibleNotification?.title).toBe('unfocused');
    await runFor(50_000, READING);

    const { title, android } = phone.notifier.visibleNotification!;
    expect(title).toBe('focused');
    expect(android?.showChronometer).toBe(true);
    expect(Date.now() - android!.timestamp!).toEqual(matchWithinOneSecond(122_000));
    expect(phone.device.state.isCpuLockHeld).toBe(true);

    phone.system.setAppState('active');
    expect(getLiveSession().totals.totalMs).toBe(122_000);
    const { session, clips } = await finishSession();
    expect(session.unmeasurableMs).toBe(0);
    expect(clips.map((clip) => clip.reason)).toEqual(['eyes_closed']);
  });

  test('stalled timers: clips, saves and the notification go on', async () => {
    const { phone, platform, app, runFor, getLiveSession } = await beginWithPreview('android');
    phone.system.setAppState('background');
    phone.areTimersStalled = true;
    await runFor(10_000, EYES_CLOSED);
    expect(phone.notifier.visibleNotification?.title).toBe('unfocused');
    await runFor(9_800, READING);
    // The return to `focused` falls within the throttle interval of the `unmeasurable` update.
    await runFor(200, []);
    await runFor(100_000, READING);

    expect(phone.notifier.visibleNotification?.title).toBe('focused');
    expect(getLiveSession().totals.totalMs).toBe(122_000);
    expect((await readStoredSession(platform)).totalMs).toBeGreaterThanOrEqual(112_000);
    expect((await readNewestDetail(app)).clips).toHaveLength(1);
  });

  test.each([true, false])(
    'stalled timers: a camera that stops is restarted (error reported: %s)',
    async (isErrorReported) => {
      const { phone, platform, runFor } = await beginWithPreview('android');
      phone.system.setAppState('background');
      phone.areTimersStalled = true;
      await runFor(20_000);
      const cameraSession = phone.camera.openSession!;
      cameraSession.isStarted = false;
      if (isErrorReported) cameraSession.errorListeners.forEach((listener) => listener());
      await runFor(2_500);
      expect(phone.notifier.visibleNotification?.title).toBe('camera_unavailable');

      await runFor(30_000);
      expect(phone.notifier.visibleNotification?.title).toBe('focused');
      expect((await readStoredSession(platform)).totalMs).toBeGreaterThanOrEqual(44_500);
    },
  );

  test('one clip spans the reconfigurations of an app switch', async () => {
    const { phone, runFor, finishSession } = await beginWithPreview('android');
    await runFor(6_000, EYES_CLOSED);
    phone.system.setAppState('background');
    await runFor(6_000);
    expect(phone.camera.previewOutput).toBeUndefined();
    phone.system.setAppState('active');
    await runFor(6_000);
    expect(phone.camera.previewOutput?.mountedViewCount).toBe(1);

    const { clips } = await finishSession();
    expect(clips.map((clip) => clip.durationMs)).toEqual([matchWithinOneSecond(15_000)]);
  });

  test('a camera that another app took recovers in the background', async () => {
    const { phone, runFor, getCameraStatus } = await beginWithPreview('android');
    phone.system.setAppState('background');
    phone.camera.isBusy = true;
    await runFor(20_000);
    expect(phone.notifier.visibleNotification?.title).toBe('camera_unavailable');

    phone.camera.isBusy = false;
    await runFor(3_000);
    expect(getCameraStatus()).toBe('running');
    expect(phone.notifier.visibleNotification?.title).toBe('focused');
  });

  test('a configuration change restarts the camera and does not pause', async () => {
    const { phone, runFor, getLiveSession, finishSession } = await beginWithPreview('android');
    await runFor(8_000, EYES_CLOSED);
    phone.system.destroyActivity({ isChangingConfigurations: true });
    await runFor(500, READING);
    phone.system.setAppState('active');
    await runFor(6_000);
    expect(getLiveSession()).toMatchObject({ phase: 'running', status: 'focused' });
    expect((await finishSession()).clips).toHaveLength(1);
  });

  test('Activity destruction pauses, keeps the clip, and a new Activity resumes', async () => {
    const { phone, platform, app, runFor, getLiveSession, finishSession } =
      await beginWithPreview('android');
    await runFor(8_000, EYES_CLOSED);
    phone.system.destroyActivity();
    await runFor(30_000, READING);
    expect(phone.notifier.visibleNotification?.title).toBe('paused');
    expect(phone.device.state.isCpuLockHeld).toBe(false);
    expect(await readStoredSession(platform)).toMatchObject({ status: 'paused', totalMs: 10_000 });
    expect((await readNewestDetail(app)).clips).toHaveLength(1);

    phone.system.setAppState('active');
    app.session.resumeSession();
    await runFor(2_000, READING);
    expect(getLiveSession().status).toBe('focused');
    await runFor(6_000, EYES_CLOSED);
    expect((await finishSession()).clips).toHaveLength(2);
  });
});

describe('iOS', () => {
  test.each([0, 1_000, 10_000])(
    'leaving during a clip, suspended after %d ms: the clip is kept and the camera returns',
    async (runningMs) => {
      const { phone, runFor, getCameraStatus, finishSession } = await beginWithPreview('ios');
      await runFor(8_000, EYES_CLOSED);
      phone.system.setAppState('inactive');
      phone.system.setAppState('background');
      phone.camera.faceOutput!.options.onFacesDetected(READING);
      expect(getCameraStatus()).toBe('unavailable');
      await runFor(runningMs, READING);
      phone.suspendFor(120_000 - runningMs);

      phone.system.setAppState('active');
      await runFor(10_000, READING);
      expect(getCameraStatus()).toBe('running');
      const { session, clips } = await finishSession();
      expect(session.totalMs).toBe(140_000);
      expect(session.unmeasurableMs).toBeGreaterThanOrEqual(120_000);
      expect(session.unmeasurableMs).toBeLessThan(121_500);
      expect(clips.map((clip) => clip.durationMs)).toEqual([matchWithinOneSecond(5_000)]);
    },
  );

  test('Control Center does not interrupt the camera', async () => {
    const { phone, runFor, finishSession } = await beginWithPreview('ios');
    phone.system.setAppState('inactive');
    await runFor(5_000);
    phone.system.setAppState('active');
    expect((await finishSession()).session).toMatchObject({ totalMs: 7_000, focusedMs: 7_000 });
  });
});

describe.each(PHONE_OSES)('on %s', (os) => {
  test('leaving the Session screen interrupts neither analysis nor the open clip', async () => {
    const { preview, runFor, finishSession } = await beginWithPreview(os);
    await runFor(6_000, EYES_CLOSED);
    preview.unmount();
    await runFor(10_000);

    const { session, clips } = await finishSession();
    expect(session.unmeasurableMs).toBe(0);
    expect(clips.map((clip) => clip.durationMs)).toEqual([matchWithinOneSecond(13_000)]);
  });

  test('a mounted preview follows the outputs of a restarted camera', async () => {
    const { phone, app, runFor, getCameraStatus } = await beginWithPreview(os);
    const firstOutput = phone.camera.previewOutput;
    app.session.pauseSession();
    await runFor(1_000);
    app.session.resumeSession();
    await runFor(2_000);

    expect(firstOutput?.mountedViewCount).toBe(0);
    expect(phone.camera.previewOutput?.mountedViewCount).toBe(1);
    expect(getCameraStatus()).toBe('running');
  });

  test('stalled process: deep sleep is counted, as unmeasurable', async () => {
    const { phone, runFor, finishSession } = await beginWithPreview(os);
    phone.suspendFor(120_000);
    await runFor(2_000);

    const { session, clips } = await finishSession();
    expect(session.totalMs).toBe(124_000);
    expect(session.unmeasurableMs).toEqual(matchWithinOneSecond(120_000));
    expect(clips).toEqual([]);
  });
});
