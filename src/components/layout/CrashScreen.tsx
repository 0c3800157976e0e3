import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { Button, StateMessage } from '../ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" style={{ flex: 1, backgroundColor: useTheme().colors.background }}>
      <StateMessage
        icon="alert-circle-outline"
        tint="danger"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={retry} testID="retry-screen-button" />
      </StateMessage>
    </SafeAreaView>
  );
}
