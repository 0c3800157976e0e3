import { wrap } from 'comlink';
import pTimeout from 'p-timeout';

import type { ModelRole } from './regionAnalysis';
import type { WorkerApi } from './worker/faceMesh.worker';

/** Each call rejects if the worker crashes, hangs or is terminated. */
export interface ModelWorker extends Omit<WorkerApi, 'loadModel'> {
  /** Resolves when the model has run its first inference. */
  loaded: Promise<void>;
  terminate(): void;
}

/** Includes the download of 10 MB on first use. */
const LOAD_TIMEOUT_MS = 120_000;
const CALL_TIMEOUT_MS = 3_000;

export function spawnModelWorker(role: ModelRole): ModelWorker {
  const worker = new Worker(new URL('./worker/faceMesh.worker', window.location.href));
  const remote = wrap<WorkerApi>(worker);
  const abortController = new AbortController();
  const { signal } = abortController;
  worker.onerror = (event) => {
    event.preventDefault();
    abortController.abort(new Error(`The ${role} worker failed: ${event.message ?? 'not loaded'}`));
  };

  function applyTimeout<Result>(
    callName: keyof WorkerApi,
    call: Promise<Result>,
    milliseconds = CALL_TIMEOUT_MS,
  ) {
    const message = `${callName} of the ${role} worker timed out after ${milliseconds} ms.`;
    return pTimeout(call, { milliseconds, message, signal });
  }

  return {
    loaded: applyTimeout('loadModel', remote.loadModel(role), LOAD_TIMEOUT_MS),
    analyzeRegion: (frame, region) =>
      applyTimeout('analyzeRegion', remote.analyzeRegion(frame, region)),
    sleep: (durationMs) => applyTimeout('sleep', remote.sleep(durationMs)),
    terminate() {
      worker.terminate();
      // Comlink holds `worker` until `remote` is collected, and the handler's scope holds `remote`.
      worker.onerror = null;
      abortController.abort();
    },
  };
}
