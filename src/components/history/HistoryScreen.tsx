import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSessionHistory } from '../../hooks/libraryQueries';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenList } from '../layout/ScreenList';
import { AppText, Button, QueryFallback, StateMessage } from '../ui';
import { SwipeableSessionRow } from './SwipeableSessionRow';
import { useSessionDeletion } from './useSessionDeletion';

export function HistoryScreen() {
  const { t } = useTranslation();
  const history = useSessionHistory();
  const deletion = useSessionDeletion();
  const isComplete = history.isSuccess && !history.hasNextPage;
  const isEmpty = isComplete && history.data.length === 0;
  // Fetching a page would cancel a reload, and leave a deleted session in the list.
  const canLoadNextPage = history.hasNextPage && !history.isFetching && !history.isError;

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
      <ScreenList
        data={history.data}
        renderItem={({ item }) => (
          <SwipeableSessionRow session={item} onRequestDelete={deletion.requestDeletion} />
        )}
        onEndReached={canLoadNextPage ? () => history.fetchNextPage() : undefined}
        onEndReachedThreshold={1}
        testID="history-list"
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
