import { expect, type Page } from '@playwright/test';

import { DEV_ADMIN_TOKEN } from '../dev/serverEnvironment';
import { completeFirstLaunch } from './support/appActions';
import { test } from './support/fixtures';

const MESSAGE = 'The tram is <b>early</b> & full 🚋';
const REPLY = 'Thank you, we are looking into it.';

test.use({ devSettings: { isTagVisible: true } });

async function setConnectivity(page: Page, optionName: 'Online' | 'Offline') {
  await page.getByRole('button', { name: 'Sample data' }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
}

async function openFeedback(page: Page) {
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: /^Feedback/ }).click();
}

async function sendMessage(page: Page) {
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function openInbox(page: Page, apiUrl: string) {
  const inbox = await page.context().newPage();
  await inbox.goto(`${apiUrl}/admin`);
  await inbox.getByLabel('Admin token').fill(DEV_ADMIN_TOKEN);
  await inbox.getByRole('button', { name: 'Sign in' }).click();
  return inbox;
}

test.beforeEach(async ({ page }) => {
  // The export addresses the mock's default port, which this test does not own.
  await page.route('**/control/scenario', (route) => route.abort());
  await completeFirstLaunch(page);
  await expect(page.getByRole('heading', { name: /^Plaza España/ })).toBeVisible();
  await openFeedback(page);
});

test('a message written offline reaches the staff inbox, and the reply reaches the app', async ({
  page,
  backend,
}) => {
  await setConnectivity(page, 'Offline');
  await page.getByRole('checkbox', { name: 'Attach Plaza España' }).click();
  await sendMessage(page);
  await expect(page.getByText('Will be sent when you are back online')).toBeVisible();
  await setConnectivity(page, 'Online');
  await expect(page.getByText(/^Sent \d\d:\d\d/)).toBeVisible();

  const inbox = await openInbox(page, backend.apiUrl);
  await inbox.getByRole('link', { name: MESSAGE }).click();
  await expect(inbox.getByText('Plaza España')).toBeVisible();
  await inbox.getByLabel('Reply').fill(REPLY);
  await inbox.getByRole('button', { name: 'Send reply' }).click();
  await expect(inbox.getByRole('heading', { name: 'Cierzo team' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Settings, 1 unread reply' })).toBeVisible();
  await openFeedback(page);
  await expect(page.getByText(REPLY)).toBeVisible();
});

test('deleting my data removes the thread from the staff inbox', async ({ page, backend }) => {
  await sendMessage(page);
  await expect(page.getByText(/^Sent \d\d:\d\d/)).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await deletion;

  const inbox = await openInbox(page, backend.apiUrl);
  await expect(inbox.getByText('No messages yet')).toBeVisible();
});
