import type { Session } from '../../src/domain/records';
import { sumBuckets } from '../../src/domain/totals';
import { getEffectiveDeadlineMs, type Stall } from './invariants';

interface SaveRequest {
  session: Session;
  expectedTotalMs: number;
}

/** Measures the running time of one process's sessions independently, and checks their saves. */
export class SaveMonitor {
  private readonly completedMsById = new Map<string, number>();
  private runningSinceMs: number | null = null;
  /** The latest save or start of running, while a session runs. */
  private intervalStartMs: number | null = null;
  private readonly intervals: [startMs: number, endMs: number][] = [];
  private readonly requests: SaveRequest[] = [];

  recordRunning(sessionId: string, isRunning: boolean, nowMs: number): void {
    this.completedMsById.set(sessionId, this.getRunningMs(sessionId, nowMs));
    this.runningSinceMs = isRunning ? nowMs : null;
    this.endInterval(nowMs);
  }

  recordSave(session: Session, nowMs: number): void {
    if (session.status === 'interrupted') return;
    this.requests.push({ session, expectedTotalMs: this.getRunningMs(session.id, nowMs) });
    this.endInterval(nowMs);
  }

  /** A retry repeats older totals, so a shortfall is allowed unless `haveWritesSucceeded`. */
  assertSaves(stalls: Stall[], nowMs: number, haveWritesSucceeded: boolean): void {
    for (const { session, expectedTotalMs } of this.requests.splice(0)) {
      expect(sumBuckets(session)).toBe(session.totalMs);
      expect(session.totalMs).toBeLessThanOrEqual(expectedTotalMs);
      if (session.status === 'finished') expect(session.totalMs).toBe(expectedTotalMs);
      // The interval since the last frame, at most 2 s, is not accounted yet.
      if (haveWritesSucceeded)
        expect(session.totalMs).toBeGreaterThanOrEqual(expectedTotalMs - 2_000);
    }
    const openInterval = [this.intervalStartMs ?? nowMs, nowMs] as const;
    for (const [startMs, endMs] of [...this.intervals.splice(0), openInterval]) {
      expect(endMs).toBeLessThanOrEqual(getEffectiveDeadlineMs(startMs + 10_000, stalls));
    }
  }

  private getRunningMs(sessionId: string, nowMs: number): number {
    return (this.completedMsById.get(sessionId) ?? 0) + nowMs - (this.runningSinceMs ?? nowMs);
  }

  private endInterval(nowMs: number): void {
    if (this.intervalStartMs !== null) this.intervals.push([this.intervalStartMs, nowMs]);
    this.intervalStartMs = this.runningSinceMs === null ? null : nowMs;
  }
}
