import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/AppContext';
import { SPACING } from '../../design/theme';
import type { TextVariant } from '../../design/typography';
import { FOCUS_STATUSES, type FocusStatus } from '../../domain/records';
import { BUCKET_KEYS } from '../../domain/totals';
import type { LiveSession } from '../../stores/sessionStore';
import { formatTimer } from '../../utils/duration';
import { AppText, StatusIcon } from '../ui';

/** Selects the formatted text, so that a tick renders only the figures that it changes. */
function useTimerText(getDurationMs: (session: LiveSession) => number): string {
  return useStore(useServices().session.store, ({ session }) =>
    formatTimer(session ? getDurationMs(session) : 0),
  );
}

export function ElapsedTimer({ variant, testID }: { variant: TextVariant; testID?: string }) {
  return (
    <AppText role="timer" variant={variant} testID={testID}>
      {useTimerText(({ totals }) => totals.totalMs)}
    </AppText>
  );
}

function BucketTimer({ status }: { status: FocusStatus }) {
  return (
    <AppText variant="figure" testID={`${status}-counter`}>
      {useTimerText(({ counters }) => counters[BUCKET_KEYS[status]])}
    </AppText>
  );
}

export function StatusCounters() {
  const { t } = useTranslation();
  return (
    <View style={styles.counters}>
      {FOCUS_STATUSES.map((status) => (
        <View key={status} accessible style={styles.counter}>
          <View style={styles.label}>
            <StatusIcon status={status} size={14} />
            <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.4}>
              {t(`status.${status}`)}
            </AppText>
          </View>
          <BucketTimer status={status} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  counter: { flexGrow: 1, minWidth: '27%', gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
