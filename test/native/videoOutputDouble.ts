import type { Recorder, RecorderSettings, VideoOutputOptions } from 'react-native-vision-camera';

import type { System } from './system';

const FINALIZE_DURATION_MS = 300;

export interface RecorderFaults {
  /** `Infinity` leaves the promise of `startRecording` pending. */
  startDelayMs: number;
  isStartRejected: boolean;
}

interface Recording {
  phase: 'starting' | 'recording' | 'finalizing';
  path: string;
  startedAtMs: number;
  onFinished(): void;
  onError(error: Error): void;
}

/** VisionCamera's video output: CameraX's Recorder on Android, AVCaptureMovieFileOutput on iOS. */
export class VideoOutputDouble {
  outputOrientation = 'up';
  recording: Recording | null = null;

  constructor(
    readonly options: VideoOutputOptions,
    private readonly system: System,
    private readonly faults: RecorderFaults,
  ) {}

  async createRecorder(
    settings: RecorderSettings,
  ): Promise<Pick<Recorder, 'startRecording' | 'stopRecording'>> {
    const { system } = this;
    if (!settings.filePath?.startsWith('/')) throw new Error('filePath must be an absolute path.');
    const isPathIgnored = system.os === 'ios' && this.options.enablePersistentRecorder;
    const path = isPathIgnored ? 'tmp/video.mov' : system.disk.toRelativePath(settings.filePath);
    let ownRecording: Recording | null = null;

    return {
      startRecording: (onFinished, onError) =>
        new Promise((resolve, reject) => {
          if (this.faults.isStartRejected) throw new Error('The encoder is not available.');
          if (this.recording && system.os === 'ios') throw new Error('Recording in progress.');
          if (this.recording && this.recording.phase !== 'finalizing') {
            system.crashes.push('IllegalStateException: A recording is already in progress.');
          }
          const recording: Recording = {
            phase: 'starting',
            path,
            startedAtMs: NaN,
            onFinished: () => onFinished(path, 'stopped'),
            onError: reject,
          };
          this.recording = ownRecording = recording;
          void this.runRecording(recording, settings, () => {
            recording.onError = onError;
            resolve();
          });
        }),

      // Resolves before the file is complete. iOS stops whichever recording has started.
      stopRecording: async () => {
        if (system.os === 'ios') {
          if (this.recording?.phase === 'recording') void this.endRecording();
        } else if (ownRecording === this.recording && ownRecording?.phase !== 'finalizing') {
          void this.endRecording();
        } else {
          throw new Error('Not currently recording!');
        }
      },
    };
  }

  /** The session was reconfigured, stopped or interrupted. */
  handleSourceLoss(): void {
    if (this.options.enablePersistentRecorder) return;
    void this.endRecording(this.system.os === 'ios' ? { error: new Error('Interrupted.') } : {});
  }

  async endRecording({ error, isPlayable = true }: { error?: Error; isPlayable?: boolean } = {}) {
    const { recording } = this;
    if (!recording || recording.phase === 'finalizing') return;
    const hasStarted = recording.phase === 'recording';
    const durationMs = this.system.nowMs - recording.startedAtMs;
    recording.phase = 'finalizing';

    await this.system.waitForDuration(FINALIZE_DURATION_MS);
    if (this.recording === recording) this.recording = null;
    if (!hasStarted) return recording.onError(new Error('No valid data.'));
    if (isPlayable) this.writeFile(recording.path, durationMs);
    if (error) recording.onError(error);
    else recording.onFinished();
  }

  private async runRecording(
    recording: Recording,
    settings: RecorderSettings,
    onStart: () => void,
  ) {
    await this.system.waitForDuration(this.faults.startDelayMs);
    if (recording.phase !== 'starting') return;
    recording.phase = 'recording';
    recording.startedAtMs = this.system.nowMs;
    this.writeFile(recording.path, 0);
    onStart();

    await this.system.waitForDuration((settings.maxDuration ?? Infinity) * 1000);
    if (this.recording === recording) await this.endRecording();
  }

  private writeFile(path: string, durationMs: number): void {
    const bitRate = this.options.targetBitRate ?? 20_000_000;
    this.system.disk.files.set(path, {
      durationMs,
      sizeBytes: 1_024 + Math.round((bitRate / 8) * (durationMs / 1000)),
      hasAudioTrack: this.options.enableAudio === true,
    });
  }
}
