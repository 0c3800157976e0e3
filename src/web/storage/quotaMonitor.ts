import type { ClipStorage } from '../../ports/storage';
import type { Database } from './database';

/** Released when the quota is exceeded, so that totals and clip records can still be saved. */
export const RESERVE_BYTES = 2_000_000;
/** Room for the longest clip. */
export const PROBE_BYTES = 5_000_000;
const PROBE_INTERVAL_MS = 10_000;

/**
 * A page cannot read the free disk space: `navigator.storage.estimate()` hides it to prevent
 * fingerprinting. Free space is therefore unknown until a write exceeds the quota, and zero from
 * then until the reserve and one clip fit again.
 */
export function createQuotaMonitor(database: Database): Pick<ClipStorage, 'getFreeBytes'> {
  let isQuotaExceeded = false;
  let nextProbeMs = 0;

  function resizePadding(sizeBytes: number) {
    return database.runWrite(['padding'], (transaction) => {
      const padding = transaction.objectStore('padding');
      return sizeBytes > 0
        ? padding.put(new Blob([new ArrayBuffer(sizeBytes)]), 0)
        : padding.clear();
    });
  }

  async function probeQuota() {
    nextProbeMs = Infinity;
    await resizePadding(RESERVE_BYTES + PROBE_BYTES);
    // A value that replaces another needs room for both, so the probe is removed first.
    await resizePadding(0);
    await resizePadding(RESERVE_BYTES);
    isQuotaExceeded = false;
  }

  function scheduleProbe() {
    nextProbeMs = performance.now() + PROBE_INTERVAL_MS;
  }

  database.subscribeToQuotaErrors(() => {
    // Releasing only once keeps a release that itself exceeds the quota from looping.
    if (!isQuotaExceeded) resizePadding(0).catch(() => {});
    isQuotaExceeded = true;
    scheduleProbe();
  });

  return {
    getFreeBytes() {
      if (performance.now() >= nextProbeMs) probeQuota().catch(scheduleProbe);
      return isQuotaExceeded ? 0 : null;
    },
  };
}
