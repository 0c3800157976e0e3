import { test as baseTest } from '@playwright/test';

import { expectCleanAudit, startAudit, type ContextAudit } from './contextAudit';

export { expect } from '@playwright/test';

/** Fails every test on a request to another host, a microphone, a sound or a console problem. */
export const test = baseTest.extend<{ audit: ContextAudit }>({
  audit: [
    async ({ context, baseURL }, provide) => {
      const audit = await startAudit(context);
      await provide(audit);
      expectCleanAudit(audit, baseURL!);
    },
    { auto: true },
  ],
});
