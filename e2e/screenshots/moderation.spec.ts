import { expect, openApp, setOffline, test } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScreen } from '../support/screenshot';

const path = '/moderation';
const email = 'moderator@example.test';
const QUEUE_URL = `${API_URL}/moderation/reports*`;

test('moderation', async ({ page }) => {
  await openApp(page, { path, email });
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await captureScreen(page, 'moderation');

  await page.getByRole('radio', { name: 'Reviewed' }).click();
  await expect(page.getByText('Hidden by')).toBeVisible();
  await captureScreen(page, 'moderation-reviewed');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScreen(page, 'moderation-offline');
});

test('moderation empty', async ({ page }) => {
  await page.route(QUEUE_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await openApp(page, { path, email });
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'moderation-empty');
});

test('moderation error', async ({ page }) => {
  await page.route(QUEUE_URL, (route) => route.abort());
  await openApp(page, { path, email });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'moderation-error');
});

test('moderation without the role', async ({ page }) => {
  await openApp(page, { path, email: 'driver@example.test' });
  await expect(page.getByText('For moderators only')).toBeVisible();
  await captureScreen(page, 'moderation-forbidden');
});
