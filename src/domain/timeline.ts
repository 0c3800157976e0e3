import { sumBy } from 'es-toolkit/math';

import {
  FOCUS_STATUSES,
  type Buckets,
  type FocusStatus,
  type Session,
  type TimelineEntry,
} from './records';
import { addToBucket, BUCKET_KEYS, EMPTY_BUCKETS, sumBuckets } from './totals';

export const MINUTE_MS = 60_000;
/** The first entries also end at a change of status, so the chart of a short session is exact. */
export const SINGLE_STATUS_ENTRY_COUNT = 30;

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

export function sumEntries(entries: TimelineEntry[]): Buckets {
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
