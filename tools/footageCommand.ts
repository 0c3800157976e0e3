// What `npm run evaluate` and `npm run bench` have in common.
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startStaticServer } from './staticServer';
import { exportWebBuild } from './webBuild';

/** npm repeats an interrupt, and tsx kills a process that is too busy to acknowledge it. */
const INTERRUPT_DELAY_MS = 200;

export const COMMON_OPTIONS = { build: { type: 'string' }, help: { type: 'boolean' } } as const;

/** Validates a result of `parseArgs`. For `--help`, prints `usage` and exits. */
export function parseCommonOptions(
  { values, positionals }: { values: { build?: string; help?: boolean }; positionals: string[] },
  usage: string,
) {
  if (values.help) {
    console.log(usage);
    process.exit(0);
  }
  const [footageDirectory] = positionals;
  if (!footageDirectory || positionals.length > 1) throw new Error(usage);
  if (values.build !== undefined && !existsSync(path.join(values.build, 'index.html'))) {
    throw new Error(`--build "${values.build}" has no index.html. Run: npm run build:web`);
  }
  return { footageDirectory, buildDirectory: values.build };
}

/** Serves `buildDirectory`, or else a new export in `outputDirectory`. */
export function serveWebBuild(buildDirectory: string | undefined, outputDirectory: string) {
  if (!buildDirectory) exportWebBuild(outputDirectory);
  return startStaticServer(buildDirectory ?? outputDirectory);
}

/** Uncompressed video takes 7 MB a second, so the directory is removed after an interrupt too. */
export function createTemporaryDirectory(prefix: string): string {
  const directory = mkdtempSync(path.join(tmpdir(), prefix));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  process.on('SIGINT', () => setTimeout(() => process.exit(130), INTERRUPT_DELAY_MS));
  return directory;
}

/** The exit code is 0 if `command` resolves with true, 1 with false, and 2 if it rejects. */
export function runCommand(command: () => Promise<boolean>): void {
  command().then(
    (hasPassed) => (process.exitCode = hasPassed ? 0 : 1),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 2;
    },
  );
}
