import { spawnModelWorker } from '../modelWorker';
import { createWebcamAnalyzer, MODEL_IDLE_TIMEOUT_MS } from '../webcamAnalyzer';
import { createFakeWorker, FRAME_SIZE } from './cameraFakes';

jest.mock('../modelWorker', () => ({ spawnModelWorker: jest.fn() }));

/** Installs fakes of the browser's camera API, and creates an analyzer on them. */
function createAnalyzer() {
  const track = Object.assign(new EventTarget(), {
    muted: false,
    stop: jest.fn(),
    getSettings: () => ({}),
  });
  const stream = { getTracks: () => [track], getVideoTracks: () => [track] };
  const getUserMedia = jest.fn().mockResolvedValue(stream);
  const video = { readyState: 4, HAVE_CURRENT_DATA: 2, isFrozen: false, openFrameCount: 0 };
  class FakeVideoFrame {
    displayWidth = FRAME_SIZE.width;
    displayHeight = FRAME_SIZE.height;
    timestamp = video.isFrozen ? -1 : performance.now();
    constructor() {
      video.openFrameCount += 1;
    }
    close() {
      video.openFrameCount -= 1;
    }
  }
  Object.defineProperties(globalThis, {
    navigator: { configurable: true, value: { mediaDevices: { getUserMedia } } },
    document: { configurable: true, value: { createElement: () => video } },
    VideoFrame: { configurable: true, value: FakeVideoFrame },
  });

  const worker = createFakeWorker();
  jest.mocked(spawnModelWorker).mockReset().mockReturnValue(worker);
  const listener = { onFrame: jest.fn(), onFailure: jest.fn() };
  const onCameraChange = jest.fn();
  const analyzer = createWebcamAnalyzer(onCameraChange);

  async function countFramesInOneSecond(): Promise<number> {
    await jest.advanceTimersByTimeAsync(300);
    listener.onFrame.mockClear();
    await jest.advanceTimersByTimeAsync(1_000);
    return listener.onFrame.mock.calls.length;
  }
  return {
    analyzer,
    listener,
    onCameraChange,
    getUserMedia,
    track,
    video,
    worker,
    countFramesInOneSecond,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('createWebcamAnalyzer', () => {
  it('opens video only, emits 5 frames a second and closes each frame', async () => {
    const { analyzer, listener, getUserMedia, video, countFramesInOneSecond } = createAnalyzer();
    expect(spawnModelWorker).not.toHaveBeenCalled();
    await analyzer.start('back', listener);
    expect(getUserMedia).toHaveBeenCalledWith({
      audio: false,
      video: expect.objectContaining({ facingMode: 'environment' }),
    });
    expect(await countFramesInOneSecond()).toBe(5);
    expect(video.openFrameCount).toBe(0);
  });

  it.each([
    ['front', true],
    ['back', false],
  ] as const)('sets isFacingUser of the %s camera to %s', async (facing, isFacingUser) => {
    const { analyzer, listener, onCameraChange } = createAnalyzer();
    await analyzer.start(facing, listener);
    expect(onCameraChange).toHaveBeenLastCalledWith(expect.objectContaining({ isFacingUser }));
  });

  it('emits no frame while the video is frozen or muted', async () => {
    const { analyzer, listener, track, video, countFramesInOneSecond } = createAnalyzer();
    await analyzer.start('front', listener);
    video.isFrozen = true;
    expect(await countFramesInOneSecond()).toBe(0);
    video.isFrozen = false;
    track.muted = true;
    expect(await countFramesInOneSecond()).toBe(0);
    track.muted = false;
    expect(await countFramesInOneSecond()).toBe(5);
    expect(video.openFrameCount).toBe(0);
  });

  it.each([
    ['NotAllowedError', 'permission_denied'],
    ['NotFoundError', 'not_found'],
    ['NotReadableError', 'unavailable'],
  ])('reports %s as %s, and recovers on the next start', async (errorName, failure) => {
    const { analyzer, listener, getUserMedia, countFramesInOneSecond } = createAnalyzer();
    getUserMedia.mockRejectedValueOnce(new DOMException('', errorName));
    await analyzer.start('front', listener);
    await analyzer.start('front', listener);
    expect(await countFramesInOneSecond()).toBe(5);
    expect(listener.onFailure.mock.calls).toEqual([[failure]]);
  });

  it('reports model_failed, releases the camera and recovers on the next start', async () => {
    const { analyzer, listener, track, countFramesInOneSecond } = createAnalyzer();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .mocked(spawnModelWorker)
      .mockImplementationOnce(() => createFakeWorker(Promise.reject(new Error('load failed'))));
    await analyzer.start('front', listener);
    expect(listener.onFailure.mock.calls).toEqual([['model_failed']]);
    expect(track.stop).toHaveBeenCalledTimes(1);
    await analyzer.start('front', listener);
    expect(await countFramesInOneSecond()).toBe(5);
  });

  it('reports an unplugged camera as unavailable', async () => {
    const { analyzer, listener, track, onCameraChange, countFramesInOneSecond } = createAnalyzer();
    await analyzer.start('front', listener);
    track.dispatchEvent(new Event('ended'));
    expect(listener.onFailure.mock.calls).toEqual([['unavailable']]);
    expect(onCameraChange).toHaveBeenLastCalledWith(null);
    expect(await countFramesInOneSecond()).toBe(0);
  });

  it('releases a camera that was still opening at stop', async () => {
    const { analyzer, listener, track, countFramesInOneSecond } = createAnalyzer();
    await Promise.all([analyzer.start('front', listener), analyzer.stop()]);
    expect(track.stop).toHaveBeenCalledTimes(1);
    expect(await countFramesInOneSecond()).toBe(0);
  });

  it('runs one analysis loop after overlapping starts and stops', async () => {
    const { analyzer, listener, track, countFramesInOneSecond } = createAnalyzer();
    await Promise.all([
      analyzer.start('front', listener),
      analyzer.stop(),
      analyzer.start('back', listener),
    ]);
    expect(track.stop).toHaveBeenCalledTimes(1);
    expect(await countFramesInOneSecond()).toBe(5);
  });

  it('keeps the model across a restart, and unloads it after the idle timeout', async () => {
    const { analyzer, listener, worker } = createAnalyzer();
    await analyzer.start('front', listener);
    await analyzer.stop();
    await analyzer.start('front', listener);
    await jest.advanceTimersByTimeAsync(MODEL_IDLE_TIMEOUT_MS);
    expect(worker.terminate).not.toHaveBeenCalled();
    await analyzer.stop();
    await jest.advanceTimersByTimeAsync(MODEL_IDLE_TIMEOUT_MS);
    expect(worker.terminate).toHaveBeenCalledTimes(2);
  });
});
