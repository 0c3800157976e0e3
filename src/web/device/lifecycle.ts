import type { AppLifecycle } from '../../ports/device';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const reportVisibility = () => listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', reportVisibility);
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },
};
