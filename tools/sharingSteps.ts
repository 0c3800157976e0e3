import type { Page } from '@playwright/test';

/** Makes Share download the clip until the next page load, on a device that has no lock yet. */
export async function prepareSharing(page: Page) {
  // Chromium has a share sheet on macOS and Windows, which a script cannot operate.
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'canShare'));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');

  return {
    /** Returns a function that sets whether verification passes. */
    async addAuthenticator() {
      const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
        options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true },
      });
      return (isUserVerified: boolean) =>
        devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
    },
  };
}
