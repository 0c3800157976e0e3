import { chunk, partition } from 'es-toolkit/array';

import { isFreeSpaceLow } from '../domain/clipPolicy';
import { isSessionActive, type Session } from '../domain/records';
import { getLocalDay, sumFocusedMs } from '../domain/localDay';
import type { AppPlatform } from '../ports/platform';
import type { SessionStore } from '../stores/sessionStore';
import type { LibraryService, SessionPage } from './appServices';
import type { Persistence } from './persistence';
import { WRITE_CHECK_KEY } from './storageKeys';

const TODAY_PAGE_SIZE = 8;
/** Sessions per step of "Delete all clips". */
const DELETION_BATCH_SIZE = 20;

export function createLibraryService(
  { clipStorage, clock, keyValueStore }: AppPlatform,
  { sessionRepository, clipRepository, recovery, revisionStore, incrementRevision }: Persistence,
  sessionStore: SessionStore,
): LibraryService {
  /** Includes a session of another browser tab, and ours even if no save has succeeded. */
  async function listActiveSessionIds(): Promise<string[]> {
    await recovery.recoverSessions();
    const sessions = await sessionRepository.readSessions(
      await sessionRepository.listRecoveryIds(),
    );
    const { session: liveSession } = sessionStore.getState();
    const activeSessions = [
      ...sessions.filter(isSessionActive),
      ...(liveSession ? [liveSession] : []),
    ];
    return activeSessions.map(({ id }) => id);
  }

  /**
   * Files are deleted before their records, so a store that rejects writes must fail the deletion
   * while nothing is lost yet. On a full disk the check is skipped: deleting is the only remedy.
   */
  async function runDeletion(deleteRecords: () => Promise<void>): Promise<void> {
    if (!isFreeSpaceLow(clipStorage.getFreeBytes())) {
      await keyValueStore.setMany([[WRITE_CHECK_KEY, '1']]);
      await keyValueStore.removeMany([WRITE_CHECK_KEY]);
    }
    await deleteRecords().finally(incrementRevision);
  }

  async function deleteSession(sessionId: string): Promise<void> {
    if ((await listActiveSessionIds()).includes(sessionId)) {
      throw new Error(`Session "${sessionId}" is running or paused and cannot be deleted.`);
    }
    await clipRepository.deleteSessionClips([sessionId]);
    await sessionRepository.removeSession(sessionId);
  }

  async function deleteAllClips(onProgress: (fraction: number) => void): Promise<void> {
    const sessionIds = await clipRepository.listSessionIdsWithClips();
    const allActiveIds = await listActiveSessionIds();
    const [activeIds, inactiveIds] = partition(sessionIds, (id) => allActiveIds.includes(id));

    const batches = chunk(inactiveIds, DELETION_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      onProgress(index / batches.length);
      await clipRepository.deleteSessionClips(batch);
    }
    for (const sessionId of activeIds) {
      for (const clip of await clipRepository.listSavedClips(sessionId)) {
        await clipRepository.deleteClip(clip);
      }
    }
    onProgress(1);
  }

  /** The record of the running session is up to one save interval behind. */
  function applyLiveTotals(session: Session): Session {
    const { session: liveSession } = sessionStore.getState();
    return liveSession?.id === session.id ? { ...session, ...liveSession.totals } : session;
  }

  async function listSessions(limit: number, cursor?: string | null): Promise<SessionPage> {
    await recovery.waitUntilIdle();
    const page = await sessionRepository.listSessions(limit, cursor);
    return { ...page, sessions: page.sessions.map(applyLiveTotals) };
  }

  return {
    store: revisionStore,
    listSessions,

    async getSessionDetail(sessionId) {
      await recovery.waitUntilIdle();
      const [session] = (await sessionRepository.readSessions([sessionId])).map(applyLiveTotals);
      if (!session) return null;
      const [timeline, clips] = await Promise.all([
        sessionRepository.readTimeline(session),
        clipRepository.listSavedClips(sessionId),
      ]);
      return { session, timeline, clips };
    },

    async getTodayFocusedMs() {
      const today = getLocalDay(clock.getEpochMs());
      const isBeforeToday = (isoTime: string | null) =>
        isoTime !== null && Date.parse(isoTime) < today.startEpochMs;
      let focusedMs = 0;
      let page: SessionPage | undefined;
      do {
        page = await listSessions(TODAY_PAGE_SIZE, page?.nextCursor);
        for (const session of page.sessions) {
          // The `endedAt` of an interrupted session is an estimate that omits a laptop's sleep.
          const hasEndedBeforeToday =
            session.status === 'finished' && isBeforeToday(session.endedAt);
          if (isBeforeToday(session.startedAt) && hasEndedBeforeToday) continue;
          focusedMs += sumFocusedMs(await sessionRepository.readTimeline(session), today);
        }
        // Sessions do not overlap, so only the last one that started before today can reach it.
      } while (page.nextCursor && !page.sessions.some(({ startedAt }) => isBeforeToday(startedAt)));
      return focusedMs;
    },

    getUsedBytes: () => clipStorage.getUsedBytes(),
    openClip: (clip) => clipStorage.openClip(clip.filePath),
    deleteClip: (clip) => runDeletion(() => clipRepository.deleteClip(clip)),
    deleteSession: (sessionId) => runDeletion(() => deleteSession(sessionId)),
    deleteAllClips: (onProgress) => runDeletion(() => deleteAllClips(onProgress)),
  };
}
