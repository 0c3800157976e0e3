import {
  FRAME_JITTER_MS,
  MAX_CONTRARY_FRAME_COUNT,
  MAX_UNKNOWN_DURATION_MS,
  MIN_AGREEMENT_RATIO,
} from './thresholds';

/** What one frame says about one condition. */
export type Evidence = 'agreeing' | 'contrary' | 'unknown';

interface Sample {
  timeMs: number;
  evidence: Evidence;
}

interface InactiveCondition {
  isActive: false;
  /** The frames of the latest trigger duration. The first one agrees. */
  samples: readonly Sample[];
  /** Set only by the frame that clears the condition: when the condition ended. */
  clearedAtMs?: number;
}

interface ActiveCondition {
  isActive: true;
  /** Time of the first frame after the latest agreeing one. */
  disagreeingSinceMs: number | null;
  /** Times of the contrary frames after the latest agreeing one. */
  contraryTimesMs: readonly number[];
}

/** Debounces per-frame evidence. The trigger fires when `isActive` becomes true. */
export type Condition = InactiveCondition | ActiveCondition;

export const INACTIVE_CONDITION: InactiveCondition = { isActive: false, samples: [] };
const ACTIVE_CONDITION: ActiveCondition = {
  isActive: true,
  disagreeingSinceMs: null,
  contraryTimesMs: [],
};

export function updateCondition(
  condition: Condition,
  evidence: Evidence,
  nowMs: number,
  triggerDurationMs: number,
): Condition {
  return condition.isActive
    ? updateActiveCondition(condition, evidence, nowMs)
    : addSample(condition, { timeMs: nowMs, evidence }, triggerDurationMs);
}

function isAgreeing({ evidence }: Sample): boolean {
  return evidence === 'agreeing';
}

function addSample(
  condition: InactiveCondition,
  sample: Sample,
  triggerDurationMs: number,
): Condition {
  const samples = [...condition.samples, sample];
  if (!isAgreeing(sample)) {
    const disagreeingSamples = samples.slice(samples.findLastIndex(isAgreeing) + 1);
    const contraryCount = disagreeingSamples.filter(
      ({ evidence }) => evidence === 'contrary',
    ).length;
    const isTolerated =
      condition.samples.length > 0 &&
      contraryCount <= MAX_CONTRARY_FRAME_COUNT &&
      sample.timeMs - disagreeingSamples[0]!.timeMs <= MAX_UNKNOWN_DURATION_MS;
    return isTolerated ? { isActive: false, samples } : INACTIVE_CONDITION;
  }

  // The window slides, so a long run of blinking does not delay a closure that follows it.
  const windowStartIndex = samples.findLastIndex(
    (start) =>
      isAgreeing(start) && sample.timeMs - start.timeMs >= triggerDurationMs - FRAME_JITTER_MS,
  );
  if (windowStartIndex < 0) return { isActive: false, samples };

  const windowSamples = samples.slice(windowStartIndex);
  const agreeingCount = windowSamples.filter(isAgreeing).length;
  return agreeingCount >= windowSamples.length * MIN_AGREEMENT_RATIO
    ? ACTIVE_CONDITION
    : { isActive: false, samples: windowSamples };
}

function updateActiveCondition(
  condition: ActiveCondition,
  evidence: Evidence,
  nowMs: number,
): Condition {
  if (evidence === 'agreeing') return ACTIVE_CONDITION;

  const disagreeingSinceMs = condition.disagreeingSinceMs ?? nowMs;
  if (evidence === 'unknown') {
    return nowMs - disagreeingSinceMs > MAX_UNKNOWN_DURATION_MS
      ? { ...INACTIVE_CONDITION, clearedAtMs: nowMs }
      : { ...condition, disagreeingSinceMs };
  }

  const contraryTimesMs = [...condition.contraryTimesMs, nowMs];
  return contraryTimesMs.length > MAX_CONTRARY_FRAME_COUNT
    ? { ...INACTIVE_CONDITION, clearedAtMs: contraryTimesMs[0] }
    : { isActive: true, disagreeingSinceMs, contraryTimesMs };
}
