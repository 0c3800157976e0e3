import type { Page } from '@playwright/test';

import { expectRecording, expectStatus } from '../../tools/sessionSteps';
import { launchApp, startSession } from '../../tools/studySteps';
import { expect } from '../support/fixtures';
import { productionTest as test } from '../support/webcamFixtures';

/** Counts the instances of a global class that survive a garbage collection. */
async function countInstances(page: Page, className: string): Promise<number> {
  const session = await page.context().newCDPSession(page);
  const prototype = await session.send('Runtime.evaluate', {
    expression: `${className}.prototype`,
  });
  const { objects } = await session.send('Runtime.queryObjects', {
    prototypeObjectId: prototype.result.objectId!,
  });
  const { result } = await session.send('Runtime.callFunctionOn', {
    objectId: objects.objectId,
    functionDeclaration: 'function () { return this.length; }',
  });
  await session.detach();
  return result.value;
}

test('a session retains neither the stream of a finished clip nor a replaced worker', async ({
  page,
  webcam,
  audit,
}) => {
  await launchApp(page);
  await startSession(page);
  audit.expectedProblems.push(/Injected worker failure/);
  const failedWorker = page.workers()[0]!;
  await Promise.all([
    failedWorker.waitForEvent('close'),
    page.waitForEvent('worker'),
    failedWorker.evaluate(
      () => void setTimeout(reportError, 0, new Error('Injected worker failure')),
    ),
  ]);

  await webcam.showScene('eyes_closed');
  await expectRecording(page, true);
  await webcam.showScene('reading');
  await expectStatus(page, 'Focused');
  await expectRecording(page, false);

  await expect
    .poll(async () => ({
      workerCount: await countInstances(page, 'Worker'),
      streamCount: await countInstances(page, 'MediaStream'),
    }))
    .toEqual({ workerCount: 2, streamCount: 1 });
});
