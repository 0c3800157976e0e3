import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { FRAME_INTERVAL_MS } from '../../domain/thresholds';
import type { CalibrationStoreState } from '../../stores/calibrationStore';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** An ellipse around the origin, drawn clockwise from the top, and its length in the same units. */
const OUTLINE_PATH = 'M0 -132A102 132 0 0 1 0 132A102 132 0 0 1 0 -132Z';
const OUTLINE_LENGTH = 739;
/** Extends beyond the view box, so that it covers a preview of any aspect ratio. */
const SURROUND_PATH = `M-900 -900H900V900H-900Z${OUTLINE_PATH}`;

function getFraction({ progress }: CalibrationStoreState): number {
  if (progress.phase === 'sampling') return progress.fraction;
  return progress.phase === 'succeeded' ? 1 : 0;
}

/** Dashed until a face is seen, then solid. It fills as a progress ring during calibration. */
export function FaceOutline() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store } = useServices().calibration;
  const isFaceVisible = useStore(store, (state) => state.isFaceVisible);
  const fraction = useStore(store, getFraction);

  const ringFraction = useDerivedValue(() =>
    withTiming(fraction, { duration: FRAME_INTERVAL_MS, easing: Easing.linear }),
  );
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: OUTLINE_LENGTH * (1 - ringFraction.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('setup.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      testID="face-outline"
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="-160 -156 320 312">
        <Path
          d={SURROUND_PATH}
          fillRule="evenodd"
          fill={colors.videoBackground}
          fillOpacity={0.45}
        />
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.onVideo}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={isFaceVisible ? [OUTLINE_LENGTH, 0] : [4, 8.3]}
        />
        <AnimatedPath
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={7}
          strokeOpacity={fraction > 0 ? 1 : 0}
          strokeLinecap="round"
          strokeDasharray={[OUTLINE_LENGTH, OUTLINE_LENGTH]}
          animatedProps={ringProps}
        />
      </Svg>
    </View>
  );
}
