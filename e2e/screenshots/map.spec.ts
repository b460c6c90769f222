import { failRequests, stallRequests } from '../support/api';
import { expect, openApp, setOffline, setTime, test } from '../support/app';
import { pressMapKey, waitForMapIdle } from '../support/map';
import { captureScreen } from '../support/screenshot';

const email = 'driver@example.test';

test('map layers and zoom levels', async ({ page }) => {
  await openApp(page, { email });
  await waitForMapIdle(page, 50);
  await captureScreen(page, 'map');

  await page.getByRole('radio', { name: 'Heatmap' }).click();
  await captureScreen(page, 'map-heatmap');

  await page.getByRole('radio', { name: 'Parking' }).click();
  await pressMapKey(page, '-');
  await pressMapKey(page, '-');
  await captureScreen(page, 'map-areas');

  await page.getByRole('radio', { name: 'EV chargers' }).click();
  await expect(page.getByText(/chargers? in view/)).toBeVisible();
  await captureScreen(page, 'map-chargers');

  await page.getByRole('radio', { name: 'Parking' }).click();
  await pressMapKey(page, '-');
  await captureScreen(page, 'map-city');
});

test('map offline and outdated', async ({ page }) => {
  await openApp(page);
  await waitForMapIdle(page, 50);
  await setOffline(page, true);
  await setTime('2027-01-19T20:14:00Z', page);
  await expect(page.getByText('Official data may be outdated')).toBeVisible();
  await captureScreen(page, 'map-offline');
});

test('map error', async ({ page }) => {
  await page.route('**/city', (route) => route.abort());
  await openApp(page);
  await expect(page.getByText('Couldn’t load the map')).toBeVisible();
  await captureScreen(page, 'map-error');
});

const zoneIdsByName = {
  meter: 'w-mifflin-st-300-R',
  residential: 'w-mifflin-st-400-L',
  'alternate-side': 'e-mifflin-st-600-R',
  closed: 'n-henry-st-100-L',
  unparsed: 'w-doty-st-300-L',
};

for (const [name, zoneId] of Object.entries(zoneIdsByName)) {
  test(`zone detail: ${name}`, async ({ page }) => {
    await openApp(page, { email, path: `/zones/${zoneId}` });
    await expect(page.getByText('Other side of the street')).toBeAttached();
    await waitForMapIdle(page, 2);
    await captureScreen(page, `zone-${name}`);
  });
}

test('zone detail: lower half', async ({ page }) => {
  await openApp(page, { path: `/zones/${zoneIdsByName.meter}` });
  await expect(page.getByRole('list', { name: 'Reports' })).toBeAttached();
  await page.getByText('Posted signs always apply.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'zone-rules');
});

test('zone detail: garage', async ({ page }) => {
  await openApp(page);
  await page
    .getByRole('button', { name: /Garage, \d+ open/ })
    .first()
    .dispatchEvent('click');
  await expect(page.getByText('No time limit')).toBeVisible();
  await waitForMapIdle(page, 2);
  await captureScreen(page, 'zone-garage');
});

test('zone detail: loading', async ({ page }) => {
  await stallRequests(page, `/zones/${zoneIdsByName.meter}`);
  await stallRequests(page, '/rules');
  await openApp(page, { path: `/zones/${zoneIdsByName.meter}` });
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, 'zone-loading');
});

test('zone detail: error', async ({ page }) => {
  await failRequests(page, '/rules');
  await openApp(page, { path: `/zones/${zoneIdsByName.meter}` });
  await expect(page.getByText('Couldn’t load this block')).toBeVisible();
  await captureScreen(page, 'zone-error');
});

test('finder without location, and offline', async ({ page }) => {
  await openApp(page, { email, path: '/finder', locationPermission: 'denied' });
  await expect(page.getByText(/from Home/)).toBeVisible();
  await expect(page.getByTestId('finder-result').first()).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText('Offline — data from').last()).toBeVisible();
  await captureScreen(page, 'finder-denied-offline');
});

test('finder', async ({ page }) => {
  await openApp(page, { email, path: '/finder' });
  await expect(page.getByTestId('finder-result').first()).toBeVisible();
  await captureScreen(page, 'finder');

  await page.getByRole('radio', { name: 'Address…' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('821 dayton');
  await expect(page.getByText('821 E Dayton St').first()).toBeVisible();
  await captureScreen(page, 'finder-address');
});

test('finder far from the city', async ({ page }) => {
  await openApp(page, { path: '/finder', position: { lat: 41.88, lng: -87.63 } });
  await expect(page.getByText('No spots match — widen filters')).toBeVisible();
  await captureScreen(page, 'finder-empty');
});

test('map with a parked car', async ({ page }) => {
  await openApp(page, { email, path: '/zones/w-mifflin-st-300-L' });
  await page.getByRole('button', { name: 'Start meter timer' }).click();
  await page
    .getByRole('button', { name: /^Start/ })
    .filter({ visible: true })
    .click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /parked here/ })).toBeVisible();
  await captureScreen(page, 'map-car');
});
