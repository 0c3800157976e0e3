import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';

import { getChromiumPath } from '../tools/chromium';
import { assertFfmpegInstalled } from '../tools/ffmpeg';
import {
  COMMON_OPTIONS,
  createTemporaryDirectory,
  parseCommonOptions,
  runCommand,
  serveWebBuild,
} from '../tools/footageCommand';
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
  const parsedArguments = parseArgs({
    allowPositionals: true,
    options: {
      scenario: { type: 'string', multiple: true, default: [] },
      concurrency: { type: 'string', default: '1' },
      ...COMMON_OPTIONS,
    },
  });
  const commonOptions = parseCommonOptions(parsedArguments, USAGE);
  const { values } = parsedArguments;
  const concurrency = Number(values.concurrency);
  if (!Number.isInteger(concurrency) || concurrency < 1) {
    throw new Error(`--concurrency must be a positive integer, not "${values.concurrency}".`);
  }
  const scenarioIds = values.scenario.flatMap((list) => list.split(','));
  return { ...commonOptions, scenarioIds, concurrency };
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
  assertFfmpegInstalled();
  console.log(`Scenarios: ${scenarios.length}, played in real time in ${getChromiumPath()}\n`);

  const videoDirectory = createTemporaryDirectory('hotalumi-evaluation-');
  const server = await serveWebBuild(buildDirectory, DEFAULT_BUILD_DIRECTORY);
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

runCommand(runEvaluation);
