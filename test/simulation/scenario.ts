import fc from 'fast-check';

import type { LifecycleEvent } from '../../src/ports/device';
import type { RecorderBehavior } from '../fakeCamera';
import { ABSENT, buildEyesFrame, EYES_CLOSED, READING, TURNED_AWAY } from '../frames';

export const CAMERA_OUTPUTS = {
  reading: READING,
  eyesClosed: EYES_CLOSED,
  turnedAway: TURNED_AWAY,
  absent: ABSENT,
  unknownEyes: buildEyesFrame(NaN),
  lost: 'unavailable',
  noFrames: null,
} as const;
type OutputName = keyof typeof CAMERA_OUTPUTS;

export type Command = 'begin' | 'pause' | 'resume' | 'finish' | 'tone';

export type Action =
  | { type: 'play' | 'stall_timers'; outputName: OutputName; durationMs: number }
  | { type: 'stall_process'; durationMs: number }
  | { type: 'tap'; command: Command; tapCount: number }
  | { type: 'lifecycle'; event: LifecycleEvent }
  | { type: 'set_wall_clock'; offsetMs: number }
  | { type: 'set_recorder'; behavior: RecorderBehavior }
  | { type: 'set_storage'; rejectsWrites: boolean; latencyMs: number; freeBytes: number }
  /** Kills the process at the given await on a port, and the next launch likewise. */
  | { type: 'schedule_kill'; awaitIndex: number; recoveryAwaitIndex: number };

const arbitraryOutputName = fc.constantFrom(
  ...(Object.keys(CAMERA_OUTPUTS) as OutputName[]),
  'eyesClosed',
);
const arbitraryDurationMs = fc.oneof(
  { weight: 3, arbitrary: fc.nat(1_000) },
  { weight: 8, arbitrary: fc.integer({ min: 2_000, max: 13_000 }) },
  { weight: 1, arbitrary: fc.integer({ min: 60_000, max: 80_000 }) },
);
const arbitraryDelayMs = fc.constantFrom(0, 40, 40, 900, 4_000, 9_000, Infinity);

function defineAction<T extends Action['type']>(
  weight: number,
  type: T,
  fields: {
    [K in Exclude<keyof (Action & { type: T }), 'type'>]: fc.Arbitrary<(Action & { type: T })[K]>;
  },
) {
  return {
    weight,
    arbitrary: fc.record<object>({ type: fc.constant(type), ...fields }) as fc.Arbitrary<Action>,
  };
}

const arbitraryAction = fc.oneof(
  defineAction(24, 'play', { outputName: arbitraryOutputName, durationMs: arbitraryDurationMs }),
  defineAction(2, 'stall_timers', {
    outputName: arbitraryOutputName,
    durationMs: arbitraryDurationMs,
  }),
  defineAction(1, 'stall_process', { durationMs: arbitraryDurationMs }),
  defineAction(8, 'tap', {
    command: fc.constantFrom(
      'begin',
      'pause',
      'pause',
      'resume',
      'resume',
      'resume',
      'resume',
      'finish',
      'tone',
    ),
    tapCount: fc.constantFrom(1, 2),
  }),
  defineAction(1, 'lifecycle', { event: fc.constantFrom('active', 'background', 'destroyed') }),
  defineAction(1, 'set_wall_clock', { offsetMs: fc.integer({ min: -1e8, max: 1e8 }) }),
  defineAction(4, 'set_recorder', {
    behavior: fc.record({
      startDelayMs: arbitraryDelayMs,
      stopDelayMs: arbitraryDelayMs,
      failureDelayMs: fc.constantFrom(Infinity, Infinity, Infinity, 0, 500, 6_000),
      isPartialFilePlayable: fc.boolean(),
    }),
  }),
  defineAction(4, 'set_storage', {
    rejectsWrites: fc.constantFrom(false, false, true),
    latencyMs: fc.constantFrom(0, 0, 15, 15, 700, 6_000),
    freeBytes: fc.constantFrom(1e10, 1e10, 1e10, 1e10, 199e6, 0),
  }),
  defineAction(2, 'schedule_kill', { awaitIndex: fc.nat(30), recoveryAwaitIndex: fc.nat(30) }),
);

/** Starts with Begin. After each kill the app is relaunched and a new session begins. */
export const arbitraryScenario = fc.array(arbitraryAction, {
  minLength: 5,
  maxLength: 40,
  size: 'max',
});
