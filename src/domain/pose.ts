import type { FaceMeasurement } from './frame';

type Pose = Pick<FaceMeasurement, 'yaw' | 'pitch'>;

/** Returns the larger of the yaw and pitch differences in degrees; NaN when an angle is NaN. */
export function getPoseDeviation(pose: Pose, reference: Pose): number {
  return Math.max(Math.abs(pose.yaw - reference.yaw), Math.abs(pose.pitch - reference.pitch));
}
