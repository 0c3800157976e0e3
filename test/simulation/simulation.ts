import type { AppServices } from '../../src/services/appServices';
import { isSessionRunning } from '../../src/stores/sessionStore';
import { discardTimers, launchApp } from '../appHarness';
import { createFakePlatform } from '../fakePlatform';
import { BASELINE } from '../frames';
import {
  assertNoOpenRecording,
  assertNothingRunning,
  assertPlayableFilesKept,
  assertRecordings,
  assertRecovered,
  takeStorageSnapshot,
  type Stall,
} from './invariants';
import { SaveMonitor } from './saveMonitor';
import { CAMERA_OUTPUTS, type Action, type Command } from './scenario';
import { SimulatedProcess } from './simulatedProcess';

/** Long enough for every slow fake and every timeout to end. */
const DRAIN_DURATION_MS = 60_000;

/** Runs the real services through one scenario on Jest's fake timers and asserts the invariants. */
export class Simulation {
  readonly counts = { sessionCount: 0, killCount: 0, recordingCount: 0 };
  private fakes = createFakePlatform();
  private process!: SimulatedProcess;
  private app!: AppServices;
  private readonly stalls: Stall[] = [];
  private saveMonitor = new SaveMonitor();
  /** Whether the app has shown a failed save since the last check. */
  private hasSaveFailed = false;
  private killedAtMs = Infinity;
  private recoveryAwaitIndex = 0;

  private get nowMs() {
    return this.fakes.clock.getMonotonicMs();
  }

  async runScenario(actions: Action[]): Promise<void> {
    await this.relaunch();
    await this.runAction({ type: 'tap', command: 'begin', tapCount: 1 });
    for (const action of actions) {
      await this.runAction(action);
      this.assertProgress();
      if (this.process.isKilled) await this.relaunch();
      if (!this.app.session.store.getState().session) this.runCommand('begin');
    }

    this.process.awaitsUntilKill = Infinity;
    await this.runAction({
      type: 'set_storage',
      rejectsWrites: false,
      latencyMs: 0,
      freeBytes: 1e10,
    });
    await this.assertNormalOperation();
    this.runCommand('finish');
    await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
    this.assertProgress();
    assertNothingRunning(this.app, this.fakes);
    await this.relaunch();
  }

  /** Whatever came before, working devices give a clip for a trigger and a released camera on pause. */
  private async assertNormalOperation(): Promise<void> {
    const { clipRecorder, faceAnalyzer } = this.fakes;
    clipRecorder.behavior = createFakePlatform().clipRecorder.behavior;
    await this.runAction({ type: 'play', outputName: 'noFrames', durationMs: DRAIN_DURATION_MS });
    this.runCommand('begin');
    this.runCommand('resume');
    const recordingCount = clipRecorder.recordings.length;
    await this.runAction({ type: 'play', outputName: 'eyesClosed', durationMs: 4_000 });
    await this.runAction({ type: 'tap', command: 'pause', tapCount: 1 });
    expect(clipRecorder.recordings.slice(recordingCount)).toMatchObject([
      { hasPlayableFile: true },
    ]);
    expect(faceAnalyzer.facing).toBeNull();
    this.runCommand('resume');
  }

  private async relaunch(): Promise<void> {
    discardTimers();
    const snapshot = takeStorageSnapshot(this.fakes);
    assertPlayableFilesKept(this.fakes);
    this.counts.sessionCount = snapshot.sessions.length;
    this.counts.recordingCount += this.fakes.clipRecorder.recordings.length;

    await this.interruptRecovery();
    this.fakes.keyValueStore.rejectsWrites = false;
    this.fakes = createFakePlatform(this.fakes);
    this.saveMonitor = new SaveMonitor();
    this.killedAtMs = Infinity;
    this.process = new SimulatedProcess(this.fakes, {
      onWriteRequested: (entries) => {
        const text = entries.find(([key]) => key.startsWith('session/'))?.[1];
        if (!text || this.process.isKilled) return;
        this.saveMonitor.recordSave(JSON.parse(text).data, this.nowMs);
      },
      onKilled: () => {
        this.counts.killCount += 1;
        this.killedAtMs = this.nowMs;
      },
    });
    this.app = await launchApp(this.process.platform);
    this.observeSessionStore();
    await this.app.library.listSessions(1);
    await assertRecovered(this.app, this.fakes, snapshot);
  }

  /** Launches under the current storage faults, and kills that process during launch recovery. */
  private async interruptRecovery(): Promise<void> {
    const recoveringProcess = new SimulatedProcess(createFakePlatform(this.fakes));
    recoveringProcess.awaitsUntilKill = this.recoveryAwaitIndex;
    void launchApp(recoveringProcess.platform);
    await jest.advanceTimersByTimeAsync(0);
  }

  private observeSessionStore(): void {
    this.app.session.store.subscribe((state, previous) => {
      this.hasSaveFailed ||= state.session?.hasSaveFailed ?? false;
      if (this.process.isKilled || isSessionRunning(state) === isSessionRunning(previous)) return;
      this.saveMonitor.recordRunning(state.session!.id, isSessionRunning(state), this.nowMs);
    });
  }

  private assertProgress(): void {
    const nowMs = Math.min(this.nowMs, this.killedAtMs);
    this.saveMonitor.assertSaves(this.stalls, nowMs, !this.hasSaveFailed);
    this.hasSaveFailed = this.app.session.store.getState().session?.hasSaveFailed ?? false;
    if (this.process.isKilled) return;
    assertRecordings(this.fakes.clipRecorder.recordings, this.stalls, nowMs);
    if (!isSessionRunning(this.app.session.store.getState())) assertNoOpenRecording(this.fakes);
  }

  private runCommand(command: Command): void {
    const { session, tone } = this.app;
    const handlers = {
      begin: () => void session.beginSession('front', BASELINE),
      pause: session.pauseSession,
      resume: session.resumeSession,
      finish: session.finishSession,
      tone: tone.startTone,
    };
    handlers[command]();
  }

  private stallProcess(durationMs: number): void {
    this.stalls.push({ startMs: this.nowMs, endMs: this.nowMs + durationMs });
    this.fakes.clock.stalledMs += durationMs;
  }

  private async runAction(action: Action): Promise<void> {
    const { fakes } = this;
    switch (action.type) {
      case 'play':
        fakes.faceAnalyzer.output = CAMERA_OUTPUTS[action.outputName];
        await jest.advanceTimersByTimeAsync(action.durationMs);
        break;
      case 'stall_timers':
        fakes.faceAnalyzer.output = CAMERA_OUTPUTS[action.outputName];
        for (let elapsedMs = 0; elapsedMs < action.durationMs; elapsedMs += 200) {
          this.stallProcess(200);
          fakes.faceAnalyzer.emitOutput();
          await jest.advanceTimersByTimeAsync(0);
        }
        break;
      case 'stall_process':
        this.stallProcess(action.durationMs);
        break;
      case 'tap':
        for (let index = 0; index < action.tapCount; index++) this.runCommand(action.command);
        break;
      case 'lifecycle':
        fakes.lifecycle.emitEvent(action.event);
        break;
      case 'set_wall_clock':
        fakes.clock.wallClockOffsetMs = action.offsetMs;
        break;
      case 'set_recorder':
        fakes.clipRecorder.behavior = action.behavior;
        break;
      case 'set_storage':
        fakes.keyValueStore.rejectsWrites = action.rejectsWrites || action.freeBytes === 0;
        fakes.clipStorage.freeBytes = action.freeBytes;
        this.process.storeLatencyMs = action.latencyMs;
        break;
      case 'schedule_kill':
        this.process.awaitsUntilKill = action.awaitIndex;
        this.recoveryAwaitIndex = action.recoveryAwaitIndex;
        break;
    }
    await jest.advanceTimersByTimeAsync(0);
  }
}
