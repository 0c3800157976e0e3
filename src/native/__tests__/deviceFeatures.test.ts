import { sumBy } from 'es-toolkit';

import { EYES_CLOSED } from '../../../test/native/cameraDouble';
import { SYSTEM_RINGER_MODE } from '../../../test/native/deviceDoubles';
import { createPhone } from '../../../test/native/phone';
import {
  beginPhoneSession,
  installPhoneHarness,
  launchPhoneApp,
  PHONE_OSES,
} from '../../../test/native/phoneHarness';

installPhoneHarness();

describe('sound mode on Android', () => {
  test.each([
    ['silent', SYSTEM_RINGER_MODE.normal, SYSTEM_RINGER_MODE.silent],
    ['vibrate', SYSTEM_RINGER_MODE.normal, SYSTEM_RINGER_MODE.vibrate],
    ['sound', SYSTEM_RINGER_MODE.vibrate, SYSTEM_RINGER_MODE.normal],
    ['device', SYSTEM_RINGER_MODE.vibrate, SYSTEM_RINGER_MODE.vibrate],
  ] as const)('"%s" turns ringer mode %d into %d at launch', async (soundMode, mode, expected) => {
    const firstLaunch = await launchPhoneApp('android');
    await firstLaunch.app.settings.updateSettings({ soundMode });

    const phone = createPhone('android', firstLaunch.phone.disk);
    Object.assign(phone.volumeManager, { ringerMode: mode, hasPolicyAccess: true });
    await launchPhoneApp(phone);
    await phone.runFor(100);
    expect(phone.volumeManager.ringerMode).toBe(expected);
  });

  test.each([
    ['silent', 'needs_policy_access'],
    ['vibrate', 'rejected'],
    ['sound', 'rejected'],
  ] as const)('Do Not Disturb: "%s" is explained and the session starts', async (mode, refusal) => {
    const { phone, app, beginSession, getLiveSession } = await launchPhoneApp('android');
    phone.volumeManager.isDoNotDisturbOn = true;
    await app.settings.updateSettings({ soundMode: mode });
    await phone.runFor(100);
    app.soundMode.dismissRefusal();

    await beginSession();
    await phone.runFor(1_000);
    expect(app.soundMode.store.getState().refusal).toBe(refusal);
    expect(getLiveSession()).toMatchObject({ phase: 'running', status: 'focused' });
  });

  test('opening the policy screen does not count as access', async () => {
    const { phone, platform } = await launchPhoneApp('android');
    await platform.ringer!.openPolicyAccessSettings();
    expect(phone.volumeManager.isSettingsScreenOpen).toBe(true);
    expect(await platform.ringer!.hasPolicyAccess()).toBe(false);
  });
});

describe('tone on Android', () => {
  test('all the energy of the looped buffer is at 20 kHz', async () => {
    const { phone, app } = await beginPhoneSession('android');
    app.tone.startTone();
    const { sampleRate, source } = phone.audio.contexts[0]!;
    const twoLoops = [...source.buffer!.samples, ...source.buffer!.samples];
    const correlation = twoLoops.reduce(
      (sum, sample, index) => sum + sample * Math.sin((2 * Math.PI * 20_000 * index) / 48_000),
      0,
    );
    const toneEnergy = (2 * correlation ** 2) / twoLoops.length;

    expect(sampleRate).toBe(48_000);
    expect(toneEnergy / sumBy(twoLoops, (sample) => sample ** 2)).toBeCloseTo(1, 6);
  });

  test('the audio engine ends it after 60 s while timers are stalled', async () => {
    const { phone, app } = await beginPhoneSession('android');
    phone.areTimersStalled = true;
    app.tone.startTone();
    await phone.runFor(59_900);
    expect(phone.audio.isAudible()).toBe(true);
    await phone.runFor(100);
    expect(phone.audio.isAudible()).toBe(false);
  });

  test('stops on pause, plays again, and releases each audio stream', async () => {
    const { phone, app, finishSession } = await beginPhoneSession('android');
    app.tone.startTone();
    app.session.pauseSession();
    expect(phone.audio.isAudible()).toBe(false);

    app.session.resumeSession();
    app.tone.startTone();
    expect(phone.audio.isAudible()).toBe(true);
    await finishSession();
    expect(phone.audio.contexts.map((context) => context.isClosed)).toEqual([true, true]);
  });

  test('stops when the output no longer reports support', async () => {
    const { phone, app } = await beginPhoneSession('android');
    app.tone.startTone();
    phone.device.state.hasUltrasoundSpeaker = false;
    await phone.runFor(1_200);
    expect(app.tone.store.getState().isSupported).toBe(false);
    expect(phone.audio.isAudible()).toBe(false);
  });
});

describe('wake locks', () => {
  test.each([true, false])('Android with preventScreenOff %s', async (preventScreenOff) => {
    const { phone, app, finishSession } = await beginPhoneSession('android');
    await app.settings.updateSettings({ preventScreenOff });
    await phone.runFor(100);
    expect(phone.device.state).toMatchObject({
      isCpuLockHeld: true,
      isScreenLockHeld: preventScreenOff,
    });

    await finishSession();
    expect(phone.device.state).toMatchObject({ isCpuLockHeld: false, isScreenLockHeld: false });
    expect(phone.keepAwake.isWindowFlagSet).toBe(preventScreenOff);
  });

  test('Android sets the window flag again on a recreated Activity', async () => {
    const { phone, app } = await beginPhoneSession('android');
    await app.settings.updateSettings({ preventScreenOff: true });
    await phone.runFor(100);
    phone.system.destroyActivity();
    await phone.runFor(100);
    phone.system.setAppState('active');
    await phone.runFor(100);
    expect(phone.keepAwake.isWindowFlagSet).toBe(true);
  });

  test('iOS keeps the screen on while a session runs, whatever the setting', async () => {
    const { phone, app } = await beginPhoneSession('ios');
    await phone.runFor(100);
    expect(phone.keepAwake.isWindowFlagSet).toBe(true);
    app.session.pauseSession();
    await phone.runFor(100);
    expect(phone.keepAwake.isWindowFlagSet).toBe(false);
  });
});

describe.each(PHONE_OSES)('sharing on %s', (os) => {
  test.each([
    { securityLevel: 1, success: true, expected: 'opened' },
    { securityLevel: 3, success: false, expected: 'failed' },
    { securityLevel: 0, success: true, expected: 'no_lock' },
  ])('opens the share sheet only after verification: %o', async (testCase) => {
    const { phone, app, finishSession } = await beginPhoneSession(os);
    await phone.runFor(6_000, EYES_CLOSED);
    const [clip] = (await finishSession()).clips;
    phone.localAuthentication.getEnrolledLevelAsync.mockResolvedValue(testCase.securityLevel);
    phone.localAuthentication.authenticateAsync.mockResolvedValue({ success: testCase.success });

    expect(await app.sharing.shareClip(clip!, 'Confirm')).toBe(testCase.expected);
    const expectedCall = [
      `file:///data/App%20Data/Documents/clips/${clip!.filePath}`,
      { mimeType: os === 'ios' ? 'video/quicktime' : 'video/mp4' },
    ];
    expect(phone.sharing.shareAsync.mock.calls).toEqual(
      testCase.expected === 'opened' ? [expectedCall] : [],
    );
  });
});
