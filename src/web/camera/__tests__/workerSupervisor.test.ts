import { getFrameRegion } from '../regions';
import {
  MAX_INFERENCE_COUNT,
  REPLACEMENT_INFERENCE_COUNT,
  WorkerSupervisor,
} from '../workerSupervisor';
import { createFakeWorker, FRAME_SIZE, NO_FACE, ONE_FACE } from './cameraFakes';

function createSupervisor() {
  const first = createFakeWorker();
  const spawnWorker = jest.fn(() => createFakeWorker()).mockReturnValueOnce(first);
  const supervisor = new WorkerSupervisor(spawnWorker);
  const analyzeFrame = () => supervisor.analyzeRegion({} as VideoFrame, getFrameRegion(FRAME_SIZE));
  async function expectFaceInFrames(frameCount: number) {
    for (let index = 0; index < frameCount; index += 1) expect(await analyzeFrame()).toBe(ONE_FACE);
  }
  return { supervisor, first, spawnWorker, analyzeFrame, expectFaceInFrames };
}

const spawnUnloadableWorker = () => createFakeWorker(Promise.reject(new Error('load failed')));

describe('periodic replacement', () => {
  it('keeps the old worker in use until its replacement has loaded', async () => {
    const { first, spawnWorker, expectFaceInFrames } = createSupervisor();
    let finishLoad = () => {};
    const second = createFakeWorker(new Promise((resolve) => (finishLoad = resolve)));
    spawnWorker.mockReturnValueOnce(second);

    await expectFaceInFrames(REPLACEMENT_INFERENCE_COUNT + 5);
    expect(spawnWorker).toHaveBeenCalledTimes(2);
    expect(first.terminate).not.toHaveBeenCalled();

    finishLoad();
    await expectFaceInFrames(2);
    expect(first.terminate).toHaveBeenCalled();
    expect(second.analyzeRegion).toHaveBeenCalledTimes(2);
  });

  it('postpones a replacement that cannot find the tracked face, up to the limit', async () => {
    const { first, spawnWorker, expectFaceInFrames } = createSupervisor();
    const second = createFakeWorker();
    second.analyzeRegion.mockResolvedValue(NO_FACE);
    spawnWorker.mockReturnValueOnce(second);

    await expectFaceInFrames(MAX_INFERENCE_COUNT - 1);
    expect(first.terminate).not.toHaveBeenCalled();
    await expectFaceInFrames(1);
    expect(first.terminate).toHaveBeenCalled();
  });

  it('outlives a replacement that fails to load, and tries again one period later', async () => {
    const { first, spawnWorker, expectFaceInFrames } = createSupervisor();
    spawnWorker.mockImplementationOnce(spawnUnloadableWorker);

    await expectFaceInFrames(REPLACEMENT_INFERENCE_COUNT * 2 - 1);
    expect(first.terminate).not.toHaveBeenCalled();
    await expectFaceInFrames(2);
    expect(first.terminate).toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('repeats a failed call on a new worker', async () => {
    const { first, expectFaceInFrames } = createSupervisor();
    await expectFaceInFrames(1);
    first.analyzeRegion.mockRejectedValue(new Error('context lost'));
    await expectFaceInFrames(1);
    expect(first.terminate).toHaveBeenCalled();
  });

  it('rejects when the new worker fails too, and recovers on a later call', async () => {
    const { first, spawnWorker, analyzeFrame, expectFaceInFrames } = createSupervisor();
    await expectFaceInFrames(1);
    first.analyzeRegion.mockRejectedValue(new Error('context lost'));
    spawnWorker.mockImplementationOnce(spawnUnloadableWorker);
    await expect(analyzeFrame()).rejects.toThrow('load failed');
    await expectFaceInFrames(1);
  });
});

it('terminates the active worker and its replacement on unload', async () => {
  const { supervisor, first, spawnWorker, expectFaceInFrames } = createSupervisor();
  const second = createFakeWorker(new Promise(() => {}));
  spawnWorker.mockReturnValueOnce(second);
  await expectFaceInFrames(REPLACEMENT_INFERENCE_COUNT);
  await supervisor.unloadModel();
  expect(first.terminate).toHaveBeenCalled();
  expect(second.terminate).toHaveBeenCalled();
});
