import { expect, openApp, setOffline, setTime, test } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScreen } from '../support/screenshot';

const CHARGERS_URL = `${API_URL}/chargers`;

test('list', async ({ page }) => {
  await openApp(page, { path: '/chargers' });
  await expect(page.getByText('6 stations')).toBeVisible();
  await captureScreen(page, 'chargers');

  await setOffline(page, true);
  await setTime('2027-01-20T21:00:00Z', page);
  await expect(page.getByText('Official data may be outdated').last()).toBeVisible();
  await captureScreen(page, 'chargers-offline');
});

for (const [chargerId, name, text] of [
  ['3', 'fast', '150 kW'],
  ['4', 'restricted', 'Restricted access'],
  ['0', 'removed', 'This charger is no longer listed'],
] as const) {
  test(`detail ${name}`, async ({ page }) => {
    await openApp(page, { path: `/chargers/${chargerId}` });
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `charger-detail-${name}`);
  });
}

test('empty', async ({ page }) => {
  await page.route(CHARGERS_URL, (route) =>
    route.fulfill({ json: { items: [], checkedAt: null } }),
  );
  await openApp(page, { path: '/chargers' });
  await expect(page.getByText('No chargers to show yet')).toBeVisible();
  await captureScreen(page, 'chargers-empty');
});

test('loading', async ({ page }) => {
  await page.route(CHARGERS_URL, () => undefined);
  await openApp(page, { path: '/chargers' });
  await expect(page.getByRole('heading', { name: 'EV chargers' })).toBeVisible();
  await captureScreen(page, 'chargers-loading');
});

test('error', async ({ page }) => {
  await page.route(CHARGERS_URL, (route) => route.fulfill({ status: 503 }));
  await openApp(page, { path: '/chargers' });
  await expect(page.getByText('Couldn’t load chargers')).toBeVisible();
  await captureScreen(page, 'chargers-error');
});
