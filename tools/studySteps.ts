import { expect, type Locator, type Page } from '@playwright/test';

/** Covers loading the face model on a busy machine. */
const STEP_TIMEOUT_MS = 60_000;

/** Ignores the screens below the top one, which the stack navigator keeps mounted but hidden. */
export function getVisibleByTestId(page: Page, testId: string | RegExp): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Waits until the control is visible and enabled, and clicks it. */
export async function pressControl(page: Page, testId: string): Promise<void> {
  await getVisibleByTestId(page, testId).click({ timeout: STEP_TIMEOUT_MS });
}

/** Opens Home in a profile that has not run the app before, and dismisses the disclaimer. */
export async function launchApp(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await pressControl(page, 'dismiss-disclaimer-button');
}

/** From Home. Resolves once Setup has detected a face. */
export async function openSetup(page: Page): Promise<void> {
  await pressControl(page, 'start-study-button');
  await waitUntilEnabled(page, 'calibrate-button');
}

/** In Setup. Resolves once calibration has succeeded. */
export async function calibratePosture(page: Page): Promise<void> {
  await pressControl(page, 'calibrate-button');
  await waitUntilEnabled(page, 'begin-session-button');
}

/** In Setup, after calibration. Resolves once Session is shown. */
export async function beginSession(page: Page): Promise<void> {
  await pressControl(page, 'begin-session-button');
  await getVisibleByTestId(page, 'status-banner').waitFor({ timeout: STEP_TIMEOUT_MS });
}

/** From Home to a running session. */
export async function startSession(page: Page): Promise<void> {
  await openSetup(page);
  await calibratePosture(page);
  await beginSession(page);
}

/** In Session. Resolves once Summary is shown, when the totals and clips are stored. */
export async function finishSession(page: Page): Promise<void> {
  await pressControl(page, 'finish-session-button');
  await pressControl(page, 'confirm-dialog-button');
  await getVisibleByTestId(page, 'session-totals').waitFor({ timeout: STEP_TIMEOUT_MS });
}

async function waitUntilEnabled(page: Page, testId: string): Promise<void> {
  // The default polling backs off to 1 s, which is too coarse against a video that keeps playing.
  await expect
    .poll(() => getVisibleByTestId(page, testId).isEnabled(), {
      message: `"${testId}" is enabled`,
      intervals: [100],
      timeout: STEP_TIMEOUT_MS,
    })
    .toBe(true);
}
