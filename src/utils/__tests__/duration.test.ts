import fc from 'fast-check';

import { FOCUS_STATUSES } from '../../domain/records';
import { BUCKET_KEYS, sumBuckets } from '../../domain/totals';
import { formatTimer } from '../duration';
import { roundBuckets } from '../roundBuckets';

test.each([
  [999, '00:00'],
  [3_599_999, '59:59'],
  [3_600_000, '1:00:00'],
  [36_065_000, '10:01:05'],
])('formatTimer writes %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test('roundBuckets returns whole seconds that sum to the displayed total', () => {
  const durationMs = fc.oneof(fc.nat(2_000), fc.nat(36_000_000));
  const anyBuckets = fc.record({
    focusedMs: durationMs,
    unfocusedMs: durationMs,
    unmeasurableMs: durationMs,
  });
  fc.assert(
    fc.property(anyBuckets, fc.constantFrom(...FOCUS_STATUSES), (buckets, status) => {
      const totalMs = sumBuckets(buckets);
      const rounded = roundBuckets({ ...buckets, totalMs, pausedMs: 0 }, status);
      expect(sumBuckets(rounded)).toBe(totalMs - (totalMs % 1000));
      for (const key of Object.values(BUCKET_KEYS)) {
        expect(rounded[key] % 1000).toBe(0);
        expect(Math.abs(rounded[key] - buckets[key])).toBeLessThan(2_000);
      }
    }),
    { seed: 1 },
  );
});
