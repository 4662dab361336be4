import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a rider 200 m from Plaza España reads the verdict for the next tram', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('Plaza España').first()).toBeVisible();
  await expect(page.getByText('You make it walking').first()).toBeVisible();
});
