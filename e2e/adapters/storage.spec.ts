import fc from 'fast-check';

import { expect } from '../support/fixtures';
import { adapterTest as test } from './adapterFixtures';

test('listKeys matches a sorted list for any prefix, bound and limit', async ({ page }) => {
  const keyArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '/', '한'), maxLength: 3 });
  const keys = [...new Set(fc.sample(keyArbitrary, { seed: 1, numRuns: 80 }))].sort().reverse();
  const queries = fc.sample(
    fc.record(
      { prefix: keyArbitrary, beforeKey: keyArbitrary, limit: fc.nat(6) },
      { requiredKeys: ['prefix'] },
    ),
    { seed: 2, numRuns: 300 },
  );

  const results = await page.evaluate(
    async (input) => {
      const { keyValueStore } = window.adapters;
      await keyValueStore.setMany(input.keys.map((key) => [key, 'value']));
      return Promise.all(input.queries.map((query) => keyValueStore.listKeys(query.prefix, query)));
    },
    { keys, queries },
  );

  expect(results).toEqual(
    queries.map(({ prefix, beforeKey, limit }) =>
      keys
        .filter((key) => key.startsWith(prefix) && (beforeKey === undefined || key < beforeKey))
        .slice(0, limit),
    ),
  );
});

test('records follow call order, and are written again after the site data is cleared', async ({
  page,
  context,
  baseURL,
}) => {
  const writeAndRead = () =>
    page.evaluate(async () => {
      const { keyValueStore } = window.adapters;
      const results = await Promise.all([
        keyValueStore.setMany([
          ['a', 'old'],
          ['b', 'removed'],
        ]),
        keyValueStore.removeMany(['b', 'unknown']),
        keyValueStore.setMany([['a', 'new']]),
        keyValueStore.getMany(['b', 'a']),
      ]);
      return results.at(-1);
    });
  expect(await writeAndRead()).toEqual([null, 'new']);

  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin: baseURL!, storageTypes: 'all' });
  await expect(async () => expect(await writeAndRead()).toEqual([null, 'new'])).toPass();
});

test('the used bytes and the directory list follow every write and delete', async ({ page }) => {
  const snapshots = await page.evaluate(async () => {
    const { clipFileStore, clipStorage } = window.adapters;
    const takeSnapshot = async () => [
      await clipStorage.getUsedBytes(),
      await clipStorage.listDirectories(),
      await (await clipFileStore.readFile('s/1'))?.text(),
    ];
    const appendText = (filePath: string, text: string) =>
      clipFileStore.appendChunk(filePath, new Blob([text]));

    await Promise.all([
      appendText('s/1', 'ab'),
      appendText('s/10', 'c'),
      appendText('s/1', 'd'),
      appendText('s1/1', 'efg'),
    ]);
    return [
      await takeSnapshot(),
      await clipFileStore.replaceFile('s/1', new Blob(['h'])).then(takeSnapshot),
      await clipStorage.deleteClip('s/1').then(takeSnapshot),
      await clipFileStore.replaceFile('s/1', new Blob(['deleted'])).then(takeSnapshot),
      await clipStorage.deleteDirectories(['s', 'unknown']).then(takeSnapshot),
      await clipStorage.deleteClip('s/10').then(takeSnapshot),
    ];
  });

  expect(snapshots).toEqual([
    [7, ['s', 's1'], 'abd'],
    [5, ['s', 's1'], 'h'],
    [4, ['s', 's1'], undefined],
    [4, ['s', 's1'], undefined],
    [3, ['s1'], undefined],
    [3, ['s1'], undefined],
  ]);
});

test('readFile wraps no stored Blob, for which Chromium can kill the tab', async ({ page }) => {
  const result = await page.evaluate(async () => {
    const { clipFileStore } = window.adapters;
    for (const text of ['ab', 'c']) {
      await clipFileStore.appendChunk('s/1', new Blob([text], { type: 'video/mp4' }));
    }
    let wrappedBlobCount = 0;
    window.Blob = new Proxy(Blob, {
      construct(target, [parts, options]: [BlobPart[], BlobPropertyBag]) {
        wrappedBlobCount += parts.filter((part) => part instanceof target).length;
        return new target(parts, options);
      },
    });
    const file = (await clipFileStore.readFile('s/1'))!;
    return { wrappedBlobCount, type: file.type, text: await file.text() };
  });
  expect(result).toEqual({ wrappedBlobCount: 0, type: 'video/mp4', text: 'abc' });
});
