import type { Page } from '@playwright/test';

/** Presses a toolbar button, also while the toolbar is collapsed, hidden or behind a dialog. */
export async function pressToolbarControl(page: Page, testId: string): Promise<void> {
  await page.getByTestId(testId).dispatchEvent('click');
}

/** Resolves once the app has reloaded at Home with the sessions of dev/sampleSessions.ts. */
export async function loadSampleHistory(page: Page): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    pressToolbarControl(page, 'dev-load-sample-history'),
  ]);
}

/** Gives the app the whole viewport until the next page load. */
export async function hideToolbar(page: Page): Promise<void> {
  await page.addStyleTag({ content: '.dev-toolbar { display: none }' });
}
