import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '../../src/design/theme';
import { openClip } from '../../tools/clipSteps';
import {
  beginSession,
  calibratePosture,
  getVisibleByTestId,
  openSetup,
  pressControl,
} from '../../tools/studySteps';
import { hideToolbar, pressToolbarControl } from '../support/devToolbarSteps';
import { expect, test } from '../support/fixtures';

/** The row around a native switch is its touch target. */
const TARGET_SELECTOR =
  'button, [role=radio], div[role=switch], [data-testid=prevent-screen-off-row]';

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.innerText),
      MIN_TOUCH_TARGET,
    );
}

function listOverflowingTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(
          (element) =>
            element.getBoundingClientRect().left + element.scrollWidth >
            element.parentElement!.getBoundingClientRect().right + 1,
        )
        .map((element) => element.innerText),
    );
}

/** Waits for `testId`, then checks the whole page. */
async function expectAccessible(page: Page, testId: string): Promise<void> {
  await getVisibleByTestId(page, testId).waitFor();
  // Text that is still fading in has less than its final contrast.
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.cancel()));
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // The page has no frames, and the default mode opens another page for every scan.
    .setLegacyMode()
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, `axe violations with ${testId}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small targets with ${testId}`).toEqual([]);
  expect.soft(await listOverflowingTexts(page), `overflowing text with ${testId}`).toEqual([]);
}

// French has the longest labels.
for (const options of [
  { colorScheme: 'light', locale: 'en' },
  { colorScheme: 'dark', locale: 'fr' },
] as const) {
  test.describe(`${options.colorScheme} theme, language ${options.locale}`, () => {
    test.use({
      ...options,
      viewport: { width: 360, height: 640 },
    });

    test('every screen and dialog passes axe, has 44 pt targets and fits its text', async ({
      page,
    }) => {
      async function expectAccessibleAfter(controlTestId: string, contentTestId: string) {
        await pressControl(page, controlTestId);
        await expectAccessible(page, contentTestId);
      }

      await page.goto('/');
      await hideToolbar(page);
      await expectAccessible(page, 'today-focused');
      await expect(page.locator('html')).toHaveAttribute('lang', options.locale);

      await openSetup(page);
      await expectAccessible(page, 'face-outline');
      await calibratePosture(page);
      await beginSession(page);
      await pressToolbarControl(page, 'dev-scene-eyes_closed');
      await expectAccessible(page, 'status-banner');
      await expectAccessible(page, 'recording-indicator');
      await pressToolbarControl(page, 'dev-scene-camera_lost');
      await expectAccessible(page, 'camera-failure');
      await expectAccessibleAfter('finish-session-button', 'dialog');

      await expectAccessibleAfter('confirm-dialog-button', 'session-totals');
      await openClip(page, 0);
      await expectAccessible(page, 'clip-video');
      await expectAccessibleAfter('delete-clip-button', 'dialog');
      await pressControl(page, 'confirm-dialog-button');
      await pressControl(page, 'done-button');

      await expectAccessibleAfter('open-history-button', 'history-list');
      await expectAccessibleAfter('session-row', 'session-totals');
      await pressControl(page, 'back-button');
      await pressControl(page, 'back-button');

      await expectAccessibleAfter('open-settings-button', 'storage-used');
      await expectAccessibleAfter('sound-mode-row', 'dialog');
      await expectAccessibleAfter('option-silent', 'sound-mode-notice');
    });
  });
}
