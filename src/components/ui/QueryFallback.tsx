import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { LoadingIndicator, StateMessage } from './StateMessage';

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown };
}

/** Stands in for data that is still loading or has failed to load. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingIndicator />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tint="danger"
      title={t('errors.loadTitle')}
      message={t('errors.loadMessage')}
      testID="load-failure"
    >
      <Button
        variant="secondary"
        isCompact
        label={t('common.retry')}
        onPress={query.refetch}
        testID="retry-load-button"
      />
    </StateMessage>
  );
}
