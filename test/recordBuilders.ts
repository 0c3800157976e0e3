import { CLIP_REASONS, type Clip, type Session, type TimelineEntry } from '../src/domain/records';
import { createClipRepository } from '../src/services/clipRepository';
import { createSessionRepository } from '../src/services/sessionRepository';
import { createSessionId } from '../src/services/storageKeys';
import type { FakePlatform } from './fakePlatform';
import { BASELINE } from './frames';

interface StoredSessionOptions {
  startedAt: string;
  minuteCount?: number;
  clipCount?: number;
  status?: Session['status'];
}

/** Stores a session with its clip files. Each minute has 45 s focused, 10 s unfocused and 5 s unmeasurable. */
export async function storeSession(
  { keyValueStore, clipStorage }: Pick<FakePlatform, 'keyValueStore' | 'clipStorage'>,
  { startedAt, minuteCount = 10, clipCount = 0, status = 'finished' }: StoredSessionOptions,
): Promise<{ session: Session; clips: Clip[] }> {
  const id = createSessionId(startedAt);
  const startEpochMs = Date.parse(startedAt);
  const totalMs = minuteCount * 60_000;
  const session: Session = {
    id,
    startedAt,
    endedAt: new Date(startEpochMs + totalMs).toISOString(),
    status,
    camera: 'front',
    baseline: BASELINE,
    totalMs,
    focusedMs: minuteCount * 45_000,
    unfocusedMs: minuteCount * 10_000,
    unmeasurableMs: minuteCount * 5_000,
    pausedMs: 0,
  };
  const timeline = Array.from({ length: minuteCount }, (_, index): TimelineEntry => {
    const epochMinute = Math.floor(startEpochMs / 60_000) + index;
    return { epochMinute, focusedMs: 45_000, unfocusedMs: 10_000, unmeasurableMs: 5_000 };
  });
  const clips = Array.from({ length: clipCount }, (_, index): Clip => {
    const clipId = `${id}-${index + 1}`;
    const offsetMs = Math.floor((totalMs * index) / clipCount);
    return {
      state: 'saved',
      id: clipId,
      sessionId: id,
      reason: CLIP_REASONS[index % CLIP_REASONS.length]!,
      offsetMs,
      filePath: `${id}/${clipId}.mp4`,
      createdAt: new Date(startEpochMs + offsetMs).toISOString(),
      durationMs: 5_000,
      sizeBytes: 625_000,
    };
  });

  await createSessionRepository(keyValueStore).saveSession(session, timeline);
  await createClipRepository(keyValueStore, clipStorage).appendClips(id, clips);
  for (const { filePath, durationMs, sizeBytes } of clips) {
    clipStorage.files.set(filePath, { durationMs, sizeBytes });
  }
  return { session, clips };
}
