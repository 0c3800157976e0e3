import { maxBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/theme';
import { FOCUS_STATUSES, type Session } from '../../domain/records';
import { BUCKET_KEYS, getPercentages } from '../../domain/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { roundBuckets } from '../../utils/roundBuckets';
import { AppText, Card, DurationFigure, StatusIcon } from '../ui';
import { BucketBar } from './BucketBar';
import { SessionBadge } from './SessionBadge';

export function TotalsCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatPercentage } = useFormatter();
  const percentages = getPercentages(session);
  const buckets = roundBuckets(
    session,
    maxBy(FOCUS_STATUSES, (status) => percentages[status]),
  );

  return (
    <Card testID="session-totals">
      <View>
        <View style={styles.wrappingRow}>
          <AppText variant="strong" color="secondaryText">
            {t('report.totalTime')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatDateTime(session.startedAt)}
          </AppText>
        </View>
        <DurationFigure
          variant="largeFigure"
          durationMs={session.totalMs}
          smallestUnit="second"
          testID="total-duration"
        />
      </View>
      <BucketBar percentages={percentages} height={12} />
      {FOCUS_STATUSES.map((status) => (
        <View key={status} accessible style={styles.wrappingRow}>
          <View style={styles.row}>
            <StatusIcon status={status} size={18} />
            <AppText>{t(`status.${status}`)}</AppText>
          </View>
          <View style={[styles.row, styles.values]}>
            <AppText color="secondaryText" testID={`${status}-duration`} style={styles.duration}>
              {formatDuration(buckets[BUCKET_KEYS[status]], 'second')}
            </AppText>
            <AppText
              variant="strong"
              align="right"
              testID={`${status}-percentage`}
              style={styles.percentage}
            >
              {formatPercentage(percentages[status])}
            </AppText>
          </View>
        </View>
      ))}
      {session.pausedMs >= 1000 && (
        <AppText variant="caption" color="secondaryText">
          {t('report.pausedTime', { duration: formatDuration(session.pausedMs) })}
        </AppText>
      )}
      {session.status !== 'finished' && (
        <View style={styles.footnote}>
          <SessionBadge session={session} />
          {session.status === 'interrupted' && (
            <AppText variant="caption" color="secondaryText">
              {t('report.interrupted')}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  values: { maxWidth: '100%', marginLeft: 'auto' },
  duration: { flexShrink: 1 },
  percentage: { minWidth: 46, flexShrink: 0 },
  footnote: { alignItems: 'flex-start', gap: SPACING.sm },
});
