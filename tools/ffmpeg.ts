import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import which from 'which';

export function assertFfmpegInstalled(): void {
  if (!which.sync('ffmpeg', { nothrow: true })) throw new Error('No "ffmpeg" on PATH. Install it.');
}

/** `inputArguments` apply to reading `sourcePath`, and `outputArguments` end with the output path. */
export async function convertVideo(
  sourcePath: string,
  outputArguments: string[],
  inputArguments: string[] = [],
): Promise<void> {
  const ffmpegArguments = ['-v', 'error', ...inputArguments, '-i', sourcePath, ...outputArguments];
  await promisify(execFile)('ffmpeg', ffmpegArguments).catch(({ stderr }: { stderr: string }) => {
    throw new Error(`ffmpeg cannot convert "${sourcePath}": ${stderr.trim()}`);
  });
}
