import { useTranslation } from 'react-i18next';

import { isSessionActive, type Session } from '../../domain/records';
import { useLiveSession } from '../../hooks/useLiveSession';
import { Badge } from '../ui';

/** Marks a session that has not finished normally. */
export function SessionBadge({ session }: { session: Session }) {
  const { t } = useTranslation();
  if (useLiveSession('id') === session.id) {
    return (
      <Badge icon="time" tint="accent" label={t('history.inProgress')} testID="in-progress-badge" />
    );
  }
  if (isSessionActive(session)) {
    return (
      <Badge
        icon="browsers"
        tint="accent"
        label={t('history.inOtherTab')}
        testID="other-tab-badge"
      />
    );
  }
  if (session.status === 'interrupted') {
    return (
      <Badge
        icon="flash-off"
        tint="warning"
        label={t('history.interrupted')}
        testID="interrupted-badge"
      />
    );
  }
  return null;
}
