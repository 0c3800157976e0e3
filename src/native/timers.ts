import { Platform } from 'react-native';

import { HotalumiDevice } from '../../modules/hotalumi-device';
import type { Timers } from '../ports/device';

interface TimerHandle {
  callback?: () => void;
}

const androidTimers = {
  setTimeout(callback: () => void, delayMs: number): TimerHandle {
    const handle: TimerHandle = { callback };
    void HotalumiDevice.waitForDuration(delayMs).then(() => handle.callback?.());
    return handle;
  },
  clearTimeout(handle: TimerHandle | undefined): void {
    delete handle?.callback;
  },
};

export function getTimers(): Timers {
  // The cast replaces only the handle's type, which is opaque to callers.
  return Platform.OS === 'android' ? (androidTimers as unknown as Timers) : globalThis;
}
