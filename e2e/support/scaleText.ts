import type { Page } from '@playwright/test';

/** The `maxFontSizeMultiplier` of text with this test id. react-native-web drops the prop itself. */
const CAPPED_TEXT = { selector: '[data-testid="capped-text"]', maxScale: 1.3 };

/** Emulates the system font scale, which react-native-web does not have. Icons and SVG text keep their size. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate(
    ([scale, cappedText]) => {
      // Nested text inherits its size, so every element is measured before any is changed.
      const measurements = [
        ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
      ]
        .filter((element) => !/material/i.test(getComputedStyle(element).fontFamily))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });

      for (const { element, fontSize, lineHeight } of measurements) {
        const factor = element.closest(cappedText.selector) ? Math.min(scale, cappedText.maxScale) : scale;
        element.style.fontSize = `${fontSize * factor}px`;
        if (!Number.isNaN(lineHeight)) element.style.lineHeight = `${lineHeight * factor}px`;
      }
    },
    [fontScale, CAPPED_TEXT] as const,
  );
}
