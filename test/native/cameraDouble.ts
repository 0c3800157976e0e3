import type { MirrorMode, VideoOutputOptions } from 'react-native-vision-camera';
import type { Face, FaceDetectorOutputOptions } from 'react-native-vision-camera-face-detector';

import type { System } from './system';
import { readAnalysisIntervalMs } from './throttlePatch';
import { VideoOutputDouble, type RecorderFaults } from './videoOutputDouble';

const OPEN_DURATION_MS = 400;

export function buildFace(overrides: Partial<Face> = {}): Face {
  return {
    bounds: { x: 100, y: 150, width: 240, height: 240 },
    frameWidth: 480,
    frameHeight: 640,
    leftEyeOpenProbability: 0.95,
    rightEyeOpenProbability: 0.95,
    yawAngle: 2,
    pitchAngle: -8,
    rollAngle: 1,
    ...overrides,
  } as Face;
}

export function buildEyesFace(score: number | undefined): Face {
  return buildFace({ leftEyeOpenProbability: score, rightEyeOpenProbability: score });
}

export const READING = [buildFace()];
export const EYES_CLOSED = [buildEyesFace(0.02)];

export class PreviewOutputDouble {
  mountedViewCount = 0;

  /** Returns the function that detaches the view. */
  attachView(): () => void {
    this.mountedViewCount += 1;
    return () => {
      this.mountedViewCount -= 1;
    };
  }
}

class FaceOutputDouble {
  outputOrientation = 'up';
  lastIntervalIndex: number | null = null;
  isDisposed = false;

  constructor(
    readonly options: FaceDetectorOutputOptions,
    private readonly system: System,
  ) {}

  dispose() {
    if (this.system.os === 'android') {
      this.system.crashes.push('ExecutorService.close() is missing below API level 35.');
    }
    this.isDisposed = true;
  }
}

interface Connection {
  input: { position: string };
  outputs: { output: object; mirrorMode: MirrorMode }[];
}

export class SessionDouble {
  position: string | undefined;
  outputs: object[] = [];
  mirroredOutputs: object[] = [];
  /** iOS detaches a removed output only when the session is deallocated, at an unknown time. */
  readonly attachedOutputs = new Set<object>();
  isStarted = false;
  /** Android: the lifecycle is destroyed, after which `start` resolves with no effect. */
  isDestroyed = false;
  opensAtMs = 0;
  readonly errorListeners = new Set<() => void>();
  readonly interruptionListeners = new Set<() => void>();

  constructor(
    private readonly system: System,
    private readonly allSessions: SessionDouble[],
  ) {}

  findOutput<T>(type: new (...args: never[]) => T): T | undefined {
    return this.outputs.find((output): output is T & object => output instanceof type);
  }

  async configure([connection]: Connection[]) {
    await this.system.waitForDuration(20);
    const outputs = connection?.outputs.map(({ output }) => output) ?? [];
    this.unbindOutputs();
    if (
      this.allSessions.some((session) => session.outputs.some((output) => outputs.includes(output)))
    ) {
      throw new Error('The output is already connected to a different Camera Session!');
    }
    if (this.system.os === 'ios') outputs.forEach((output) => this.attachOutput(output));
    this.outputs = outputs;
    this.position = connection?.input.position;
    this.mirroredOutputs = (connection?.outputs ?? [])
      .filter(({ output, mirrorMode }) => this.isMirrored(output, mirrorMode))
      .map(({ output }) => output);
    this.opensAtMs = this.system.nowMs + OPEN_DURATION_MS;
  }

  async start() {
    this.isStarted = true;
  }

  async stop() {
    this.isStarted = false;
    this.findOutput(VideoOutputDouble)?.handleSourceLoss();
  }

  dispose() {
    this.isDestroyed = true;
    if (this.system.os === 'android') this.unbindOutputs();
  }

  addOnErrorListener(listener: () => void) {
    this.errorListeners.add(listener);
    return { remove: () => this.errorListeners.delete(listener) };
  }

  addOnInterruptionStartedListener(listener: () => void) {
    this.interruptionListeners.add(listener);
    return { remove: () => this.interruptionListeners.delete(listener) };
  }

  private isMirrored(output: object, mirrorMode: MirrorMode): boolean {
    if (mirrorMode !== 'auto') return mirrorMode === 'on';
    const isMirroredByDefault =
      this.system.os === 'android' || output instanceof PreviewOutputDouble;
    return this.position === 'front' && isMirroredByDefault;
  }

  private attachOutput(output: object) {
    if (
      this.allSessions.some((session) => session !== this && session.attachedOutputs.has(output))
    ) {
      this.system.crashes.push('An AVCaptureOutput was attached to a second AVCaptureSession.');
    }
    this.attachedOutputs.add(output);
  }

  /** Android unbinds the outputs of every session in the process. */
  private unbindOutputs() {
    for (const session of this.system.os === 'android' ? this.allSessions : [this]) {
      session.findOutput(VideoOutputDouble)?.handleSourceLoss();
      session.outputs = [];
    }
  }
}

/** The `VisionCamera` object and the face detector, over a simulated sensor. */
export class CameraDouble {
  /** What ML Kit returns for the next frames. */
  detectionResult: Face[] | Error = READING;
  framesPerSecond = 15;
  positions = ['front', 'back'];
  /** Another app holds the camera. */
  isBusy = false;
  permissionAnswer: 'authorized' | 'denied' = 'authorized';
  permissionRequestCount = 0;
  inferenceCount = 0;
  readonly recorderFaults: RecorderFaults = { startDelayMs: 100, isStartRejected: false };
  readonly sessions: SessionDouble[] = [];
  readonly faceOutputs: FaceOutputDouble[] = [];
  readonly videoOutputs: VideoOutputDouble[] = [];
  readonly orientationListeners = new Map<object, (orientation: string) => void>();
  private readonly analysisIntervalMs: number | null;

  constructor(private readonly system: System) {
    this.analysisIntervalMs = readAnalysisIntervalMs(system.os);
    system.events.on('activityDestroyed', () => {
      for (const session of this.sessions) session.isDestroyed = true;
    });
    system.events.on('appState', (appState) => {
      if (system.os === 'ios' && appState === 'background') this.videoOutput?.handleSourceLoss();
    });
  }

  /** The session that holds the camera, which is what the privacy indicator shows. */
  get openSession() {
    return this.sessions.find(
      (session) => session.isStarted && !session.isDestroyed && session.outputs.length > 0,
    );
  }

  get videoOutput() {
    return this.openSession?.findOutput(VideoOutputDouble);
  }

  get faceOutput() {
    return this.openSession?.findOutput(FaceOutputDouble);
  }

  get previewOutput() {
    return this.openSession?.findOutput(PreviewOutputDouble);
  }

  get cameraPermissionStatus() {
    return this.system.cameraPermission;
  }

  async requestCameraPermission() {
    const requestIndex = ++this.permissionRequestCount;
    await this.system.showDialog(1_000, () => {
      this.system.cameraPermission = this.permissionAnswer;
    });
    // Android keeps only the latest result listener.
    if (requestIndex !== this.permissionRequestCount) await this.system.waitForDuration(Infinity);
    return this.permissionAnswer === 'authorized';
  }

  async createDeviceFactory() {
    return {
      getDefaultCamera: (position: string) =>
        this.positions.includes(position) ? { position } : undefined,
    };
  }

  async createCameraSession() {
    const session = new SessionDouble(this.system, this.sessions);
    this.sessions.push(session);
    return session;
  }

  createPreviewOutput() {
    return new PreviewOutputDouble();
  }

  createVideoOutput(options: VideoOutputOptions) {
    const output = new VideoOutputDouble(options, this.system, this.recorderFaults);
    this.videoOutputs.push(output);
    return output;
  }

  createFaceDetectorOutput(options: FaceDetectorOutputOptions) {
    const output = new FaceOutputDouble(options, this.system);
    this.faceOutputs.push(output);
    return output;
  }

  createOrientationManager() {
    const manager = {
      startOrientationUpdates: (listener: (orientation: string) => void) => {
        this.orientationListeners.set(manager, listener);
      },
      stopOrientationUpdates: () => {
        this.orientationListeners.delete(manager);
      },
    };
    return manager;
  }

  /** Delivers one sensor frame through the throttle, with the interval of the installed patch. */
  deliverFrame(): void {
    const { faceOutput, analysisIntervalMs, detectionResult } = this;
    if (!faceOutput || !this.isStreaming()) return;
    if (analysisIntervalMs !== null) {
      const intervalIndex = Math.floor(this.system.nowMs / analysisIntervalMs);
      if (intervalIndex === faceOutput.lastIntervalIndex) return;
      faceOutput.lastIntervalIndex = intervalIndex;
    }
    this.inferenceCount += 1;
    if (detectionResult instanceof Error) faceOutput.options.onError(detectionResult);
    else if (faceOutput.options.runClassifications) {
      faceOutput.options.onFacesDetected(detectionResult);
    }
  }

  private isStreaming(): boolean {
    const { os, appState, nowMs, isForegroundServiceRunning } = this.system;
    if (this.isBusy || nowMs < (this.openSession?.opensAtMs ?? Infinity)) return false;
    if (os === 'ios') return appState !== 'background';
    // On Android, a bound preview without a surface stalls every output.
    if (appState === 'background') return isForegroundServiceRunning && !this.previewOutput;
    return this.previewOutput?.mountedViewCount !== 0;
  }
}
