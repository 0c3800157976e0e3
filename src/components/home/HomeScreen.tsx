import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/theme';
import { useRecentSessions } from '../../hooks/libraryQueries';
import { useLiveSession } from '../../hooks/useLiveSession';
import { useSettings } from '../../hooks/useSettings';
import { SessionRow } from '../history/SessionRow';
import { Screen, ScreenScrollView } from '../layout/Screen';
import {
  AppText,
  Button,
  Card,
  FadeInView,
  IconButton,
  InfoRow,
  Notice,
  QueryFallback,
  Section,
} from '../ui';
import { LiveSessionStatus } from './LiveSessionStatus';
import { TodayCard } from './TodayCard';

function RecentSessions() {
  const { t } = useTranslation();
  const sessions = useRecentSessions();
  if (!sessions.data) return <QueryFallback query={sessions} />;
  if (sessions.data.length === 0) {
    return (
      <Card isPadded={false}>
        <InfoRow
          icon="book-outline"
          tint="accent"
          label={t('home.emptyTitle')}
          description={t('home.emptyMessage')}
        />
      </Card>
    );
  }
  return sessions.data.map((session) => <SessionRow key={session.id} session={session} />);
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings, hasSaveFailed } = useSettings();
  const hasLiveSession = useLiveSession('id') !== undefined;
  const isScreenFocused = useIsFocused();

  return (
    <Screen
      header={
        <View style={styles.header}>
          <AppText role="heading" variant="wordmark" style={styles.title}>
            Hotalumi
          </AppText>
          <IconButton
            icon="time-outline"
            label={t('history.title')}
            onPress={() => router.navigate('/history')}
            testID="open-history-button"
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
            testID="open-settings-button"
          />
        </View>
      }
      errorMessage={hasSaveFailed && t('errors.saveSettings')}
      actions={
        hasLiveSession ? (
          <Button
            icon="arrow-forward"
            label={t('home.returnToSession')}
            onPress={() => router.navigate('/session')}
            testID="return-to-session-button"
          />
        ) : (
          <Button
            icon="play"
            label={t('home.startStudy')}
            onPress={() => router.navigate('/setup')}
            testID="start-study-button"
          />
        )
      }
    >
      <ScreenScrollView>
        {!settings.disclaimerSeen && (
          <Notice
            icon="information-circle-outline"
            tint="accent"
            title={t('disclaimer.title')}
            message={t('disclaimer.message')}
            testID="disclaimer"
          >
            <Button
              variant="secondary"
              isCompact
              label={t('disclaimer.dismiss')}
              onPress={() => updateSettings({ disclaimerSeen: true })}
              testID="dismiss-disclaimer-button"
            />
          </Notice>
        )}
        <FadeInView>
          {/* Home stays mounted below Session, where a second timer would only cost battery. */}
          <TodayCard>{hasLiveSession && isScreenFocused && <LiveSessionStatus />}</TodayCard>
        </FadeInView>
        <Section index={1} title={t('home.recentSessions')}>
          <RecentSessions />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
