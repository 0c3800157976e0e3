import { render } from '@testing-library/react-native';
import { createElement } from 'react';

import {
  buildEyesFace,
  buildFace,
  CameraDouble,
  PreviewOutputDouble,
  READING,
  SessionDouble,
} from '../../../test/native/cameraDouble';
import {
  beginPhoneSession,
  installPhoneHarness,
  launchAdapters,
  launchPhoneApp,
  matchWithinOneSecond,
  PHONE_OSES,
} from '../../../test/native/phoneHarness';

installPhoneHarness();

const createListener = () => ({ onFrame: jest.fn(), onFailure: jest.fn() });

describe.each(PHONE_OSES)('face analyzer on %s', (os) => {
  test('reports the largest face, and no face for an empty result', async () => {
    const { phone, platform } = launchAdapters(os);
    const listener = createListener();
    void platform.faceAnalyzer.start('front', listener);
    const smallFace = buildFace({ bounds: { x: 0, y: 0, width: 60, height: 60 }, yawAngle: 40 });

    await phone.runFor(1_000, [smallFace, buildFace({ leftEyeOpenProbability: 0.7 }), smallFace]);
    expect(listener.onFrame).toHaveBeenLastCalledWith({
      face: { leftEyeOpen: 0.7, rightEyeOpen: 0.95, yaw: 2, pitch: -8, roll: 1, sizeRatio: 0.5 },
    });

    await phone.runFor(400, []);
    expect(listener.onFrame).toHaveBeenLastCalledWith({ face: null });
  });

  test.each([7, 15, 24, 30])(
    'frame throttling: 5 of %d frames a second reach the model',
    async (frameRate) => {
      const { phone } = await beginPhoneSession(os);
      phone.camera.framesPerSecond = frameRate;
      phone.camera.inferenceCount = 0;
      await phone.runFor(10_000);
      expect(phone.camera.inferenceCount).toBe(50);
    },
  );

  test('unknown eye scores are never read as closed', async () => {
    const { phone, finishSession } = await beginPhoneSession(os);
    for (const score of [-1, undefined, NaN]) await phone.runFor(10_000, [buildEyesFace(score)]);
    expect(await finishSession()).toMatchObject({
      session: { totalMs: 30_000, focusedMs: 30_000 },
      clips: [],
    });
  });

  test('rotates detection and clips with the phone', async () => {
    const { phone } = await beginPhoneSession(os);
    phone.camera.orientationListeners.forEach((listener) => listener('left'));
    expect(phone.camera.faceOutput?.outputOrientation).toBe('left');
    expect(phone.camera.videoOutput?.outputOrientation).toBe('left');
  });

  test('mirrors the preview of the front camera, but not its clips', async () => {
    const { phone, platform } = await beginPhoneSession(os);
    render(createElement(platform.CameraPreview));
    await phone.runFor(1_000);
    expect(phone.camera.openSession?.mirroredOutputs).toEqual([expect.any(PreviewOutputDouble)]);
  });

  test('applies unawaited calls in order and drops the events of replaced starts', async () => {
    const { phone, platform } = launchAdapters(os);
    const [replacedListener, listener] = [createListener(), createListener()];
    void platform.faceAnalyzer.start('front', replacedListener);
    await phone.runFor(10);
    void platform.faceAnalyzer.stop();
    void platform.faceAnalyzer.start('front', replacedListener);
    void platform.faceAnalyzer.stop();
    void platform.faceAnalyzer.start('back', listener);
    await phone.runFor(2_000);

    expect(phone.camera.openSession?.position).toBe('back');
    expect(listener.onFrame).toHaveBeenCalled();
    expect(listener.onFailure).not.toHaveBeenCalled();
    expect(replacedListener.onFrame).not.toHaveBeenCalled();
  });

  test('restarts leak no face detector, and on iOS share no output between sessions', async () => {
    const { phone, app, getCameraStatus } = await beginPhoneSession(os);
    for (let restartIndex = 0; restartIndex < 3; restartIndex += 1) {
      app.session.pauseSession();
      app.session.resumeSession();
      await phone.runFor(1_000);
    }

    expect(getCameraStatus()).toBe('running');
    expect(phone.system.crashes).toEqual([]);
    expect(phone.camera.faceOutputs.map((output) => output.isDisposed)).toEqual(
      os === 'ios' ? [true, true, true, false] : [false],
    );
  });

  test('camera left on: released on leaving Setup, on pause and on finish', async () => {
    const { phone, app, beginSession, finishSession, getCameraStatus } = await launchPhoneApp(os);
    async function expectRelease() {
      await phone.runFor(1_000);
      expect(phone.camera.openSession).toBeUndefined();
      expect(phone.camera.orientationListeners.size).toBe(0);
    }

    for (const setupDurationMs of [0, 10, 1_000]) {
      const closeSetup = app.calibration.openCamera('front');
      await phone.runFor(setupDurationMs);
      closeSetup();
      await expectRelease();
    }

    await beginSession();
    app.session.pauseSession();
    await expectRelease();

    app.session.resumeSession();
    await phone.runFor(1_000);
    expect(getCameraStatus()).toBe('running');
    await finishSession();
    await expectRelease();
  });

  test.each(['interruptionListeners', 'errorListeners', null] as const)(
    'a busy camera (signalled through %s) is unmeasurable and recovers',
    async (listenerSet) => {
      const { phone, getCameraStatus, getLiveSession, finishSession } = await beginPhoneSession(os);
      await phone.runFor(5_000);
      phone.camera.isBusy = true;
      if (listenerSet) {
        phone.camera.openSession![listenerSet].forEach((listener) => listener());
        expect(getCameraStatus()).toBe('unavailable');
      }
      await phone.runFor(30_000);
      expect(getCameraStatus()).toBe('unavailable');
      expect(getLiveSession().status).toBe('unmeasurable');

      phone.camera.isBusy = false;
      await phone.runFor(5_000);
      expect(getCameraStatus()).toBe('running');
      const { session, clips } = await finishSession();
      expect(session.totalMs).toBe(40_000);
      expect(session.unmeasurableMs).toEqual(matchWithinOneSecond(30_000));
      expect(clips).toEqual([]);
    },
  );

  test.each([
    ['createDeviceFactory', () => jest.spyOn(CameraDouble.prototype, 'createDeviceFactory')],
    ['createCameraSession', () => jest.spyOn(CameraDouble.prototype, 'createCameraSession')],
    ['configure', () => jest.spyOn(SessionDouble.prototype, 'configure')],
    ['start', () => jest.spyOn(SessionDouble.prototype, 'start')],
    ['stop', () => jest.spyOn(SessionDouble.prototype, 'stop')],
  ])('recovers from a native %s call that never settles', async (_methodName, spyOnMethod) => {
    const { phone, app, getCameraStatus } = await launchPhoneApp(os);
    const spy = spyOnMethod().mockReturnValueOnce(new Promise<never>(() => {}));
    const closeFrontCamera = app.calibration.openCamera('front');
    await phone.runFor(1_000);
    closeFrontCamera();
    app.calibration.openCamera('back');
    await phone.runFor(5_000);
    expect(getCameraStatus()).toBe('starting');

    await phone.runFor(10_000);
    expect(getCameraStatus()).toBe('running');
    expect(phone.camera.openSession?.position).toBe('back');
    spy.mockRestore();
  });

  test('asks for permission once, through a dialog that takes the app out of view', async () => {
    const { phone, app, getCameraStatus } = await launchPhoneApp(os);
    phone.system.cameraPermission = 'not-determined';
    const closeFrontCamera = app.calibration.openCamera('front');
    closeFrontCamera();
    app.calibration.openCamera('back');
    await phone.runFor(3_000);
    expect(phone.camera.permissionRequestCount).toBe(1);
    expect(getCameraStatus()).toBe('running');
  });

  test('reports a refusal, and starts once permission is granted in the settings', async () => {
    const { phone, app, getCameraStatus } = await launchPhoneApp(os);
    phone.system.cameraPermission = 'not-determined';
    phone.camera.permissionAnswer = 'denied';
    app.calibration.openCamera('front');
    await phone.runFor(20_000);
    expect(getCameraStatus()).toBe('permission_denied');
    expect(phone.camera.permissionRequestCount).toBe(1);

    phone.system.setAppState('background');
    phone.system.cameraPermission = 'authorized';
    phone.system.setAppState('active');
    await phone.runFor(1_000);
    expect(getCameraStatus()).toBe('running');
  });

  test('reports a missing camera', async () => {
    const { phone, app, getCameraStatus } = await launchPhoneApp(os);
    phone.camera.positions = ['back'];
    app.calibration.openCamera('front');
    await phone.runFor(1_000);
    expect(getCameraStatus()).toBe('not_found');
  });

  test('tolerates a failed inference, and reports a model that keeps failing', async () => {
    const { phone, getCameraStatus } = await beginPhoneSession(os);
    await phone.runFor(400, new Error('Image is already closed'));
    expect(getCameraStatus()).toBe('running');
    await phone.runFor(30_000);
    expect(getCameraStatus()).toBe('model_failed');
    await phone.runFor(2_000, READING);
    expect(getCameraStatus()).toBe('running');
  });
});
