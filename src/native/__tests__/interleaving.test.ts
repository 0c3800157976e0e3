import fc from 'fast-check';

import { EYES_CLOSED, READING } from '../../../test/native/cameraDouble';
import {
  beginPhoneSession,
  installPhoneHarness,
  PHONE_OSES,
} from '../../../test/native/phoneHarness';

installPhoneHarness();

type Harness = Awaited<ReturnType<typeof beginPhoneSession>>;

const ACTIONS: Record<string, (harness: Harness) => unknown> = {
  closeEyes: ({ phone }) => phone.runFor(3_200, EYES_CLOSED),
  openEyes: ({ phone }) => phone.runFor(0, READING),
  pauseSession: ({ app }) => app.session.pauseSession(),
  resumeSession: ({ app }) => app.session.resumeSession(),
  leaveApp: ({ phone }) => phone.system.setAppState('background'),
  openApp: ({ phone }) => phone.system.setAppState('active'),
  destroyActivity: ({ phone }) => phone.system.os === 'android' && phone.system.destroyActivity(),
  toggleBusyCamera: ({ phone }) => (phone.camera.isBusy = !phone.camera.isBusy),
  toggleTimers: ({ phone }) => (phone.areTimersStalled = !phone.areTimersStalled),
  delayRecorder: ({ phone }) => (phone.camera.recorderFaults.startDelayMs = 1_500),
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    durationMs: fc.constantFrom(0, 10, 100, 400, 1_500, 6_000),
  }),
  { maxLength: 20, size: 'max' },
);

test.each(PHONE_OSES)('on %s, any event order ends with nothing running or lost', async (os) => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const harness = await beginPhoneSession(os);
    const { phone } = harness;
    for (const { actionName, durationMs } of steps) {
      await ACTIONS[actionName]!(harness);
      await phone.runFor(durationMs);
    }
    harness.app.session.finishSession();
    await phone.runFor(3_000);
    const { clips } = await harness.finishSession();

    expect(phone.system).toMatchObject({ crashes: [], isForegroundServiceRunning: false });
    expect(phone.camera.openSession).toBeUndefined();
    expect(phone.camera.videoOutputs.filter((output) => output.recording)).toEqual([]);
    expect(phone.device.state.isCpuLockHeld).toBe(false);
    expect(clips.map((clip) => `clips/${clip.filePath}`)).toEqual([...phone.disk.files.keys()]);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
