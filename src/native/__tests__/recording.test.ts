import { readNewestDetail } from '../../../test/appHarness';
import { buildFace, EYES_CLOSED, READING } from '../../../test/native/cameraDouble';
import { createPhone, type Phone } from '../../../test/native/phone';
import {
  beginPhoneSession,
  installPhoneHarness,
  launchPhoneApp,
  matchWithinOneSecond,
  PHONE_OSES,
} from '../../../test/native/phoneHarness';

installPhoneHarness();

async function playEyesClosedEpisode(phone: Phone, closedMs = 6_000) {
  await phone.runFor(closedMs, EYES_CLOSED);
  await phone.runFor(6_000, READING);
}

describe.each(PHONE_OSES)('clip recorder on %s', (os) => {
  test('acceptance check 4: silent clips (phone)', async () => {
    const { phone, finishSession } = await beginPhoneSession(os);
    for (const faces of [EYES_CLOSED, [buildFace({ yawAngle: 40 })], []]) {
      await phone.runFor(12_000, faces);
      await phone.runFor(6_000, READING);
    }
    const { clips } = await finishSession();

    expect(clips.map((clip) => clip.reason)).toEqual([
      'eyes_closed',
      'posture_change',
      'face_absent',
    ]);
    const files = clips.map((clip) => phone.disk.files.get(`clips/${clip.filePath}`));
    expect(files.map((file) => file?.hasAudioTrack)).toEqual([false, false, false]);
    expect(phone.audio.contexts).toEqual([]);
    expect(phone.camera.videoOutputs.map((output) => output.options)).toMatchObject([
      { enableAudio: false, targetResolution: { width: 480, height: 640 }, targetBitRate: 1e6 },
    ]);
  });

  test('describes the complete file although the stop resolves earlier', async () => {
    const { phone, app, getLiveSession } = await beginPhoneSession(os);
    await phone.runFor(8_000, EYES_CLOSED);
    app.session.finishSession();
    await phone.runFor(100);
    expect(getLiveSession().phase).toBe('finished');
    expect(phone.camera.openSession).toBeDefined();

    await phone.runFor(1_000);
    const [clip] = (await readNewestDetail(app)).clips;
    const { durationMs, sizeBytes } = phone.disk.files.get(`clips/${clip!.filePath}`)!;
    expect(clip).toMatchObject({ durationMs, sizeBytes });
    expect(clip!.filePath).toMatch(os === 'ios' ? /\.mov$/ : /\.mp4$/);
    expect(durationMs).toEqual(matchWithinOneSecond(5_000));
  });

  test('a long episode gives one clip of at most 60 s', async () => {
    const { phone, finishSession } = await beginPhoneSession(os);
    await playEyesClosedEpisode(phone, 90_000);
    const { clips } = await finishSession();
    expect(clips).toHaveLength(1);
    expect(clips[0]!.durationMs).toBeGreaterThan(59_000);
    expect(clips[0]!.durationMs).toBeLessThanOrEqual(60_000);
  });

  test('the native limit ends a recording, and its late stop does not end the next one', async () => {
    const { phone, platform } = await beginPhoneSession(os);
    const firstRecording = platform.clipRecorder.start('session/first.mp4', 2_000);
    await phone.runFor(3_000);
    expect((await firstRecording.finished).durationMs).toEqual(matchWithinOneSecond(2_000));

    platform.clipRecorder.start('session/second.mp4', 60_000);
    await phone.runFor(1_000);
    firstRecording.stop();
    await phone.runFor(1_000);
    expect(phone.camera.videoOutput?.recording?.phase).toBe('recording');
  });

  test.each([0, 500])(
    'a stop %d ms into a slow start leaves nothing recording',
    async (delayMs) => {
      const { phone, platform } = await beginPhoneSession(os);
      phone.camera.recorderFaults.startDelayMs = 2_000;
      const recording = platform.clipRecorder.start('session/clip.mp4', 60_000);
      const onSettled = jest.fn();
      recording.finished.then(onSettled, onSettled);
      if (delayMs > 0) await phone.runFor(delayMs);
      recording.stop();
      recording.stop();

      await phone.runFor(3_000);
      expect(phone.camera.videoOutput?.recording).toBeNull();
      expect(onSettled).toHaveBeenCalledTimes(1);
    },
  );

  test('a start that never settles makes no clip, and timing goes on', async () => {
    const { phone, getLiveSession, finishSession } = await beginPhoneSession(os);
    phone.camera.recorderFaults.startDelayMs = Infinity;
    await playEyesClosedEpisode(phone, 14_000);
    expect(getLiveSession()).toMatchObject({ hasRecordingFailed: true, isRecording: false });
    expect(await finishSession()).toMatchObject({ session: { totalMs: 20_000 }, clips: [] });
    expect(phone.camera.openSession).toBeUndefined();
  });

  test('a failed recorder makes no clip, timing goes on, and the next trigger records', async () => {
    const { phone, getLiveSession, finishSession } = await beginPhoneSession(os);
    phone.camera.recorderFaults.isStartRejected = true;
    await playEyesClosedEpisode(phone);
    expect(getLiveSession().hasRecordingFailed).toBe(true);

    phone.camera.recorderFaults.isStartRejected = false;
    await playEyesClosedEpisode(phone);
    const { session, clips } = await finishSession();
    expect(session.totalMs).toBe(24_000);
    expect(clips.map((clip) => clip.offsetMs)).toEqual([matchWithinOneSecond(15_000)]);
  });

  test.each([
    { isPlayable: true, expectedCount: 1 },
    { isPlayable: false, expectedCount: 0 },
  ])('after a recording error, keeps only a playable file: %o', async (testCase) => {
    const { phone, finishSession } = await beginPhoneSession(os);
    await phone.runFor(6_000, EYES_CLOSED);
    const error = new Error('Encoding failed.');
    void phone.camera.videoOutput!.endRecording({ error, isPlayable: testCase.isPlayable });
    await phone.runFor(2_000);
    expect((await finishSession()).clips).toHaveLength(testCase.expectedCount);
    expect(phone.disk.files.size).toBe(testCase.expectedCount);
  });

  test('camera loss finalises the open clip and keeps it', async () => {
    const { phone, finishSession } = await beginPhoneSession(os);
    await phone.runFor(8_000, EYES_CLOSED);
    phone.camera.isBusy = true;
    await phone.runFor(10_000);
    expect(phone.camera.videoOutputs.filter((output) => output.recording)).toEqual([]);
    expect((await finishSession()).clips).toHaveLength(1);
  });

  test('disk fills: the open clip is kept, no new one starts, and timing goes on', async () => {
    const { phone, getLiveSession, finishSession } = await beginPhoneSession(os);
    phone.disk.freeBytes = 201_000_000;
    await phone.runFor(6_000, EYES_CLOSED);
    phone.disk.freeBytes = 199_000_000;
    await phone.runFor(6_000, READING);
    await playEyesClosedEpisode(phone);

    expect(getLiveSession().isStorageLow).toBe(true);
    const { session, clips } = await finishSession();
    expect(session.totalMs).toBe(24_000);
    expect(clips).toHaveLength(1);
    expect(phone.disk.files.size).toBe(1);
  });

  test('records when the free space is unknown', async () => {
    const { phone, finishSession } = await beginPhoneSession(os);
    phone.disk.freeBytes = null;
    await playEyesClosedEpisode(phone);
    expect((await finishSession()).clips).toHaveLength(1);
  });

  test('moved directory: a clip opens from the new document directory', async () => {
    const { phone, finishSession } = await beginPhoneSession(os);
    await playEyesClosedEpisode(phone);
    await finishSession();

    phone.disk.documentPath = '/containers/updated/Documents/';
    const { app } = await launchPhoneApp(createPhone(os, phone.disk));
    const [clip] = (await readNewestDetail(app)).clips;
    const source = await app.library.openClip(clip!);
    expect(source?.uri).toBe(`file:///containers/updated/Documents/clips/${clip!.filePath}`);
  });

  test('killed app: the session is interrupted and the unplayable clip is removed', async () => {
    const { phone } = await beginPhoneSession(os);
    await phone.runFor(88_000, READING);
    await phone.runFor(7_000, EYES_CLOSED);
    expect(phone.disk.files.size).toBe(1);

    const { app } = await launchPhoneApp(createPhone(os, phone.disk));
    const { session, clips } = await readNewestDetail(app);
    expect(session.status).toBe('interrupted');
    expect(session.totalMs).toBeGreaterThanOrEqual(85_000);
    expect(clips).toEqual([]);
    expect(phone.disk.files.size).toBe(0);
  });
});

test('Android: a recording that never started does not crash the next one', async () => {
  const { phone, platform } = await beginPhoneSession('android');
  phone.camera.recorderFaults.startDelayMs = Infinity;
  const onError = jest.fn();
  platform.clipRecorder.start('session/first.mp4', 60_000).finished.catch(onError);
  await phone.runFor(1_000);

  phone.camera.recorderFaults.startDelayMs = 100;
  platform.clipRecorder.start('session/second.mp4', 2_000);
  await phone.runFor(3_000);
  expect(onError).toHaveBeenCalledTimes(1);
  expect([...phone.disk.files.keys()]).toEqual(['clips/session/second.mp4']);
});

test('iOS: the clip directory is excluded from backup before a clip is written', async () => {
  const { phone } = await beginPhoneSession('ios');
  phone.camera.recorderFaults.startDelayMs = 2_000;
  await phone.runFor(4_000, EYES_CLOSED);
  expect(phone.disk.files.size).toBe(0);
  expect([...phone.disk.pathsWithoutBackup]).toEqual(['clips']);
});
