import pTimeout from 'p-timeout';

const CAMERA_CALL_TIMEOUT_MS = 10_000;

/**
 * Camera calls run one at a time, so one that never settles would block every retry. A call that
 * completes after its timeout is harmless: both platforms run the following `stop` after it.
 */
export function applyCameraTimeout<T>(nativeCall: Promise<T>): Promise<T> {
  return pTimeout(nativeCall, { milliseconds: CAMERA_CALL_TIMEOUT_MS });
}
