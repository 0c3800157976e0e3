import { chromium, expect, type Page } from '@playwright/test';
import { once } from 'node:events';
import puppeteer, { type Browser } from 'puppeteer-core';

import { getChromiumPath, getFakeWebcamArguments } from '../../tools/chromium';
import { expectCleanAudit, startAudit, type ContextAudit } from './contextAudit';
import { productionTest } from './webcamFixtures';

/** The switches with which automation exempts hidden tabs from throttling. */
const UNTHROTTLING_SWITCHES = [
  '--disable-background-timer-throttling',
  '--disable-backgrounding-occluded-windows',
  '--disable-renderer-backgrounding',
];
/** Chromium's sandbox does not run as root. */
const SANDBOX_SWITCHES = process.getuid?.() === 0 ? ['--no-sandbox'] : [];

interface ChromiumProcess {
  puppeteerBrowser: Browser;
  /** Returns the first tab. While Playwright is connected, it keeps every tab visible. */
  connectPlaywright(): Promise<Page>;
  /** Sends SIGKILL to the browser and all of its child processes. */
  kill(): Promise<void>;
}

/**
 * Adds `launchChromium`, for a browser that behaves like a user's own: its tabs can be hidden and
 * throttled, and each launch of a test reopens the same profile on disk.
 */
export const processTest = productionTest.extend<{ launchChromium(): Promise<ChromiumProcess> }>({
  async launchChromium({ y4mPath, baseURL }, provide, testInfo) {
    const killFunctions: ChromiumProcess['kill'][] = [];
    const audits: ContextAudit[] = [];

    await provide(async () => {
      const killController = new AbortController();
      const puppeteerBrowser = await puppeteer.launch({
        executablePath: getChromiumPath(),
        args: [...getFakeWebcamArguments(y4mPath), ...SANDBOX_SWITCHES, '--accept-lang=en-US'],
        ignoreDefaultArgs: UNTHROTTLING_SWITCHES,
        userDataDir: testInfo.outputPath('profile'),
        signal: killController.signal,
      });
      const exited = once(puppeteerBrowser.process()!, 'exit');

      async function kill() {
        killController.abort();
        expect(await exited).toEqual([null, 'SIGKILL']);
      }
      killFunctions.push(kill);

      async function connectPlaywright() {
        const browser = await chromium.connectOverCDP(puppeteerBrowser.wsEndpoint());
        const context = browser.contexts()[0]!;
        audits.push(await startAudit(context));
        return context.pages()[0]!;
      }
      return { puppeteerBrowser, connectPlaywright, kill };
    });

    await Promise.all(killFunctions.map((kill) => kill()));
    for (const audit of audits) expectCleanAudit(audit, baseURL!);
  },
});
