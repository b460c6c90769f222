import { failRequests, stallRequests } from '../support/api';
import { expect, openApp, setOffline, test } from '../support/app';
import { waitForSheet } from '../support/locators';
import { captureScreen } from '../support/screenshot';

const path = '/favorites';
const email = 'driver@example.test';

test('favorites', async ({ page }) => {
  await openApp(page, { path, email });
  await expect(page.getByText(/^Park until/)).toHaveCount(3);
  await captureScreen(page, 'favorites');

  await page.getByRole('button', { name: 'Edit Show nights' }).click();
  await waitForSheet(page);
  await page.getByRole('textbox', { name: 'Label' }).fill('Overture Center matinee nights');
  await captureScreen(page, 'favorites-edit');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'favorites-offline');
});

test('favorites empty', async ({ page }) => {
  await openApp(page, { path, email: 'pat@example.test' });
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await captureScreen(page, 'favorites-empty');
});

test('favorites guest', async ({ page }) => {
  await openApp(page, { path });
  await expect(page.getByText('Keep your go-to spots')).toBeVisible();
  await captureScreen(page, 'favorites-guest');
});

test('favorites loading', async ({ page }) => {
  await stallRequests(page, path);
  await openApp(page, { path, email });
  await expect(page.getByRole('heading', { name: 'Favorites' })).toBeVisible();
  await captureScreen(page, 'favorites-loading');
});

test('favorites error', async ({ page }) => {
  await failRequests(page, path);
  await openApp(page, { path, email });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'favorites-error');
});
