import { Linking, Platform } from 'react-native';

import { HotalumiDevice } from '../../modules/hotalumi-device';
import type { AppPlatform } from '../ports/platform';
import { createCamera } from './camera/createCamera';
import { clipStorage } from './clipStorage';
import { createKeyValueStore } from './keyValueStore';
import { lifecycle } from './lifecycle';
import { createSessionLock } from './sessionLock';
import { clipSharer, deviceVerifier } from './sharing';
import { getTimers } from './timers';
import { createWakeLocks } from './wakeLocks';

/** Call once, from the entry file: Android can deliver notification events before any screen. */
export function createNativePlatform(): AppPlatform {
  const platform: AppPlatform = {
    ...createCamera(),
    backgroundCapture: 'never',
    clipStorage,
    keyValueStore: createKeyValueStore(),
    sessionLock: createSessionLock(),
    clock: { getMonotonicMs: () => HotalumiDevice.getMonotonicMs(), getEpochMs: () => Date.now() },
    timers: getTimers(),
    lifecycle,
    wakeLocks: createWakeLocks(),
    deviceVerifier,
    clipSharer,
    sessionNotifier: null,
    ringer: null,
    tonePlayer: null,
    htmlDocument: null,
    openAppSettings: () => Linking.openSettings(),
  };

  if (Platform.OS === 'android') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its libraries are not linked on iOS and throw on import.
    const android: typeof import('./android/createAndroidPorts') = require('./android/createAndroidPorts');
    return { ...platform, ...android.createAndroidPorts() };
  }
  return platform;
}
