import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the directory of a production export that `npm run build:test` has written. */
export function getTestBuildDirectory(buildName: 'web' | 'phone'): string {
  const directory = path.resolve(__dirname, '../build', buildName);
  if (!existsSync(directory)) throw new Error(`"${directory}" is missing. Run: npm run build:test`);
  return directory;
}
