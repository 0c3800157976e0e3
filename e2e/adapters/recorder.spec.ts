import { expect } from '../support/fixtures';
import { adapterTest as test } from './adapterFixtures';

for (const fileExtension of ['mp4', 'webm']) {
  test(`every prefix of the chunks of a ${fileExtension} recording can be recovered`, async ({
    page,
  }) => {
    const result = await page.evaluate(async (extension) => {
      const { clipFileStore, clipStorage, openRecorder } = window.adapters;
      MediaRecorder.isTypeSupported = (mimeType) => mimeType.includes(extension);
      const chunks: Blob[] = [];
      const { appendChunk } = clipFileStore;
      clipFileStore.appendChunk = (filePath, chunk) => {
        chunks.push(chunk);
        return appendChunk(filePath, chunk);
      };

      const { recorder } = await openRecorder();
      const fileInfo = await recorder.start('session/complete', 3_500).finished;
      const { size, type } = (await clipFileStore.readFile('session/complete'))!;

      const prefixDurationsMs = [];
      for (let chunkCount = 1; chunkCount <= chunks.length; chunkCount++) {
        await appendChunk(`session/${chunkCount}`, new Blob(chunks.slice(0, chunkCount)));
        prefixDurationsMs.push(
          (await clipStorage.probeClip(`session/${chunkCount}`))?.durationMs ?? 0,
        );
      }
      return { extension: recorder.getFileExtension(), fileInfo, size, type, prefixDurationsMs };
    }, fileExtension);

    const { fileInfo, prefixDurationsMs } = result;
    expect(result).toMatchObject({
      extension: fileExtension,
      type: `video/${fileExtension}`,
      size: fileInfo.sizeBytes,
    });
    expect(prefixDurationsMs).toEqual(prefixDurationsMs.toSorted((a, b) => a - b));
    expect(prefixDurationsMs.at(-2)).toBeGreaterThan(0);
    expect(prefixDurationsMs.at(-1)).toBe(fileInfo.durationMs);
  });
}

test('a recording without a frame rejects, and a file that is no video probes as null', async ({
  page,
}) => {
  const results = await page.evaluate(async () => {
    const { clipFileStore, clipStorage, openRecorder } = window.adapters;
    const { stream, recorder } = await openRecorder();
    stream.getTracks().forEach((track) => track.stop());
    await clipFileStore.appendChunk('session/text', new Blob(['not a video'.repeat(10)]));
    return [
      await recorder.start('session/empty', 60_000).finished.catch(() => 'rejected'),
      await clipStorage.probeClip('session/empty'),
      await clipStorage.probeClip('session/text'),
    ];
  });

  expect(results).toEqual(['rejected', null, null]);
});
