import type { GestureResponderEvent } from 'react-native';

import { ignoreRepeatedTaps } from '../doubleTap';

/** Presses a new control, and returns whether its handler was called. */
function pressControl(nativeEvent?: object): boolean {
  const onPress = jest.fn();
  ignoreRepeatedTaps(onPress)({ nativeEvent } as GestureResponderEvent);
  return onPress.mock.calls.length === 1;
}

test.each([
  ['a nearby touch after 150 ms', { timestamp: 150, pageX: 110, pageY: 95 }, false],
  ['a nearby touch after 400 ms', { timestamp: 400, pageX: 110, pageY: 95 }, true],
  ['a distant touch after 150 ms', { timestamp: 150, pageX: 100, pageY: 150 }, true],
  ['a click with a count of 2', { detail: 2, timeStamp: 400, pageX: 100, pageY: 100 }, false],
  ['a click with a count of 1', { detail: 1, timeStamp: 50, pageX: 100, pageY: 100 }, true],
  ['a key press', undefined, true],
])('after a tap on another control, handles %s (%j): %s', (_name, nativeEvent, isHandled) => {
  pressControl({ detail: 1, timeStamp: 0, pageX: 100, pageY: 100 });
  expect(pressControl(nativeEvent)).toBe(isHandled);
});

test('does not restart the timeout on an ignored touch', () => {
  const results = [0, 250, 500].map((timestamp) =>
    pressControl({ timestamp, pageX: 300, pageY: 600 }),
  );
  expect(results).toEqual([true, false, true]);
});
