import { useEffect } from 'react';
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';

import type { AppPlatform } from '../../src/ports/platform';
import type { PreviewOutputDouble } from './cameraDouble';
import { headlessTasks } from './notifierDouble';
import type { Phone } from './phone';

let currentPhone: Phone;

/** Modules are loaded once per test file, so each one forwards to the current phone's double. */
function forwardTo(selectDouble: (phone: Phone) => object): object {
  return new Proxy(
    {},
    {
      get(_target, key) {
        const double = selectDouble(currentPhone);
        const value: unknown = Reflect.get(double, key);
        return typeof value === 'function' ? value.bind(double) : value;
      },
    },
  );
}

function NativePreviewView({ previewOutput }: { previewOutput: PreviewOutputDouble }) {
  useEffect(() => previewOutput.attachView(), [previewOutput]);
  return null;
}

const MOCKED_MODULES: Record<string, (phone: Phone) => object> = {
  '../../modules/hotalumi-device': (phone) => ({ HotalumiDevice: phone.device }),
  'expo-file-system': (phone) => phone.fileSystem,
  'expo-file-system/legacy': (phone) => phone.fileSystem,
  'expo-keep-awake': (phone) => phone.keepAwake,
  'expo-local-authentication': (phone) => phone.localAuthentication,
  'expo-sharing': (phone) => phone.sharing,
  'react-native-audio-api': (phone) => phone.audio,
  'react-native-vision-camera-face-detector': (phone) => phone.camera,
};
for (const [moduleName, selectDouble] of Object.entries(MOCKED_MODULES)) {
  jest.doMock(moduleName, () => forwardTo(selectDouble));
}
jest.doMock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions'),
  VisionCamera: forwardTo((phone) => phone.camera),
  NativePreviewView,
}));

// These libraries run their own JavaScript; only their native modules are replaced.
Object.assign(NativeModules, {
  NotifeeApiModule: forwardTo((phone) => phone.notifier),
  RNCAsyncStorage: forwardTo((phone) => phone.asyncStorage),
  VolumeManager: forwardTo((phone) => phone.volumeManager),
  VolumeManagerSilentListener: forwardTo((phone) => phone.volumeManager),
});

/** Returns the real native adapters, running on the doubles of `phone`. */
export function createPlatformOn(phone: Phone): AppPlatform {
  currentPhone = phone;
  const { system } = phone;
  jest.replaceProperty(Platform, 'OS', system.os);
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((taskKey, provider) => void headlessTasks.set(taskKey, provider));
  Object.defineProperty(AppState, 'currentState', {
    configurable: true,
    get: () => system.appState,
  });
  Object.assign(AppState, {
    addEventListener(_eventName: 'change', listener: () => void) {
      system.events.on('appState', listener);
      return { remove: () => system.events.off('appState', listener) };
    },
  });
  // React Native implements `setImmediate` as a microtask, so it runs while timers are stalled.
  Object.assign(globalThis, { setImmediate: (task: () => void) => Promise.resolve().then(task) });

  return jest
    .requireActual<typeof import('../../src/native/createNativePlatform')>(
      '../../src/native/createNativePlatform',
    )
    .createNativePlatform();
}
