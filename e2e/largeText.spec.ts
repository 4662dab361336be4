import { expect, type Locator } from '@playwright/test';

import { completeFirstLaunch } from './support/appActions';
import { test } from './support/fixtures';
import { scaleText } from './support/scaleText';

const VIEWPORT = { width: 320, height: 693 };

test.use({ viewport: VIEWPORT });

/** The texts in `card` that overflow its width, and the figures and clock times that break across lines. */
function findBrokenTexts(card: Locator) {
  return card.evaluate((cardElement) => {
    const bounds = cardElement.getBoundingClientRect();
    return [...cardElement.querySelectorAll('[dir="auto"]')].flatMap((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right } = range.getBoundingClientRect();
      const isClipped = left < bounds.left || right > bounds.right;
      const isSplitFigure = /^[\d:]+$/.test(element.textContent) && range.getClientRects().length > 1;
      return isClipped || isSplitFigure ? [element.textContent] : [];
    });
  });
}

for (const fontScale of [2, 3]) {
  for (const [screenName, path, cardLabel] of [
    ['the tram card', '/tram/2501', /^Tram to Avenida de la Academia .*Arrives at/],
    ['a row of the pole board', '/bus/board/142', /^Bus 38 to .* minutes/],
  ] as const) {
    test(`at 320 pt and font scale ${fontScale}, ${screenName} keeps its figures whole`, async ({ page }) => {
      await completeFirstLaunch(page);
      await page.goto(path);
      const card = page.getByLabel(cardLabel);
      await expect(card).toBeVisible();

      await scaleText(page, fontScale);

      expect(await findBrokenTexts(card)).toEqual([]);
    });
  }
}
