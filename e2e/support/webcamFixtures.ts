import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { startStaticServer } from '../../tools/staticServer';
import { getTestBuildDirectory } from '../../tools/testBuilds';
import { createFileWebcam, type FileWebcam } from './fileWebcam';
import { test as auditedTest } from './fixtures';

/** Gives the browser a webcam that shows the drawn student to the real face model. */
export const webcamTest = auditedTest.extend<
  { webcam: FileWebcam },
  { y4mPath: string; workerWebcam: FileWebcam }
>({
  y4mPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide, { project, workerIndex }) => {
      await mkdir(project.outputDir, { recursive: true });
      await provide(path.join(project.outputDir, `webcam-${workerIndex}.y4m`));
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, y4mPath }, provide) =>
      provide({
        ...launchOptions,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${y4mPath}`,
          '--deny-permission-prompts',
        ],
      }),
    { scope: 'worker' },
  ],
  permissions: ['camera', 'screen-wake-lock'],
  workerWebcam: [
    async ({ browser, y4mPath }, provide) => provide(await createFileWebcam(browser, y4mPath)),
    { scope: 'worker' },
  ],
  webcam: [
    async ({ workerWebcam }, provide) => {
      await workerWebcam.showScene('reading');
      await provide(workerWebcam);
    },
    { auto: true },
  ],
});

/** As `webcamTest`, on the exported production build. */
export const productionTest = webcamTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  baseURL: async ({}, provide) => {
    const server = await startStaticServer(getTestBuildDirectory('web'));
    await provide(server.url);
    server.close();
  },
});
