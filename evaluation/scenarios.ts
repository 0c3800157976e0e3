import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CLIP_REASONS } from '../src/domain/records';

export const TIERS = ['standard', 'degraded'] as const;
export type Tier = (typeof TIERS)[number];

const millisecondsSchema = z.number().nonnegative();
const intervalSchema = z.object({ startMs: millisecondsSchema, endMs: millisecondsSchema });

/** Times are positions in the video. */
const scenarioSchema = z.object({
  id: z.string().min(1),
  file: z.string().min(1),
  tier: z.enum(TIERS),
  durationMs: z.number().positive(),
  segments: z.array(intervalSchema.extend({ label: z.enum(['normal', ...CLIP_REASONS]) })),
  expectedClips: z.array(intervalSchema.extend({ reason: z.enum(CLIP_REASONS) })),
  expectedTotals: z.object({
    focusedMs: millisecondsSchema,
    unfocusedMs: millisecondsSchema,
    unmeasurableMs: millisecondsSchema,
  }),
});
export type Scenario = z.infer<typeof scenarioSchema>;
export type ExpectedClip = Scenario['expectedClips'][number];

const manifestSchema = z.object({ scenarios: z.array(scenarioSchema).min(1) });

function readManifest(manifestPath: string): Scenario[] {
  if (!existsSync(manifestPath)) {
    throw new Error(`"${manifestPath}" does not exist. docs/accuracy.md describes its format.`);
  }
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8'))).scenarios;
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`"${manifestPath}" is invalid:\n${detail}`);
  }
}

/** Returns the scenarios of `selectedIds`, or all if it is empty, with absolute `file` paths. */
export function loadScenarios(directory: string, selectedIds: string[]): Scenario[] {
  const scenarios = readManifest(path.join(directory, 'scenarios.json'));
  const knownIds = scenarios.map(({ id }) => id);
  const unknownId = selectedIds.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new Error(`Unknown scenario "${unknownId}". Available: ${knownIds.join(', ')}.`);
  }

  return scenarios
    .filter(({ id }) => selectedIds.length === 0 || selectedIds.includes(id))
    .map((scenario) => {
      const file = path.resolve(directory, scenario.file);
      if (!existsSync(file))
        throw new Error(`Scenario "${scenario.id}": "${file}" does not exist.`);
      return { ...scenario, file };
    });
}
