import { expect } from '@playwright/test';

import { completeFirstLaunch } from './support/appActions';
import { test } from './support/fixtures';

test.use({ devSettings: { isTagVisible: true } });

test('denying location in the dev panel shows the manual choice', async ({ page }) => {
  // The export addresses the mock's default port, which this test does not own.
  await page.route('**/control/scenario', (route) => route.abort());
  await completeFirstLaunch(page);
  await page.getByRole('button', { name: 'Sample data' }).click();
  await page.getByRole('radio', { name: 'Denied', exact: true }).click();

  await expect(page.getByText('Choose a stop').first()).toBeVisible();
});
