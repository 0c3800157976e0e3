import { memoize } from 'es-toolkit/function';

import type { Language } from '../domain/records';
import type { NotificationStatus } from '../services/notificationSync';
import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

const getI18n = memoize(createI18n);

/** While the session runs, the notification's own chronometer shows the elapsed time. */
export function getNotificationText(
  language: Language,
  status: NotificationStatus,
  elapsedMs: number,
) {
  const { t } = getI18n(language);
  const duration = createFormatter(t, language).formatDuration(elapsedMs);
  return {
    channelName: t('notification.channelName'),
    title: t(`status.${status}`),
    body:
      status === 'paused' || status === 'finished'
        ? t('notification.stoppedBody', { duration })
        : t('notification.runningBody'),
    pauseLabel: t('session.pause'),
  };
}
