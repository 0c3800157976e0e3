import { discardTimers, installFakeTimers, launchApp, readNewestDetail } from '../appHarness';
import { READING } from './cameraDouble';
import { createPlatformOn } from './libraryMocks';
import { createPhone, type Phone } from './phone';
import type { PhoneOs } from './system';

export const PHONE_OSES: PhoneOs[] = ['android', 'ios'];

const launchedPhones: Phone[] = [];

/** Gives each test fake timers, and fails it if a double recorded a native crash. */
export function installPhoneHarness(): void {
  installFakeTimers();
  afterEach(() => {
    expect(launchedPhones.splice(0).flatMap(({ system }) => system.crashes)).toEqual([]);
  });
}

/** Frame timing and the start-up of the camera and the recorder shift a duration by under 1 s. */
export function matchWithinOneSecond(expectedMs: number): unknown {
  return expect.closeTo(expectedMs, -Math.log10(2 * 1_000));
}

/** Creates the real native adapters without the services. */
export function launchAdapters(phoneOrOs: Phone | PhoneOs) {
  const phone = typeof phoneOrOs === 'string' ? createPhone(phoneOrOs) : phoneOrOs;
  launchedPhones.push(phone);
  // The timers of an earlier process end with it.
  discardTimers();
  return { phone, platform: createPlatformOn(phone) };
}

/** Launches the real services on the real native adapters. */
export async function launchPhoneApp(phoneOrOs: Phone | PhoneOs) {
  const { phone, platform } = launchAdapters(phoneOrOs);
  const app = await launchApp(platform);

  return {
    phone,
    platform,
    app,
    getLiveSession: () => app.session.store.getState().session!,
    getCameraStatus: () => app.camera.store.getState().status,

    /** Calibrates and begins as Setup does. No native time passes after Begin. */
    async beginSession() {
      const closeSetup = app.calibration.openCamera('front');
      await phone.runFor(1_000, READING);
      app.calibration.startCalibration();
      await phone.runFor(4_000);
      const { progress } = app.calibration.store.getState();
      if (progress.phase !== 'succeeded') throw new Error(`Calibration is "${progress.phase}".`);
      await app.session.beginSession('front', progress.baseline);
      closeSetup();
    },

    async finishSession() {
      app.session.finishSession();
      await phone.runFor(2_000);
      return readNewestDetail(app);
    },
  };
}

export async function beginPhoneSession(phoneOrOs: Phone | PhoneOs) {
  const harness = await launchPhoneApp(phoneOrOs);
  await harness.beginSession();
  return harness;
}
