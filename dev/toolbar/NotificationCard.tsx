import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { devStore, getNotificationElapsedMs } from '../devStore';

const CHRONOMETER_INTERVAL_MS = 500;

function readChronometer() {
  const { notification } = devStore.getState();
  const elapsedMs = notification ? getNotificationElapsedMs(notification) : 0;
  return new Date(elapsedMs).toLocaleTimeString('en-GB', { timeZone: 'UTC' });
}

function Chronometer() {
  const [time, setTime] = useState(readChronometer);
  useEffect(() => {
    const timer = setInterval(() => setTime(readChronometer()), CHRONOMETER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return <time data-testid="dev-notification-time">{time}</time>;
}

export function NotificationCard({ onPause }: { onPause(): void }) {
  const notification = useStore(devStore, (state) => state.notification);
  return (
    <div className="dev-card" data-testid="dev-notification">
      {notification ? (
        <span>
          <b>{notification.title}</b> · <Chronometer />
          <br />
          {notification.body}
        </span>
      ) : (
        'None'
      )}
      {notification?.isRunning && (
        <button data-testid="dev-notification-pause" onClick={onPause}>
          {notification.pauseLabel}
        </button>
      )}
    </div>
  );
}
