import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSessionDetail } from '../../hooks/libraryQueries';
import { navigateHome } from '../../utils/navigation';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { HomeRedirect } from '../layout/StackRedirect';
import { Button, QueryFallback } from '../ui';
import { SessionReport } from './SessionReport';

export function SummaryScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const detail = useSessionDetail(sessionId);
  if (detail.data === null) return <HomeRedirect />;

  return (
    <Screen
      header={<ScreenHeader title={t('report.summaryTitle')} onBack={navigateHome} />}
      actions={<Button label={t('common.done')} onPress={navigateHome} testID="done-button" />}
    >
      {detail.data ? <SessionReport detail={detail.data} /> : <QueryFallback query={detail} />}
    </Screen>
  );
}
