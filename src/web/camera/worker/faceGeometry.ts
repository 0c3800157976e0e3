import { clamp, meanBy } from 'es-toolkit/math';

import type { FaceMeasurement } from '../../../domain/frame';
import type { FrameSize, Region } from '../regions';

/** x points right, y down and z away from the camera, all on one scale. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

/** Indices of two face mesh landmarks. */
type Segment = readonly [from: number, to: number];

interface EyeSegments {
  corners: Segment;
  lids: Segment[];
}

export const CHEEK_TO_CHEEK: Segment = [234, 454];
const EYE_TO_EYE: Segment = [33, 263];
export const FOREHEAD_TO_CHIN: Segment = [10, 152];
// prettier-ignore
export const RIGHT_EYE: EyeSegments = { corners: [33, 133], lids: [[160, 144], [159, 145], [158, 153]] };
// prettier-ignore
export const LEFT_EYE: EyeSegments = { corners: [263, 362], lids: [[387, 373], [386, 374], [385, 380]] };

/** Eye aspect ratios that map to the scores 0 and 1. The model never closes the lids fully. */
const CLOSED_EYE_ASPECT_RATIO = 0.09;
const WIDE_OPEN_EYE_ASPECT_RATIO = 0.39;

function getVector(landmarks: Point[], [fromIndex, toIndex]: Segment): Point {
  const from = landmarks[fromIndex]!;
  const to = landmarks[toIndex]!;
  return { x: to.x - from.x, y: to.y - from.y, z: to.z - from.z };
}

function getLength(landmarks: Point[], segment: Segment): number {
  const { x, y, z } = getVector(landmarks, segment);
  return Math.hypot(x, y, z);
}

function getCrossProduct(a: Point, b: Point): Point {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function getAngleDegrees(opposite: number, adjacent: number): number {
  return (Math.atan2(opposite, adjacent) * 180) / Math.PI;
}

function getEyeOpenScore(landmarks: Point[], { corners, lids }: EyeSegments): number {
  const aspectRatio =
    meanBy(lids, (segment) => getLength(landmarks, segment)) / getLength(landmarks, corners);
  const openRange = WIDE_OPEN_EYE_ASPECT_RATIO - CLOSED_EYE_ASPECT_RATIO;
  return clamp((aspectRatio - CLOSED_EYE_ASPECT_RATIO) / openRange, 0, 1);
}

/** Yaw and pitch are the direction that the face points in, so a roll changes neither. */
function getHeadPose(landmarks: Point[]): Pick<FaceMeasurement, 'yaw' | 'pitch' | 'roll'> {
  const cheeks = getVector(landmarks, CHEEK_TO_CHEEK);
  const eyes = getVector(landmarks, EYE_TO_EYE);
  const across = { x: cheeks.x + eyes.x, y: cheeks.y + eyes.y, z: cheeks.z + eyes.z };
  const backward = getCrossProduct(across, getVector(landmarks, FOREHEAD_TO_CHIN));
  return {
    yaw: getAngleDegrees(backward.x, backward.z),
    pitch: getAngleDegrees(backward.y, Math.hypot(backward.x, backward.z)),
    roll: getAngleDegrees(across.y, Math.hypot(across.x, across.z)),
  };
}

/** Converts landmarks from fractions of `region` to frame pixels. */
export function toFramePoints(landmarks: Point[], { centerX, centerY, size }: Region): Point[] {
  return landmarks.map(({ x, y, z }) => ({
    x: centerX + (x - 0.5) * size,
    y: centerY + (y - 0.5) * size,
    z: z * size,
  }));
}

/** The size is the face's height in 3D, which does not change with the pose. */
export function getFaceRegion(landmarks: Point[]): Region {
  const getMidrange = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  return {
    centerX: getMidrange(landmarks.map(({ x }) => x)),
    centerY: getMidrange(landmarks.map(({ y }) => y)),
    size: getLength(landmarks, FOREHEAD_TO_CHIN),
  };
}

/** `landmarks` are in frame pixels. */
export function measureFace(landmarks: Point[], { width, height }: FrameSize): FaceMeasurement {
  return {
    leftEyeOpen: getEyeOpenScore(landmarks, LEFT_EYE),
    rightEyeOpen: getEyeOpenScore(landmarks, RIGHT_EYE),
    ...getHeadPose(landmarks),
    sizeRatio: getLength(landmarks, FOREHEAD_TO_CHIN) / Math.min(width, height),
  };
}
