import { expect } from '@playwright/test';

import { completeFirstLaunch } from './support/appActions';
import { test } from './support/fixtures';

test('a rider searches a pole, opens its board, stars a line and finds it after a reload', async ({
  page,
}) => {
  await completeFirstLaunch(page);
  await page.goto('/bus');

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('aljaferia madrid');
  await page
    .getByRole('button', { name: /^Av\. de Madrid \/ Aljafería, Pole/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: /^Av\. de Madrid \/ Aljafería/ })).toBeVisible();

  await page.getByRole('button', { name: 'Full board' }).click();
  await expect(page.getByText('Updated just now · times are estimates')).toBeVisible();
  await page.getByRole('button', { name: /^Bus 33 to .* minutes/ }).click();

  await page.getByRole('button', { name: 'All lines' }).click();
  await page.getByRole('button', { name: 'Star Line 33', exact: true }).click();
  await page.reload();

  // Once under "My lines" and once under "Day".
  await expect(page.getByRole('button', { name: 'Unstar Line 33' })).toHaveCount(2);
});

test.describe('with the bus feed down', () => {
  test.use({ scenario: 'busOutage' });

  test('the board still lists the lines with their timetable', async ({ page }) => {
    await completeFirstLaunch(page);
    // The nearest pole differs between day and night.
    await page.goto('/bus/142');
    await page.getByRole('button', { name: 'Full board' }).click();

    await expect(page.getByRole('button', { name: /^Bus 22 to .*(until|Resumes)/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});
