import './libraryMocks';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { Profiler } from 'react';

import { AppProviders } from '../../src/contexts/AppProviders';
import type { Settings } from '../../src/domain/records';
import { CALIBRATION_DURATION_MS, FRAME_INTERVAL_MS } from '../../src/domain/thresholds';
import { getNotificationText } from '../../src/i18n/getNotificationText';
import type { AppPlatform } from '../../src/ports/platform';
import { createAppServices } from '../../src/services/createAppServices';
import { createSettingsService } from '../../src/services/settingsService';
import type { FakeFaceAnalyzer } from '../fakeCamera';
import type { FakePlatform } from '../fakePlatform';

/** Advances the fake timers, then renders the query results and navigation that this caused. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(testId: string): Promise<void> {
  fireEvent.press(screen.getByTestId(testId));
  await advanceTime();
}

export async function pressAndConfirm(testId: string): Promise<void> {
  await pressControl(testId);
  await pressControl('confirm-dialog-button');
}

export function expectText(testId: string, text: string | RegExp): void {
  expect(screen.getByTestId(testId)).toHaveTextContent(text);
}

interface RenderOptions {
  initialUrl?: string;
  /** Stored before the launch. */
  settings?: Partial<Settings>;
}

/** Launches the real routes over the real services on `platform`. */
export async function renderApp(
  platform: AppPlatform,
  { initialUrl, settings }: RenderOptions = {},
) {
  if (settings)
    await (await createSettingsService(platform.keyValueStore, 'en')).updateSettings(settings);
  const services = await createAppServices(platform, { deviceLanguage: 'en', getNotificationText });
  const onCommit = jest.fn();
  const { getPathname } = renderRouter(path.join(__dirname, '../../app'), {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders platform={platform} services={services}>
        <Profiler id="app" onRender={onCommit}>
          {children}
        </Profiler>
      </AppProviders>
    ),
  });
  await advanceTime();
  return { services, getPathname, onCommit };
}

/** In Setup. */
export async function calibratePosture(): Promise<void> {
  await advanceTime(FRAME_INTERVAL_MS);
  await pressControl('calibrate-button');
  await advanceTime(CALIBRATION_DURATION_MS);
}

/** Launches the app and goes through Setup into a running session. */
export async function renderRunningSession(platform: AppPlatform, options?: RenderOptions) {
  const app = await renderApp(platform, options);
  await pressControl('start-study-button');
  await calibratePosture();
  await pressControl('begin-session-button');
  return app;
}

export async function playCamera(
  platform: FakePlatform,
  output: FakeFaceAnalyzer['output'],
  durationMs: number,
) {
  platform.faceAnalyzer.output = output;
  await advanceTime(durationMs);
}
