import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const STAGGER_DELAY_MS = 60;
const FADE_IN_STYLE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 240,
  animationFillMode: 'backwards',
} as const;

/** Fades in on mount. Siblings are staggered by their `index`. */
export function FadeInView({ index = 0, style, ...props }: ViewProps & { index?: number }) {
  const animation = !useReducedMotion() && {
    ...FADE_IN_STYLE,
    animationDelay: index * STAGGER_DELAY_MS,
  };
  return <Animated.View style={[style, animation]} {...props} />;
}
