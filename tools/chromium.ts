import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Returns `CHROMIUM_PATH` if it is set, else the `chromium` on PATH. */
export function getChromiumPath(): string {
  const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!chromiumPath) {
    throw new Error('No "chromium" on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

/** Returns the switches that grant the camera and play `y4mPath`, or a test pattern, as the webcam. */
export function getFakeWebcamArguments(y4mPath?: string): string[] {
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    ...(y4mPath ? [`--use-file-for-fake-video-capture=${y4mPath}`] : []),
  ];
}
