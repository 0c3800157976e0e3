import { EventEmitter } from 'node:events';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

export type PhoneOs = 'android' | 'ios';

export interface VideoFile {
  sizeBytes: number;
  /** 0 while the container has no index, which makes the file unplayable. */
  durationMs: number;
  hasAudioTrack: boolean;
}

/** What survives a relaunch. File paths are relative to the document directory. */
export class Disk {
  documentPath = '/data/App Data/Documents/';
  freeBytes: number | null = 10_000_000_000;
  readonly files = new Map<string, VideoFile>();
  readonly keyValues = new Map<string, string>();
  readonly pathsWithoutBackup = new Set<string>();

  /** Accepts a `file://` URI or an absolute path. Throws for a location outside the sandbox. */
  toRelativePath(location: string): string {
    const path = location.startsWith('file://') ? decodeURIComponent(location.slice(7)) : location;
    if (!path.startsWith(this.documentPath)) throw new Error(`No access to path "${path}".`);
    return path.slice(this.documentPath.length).replace(/\/$/, '');
  }

  listFilesUnder(location: string): string[] {
    const root = this.toRelativePath(location);
    return [...this.files.keys()].filter((path) => path === root || path.startsWith(`${root}/`));
  }
}

/** The operating system under the library doubles. Its clock is independent of JavaScript timers. */
export class System {
  nowMs = 5_000_000;
  appState: 'active' | 'inactive' | 'background' = 'active';
  hasActivity = true;
  cameraPermission: 'not-determined' | 'authorized' | 'denied' = 'authorized';
  isForegroundServiceRunning = false;
  /** Uncaught native exceptions. The harness fails any test that causes one. */
  readonly crashes: string[] = [];
  readonly events = new EventEmitter();
  private tasks: { dueMs: number; run(): void }[] = [];

  constructor(
    readonly os: PhoneOs,
    readonly disk: Disk,
  ) {}

  /** Resolves after `durationMs` of native time. */
  waitForDuration(durationMs: number): Promise<void> {
    return new Promise((run) => this.tasks.push({ dueMs: this.nowMs + durationMs, run }));
  }

  async advanceClock(durationMs: number): Promise<void> {
    this.nowMs += durationMs;
    const dueTasks = this.tasks.filter((task) => task.dueMs <= this.nowMs);
    this.tasks = this.tasks.filter((task) => task.dueMs > this.nowMs);
    dueTasks.forEach((task) => task.run());
    await waitForNextTurn();
  }

  setAppState(appState: System['appState']): void {
    this.appState = appState;
    if (appState === 'active') this.hasActivity = true;
    this.events.emit('appState', appState);
  }

  /** A system dialog pauses the Android Activity and makes an iOS app inactive. */
  async showDialog(durationMs: number, applyAnswer: () => void): Promise<void> {
    await this.waitForDuration(50);
    this.setAppState(this.os === 'android' ? 'background' : 'inactive');
    await this.waitForDuration(durationMs);
    applyAnswer();
    this.setAppState('active');
  }

  destroyActivity({ isChangingConfigurations = false } = {}): void {
    this.setAppState('background');
    this.hasActivity = false;
    this.events.emit('activityDestroyed');
    if (!isChangingConfigurations) this.events.emit('onActivityDestroy');
  }
}
