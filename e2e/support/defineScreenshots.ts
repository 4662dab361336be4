import type { Page } from '@playwright/test';

import type { DevSettings } from '../../dev/devSettings';
import type { ScenarioName } from '../../dev/mock-upstream/scenarios';
import { completeFirstLaunch, waitUntilIdle } from './appActions';
import { test } from './fixtures';
import { scaleText } from './scaleText';

export interface ScreenshotCase {
  name: string;
  path: string;
  /** Defaults to `fixed`. */
  scenario?: ScenarioName;
  devSettings?: Partial<DevSettings>;
  /** Stays on the first-launch screen. */
  isFirstLaunch?: boolean;
  /** Runs before the first page load. */
  beforeLaunch?: (page: Page) => Promise<unknown>;
  /** Runs once `path` has loaded. */
  interact?: (page: Page) => Promise<unknown>;
}

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, fontScale: 1 };
const SMALL_PHONE_WITH_LARGE_TEXT = { viewport: { width: 320, height: 693 }, fontScale: 2 };

const VARIANTS = [
  { name: 'light-en', colorScheme: 'light', locale: 'en-GB', ...STANDARD_PHONE },
  { name: 'light-es', colorScheme: 'light', locale: 'es-ES', ...STANDARD_PHONE },
  { name: 'dark-en', colorScheme: 'dark', locale: 'en-GB', ...STANDARD_PHONE },
  { name: 'dark-es', colorScheme: 'dark', locale: 'es-ES', ...STANDARD_PHONE },
  { name: 'large-en', colorScheme: 'dark', locale: 'en-GB', ...SMALL_PHONE_WITH_LARGE_TEXT },
  { name: 'large-es', colorScheme: 'light', locale: 'es-ES', ...SMALL_PHONE_WITH_LARGE_TEXT },
] as const;

const MAX_SCROLL_HEIGHT = 2400;

/** The app scrolls inside its own views, so Playwright's `fullPage` has no effect. */
async function expandViewportToContent(page: Page, { width, height }: { width: number; height: number }) {
  const overflowHeights = await page
    .locator('div')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    );
  await page.setViewportSize({
    width,
    height: Math.min(height + Math.max(0, ...overflowHeights), MAX_SCROLL_HEIGHT),
  });
}

async function openScreen(page: Page, { path, isFirstLaunch, beforeLaunch, interact }: ScreenshotCase) {
  await beforeLaunch?.(page);
  if (!isFirstLaunch) await completeFirstLaunch(page);
  await page.goto(path);
  await waitUntilIdle(page);
  if (interact) {
    await interact(page);
    await waitUntilIdle(page);
  }
}

/** Writes screenshots/{feature}/{case}.{variant}.png for every case and variant. */
export function defineScreenshots(feature: string, cases: ScreenshotCase[]) {
  test.use({ captureDirectory: process.env.CAPTURE_DIRECTORY, contextOptions: { reducedMotion: 'reduce' } });

  for (const screenshotCase of cases) {
    for (const { name: variantName, fontScale, ...contextOptions } of VARIANTS) {
      const name = `${feature}/${screenshotCase.name}.${variantName}`;

      test.describe(() => {
        const { scenario = 'fixed', devSettings = {} } = screenshotCase;
        test.use({ ...contextOptions, scenario, devSettings });

        test(name, async ({ page }) => {
          await openScreen(page, screenshotCase);
          if (fontScale !== 1) {
            await scaleText(page, fontScale);
            await expandViewportToContent(page, contextOptions.viewport);
            await waitUntilIdle(page);
          }
          await page.screenshot({ path: `screenshots/${name}.png` });
        });
      });
    }
  }
}
