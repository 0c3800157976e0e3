import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../design/theme';
import { FOCUS_STATUSES, type FocusStatus } from '../../domain/records';

interface BucketBarProps {
  percentages: Record<FocusStatus, number>;
  height: number;
}

/** Decorative: the same percentages always stand beside it as text. */
export function BucketBar({ percentages, height }: BucketBarProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { height }]}>
      {FOCUS_STATUSES.filter((status) => percentages[status] > 0).map((status) => (
        <View key={status} style={{ flex: percentages[status], backgroundColor: colors[status] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.full },
});
