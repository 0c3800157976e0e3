import fc from 'fast-check';

import { FRAME_SIZE } from '../../__tests__/cameraFakes';
import {
  CHEEK_TO_CHEEK,
  FOREHEAD_TO_CHIN,
  getFaceRegion,
  LEFT_EYE,
  measureFace,
  RIGHT_EYE,
  toFramePoints,
  type Point,
} from '../faceGeometry';

/** Returns a frontal face, 120 pixels high and centred on the origin. */
function buildLandmarks(leftAspectRatio: number, rightAspectRatio: number): Point[] {
  const landmarks = Array.from({ length: 478 }, () => ({ x: 0, y: 0, z: 0 }));
  const setPoint = (index: number, x: number, y: number) => (landmarks[index] = { x, y, z: 0 });
  setPoint(FOREHEAD_TO_CHIN[0], 0, -60);
  setPoint(FOREHEAD_TO_CHIN[1], 0, 60);
  setPoint(CHEEK_TO_CHEEK[0], -50, 0);
  setPoint(CHEEK_TO_CHEEK[1], 50, 0);
  for (const [eye, side, aspectRatio] of [
    [LEFT_EYE, 1, leftAspectRatio],
    [RIGHT_EYE, -1, rightAspectRatio],
  ] as const) {
    setPoint(eye.corners[0], side * 30, -20);
    setPoint(eye.corners[1], side * 10, -20);
    for (const [upperIndex, lowerIndex] of eye.lids) {
      setPoint(upperIndex, side * 20, -20 - aspectRatio * 10);
      setPoint(lowerIndex, side * 20, -20 + aspectRatio * 10);
    }
  }
  return landmarks;
}

/** Rotates the axis `from` towards the axis `to`. */
function rotatePoints(points: Point[], from: keyof Point, to: keyof Point, degrees: number) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return points.map((point) => ({
    ...point,
    [from]: point[from] * cosine - point[to] * sine,
    [to]: point[from] * sine + point[to] * cosine,
  }));
}

describe('measureFace', () => {
  it.each([
    [0.02, 0],
    [0.09, 0],
    [0.24, 0.5],
    [0.5, 1],
  ])('scores an eye aspect ratio of %f as %f, for each eye alone', (aspectRatio, score) => {
    const face = measureFace(buildLandmarks(aspectRatio, 0.3), FRAME_SIZE);
    expect(face.leftEyeOpen).toBeCloseTo(score);
    expect(face.rightEyeOpen).toBeCloseTo(0.7);
  });

  it('recovers any pose, with eye scores and a size that do not depend on it', () => {
    const angle = fc.integer({ min: -70, max: 70 });
    const property = fc.property(angle, angle, angle, (yaw, pitch, roll) => {
      const rolled = rotatePoints(buildLandmarks(0.24, 0.3), 'x', 'y', roll);
      const landmarks = rotatePoints(rotatePoints(rolled, 'z', 'y', pitch), 'z', 'x', yaw);
      expect(measureFace(landmarks, FRAME_SIZE)).toMatchObject({
        yaw: expect.closeTo(yaw),
        pitch: expect.closeTo(pitch),
        leftEyeOpen: expect.closeTo(0.5),
        rightEyeOpen: expect.closeTo(0.7),
        sizeRatio: expect.closeTo(0.25),
      });
    });
    fc.assert(property, { seed: 1 });
  });

  it('measures roll, and size against the shorter side of a portrait frame', () => {
    const landmarks = rotatePoints(buildLandmarks(0.3, 0.3), 'x', 'y', 25);
    const face = measureFace(landmarks, { width: 240, height: 640 });
    expect(face.roll).toBeCloseTo(25);
    expect(face.sizeRatio).toBeCloseTo(0.5);
  });
});

it('maps a face from fractions of a crop to frame pixels', () => {
  const fractions = rotatePoints(buildLandmarks(0.3, 0.3), 'z', 'y', 40).map(({ x, y, z }) => ({
    x: x / 240 + 0.75,
    y: y / 240 + 0.5,
    z: z / 240,
  }));
  const points = toFramePoints(fractions, { centerX: 400, centerY: 100, size: 200 });
  expect(getFaceRegion(points)).toEqual({
    centerX: expect.closeTo(450),
    centerY: expect.closeTo(100),
    size: expect.closeTo(100),
  });
});
