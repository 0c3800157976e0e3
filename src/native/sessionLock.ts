import type { SessionLock } from '../ports/storage';

/** A phone runs one instance of the app, so the lock needs no scope beyond the process. */
export function createSessionLock(): SessionLock {
  let owner: symbol | null = null;

  return {
    async tryAcquire() {
      if (owner) return null;
      const token = Symbol('session lock');
      owner = token;
      return async () => {
        if (owner === token) owner = null;
      };
    },
  };
}
