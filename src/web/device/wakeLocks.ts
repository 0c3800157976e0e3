import pLimit from 'p-limit';

import type { AppLifecycle, WakeLocks } from '../../ports/device';

export function createWakeLocks(lifecycle: AppLifecycle): WakeLocks {
  const runExclusive = pLimit(1);
  let shouldKeepScreenOn = false;
  let sentinel: WakeLockSentinel | null = null;

  async function applyWakeState() {
    if (!shouldKeepScreenOn) {
      await sentinel?.release();
    } else if (!document.hidden && (!sentinel || sentinel.released)) {
      sentinel = await navigator.wakeLock.request('screen');
    }
  }

  // The browser releases the lock of a hidden tab. It may refuse a new one, as on a low battery.
  lifecycle.subscribe(() => void runExclusive(applyWakeState).catch(() => {}));

  return {
    setWakeState({ keepScreenOn }) {
      shouldKeepScreenOn = keepScreenOn;
      return runExclusive(applyWakeState);
    },
  };
}
