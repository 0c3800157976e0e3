import type { CameraPreview } from '../src/ports/camera';
import type { Timers } from '../src/ports/device';
import type { AppPlatform, BackgroundCapture } from '../src/ports/platform';
import { FakeClipRecorder, FakeFaceAnalyzer } from './fakeCamera';
import {
  FakeClipSharer,
  FakeClock,
  FakeDeviceVerifier,
  FakeLifecycle,
  FakeRinger,
  FakeSessionNotifier,
  FakeTonePlayer,
  FakeWakeLocks,
} from './fakeDevice';
import { FakeClipStorage, FakeKeyValueStore, FakeSessionLock } from './fakeStorage';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** In-memory ports for Jest's fake timers. Pass an earlier platform to relaunch on its storage. */
export function createFakePlatform({
  keyValueStore = new FakeKeyValueStore(),
  clipStorage = new FakeClipStorage(),
  clock = new FakeClock(),
} = {}) {
  return {
    keyValueStore,
    clipStorage,
    clock,
    timers: globalThis as Timers,
    backgroundCapture: 'always' as BackgroundCapture,
    faceAnalyzer: new FakeFaceAnalyzer(),
    CameraPreview: (() => null) as CameraPreview,
    clipRecorder: new FakeClipRecorder(clock, clipStorage),
    sessionLock: new FakeSessionLock(),
    lifecycle: new FakeLifecycle(),
    wakeLocks: new FakeWakeLocks(),
    deviceVerifier: new FakeDeviceVerifier(),
    clipSharer: new FakeClipSharer(),
    sessionNotifier: new FakeSessionNotifier(),
    ringer: new FakeRinger(),
    tonePlayer: new FakeTonePlayer(),
    htmlDocument: null,
    openAppSettings: async () => {},
  } satisfies AppPlatform;
}
