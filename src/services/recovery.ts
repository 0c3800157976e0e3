import pTimeout from 'p-timeout';

import type { AppPlatform } from '../ports/platform';
import type { ClipRepository } from './clipRepository';
import { createErrorLogger } from './errorLogger';
import type { SessionRepository } from './sessionRepository';

/** Reads and Begin wait for recovery, so a damaged file must not be able to block it. */
const PROBE_TIMEOUT_MS = 8_000;

export interface Recovery {
  /** Repairs what a killed app instance left behind. Never rejects; a failed step is repeated by the next call. */
  recoverSessions(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** Exempts a session of this app instance, whose recorder may still be writing. */
  excludeSession(sessionId: string): void;
}

export function createRecovery(
  { clipStorage, sessionLock }: AppPlatform,
  sessionRepository: SessionRepository,
  clipRepository: ClipRepository,
  onRecordsChanged: () => void,
): Recovery {
  const excludedIds = new Set<string>();
  let currentRun: Promise<void> | null = null;

  function probeClip(filePath: string) {
    const message = `probeClip("${filePath}") did not settle within ${PROBE_TIMEOUT_MS} ms.`;
    return pTimeout(clipStorage.probeClip(filePath), { milliseconds: PROBE_TIMEOUT_MS, message });
  }

  async function recoverSession(sessionId: string): Promise<void> {
    const [session] = await sessionRepository.readSessions([sessionId]);
    if (session && session.status !== 'finished') await sessionRepository.markInterrupted(session);
    const results = await Promise.allSettled(
      (await clipRepository.listPendingClips(sessionId)).map(async (clip) =>
        clipRepository.finalizeClip(clip, await probeClip(clip.filePath)),
      ),
    );
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection) throw rejection.reason;
    await sessionRepository.removeRecoveryMarker(sessionId);
  }

  async function recoverMarkedSessions(): Promise<void> {
    const markedIds = await sessionRepository.listRecoveryIds();
    const sessionIds = markedIds.filter((id) => !excludedIds.has(id));
    if (sessionIds.length === 0) return;

    const releaseLock = await sessionLock.tryAcquire();
    if (!releaseLock) return;
    for (const sessionId of sessionIds) {
      await recoverSession(sessionId).catch(createErrorLogger(`recoverSession(${sessionId})`));
    }
    onRecordsChanged();
    await releaseLock();
  }

  return {
    recoverSessions() {
      currentRun ??= recoverMarkedSessions()
        .catch(createErrorLogger('recoverSessions'))
        .finally(() => (currentRun = null));
      return currentRun;
    },
    waitUntilIdle: async () => currentRun ?? undefined,
    excludeSession: (sessionId) => void excludedIds.add(sessionId),
  };
}
