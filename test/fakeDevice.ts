import type {
  AppLifecycle,
  ClipSharer,
  Clock,
  DeviceVerifier,
  LifecycleEvent,
  Ringer,
  RingerMode,
  SessionNotification,
  SessionNotifier,
  TonePlayer,
  VerificationResult,
  WakeLocks,
  WakeState,
} from '../src/ports/device';

/** Follows `Date.now()`, which Jest's fake timers advance. */
export class FakeClock implements Clock {
  /** Time that passed on both clocks while no timer could fire. */
  stalledMs = 0;
  wallClockOffsetMs = 0;
  private readonly originMs = Date.now();

  getMonotonicMs() {
    return Date.now() - this.originMs + this.stalledMs;
  }

  getEpochMs() {
    return Date.now() + this.stalledMs + this.wallClockOffsetMs;
  }
}

class ListenerSet<T> {
  private readonly listeners = new Set<(event: T) => void>();

  subscribe(listener: (event: T) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: T): void {
    this.listeners.forEach((listener) => listener(event));
  }
}

export class FakeLifecycle extends ListenerSet<LifecycleEvent> implements AppLifecycle {}

export class FakeSessionNotifier implements SessionNotifier {
  notification: SessionNotification | null = null;
  private readonly pauseEvents = new ListenerSet<void>();

  async requestPermission() {}

  async show(notification: SessionNotification) {
    this.notification = notification;
  }

  async dismiss() {
    this.notification = null;
  }

  subscribeToPause(listener: () => void) {
    return this.pauseEvents.subscribe(listener);
  }

  pressPause(): void {
    this.pauseEvents.emitEvent();
  }
}

export class FakeWakeLocks implements WakeLocks {
  wakeState: WakeState | null = null;

  async setWakeState(wakeState: WakeState) {
    this.wakeState = wakeState;
  }
}

export class FakeRinger implements Ringer {
  mode: RingerMode = 'sound';
  isPolicyAccessGranted = true;
  rejectsChanges = false;
  settingsOpenCount = 0;

  async hasPolicyAccess() {
    return this.isPolicyAccessGranted;
  }

  async openPolicyAccessSettings() {
    this.settingsOpenCount += 1;
  }

  async setMode(mode: RingerMode) {
    if (this.rejectsChanges) throw new Error(`setMode(${mode}) rejected: rejectsChanges is true.`);
    this.mode = mode;
  }
}

export class FakeTonePlayer implements TonePlayer {
  hasSpeakerSupport = true;
  isPlaying = false;

  isSupported() {
    return this.hasSpeakerSupport;
  }

  start() {
    this.isPlaying = true;
  }

  stop() {
    this.isPlaying = false;
  }
}

export class FakeDeviceVerifier implements DeviceVerifier {
  result: VerificationResult = 'verified';

  async verifyOwner() {
    return this.result;
  }
}

export class FakeClipSharer implements ClipSharer {
  readonly sharedFilePaths: string[] = [];

  async shareClip(filePath: string) {
    this.sharedFilePaths.push(filePath);
  }
}
