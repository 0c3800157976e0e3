import type { AnalyzedFrame } from '../src/domain/frame';
import type { CameraFacing } from '../src/domain/records';
import { FRAME_INTERVAL_MS } from '../src/domain/thresholds';
import type {
  CameraFailure,
  ClipRecorder,
  ClipRecording,
  FaceAnalyzer,
  FaceAnalyzerListener,
} from '../src/ports/camera';
import type { Clock } from '../src/ports/device';
import type { ClipFileInfo } from '../src/ports/storage';
import type { FakeClipStorage } from './fakeStorage';
import { READING } from './frames';

/** While started, emits `output` every 200 ms of timer time. */
export class FakeFaceAnalyzer implements FaceAnalyzer {
  /** A frame, a failure, or null for a camera that delivers nothing. */
  output: AnalyzedFrame | CameraFailure | null = READING;
  /** Null while the camera is released. */
  facing: CameraFacing | null = null;
  startCount = 0;
  permissionRequestCount = 0;
  private listener: FaceAnalyzerListener | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;

  async requestPermission() {
    this.permissionRequestCount += 1;
  }

  async start(facing: CameraFacing, listener: FaceAnalyzerListener) {
    if (this.facing) throw new Error(`start(${facing}) was called before stop().`);
    this.facing = facing;
    this.listener = listener;
    this.startCount += 1;
    this.timer = setInterval(() => this.emitOutput(), FRAME_INTERVAL_MS);
  }

  async stop() {
    clearInterval(this.timer);
    this.facing = null;
    this.listener = null;
  }

  emitOutput(): void {
    if (typeof this.output === 'string') this.listener?.onFailure(this.output);
    else if (this.output) this.listener?.onFrame(this.output);
  }
}

/** A delay of Infinity never elapses. */
export interface RecorderBehavior {
  startDelayMs: number;
  stopDelayMs: number;
  /** Time from `start` to a recording error. */
  failureDelayMs: number;
  /** Whether a file plays after an error or a kill, as a fragmented MP4 does. */
  isPartialFilePlayable: boolean;
}

export interface RecordingLogEntry {
  filePath: string;
  requestedAtMs: number;
  stopRequestedAtMs: number | null;
  closedAtMs: number | null;
  hasPlayableFile: boolean;
}

function scheduleCallback(callback: () => void, delayMs: number) {
  if (delayMs === 0) callback();
  return delayMs > 0 && delayMs < Infinity ? setTimeout(callback, delayMs) : undefined;
}

export class FakeClipRecorder implements ClipRecorder {
  readonly recordings: RecordingLogEntry[] = [];
  behavior: RecorderBehavior = {
    startDelayMs: 0,
    stopDelayMs: 0,
    failureDelayMs: Infinity,
    isPartialFilePlayable: true,
  };

  constructor(
    private readonly clock: Clock,
    private readonly clipStorage: FakeClipStorage,
  ) {}

  getFileExtension() {
    return 'mp4';
  }

  start(filePath: string): ClipRecording {
    const { startDelayMs, stopDelayMs, failureDelayMs, isPartialFilePlayable } = this.behavior;
    const getNowMs = () => this.clock.getMonotonicMs();
    const entry: RecordingLogEntry = {
      filePath,
      requestedAtMs: getNowMs(),
      stopRequestedAtMs: null,
      closedAtMs: null,
      hasPlayableFile: false,
    };
    this.recordings.push(entry);

    const timers: ReturnType<typeof scheduleCallback>[] = [];
    const schedule = (callback: () => void, delayMs: number) => {
      if (entry.closedAtMs === null) timers.push(scheduleCallback(callback, delayMs));
    };
    let firstFrameAtMs: number | null = null;
    const writeFile = (isPlayable: boolean): ClipFileInfo => {
      const recordedMs = Math.max(1, getNowMs() - (firstFrameAtMs ?? 0));
      const fileInfo = { durationMs: isPlayable ? recordedMs : 0, sizeBytes: recordedMs * 125 };
      entry.hasPlayableFile = isPlayable;
      this.clipStorage.files.set(filePath, fileInfo);
      return fileInfo;
    };

    let closeFile: (hasFailed: boolean) => void;
    const finished = new Promise<ClipFileInfo>((resolve, reject) => {
      closeFile = (hasFailed) => {
        entry.closedAtMs = getNowMs();
        timers.forEach((timer) => clearTimeout(timer));
        const fileInfo = firstFrameAtMs !== null && writeFile(!hasFailed || isPartialFilePlayable);
        if (fileInfo && !hasFailed) resolve(fileInfo);
        else reject(new Error(`Recording of "${filePath}" failed.`));
      };
      schedule(() => closeFile(true), failureDelayMs);
    });
    const started = new Promise<void>((resolve) => {
      schedule(() => {
        firstFrameAtMs = getNowMs();
        writeFile(isPartialFilePlayable);
        resolve();
      }, startDelayMs);
    });

    return {
      started,
      finished,
      stop() {
        if (entry.stopRequestedAtMs !== null) return;
        entry.stopRequestedAtMs = getNowMs();
        schedule(() => closeFile(false), stopDelayMs);
      },
    };
  }
}
