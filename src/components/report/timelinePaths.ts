import { clamp } from 'es-toolkit/math';

import {
  FOCUS_STATUSES,
  type Clip,
  type FocusStatus,
  type TimelineEntry,
} from '../../domain/records';
import { groupTimeline } from '../../domain/timelineColumns';
import { BUCKET_KEYS } from '../../domain/totals';

/** All lengths are in points. The markers run in a lane above the columns. */
export const MARKER_SIZE = 7;
export const CHART_HEIGHT = 104;
const COLUMN_HEIGHT = 88;
const MIN_COLUMN_PITCH = 6;
const COLUMN_GAP = 1.5;

/** Returns one SVG path per status. A column is as wide as the time that it covers. */
export function getColumnPaths(
  timeline: TimelineEntry[],
  totalMs: number,
  chartWidth: number,
): Record<FocusStatus, string> {
  const paths = { focused: '', unfocused: '', unmeasurable: '' };
  const pointsPerMs = (chartWidth + COLUMN_GAP) / totalMs;
  const columns = groupTimeline(timeline, Math.ceil(chartWidth / MIN_COLUMN_PITCH));
  for (const column of columns) {
    const pitch = column.durationMs * pointsPerMs;
    const width = pitch - Math.min(COLUMN_GAP, pitch / 2);
    let bottom = CHART_HEIGHT;
    for (const status of FOCUS_STATUSES.filter((status) => column[BUCKET_KEYS[status]] > 0)) {
      const height = (column[BUCKET_KEYS[status]] / column.durationMs) * COLUMN_HEIGHT;
      paths[status] += `M${column.offsetMs * pointsPerMs} ${bottom}v${-height}h${width}v${height}Z`;
      bottom -= height;
    }
  }
  return paths;
}

/** Returns a line per clip, from its start to its end. Round caps make a short one a dot. */
export function getMarkerPath(
  clips: Pick<Clip, 'offsetMs' | 'durationMs'>[],
  totalMs: number,
  chartWidth: number,
): string {
  const radius = MARKER_SIZE / 2;
  const pointsPerMs = chartWidth / totalMs;
  return clips
    .map(({ offsetMs, durationMs }) => {
      const start = Math.min(offsetMs * pointsPerMs + radius, chartWidth - radius);
      const end = clamp((offsetMs + durationMs) * pointsPerMs - radius, start, chartWidth - radius);
      // Not every renderer draws the caps of a line whose length is zero.
      return `M${start - 0.01} ${radius}H${end}`;
    })
    .join('');
}
