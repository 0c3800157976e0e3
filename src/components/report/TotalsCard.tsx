import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/theme';
import { FOCUS_STATUSES, type Session } from '../../domain/records';
import { BUCKET_KEYS, getPercentages, roundBuckets } from '../../domain/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Card, DurationFigure, StatusIcon } from '../ui';
import { BucketBar } from './BucketBar';
import { SessionBadge } from './SessionBadge';

export function TotalsCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatPercentage } = useFormatter();
  const percentages = getPercentages(session);
  const buckets = roundBuckets(session);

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
          <View style={styles.bucket}>
            <StatusIcon status={status} size={22} />
            <View style={styles.bucketText}>
              <AppText variant="strong">{t(`status.${status}`)}</AppText>
              <AppText variant="caption" color="secondaryText" testID={`${status}-duration`}>
                {formatDuration(buckets[BUCKET_KEYS[status]], 'second')}
              </AppText>
            </View>
          </View>
          <AppText variant="figure" testID={`${status}-percentage`} style={styles.percentage}>
            {formatPercentage(percentages[status])}
          </AppText>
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
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bucket: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bucketText: { flexShrink: 1 },
  percentage: { marginLeft: 'auto' },
  footnote: { alignItems: 'flex-start', gap: SPACING.sm },
});
