import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Settings } from '../domain/records';
import type { WakeState } from '../ports/device';
import type { AppPlatform } from '../ports/platform';
import { isSessionRunning, type SessionStore } from '../stores/sessionStore';
import { createErrorLogger } from './errorLogger';

/** Keeps the wake locks consistent with the setting and the session for the life of the app. */
export function syncWakeLocks(
  { wakeLocks, backgroundCapture }: AppPlatform,
  settingsStore: StoreApi<Settings>,
  sessionStore: SessionStore,
): void {
  let appliedState: WakeState | null = null;

  function applyWakeState(): void {
    const { preventScreenOff } = settingsStore.getState();
    const isRunning = isSessionRunning(sessionStore.getState());
    const wakeState = {
      // Where the camera stops behind a locked screen, auto-lock would end the measurement.
      keepScreenOn: preventScreenOff || (isRunning && backgroundCapture !== 'always'),
      keepScreenOnOverOtherApps: preventScreenOff && isRunning,
      keepCpuAwake: isRunning,
    };
    if (shallow(appliedState, wakeState)) return;
    appliedState = wakeState;
    wakeLocks.setWakeState(wakeState).catch(createErrorLogger('wakeLocks.setWakeState'));
  }

  applyWakeState();
  settingsStore.subscribe(applyWakeState);
  sessionStore.subscribe(applyWakeState);
}
