import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../domain/records';
import type { AppPlatform } from '../ports/platform';
import { isSessionRunning, type SessionStore } from '../stores/sessionStore';
import type { SoundModeRefusal, SoundModeService } from './appServices';

export function createSoundModeService(
  { ringer, lifecycle }: AppPlatform,
  settingsStore: StoreApi<Settings>,
  sessionStore: SessionStore,
): SoundModeService {
  const store = createStore<{ refusal: SoundModeRefusal | null }>(() => ({ refusal: null }));
  const dismissRefusal = () => store.setState({ refusal: null });

  async function setRingerMode(): Promise<SoundModeRefusal | null> {
    const { soundMode } = settingsStore.getState();
    if (!ringer || soundMode === 'device') return null;
    try {
      if (soundMode === 'silent' && !(await ringer.hasPolicyAccess())) return 'needs_policy_access';
      await ringer.setMode(soundMode);
      return null;
    } catch {
      return 'rejected';
    }
  }

  function applySoundMode(): void {
    void setRingerMode().then((refusal) => store.setState({ refusal }));
  }

  applySoundMode();
  settingsStore.subscribe((settings, previous) => {
    if (settings.soundMode !== previous.soundMode) applySoundMode();
  });
  sessionStore.subscribe((state, previous) => {
    if (isSessionRunning(state) && !isSessionRunning(previous)) applySoundMode();
  });
  // A refusal is not repeated here: the user may be returning from the system screen it offered.
  lifecycle.subscribe((event) => {
    if (event === 'active') void setRingerMode().then((refusal) => refusal ?? dismissRefusal());
  });

  return { store, dismissRefusal };
}
