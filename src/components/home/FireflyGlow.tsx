import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

const FIREFLIES = [
  { cx: 112, cy: 34, radius: 4.5 },
  { cx: 76, cy: 18, radius: 2 },
  { cx: 130, cy: 68, radius: 2.5 },
];
const HALO_SCALE = 9;

/** Decorates the top right corner of a card. */
export function FireflyGlow() {
  const { accent } = useTheme().colors;
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={148} height={100}>
        <Defs>
          <RadialGradient id="firefly-halo">
            <Stop offset={0} stopColor={accent} stopOpacity={0.5} />
            <Stop offset={0.4} stopColor={accent} stopOpacity={0.14} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {FIREFLIES.map(({ radius, ...center }) => (
          <G key={center.cx}>
            <Circle {...center} r={radius * HALO_SCALE} fill="url(#firefly-halo)" />
            <Circle {...center} r={radius} fill={accent} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, right: 0 } });
