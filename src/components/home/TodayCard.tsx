import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/theme';
import { TEXT_VARIANTS } from '../../design/typography';
import { MINUTE_MS } from '../../domain/timeline';
import { useTodayFocusedMs } from '../../hooks/libraryQueries';
import { AppText, Card, DurationFigure, StatusIcon } from '../ui';
import { FireflyGlow } from './FireflyGlow';

export function TodayCard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const today = useTodayFocusedMs();
  return (
    <Card style={styles.card}>
      <FireflyGlow />
      <View style={styles.label}>
        <StatusIcon status="focused" size={18} />
        <AppText variant="strong" color="secondaryText" style={styles.labelText}>
          {t('home.focusedToday')}
        </AppText>
      </View>
      <View style={styles.figure}>
        {today.isSuccess && (
          <DurationFigure
            variant="heroFigure"
            durationMs={today.data}
            smallestUnit={today.data > 0 && today.data < MINUTE_MS ? 'second' : 'minute'}
            testID="today-focused"
          />
        )}
        {today.isError && <AppText color="secondaryText">{t('errors.loadTitle')}</AppText>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Keeps large text clear of the fireflies.
  labelText: { flex: 1, marginRight: 60 },
  figure: { minHeight: TEXT_VARIANTS.heroFigure.lineHeight, justifyContent: 'center' },
});
