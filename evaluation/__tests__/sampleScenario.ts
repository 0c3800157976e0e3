import type { Scenario } from '../scenarios';

export const SAMPLE_SCENARIO: Scenario = {
  id: 'closure',
  file: 'closure.mp4',
  tier: 'standard',
  durationMs: 30_000,
  segments: [
    { startMs: 0, endMs: 12_000, label: 'normal' },
    { startMs: 12_000, endMs: 18_000, label: 'eyes_closed' },
    { startMs: 18_000, endMs: 30_000, label: 'normal' },
  ],
  expectedClips: [{ reason: 'eyes_closed', startMs: 15_000, endMs: 20_000 }],
  expectedTotals: { focusedMs: 27_000, unfocusedMs: 3_000, unmeasurableMs: 0 },
};
