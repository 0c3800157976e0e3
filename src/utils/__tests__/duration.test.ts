import { formatTimer } from '../duration';

test.each([
  [999, '00:00'],
  [3_599_999, '59:59'],
  [3_600_000, '1:00:00'],
  [36_065_000, '10:01:05'],
])('formatTimer writes %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});
