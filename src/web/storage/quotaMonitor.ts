import type { ClipStorage } from '../../ports/storage';

const PROBE_INTERVAL_MS = 10_000;

export interface QuotaMonitor extends Pick<ClipStorage, 'getFreeBytes'> {
  reportQuotaExceeded(): void;
}

/**
 * A page cannot read the free disk space: `navigator.storage.estimate()` hides it to prevent
 * fingerprinting. Free space is therefore unknown until a write exceeds the quota, and zero from
 * then until `writeProbe` succeeds.
 */
export function createQuotaMonitor(writeProbe: () => Promise<void>): QuotaMonitor {
  /** Null while the quota is not exceeded. */
  let nextProbeMs: number | null = null;

  function scheduleProbe() {
    nextProbeMs = performance.now() + PROBE_INTERVAL_MS;
  }

  return {
    reportQuotaExceeded: scheduleProbe,
    getFreeBytes() {
      if (nextProbeMs === null) return null;
      if (performance.now() >= nextProbeMs) {
        nextProbeMs = Infinity;
        writeProbe().then(() => (nextProbeMs = null), scheduleProbe);
      }
      return 0;
    },
  };
}
