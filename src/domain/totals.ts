import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import { FOCUS_STATUSES, type Buckets, type FocusStatus } from './records';

const SECOND_MS = 1_000;

export const BUCKET_KEYS = {
  focused: 'focusedMs',
  unfocused: 'unfocusedMs',
  unmeasurable: 'unmeasurableMs',
} as const satisfies Record<FocusStatus, keyof Buckets>;

export const EMPTY_BUCKETS: Buckets = { focusedMs: 0, unfocusedMs: 0, unmeasurableMs: 0 };

export function sumBuckets({ focusedMs, unfocusedMs, unmeasurableMs }: Buckets): number {
  return focusedMs + unfocusedMs + unmeasurableMs;
}

export function addToBucket<T extends Buckets>(
  buckets: T,
  status: FocusStatus,
  durationMs: number,
): T {
  const key = BUCKET_KEYS[status];
  return { ...buckets, [key]: buckets[key] + durationMs };
}

/** Returns whole percentages that sum to 100 (largest remainder method), or zeros for no time. */
export function getPercentages(buckets: Buckets): Record<FocusStatus, number> {
  const percentages = { focused: 0, unfocused: 0, unmeasurable: 0 };
  const totalMs = sumBuckets(buckets);
  if (totalMs === 0) return percentages;

  const getRemainder = (status: FocusStatus) => (buckets[BUCKET_KEYS[status]] * 100) % totalMs;
  let unassignedCount = 100;
  for (const status of FOCUS_STATUSES) {
    percentages[status] = Math.floor((buckets[BUCKET_KEYS[status]] * 100) / totalMs);
    unassignedCount -= percentages[status];
  }
  const statusesByRemainder = [...FOCUS_STATUSES].sort((a, b) => getRemainder(b) - getRemainder(a));
  for (const status of statusesByRemainder.slice(0, unassignedCount)) percentages[status] += 1;
  return percentages;
}

function floorToSecond(durationMs: number): number {
  return durationMs - (durationMs % SECOND_MS);
}

/**
 * Rounds the buckets to whole seconds that sum to the total, rounded down. Given its result for
 * earlier buckets as `previous`, no bucket decreases, and `previous` is returned within a second.
 */
export function roundBuckets(buckets: Buckets, previous = EMPTY_BUCKETS): Buckets {
  const unassignedMs = floorToSecond(sumBuckets(buckets)) - sumBuckets(previous);
  if (unassignedMs <= 0) return previous;

  const getDeficitMs = (status: FocusStatus) =>
    buckets[BUCKET_KEYS[status]] - previous[BUCKET_KEYS[status]];
  const status = maxBy(FOCUS_STATUSES, getDeficitMs);
  const addedMs = clamp(floorToSecond(getDeficitMs(status)), SECOND_MS, unassignedMs);
  return roundBuckets(buckets, addToBucket(previous, status, addedMs));
}
