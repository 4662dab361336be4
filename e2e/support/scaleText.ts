import type { Page } from '@playwright/test';

/**
 * react-native-web drops `maxFontSizeMultiplier`, so the app marks capped text with a test id. A suffix, as in
 * `capped-text:1.15`, gives the cap.
 */
const CAPPED_TEXT = { selector: '[data-testid^="capped-text"]', defaultMaxScale: 1.3 };

/** Emulates the system font scale, which react-native-web does not have. Icons and SVG text keep their size. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate(
    ([scale, cappedText]) => {
      // Nested text inherits its size, so every element is measured before any is changed.
      const measurements = [
        ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
      ]
        .filter((element) => !/material/i.test(getComputedStyle(element).fontFamily))
        // The app turns scaling off for the tab labels.
        .filter((element) => !element.closest('[role="tablist"]'))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });

      for (const { element, fontSize, lineHeight } of measurements) {
        const testId = element.closest(cappedText.selector)?.getAttribute('data-testid');
        const maxScale = testId ? Number(testId.split(':')[1] ?? cappedText.defaultMaxScale) : Infinity;
        const factor = Math.min(scale, maxScale);
        element.style.fontSize = `${fontSize * factor}px`;
        if (!Number.isNaN(lineHeight)) element.style.lineHeight = `${lineHeight * factor}px`;
      }
    },
    [fontScale, CAPPED_TEXT] as const,
  );
}
