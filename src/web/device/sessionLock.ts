import type { SessionLock } from '../../ports/storage';

const LOCK_NAME = 'hotalumi-session';

function confirmUnload(event: BeforeUnloadEvent) {
  event.preventDefault();
}

/**
 * The browser releases a Web Lock when its tab closes or crashes. Unloading the page also ends the
 * work that the lock protects, so the browser asks for confirmation while the lock is held.
 */
export const sessionLock: SessionLock = {
  tryAcquire: () =>
    new Promise((resolve, reject) => {
      const released = navigator.locks.request(LOCK_NAME, { ifAvailable: true }, async (lock) => {
        if (!lock) return resolve(null);

        window.addEventListener('beforeunload', confirmUnload);
        await new Promise<void>((releaseLock) =>
          resolve(async () => {
            releaseLock();
            await released;
          }),
        );
        window.removeEventListener('beforeunload', confirmUnload);
      });
      released.catch(reject);
    }),
};
