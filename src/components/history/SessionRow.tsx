import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import { createStylesHook } from '../../contexts/ThemeContext';
import { SPACING } from '../../design/theme';
import type { Session } from '../../domain/records';
import { getPercentages } from '../../domain/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveSession } from '../../hooks/useLiveSession';
import { useTapHandlers } from '../../hooks/useTapHandlers';
import { BucketBar } from '../report/BucketBar';
import { SessionBadge } from '../report/SessionBadge';
import { AppPressable, AppText, Card, Icon } from '../ui';

interface SessionRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  session: Session;
}

export function SessionRow({ session, ...props }: SessionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatDuration, formatPercentage } = useFormatter();
  const isLive = useLiveSession('id') === session.id;
  const percentages = getPercentages(session);
  const tapHandlers = useTapHandlers(() =>
    router.navigate(isLive ? '/session' : `/history/${session.id}`),
  );

  return (
    <Card isPadded={false}>
      <AppPressable
        role="button"
        {...tapHandlers}
        testID="session-row"
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        {...props}
      >
        <View style={styles.content}>
          <View style={styles.line}>
            <AppText variant="caption" color="secondaryText">
              {formatDateTime(session.startedAt)}
            </AppText>
            <SessionBadge session={session} />
          </View>
          <View style={[styles.line, styles.totals]}>
            <AppText variant="heading">{formatDuration(session.totalMs)}</AppText>
            <AppText variant="strong" color="accentText">
              {t('history.focusedShare', { percentage: formatPercentage(percentages.focused) })}
            </AppText>
          </View>
          <BucketBar percentages={percentages} height={4} />
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </AppPressable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: SPACING.md,
    outlineOffset: -SPACING.xs,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.raised },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  totals: { marginBottom: SPACING.sm },
}));
