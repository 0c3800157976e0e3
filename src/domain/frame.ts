/** Raw measurements of the largest face in a camera frame. */
export interface FaceMeasurement {
  /** 0 (closed) to 1 (open). Any value outside 0..1, NaN and undefined mean unknown. */
  leftEyeOpen: number | undefined;
  rightEyeOpen: number | undefined;
  /** Head pose in degrees. Only differences from the baseline are used, so signs may vary. */
  yaw: number;
  pitch: number;
  roll: number;
  /** Face height divided by the shorter side of the frame. */
  sizeRatio: number;
}

export interface AnalyzedFrame {
  face: FaceMeasurement | null;
  /**
   * Mean luma of the face, or of the frame when there is no face, from 0 (black) to 1 (white).
   * Absent when the analyzer has no access to pixels.
   */
  brightness?: number;
}

/** Why the picture is too poor to judge the eyes. */
export type PictureIssue = 'too_dark' | 'too_far' | 'eyes_unreadable';
