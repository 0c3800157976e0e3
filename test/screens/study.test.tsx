import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import { COLORS } from '../../src/design/theme';
import { installFakeTimers } from '../appHarness';
import type { FakeFaceAnalyzer } from '../fakeCamera';
import { createFakePlatform, type FakePlatform } from '../fakePlatform';
import { ABSENT, buildEyesFrame, buildFrame, EYES_CLOSED, READING, TURNED_AWAY } from '../frames';
import {
  advanceTime,
  calibratePosture,
  expectText,
  pressAndConfirm,
  pressControl,
  renderApp,
  renderRunningSession,
} from './renderApp';

let platform: FakePlatform;

installFakeTimers();
beforeEach(() => {
  platform = createFakePlatform();
});

async function playCamera(output: FakeFaceAnalyzer['output'], durationMs: number) {
  platform.faceAnalyzer.output = output;
  await advanceTime(durationMs);
}

describe('Setup', () => {
  test('enables Calibrate with a face and Begin after calibration, and releases the camera', async () => {
    await renderApp(platform);
    await pressControl('start-study-button');
    await playCamera(ABSENT, 400);
    expect(screen.getByTestId('calibrate-button')).toBeDisabled();

    await playCamera(READING, 200);
    await pressControl('calibrate-button');
    await advanceTime(1_800);
    expect(screen.getByTestId('face-outline')).toHaveAccessibilityValue({ now: 60 });
    expect(screen.getByTestId('begin-session-button')).toBeDisabled();
    await advanceTime(1_200);
    expect(screen.getByTestId('begin-session-button')).toBeEnabled();

    await pressControl('back-button');
    expect(platform.faceAnalyzer.facing).toBeNull();
  });

  test('starts on the default camera, and discards the calibration on a switch', async () => {
    await renderApp(platform, { initialUrl: '/setup', settings: { defaultCamera: 'back' } });
    await calibratePosture();
    expect(platform.faceAnalyzer.facing).toBe('back');
    await pressControl('switch-camera-button');
    expect(platform.faceAnalyzer.facing).toBe('front');
    expect(screen.getByTestId('begin-session-button')).toBeDisabled();
  });

  test('names the cause of a failed calibration, and allows Begin with unreadable eyes', async () => {
    await renderApp(platform, { initialUrl: '/setup' });
    await advanceTime(200);
    await pressControl('calibrate-button');
    await playCamera(ABSENT, 3_000);
    expectText('calibration-status', /^Your face left the picture/);

    platform.faceAnalyzer.output = buildEyesFrame(undefined);
    await calibratePosture();
    expectText('calibration-status', /^Eyes not readable/);
    expect(screen.getByRole('button', { name: 'Calibrate again' })).toBeEnabled();
    expect(screen.getByTestId('begin-session-button')).toBeEnabled();
  });

  test.each([
    ['permission_denied', /Camera access is off/],
    ['not_found', /No camera found/],
    ['unavailable', /Camera unavailable/],
    ['model_failed', /Face analysis did not start/],
  ] as const)('explains the camera failure %s and recovers on retry', async (failure, message) => {
    await renderApp(platform, { initialUrl: '/setup' });
    await playCamera(failure, 200);
    expectText('camera-failure', message);
    await pressControl('retry-camera-button');
    await playCamera(READING, 200);
    expect(platform.faceAnalyzer.startCount).toBe(2);
    expect(screen.queryByTestId('camera-failure')).toBeNull();
  });

  test('offers the system settings for a refused camera, and warns of time away on iOS', async () => {
    const openAppSettings = jest.fn();
    await renderApp(
      { ...platform, openAppSettings, backgroundCapture: 'never' },
      { initialUrl: '/setup' },
    );
    expectText('background-capture-notice', /Time in other apps .* is unmeasurable/);
    await playCamera('permission_denied', 200);
    await pressControl('open-app-settings-button');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('stays open and says so when another tab runs a session', async () => {
    platform.sessionLock.isHeld = true;
    const { getPathname } = await renderRunningSession(platform);
    expect(getPathname()).toBe('/setup');
    expectText('running-elsewhere-notice', /another tab/);
  });
});

describe('Session', () => {
  test('acceptance check 2: Unmeasurable status', async () => {
    await renderRunningSession(platform);
    await playCamera(READING, 1_000);
    expectText('status-banner', /^Focused/);

    await playCamera(ABSENT, 200);
    expectText('status-banner', /^Unmeasurable/);
    expect(screen.getByTestId('camera-header')).toHaveStyle({
      backgroundColor: COLORS.light.unmeasurable,
    });
    await advanceTime(9_800);
    expect(screen.queryByTestId('recording-indicator')).toBeNull();
    await advanceTime(200);
    expect(screen.getByTestId('recording-indicator')).toBeVisible();

    await advanceTime(3_000);
    await pressAndConfirm('finish-session-button');
    expectText('clip-row-face_absent', /At 00:11 · 3 s long/);
  });

  test('acceptance check 3: Eyes closed', async () => {
    const { getPathname } = await renderRunningSession(platform);
    await playCamera(EYES_CLOSED, 4_000);
    expectText('status-banner', 'UnfocusedEyes closed');

    await playCamera(READING, 4_000);
    await pressAndConfirm('finish-session-button');
    expect(getPathname()).toMatch(/^\/summary\//);
    expectText('clip-row-eyes_closed', /Eyes closedAt 00:03/);
    expect(platform.faceAnalyzer).toMatchObject({ startCount: 1, facing: null });

    await pressControl('done-button');
    expectText('session-row', /8 s/);
  });

  test('acceptance check 5: Totals add up', async () => {
    await renderRunningSession(platform);
    await playCamera(READING, 240_000);
    await playCamera(ABSENT, 60_000);
    await pressControl('pause-session-button');
    await advanceTime(120_000);
    expectText('elapsed-timer', '05:00');
    await pressControl('resume-session-button');
    await playCamera(READING, 117_000);
    await playCamera(EYES_CLOSED, 63_000);
    expectText('focused-counter', '06:00');
    await pressAndConfirm('finish-session-button');

    expect(screen.getByTestId('total-duration')).toHaveAccessibleName('8 min');
    expectText('focused-duration', '6 min');
    expectText('unfocused-duration', '1 min');
    expectText('unmeasurable-duration', '1 min');
    expectText('session-totals', /75%.*12%.*13%Pauses \(2 min\)/);
  });

  test('acceptance check 8: Silent without permission', async () => {
    platform.ringer.isPolicyAccessGranted = false;
    await renderApp(platform, { settings: { soundMode: 'silent' } });
    await pressControl('dismiss-sound-mode-button');
    await pressControl('start-study-button');
    await calibratePosture();
    await pressControl('begin-session-button');
    await advanceTime(2_000);

    expectText('sound-mode-notice', /Silent mode needs Do Not Disturb access/);
    expectText('elapsed-timer', '00:02');
    await pressControl('open-policy-access-button');
    expect(platform.ringer).toMatchObject({ mode: 'sound', settingsOpenCount: 1 });
    expect(screen.queryByTestId('sound-mode-notice')).toBeNull();
  });

  test('acceptance check 10: Tone limits', async () => {
    const { tonePlayer } = platform;
    await renderRunningSession(platform);
    await pressControl('tone-toggle');
    expectText('dialog', /Others may hear this tone/);
    expect(tonePlayer.isPlaying).toBe(false);
    await pressControl('confirm-dialog-button');
    await advanceTime(59_900);
    expect(tonePlayer.isPlaying).toBe(true);
    await advanceTime(100);
    expect(tonePlayer.isPlaying).toBe(false);
    expect(screen.getByTestId('tone-toggle')).not.toBeChecked();

    await pressControl('tone-toggle');
    expect(tonePlayer.isPlaying).toBe(true);
    await pressControl('pause-session-button');
    expect(tonePlayer.isPlaying).toBe(false);

    tonePlayer.hasSpeakerSupport = false;
    await pressControl('resume-session-button');
    expect(screen.queryByTestId('tone-toggle')).toBeNull();
  });

  test('closes the tone notice on a pause from outside the screen, and keeps the Finish dialog', async () => {
    const { services, getPathname } = await renderRunningSession(platform);
    await pressControl('tone-toggle');
    act(() => services.session.pauseSession());
    await advanceTime();
    expect(screen.queryByTestId('dialog')).toBeNull();
    await pressControl('resume-session-button');
    expect(screen.queryByTestId('dialog')).toBeNull();

    await pressControl('finish-session-button');
    act(() => services.session.pauseSession());
    await advanceTime();
    await pressControl('confirm-dialog-button');
    expect(getPathname()).toMatch(/^\/summary\//);
  });

  test('keeps running behind Home, which stops the tone, counts the time and leads back', async () => {
    await renderRunningSession(platform);
    await pressAndConfirm('tone-toggle');
    await pressControl('leave-session-button');
    expect(platform.tonePlayer.isPlaying).toBe(false);

    await advanceTime(140_000);
    expect(screen.getByTestId('today-focused')).toHaveAccessibleName('2 min');
    expect(screen.getByTestId('in-progress-badge')).toBeVisible();
    await pressControl('return-to-session-button');
    expectText('elapsed-timer', '02:20');
  });

  test('recalibrates while paused, with one preview mounted at a time', async () => {
    const CameraPreview = () => <View testID="preview" />;
    const { getPathname } = await renderRunningSession({ ...platform, CameraPreview });
    await playCamera(TURNED_AWAY, 6_000);
    expectText('status-banner', 'UnfocusedPosture changed');

    await pressControl('pause-session-button');
    expectText('status-banner', /^Paused/);
    await pressControl('recalibrate-button');
    expect(screen.getAllByTestId('preview', { includeHiddenElements: true })).toHaveLength(1);
    await calibratePosture();
    await pressControl('begin-session-button');
    await advanceTime(10_000);

    expect(getPathname()).toBe('/session');
    expectText('status-banner', /^Focused/);
    expectText('elapsed-timer', '00:16');

    await pressAndConfirm('finish-session-button');
    expect(screen.getByText('Timeline')).toBeVisible();
    act(() => router.back());
    await advanceTime();
    expect(getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('omits the chart of a session of under a second', async () => {
    await renderRunningSession(platform);
    await advanceTime(400);
    await pressAndConfirm('finish-session-button');
    expect(screen.getByTestId('total-duration')).toHaveAccessibleName('0 s');
    expect(screen.queryByText('Timeline')).toBeNull();
  });

  test('shows each fault while the timer continues', async () => {
    await renderRunningSession(platform);
    platform.clipRecorder.behavior.failureDelayMs = 0;
    await playCamera(EYES_CLOSED, 4_000);
    expectText('recording-failed-notice', /could not be recorded/);

    platform.clipStorage.freeBytes = 199_000_000;
    platform.keyValueStore.rejectsWrites = true;
    await playCamera(buildFrame({ sizeRatio: 0.01 }), 10_000);
    expectText('low-storage-notice', /Less than 200 MB/);
    expectText('save-failed-notice', /could not be saved/);
    expectText('picture-issue', /Too far away/);

    platform.keyValueStore.rejectsWrites = false;
    await playCamera('unavailable', 11_000);
    expectText('status-banner', /^Camera unavailable/);
    expect(screen.queryByTestId('save-failed-notice')).toBeNull();
    expectText('elapsed-timer', '00:25');
  });

  test('commits once a second and never renders the preview while the status is steady', async () => {
    const CameraPreview = jest.fn(() => null);
    const { onCommit } = await renderRunningSession({ ...platform, CameraPreview });
    await advanceTime(1_000);
    jest.clearAllMocks();

    // One `act` per frame, because React batches all updates within an `act`.
    for (let frameIndex = 0; frameIndex < 150; frameIndex += 1) await advanceTime(200);
    expectText('elapsed-timer', '00:31');
    expect(onCommit).toHaveBeenCalledTimes(30);
    expect(CameraPreview).not.toHaveBeenCalled();
  });

  test('survives a render error, which offers a retry', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const CameraPreview = jest.fn(() => null);
    const { services } = await renderRunningSession({ ...platform, CameraPreview });
    await pressControl('leave-session-button');
    CameraPreview.mockImplementation(() => {
      throw new Error('Injected render failure.');
    });
    await pressControl('return-to-session-button');
    expect(screen.getByText('Something went wrong')).toBeVisible();

    CameraPreview.mockImplementation(() => null);
    await pressControl('retry-screen-button');
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(services.session.store.getState().session?.phase).toBe('running');
  });
});
