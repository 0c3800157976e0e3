import { screen } from '@testing-library/react-native';

import { installFakeTimers } from '../appHarness';
import { createFakePlatform, type FakePlatform } from '../fakePlatform';
import { EYES_CLOSED } from '../frames';
import { storeSession } from '../recordBuilders';
import {
  advanceTime,
  expectText,
  pressAndConfirm,
  pressControl,
  renderApp,
  renderRunningSession,
} from './renderApp';

/** A local time, so that the displayed date is the same in every time zone. */
const NOW = '2027-03-01T23:58:00';
const STARTED_AT = '2027-03-01T08:00:00Z';

let platform: FakePlatform;

installFakeTimers(NOW);
beforeEach(() => {
  platform = createFakePlatform();
});

describe('Settings', () => {
  test.each([
    ['vibrate', 'vibrate'],
    ['device', 'sound'],
  ] as const)(
    'acceptance check 7: Vibrate mode (soundMode %s)',
    async (soundMode, expectedMode) => {
      await renderApp(platform, { initialUrl: '/settings', settings: { soundMode: 'silent' } });
      await pressControl('sound-mode-row');
      await pressControl(`option-${soundMode}`);
      screen.unmount();

      const relaunchedPlatform = createFakePlatform(platform);
      await renderApp(relaunchedPlatform);
      expect(relaunchedPlatform.ringer.mode).toBe(expectedMode);
    },
  );

  test('acceptance check 11: Language', async () => {
    const englishWord = /\b(?!Hotalumi|Google|Kit|kHz)[A-Za-z][a-z]+/;
    async function expectJapaneseAfter(testId: string, heading: string) {
      await pressControl(testId);
      expect(screen.getByRole('heading', { name: heading })).toBeVisible();
      expect(screen.queryAllByText(englishWord)).toHaveLength(0);
      expect(screen.queryAllByLabelText(englishWord)).toHaveLength(0);
    }
    await renderRunningSession(platform);
    platform.faceAnalyzer.output = EYES_CLOSED;
    await advanceTime(5_000);
    await pressControl('leave-session-button');
    await pressControl('open-settings-button');
    await pressControl('language-row');

    await expectJapaneseAfter('option-ja', '設定');
    expect(platform.sessionNotifier.notification).toMatchObject({
      title: '集中切れ',
      pauseLabel: '一時停止',
    });
    await expectJapaneseAfter('back-button', '最近の記録');
    await expectJapaneseAfter('return-to-session-button', '集中切れ');
    await expectJapaneseAfter('finish-session-button', '学習を終了しますか？');
    await expectJapaneseAfter('confirm-dialog-button', '学習の結果');
    await pressControl('done-button');
    await expectJapaneseAfter('start-study-button', '学習の準備');
    await pressControl('back-button');
    await expectJapaneseAfter('open-history-button', '履歴');
    expectText('session-row', /3月1日\(月\) · 23:58.*5秒/);
    await expectJapaneseAfter('session-row', '記録の詳細');
    await expectJapaneseAfter('clip-row-eyes_closed', '目を閉じた');
  });

  test('deletes all clips with progress, and reports a failure', async () => {
    await storeSession(platform, { startedAt: STARTED_AT, clipCount: 4 });
    await renderApp(platform, { initialUrl: '/settings' });
    jest
      .spyOn(platform.clipStorage, 'deleteDirectories')
      .mockImplementationOnce(
        () => new Promise((_, reject) => setTimeout(reject, 1_000, new Error('Injected.'))),
      );
    await pressAndConfirm('delete-all-clips-button');
    expect(screen.getByTestId('delete-all-clips-progress')).toBeVisible();
    await advanceTime(1_000);
    expectText('error-notice', /could not be deleted/);
    expectText('storage-used', /2\.5 MB/);

    await pressAndConfirm('delete-all-clips-button');
    expectText('storage-used', /used0 KB/);
    expect(platform.clipStorage.files.size).toBe(0);
  });

  test('applies a setting that cannot be saved, and says so', async () => {
    await renderApp(platform, { initialUrl: '/settings' });
    platform.keyValueStore.rejectsWrites = true;
    await pressControl('prevent-screen-off-row');
    expect(platform.wakeLocks.wakeState?.keepScreenOn).toBe(true);
    expectText('error-notice', /could not be saved/);
  });

  test('hides the controls of null ports', async () => {
    await renderApp({ ...platform, ringer: null, tonePlayer: null }, { initialUrl: '/settings' });
    expectText('privacy-note', /never uploaded.*diagnostic data/);
    expect(screen.queryByTestId('sound-mode-row')).toBeNull();
    expect(screen.queryByTestId('tone-instructions')).toBeNull();
  });
});
