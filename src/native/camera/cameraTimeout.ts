import pTimeout from 'p-timeout';

import { getTimers } from '../timers';

const CAMERA_CALL_TIMEOUT_MS = 10_000;

/**
 * Camera calls run one at a time, so one that never settles would block every retry. A call that
 * completes after its timeout is harmless: both platforms run the following `stop` after it.
 */
export function applyCameraTimeout<T>(callName: string, nativeCall: Promise<T>): Promise<T> {
  const message = `${callName} did not settle within ${CAMERA_CALL_TIMEOUT_MS} ms.`;
  return pTimeout(nativeCall, {
    milliseconds: CAMERA_CALL_TIMEOUT_MS,
    message,
    customTimers: getTimers(),
  });
}
