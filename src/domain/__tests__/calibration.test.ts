import { ABSENT, buildEyesFrame, buildFrame, EYES_CLOSED, READING } from '../../../test/frames';
import { computeCalibration } from '../calibration';
import type { AnalyzedFrame } from '../frame';

const repeatFrame = (frame: AnalyzedFrame, count: number) =>
  Array<AnalyzedFrame>(count).fill(frame);

it('takes medians, so blinks, a glance and a dropped frame do not move the baseline', () => {
  const baseline = { yaw: 4, pitch: -12, roll: 1, leftEyeOpen: 0.6, rightEyeOpen: 0.7 };
  const frames = [
    ...repeatFrame(buildFrame(baseline), 12),
    EYES_CLOSED,
    buildFrame({ yaw: 50 }),
    ABSENT,
  ];
  expect(computeCalibration(frames)).toEqual({
    phase: 'succeeded',
    baseline,
    areEyesReadable: true,
  });
});

it.each([
  ['face_missing', []],
  ['face_missing', [...repeatFrame(READING, 10), ...repeatFrame(ABSENT, 5)]],
  ['face_missing', repeatFrame(buildFrame({ roll: NaN }), 15)],
  ['too_dark', repeatFrame({ face: null, brightness: 0.01 }, 15)],
  ['movement', Array.from({ length: 15 }, (_, index) => buildFrame({ yaw: index * 3 }))],
])('fails with %s', (failure, frames) => {
  expect(computeCalibration(frames)).toEqual({ phase: 'failed', failure });
});

it.each([0.14, -1, NaN, undefined])(
  'succeeds with unknown eyes when the scores are %s',
  (score) => {
    expect(computeCalibration(repeatFrame(buildEyesFrame(score), 15))).toMatchObject({
      phase: 'succeeded',
      areEyesReadable: false,
      baseline: { leftEyeOpen: null, rightEyeOpen: null },
    });
  },
);
