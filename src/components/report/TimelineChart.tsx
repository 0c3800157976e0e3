import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../design/theme';
import { FOCUS_STATUSES } from '../../domain/records';
import type { SessionDetail } from '../../services/appServices';
import { formatTimer } from '../../utils/duration';
import { AppText, Card, Icon } from '../ui';
import { CHART_HEIGHT, getColumnPaths, getMarkerPath, MARKER_SIZE } from './timelinePaths';

const AXIS_FRACTIONS = [0, 0.5, 1];

/** Draws four paths, whatever the session's length and clip count. */
function TimelinePlot({ detail, width }: { detail: SessionDetail; width: number }) {
  const { colors } = useTheme();
  const { session, timeline, clips } = detail;
  const columnPaths = getColumnPaths(timeline, session.totalMs, width);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {FOCUS_STATUSES.map((status) => (
        <Path key={status} d={columnPaths[status]} fill={colors[status]} />
      ))}
      <Path
        d={getMarkerPath(clips, session.totalMs, width)}
        stroke={colors.danger}
        strokeWidth={MARKER_SIZE}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function TimelineChart({ detail }: { detail: SessionDetail }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  return (
    <Card testID="timeline-chart" style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('report.timelineDescription')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && <TimelinePlot detail={detail} width={width} />}
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_FRACTIONS.map((fraction) => (
          <AppText
            key={fraction}
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.4}
          >
            {formatTimer(detail.session.totalMs * fraction)}
          </AppText>
        ))}
      </View>
      {detail.clips.length > 0 && (
        <View style={styles.legend}>
          <Icon name="ellipse" size={9} color="danger" />
          <AppText variant="caption" color="secondaryText">
            {t('report.clipMarker')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  plot: { height: CHART_HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
