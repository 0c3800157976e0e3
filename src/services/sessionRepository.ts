import {
  isSessionActive,
  sessionSchema,
  timelineSchema,
  type Session,
  type TimelineEntry,
} from '../domain/records';
import { reconcileTimeline } from '../domain/timeline';
import type { KeyValueStore } from '../ports/storage';
import type { SessionPage } from './appServices';
import { createRecordCodec } from './recordCodec';
import { getKey, listSessionIds } from './storageKeys';

const sessionCodec = createRecordCodec(sessionSchema);
const timelineCodec = createRecordCodec(timelineSchema);

export type SessionRepository = ReturnType<typeof createSessionRepository>;

/** Reads ignore a record that fails to parse, and never remove it. */
export function createSessionRepository(keyValueStore: KeyValueStore) {
  const interruptedSessions = new Map<string, Session>();

  async function readSessions(sessionIds: string[]): Promise<Session[]> {
    const texts = await keyValueStore.getMany(sessionIds.map((id) => getKey('session', id)));
    return texts
      .flatMap((text) => sessionCodec.parse(text) ?? [])
      .map((session) => interruptedSessions.get(session.id) ?? session);
  }

  /** Without `timeline`, the stored one is kept. */
  async function saveSession(session: Session, timeline?: TimelineEntry[]): Promise<void> {
    const { id } = session;
    const entries: [string, string][] = [];
    if (isSessionActive(session)) entries.push([getKey('recovery', id), '1']);
    if (timeline) entries.push([getKey('timeline', id), timelineCodec.serialize(timeline)]);
    entries.push([getKey('session', id), sessionCodec.serialize(session)]);
    await keyValueStore.setMany(entries);
  }

  return {
    readSessions,
    saveSession,

    /** Reads report the session as interrupted even if the write fails, as on a full disk. */
    async markInterrupted(session: Session): Promise<void> {
      const endEpochMs = Date.parse(session.startedAt) + session.totalMs + session.pausedMs;
      const endedAt = new Date(endEpochMs).toISOString();
      const interruptedSession: Session = { ...session, status: 'interrupted', endedAt };
      interruptedSessions.set(session.id, interruptedSession);
      await saveSession(interruptedSession);
    },

    async readTimeline(session: Session): Promise<TimelineEntry[]> {
      const [text] = await keyValueStore.getMany([getKey('timeline', session.id)]);
      return reconcileTimeline(timelineCodec.parse(text) ?? [], session);
    },

    async listSessions(limit: number, cursor: string | null = null): Promise<SessionPage> {
      const sessions: Session[] = [];
      let nextCursor = cursor;
      do {
        const missingCount = limit - sessions.length;
        const sessionIds = await listSessionIds(keyValueStore, 'session', {
          beforeId: nextCursor,
          limit: missingCount + 1,
        });
        const pageIds = sessionIds.slice(0, missingCount);
        sessions.push(...(await readSessions(pageIds)));
        nextCursor = sessionIds.length > missingCount ? (pageIds.at(-1) ?? null) : null;
      } while (nextCursor && sessions.length < limit);
      return { sessions, nextCursor };
    },

    /** Includes every session that is stored as running or paused, or has a pending clip. */
    listRecoveryIds: () => listSessionIds(keyValueStore, 'recovery'),

    removeRecoveryMarker: (sessionId: string) =>
      keyValueStore.removeMany([getKey('recovery', sessionId)]),

    removeSession: (sessionId: string) =>
      keyValueStore.removeMany([
        getKey('clips', sessionId),
        getKey('timeline', sessionId),
        getKey('session', sessionId),
        getKey('recovery', sessionId),
      ]),
  };
}
