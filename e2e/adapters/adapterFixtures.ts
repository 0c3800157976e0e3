import { getChromiumPath, getFakeWebcamArguments } from '../../tools/chromium';
import { getDevBundleUrl } from '../support/devServer';
import { test as auditedTest } from '../support/fixtures';

/** Gives `page` the real adapters as `window.adapters`, bundled by the dev server, and no app. */
export const adapterTest = auditedTest.extend({
  launchOptions: { executablePath: getChromiumPath(), args: getFakeWebcamArguments() },
  async page({ page, request }, provide) {
    const bundleUrl = await getDevBundleUrl(request);
    bundleUrl.pathname = '/e2e/adapters/adapterEntry.ts.bundle';
    bundleUrl.searchParams.set('lazy', 'false');
    await page.goto('/status');
    await page.addScriptTag({ url: bundleUrl.href });
    await provide(page);
  },
});
