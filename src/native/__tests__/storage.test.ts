import { installPhoneHarness, launchAdapters } from '../../../test/native/phoneHarness';

installPhoneHarness();

describe('key-value store', () => {
  test('lists a page of keys, greatest first', async () => {
    const store = launchAdapters('android').platform.keyValueStore;
    await store.setMany(['s/2', 's/4', 't/9', 's/1', 's/3'].map((key) => [key, 'value']));
    expect(await store.listKeys('s/')).toEqual(['s/4', 's/3', 's/2', 's/1']);
    expect(await store.listKeys('s/', { beforeKey: 's/4', limit: 2 })).toEqual(['s/3', 's/2']);
  });

  test('reads the keys again only after one was added or removed', async () => {
    const { phone, platform } = launchAdapters('android');
    const store = platform.keyValueStore;
    const getAllKeys = jest.spyOn(phone.asyncStorage, 'getAllKeys');
    for (const value of ['first', 'second']) {
      await store.setMany([['s/1', value]]);
      expect(await store.listKeys('s/')).toEqual(['s/1']);
    }
    expect(getAllKeys).toHaveBeenCalledTimes(1);

    void store.setMany([['s/2', 'value']]);
    expect(await store.listKeys('s/')).toEqual(['s/2', 's/1']);
    void store.removeMany(['s/1']);
    expect(await store.listKeys('s/')).toEqual(['s/2']);
  });

  test('applies unawaited operations in call order', async () => {
    const store = launchAdapters('android').platform.keyValueStore;
    void store.setMany([['key', 'first']]);
    const firstRead = store.getMany(['key', 'missing']);
    void store.setMany([['key', 'second']]);
    const secondRead = store.getMany(['key']);
    void store.removeMany(['key']);
    expect(await Promise.all([firstRead, secondRead, store.getMany(['key'])])).toEqual([
      ['first', null],
      ['second'],
      [null],
    ]);
  });

  test('accepts empty batches', async () => {
    const store = launchAdapters('android').platform.keyValueStore;
    const results = await Promise.all([store.getMany([]), store.setMany([]), store.removeMany([])]);
    expect(results).toEqual([[], undefined, undefined]);
  });
});

describe('clip storage', () => {
  function launchWithFiles() {
    const { phone, platform } = launchAdapters('android');
    const { files } = phone.disk;
    files.set('clips/a/1.mp4', { sizeBytes: 100, durationMs: 4_066.7, hasAudioTrack: false });
    files.set('clips/a/cut.mp4', { sizeBytes: 20, durationMs: 0, hasAudioTrack: false });
    files.set('clips/b #1/1.mp4', { sizeBytes: 3, durationMs: 1_000, hasAudioTrack: false });
    return { phone, files, storage: platform.clipStorage };
  }

  test('is empty before the clip directory exists', async () => {
    const storage = launchAdapters('android').platform.clipStorage;
    expect(await storage.getUsedBytes()).toBe(0);
    expect(await storage.listDirectories()).toEqual([]);
    expect(await storage.openClip('a/1.mp4')).toBeNull();
  });

  test('probes to null only when the file is missing or unplayable', async () => {
    const { phone, storage } = launchWithFiles();
    expect(await storage.probeClip('a/1.mp4')).toEqual({ durationMs: 4_067, sizeBytes: 100 });
    expect(await storage.probeClip('a/cut.mp4')).toBeNull();
    expect(await storage.probeClip('a/missing.mp4')).toBeNull();

    jest.spyOn(phone.device, 'readVideoDurationMs').mockRejectedValue(new Error('EMFILE'));
    await expect(storage.probeClip('a/1.mp4')).rejects.toThrow('EMFILE');
  });

  test('measures, lists and deletes, and skips what is missing', async () => {
    const { files, storage } = launchWithFiles();
    expect(await storage.getUsedBytes()).toBe(123);
    expect(await storage.listDirectories()).toEqual(['a', 'b #1']);

    await storage.deleteClip('a/cut.mp4');
    await storage.deleteClip('a/missing.mp4');
    await storage.deleteDirectories(['missing', 'b #1']);
    expect([...files.keys()]).toEqual(['clips/a/1.mp4']);
  });

  test.each(['', '.', '..', 'a/..', '/'])('refuses to delete path "%s"', async (path) => {
    const { files, storage } = launchWithFiles();
    await expect(storage.deleteClip(path)).rejects.toThrow('not inside the clip directory');
    await expect(storage.deleteDirectories([path])).rejects.toThrow('not inside');
    expect(files.size).toBe(3);
  });
});

test('the session lock has one owner, and an outdated release has no effect', async () => {
  const { sessionLock } = launchAdapters('android').platform;
  const releaseFirst = await sessionLock.tryAcquire();
  expect(await sessionLock.tryAcquire()).toBeNull();
  await releaseFirst!();
  expect(await sessionLock.tryAcquire()).not.toBeNull();
  await releaseFirst!();
  expect(await sessionLock.tryAcquire()).toBeNull();
});
