import type { Session } from '../src/domain/records';
import type { AppPlatform } from '../src/ports/platform';
import type { AppServices, SessionDetail } from '../src/services/appServices';
import { createAppServices } from '../src/services/createAppServices';
import { createSessionRepository } from '../src/services/sessionRepository';
import type { FakeFaceAnalyzer } from './fakeCamera';
import { createFakePlatform, type FakePlatform } from './fakePlatform';
import { BASELINE } from './frames';

export function launchApp(platform: AppPlatform): Promise<AppServices> {
  return createAppServices(platform, {
    deviceLanguage: 'en',
    getNotificationText: (language, status) => ({
      channelName: 'channel',
      title: status,
      body: language,
      pauseLabel: 'pause',
    }),
  });
}

/** Gives each test of the file fake timers, and silences the log of handled errors. */
export function installFakeTimers(now = '2027-03-01T09:00:00Z'): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(now) });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export async function readNewestDetail({ library }: AppServices): Promise<SessionDetail> {
  const { sessions } = await library.listSessions(1);
  return (await library.getSessionDetail(sessions[0]!.id))!;
}

/** Returns the newest session as stored, without the totals that are still unsaved. */
export async function readStoredSession({ keyValueStore }: AppPlatform): Promise<Session> {
  return (await createSessionRepository(keyValueStore).listSessions(1)).sessions[0]!;
}

/** `jest.clearAllTimers` alone also rewinds the clock. */
export function discardTimers(): void {
  const epochMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(epochMs);
}

/** Discards the running app with its timers, and launches a new one on the same storage. */
export function killAndRelaunch(platform: FakePlatform): Promise<AppServices> {
  discardTimers();
  return launchApp(createFakePlatform(platform));
}

/** Launches the real services on fake ports and begins a session as Setup does. */
export async function beginTestSession(platform = createFakePlatform()) {
  const app = await launchApp(platform);
  const closeSetup = app.calibration.openCamera('front');
  await jest.advanceTimersByTimeAsync(200);
  await app.session.beginSession('front', BASELINE);
  closeSetup();

  return {
    app,
    platform,
    getLiveSession: () => app.session.store.getState().session,
    async playCamera(output: FakeFaceAnalyzer['output'], durationMs: number) {
      platform.faceAnalyzer.output = output;
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    async finishSession() {
      app.session.finishSession();
      await jest.advanceTimersByTimeAsync(0);
      return readNewestDetail(app);
    },
  };
}
