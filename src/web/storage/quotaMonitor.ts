import type { ClipStorage } from '../../ports/storage';
import type { Database } from './database';

/** Released when the quota is exceeded, so that totals and clip records can still be saved. */
const RESERVE_BYTES = 2_000_000;
/** Room for the longest clip. */
const PROBE_BYTES = 5_000_000;
const PROBE_INTERVAL_MS = 10_000;

/**
 * A page cannot read the free disk space: `navigator.storage.estimate()` hides it to prevent
 * fingerprinting. Free space is therefore unknown until a write exceeds the quota, and zero from
 * then until the reserve and one clip fit again.
 */
export function createQuotaMonitor(database: Database): Pick<ClipStorage, 'getFreeBytes'> {
  let isQuotaExceeded = false;
  let nextProbeMs = 0;

  async function probeQuota() {
    nextProbeMs = Infinity;
    await database.runWrite(['padding'], (transaction) => {
      const padding = transaction.objectStore('padding');
      return Promise.all([
        padding.put(new Blob([new ArrayBuffer(RESERVE_BYTES)]), 'reserve'),
        padding.put(new Blob([new ArrayBuffer(PROBE_BYTES)]), 'probe'),
      ]);
    });
    isQuotaExceeded = false;
    await database.runWrite(['padding'], (transaction) =>
      transaction.objectStore('padding').delete('probe'),
    );
  }

  function releasePadding() {
    return database.runWrite(['padding'], (transaction) =>
      transaction.objectStore('padding').clear(),
    );
  }

  function scheduleProbe() {
    nextProbeMs = performance.now() + PROBE_INTERVAL_MS;
  }

  database.subscribeToQuotaErrors(() => {
    // Releasing only once keeps a release that itself exceeds the quota from looping.
    if (!isQuotaExceeded) releasePadding().catch(() => {});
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
