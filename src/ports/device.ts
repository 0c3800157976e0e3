import type { Language, SoundMode } from '../domain/records';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds from an arbitrary origin. Never decreases; on a phone it runs through sleep. */
  getMonotonicMs(): number;
  /** Wall-clock milliseconds since the Unix epoch. May jump in either direction. */
  getEpochMs(): number;
}

/** Unlike the global timers on Android, these also fire while the screen is off. */
export type Timers = Pick<typeof globalThis, 'setTimeout' | 'clearTimeout'>;

/** `destroyed`: Android destroyed the Activity without recreating it; the process keeps running. */
export type LifecycleEvent = 'active' | 'background' | 'destroyed';

export interface AppLifecycle {
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
}

export interface SessionNotification {
  channelName: string;
  title: string;
  body: string;
  pauseLabel: string;
  elapsedMs: number;
  /** While true, the notification counts on from `elapsedMs` and offers the Pause action. */
  isRunning: boolean;
}

/** The ongoing notification and the foreground service behind it. */
export interface SessionNotifier {
  /** Resolves whatever the answer; the service runs without the permission. */
  requestPermission(): Promise<void>;
  /** Starts the service as soon as the system allows it, or updates its notification. */
  show(notification: SessionNotification): Promise<void>;
  /** Stops the service and discards pending updates. */
  dismiss(): Promise<void>;
  subscribeToPause(listener: () => void): Unsubscribe;
}

export interface WakeState {
  /** Effective only in the foreground. */
  keepScreenOn: boolean;
  /** @platform android */
  keepScreenOnOverOtherApps: boolean;
  /** @platform android */
  keepCpuAwake: boolean;
}

export interface WakeLocks {
  /** The state persists through app switches and Activity recreation until the next call. */
  setWakeState(wakeState: WakeState): Promise<void>;
}

export type RingerMode = Exclude<SoundMode, 'device'>;

export interface Ringer {
  hasPolicyAccess(): Promise<boolean>;
  openPolicyAccessSettings(): Promise<void>;
  /** Rejects when the system refuses the change. */
  setMode(mode: RingerMode): Promise<void>;
}

export interface TonePlayer {
  /** Whether the speaker reports support for 20 kHz at a 48 kHz rate. Called once a second. */
  isSupported(): boolean;
  /** The audio engine ends the tone after `maxDurationMs` even if JavaScript timers stall. */
  start(maxDurationMs: number): void;
  /** Idempotent. */
  stop(): void;
}

export type VerificationResult = 'verified' | 'failed' | 'no_lock';

export interface DeviceVerifier {
  /** Runs the biometric or PIN check. A cancelled check is `failed`. */
  verifyOwner(promptMessage: string): Promise<VerificationResult>;
}

export interface ClipSharer {
  /** Opens the share sheet for a `ClipStorage` path. Resolves on cancel too; rejects on failure. */
  shareClip(filePath: string): Promise<void>;
}

/** The DOM settings that React Native and expo-video have no prop for. */
export interface HtmlDocument {
  setLanguage(language: Language): void;
  configureVideoElement(element: HTMLVideoElement): void;
}
