import { expect } from '../support/fixtures';
import { adapterTest as test } from './adapterFixtures';

test('a browser with a share sheet gets the file; a cancel resolves and a failure rejects', async ({
  page,
}) => {
  const { outcomes, sharedFiles } = await page.evaluate(async () => {
    const { clipFileStore, clipSharer } = window.adapters;
    await clipFileStore.appendChunk('session/1.mp4', new Blob(['video'], { type: 'video/mp4' }));
    const result = { outcomes: [] as string[], sharedFiles: [] as string[] };

    navigator.canShare = () => true;
    for (const errorName of [null, 'AbortError', 'DataError']) {
      navigator.share = async ({ files = [] } = {}) => {
        result.sharedFiles.push(...files.map(({ name, type, size }) => `${name} ${type} ${size}`));
        if (errorName) throw new DOMException('', errorName);
      };
      const [outcome] = await Promise.allSettled([clipSharer.shareClip('session/1.mp4')]);
      result.outcomes.push(outcome.status);
    }
    return result;
  });

  expect(outcomes).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(sharedFiles).toEqual(Array(3).fill('hotalumi-session-1.mp4 video/mp4 5'));
});
