import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../design/theme';
import type { SessionDetail } from '../../services/appServices';
import { ScreenList } from '../layout/ScreenList';
import { Card, FadeInView, InfoRow, Section } from '../ui';
import { ClipRow } from './ClipRow';
import { TimelineChart } from './TimelineChart';
import { TotalsCard } from './TotalsCard';

/** Below this, the labels of the chart's time axis repeat. */
const MIN_CHART_DURATION_MS = 2_000;

/** The content of Summary and Session Detail. */
export function SessionReport({ detail }: { detail: SessionDetail }) {
  const { t } = useTranslation();
  const { session, clips } = detail;
  return (
    <ScreenList
      data={clips}
      renderItem={({ item }) => <ClipRow clip={item} />}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <FadeInView>
            <TotalsCard session={session} />
          </FadeInView>
          {session.totalMs >= MIN_CHART_DURATION_MS && detail.timeline.length > 0 && (
            <Section index={1} title={t('report.timeline')}>
              <TimelineChart detail={detail} />
            </Section>
          )}
          <Section
            index={2}
            title={t('report.clips')}
            detail={clips.length > 0 ? t('report.clipCount', { count: clips.length }) : undefined}
          />
        </>
      }
      ListEmptyComponent={
        <Card isPadded={false}>
          <InfoRow
            icon="film-outline"
            label={t('report.noClipsTitle')}
            description={t('report.noClipsMessage')}
          />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
});
