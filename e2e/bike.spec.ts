import { expect } from '@playwright/test';

import { completeFirstLaunch } from './support/appActions';
import { test } from './support/fixtures';

test.describe('the nearest station is empty', () => {
  test.use({ scenario: 'emptyStation' });

  test('a rider opens the nearest station with bikes', async ({ page }) => {
    await completeFirstLaunch(page);
    await page.goto('/bike');
    await expect(page.getByLabel(/^0 bikes, 19 free docks/)).toBeVisible();

    await page.getByRole('button', { name: /^17 bikes at .*Sitios\. Nearest with bikes/ }).click();

    await expect(page.getByRole('heading', { name: /Sitios/ })).toBeVisible();
    await expect(page.getByLabel(/^17 bikes, 2 free docks/)).toBeVisible();
  });
});

test('a rider zooms and drags the station map, then opens a station from its marker', async ({ page }) => {
  await completeFirstLaunch(page);
  await page.goto('/bike/map');
  const marker = page.getByRole('button', { name: /Pilar, \d+ bikes$/ });
  const cluster = page.getByRole('button', { name: /stations, \d+ bikes\. Zoom in$/ }).first();
  await expect(marker).toBeVisible();

  await page.mouse.move(60, 600);
  await page.mouse.wheel(0, 900);
  await expect(cluster).toBeVisible();
  await page.getByRole('button', { name: 'Centre on my location' }).click();
  await expect(cluster).toBeHidden();

  const getMarkerTop = async () => (await marker.boundingBox())?.y ?? NaN;
  const initialTop = await getMarkerTop();
  await page.mouse.move(60, 500);
  await page.mouse.down();
  await page.mouse.move(60, 650, { steps: 10 });
  await page.mouse.up();
  await expect.poll(getMarkerTop).toBeGreaterThan(initialTop + 100);

  await marker.click();
  await page.getByRole('button', { name: /Pilar, \d+ bikes, \d+ free docks/ }).click();
  await expect(page.getByRole('heading', { name: /Pilar/ })).toBeVisible();
});
