import { getColumnPaths, getMarkerPath, MARKER_SIZE } from '../timelinePaths';

const CHART_WIDTH = 300;

function listNumbers(path: string, command: string): number[] {
  return [...path.matchAll(new RegExp(`${command}(-?[\\d.]+)`, 'g'))].map((match) =>
    Number(match[1]),
  );
}

test.each([1, 2, 51, 600])('the columns of %i minutes span the chart', (minuteCount) => {
  const timeline = Array.from({ length: minuteCount }, (_, epochMinute) => ({
    epochMinute,
    focusedMs: 45_000,
    unfocusedMs: 15_000,
    unmeasurableMs: 0,
  }));
  const paths = getColumnPaths(timeline, minuteCount * 60_000, CHART_WIDTH);
  const leftEdges = listNumbers(paths.focused, 'M');

  expect(leftEdges.length).toBeLessThanOrEqual(50);
  expect(leftEdges[0]).toBe(0);
  expect(leftEdges.at(-1)! + listNumbers(paths.focused, 'h').at(-1)!).toBeCloseTo(CHART_WIDTH);
  expect(listNumbers(paths.focused, 'v')[0]).toBeCloseTo(3 * listNumbers(paths.unfocused, 'v')[0]!);
  expect(paths.unmeasurable).toBe('');
});

test('every clip has a marker inside the chart, also one that starts after the last save', () => {
  const clips = [0, 30_000, 65_000].map((offsetMs) => ({ offsetMs, durationMs: 10_000 }));
  const path = getMarkerPath(clips, 60_000, CHART_WIDTH);
  expect(listNumbers(path, 'H').map((x) => x + MARKER_SIZE / 2)).toEqual([50, 200, CHART_WIDTH]);
});
