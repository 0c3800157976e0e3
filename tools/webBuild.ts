import { execFileSync } from 'node:child_process';

/** Exports the production browser build. `outputDirectory` must be inside the project. */
export function exportWebBuild(outputDirectory: string): void {
  execFileSync('npm', ['run', 'build:web', '--', '--output-dir', outputDirectory]);
}
