import pLimit from 'p-limit';

import type { ModelWorker } from './modelWorker';
import type { RegionAnalysis } from './regionAnalysis';
import type { Region } from './regions';

/** The model leaks about 8 KB per inference. This is 10 minutes at 5 frames a second. */
export const REPLACEMENT_INFERENCE_COUNT = 3_000;
/** At this count the replacement takes over even if it has not found the tracked face. */
export const MAX_INFERENCE_COUNT = 3 * REPLACEMENT_INFERENCE_COUNT;

/** Keeps one model worker available: replaces it periodically, and restarts it after a failure. */
export class WorkerSupervisor {
  private readonly runExclusive = pLimit(1);
  private active: ModelWorker | undefined;
  private replacement: { worker: ModelWorker; isLoaded: boolean } | undefined;
  private inferenceCount = 0;

  constructor(private readonly spawnWorker: () => ModelWorker) {}

  loadModel(): Promise<void> {
    return this.runWithRestart(async () => {});
  }

  sleep(durationMs: number): Promise<void> {
    return this.runWithRestart((worker) => worker.sleep(durationMs));
  }

  analyzeRegion(frame: VideoFrame, region: Region): Promise<RegionAnalysis> {
    return this.runWithRestart(async (worker) => {
      const analysis = await worker.analyzeRegion(frame, region);
      this.inferenceCount += 1;
      if (this.inferenceCount % REPLACEMENT_INFERENCE_COUNT === 0) this.spawnReplacement();
      await this.warmReplacement(frame, region, analysis.faces.length);
      return analysis;
    });
  }

  /** Terminates the workers after the pending calls. A later call loads the model again. */
  unloadModel(): Promise<void> {
    return this.runExclusive(() => {
      this.discardReplacement();
      this.setActiveWorker(undefined);
    });
  }

  /** Rejects if the model does not load, or if `task` also fails on a new worker. */
  private runWithRestart<Result>(task: (worker: ModelWorker) => Promise<Result>): Promise<Result> {
    const runOnce = async () => {
      const worker = (this.active ??= this.spawnWorker());
      try {
        await worker.loaded;
        return await task(worker);
      } catch (error) {
        this.setActiveWorker(undefined);
        throw error;
      }
    };
    return this.runExclusive(() => (this.active ? runOnce().catch(runOnce) : runOnce()));
  }

  private setActiveWorker(worker: ModelWorker | undefined): void {
    this.active?.terminate();
    this.active = worker;
    this.inferenceCount = 0;
  }

  private spawnReplacement(): void {
    if (this.replacement) return;
    const replacement = { worker: this.spawnWorker(), isLoaded: false };
    this.replacement = replacement;
    replacement.worker.loaded.then(
      () => (replacement.isLoaded = true),
      () => this.replacement === replacement && this.discardReplacement(),
    );
  }

  private discardReplacement(): void {
    this.replacement?.worker.terminate();
    this.replacement = undefined;
  }

  /**
   * Gives a loaded replacement the same input, and promotes it once it finds `faceCount` faces.
   * An earlier switch would lose a turned or lowered face, which only tracking can hold.
   */
  private async warmReplacement(frame: VideoFrame, region: Region, faceCount: number) {
    if (!this.replacement?.isLoaded) return;
    const { worker } = this.replacement;
    try {
      const { faces } = await worker.analyzeRegion(frame, region);
      if (faces.length < faceCount && this.inferenceCount < MAX_INFERENCE_COUNT) return;
      this.replacement = undefined;
      this.setActiveWorker(worker);
    } catch {
      this.discardReplacement();
    }
  }
}
