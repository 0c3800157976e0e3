import fc from 'fast-check';

import { installFakeTimers } from '../appHarness';
import { arbitraryScenario } from './scenario';
import { Simulation } from './simulation';

const runCount = Number(process.env.SIMULATION_RUN_COUNT ?? 100);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 2_000;

installFakeTimers();

it(
  `holds every invariant in ${runCount} simulated scenarios with seed ${seed}`,
  async () => {
    const totals = { sessionCount: 0, killCount: 0, recordingCount: 0 };
    const property = fc.asyncProperty(arbitraryScenario, async (actions) => {
      jest.clearAllMocks();
      const simulation = new Simulation();
      await simulation.runScenario(actions);
      totals.sessionCount += simulation.counts.sessionCount;
      totals.killCount += simulation.counts.killCount;
      totals.recordingCount += simulation.counts.recordingCount;
    });
    await fc.assert(property, { seed, numRuns: runCount, unbiased: true });

    process.stdout.write(`Simulated ${JSON.stringify(totals)}\n`);
    expect(totals.sessionCount).toBeGreaterThanOrEqual(runCount);
  },
  runCount * TIMEOUT_PER_RUN_MS,
);
