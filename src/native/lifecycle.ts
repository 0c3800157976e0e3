import { AppState } from 'react-native';

import { HotalumiDevice } from '../../modules/hotalumi-device';
import type { AppLifecycle } from '../ports/device';

/**
 * On Android this includes a system dialog over the app. The `inactive` state of iOS (a dialog,
 * Control Center) does not count: the camera keeps running there.
 */
export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') listener(state);
      }),
      HotalumiDevice.addListener('onActivityDestroy', () => listener('destroyed')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
