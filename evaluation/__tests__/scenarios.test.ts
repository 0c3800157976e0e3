import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadScenarios } from '../scenarios';
import { SAMPLE_SCENARIO } from './sampleScenario';

let directory: string;

function writeManifest(...overrides: object[]): void {
  const scenarios = overrides.map((fields) => ({ ...SAMPLE_SCENARIO, ...fields }));
  writeFileSync(path.join(directory, 'scenarios.json'), JSON.stringify({ scenarios }));
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'footage-'));
  writeFileSync(path.join(directory, SAMPLE_SCENARIO.file), '');
});
afterEach(() => rmSync(directory, { recursive: true }));

describe('loadScenarios', () => {
  it('returns all scenarios or the selected ones, with absolute paths', () => {
    writeManifest({ id: 'first' }, { id: 'second' });
    expect(loadScenarios(directory, [])).toHaveLength(2);
    expect(loadScenarios(directory, ['second'])).toMatchObject([
      { id: 'second', file: path.join(directory, SAMPLE_SCENARIO.file) },
    ]);
    expect(() => loadScenarios(directory, ['third'])).toThrow('"third". Available: first, second');
  });

  it('names a missing or malformed manifest', () => {
    expect(() => loadScenarios(directory, [])).toThrow('scenarios.json" does not exist');
    writeFileSync(path.join(directory, 'scenarios.json'), '{');
    expect(() => loadScenarios(directory, [])).toThrow('scenarios.json" is invalid');
  });

  it.each([
    [{ tier: 'easy' }, 'scenarios[0].tier'],
    [{ file: 'missing.mp4' }, 'missing.mp4" does not exist'],
  ])('names the fault in %j', (overrides, expectedMessage) => {
    writeManifest(overrides);
    expect(() => loadScenarios(directory, [])).toThrow(expectedMessage);
  });
});
