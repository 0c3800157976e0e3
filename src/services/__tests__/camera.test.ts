import { beginTestSession, installFakeTimers, launchApp } from '../../../test/appHarness';
import { createFakePlatform } from '../../../test/fakePlatform';
import { BASELINE, EYES_CLOSED, READING } from '../../../test/frames';

installFakeTimers();

async function openSetup(platform = createFakePlatform()) {
  const app = await launchApp(platform);
  const closeSetup = app.calibration.openCamera('front');
  await jest.advanceTimersByTimeAsync(200);
  return { ...app, platform, closeSetup };
}

it('camera left on: releases the camera on leaving Setup', async () => {
  const { platform, closeSetup } = await openSetup();
  expect(platform.faceAnalyzer.facing).toBe('front');
  closeSetup();
  expect([platform.faceAnalyzer.facing, jest.getTimerCount()]).toEqual([null, 0]);
});

it('camera left on: releases the camera while Setup is out of view, and keeps the baseline', async () => {
  const { platform, calibration } = await openSetup();
  calibration.startCalibration();
  await jest.advanceTimersByTimeAsync(3_000);
  platform.lifecycle.emitEvent('background');
  await jest.advanceTimersByTimeAsync(200);
  expect(platform.faceAnalyzer.facing).toBeNull();

  platform.lifecycle.emitEvent('active');
  await jest.advanceTimersByTimeAsync(200);
  expect(calibration.store.getState()).toMatchObject({
    isFaceVisible: true,
    progress: { baseline: BASELINE },
  });
});

it.each(['model_failed', null] as const)(
  'camera left on: does not retry while Setup is out of view and the analyzer gives %s',
  async (output) => {
    const platform = createFakePlatform();
    platform.faceAnalyzer.output = output;
    const { camera } = await openSetup(platform);
    platform.lifecycle.emitEvent('background');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(platform.faceAnalyzer).toMatchObject({ facing: null, startCount: 1 });

    platform.faceAnalyzer.output = READING;
    platform.lifecycle.emitEvent('active');
    await jest.advanceTimersByTimeAsync(200);
    expect(camera.store.getState().status).toBe('running');
  },
);

it('camera left on: does not open the camera when Setup is left during the permission prompt', async () => {
  const platform = createFakePlatform();
  (await launchApp(platform)).calibration.openCamera('front')();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(platform.faceAnalyzer.startCount).toBe(0);
});

it('camera left on: keeps one stream into the session, and releases it on pause and finish', async () => {
  const { app, platform, playCamera, finishSession } = await beginTestSession();
  expect(platform.faceAnalyzer).toMatchObject({ startCount: 1, facing: 'front' });
  app.session.pauseSession();
  expect(platform.faceAnalyzer.facing).toBeNull();

  app.session.recalibrateSession('back', BASELINE);
  app.session.resumeSession();
  await playCamera(READING, 1_000);
  expect(platform.faceAnalyzer.facing).toBe('back');
  await finishSession();
  expect(platform.faceAnalyzer.facing).toBeNull();
});

it.each([
  ['reports a failure', 'unavailable', 30_000],
  ['stops delivering frames', null, 30_200],
] as const)(
  'keeps the clip, retries and recovers when the camera %s',
  async (_description, output, expectedUnmeasurableMs) => {
    const { app, platform, playCamera, finishSession, getLiveSession } = await beginTestSession();
    await playCamera(EYES_CLOSED, 5_000);
    await playCamera(output, 30_000);
    expect(app.camera.store.getState().status).toBe('unavailable');
    expect(getLiveSession()).toMatchObject({ status: 'unmeasurable', isRecording: false });
    expect(platform.sessionNotifier.notification?.title).toBe('camera_unavailable');
    expect(platform.faceAnalyzer.startCount).toBeGreaterThan(2);

    await playCamera(READING, 5_000);
    expect([app.camera.store.getState().status, getLiveSession()?.status]).toEqual([
      'running',
      'focused',
    ]);
    const { session, clips } = await finishSession();
    expect(Math.abs(session.unmeasurableMs - expectedUnmeasurableMs)).toBeLessThanOrEqual(200);
    expect(clips).toMatchObject([{ reason: 'eyes_closed' }]);
  },
);

it('asks for a refused permission only on request, and rechecks it when the app is active', async () => {
  const platform = createFakePlatform();
  platform.faceAnalyzer.output = 'permission_denied';
  const { camera } = await openSetup(platform);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(platform.faceAnalyzer).toMatchObject({ permissionRequestCount: 1, startCount: 1 });

  camera.retryCamera();
  await jest.advanceTimersByTimeAsync(200);
  platform.faceAnalyzer.output = READING;
  platform.lifecycle.emitEvent('active');
  await jest.advanceTimersByTimeAsync(200);
  expect(platform.faceAnalyzer).toMatchObject({ permissionRequestCount: 2, startCount: 3 });
  expect(camera.store.getState().status).toBe('running');
});

it('calibrates over 3 s with progress', async () => {
  const { calibration } = await openSetup();
  calibration.startCalibration();
  await jest.advanceTimersByTimeAsync(1_200);
  expect(calibration.store.getState()).toEqual({
    isFaceVisible: true,
    pictureIssue: null,
    progress: { phase: 'sampling', fraction: 0.4 },
  });
  await jest.advanceTimersByTimeAsync(1_800);
  expect(calibration.store.getState().progress).toMatchObject({ baseline: BASELINE });
});

it('fails calibration when the frames stop', async () => {
  const { calibration, platform } = await openSetup();
  calibration.startCalibration();
  platform.faceAnalyzer.output = null;
  await jest.advanceTimersByTimeAsync(3_000);
  expect(calibration.store.getState()).toMatchObject({
    isFaceVisible: false,
    progress: { phase: 'failed', failure: 'camera_unavailable' },
  });
});

it('reports and retries a start that never settles', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.faceAnalyzer, 'start').mockReturnValueOnce(new Promise(() => {}));
  const { camera } = await openSetup(platform);
  await jest.advanceTimersByTimeAsync(130_000);
  expect(camera.store.getState().status).toBe('unavailable');
  await jest.advanceTimersByTimeAsync(3_000);
  expect(camera.store.getState().status).toBe('running');
});
