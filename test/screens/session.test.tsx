import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import { COLORS } from '../../src/design/theme';
import { installFakeTimers } from '../appHarness';
import { createFakePlatform, type FakePlatform } from '../fakePlatform';
import { ABSENT, buildFrame, EYES_CLOSED, READING, TURNED_AWAY } from '../frames';
import {
  advanceTime,
  calibratePosture,
  expectText,
  playCamera,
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

describe('Session', () => {
  test('acceptance check 2: Unmeasurable status', async () => {
    await renderRunningSession(platform);
    await playCamera(platform, READING, 1_000);
    expectText('status-banner', /^Focused/);

    await playCamera(platform, ABSENT, 200);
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
    await playCamera(platform, EYES_CLOSED, 4_000);
    expectText('status-banner', 'UnfocusedEyes closed');

    await playCamera(platform, READING, 4_000);
    await pressAndConfirm('finish-session-button');
    expect(getPathname()).toMatch(/^\/summary\//);
    expectText('clip-row-eyes_closed', /Eyes closedAt 00:03/);
    expect(platform.faceAnalyzer).toMatchObject({ startCount: 1, facing: null });

    await pressControl('done-button');
    expectText('session-row', /8 s/);
  });

  test('acceptance check 5: Totals add up', async () => {
    await renderRunningSession(platform);
    await playCamera(platform, READING, 240_000);
    await playCamera(platform, ABSENT, 60_000);
    await pressControl('pause-session-button');
    await advanceTime(120_000);
    expectText('elapsed-timer', '05:00');
    await pressControl('resume-session-button');
    await playCamera(platform, READING, 117_000);
    await playCamera(platform, EYES_CLOSED, 63_000);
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
    await playCamera(platform, TURNED_AWAY, 6_000);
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
    await playCamera(platform, EYES_CLOSED, 4_000);
    expectText('recording-failed-notice', /could not be recorded/);

    platform.clipStorage.freeBytes = 199_000_000;
    platform.keyValueStore.rejectsWrites = true;
    await playCamera(platform, buildFrame({ sizeRatio: 0.01 }), 10_000);
    expectText('low-storage-notice', /Less than 200 MB/);
    expectText('save-failed-notice', /could not be saved/);
    expectText('picture-issue', /Too far away/);

    platform.keyValueStore.rejectsWrites = false;
    await playCamera(platform, 'unavailable', 11_000);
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
