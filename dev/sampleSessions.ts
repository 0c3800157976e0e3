import type { ClipReason } from '../src/domain/records';

export interface SampleSession {
  /** Time from the session's start until now. */
  ageHours: number;
  durationMinutes: number;
  /** In time order. Each episode has one clip; all other time is focused. */
  episodes: [reason: ClipReason, startMinute: number, endMinute: number][];
  isInterrupted?: boolean;
  /** The index of the episode whose clip has a record but no file. */
  missingFileIndex?: number;
}

/** Newest first. */
export const SAMPLE_SESSIONS: SampleSession[] = [
  {
    ageHours: 1.2,
    durationMinutes: 52.4,
    episodes: [
      ['posture_change', 11.3, 13.1],
      ['eyes_closed', 27.6, 31.2],
      ['face_absent', 40.2, 44.5],
    ],
  },
  {
    ageHours: 4.6,
    durationMinutes: 23.5,
    episodes: [['eyes_closed', 21.8, 23.5]],
    isInterrupted: true,
  },
  {
    ageHours: 25.3,
    durationMinutes: 134.7,
    episodes: [
      ['eyes_closed', 18.4, 19.2],
      ['face_absent', 49.5, 61],
      ['posture_change', 78.1, 80.6],
      ['posture_change', 96.7, 97.4],
      ['eyes_closed', 112.3, 124.9],
    ],
    missingFileIndex: 0,
  },
  { ageHours: 47.9, durationMinutes: 25.1, episodes: [] },
  { ageHours: 52.4, durationMinutes: 0.7, episodes: [] },
  { ageHours: 98.1, durationMinutes: 88.2, episodes: [['eyes_closed', 31.5, 72.4]] },
  { ageHours: 145.7, durationMinutes: 61.9, episodes: [['face_absent', 29.9, 35.3]] },
];
