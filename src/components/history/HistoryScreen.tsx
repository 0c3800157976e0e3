import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useSessionHistory } from '../../hooks/libraryQueries';
import { Screen, screenStyles } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { AppText, Button, QueryFallback, StateMessage } from '../ui';
import { SwipeableSessionRow } from './SwipeableSessionRow';
import { useSessionDeletion } from './useSessionDeletion';

export function HistoryScreen() {
  const { t } = useTranslation();
  const history = useSessionHistory();
  const deletion = useSessionDeletion();
  const isComplete = history.isSuccess && !history.hasNextPage;
  const isEmpty = isComplete && history.data.length === 0;

  function loadNextPage() {
    if (history.hasNextPage) void history.fetchNextPage({ cancelRefetch: false });
  }

  function renderContent() {
    if (!history.data) return <QueryFallback query={history} />;
    if (isEmpty)
      return (
        <StateMessage
          icon="book-outline"
          tint="accent"
          message={t('history.empty')}
          testID="history-empty"
        />
      );
    return (
      <FlatList
        data={history.data}
        renderItem={({ item }) => (
          <SwipeableSessionRow session={item} onRequestDelete={deletion.requestDeletion} />
        )}
        windowSize={5}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        testID="history-list"
        contentContainerStyle={screenStyles.content}
        ListFooterComponent={
          isComplete ? (
            <AppText variant="caption" color="secondaryText" align="center">
              {t('history.swipeHint')}
            </AppText>
          ) : (
            <QueryFallback query={history} />
          )
        }
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('history.title')} />}
      errorMessage={deletion.errorMessage}
      actions={
        isEmpty && (
          <Button
            icon="play"
            label={t('home.startStudy')}
            onPress={() => router.replace('/setup')}
            testID="start-first-study-button"
          />
        )
      }
    >
      {renderContent()}
      {deletion.dialog}
    </Screen>
  );
}
