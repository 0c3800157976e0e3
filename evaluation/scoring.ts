import { minBy } from 'es-toolkit';

import type { Buckets, ClipReason } from '../src/domain/records';
import { BUCKET_KEYS } from '../src/domain/totals';
import type { ExpectedClip, Scenario, Tier } from './scenarios';

export interface RecordedClip {
  reason: ClipReason;
  /** Position in the video of the clip's first frame. */
  startMs: number;
  endMs: number;
}

/** What the app did with one video. Times are positions in the video. */
export interface Observation {
  sessionStartMs: number;
  sessionEndMs: number;
  totals: Buckets;
  clips: RecordedClip[];
  /** Text of the picture issue on Setup after calibration. */
  setupIssue: string | null;
  /** Text of the picture issue on Session, sampled throughout. */
  sessionIssues: { videoMs: number; issue: string | null }[];
  externalUrls: string[];
}

export interface Score {
  clipPairs: { expected: ExpectedClip; recorded: RecordedClip | undefined; isOnTime: boolean }[];
  falseClips: RecordedClip[];
  /** The labelled totals of the part of the video that the session covers. */
  expectedTotals: Buckets;
  /** Empty if the scenario passes. */
  failures: string[];
}

const TOLERANCES: Record<Tier, { clipStartMs: number; bucketMs: number }> = {
  standard: { clipStartMs: 600, bucketMs: 1_500 },
  degraded: { clipStartMs: 1_000, bucketMs: Infinity },
};

function isCauseShown({ setupIssue, sessionIssues }: Observation, videoMs: number): boolean {
  const nearestSample = minBy(sessionIssues, (sample) => Math.abs(sample.videoMs - videoMs));
  return Boolean(setupIssue && nearestSample?.issue);
}

export function scoreScenario(scenario: Scenario, observation: Observation): Score {
  const { sessionStartMs, sessionEndMs, totals, clips, externalUrls } = observation;
  const { clipStartMs, bucketMs } = TOLERANCES[scenario.tier];
  const failures = externalUrls.map((url) => `request outside the app's origin: ${url}`);

  for (const { label, startMs, endMs } of scenario.segments) {
    if (label !== 'normal' && (startMs < sessionStartMs || endMs > sessionEndMs)) {
      failures.push(`the session does not cover the ${label} segment at ${startMs}-${endMs} ms`);
    }
  }

  let falseClips = clips;
  const clipPairs = scenario.expectedClips.map((expected) => {
    const recorded = falseClips.find(
      ({ reason, startMs }) =>
        reason === expected.reason &&
        startMs >= expected.startMs - clipStartMs &&
        startMs < expected.endMs,
    );
    falseClips = falseClips.filter((clip) => clip !== recorded);
    const isOnTime = recorded !== undefined && recorded.startMs - expected.startMs <= clipStartMs;
    return { expected, recorded, isOnTime };
  });
  for (const { expected, isOnTime } of clipPairs) {
    const isExplained = scenario.tier === 'degraded' && isCauseShown(observation, expected.startMs);
    if (!isOnTime && !isExplained) {
      failures.push(
        `no ${expected.reason} clip within ${clipStartMs} ms of ${expected.startMs} ms`,
      );
    }
  }
  failures.push(
    ...falseClips.map(({ reason, startMs }) => `false ${reason} clip at ${startMs} ms`),
  );

  // The video before and after the session is labelled normal, so it counts as focused.
  const uncoveredMs = scenario.durationMs - (sessionEndMs - sessionStartMs);
  const expectedTotals = {
    ...scenario.expectedTotals,
    focusedMs: scenario.expectedTotals.focusedMs - uncoveredMs,
  };
  for (const key of Object.values(BUCKET_KEYS)) {
    if (Math.abs(totals[key] - expectedTotals[key]) > bucketMs) {
      failures.push(`${key} is ${totals[key]}, not within ${bucketMs} of ${expectedTotals[key]}`);
    }
  }

  return { clipPairs, falseClips, expectedTotals, failures };
}
