import { formatResult, formatSummary } from '../report';
import type { Tier } from '../scenarios';
import { scoreScenario, type Observation, type RecordedClip } from '../scoring';
import { SAMPLE_SCENARIO } from './sampleScenario';

function buildClip(startMs: number, reason: RecordedClip['reason'] = 'eyes_closed'): RecordedClip {
  return { reason, startMs, endMs: startMs + 5_000 };
}

const EXACT_OBSERVATION: Observation = {
  sessionStartMs: 5_000,
  sessionEndMs: 29_000,
  totals: { focusedMs: 21_000, unfocusedMs: 3_000, unmeasurableMs: 0 },
  clips: [buildClip(15_000)],
  setupIssue: null,
  sessionIssues: [{ videoMs: 15_000, issue: null }],
  externalUrls: [],
};
const CAUSE_SHOWN = {
  setupIssue: 'Too dark',
  sessionIssues: [{ videoMs: 15_000, issue: 'Too dark' }],
};
const CAUSE_WITHDRAWN = {
  setupIssue: 'Too dark',
  sessionIssues: [{ videoMs: 6_000, issue: 'Too dark' }, ...EXACT_OBSERVATION.sessionIssues],
};
const shiftTotals = (shiftMs: number) => ({
  totals: { focusedMs: 21_000 - shiftMs, unfocusedMs: 3_000, unmeasurableMs: shiftMs },
});

const MISSED = /^no eyes_closed clip/;
const FALSE_CLIP = /^false \w+ clip/;

describe('scoreScenario', () => {
  it.each<[Tier, string, Partial<Observation>, RegExp[]]>([
    ['standard', 'an exact result', {}, []],
    ['standard', 'a clip 600 ms late', { clips: [buildClip(15_600)] }, []],
    ['standard', 'a clip 601 ms late', { clips: [buildClip(15_601)] }, [MISSED]],
    ['standard', 'a clip 601 ms early', { clips: [buildClip(14_399)] }, [MISSED, FALSE_CLIP]],
    ['standard', 'a split clip', { clips: [buildClip(15_000), buildClip(19_000)] }, [FALSE_CLIP]],
    [
      'standard',
      'another reason',
      { clips: [buildClip(15_000, 'face_absent')] },
      [MISSED, FALSE_CLIP],
    ],
    ['standard', 'a miss with its cause', { clips: [], ...CAUSE_SHOWN }, [MISSED]],
    ['standard', 'buckets 1500 ms off', shiftTotals(1_500), []],
    ['standard', 'buckets 1501 ms off', shiftTotals(1_501), [/^focusedMs/, /^unmeasurableMs/]],
    ['standard', 'an external request', { externalUrls: ['https://example.invalid/'] }, [/origin/]],
    ['degraded', 'a clip 1000 ms late', { clips: [buildClip(16_000)] }, []],
    ['degraded', 'a miss with its cause', { clips: [], ...CAUSE_SHOWN }, []],
    ['degraded', 'a miss without a cause', { clips: [] }, [MISSED]],
    ['degraded', 'a miss after the cause is gone', { clips: [], ...CAUSE_WITHDRAWN }, [MISSED]],
    [
      'degraded',
      'a false clip with a cause',
      { clips: [buildClip(24_000)], ...CAUSE_SHOWN },
      [FALSE_CLIP],
    ],
    ['degraded', 'a session that begins too late', { sessionStartMs: 12_500 }, [/does not cover/]],
  ])('%s tier: %s', (tier, _description, overrides, expectedFailures) => {
    const score = scoreScenario(
      { ...SAMPLE_SCENARIO, tier },
      { ...EXACT_OBSERVATION, ...overrides },
    );
    expect(score.failures).toEqual(
      expectedFailures.map((pattern) => expect.stringMatching(pattern)),
    );
  });
});

describe('report', () => {
  const scenario = SAMPLE_SCENARIO;
  const observation = { ...EXACT_OBSERVATION, clips: [buildClip(15_250)] };
  const result = { scenario, observation, score: scoreScenario(scenario, observation) };

  it('prints expected against recorded values', () => {
    expect(formatResult(result)).toMatch(/eyes_closed +15.00-20.00 +15.25-20.25 +\+0.25/);
    expect(formatResult(result)).toMatch(/ focused +21.00 +21.00/);
  });

  it('counts a scenario that could not run as failed', () => {
    const summary = formatSummary([result, { scenario, error: 'timeout' }]);
    expect(summary).toContain('standard: 1 of 2 scenarios passed');
    expect(summary).toContain('FAIL closure');
  });
});
