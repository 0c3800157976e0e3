import type {
  AppLifecycle,
  ClipSharer,
  DeviceVerifier,
  Ringer,
  SessionNotifier,
  TonePlayer,
} from '../src/ports/device';
import { devStore } from './devStore';

/** Refuses what Android refuses without notification-policy access. */
export const fakeRinger: Ringer = {
  hasPolicyAccess: async () => devStore.getState().hasPolicyAccess,
  async openPolicyAccessSettings() {
    devStore.setState({ isPolicyScreenOpen: true });
  },
  async setMode(ringerMode) {
    const { hasPolicyAccess, isDoNotDisturbOn } = devStore.getState();
    if (!hasPolicyAccess && (ringerMode === 'silent' || isDoNotDisturbOn)) {
      throw new Error(`Setting ringer mode "${ringerMode}" requires notification-policy access.`);
    }
    devStore.setState({ ringerMode });
  },
};

/** On a phone, the app is in the background while a system screen is open. */
export function addPolicyScreenEvents(lifecycle: AppLifecycle): AppLifecycle {
  return {
    subscribe(listener) {
      const unsubscribeFromPage = lifecycle.subscribe(listener);
      const unsubscribeFromStore = devStore.subscribe(({ isPolicyScreenOpen }, previousState) => {
        if (isPolicyScreenOpen === previousState.isPolicyScreenOpen) return;
        listener(isPolicyScreenOpen ? 'background' : 'active');
      });
      return () => {
        unsubscribeFromPage();
        unsubscribeFromStore();
      };
    },
  };
}

export const fakeDeviceVerifier: DeviceVerifier = {
  verifyOwner: async () => devStore.getState().verificationResult,
};

export const fakeClipSharer: ClipSharer = {
  async shareClip(sharedFilePath) {
    devStore.setState({ sharedFilePath });
  },
};

/** Makes no sound; the toolbar shows whether the tone would be playing. */
export function createFakeTonePlayer(): TonePlayer {
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    clearTimeout(stopTimer);
    devStore.setState({ isTonePlaying: false });
  }

  return {
    isSupported: () => devStore.getState().isToneSupported,
    start(maxDurationMs) {
      clearTimeout(stopTimer);
      stopTimer = setTimeout(stop, maxDurationMs);
      devStore.setState({ isTonePlaying: true });
    },
    stop,
  };
}

export function createFakeSessionNotifier(): SessionNotifier & { pressPause(): void } {
  const pauseListeners = new Set<() => void>();
  return {
    requestPermission: async () => {},
    async show(notification) {
      devStore.setState({ notification: { ...notification, shownAtMs: performance.now() } });
    },
    async dismiss() {
      devStore.setState({ notification: null });
    },
    subscribeToPause(listener) {
      pauseListeners.add(listener);
      return () => void pauseListeners.delete(listener);
    },
    pressPause: () => pauseListeners.forEach((listener) => listener()),
  };
}
