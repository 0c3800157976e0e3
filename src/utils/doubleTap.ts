import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** From release to release: Android's 300 ms between taps, plus the duration of a tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** In points. */
const MAX_DOUBLE_TAP_DISTANCE = 32;

type PressHandler = (event: GestureResponderEvent) => void;

/** Shared by all controls, because the first tap may put another control at the same position. */
let previousTap = { timeMs: -Infinity, pageX: 0, pageY: 0 };

/** Returns whether the tap repeats the previous one. A browser's click has its count in `detail`. */
function recordTap(tap: NativeTouchEvent | MouseEvent): boolean {
  const { pageX, pageY } = tap;
  const timeMs = 'detail' in tap ? tap.timeStamp : tap.timestamp;
  const elapsedMs = timeMs - previousTap.timeMs;
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  const isRepeated =
    'detail' in tap
      ? tap.detail > 1
      : elapsedMs < DOUBLE_TAP_TIMEOUT_MS && distance < MAX_DOUBLE_TAP_DISTANCE;
  if (!isRepeated) previousTap = { timeMs, pageX, pageY };
  return isRepeated;
}

/** Wraps `onPress` so that a double tap is one press, and cannot confirm a dialog that it opened. */
export function ignoreRepeatedTaps(onPress?: PressHandler | null): PressHandler {
  return (event) => {
    // A press from a browser's keyboard has no `nativeEvent`.
    const isRepeated = event?.nativeEvent && recordTap(event.nativeEvent);
    if (!isRepeated) onPress?.(event);
  };
}
