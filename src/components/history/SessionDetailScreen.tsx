import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { isSessionActive } from '../../domain/records';
import { useSessionDetail } from '../../hooks/libraryQueries';
import { navigateBack } from '../../utils/navigation';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { HomeRedirect } from '../layout/StackRedirect';
import { SessionReport } from '../report/SessionReport';
import { Button, QueryFallback } from '../ui';
import { useSessionDeletion } from './useSessionDeletion';

export function SessionDetailScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const detail = useSessionDetail(sessionId);
  const deletion = useSessionDeletion(navigateBack);
  const isDeleting = deletion.status === 'pending' || deletion.status === 'success';
  if (detail.data === null && !isDeleting) return <HomeRedirect />;

  const session = detail.data?.session;
  return (
    <Screen
      header={<ScreenHeader title={t('report.detailTitle')} />}
      errorMessage={deletion.errorMessage}
      actions={
        session &&
        !isSessionActive(session) && (
          <Button
            variant="secondaryDestructive"
            icon="trash-outline"
            label={t('history.deleteSession')}
            isBusy={isDeleting}
            onPress={() => deletion.requestDeletion(session)}
            testID="delete-session-button"
          />
        )
      }
    >
      {detail.data ? <SessionReport detail={detail.data} /> : <QueryFallback query={detail} />}
      {deletion.dialog}
    </Screen>
  );
}
