import fc from 'fast-check';

import { FOCUS_STATUSES, type Buckets, type Totals } from '../../domain/records';
import { addToBucket, BUCKET_KEYS, sumBuckets } from '../../domain/totals';
import { formatTimer } from '../duration';
import { getCounterMs, roundBuckets } from '../roundBuckets';

test.each([
  [999, '00:00'],
  [3_599_999, '59:59'],
  [3_600_000, '1:00:00'],
  [36_065_000, '10:01:05'],
])('formatTimer writes %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

const anyDurationMs = fc.oneof(fc.nat(2_000), fc.nat(36_000_000));
const anyStatus = fc.constantFrom(...FOCUS_STATUSES);
const anyBuckets = fc.record({
  focusedMs: anyDurationMs,
  unfocusedMs: anyDurationMs,
  unmeasurableMs: anyDurationMs,
});

function buildTotals(buckets: Buckets): Totals {
  return { ...buckets, totalMs: sumBuckets(buckets), pausedMs: 0 };
}

test('roundBuckets returns whole seconds that sum to the displayed total', () => {
  fc.assert(
    fc.property(anyBuckets, (buckets) => {
      const totalMs = sumBuckets(buckets);
      const rounded = roundBuckets(buckets);
      expect(sumBuckets(rounded)).toBe(totalMs - (totalMs % 1000));
      for (const key of Object.values(BUCKET_KEYS)) {
        expect(rounded[key] % 1000).toBe(0);
        expect(Math.abs(rounded[key] - buckets[key])).toBeLessThan(1_000);
      }
    }),
    { seed: 1 },
  );
});

test('a live counter never decreases or exceeds the timer', () => {
  fc.assert(
    fc.property(anyBuckets, anyStatus, fc.nat(1_200), (buckets, addedStatus, addedMs) => {
      const totals = buildTotals(addToBucket(buckets, addedStatus, addedMs));
      for (const status of FOCUS_STATUSES) {
        const counterMs = getCounterMs(totals, status);
        expect(counterMs).toBeGreaterThanOrEqual(getCounterMs(buildTotals(buckets), status));
        expect(counterMs).toBeLessThanOrEqual(totals.totalMs);
      }
    }),
    { seed: 1 },
  );
});
