import type { Conditions } from './detection';
import { CLIP_REASONS, type ClipReason } from './records';
import { CLIP_POST_ROLL_MS, MAX_CLIP_DURATION_MS, MIN_FREE_BYTES } from './thresholds';

/** Times are on the monotonic clock. */
export interface OpenClip {
  reason: ClipReason;
  startedAtMs: number;
  /** The triggers that fired during this clip and have not cleared. */
  activeReasons: readonly ClipReason[];
  /** End of the post-roll of the triggers that have cleared. */
  postRollEndMs: number;
}

export function isFreeSpaceLow(freeBytes: number | null): boolean {
  return freeBytes !== null && freeBytes < MIN_FREE_BYTES;
}

export function getClipDeadlineMs(clip: OpenClip): number {
  const capMs = clip.startedAtMs + MAX_CLIP_DURATION_MS;
  return clip.activeReasons.length > 0 ? capMs : Math.min(capMs, clip.postRollEndMs);
}

/**
 * Whether `clip` must stop at `nowMs`. Timers can stall, so a frame also stops a clip that would
 * pass the cap before the next frame, expected in `frameIntervalMs`.
 */
export function isClipExpired(clip: OpenClip, nowMs: number, frameIntervalMs: number): boolean {
  return (
    nowMs >= getClipDeadlineMs(clip) ||
    nowMs + frameIntervalMs > clip.startedAtMs + MAX_CLIP_DURATION_MS
  );
}

/** Applies the triggers that fired or cleared between `previous` and `current`. */
export function updateClip(
  openClip: OpenClip | null,
  previous: Conditions,
  current: Conditions,
  nowMs: number,
): OpenClip | null {
  let clip = openClip;
  for (const reason of CLIP_REASONS) {
    const condition = current[reason];
    if (condition.isActive && !previous[reason].isActive) {
      clip = clip
        ? { ...clip, activeReasons: [...clip.activeReasons, reason] }
        : { reason, startedAtMs: nowMs, activeReasons: [reason], postRollEndMs: nowMs };
    } else if (!condition.isActive && clip?.activeReasons.includes(reason)) {
      const postRollEndMs = (condition.clearedAtMs ?? nowMs) + CLIP_POST_ROLL_MS;
      clip = {
        ...clip,
        activeReasons: clip.activeReasons.filter((activeReason) => activeReason !== reason),
        postRollEndMs: Math.max(clip.postRollEndMs, postRollEndMs),
      };
    }
  }
  return clip;
}
