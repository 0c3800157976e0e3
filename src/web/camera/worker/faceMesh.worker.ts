import { expose } from 'comlink';
import { delay } from 'es-toolkit/promise';

import type { ModelRole } from '../regionAnalysis';
import type { Region } from '../regions';
import { loadRegionAnalyzer } from './regionAnalyzer';
import type { RegionAnalyzer } from './regionAnalyzer';

let regionAnalyzer: RegionAnalyzer;

const workerApi = {
  async loadModel(role: ModelRole) {
    regionAnalyzer = await loadRegionAnalyzer(role);
  },
  /** `frame` is this worker's clone; the caller closes its own. */
  analyzeRegion: (frame: VideoFrame, region: Region) =>
    regionAnalyzer(frame, region).finally(() => frame.close()),
  /** A hidden tab throttles the timers of the page, but not those of a worker. */
  sleep: (durationMs: number) => delay(durationMs),
};

export type WorkerApi = typeof workerApi;

// The library leaves a failed download as an unhandled rejection and never settles its promise.
self.addEventListener('unhandledrejection', (event) => reportError(event.reason));

expose(workerApi);
