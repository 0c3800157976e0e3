import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { getCompactUnit, getDurationParts, type DurationUnit } from '../../utils/duration';
import { AppText } from './AppText';

interface DurationFigureProps {
  durationMs: number;
  variant: 'heroFigure' | 'largeFigure';
  smallestUnit?: DurationUnit;
  testID?: string;
}

/** A duration with large digits and small units. */
export function DurationFigure({
  durationMs,
  variant,
  smallestUnit = getCompactUnit(durationMs),
  testID,
}: DurationFigureProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <View
      accessible
      role="group"
      aria-label={formatDuration(durationMs, smallestUnit)}
      testID={testID}
      style={styles.figure}
    >
      {getDurationParts(durationMs, smallestUnit).map(({ value, unit }) => (
        <View key={unit} style={styles.part}>
          <AppText variant={variant}>{value}</AppText>
          <AppText variant="heading" color="secondaryText">
            {t(`format.${unit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  part: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
