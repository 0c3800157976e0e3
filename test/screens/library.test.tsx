import { act, fireEvent, screen } from '@testing-library/react-native';

import { installFakeTimers } from '../appHarness';
import { createFakePlatform, type FakePlatform } from '../fakePlatform';
import { storeSession } from '../recordBuilders';
import { advanceTime, expectText, pressAndConfirm, pressControl, renderApp } from './renderApp';

/** Local times, so that the tests hold in every time zone. */
const NOW = '2027-03-01T23:58:00';
const STARTED_AT = new Date('2027-03-01T20:00:00').toISOString();

let platform: FakePlatform;

installFakeTimers(NOW);
beforeEach(() => {
  platform = createFakePlatform();
});

/** Stores a 10-minute session with two clips, and opens it from History. */
async function renderSessionDetail() {
  const { clips } = await storeSession(platform, { startedAt: STARTED_AT, clipCount: 2 });
  const app = await renderApp(platform);
  await pressControl('open-history-button');
  await pressControl('session-row');
  return { ...app, filePath: clips[0]!.filePath };
}

describe('Home', () => {
  test('stores the dismissal of the disclaimer', async () => {
    await renderApp(platform);
    expectText('disclaimer', /not a diagnosis/);
    await pressControl('dismiss-disclaimer-button');
    screen.unmount();
    await renderApp(createFakePlatform(platform));
    expect(screen.getByTestId('start-study-button')).toBeVisible();
    expect(screen.queryByTestId('disclaimer')).toBeNull();
  });

  test.each([
    ['at midnight', () => advanceTime(120_000)],
    [
      'on returning to the app the next day',
      async () => {
        platform.clock.stalledMs = 3_600_000;
        await act(async () => platform.lifecycle.emitEvent('active'));
        await advanceTime();
      },
    ],
  ])("resets today's total %s", async (_, passMidnight) => {
    await storeSession(platform, { startedAt: STARTED_AT, minuteCount: 100 });
    await renderApp(platform);
    expect(screen.getByTestId('today-focused')).toHaveAccessibleName('1 h 15 min');
    await passMidnight();
    expect(screen.getByTestId('today-focused')).toHaveAccessibleName('0 min');
  });

  test.each([
    ['interrupted-badge', false],
    ['other-tab-badge', true],
  ])('shows %s on an unfinished session when isLockHeld is %s', async (testId, isLockHeld) => {
    await storeSession(platform, { startedAt: STARTED_AT, status: 'running' });
    platform.sessionLock.isHeld = isLockHeld;
    await renderApp(platform);
    expect(screen.getByTestId(testId)).toBeVisible();
    await pressControl('session-row');
    expect(screen.getByTestId(testId)).toBeVisible();
    expect(screen.queryAllByTestId('delete-session-button')).toHaveLength(isLockHeld ? 0 : 1);
  });

  test.each([
    '/unknown',
    '/_sitemap',
    '/session',
    '/summary/deleted',
    '/history/deleted',
    '/clip/deleted/1',
  ])('is where %s leads', async (initialUrl) => {
    const { getPathname } = await renderApp(platform, { initialUrl });
    expect(getPathname()).toBe('/');
    expect(screen.getByTestId('start-study-button')).toBeVisible();
  });
});

describe('History', () => {
  test('acceptance check 1: Empty start', async () => {
    await renderApp(platform);
    await pressControl('open-history-button');
    expect(screen.getByText('No sessions yet — start your first study.')).toBeVisible();
  });

  test('loads a page at a time, newest first, and keeps the pages while a session is open', async () => {
    const startTimes = Array.from({ length: 25 }, (_, index) =>
      new Date(Date.parse(STARTED_AT) - index * 86_400_000).toISOString(),
    );
    for (const startedAt of startTimes) await storeSession(platform, { startedAt });
    await renderApp(platform);
    expect(screen.getAllByTestId('session-row')).toHaveLength(3);

    await pressControl('open-history-button');
    expect(screen.getByTestId('history-list').props.data).toHaveLength(20);
    fireEvent(screen.getByTestId('history-list'), 'endReached');
    await advanceTime();
    fireEvent.press(screen.getAllByTestId('session-row')[0]!);
    await advanceTime();
    await pressControl('back-button');
    expect(screen.getByTestId('history-list').props.data).toMatchObject(
      startTimes.map((startedAt) => ({ startedAt })),
    );
  });

  test('offers a retry when the records cannot be read', async () => {
    await storeSession(platform, { startedAt: STARTED_AT });
    await renderApp(platform);
    jest.spyOn(platform.keyValueStore, 'listKeys').mockRejectedValueOnce(new Error('Injected.'));
    await pressControl('open-history-button');
    expectText('load-failure', /could not be read/);
    await pressControl('retry-load-button');
    expectText('session-row', /10 min75% focused/);
  });

  test("deletes a session and its files through the row's action, after confirmation", async () => {
    await storeSession(platform, { startedAt: STARTED_AT, clipCount: 2 });
    await renderApp(platform, { initialUrl: '/history' });
    fireEvent(screen.getByTestId('session-row'), 'accessibilityAction');
    await pressControl('cancel-dialog-button');
    expect(platform.clipStorage.files.size).toBe(2);

    fireEvent(screen.getByTestId('session-row'), 'accessibilityAction');
    await pressControl('confirm-dialog-button');
    expect(platform.clipStorage.files.size).toBe(0);
    expect(screen.getByTestId('history-empty')).toBeVisible();
  });

  test('reports a failed deletion in Session Detail, and returns after a successful one', async () => {
    const { getPathname } = await renderSessionDetail();
    platform.clipStorage.rejectsDeletes = true;
    await pressAndConfirm('delete-session-button');
    expectText('error-notice', /session could not be deleted/);
    expect(screen.getAllByTestId(/^clip-row-/)).toHaveLength(2);

    platform.clipStorage.rejectsDeletes = false;
    await pressAndConfirm('delete-session-button');
    expect(getPathname()).toBe('/history');
    expect(screen.getByTestId('history-empty')).toBeVisible();
  });

  test('renders only the first rows of ten hours with 300 clips', async () => {
    await storeSession(platform, { startedAt: STARTED_AT, minuteCount: 600, clipCount: 300 });
    await renderApp(platform);
    await pressControl('session-row');
    expect(screen.getByText('300 clips')).toBeVisible();
    expect(screen.getAllByTestId(/^clip-row-/).length).toBeLessThanOrEqual(10);
  });
});

describe('Clip Player', () => {
  test('acceptance check 9: Share needs verification', async () => {
    const { filePath } = await renderSessionDetail();
    await pressControl('clip-row-eyes_closed');
    platform.deviceVerifier.result = 'failed';
    await pressControl('share-clip-button');
    expectText('error-notice', /nothing was shared/);
    platform.deviceVerifier.result = 'no_lock';
    await pressControl('share-clip-button');
    expectText('error-notice', /set a screen lock/);
    expect(platform.clipSharer.sharedFilePaths).toEqual([]);

    platform.deviceVerifier.result = 'verified';
    await pressControl('share-clip-button');
    expect(platform.clipSharer.sharedFilePaths).toEqual([filePath]);
    expect(screen.queryByTestId('error-notice')).toBeNull();
  });

  test('reports a failed share and a failed deletion, and keeps the clip', async () => {
    const { filePath } = await renderSessionDetail();
    await pressControl('clip-row-eyes_closed');
    jest.spyOn(platform.clipSharer, 'shareClip').mockRejectedValue(new Error('Injected.'));
    await pressControl('share-clip-button');
    expectText('error-notice', /could not be shared/);

    platform.clipStorage.rejectsDeletes = true;
    await pressAndConfirm('delete-clip-button');
    expectText('error-notice', /could not be deleted/);
    expect(screen.getByTestId('clip-video')).toBeVisible();
    expect(platform.clipStorage.files.has(filePath)).toBe(true);
  });

  test('plays on this device only, reports a playback error and releases every source', async () => {
    await renderSessionDetail();
    const release = jest.fn();
    jest.spyOn(platform.clipStorage, 'openClip').mockResolvedValue({ uri: 'blob:clip', release });
    await pressControl('clip-row-eyes_closed');
    const { player } = screen.getByTestId('clip-video').props.children.props;
    expect(player).toMatchObject({ uri: 'blob:clip', muted: true, allowsExternalPlayback: false });

    act(() => player.emit('statusChange', { status: 'error' }));
    expectText('playback-failure', /could not be played/);
    await pressControl('retry-playback-button');
    expect(screen.getByTestId('clip-video')).toBeVisible();
    await pressControl('back-button');
    expect(release).toHaveBeenCalledTimes(2);
  });

  test('removes the entry of a missing file and leaves the totals unchanged', async () => {
    const { filePath } = await renderSessionDetail();
    platform.clipStorage.files.delete(filePath);
    await pressControl('clip-row-eyes_closed');
    expect(screen.getByText('Video file missing')).toBeVisible();
    expect(screen.queryByTestId('share-clip-button')).toBeNull();

    await pressAndConfirm('delete-clip-button');
    expect(screen.getByText('1 clip')).toBeVisible();
    expect(screen.queryByTestId('clip-row-eyes_closed')).toBeNull();
    expectText('focused-duration', '7 min 30 s');
  });
});
