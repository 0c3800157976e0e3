import { useRef } from 'react';
import type { PressableProps } from 'react-native';

/** In points. Equals the distance at which a swipeable row starts to move. */
const MAX_TAP_DISTANCE = 10;

/** Returns `Pressable` props that ignore the press with which a browser ends a sideways drag. */
export function useTapHandlers(
  onTap: () => void,
): Pick<PressableProps, 'onPointerDown' | 'onPress'> {
  const startXRef = useRef<number>(null);
  return {
    onPointerDown({ nativeEvent }) {
      startXRef.current = nativeEvent.pageX;
    },
    onPress(event) {
      const startX = startXRef.current;
      startXRef.current = null;
      const isDrag =
        startX !== null && Math.abs(event.nativeEvent.pageX - startX) > MAX_TAP_DISTANCE;
      if (!isDrag) onTap();
    },
  };
}
