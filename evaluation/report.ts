import { compact, sumBy, uniq } from 'es-toolkit';

import { BUCKET_KEYS } from '../src/domain/totals';
import { TIERS, type Scenario, type Tier } from './scenarios';
import type { Observation, Score } from './scoring';

interface ScoredResult {
  scenario: Scenario;
  observation: Observation;
  score: Score;
}

/** `error` is set when a step or a clip check failed, so that there is nothing to score. */
export type ScenarioResult = ScoredResult | { scenario: Scenario; error: string };

const COLUMN_WIDTH = 18;

function getFailures(result: ScenarioResult): string[] {
  return 'error' in result ? [result.error] : result.score.failures;
}

export function hasPassed(result: ScenarioResult): boolean {
  return getFailures(result).length === 0;
}

function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(2);
}

function formatDifference(differenceMs: number): string {
  return `${differenceMs < 0 ? '-' : '+'}${formatSeconds(Math.abs(differenceMs))}`;
}

function formatInterval(interval?: { startMs: number; endMs: number }): string {
  return interval ? `${formatSeconds(interval.startMs)}-${formatSeconds(interval.endMs)}` : 'none';
}

function formatRow(...cells: string[]): string {
  return cells
    .map((cell) => cell.padEnd(COLUMN_WIDTH))
    .join('')
    .trimEnd();
}

function formatComparison({ observation, score }: ScoredResult): string[] {
  const { sessionStartMs: startMs, sessionEndMs: endMs, totals } = observation;
  const issues = uniq(
    compact([observation.setupIssue, ...observation.sessionIssues.map(({ issue }) => issue)]),
  );
  return [
    formatRow('seconds', 'expected', 'recorded', 'difference'),
    formatRow('session', '', formatInterval({ startMs, endMs })),
    ...score.clipPairs.map(({ expected, recorded }) =>
      formatRow(
        expected.reason,
        formatInterval(expected),
        formatInterval(recorded),
        recorded ? formatDifference(recorded.startMs - expected.startMs) : '',
      ),
    ),
    ...score.falseClips.map((clip) => formatRow(clip.reason, 'none', formatInterval(clip))),
    ...Object.values(BUCKET_KEYS).map((key) =>
      formatRow(
        key.replace(/Ms$/, ''),
        formatSeconds(score.expectedTotals[key]),
        formatSeconds(totals[key]),
        formatDifference(totals[key] - score.expectedTotals[key]),
      ),
    ),
    ...issues.map((issue) => formatRow('on screen', '', `"${issue}"`)),
  ];
}

export function formatResult(result: ScenarioResult): string {
  const { id, tier } = result.scenario;
  return [
    `${hasPassed(result) ? 'PASS' : 'FAIL'} ${id} (${tier})`,
    ...('error' in result ? [] : formatComparison(result)),
    ...getFailures(result).map((failure) => `failure: ${failure}`),
  ].join('\n  ');
}

function formatTierSummary(tier: Tier, results: ScenarioResult[]): string {
  const scoredResults = results.filter((result) => 'score' in result);
  const clipPairs = scoredResults.flatMap(({ score }) => score.clipPairs);
  const startErrorsMs = clipPairs.flatMap(({ expected, recorded }) =>
    recorded ? recorded.startMs - expected.startMs : [],
  );
  const bucketErrorsMs = scoredResults.flatMap(({ observation, score }) =>
    Object.values(BUCKET_KEYS).map((key) => observation.totals[key] - score.expectedTotals[key]),
  );
  const formatLargest = (errorsMs: number[]) =>
    errorsMs.length > 0 ? `${formatSeconds(Math.max(...errorsMs.map(Math.abs)))} s` : 'none';
  return [
    `${tier}: ${results.filter(hasPassed).length} of ${results.length} scenarios passed`,
    `expected clips on time: ${clipPairs.filter((pair) => pair.isOnTime).length} of ${clipPairs.length}`,
    `false clips: ${sumBy(scoredResults, ({ score }) => score.falseClips.length)}`,
    `largest clip start error: ${formatLargest(startErrorsMs)}`,
    `largest bucket error: ${formatLargest(bucketErrorsMs)}`,
    ...results.filter((result) => !hasPassed(result)).map(({ scenario }) => `FAIL ${scenario.id}`),
  ].join('\n  ');
}

export function formatSummary(results: ScenarioResult[]): string {
  return TIERS.flatMap((tier) => {
    const tierResults = results.filter(({ scenario }) => scenario.tier === tier);
    return tierResults.length > 0 ? formatTierSummary(tier, tierResults) : [];
  }).join('\n');
}
