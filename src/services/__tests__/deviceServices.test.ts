import {
  beginTestSession,
  installFakeTimers,
  killAndRelaunch,
  launchApp,
} from '../../../test/appHarness';
import { createFakePlatform } from '../../../test/fakePlatform';
import { READING } from '../../../test/frames';
import { storeSession } from '../../../test/recordBuilders';
import type { Settings } from '../../domain/records';

installFakeTimers();

async function createPlatformWithSettings(settings: Partial<Settings>) {
  const platform = createFakePlatform();
  await (await launchApp(platform)).settings.updateSettings(settings);
  return createFakePlatform(platform);
}

describe('settings', () => {
  it('saves a change that failed together with the next one', async () => {
    const platform = createFakePlatform();
    const { settings } = await launchApp(platform);
    platform.keyValueStore.rejectsWrites = true;
    await expect(settings.updateSettings({ language: 'ja' })).rejects.toThrow('rejectsWrites');
    platform.keyValueStore.rejectsWrites = false;
    await settings.updateSettings({ defaultCamera: 'back' });
    expect((await killAndRelaunch(platform)).settings.store.getState()).toMatchObject({
      language: 'ja',
      defaultCamera: 'back',
    });
  });

  it('does not overwrite stored choices with defaults after a failed read', async () => {
    const platform = await createPlatformWithSettings({ language: 'hi' });
    jest.spyOn(platform.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('Read failed.'));
    await (await launchApp(platform)).settings.updateSettings({ disclaimerSeen: true });
    expect((await killAndRelaunch(platform)).settings.store.getState().language).toBe('hi');
  });
});

describe('sound mode', () => {
  it('is applied again on resume', async () => {
    const { app, platform } = await beginTestSession(
      await createPlatformWithSettings({ soundMode: 'vibrate' }),
    );
    app.session.pauseSession();
    platform.ringer.mode = 'sound';
    app.session.resumeSession();
    await jest.advanceTimersByTimeAsync(0);
    expect(platform.ringer.mode).toBe('vibrate');
  });

  it('applies silent only after policy access has been granted', async () => {
    const platform = await createPlatformWithSettings({ soundMode: 'silent' });
    platform.ringer.isPolicyAccessGranted = false;
    const { app } = await beginTestSession(platform);
    expect([app.soundMode.store.getState().refusal, platform.ringer.mode]).toEqual([
      'needs_policy_access',
      'sound',
    ]);

    platform.ringer.isPolicyAccessGranted = true;
    platform.lifecycle.emitEvent('active');
    await jest.advanceTimersByTimeAsync(0);
    expect([app.soundMode.store.getState().refusal, platform.ringer.mode]).toEqual([
      null,
      'silent',
    ]);
  });

  it.each(['silent', 'vibrate', 'sound'] as const)(
    'Do Not Disturb: a rejected %s is reported and the session runs',
    async (soundMode) => {
      const platform = await createPlatformWithSettings({ soundMode });
      platform.ringer.rejectsChanges = true;
      const { app, getLiveSession } = await beginTestSession(platform);
      expect([app.soundMode.store.getState().refusal, getLiveSession()?.phase]).toEqual([
        'rejected',
        'running',
      ]);
    },
  );
});

describe('tone', () => {
  type Harness = Awaited<ReturnType<typeof beginTestSession>>;

  it.each<[string, (harness: Harness) => unknown]>([
    ['after 60 s', ({ playCamera }) => playCamera(READING, 1)],
    ['on pause', ({ platform }) => platform.sessionNotifier.pressPause()],
    ['on finish', ({ finishSession }) => finishSession()],
    ['in the background', ({ platform }) => platform.lifecycle.emitEvent('background')],
  ])('stops %s', async (_description, runAction) => {
    const harness = await beginTestSession();
    harness.app.tone.startTone();
    await harness.playCamera(READING, 59_999);
    expect(harness.platform.tonePlayer.isPlaying).toBe(true);
    await runAction(harness);
    expect([
      harness.platform.tonePlayer.isPlaying,
      harness.app.tone.store.getState().isPlaying,
    ]).toEqual([false, false]);
  });

  it('does not play without speaker support', async () => {
    const platform = createFakePlatform();
    platform.tonePlayer.hasSpeakerSupport = false;
    (await beginTestSession(platform)).app.tone.startTone();
    expect(platform.tonePlayer.isPlaying).toBe(false);
  });
});

it.each([
  ['always', false, false],
  ['always', true, true],
  ['while_unlocked', false, true],
  ['never', false, true],
] as const)(
  'with backgroundCapture %s and preventScreenOff %s, a running session sets keepScreenOn to %s',
  async (backgroundCapture, preventScreenOff, keepScreenOn) => {
    const platform = {
      ...(await createPlatformWithSettings({ preventScreenOff })),
      backgroundCapture,
    };
    const { app } = await beginTestSession(platform);
    expect(platform.wakeLocks.wakeState).toEqual({
      keepScreenOn,
      keepScreenOnOverOtherApps: preventScreenOff,
      keepCpuAwake: true,
    });
    app.session.pauseSession();
    expect(platform.wakeLocks.wakeState).toEqual({
      keepScreenOn: preventScreenOff,
      keepScreenOnOverOtherApps: false,
      keepCpuAwake: false,
    });
  },
);

it('updates the notification on a change of language and on its Pause action', async () => {
  const { app, platform, playCamera } = await beginTestSession();
  await playCamera(READING, 5_000);
  await app.settings.updateSettings({ language: 'ja' });
  expect(platform.sessionNotifier.notification).toMatchObject({
    title: 'focused',
    body: 'ja',
    isRunning: true,
  });
  platform.sessionNotifier.pressPause();
  expect(platform.sessionNotifier.notification).toMatchObject({
    title: 'paused',
    elapsedMs: 5_000,
    isRunning: false,
  });
});

it.each([
  ['verified', 'opened', 1],
  ['failed', 'failed', 0],
  ['no_lock', 'no_lock', 0],
] as const)(
  'with verification %s, shareClip returns %s',
  async (verificationResult, expectedResult, expectedShareCount) => {
    const platform = createFakePlatform();
    platform.deviceVerifier.result = verificationResult;
    const { clips } = await storeSession(platform, {
      startedAt: '2027-02-01T08:00:00Z',
      clipCount: 1,
    });
    expect(await (await launchApp(platform)).sharing.shareClip(clips[0]!, 'prompt')).toBe(
      expectedResult,
    );
    expect(platform.clipSharer.sharedFilePaths).toHaveLength(expectedShareCount);
  },
);
