import { DeviceEventEmitter, type TaskProvider } from 'react-native';
import type { AndroidChannel, Notification } from 'react-native-notify-kit';

import type { System } from './system';

const SERVICE_TASK_KEY = 'app.notifee.foreground-service-headless-task';
const EVENT_KEY = 'app.notifee.notification-event';
const ACTION_PRESS_EVENT_TYPE = 2;
/** The library delays the first headless task of a process by this long. */
const RUNNER_DELAY_MS = 500;

/** Filled once, when the library is imported. */
export const headlessTasks = new Map<string, TaskProvider>();

/** The native module of react-native-notify-kit. The library's validation runs on top of it. */
export class NotifierDouble {
  permission: 'not-determined' | 'granted' | 'refused' = 'granted';
  permissionAnswer: 'granted' | 'refused' = 'granted';
  displayDurationMs = 30;
  isStartRefused = false;
  serviceStartCount = 0;
  pendingRunnerCount = 0;
  channel: AndroidChannel | null = null;
  visibleNotification: Notification | null = null;
  readonly displayTimesMs: number[] = [];

  constructor(private readonly system: System) {}

  addListener() {}

  removeListeners() {}

  getConstants() {
    return { ANDROID_API_LEVEL: 35 };
  }

  async getNotificationSettings() {
    return { authorizationStatus: this.permission === 'granted' ? 1 : 0 };
  }

  async requestPermission() {
    await this.system.showDialog(this.permission === 'not-determined' ? 2_000 : 0, () => {
      if (this.permission === 'not-determined') this.permission = this.permissionAnswer;
    });
    return this.getNotificationSettings();
  }

  async createChannel(channel: AndroidChannel) {
    await this.system.waitForDuration(10);
    this.channel = channel;
  }

  async displayNotification(notification: Notification) {
    const { system } = this;
    const canStart = system.appState === 'active' && system.cameraPermission === 'authorized';
    // The notification is built on a thread pool, so a later stop can overtake it.
    await system.waitForDuration(this.displayDurationMs);
    if (notification.android?.channelId !== this.channel?.id) {
      system.crashes.push('Bad notification for startForeground: unknown channel.');
    }
    if (notification.android?.asForegroundService && !system.isForegroundServiceRunning) {
      if (this.isStartRefused) throw new Error('ForegroundServiceStartNotAllowedException');
      if (!canStart) system.crashes.push('SecurityException: starting a camera service.');
      void this.runService(notification);
    }
    this.displayTimesMs.push(system.nowMs);
    if (this.permission === 'granted') this.visibleNotification = notification;
  }

  async stopForegroundService() {
    if (!this.system.isForegroundServiceRunning) {
      this.system.crashes.push('The stop intent started the service.');
    }
    this.leaveForeground();
  }

  async pressAction(title: string) {
    const action = this.visibleNotification?.android?.actions?.find(
      (candidate) => candidate.title === title,
    );
    if (!action) throw new Error(`The notification has no action with title "${title}".`);
    const event = { type: ACTION_PRESS_EVENT_TYPE, detail: { pressAction: action.pressAction } };
    if (this.system.appState === 'active') DeviceEventEmitter.emit(EVENT_KEY, event);
    else await headlessTasks.get(EVENT_KEY)!()(event);
  }

  private async runService(notification: Notification) {
    this.serviceStartCount += 1;
    this.pendingRunnerCount += 1;
    this.system.isForegroundServiceRunning = true;
    await this.system.waitForDuration(RUNNER_DELAY_MS);
    await headlessTasks.get(SERVICE_TASK_KEY)!()({ notification });
    this.pendingRunnerCount -= 1;
    this.leaveForeground();
  }

  private leaveForeground() {
    if (this.system.isForegroundServiceRunning) this.system.events.emit('serviceStopped');
    this.system.isForegroundServiceRunning = false;
    this.visibleNotification = null;
  }
}
