import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import {
  FOCUS_STATUSES,
  type Buckets,
  type FocusStatus,
  type Session,
  type TimelineEntry,
} from './records';
import { addToBucket, BUCKET_KEYS, EMPTY_BUCKETS, sumBuckets } from './totals';

const MINUTE_MS = 60_000;
/** The first entries also end at a change of status, so the chart of a short session is exact. */
const SINGLE_STATUS_ENTRY_COUNT = 30;

/** The open entry is kept apart, so that a frame costs the same however long the session is. */
export interface Timeline {
  closedEntries: readonly TimelineEntry[];
  openEntry: TimelineEntry | null;
}

export const EMPTY_TIMELINE: Timeline = { closedEntries: [], openEntry: null };

export function listTimelineEntries({ closedEntries, openEntry }: Timeline): TimelineEntry[] {
  return openEntry ? [...closedEntries, openEntry] : [];
}

function getEpochMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS);
}

function canExtendEntry(
  entry: TimelineEntry,
  entryIndex: number,
  epochMinute: number,
  status: FocusStatus,
): boolean {
  return (
    entry.epochMinute === epochMinute &&
    (entryIndex >= SINGLE_STATUS_ENTRY_COUNT || entry[BUCKET_KEYS[status]] > 0)
  );
}

/** Adds the `durationMs` that end at `endEpochMs`, split at wall-clock minute boundaries. */
export function addToTimeline(
  timeline: Timeline,
  status: FocusStatus,
  durationMs: number,
  endEpochMs: number,
): Timeline {
  let { openEntry } = timeline;
  // Checking the end first keeps drift between the two clocks from reopening the previous minute.
  const endMinute = getEpochMinute(endEpochMs - 1);
  if (openEntry && canExtendEntry(openEntry, timeline.closedEntries.length, endMinute, status)) {
    return { ...timeline, openEntry: addToBucket(openEntry, status, durationMs) };
  }

  const closedEntries = [...timeline.closedEntries];
  let startEpochMs = endEpochMs - durationMs;
  while (startEpochMs < endEpochMs) {
    const epochMinute = getEpochMinute(startEpochMs);
    if (!openEntry || !canExtendEntry(openEntry, closedEntries.length, epochMinute, status)) {
      if (openEntry) closedEntries.push(openEntry);
      openEntry = { epochMinute, ...EMPTY_BUCKETS };
    }
    const sliceEndEpochMs = Math.min(endEpochMs, (epochMinute + 1) * MINUTE_MS);
    openEntry = addToBucket(openEntry, status, sliceEndEpochMs - startEpochMs);
    startEpochMs = sliceEndEpochMs;
  }
  return { closedEntries, openEntry };
}

function sumEntries(entries: TimelineEntry[]): Buckets {
  return {
    focusedMs: sumBy(entries, (entry) => entry.focusedMs),
    unfocusedMs: sumBy(entries, (entry) => entry.unfocusedMs),
    unmeasurableMs: sumBy(entries, (entry) => entry.unmeasurableMs),
  };
}

/**
 * Completes stored entries from the session's totals. A running session stores its timeline only
 * when it has gained an entry, so any time that the entries lack belongs to the last one.
 */
export function reconcileTimeline(entries: TimelineEntry[], session: Session): TimelineEntry[] {
  const storedBuckets = sumEntries(entries);
  let lastEntry = entries.at(-1) ?? {
    epochMinute: getEpochMinute(Date.parse(session.startedAt)),
    ...EMPTY_BUCKETS,
  };
  for (const status of FOCUS_STATUSES) {
    const key = BUCKET_KEYS[status];
    lastEntry = addToBucket(lastEntry, status, Math.max(0, session[key] - storedBuckets[key]));
  }
  return sumBuckets(lastEntry) > 0 ? [...entries.slice(0, -1), lastEntry] : entries;
}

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
