import { createAudioDouble } from './audioDouble';
import { CameraDouble } from './cameraDouble';
import {
  createDeviceModuleDouble,
  createLocalAuthenticationDouble,
  KeepAwakeDouble,
  VolumeManagerDouble,
} from './deviceDoubles';
import { NotifierDouble } from './notifierDouble';
import { createAsyncStorageDouble, createFileSystemDouble } from './storageDoubles';
import { Disk, System, type PhoneOs } from './system';

/** One process on a simulated phone. Pass an earlier `disk` to relaunch. */
export function createPhone(os: PhoneOs, disk = new Disk()) {
  const system = new System(os, disk);
  const camera = new CameraDouble(system);

  return {
    system,
    disk,
    camera,
    notifier: new NotifierDouble(system),
    device: createDeviceModuleDouble(system),
    keepAwake: new KeepAwakeDouble(system),
    volumeManager: new VolumeManagerDouble(),
    audio: createAudioDouble(system),
    asyncStorage: createAsyncStorageDouble(disk),
    fileSystem: createFileSystemDouble(disk),
    localAuthentication: createLocalAuthenticationDouble(),
    sharing: { shareAsync: jest.fn(async (_uri: string, _options: object) => {}) },
    /** JavaScript timers do not fire, while native callbacks and both clocks go on. */
    areTimersStalled: false,

    /** Runs the phone for `durationMs`, one sensor frame at a time. */
    async runFor(durationMs: number, detectionResult = camera.detectionResult) {
      camera.detectionResult = detectionResult;
      const endMs = system.nowMs + durationMs;
      await system.advanceClock(0);
      while (system.nowMs < endMs) {
        const stepMs = Math.min(Math.floor(1000 / camera.framesPerSecond), endMs - system.nowMs);
        const nativeWork = system.advanceClock(stepMs);
        if (this.areTimersStalled) jest.setSystemTime(Date.now() + stepMs);
        else jest.advanceTimersByTime(stepMs);
        camera.deliverFrame();
        await nativeWork;
      }
    },

    /** Deep sleep: both clocks go on, and no timer or frame is delivered. */
    suspendFor(durationMs: number) {
      system.nowMs += durationMs;
      jest.setSystemTime(Date.now() + durationMs);
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
