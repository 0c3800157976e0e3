import type { Session } from '../../src/domain/records';
import { sumBuckets } from '../../src/domain/totals';
import type { AppServices } from '../../src/services/appServices';
import { isSessionRunning } from '../../src/stores/sessionStore';
import { discardTimers, launchApp } from '../appHarness';
import { createFakePlatform } from '../fakePlatform';
import { BASELINE } from '../frames';
import {
  assertNoOpenRecording,
  assertNothingRunning,
  assertRecordings,
  assertRecovered,
  getEffectiveDeadlineMs,
  takeStorageSnapshot,
  type Stall,
} from './invariants';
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
  private saveRequests: { session: Session; atMs: number }[] = [];
  private killedAtMs = Infinity;
  private recoveryAwaitIndex = 0;
  /** The time that each session spent running, measured outside the controller. */
  private readonly runningMsById = new Map<string, number>();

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
    await jest.advanceTimersByTimeAsync(7_000);
    this.runCommand('finish');
    await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
    this.assertProgress();
    assertNothingRunning(this.app, this.fakes);
    await this.relaunch();
  }

  private async relaunch(): Promise<void> {
    discardTimers();
    const snapshot = takeStorageSnapshot(this.fakes);
    for (const { id, status, totalMs } of snapshot.sessions) {
      if (status === 'finished') expect(totalMs).toBe(this.runningMsById.get(id));
    }
    this.counts.sessionCount = snapshot.sessions.length;
    this.counts.recordingCount += this.fakes.clipRecorder.recordings.length;

    await this.interruptRecovery();
    this.fakes.keyValueStore.rejectsWrites = false;
    this.fakes = createFakePlatform(this.fakes);
    this.saveRequests = [];
    this.killedAtMs = Infinity;
    this.process = new SimulatedProcess(this.fakes, {
      onWriteRequested: (entries) => {
        const text = entries.find(([key]) => key.startsWith('session/'))?.[1];
        if (!text || this.process.isKilled) return;
        this.saveRequests.push({ session: JSON.parse(text).data, atMs: this.nowMs });
      },
      onKilled: () => {
        this.counts.killCount += 1;
        this.killedAtMs = this.nowMs;
      },
    });
    this.app = await launchApp(this.process.platform);
    this.measureRunningTime();
    await this.app.library.listSessions(1);
    await assertRecovered(this.app, this.fakes, snapshot);
  }

  /** Launches under the current storage faults, and kills that process during launch recovery. */
  private async interruptRecovery(): Promise<void> {
    const process = new SimulatedProcess(createFakePlatform(this.fakes));
    process.awaitsUntilKill = this.recoveryAwaitIndex;
    void launchApp(process.platform);
    await jest.advanceTimersByTimeAsync(0);
  }

  private measureRunningTime(): void {
    this.app.session.store.subscribe((state, previous) => {
      if (isSessionRunning(state) === isSessionRunning(previous)) return;
      const { id } = state.session!;
      const signedMs = isSessionRunning(state) ? -this.nowMs : this.nowMs;
      this.runningMsById.set(id, (this.runningMsById.get(id) ?? 0) + signedMs);
    });
  }

  private assertProgress(): void {
    const nowMs = Math.min(this.nowMs, this.killedAtMs);
    this.saveRequests.forEach(({ session, atMs }, index) => {
      expect(sumBuckets(session)).toBe(session.totalMs);
      if (session.status !== 'running') return;
      expect(this.saveRequests[index + 1]?.atMs ?? nowMs).toBeLessThanOrEqual(
        getEffectiveDeadlineMs(atMs + 10_000, this.stalls),
      );
    });
    this.saveRequests = this.saveRequests.slice(-1);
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
