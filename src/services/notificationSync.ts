import type { FocusStatus, Language } from '../domain/records';
import type { SessionNotification, SessionNotifier } from '../ports/device';
import { isCameraFailure } from '../stores/cameraStore';
import type { LiveSession } from '../stores/sessionStore';
import type { AppServices } from './appServices';
import { createErrorLogger } from './errorLogger';

export type NotificationStatus = FocusStatus | 'paused' | 'finished' | 'camera_unavailable';

export type GetNotificationText = (
  language: Language,
  status: NotificationStatus,
  elapsedMs: number,
) => Omit<SessionNotification, 'elapsedMs' | 'isRunning'>;

/** Shows the ongoing notification from Begin until the finished session has been saved. */
export function syncNotification(
  notifier: SessionNotifier,
  { session: controller, camera, settings }: Pick<AppServices, 'session' | 'camera' | 'settings'>,
  getNotificationText: GetNotificationText,
): void {
  const logError = createErrorLogger('sessionNotifier');
  /** Identifies the content on display; null forces the next update. */
  let contentKey: string | null = null;

  function getStatus(session: LiveSession): NotificationStatus {
    if (session.phase !== 'running') return session.phase;
    return isCameraFailure(camera.store.getState().status) ? 'camera_unavailable' : session.status;
  }

  function updateNotification(): void {
    const { session } = controller.store.getState();
    if (!session) return;
    const { language } = settings.store.getState();
    const status = getStatus(session);
    const nextContentKey = `${language}/${status}`;
    if (contentKey === nextContentKey) return;
    contentKey = nextContentKey;

    const elapsedMs = session.totals.totalMs;
    const text = getNotificationText(language, status, elapsedMs);
    notifier.show({ ...text, elapsedMs, isRunning: session.phase === 'running' }).catch((error) => {
      contentKey = null;
      logError(error);
    });
  }

  /** A notification that was posted before the permission was granted is not displayed. */
  async function requestPermission(): Promise<void> {
    await notifier.requestPermission();
    contentKey = null;
    updateNotification();
  }

  controller.store.subscribe(({ session }, previous) => {
    updateNotification();
    if (session && !previous.session) requestPermission().catch(logError);
    if (!session && previous.session) {
      contentKey = null;
      notifier.dismiss().catch(logError);
    }
  });
  camera.store.subscribe(updateNotification);
  settings.store.subscribe(updateNotification);
  notifier.subscribeToPause(controller.pauseSession);
}
