import type { Buckets, FocusStatus, Totals } from '../domain/records';
import { BUCKET_KEYS, EMPTY_BUCKETS, sumBuckets } from '../domain/totals';

function floorToSecond(durationMs: number): number {
  return durationMs - (durationMs % 1000);
}

/** Rounds the buckets to whole seconds that sum to the displayed total, which is rounded down. */
export function roundBuckets(buckets: Buckets): Buckets {
  const rounded = { ...EMPTY_BUCKETS };
  let cumulativeMs = 0;
  // Fractions carry over to the buckets with larger ones.
  const keys = Object.values(BUCKET_KEYS).sort((a, b) => (buckets[a] % 1000) - (buckets[b] % 1000));
  for (const key of keys) {
    cumulativeMs += buckets[key];
    rounded[key] = floorToSecond(cumulativeMs) - sumBuckets(rounded);
  }
  return rounded;
}

/** Returns a live counter's value. Unlike `roundBuckets`, it never decreases as time is added. */
export function getCounterMs(totals: Totals, status: FocusStatus): number {
  return floorToSecond(Math.min(totals[BUCKET_KEYS[status]] + 500, totals.totalMs));
}
