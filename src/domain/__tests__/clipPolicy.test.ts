import { ABSENT, BASELINE, EYES_CLOSED, READING, TURNED_AWAY } from '../../../test/frames';
import { SessionScript } from '../../../test/sessionScript';

it('stops a clip 2 s after the condition ends', () => {
  const script = new SessionScript().playFrames(EYES_CLOSED, 6_000).playFrames(READING, 10_000);
  expect(script.clips).toEqual([{ reason: 'eyes_closed', offsetMs: 3_000, durationMs: 5_000 }]);
});

it('gives one 60 s clip and 40 unfocused minutes for a 40-minute closure', () => {
  const script = new SessionScript().playFrames(EYES_CLOSED, 2_403_000).finishSession();
  expect(script.clips).toEqual([{ reason: 'eyes_closed', offsetMs: 3_000, durationMs: 60_000 }]);
  expect(script.state.totals.unfocusedMs).toBe(2_400_000);
});

it('stops at the last frame before the cap when no timer fires', () => {
  const script = new SessionScript(BASELINE, 450).playFrames(EYES_CLOSED, 70_000);
  expect(script.clips).toMatchObject([{ durationMs: 59_850 }]);
});

it('extends a clip for a trigger in its post-roll and keeps the first reason', () => {
  // The posture condition lapses at 8.2 s on frames without a pose; the eyes fire at 9 s.
  const eyesClosedWithoutPose = { face: { ...EYES_CLOSED.face!, yaw: NaN } };
  const script = new SessionScript()
    .playFrames(TURNED_AWAY, 6_000)
    .playFrames(eyesClosedWithoutPose, 6_000)
    .playFrames(READING, 5_000);
  expect(script.clips).toEqual([{ reason: 'posture_change', offsetMs: 5_000, durationMs: 9_000 }]);
});

it('extends a clip for a second trigger, up to the cap', () => {
  const eyesClosedAndTurned = { face: { ...EYES_CLOSED.face!, yaw: 35 } };
  const script = new SessionScript()
    .playFrames(EYES_CLOSED, 4_000)
    .playFrames(eyesClosedAndTurned, 6_000)
    .playFrames(TURNED_AWAY, 90_000);
  expect(script.clips).toEqual([{ reason: 'eyes_closed', offsetMs: 3_000, durationMs: 60_000 }]);
});

it('fires again only after the condition has cleared', () => {
  const script = new SessionScript()
    .playFrames(ABSENT, 100_000)
    .playFrames(READING, 1_000)
    .playFrames(ABSENT, 11_000);
  expect(script.clips.map(({ offsetMs }) => offsetMs)).toEqual([10_000, 111_000]);
});

it.each(['pause', 'finish', 'camera_lost'] as const)('stops the open clip on %s', (type) => {
  const script = new SessionScript().playFrames(EYES_CLOSED, 5_000).dispatch({ type });
  expect(script.clips).toMatchObject([{ durationMs: 2_000 }]);
});

it('excludes pauses from offsetMs, and restarts the condition timer after one', () => {
  const script = new SessionScript()
    .playFrames(EYES_CLOSED, 2_000)
    .dispatch({ type: 'pause' })
    .playFrames(EYES_CLOSED, 30_000)
    .dispatch({ type: 'resume' })
    .playFrames(EYES_CLOSED, 4_000);
  expect(script.clips).toMatchObject([{ offsetMs: 5_000 }]);
});

it('records at exactly 200 MB free, and not below', () => {
  const script = new SessionScript();
  script.freeBytes = 200_000_000;
  script.playFrames(EYES_CLOSED, 5_000);
  script.freeBytes -= 1;
  script.playFrames(ABSENT, 15_000);
  expect(script.clips).toEqual([{ reason: 'eyes_closed', offsetMs: 3_000, durationMs: 2_000 }]);
  expect(script.state.isStorageLow).toBe(true);
});
