import { screen } from '@testing-library/react-native';

import { installFakeTimers } from '../appHarness';
import { createFakePlatform, type FakePlatform } from '../fakePlatform';
import { ABSENT, buildEyesFrame, READING } from '../frames';
import {
  advanceTime,
  calibratePosture,
  expectText,
  playCamera,
  pressControl,
  renderApp,
  renderRunningSession,
} from './renderApp';

let platform: FakePlatform;

installFakeTimers();
beforeEach(() => {
  platform = createFakePlatform();
});

describe('Setup', () => {
  test('enables Calibrate with a face and Begin after calibration, and releases the camera', async () => {
    await renderApp(platform);
    await pressControl('start-study-button');
    await playCamera(platform, ABSENT, 400);
    expect(screen.getByTestId('calibrate-button')).toBeDisabled();

    await playCamera(platform, READING, 200);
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
    await playCamera(platform, ABSENT, 3_000);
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
    await playCamera(platform, failure, 200);
    expectText('camera-failure', message);
    await pressControl('retry-camera-button');
    await playCamera(platform, READING, 200);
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
    await playCamera(platform, 'permission_denied', 200);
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
