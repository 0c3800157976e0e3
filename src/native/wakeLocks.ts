import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { HotalumiDevice } from '../../modules/hotalumi-device';
import type { WakeLocks } from '../ports/device';
import { isAppInBackground, lifecycle } from './lifecycle';

const KEEP_AWAKE_TAG = 'hotalumi';

export function createWakeLocks(): WakeLocks {
  const runExclusive = pLimit(1);
  let keepScreenOn = false;

  async function applyWindowFlag() {
    // Both calls reject without an Activity, and the flag has no effect out of view.
    if (isAppInBackground()) return;
    // While its tag is held, expo-keep-awake does not set the flag on a recreated window.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (keepScreenOn) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  lifecycle.subscribe((event) => {
    // A rejection means that the Activity is gone again; the next `active` event retries.
    if (event === 'active') runExclusive(applyWindowFlag).catch(noop);
  });

  return {
    async setWakeState(wakeState) {
      keepScreenOn = wakeState.keepScreenOn;
      if (Platform.OS === 'android') {
        HotalumiDevice.setWakeLocks(wakeState.keepCpuAwake, wakeState.keepScreenOnOverOtherApps);
      }
      await runExclusive(applyWindowFlag);
    },
  };
}
