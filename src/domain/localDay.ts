import { sumBy } from 'es-toolkit/math';

import type { TimelineEntry } from './records';
import { MINUTE_MS } from './timeline';

export interface EpochRange {
  startEpochMs: number;
  /** Exclusive. */
  endEpochMs: number;
}

/** Returns the local calendar day of `epochMs`, which has 23 or 25 hours when the clocks change. */
export function getLocalDay(epochMs: number): EpochRange {
  return {
    startEpochMs: new Date(epochMs).setHours(0, 0, 0, 0),
    endEpochMs: new Date(epochMs).setHours(24, 0, 0, 0),
  };
}

export function sumFocusedMs(entries: TimelineEntry[], range: EpochRange): number {
  return sumBy(entries, ({ epochMinute, focusedMs }) => {
    const epochMs = epochMinute * MINUTE_MS;
    return epochMs >= range.startEpochMs && epochMs < range.endEpochMs ? focusedMs : 0;
  });
}
