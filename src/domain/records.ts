import { z } from 'zod';

export const CAMERA_FACINGS = ['front', 'back'] as const;
export const CLIP_REASONS = ['eyes_closed', 'posture_change', 'face_absent'] as const;
export const FOCUS_STATUSES = ['focused', 'unfocused', 'unmeasurable'] as const;
export const SOUND_MODES = ['device', 'silent', 'vibrate', 'sound'] as const;
export const LANGUAGES = ['ko', 'en', 'zh', 'ja', 'vi', 'hi', 'fr'] as const;

export type CameraFacing = (typeof CAMERA_FACINGS)[number];
export type ClipReason = (typeof CLIP_REASONS)[number];
export type FocusStatus = (typeof FOCUS_STATUSES)[number];
export type SoundMode = (typeof SOUND_MODES)[number];
export type Language = (typeof LANGUAGES)[number];

const countSchema = z.int().nonnegative();

const baselineSchema = z.object({
  /** Reference head pose, in degrees. */
  yaw: z.number(),
  pitch: z.number(),
  roll: z.number(),
  /** Median eye-open score in 0..1, or null when the eye was not readable during calibration. */
  leftEyeOpen: z.number().nullable(),
  rightEyeOpen: z.number().nullable(),
});
export type Baseline = z.infer<typeof baselineSchema>;

const bucketsSchema = z.object({
  focusedMs: countSchema,
  unfocusedMs: countSchema,
  unmeasurableMs: countSchema,
});
export type Buckets = z.infer<typeof bucketsSchema>;

const totalsSchema = bucketsSchema.extend({
  /** The exact sum of the three buckets; excludes `pausedMs`. */
  totalMs: countSchema,
  pausedMs: countSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

export const sessionSchema = totalsSchema.extend({
  id: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  status: z.enum(['running', 'paused', 'finished', 'interrupted']),
  camera: z.enum(CAMERA_FACINGS),
  baseline: baselineSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export function isSessionActive({ status }: Pick<Session, 'status'>): boolean {
  return status === 'running' || status === 'paused';
}

const timelineEntrySchema = bucketsSchema.extend({
  /** Whole minutes since the Unix epoch. */
  epochMinute: z.int(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** Entries are stored as rows, which take a third of the bytes of objects. */
export const timelineSchema = z.codec(
  z.array(z.tuple([z.int(), countSchema, countSchema, countSchema])),
  z.array(timelineEntrySchema),
  {
    decode: (rows) =>
      rows.map(([epochMinute, focusedMs, unfocusedMs, unmeasurableMs]) => ({
        epochMinute,
        focusedMs,
        unfocusedMs,
        unmeasurableMs,
      })),
    encode: (entries) =>
      entries.map((entry): [number, number, number, number] => [
        entry.epochMinute,
        entry.focusedMs,
        entry.unfocusedMs,
        entry.unmeasurableMs,
      ]),
  },
);

const pendingClipSchema = z.object({
  state: z.literal('pending'),
  id: z.string(),
  sessionId: z.string(),
  reason: z.enum(CLIP_REASONS),
  /** Start on the session timer, which excludes pauses. */
  offsetMs: countSchema,
  /** `<sessionId>/<file name>`, relative to the clip directory. */
  filePath: z.string(),
  createdAt: z.iso.datetime(),
});
export type PendingClip = z.infer<typeof pendingClipSchema>;

const clipSchema = pendingClipSchema.extend({
  state: z.literal('saved'),
  durationMs: countSchema,
  sizeBytes: countSchema,
});
export type Clip = z.infer<typeof clipSchema>;

export const clipListSchema = z.array(
  z.discriminatedUnion('state', [pendingClipSchema, clipSchema]),
);

export const settingsSchema = z.object({
  soundMode: z.enum(SOUND_MODES),
  preventScreenOff: z.boolean(),
  language: z.enum(LANGUAGES),
  defaultCamera: z.enum(CAMERA_FACINGS),
  disclaimerSeen: z.boolean(),
  toneNoticeSeen: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
