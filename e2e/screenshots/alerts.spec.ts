import { callApi } from '../support/api';
import { expect, openApp, setOffline, setTime, test } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScreen } from '../support/screenshot';

const ALERTS_URL = `${API_URL}/alerts`;

test('feed', async ({ page }) => {
  await callApi('POST', '/dev/alerts/snow-emergency');
  await openApp(page, { path: '/alerts', email: 'driver@example.test' });
  await expect(page.getByText('Winter Weather Advisory')).toBeVisible();
  await captureScreen(page, 'alerts');
});

for (const [title, name, devRoute] of [
  ['Snow Squall Warning', 'warning', 'severe-weather'],
  ['Snow emergency', 'snow-emergency', 'snow-emergency'],
  ['W Dayton Street', 'notice', 'all-clear'],
]) {
  test(`detail ${name}`, async ({ page }) => {
    await callApi('POST', `/dev/alerts/${devRoute}`);
    await openApp(page, { path: '/alerts', email: 'driver@example.test' });
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
    await captureScreen(page, `alert-detail-${name}`);
  });
}

test('empty', async ({ page }) => {
  await openApp(page, { path: '/alerts' });
  await page.getByRole('radio', { name: 'Emergency' }).click();
  await expect(page.getByText('No emergencies right now')).toBeVisible();
  await captureScreen(page, 'alerts-empty');
});

test('offline and overdue', async ({ page }) => {
  await openApp(page, { path: '/alerts' });
  await expect(page.getByText('Winter Weather Advisory')).toBeVisible();
  await setOffline(page, true);
  await setTime('2027-01-11T21:00:00Z', page);
  await expect(page.getByText('Newer alerts may be missing')).toBeVisible();
  await captureScreen(page, 'alerts-offline');

  await page.getByRole('radio', { name: 'Emergency' }).click();
  await captureScreen(page, 'alerts-unconfirmed');
});

test('loading', async ({ page }) => {
  await page.route(ALERTS_URL, () => undefined);
  await openApp(page, { path: '/alerts' });
  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
  await captureScreen(page, 'alerts-loading');
});

test('error', async ({ page }) => {
  await page.route(ALERTS_URL, (route) => route.fulfill({ status: 503 }));
  await openApp(page, { path: '/alerts' });
  await expect(page.getByText('Couldn’t load alerts')).toBeVisible();
  await captureScreen(page, 'alerts-error');
});

test('ended', async ({ page }) => {
  await openApp(page, { path: '/alerts/ended' });
  await expect(page.getByText('This alert has ended')).toBeVisible();
  await captureScreen(page, 'alert-detail-ended');
});

test('map banner', async ({ page }) => {
  await callApi('POST', '/dev/alerts/snow-emergency');
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Snow emergency Until' })).toBeVisible();
  await captureScreen(page, 'alerts-map-banner');
});

test('notifications denied', async ({ page }) => {
  await openApp(page, { path: '/alerts', email: 'driver@example.test' });
  await expect(page.getByText('Winter Weather Advisory')).toBeVisible();
  await page.evaluate(() => window.evenside.push.setPermission({ status: 'denied' }));
  await setTime('2027-01-11T20:15:00Z', page);
  await expect(page.getByText('you could miss an alert')).toBeVisible();
  await captureScreen(page, 'alerts-denied');
});
