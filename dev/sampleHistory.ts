import {
  CLIP_REASONS,
  type Clip,
  type ClipReason,
  type FocusStatus,
  type Session,
} from '../src/domain/records';
import {
  addToTimeline,
  EMPTY_TIMELINE,
  listTimelineEntries,
  MINUTE_MS,
} from '../src/domain/timeline';
import { addToBucket, EMPTY_BUCKETS, sumBuckets } from '../src/domain/totals';
import { createClipRepository } from '../src/services/clipRepository';
import { createSessionRepository } from '../src/services/sessionRepository';
import { createSessionId, listSessionIds } from '../src/services/storageKeys';
import { createClipRecorder } from '../src/web/recording/clipRecorder';
import type { WebStorage } from '../src/web/storage/createWebStorage';
import { startSceneCanvas } from './camera/sceneCanvas';
import { SCENES, type Scene } from './camera/scenes';
import { SAMPLE_SESSIONS, type SampleSession } from './sampleSessions';

const SAMPLE_ID_SUFFIX = '-sample';
const SAMPLE_VIDEO_DURATION_MS = 3_000;
const SAMPLE_BASELINE = { yaw: 0, pitch: -8, roll: 0, leftEyeOpen: 0.9, rightEyeOpen: 0.9 };

const SCENES_BY_REASON: Record<ClipReason, Scene> = {
  eyes_closed: SCENES.eyes_closed,
  posture_change: SCENES.turned_away,
  face_absent: SCENES.absent,
};

type SampleVideo = Awaited<ReturnType<typeof recordSampleVideo>>;

async function recordSampleVideo({ clipFileStore }: WebStorage, reason: ClipReason) {
  const sceneCanvas = startSceneCanvas(() => SCENES_BY_REASON[reason]);
  const recorder = createClipRecorder(() => sceneCanvas.stream, clipFileStore);
  const fileExtension = recorder.getFileExtension();
  const temporaryPath = `temporary/${reason}.${fileExtension}`;
  try {
    const fileInfo = await recorder.start(temporaryPath, SAMPLE_VIDEO_DURATION_MS).finished;
    const contents = (await clipFileStore.readFile(temporaryPath))!;
    return { reason, fileExtension, fileInfo, contents };
  } finally {
    sceneCanvas.stop();
    await clipFileStore.deleteClip(temporaryPath);
  }
}

function buildSession(sample: SampleSession) {
  const startEpochMs = Math.round(Date.now() - sample.ageHours * 60 * MINUTE_MS);
  let buckets = EMPTY_BUCKETS;
  let timeline = EMPTY_TIMELINE;

  function advanceToMinute(minute: number, status: FocusStatus) {
    const offsetMs = Math.round(minute * MINUTE_MS);
    const durationMs = offsetMs - sumBuckets(buckets);
    buckets = addToBucket(buckets, status, durationMs);
    timeline = addToTimeline(timeline, status, durationMs, startEpochMs + offsetMs);
  }

  for (const [reason, startMinute, endMinute] of sample.episodes) {
    advanceToMinute(startMinute, 'focused');
    advanceToMinute(endMinute, reason === 'face_absent' ? 'unmeasurable' : 'unfocused');
  }
  advanceToMinute(sample.durationMinutes, 'focused');

  const startedAt = new Date(startEpochMs).toISOString();
  const totalMs = sumBuckets(buckets);
  const session: Session = {
    ...buckets,
    id: createSessionId(startedAt) + SAMPLE_ID_SUFFIX,
    startedAt,
    endedAt: new Date(startEpochMs + totalMs).toISOString(),
    status: sample.isInterrupted ? 'interrupted' : 'finished',
    camera: 'front',
    baseline: SAMPLE_BASELINE,
    totalMs,
    pausedMs: 0,
  };
  return { session, timeline: listTimelineEntries(timeline) };
}

function buildClip(session: Session, startMinute: number, video: SampleVideo): Clip {
  const offsetMs = Math.round(startMinute * MINUTE_MS);
  return {
    ...video.fileInfo,
    state: 'saved',
    id: String(offsetMs),
    sessionId: session.id,
    reason: video.reason,
    offsetMs,
    filePath: `${session.id}/${offsetMs}.${video.fileExtension}`,
    createdAt: new Date(Date.parse(session.startedAt) + offsetMs).toISOString(),
  };
}

/** Adds `SAMPLE_SESSIONS` to the stored history, in place of any earlier samples. */
export async function writeSampleHistory(storage: WebStorage): Promise<void> {
  const sessionRepository = createSessionRepository(storage.keyValueStore);
  const clipRepository = createClipRepository(storage.keyValueStore, storage.clipStorage);
  const videos = await Promise.all(
    CLIP_REASONS.map((reason) => recordSampleVideo(storage, reason)),
  );

  for (const sessionId of await listSessionIds(storage.keyValueStore, 'session')) {
    if (!sessionId.endsWith(SAMPLE_ID_SUFFIX)) continue;
    await clipRepository.deleteSessionClips([sessionId]);
    await sessionRepository.removeSession(sessionId);
  }

  for (const sample of SAMPLE_SESSIONS) {
    const { session, timeline } = buildSession(sample);
    await sessionRepository.saveSession(session, timeline);
    for (const [episodeIndex, [reason, startMinute]] of sample.episodes.entries()) {
      const video = videos[CLIP_REASONS.indexOf(reason)]!;
      const clip = buildClip(session, startMinute, video);
      await clipRepository.appendClips(session.id, [clip]);
      if (episodeIndex === sample.missingFileIndex) continue;
      await storage.clipFileStore.appendChunk(clip.filePath, video.contents);
    }
  }
}
