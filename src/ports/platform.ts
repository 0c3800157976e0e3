import type { CameraPreview, ClipRecorder, FaceAnalyzer } from './camera';
import type {
  AppLifecycle,
  ClipSharer,
  Clock,
  DeviceVerifier,
  HtmlDocument,
  Ringer,
  SessionNotifier,
  Timers,
  TonePlayer,
  WakeLocks,
} from './device';
import type { ClipStorage, KeyValueStore, SessionLock } from './storage';

/** When the camera runs with the app out of view: on Android, in a browser, and on iOS. */
export type BackgroundCapture = 'always' | 'while_unlocked' | 'never';

/** Everything that an entry hands to `registerApp`. A null port hides its controls. */
export interface AppPlatform {
  backgroundCapture: BackgroundCapture;
  faceAnalyzer: FaceAnalyzer;
  CameraPreview: CameraPreview;
  clipRecorder: ClipRecorder;
  clipStorage: ClipStorage;
  keyValueStore: KeyValueStore;
  sessionLock: SessionLock;
  clock: Clock;
  timers: Timers;
  lifecycle: AppLifecycle;
  wakeLocks: WakeLocks;
  deviceVerifier: DeviceVerifier;
  clipSharer: ClipSharer;
  sessionNotifier: SessionNotifier | null;
  ringer: Ringer | null;
  tonePlayer: TonePlayer | null;
  htmlDocument: HtmlDocument | null;
  /** Opens the app's page in the system settings. */
  openAppSettings: (() => Promise<void>) | null;
}
