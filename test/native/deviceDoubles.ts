import type { System } from './system';

/** The local Expo module. Each platform has only its own functions. */
export function createDeviceModuleDouble(system: System) {
  const state = { isCpuLockHeld: false, isScreenLockHeld: false, hasUltrasoundSpeaker: true };
  const androidFunctions = {
    setWakeLocks(keepCpuAwake: boolean, keepScreenOn: boolean) {
      state.isCpuLockHeld = keepCpuAwake;
      state.isScreenLockHeld = keepScreenOn;
    },
    canPlayNearUltrasound: (rateHz: number) => state.hasUltrasoundSpeaker && rateHz <= 48_000,
    waitForDuration: (durationMs: number) => system.waitForDuration(durationMs),
  };
  const iosFunctions = {
    async createDirectoryWithoutBackup(uri: string) {
      system.disk.pathsWithoutBackup.add(system.disk.toRelativePath(uri));
    },
  };

  return {
    state,
    ...(system.os === 'android' ? androidFunctions : iosFunctions),
    getMonotonicMs: () => system.nowMs,
    async readVideoDurationMs(uri: string) {
      const file = system.disk.files.get(system.disk.toRelativePath(uri));
      if (!file) throw new Error(`Cannot open "${uri}".`);
      return file.durationMs;
    },
    addListener(eventName: 'onActivityDestroy', listener: () => void) {
      system.events.on(eventName, listener);
      return { remove: () => system.events.off(eventName, listener) };
    },
  };
}

export class KeepAwakeDouble {
  isWindowFlagSet = false;
  private readonly tags = new Set<string>();

  constructor(private readonly system: System) {
    system.events.on('activityDestroyed', () => (this.isWindowFlagSet = false));
  }

  async activateKeepAwakeAsync(tag: string) {
    this.assertActivity();
    if (this.tags.size === 0) this.isWindowFlagSet = true;
    this.tags.add(tag);
  }

  async deactivateKeepAwake(tag: string) {
    this.assertActivity();
    this.tags.delete(tag);
    if (this.tags.size === 0) this.isWindowFlagSet = false;
  }

  private assertActivity() {
    if (!this.system.hasActivity) throw new Error('The current activity is no longer available.');
  }
}

/** Values of Android's `AudioManager.RINGER_MODE_*`. */
export const SYSTEM_RINGER_MODE = { silent: 0, vibrate: 1, normal: 2 };

/** The native module of react-native-volume-manager. */
export class VolumeManagerDouble {
  ringerMode = SYSTEM_RINGER_MODE.normal;
  hasPolicyAccess = false;
  isDoNotDisturbOn = false;
  isSettingsScreenOpen = false;

  addListener() {}

  removeListeners() {}

  async checkDndAccess() {
    return this.hasPolicyAccess;
  }

  /** Resolves true for opening the screen, not for a grant. */
  async requestDndAccess() {
    this.isSettingsScreenOpen = true;
    return true;
  }

  async setRingerMode(mode: number) {
    const changesPolicy =
      this.isDoNotDisturbOn || [mode, this.ringerMode].includes(SYSTEM_RINGER_MODE.silent);
    if (changesPolicy && !this.hasPolicyAccess) {
      throw new Error('Not allowed to change Do Not Disturb state');
    }
    this.ringerMode = mode;
  }
}

export function createLocalAuthenticationDouble() {
  return {
    SecurityLevel: { NONE: 0, SECRET: 1 },
    getEnrolledLevelAsync: jest.fn(async () => 1),
    authenticateAsync: jest.fn(async (_options: object) => ({ success: true })),
  };
}
