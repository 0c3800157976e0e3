import { FOCUS_STATUSES, type Buckets, type FocusStatus, type Totals } from '../domain/records';
import { BUCKET_KEYS } from '../domain/totals';

/**
 * Rounds the buckets to whole seconds that sum to the displayed total. `remainderStatus` takes the
 * rounding error, so during a session only the counter of the current status moves.
 */
export function roundBuckets(totals: Totals, remainderStatus: FocusStatus): Buckets {
  const buckets = { focusedMs: 0, unfocusedMs: 0, unmeasurableMs: 0 };
  let remainingMs = Math.floor(totals.totalMs / 1000) * 1000;
  for (const status of FOCUS_STATUSES.filter((status) => status !== remainderStatus)) {
    const key = BUCKET_KEYS[status];
    buckets[key] = Math.min(remainingMs, Math.round(totals[key] / 1000) * 1000);
    remainingMs -= buckets[key];
  }
  return { ...buckets, [BUCKET_KEYS[remainderStatus]]: remainingMs };
}
