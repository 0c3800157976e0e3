import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { ABSENT, buildFrame, EYES_CLOSED, READING, TURNED_AWAY } from '../../../test/frames';
import { SessionScript } from '../../../test/sessionScript';
import { FOCUS_STATUSES } from '../records';
import { listTimelineEntries } from '../timeline';
import { groupTimeline } from '../timelineColumns';
import {
  addToBucket,
  BUCKET_KEYS,
  EMPTY_BUCKETS,
  getPercentages,
  roundBuckets,
  sumBuckets,
} from '../totals';

it('counts the time before a trigger as focused', () => {
  const script = new SessionScript()
    .playFrames(READING, 10_000)
    .playFrames(EYES_CLOSED, 8_000)
    .playFrames(ABSENT, 5_000);
  expect(script.finishSession().state.totals).toEqual({
    totalMs: 23_000,
    focusedMs: 13_000,
    unfocusedMs: 5_000,
    unmeasurableMs: 5_000,
    pausedMs: 0,
  });
});

it.each([
  [2_000, 0],
  [2_001, 2_001],
])(
  'counts a frame interval of %i ms as %i ms unmeasurable, whatever ticks fall in it',
  (intervalMs, expectedMs) => {
    const script = new SessionScript().playFrames(READING, 1);
    script
      .advanceTime(800)
      .dispatch({ type: 'tick' })
      .advanceTime(intervalMs - 1_000);
    expect(script.playFrames(READING, 1).state.totals).toMatchObject({
      totalMs: intervalMs,
      unmeasurableMs: expectedMs,
    });
  },
);

it('resets the condition timers after a gap', () => {
  const script = new SessionScript().playFrames(EYES_CLOSED, 2_000).advanceTime(5_000);
  expect(script.playFrames(EYES_CLOSED, 4_000).clips).toMatchObject([{ offsetMs: 10_000 }]);
});

it('counts a lost camera as unmeasurable without a clip', () => {
  const script = new SessionScript().playFrames(READING, 1_000).dispatch({ type: 'camera_lost' });
  script.advanceTime(60_000).dispatch({ type: 'tick' });
  expect(script.state.totals).toMatchObject({ focusedMs: 1_000, unmeasurableMs: 60_000 });
  expect(script.clips).toEqual([]);
});

it('saves every 10 s while running, and on each change of phase', () => {
  const script = new SessionScript().playFrames(READING, 25_000).dispatch({ type: 'pause' });
  script.advanceTime(60_000).dispatch({ type: 'tick' }).dispatch({ type: 'pause' });
  script.finishSession().advanceTime(1_000).finishSession();
  expect(script.saveTimesMs).toEqual([0, 10_000, 20_000, 25_000, 85_000]);
});

it('splits time at wall-clock minute boundaries', () => {
  const script = new SessionScript();
  script.epochOffsetMs = 59_900;
  script.playFrames(READING, 400).advanceTime(119_800).finishSession();
  expect(listTimelineEntries(script.state.timeline)).toEqual([
    { epochMinute: 0, focusedMs: 100, unfocusedMs: 0, unmeasurableMs: 0 },
    { epochMinute: 1, focusedMs: 100, unfocusedMs: 0, unmeasurableMs: 0 },
    { epochMinute: 1, focusedMs: 0, unfocusedMs: 0, unmeasurableMs: 59_900 },
    { epochMinute: 2, focusedMs: 0, unfocusedMs: 0, unmeasurableMs: 60_000 },
    { epochMinute: 3, focusedMs: 0, unfocusedMs: 0, unmeasurableMs: 100 },
  ]);
});

it('charts a short session by status, and one with many changes by minute', () => {
  const script = new SessionScript().playFrames(EYES_CLOSED, 8_000).playFrames(ABSENT, 4_000);
  const getColumns = () => groupTimeline(listTimelineEntries(script.state.timeline), 60);
  script.playFrames(READING, 1);
  expect(getColumns()).toMatchObject([
    { offsetMs: 0, durationMs: 3_000, focusedMs: 3_000 },
    { offsetMs: 3_000, durationMs: 5_000, unfocusedMs: 5_000 },
    { offsetMs: 8_000, durationMs: 4_000, unmeasurableMs: 4_000 },
  ]);

  script.playFrames([READING, ABSENT], 167_800).finishSession();
  expect(getColumns().map(({ offsetMs }) => offsetMs)).toEqual([0, 60_000, 120_000]);
  expect(listTimelineEntries(script.state.timeline)).toHaveLength(33);
});

describe('properties', () => {
  const arbitraryFrame = fc.oneof(
    fc.constantFrom(READING, EYES_CLOSED, TURNED_AWAY, ABSENT),
    fc
      .record({ leftEyeOpen: fc.double(), rightEyeOpen: fc.double(), yaw: fc.double() })
      .map(buildFrame),
  );
  const arbitraryStep = fc.oneof<fc.Arbitrary<(script: SessionScript) => unknown>[]>(
    fc.tuple(fc.array(arbitraryFrame, { minLength: 1, maxLength: 3 }), fc.nat(15_000)).map(
      ([frames, durationMs]) =>
        (script) =>
          script.playFrames(frames, durationMs),
    ),
    fc
      .oneof(fc.nat(2_500), fc.nat(600_000))
      .map((durationMs) => (script) => script.advanceTime(durationMs)),
    fc.integer().map((offsetMs) => (script) => (script.epochOffsetMs = offsetMs)),
    fc
      .constantFrom('tick', 'pause', 'resume', 'resume', 'camera_lost', 'recording_ended')
      .map((type) => (script) => script.dispatch({ type })),
  );

  it('the three buckets sum to the total for any sequence of events', () => {
    const property = fc.property(
      fc.array(arbitraryStep, { maxLength: 40, size: 'max' }),
      (steps) => {
        const script = new SessionScript();
        for (const runStep of steps) {
          runStep(script);
          expect(sumBuckets(script.state.totals)).toBe(script.state.totals.totalMs);
        }
        const { totals, timeline } = script.finishSession().state;
        expect(sumBuckets(totals) + totals.pausedMs).toBe(script.nowMs);

        const columns = groupTimeline(listTimelineEntries(timeline), 12);
        expect(columns.length).toBeLessThanOrEqual(12);
        for (const key of Object.values(BUCKET_KEYS)) {
          expect(sumBy(columns, (column) => column[key])).toBe(totals[key]);
        }
        expect(script.clips.filter((clip) => clip.durationMs === null)).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('rounded buckets sum to the timer, stay near their value and never decrease', () => {
    const arbitraryInterval = fc.tuple(
      fc.constantFrom(...FOCUS_STATUSES),
      fc.oneof(fc.nat(1_200), fc.nat(36_000_000)),
    );
    const property = fc.property(fc.array(arbitraryInterval, { maxLength: 20 }), (intervals) => {
      let buckets = EMPTY_BUCKETS;
      let previous = EMPTY_BUCKETS;
      for (const [status, durationMs] of intervals) {
        buckets = addToBucket(buckets, status, durationMs);
        const [summary, counters] = [roundBuckets(buckets), roundBuckets(buckets, previous)];
        const timerMs = Math.floor(sumBuckets(buckets) / 1_000) * 1_000;
        expect([sumBuckets(summary), sumBuckets(counters)]).toEqual([timerMs, timerMs]);
        for (const key of Object.values(BUCKET_KEYS)) {
          expect([summary[key] % 1_000, counters[key] % 1_000]).toEqual([0, 0]);
          expect(Math.abs(summary[key] - buckets[key])).toBeLessThan(1_000);
          expect(Math.abs(counters[key] - buckets[key])).toBeLessThan(2_000);
          expect(counters[key]).toBeGreaterThanOrEqual(previous[key]);
        }
        previous = counters;
      }
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });

  it('percentages sum to 100, each within 1 of its exact value', () => {
    const arbitraryBuckets = fc.record({
      focusedMs: fc.nat(),
      unfocusedMs: fc.nat(),
      unmeasurableMs: fc.nat(),
    });
    const property = fc.property(arbitraryBuckets, (buckets) => {
      fc.pre(sumBuckets(buckets) > 0);
      const percentages = getPercentages(buckets);
      expect(sumBy(FOCUS_STATUSES, (status) => percentages[status])).toBe(100);
      for (const status of FOCUS_STATUSES) {
        const exactPercentage = (100 * buckets[BUCKET_KEYS[status]]) / sumBuckets(buckets);
        expect(Math.abs(percentages[status] - exactPercentage)).toBeLessThan(1);
      }
    });
    fc.assert(property, {
      seed: 2,
      numRuns: 300,
      examples: [[{ focusedMs: 1, unfocusedMs: 1, unmeasurableMs: 1 }]],
    });
  });
});
