import { createStore } from 'zustand/vanilla';

import { MAX_TONE_DURATION_MS } from '../domain/thresholds';
import type { AppPlatform } from '../ports/platform';
import { isSessionRunning, type SessionStore } from '../stores/sessionStore';
import type { ToneService, ToneState } from './appServices';
import { createErrorLogger } from './errorLogger';

export function createToneService(
  { tonePlayer, lifecycle }: AppPlatform,
  sessionStore: SessionStore,
): ToneService {
  const isToneSupported = () => tonePlayer?.isSupported() ?? false;
  const store = createStore<ToneState>(() => ({
    isSupported: isToneSupported(),
    isPlaying: false,
    hasFailed: false,
  }));
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  const canPlay = () => store.getState().isSupported && isSessionRunning(sessionStore.getState());

  function stopTone(): void {
    if (!store.getState().isPlaying) return;
    clearTimeout(stopTimer);
    store.setState({ isPlaying: false });
    tonePlayer?.stop();
  }

  function startTone(): void {
    if (!canPlay() || store.getState().isPlaying) return;
    try {
      tonePlayer?.start(MAX_TONE_DURATION_MS);
      stopTimer = setTimeout(stopTone, MAX_TONE_DURATION_MS);
      store.setState({ isPlaying: true, hasFailed: false });
    } catch (error) {
      createErrorLogger('tonePlayer.start')(error);
      store.setState({ hasFailed: true });
    }
  }

  sessionStore.subscribe(({ session }, previous) => {
    const isSupported = isToneSupported();
    if (
      isSupported !== store.getState().isSupported ||
      session?.phase !== previous.session?.phase
    ) {
      store.setState({ isSupported, hasFailed: false });
    }
    if (!canPlay()) stopTone();
  });
  lifecycle.subscribe((event) => {
    if (event !== 'active') stopTone();
  });

  return { store, startTone, stopTone };
}
