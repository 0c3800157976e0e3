import fs from 'node:fs';
import path from 'node:path';

import type { PhoneOs } from './system';

const SOURCE_PATHS: Record<PhoneOs, string> = {
  android:
    'android/src/main/java/com/margelo/nitro/camera/facedetector/HybridFaceDetectorOutput.kt',
  ios: 'ios/HybridFaceDetectorOutput.swift',
};

export function readDetectorSource(os: PhoneOs): string {
  const packageJsonPath = require.resolve('react-native-vision-camera-face-detector/package.json');
  return fs.readFileSync(path.join(path.dirname(packageJsonPath), SOURCE_PATHS[os]), 'utf8');
}

/** Returns the interval in the installed native source, or null when it is not patched. */
export function readAnalysisIntervalMs(os: PhoneOs): number | null {
  const digits = /analysisIntervalNanos[^=]*= ([\d_]+)/.exec(readDetectorSource(os))?.[1];
  return digits ? Number(digits.replaceAll('_', '')) / 1e6 : null;
}
