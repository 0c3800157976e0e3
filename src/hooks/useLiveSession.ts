import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';
import type { LiveSession } from '../stores/sessionStore';

/** Subscribes to one field, so that the timer's tick renders only the readers of `totals`. */
export function useLiveSession<Key extends keyof LiveSession>(
  key: Key,
): LiveSession[Key] | undefined {
  return useStore(useServices().session.store, ({ session }) => session?.[key]);
}
