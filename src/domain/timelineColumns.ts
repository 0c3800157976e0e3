import { chunk } from 'es-toolkit/array';

import type { Buckets, TimelineEntry } from './records';
import { SINGLE_STATUS_ENTRY_COUNT, sumEntries } from './timeline';
import { sumBuckets } from './totals';

export interface TimelineColumn extends Buckets {
  /** Start on the session timer, the axis of `Clip.offsetMs`. */
  offsetMs: number;
  durationMs: number;
}

function groupByMinute(entries: TimelineEntry[]): TimelineEntry[][] {
  const groups: TimelineEntry[][] = [];
  entries.forEach((entry, index) => {
    if (entry.epochMinute !== entries[index - 1]?.epochMinute) groups.push([]);
    groups.at(-1)?.push(entry);
  });
  return groups;
}

/** Returns at most `maxColumnCount` columns: of one status each if possible, else of whole minutes. */
export function groupTimeline(entries: TimelineEntry[], maxColumnCount: number): TimelineColumn[] {
  const isExact = entries.length <= Math.min(SINGLE_STATUS_ENTRY_COUNT, maxColumnCount);
  const groups = isExact ? chunk(entries, 1) : groupByMinute(entries);
  let endOffsetMs = 0;
  return chunk(groups, Math.max(1, Math.ceil(groups.length / maxColumnCount))).map(
    (columnGroups) => {
      const buckets = sumEntries(columnGroups.flat());
      const durationMs = sumBuckets(buckets);
      endOffsetMs += durationMs;
      return { ...buckets, offsetMs: endOffsetMs - durationMs, durationMs };
    },
  );
}
