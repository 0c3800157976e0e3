import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import notifee, { AuthorizationStatus, type Event } from 'react-native-notify-kit';

import { HotalumiDevice } from '../../../modules/hotalumi-device';
import type { SessionNotification, SessionNotifier } from '../../ports/device';
import { lifecycle } from '../lifecycle';
import { createForegroundService } from './foregroundService';
import { buildChannel, buildNotification, isPauseEvent } from './notificationContent';

/** Android drops rapid updates, and a dropped last one would leave an outdated status. */
const MIN_UPDATE_INTERVAL_MS = 1_000;

interface NotificationUpdate {
  content: SessionNotification;
  /** On the monotonic clock. */
  receivedAtMs: number;
}

async function requestMissingPermission() {
  // Even a request that shows no dialog pauses the Activity, which reconfigures the camera.
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) await notifee.requestPermission();
}

export function createSessionNotifier(): SessionNotifier {
  const service = createForegroundService();
  const runExclusive = pLimit(1);
  const pauseListeners = new Set<() => void>();
  let latestUpdate: NotificationUpdate | null = null;
  let displayedUpdate: NotificationUpdate | null = null;
  let channelName: string | null = null;
  let isThrottled = false;

  async function displayLatest() {
    if (latestUpdate && latestUpdate.content.channelName !== channelName) {
      const name = latestUpdate.content.channelName;
      await notifee.createChannel(buildChannel(name));
      channelName = name;
    }

    // Checked after the last await: an update that follows `dismiss` would restart the service.
    const update = latestUpdate;
    if (!update || update === displayedUpdate || isThrottled || !service.canDisplay()) return;
    const ageMs = HotalumiDevice.getMonotonicMs() - update.receivedAtMs;
    await service.display(buildNotification(update.content, ageMs));
    displayedUpdate = update;

    isThrottled = true;
    void HotalumiDevice.waitForDuration(MIN_UPDATE_INTERVAL_MS).finally(() => {
      isThrottled = false;
      displayDeferredUpdate();
    });
  }

  /** After a failure, the next `show` or return to the app retries. */
  function displayDeferredUpdate() {
    runExclusive(displayLatest).catch(noop);
  }

  async function handleEvent(event: Event) {
    if (isPauseEvent(event)) pauseListeners.forEach((listener) => listener());
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  lifecycle.subscribe((event) => {
    if (event !== 'active') return;
    // A notification posted before the permission was granted appears only when posted again.
    displayedUpdate = null;
    displayDeferredUpdate();
  });

  return {
    async requestPermission() {
      // The dialog takes the app out of the foreground, so a queued service start goes first.
      await runExclusive(noop);
      await requestMissingPermission().catch(noop);
    },
    show(content) {
      latestUpdate = { content, receivedAtMs: HotalumiDevice.getMonotonicMs() };
      return runExclusive(displayLatest);
    },
    dismiss() {
      latestUpdate = null;
      return runExclusive(service.stop);
    },
    subscribeToPause(listener) {
      pauseListeners.add(listener);
      return () => void pauseListeners.delete(listener);
    },
  };
}
