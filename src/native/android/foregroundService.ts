import { AppState } from 'react-native';
import notifee, { type Notification } from 'react-native-notify-kit';

import { hasCameraPermission } from '../camera/permission';

/** The camera foreground service. The caller awaits each call before making the next. */
export interface ForegroundService {
  /** Android 14 crashes an app that starts the service in the background or without permission. */
  canDisplay(): boolean;
  /** Starts the service or updates its notification. */
  display(notification: Notification): Promise<void>;
  stop(): Promise<void>;
}

export function createForegroundService(): ForegroundService {
  let runnerTask = Promise.resolve();
  /** Set while the service runs. */
  let finishRunnerTask: (() => void) | null = null;

  // The service stays in the foreground while the task is pending. The library can call the runner
  // after a quick `stop`, so the task is created at the start and not here.
  notifee.registerForegroundService(() => runnerTask);

  function markStopped() {
    finishRunnerTask?.();
    finishRunnerTask = null;
  }

  async function start(notification: Notification) {
    runnerTask = new Promise((resolve) => (finishRunnerTask = resolve));
    try {
      await notifee.displayNotification(notification);
    } catch (error) {
      markStopped();
      throw error;
    }
  }

  return {
    canDisplay: () =>
      finishRunnerTask !== null || (AppState.currentState === 'active' && hasCameraPermission()),

    async display(notification) {
      await (finishRunnerTask ? notifee.displayNotification(notification) : start(notification));
    },

    async stop() {
      // The library stops a service that is not running by starting it first.
      if (!finishRunnerTask) return;
      await notifee.stopForegroundService().finally(markStopped);
    },
  };
}
