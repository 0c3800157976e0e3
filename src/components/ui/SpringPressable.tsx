import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { AppPressable } from './AppPressable';

const AnimatedPressable = Animated.createAnimatedComponent(AppPressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const SPRING_CONFIG = { duration: 160, dampingRatio: 0.8 };

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style: StyleProp<ViewStyle>;
}

export function SpringPressable({ style, ...props }: SpringPressableProps) {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
