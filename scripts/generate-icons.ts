// Writes assets/icon.svg and the PNGs that app.config.ts names, from src/theme/brandMark.ts.
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';
import { BRAND_MARK } from '../src/theme/brandMark';
import { ACCENT_COLORS, WHITE } from '../src/theme/colors';

const IMAGE_SIZE = 1024;

interface IconOptions {
  hasBackground: boolean;
  /** The mark's width as a fraction of the image's. 0 omits the mark. */
  markScale: number;
}

const APP_ICON: IconOptions = { hasBackground: true, markScale: 0.66 };

const ICONS: Record<string, IconOptions> = {
  icon: APP_ICON,
  // Launchers mask an adaptive icon to as little as a circle of 66/108 of its width.
  // Android uses only the alpha channel of a monochrome icon, so this image is that too.
  'adaptive-foreground': { hasBackground: false, markScale: 0.46 },
  'adaptive-background': { hasBackground: true, markScale: 0 },
  // Android masks the splash image to a circle.
  splash: { hasBackground: false, markScale: 0.7 },
};

function buildSvg({ hasBackground, markScale }: IconOptions): string {
  const { viewBoxSize: size, strokeWidth, paths } = BRAND_MARK;
  const [top, bottom] = ACCENT_COLORS.brand.light.gradient;
  const offset = ((size * (1 - markScale)) / 2).toFixed(1);
  const background = [
    `<linearGradient id="brand" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`,
    `<rect width="${size}" height="${size}" fill="url(#brand)"/>`,
  ];
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">`,
    ...(hasBackground ? background : []),
    `<path transform="translate(${offset} ${offset}) scale(${markScale})" d="${paths.join('')}" fill="none" stroke="${WHITE}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
    '</svg>\n',
  ].join('\n');
}

async function generateIcons(): Promise<void> {
  await writeFile('assets/icon.svg', buildSvg(APP_ICON));

  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, options] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin: 0">${buildSvg(options)}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
