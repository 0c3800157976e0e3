import { mkdtempSync, rmSync, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import which from 'which';

import { getChromiumPath } from '../tools/chromium';
import { startStaticServer } from '../tools/staticServer';
import { exportWebBuild } from '../tools/webBuild';
import { observeScenario } from './observeScenario';
import { formatResult, formatSummary, hasPassed, type ScenarioResult } from './report';
import { loadScenarios, type Scenario } from './scenarios';
import { scoreScenario } from './scoring';
import { writeTimecodedVideo } from './timecode';

const DEFAULT_BUILD_DIRECTORY = 'build/evaluation';
const USAGE = `Usage: npm run evaluate -- DIRECTORY [options]

Plays each video in DIRECTORY/scenarios.json as the webcam of the production browser build.

  --scenario ID[,ID...]  Evaluate only these scenarios. May be repeated.
  --concurrency COUNT    Browsers that run at once (default 1). Allow two cores for each.
  --build DIRECTORY      Use this web export instead of building one.`;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scenario: { type: 'string', multiple: true, default: [] },
      concurrency: { type: 'string', default: '1' },
      build: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    process.exit(0);
  }
  const [footageDirectory] = positionals;
  if (!footageDirectory || positionals.length > 1) throw new Error(USAGE);
  const concurrency = Number(values.concurrency);
  if (!Number.isInteger(concurrency) || concurrency < 1) {
    throw new Error(`--concurrency must be a positive integer, not "${values.concurrency}".`);
  }
  if (values.build !== undefined && !existsSync(path.join(values.build, 'index.html'))) {
    throw new Error(`--build "${values.build}" has no index.html. Run: npm run build:web`);
  }
  const scenarioIds = values.scenario.flatMap((list) => list.split(','));
  return { footageDirectory, scenarioIds, concurrency, buildDirectory: values.build };
}

async function evaluateScenario(
  scenario: Scenario,
  y4mPath: string,
  appUrl: string,
): Promise<ScenarioResult> {
  try {
    await writeTimecodedVideo(scenario.file, y4mPath);
    const observation = await observeScenario(scenario, y4mPath, appUrl);
    return { scenario, observation, score: scoreScenario(scenario, observation) };
  } catch (error) {
    return { scenario, error: (error as Error).message };
  } finally {
    await rm(y4mPath, { force: true });
  }
}

/** Returns whether every scenario passed. */
async function runEvaluation(): Promise<boolean> {
  const { footageDirectory, scenarioIds, concurrency, buildDirectory } = parseOptions();
  const scenarios = loadScenarios(footageDirectory, scenarioIds);
  if (!which.sync('ffmpeg', { nothrow: true })) throw new Error('No "ffmpeg" on PATH. Install it.');
  console.log(`Scenarios: ${scenarios.length}, played in real time in ${getChromiumPath()}\n`);
  if (!buildDirectory) exportWebBuild(DEFAULT_BUILD_DIRECTORY);

  // Uncompressed video takes 7 MB a second, so it is removed after an interrupt too.
  const videoDirectory = mkdtempSync(path.join(tmpdir(), 'hotalumi-evaluation-'));
  process.once('exit', () => rmSync(videoDirectory, { recursive: true, force: true }));
  process.once('SIGINT', () => process.exit(130));

  const server = await startStaticServer(buildDirectory ?? DEFAULT_BUILD_DIRECTORY);
  const results = await pLimit(concurrency).map(scenarios, async (scenario, index) => {
    const y4mPath = path.join(videoDirectory, `${index}.y4m`);
    const result = await evaluateScenario(scenario, y4mPath, server.url);
    console.log(`${formatResult(result)}\n`);
    return result;
  });
  server.close();

  console.log(formatSummary(results));
  return results.every(hasPassed);
}

runEvaluation().then(
  (hasAllPassed) => (process.exitCode = hasAllPassed ? 0 : 1),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 2;
  },
);
