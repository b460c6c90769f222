import { failRequests } from '../support/api';
import { expect, openApp, setOffline, test } from '../support/app';
import { waitForMapIdle } from '../support/map';
import { searchAddress, selectAddress } from '../support/places';
import { captureScreen } from '../support/screenshot';

test('saved places', async ({ page }) => {
  await openApp(page, { path: '/places', email: 'driver@example.test' });
  await waitForMapIdle(page);
  await captureScreen(page, 'places-saved');
});

test('adding a home', async ({ page }) => {
  await openApp(page, { path: '/places', email: 'new@example.test' });
  await expect(page.getByText('Where do you live?')).toBeVisible();
  await captureScreen(page, 'places-empty');

  await page.getByRole('button', { name: 'Add home' }).click();
  await expect(page.getByText('Drop a pin')).toBeVisible();
  await captureScreen(page, 'place-form-empty');

  await searchAddress(page, '210 m');
  await expect(page.getByText('210 W Mifflin St')).toBeVisible();
  await captureScreen(page, 'place-form-results');

  await searchAddress(page, '12 Zzyzx Rd');
  await expect(page.getByText('No matching address')).toBeVisible();
  await captureScreen(page, 'place-form-no-match');

  await selectAddress(page, '210 mlk', '210 Martin Luther King Jr Blvd');
  await waitForMapIdle(page);
  await captureScreen(page, 'place-form-confirm');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save as Home' }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await expect(page.getByText('Home saved')).toBeHidden();
  await captureScreen(page, 'places-offline');
});

test('guest', async ({ page }) => {
  await openApp(page, { path: '/places' });
  await expect(page.getByText('Save your home and work')).toBeVisible();
  await captureScreen(page, 'places-guest');
});

test('error', async ({ page }) => {
  await failRequests(page, '/places');
  await openApp(page, { path: '/places', email: 'driver@example.test' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'places-error');
});
