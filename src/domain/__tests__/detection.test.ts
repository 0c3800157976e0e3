import fc from 'fast-check';

import {
  ABSENT,
  BASELINE,
  buildEyesFrame,
  buildFrame,
  EYES_CLOSED,
  READING,
  TURNED_AWAY,
} from '../../../test/frames';
import { calibrateOn, SessionScript } from '../../../test/sessionScript';
import { getUnfocusedCause } from '../detection';

describe.each([200, 500])('with a frame every %i ms', (frameIntervalMs) => {
  const startScript = () =>
    new SessionScript(BASELINE, frameIntervalMs).playFrames(READING, 10_000);

  it.each([
    ['eyes_closed', 3_000, EYES_CLOSED, 'focused', 'unfocused'],
    ['posture_change', 5_000, TURNED_AWAY, 'focused', 'unfocused'],
    ['posture_change', 5_000, buildFrame({ pitch: -21 }), 'focused', 'unfocused'],
    ['face_absent', 10_000, ABSENT, 'unmeasurable', 'unmeasurable'],
  ])('fires %s after exactly %i ms', (reason, durationMs, frame, statusBefore, statusAfter) => {
    const script = startScript().playFrames(frame, durationMs);
    expect([script.status, script.clips]).toEqual([statusBefore, []]);

    script.playFrames(frame, 1);
    expect(script.status).toBe(statusAfter);
    expect(script.clips).toEqual([{ reason, offsetMs: 10_000 + durationMs, durationMs: null }]);
  });

  it.each([
    ['a yaw of exactly 20 degrees', [buildFrame({ yaw: 20 })]],
    ['a roll of 40 degrees', [buildFrame({ roll: 40 })]],
    ['eye scores of exactly 0.3', [buildEyesFrame(0.3)]],
    ['one closed eye', [buildFrame({ leftEyeOpen: 0 })]],
    ['one closed and one unknown eye', [buildFrame({ leftEyeOpen: 0, rightEyeOpen: -1 })]],
    ['a NaN pose', [buildFrame({ yaw: NaN })]],
    ['blinking in every second frame', [EYES_CLOSED, READING]],
    ['blinking in two of three frames', [EYES_CLOSED, EYES_CLOSED, READING]],
  ])('does not fire on %s', (_description, frames) => {
    const script = startScript().playFrames(frames, 60_000).finishSession();
    expect([script.clips, script.state.totals.focusedMs]).toEqual([[], 70_000]);
  });

  it.each([
    ['continues through two contrary frames', READING, 2 * frameIntervalMs, 15_000],
    [
      'resets on the third contrary frame',
      READING,
      3 * frameIntervalMs,
      17_000 + 3 * frameIntervalMs,
    ],
    ['continues through 1 s without a face', ABSENT, 1_000, 15_000],
    ['resets after 3 s without a face', ABSENT, 3_000, 20_000],
  ])('the timer %s', (_description, frame, durationMs, expectedOffsetMs) => {
    const script = startScript()
      .playFrames(TURNED_AWAY, 2_000)
      .playFrames(frame, durationMs)
      .playFrames(TURNED_AWAY, 6_000);
    expect(script.clips).toMatchObject([{ offsetMs: expectedOffsetMs }]);
  });

  it('fires on a turned head that the detector loses for 1 s in every 5 s', () => {
    const frames = Array.from({ length: 5_000 / frameIntervalMs }, (_, index) =>
      index * frameIntervalMs < 1_000 ? ABSENT : TURNED_AWAY,
    );
    const script = startScript().playFrames(frames, 600_000).finishSession();
    expect(script.clips).toMatchObject([{ reason: 'posture_change' }]);
    expect(script.state.totals.focusedMs).toBe(14_000);
  });

  it('does not join two blinks across 2 s without a face', () => {
    const script = startScript()
      .playFrames(EYES_CLOSED, 1_000)
      .playFrames(ABSENT, 2_000)
      .playFrames(EYES_CLOSED, 1_000);
    expect(script.clips).toEqual([]);
  });

  it('clears a condition on the third contrary frame', () => {
    const script = startScript().playFrames(EYES_CLOSED, 4_000);
    expect(script.playFrames(READING, 2 * frameIntervalMs).status).toBe('unfocused');
    expect(script.playFrames(READING, 1).status).toBe('focused');
  });

  it('fires within the trigger duration on a closure that follows long blinking', () => {
    const script = startScript().playFrames([EYES_CLOSED, READING], 60_000);
    expect(script.playFrames(EYES_CLOSED, 3_001).clips).toHaveLength(1);
  });

  it('is unmeasurable at the first frame without a face, and keeps a condition for 2 s', () => {
    const script = startScript().playFrames(EYES_CLOSED, 4_000);
    expect(script.playFrames(ABSENT, frameIntervalMs).status).toBe('unmeasurable');
    script.playFrames(ABSENT, 2_000 - frameIntervalMs);
    expect(script.playFrames(EYES_CLOSED, 1).status).toBe('unfocused');
    expect(script.playFrames(EYES_CLOSED, 5_000).clips).toHaveLength(1);

    expect(script.playFrames(ABSENT, 3_000).playFrames(EYES_CLOSED, 1).status).toBe('focused');
  });

  it('reads lowered lids beyond the pose threshold as a posture change', () => {
    const script = startScript()
      .playFrames(EYES_CLOSED, 1_000)
      .playFrames(buildEyesFrame(0.1, 40), 8_000);
    expect(script.clips).toMatchObject([{ reason: 'posture_change', offsetMs: 16_000 }]);
  });

  it.each([0.02, undefined])(
    'stays unfocused when the head drops and the eye scores are %s',
    (score) => {
      const script = startScript()
        .playFrames(EYES_CLOSED, 4_000)
        .playFrames(buildEyesFrame(score, 40), 20_000);
      expect(script.finishSession().state.totals).toMatchObject({
        focusedMs: 13_000,
        unfocusedMs: 21_000,
      });
    },
  );

  it.each([3_000, 4_000, 6_000])(
    'fires on a head that nods every %i ms with closed eyes',
    (periodMs) => {
      const frameCount = periodMs / frameIntervalMs;
      const frames = Array.from({ length: frameCount }, (_, index) =>
        buildEyesFrame(0.02, 20 + 15 * Math.sin((2 * Math.PI * index) / frameCount)),
      );
      const script = startScript().playFrames(frames, 50_000).finishSession();
      expect(script.clips).toHaveLength(1);
      expect(script.state.totals.unfocusedMs).toBeGreaterThanOrEqual(44_000);
    },
  );

  it('names the posture as the cause once it holds and the eyes are unknown', () => {
    const script = startScript()
      .playFrames(EYES_CLOSED, 4_000)
      .playFrames(buildEyesFrame(undefined, 40), 9_000);
    expect(getUnfocusedCause(script.state.detection.conditions)).toBe('posture_change');
  });

  it('stays unmeasurable through spurious detections in an empty room', () => {
    const script = startScript()
      .playFrames(ABSENT, 11_000)
      .playFrames([ABSENT, ABSENT, ABSENT, READING], 20_000);
    expect(script.finishSession().state.totals.unmeasurableMs).toBe(31_000);
    expect(script.clips).toHaveLength(1);
  });
});

it('does not wait another frame when frames arrive slightly early', () => {
  const script = new SessionScript(BASELINE, 199).playFrames(EYES_CLOSED, 4_000);
  expect(script.clips).toMatchObject([{ offsetMs: 2_985 }]);
});

describe('individual faces', () => {
  it('glasses: fluctuating scores make no clip', () => {
    const frames = [
      [0.62, 0.69],
      [0.58, 0.5],
      [0.3, 0.31],
      [0.29, 0.43],
      [0.25, 0.35],
      [0.16, 0.22],
    ].map(([leftEyeOpen, rightEyeOpen]) => buildFrame({ leftEyeOpen, rightEyeOpen }));
    const script = new SessionScript(calibrateOn(buildEyesFrame(0.6))).playFrames(frames, 60_000);
    expect([script.clips, script.finishSession().state.totals.focusedMs]).toEqual([[], 60_000]);
  });

  it('narrow eyes: only a real closure makes a clip', () => {
    const script = new SessionScript(calibrateOn(buildEyesFrame(0.25)))
      .playFrames(buildEyesFrame(0.25), 60_000)
      .playFrames(buildEyesFrame(0.02), 4_000);
    expect(script.clips).toMatchObject([{ reason: 'eyes_closed', offsetMs: 63_000 }]);
  });

  it('writing: a lowered head and gaze with blinks stays focused', () => {
    const frames = Array.from({ length: 3_000 }, (_, index) =>
      buildEyesFrame(index % 17 < 2 ? 0.02 : 0.375 + 0.125 * Math.sin(index / 20), -15),
    );
    const script = new SessionScript(calibrateOn(buildEyesFrame(0.7))).playFrames(frames, 600_000);
    expect([script.clips, script.finishSession().state.totals.focusedMs]).toEqual([[], 600_000]);
  });

  it('unknown scores: no clip and no NaN', () => {
    const script = new SessionScript();
    for (const score of [-1, undefined, NaN]) script.playFrames(buildEyesFrame(score), 10_000);
    expect(script.clips).toEqual([]);
    expect(script.finishSession().state.totals).toEqual({
      totalMs: 30_000,
      focusedMs: 30_000,
      unfocusedMs: 0,
      unmeasurableMs: 0,
      pausedMs: 0,
    });
  });

  it('detector flicker: one clip at 3 s', () => {
    const frames = [EYES_CLOSED, EYES_CLOSED, EYES_CLOSED, EYES_CLOSED, ABSENT];
    expect(new SessionScript().playFrames(frames, 8_000).clips).toMatchObject([
      { reason: 'eyes_closed', offsetMs: 3_000 },
    ]);
  });

  it('uses the new baseline after a paused session is recalibrated', () => {
    const recalibrateEvent = {
      type: 'recalibrate',
      camera: 'back',
      baseline: calibrateOn(TURNED_AWAY),
    } as const;
    const script = new SessionScript().dispatch(recalibrateEvent);
    expect(script.state.baseline).toBe(BASELINE);

    script.dispatch({ type: 'pause' }).dispatch(recalibrateEvent).dispatch({ type: 'resume' });
    expect(script.playFrames(TURNED_AWAY, 20_000).status).toBe('focused');
    expect(script.playFrames(READING, 6_000).status).toBe('unfocused');
  });
});

describe('a poor picture', () => {
  it.each([
    ['too_dark', BASELINE, { ...EYES_CLOSED, brightness: 0.01 }],
    ['too_far', BASELINE, buildFrame({ leftEyeOpen: 0, rightEyeOpen: 0, sizeRatio: 0.04 })],
    ['eyes_unreadable', BASELINE, buildEyesFrame(undefined)],
    ['eyes_unreadable', calibrateOn(buildEyesFrame(0.1)), buildEyesFrame(0)],
  ])('reports %s and makes no eyes clip', (expectedIssue, baseline, frame) => {
    const script = new SessionScript(baseline).playFrames(frame, 20_000);
    expect([script.state.detection.pictureIssue.stable, script.clips]).toEqual([expectedIssue, []]);
  });

  it('reports nothing for single poor frames, or for unknown eyes on a turned head', () => {
    const script = new SessionScript().playFrames(
      [...Array(5).fill(READING), buildEyesFrame(undefined)],
      6_000,
    );
    expect(script.state.detection.pictureIssue.stable).toBeNull();
    script.playFrames(buildEyesFrame(undefined, 40), 4_000);
    expect(script.state.detection.pictureIssue.stable).toBeNull();
  });

  it('gives a clip or names the cause for any share of poor frames in a closure', () => {
    const property = fc.property(
      fc.array(fc.nat(9), { minLength: 30, maxLength: 30 }),
      fc.nat(10),
      (values, unknownEyesThreshold) => {
        const script = new SessionScript().playFrames(READING, 3_000);
        const shownIssues = values.map((value) => {
          script.playFrames(
            value < unknownEyesThreshold ? buildEyesFrame(undefined) : EYES_CLOSED,
            1,
          );
          return script.state.detection.pictureIssue.stable;
        });
        return script.clips.length > 0 || shownIssues.includes('eyes_unreadable');
      },
    );
    fc.assert(property, { seed: 3, numRuns: 500 });
  });

  it('keeps the other two triggers when the eyes were not calibrated', () => {
    const script = new SessionScript(calibrateOn(buildEyesFrame(0.1)))
      .playFrames(TURNED_AWAY, 6_000)
      .playFrames(ABSENT, 11_000);
    expect(script.clips.map(({ reason }) => reason)).toEqual(['posture_change', 'face_absent']);
  });
});
