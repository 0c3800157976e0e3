import { MIN_FREE_BYTES } from '../src/domain/thresholds';
import type { AppPlatform } from '../src/ports/platform';
import type { KeyValueStore } from '../src/ports/storage';
import { createWebcam } from '../src/web/camera/createWebcam';
import { createWebPlatform } from '../src/web/createWebPlatform';
import { createWebStorage } from '../src/web/storage/createWebStorage';
import { createFakeFaceAnalyzer } from './camera/fakeFaceAnalyzer';
import { createSwitchableCamera } from './camera/switchableCamera';
import { devStore } from './devStore';
import {
  addPolicyScreenEvents,
  createFakeSessionNotifier,
  createFakeTonePlayer,
  fakeClipSharer,
  fakeDeviceVerifier,
  fakeRinger,
} from './fakeDevice';
import { writeSampleHistory } from './sampleHistory';
import type { ToolbarActions } from './toolbar/DevToolbar';

function addWriteFaults(keyValueStore: KeyValueStore): KeyValueStore {
  async function runWrite(write: () => Promise<void>) {
    if (devStore.getState().areSavesFailing) throw new Error('Write rejected by the dev toolbar.');
    await write();
  }
  return {
    ...keyValueStore,
    setMany: (entries) => runWrite(() => keyValueStore.setMany(entries)),
    removeMany: (keys) => runWrite(() => keyValueStore.removeMany(keys)),
  };
}

/** The browser platform, with stand-ins for what only a phone has and with switchable faults. */
export function createDevPlatform(): { platform: AppPlatform; toolbarActions: ToolbarActions } {
  const camera = createSwitchableCamera({
    webcam: createWebcam(),
    script: createFakeFaceAnalyzer(),
  });
  const storage = createWebStorage();
  const webPlatform = createWebPlatform(camera, storage);
  const sessionNotifier = createFakeSessionNotifier();

  return {
    platform: {
      ...webPlatform,
      keyValueStore: addWriteFaults(storage.keyValueStore),
      clipStorage: {
        ...storage.clipStorage,
        getFreeBytes: () =>
          devStore.getState().isStorageLow
            ? MIN_FREE_BYTES - 1
            : storage.clipStorage.getFreeBytes(),
      },
      wakeLocks: {
        setWakeState(wakeState) {
          devStore.setState({ wakeState });
          return webPlatform.wakeLocks.setWakeState(wakeState);
        },
      },
      lifecycle: addPolicyScreenEvents(webPlatform.lifecycle),
      deviceVerifier: fakeDeviceVerifier,
      clipSharer: fakeClipSharer,
      sessionNotifier,
      ringer: fakeRinger,
      tonePlayer: createFakeTonePlayer(),
    },
    toolbarActions: {
      pressNotificationPause: sessionNotifier.pressPause,
      saveClip: webPlatform.clipSharer.shareClip,
      async loadSampleHistory() {
        await writeSampleHistory(storage);
        location.assign('/');
      },
    },
  };
}
