import { expectAllClipsPlay } from '../../tools/clipSteps';
import { expectRecording, expectStatus, waitForTimerAdvance } from '../../tools/sessionSteps';
import { readLatestSession } from '../../tools/storedData';
import { finishSession, launchApp, startSession } from '../../tools/studySteps';
import { expectLiveTrackCount } from '../support/contextAudit';
import { pressToolbarControl } from '../support/devToolbarSteps';
import { expect } from '../support/fixtures';
import { webcamTest as test } from '../support/webcamFixtures';

test('with a webcam, the dev entry analyses and records it until the script is picked', async ({
  page,
  webcam,
}) => {
  await launchApp(page);
  await startSession(page);
  await expectLiveTrackCount(page, 1);
  await webcam.showScene('eyes_closed');
  await expectRecording(page, true);
  await waitForTimerAdvance(page, 2);

  await pressToolbarControl(page, 'dev-scene-reading');
  await expectLiveTrackCount(page, 0);
  await expectStatus(page, 'Focused');
  await finishSession(page);

  const { clips } = await readLatestSession(page);
  expect(clips).toMatchObject([{ reason: 'eyes_closed' }]);
  await expectAllClipsPlay(page, clips);
});
