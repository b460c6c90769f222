import { expect, openApp, setOffline, test } from './support/app';
import { getButton } from './support/locators';

test('lists the chargers with a plug, nearest first', async ({ page }) => {
  await openApp(page, { path: '/chargers', position: { lat: 43.0675, lng: -89.3918 } });

  await page.getByRole('radio', { name: 'NACS (Tesla)' }).click();

  await expect(page.getByText('2 stations · Distances from your location')).toBeVisible();
  const nearest = await page.getByText('Bedford Street Supercharger').boundingBox();
  const farthest = await page.getByText('Wilson Street Hotel').boundingBox();
  expect(nearest?.y).toBeLessThan(farthest?.y ?? 0);
});

test('keeps the chargers and the plug filter after an offline relaunch', async ({ page }) => {
  await openApp(page, { path: '/chargers' });
  await page.getByRole('radio', { name: 'CCS' }).click();
  await expect(page.getByText('1 station ·')).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('1 station ·')).toBeVisible();
  await getButton(page, 'East Wash Fast Charging').click();
  await expect(page.getByText('$0.48 per kWh')).toBeVisible();
});

test('the map gives the distance to the nearest charger when none is in view', async ({ page }) => {
  await openApp(page);

  await page.getByRole('radio', { name: 'EV chargers' }).click();
  await page.getByRole('radio', { name: 'CCS' }).click();

  await expect(page.getByText('No chargers in view')).toBeVisible();
  await expect(page.getByText('The nearest is 0.9 mi from your location')).toBeVisible();
});
