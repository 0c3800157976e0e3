import type { AppPlatform } from '../../ports/platform';
import { ringer } from './ringer';
import { createSessionNotifier } from './sessionNotifier';
import { createTonePlayer } from './tonePlayer';

export function createAndroidPorts() {
  return {
    backgroundCapture: 'always',
    sessionNotifier: createSessionNotifier(),
    ringer,
    tonePlayer: createTonePlayer(),
  } satisfies Partial<AppPlatform>;
}
