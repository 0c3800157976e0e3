import { chromium, type BrowserContext } from '@playwright/test';
import { once } from 'node:events';
import puppeteer from 'puppeteer-core';

import { expectCleanAudit, startAudit, type ContextAudit } from './contextAudit';
import { productionTest } from './webcamFixtures';

/** The switches with which automation exempts hidden tabs from throttling. */
const UNTHROTTLING_SWITCHES = [
  '--disable-background-timer-throttling',
  '--disable-backgrounding-occluded-windows',
  '--disable-renderer-backgrounding',
];

interface ChromiumProcess {
  context: BrowserContext;
  audit: ContextAudit;
  /** Sends SIGKILL to the browser and all of its child processes. */
  kill(): Promise<void>;
}

/**
 * Adds `launchChromium`, for a browser that behaves like a user's own: its tabs can be hidden and
 * throttled, and each launch of a test reopens the same profile on disk.
 */
export const processTest = productionTest.extend<{ launchChromium(): Promise<ChromiumProcess> }>({
  async launchChromium({ launchOptions, baseURL }, provide, testInfo) {
    const launchedProcesses: ChromiumProcess[] = [];

    await provide(async () => {
      const launcher = await puppeteer.launch({
        executablePath: launchOptions.executablePath,
        args: [
          ...launchOptions.args!,
          '--accept-lang=en-US',
          ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
        ],
        ignoreDefaultArgs: UNTHROTTLING_SWITCHES,
        userDataDir: testInfo.outputPath('profile'),
      });
      const browserProcess = launcher.process()!;
      const exited = once(browserProcess, 'exit');
      await launcher.disconnect();

      // Playwright's defaults include focus emulation, which keeps every tab visible.
      const browser = await chromium.connectOverCDP(launcher.wsEndpoint(), { noDefaults: true });
      const context = browser.contexts()[0]!;
      await context.grantPermissions(['camera', 'screen-wake-lock']);

      async function kill() {
        const isRunning = browserProcess.exitCode === null && browserProcess.signalCode === null;
        // Puppeteer makes the browser the leader of its own process group.
        if (isRunning) process.kill(-browserProcess.pid!, 'SIGKILL');
        await exited;
      }
      const launchedProcess = { context, audit: await startAudit(context), kill };
      launchedProcesses.push(launchedProcess);
      return launchedProcess;
    });

    await Promise.all(launchedProcesses.map(({ kill }) => kill()));
    for (const { audit } of launchedProcesses) expectCleanAudit(audit, baseURL!);
  },
});
