import pLimit from 'p-limit';

import type { Baseline, CameraFacing } from '../domain/records';
import { createSessionStore, publishSession } from '../stores/sessionStore';
import type { BeginResult, SessionController } from './appServices';
import { createErrorLogger } from './errorLogger';
import { createSessionRunner, type SessionDependencies, type SessionRunner } from './sessionRunner';

/** Runs at most one session, outside React, so that it survives navigation and the background. */
export function createSessionController(dependencies: SessionDependencies): SessionController {
  const { sessionLock, lifecycle } = dependencies.platform;
  const { recovery } = dependencies.persistence;
  const store = createSessionStore();
  /** Orders this instance's uses of the session lock, so that it never competes with itself. */
  const runExclusive = pLimit(1);
  let runner: SessionRunner | null = null;

  async function beginSession(camera: CameraFacing, baseline: Baseline): Promise<BeginResult> {
    if (runner) return 'already_running';
    await recovery.recoverSessions();
    const releaseLock = await sessionLock.tryAcquire();
    if (!releaseLock) return 'running_elsewhere';

    runner = createSessionRunner(
      dependencies,
      { camera, baseline },
      {
        onUpdate: (session) => publishSession(store, session),
        onClosed(sessionId) {
          runner = null;
          runExclusive(releaseLock).catch(createErrorLogger('releaseLock'));
          store.setState({ session: null, finishedSessionId: sessionId });
        },
      },
    );
    runner.start();
    return 'started';
  }

  lifecycle.subscribe((event) => {
    if (!runner) {
      // Another browser tab may have been closed during its session.
      if (event === 'active') void runExclusive(recovery.recoverSessions);
      return;
    }
    // Without its Activity, the Android camera cannot run.
    runner.dispatch({ type: event === 'destroyed' ? 'pause' : 'tick' });
    if (event === 'background') runner.saveSession();
  });

  return {
    store,
    beginSession: (camera, baseline) => runExclusive(beginSession, camera, baseline),
    pauseSession: () => runner?.dispatch({ type: 'pause' }),
    resumeSession: () => runner?.dispatch({ type: 'resume' }),
    recalibrateSession: (camera, baseline) =>
      runner?.dispatch({ type: 'recalibrate', camera, baseline }),
    finishSession: () => runner?.dispatch({ type: 'finish' }),
  };
}
