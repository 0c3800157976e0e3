export type CalibrationFailure = 'face_missing' | 'too_dark' | 'movement' | 'camera_unavailable';
