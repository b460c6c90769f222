import { failRequests, stallRequests } from '../support/api';
import { expect, openApp, setOffline, test } from '../support/app';
import { fillMeterForm, parkUntilDeadline, startMeter } from '../support/meter';
import { setPushPermission } from '../support/push';
import {
  DRIVER_EMAIL,
  METER_ZONE_ID,
  NEW_EMAIL,
  ODD_SIDE_ZONE_ID,
  TOW_AWAY_ZONE_ID,
} from '../support/sample-data';
import { captureScreen } from '../support/screenshot';

test('start form', async ({ page }) => {
  await openApp(page, { path: '/park', email: DRIVER_EMAIL });
  await expect(page.getByText(/^Nearest/)).toBeVisible();
  await captureScreen(page, 'park-form');

  await page.getByRole('button', { name: /Change/ }).click();
  await expect(page.getByRole('radio', { name: /Even side/ }).first()).toBeInViewport();
  await captureScreen(page, 'park-block-picker');
});

test('start form problems', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${TOW_AWAY_ZONE_ID}`, email: DRIVER_EMAIL });
  await fillMeterForm(page, 120, '10 min');
  await expect(page.getByText('You must move by 4:00 PM')).toBeVisible();
  await captureScreen(page, 'park-form-past-deadline');

  await fillMeterForm(page, 5, '10 min');
  await page.getByRole('button', { name: 'Start timer' }).click();
  await captureScreen(page, 'park-form-invalid');
});

test('guest without location', async ({ page }) => {
  await openApp(page, { path: '/park', locationPermission: 'denied' });
  await expect(page.getByText('No block chosen')).toBeVisible();
  await captureScreen(page, 'park-guest');
});

test('running meter', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${TOW_AWAY_ZONE_ID}`, email: DRIVER_EMAIL });
  await startMeter(page, 60, '10 min');
  await page.clock.fastForward('17:52');
  await captureScreen(page, 'park-running');

  await page.getByRole('button', { name: 'Extend' }).click();
  await page.getByRole('radio', { name: '1 hr' }).click();
  await captureScreen(page, 'park-extend');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'End', exact: true }).click();
  await expect(page.getByRole('button', { name: 'End timer' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'park-end');
});

test('expired meter', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${METER_ZONE_ID}`, email: DRIVER_EMAIL });
  await startMeter(page, 20, '10 min');
  await page.clock.fastForward('25:00');
  await expect(page.getByRole('heading', { name: 'Meter expired' })).toBeVisible();
  await captureScreen(page, 'park-expired');
});

test('two cars, offline, notifications off', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${METER_ZONE_ID}`, email: DRIVER_EMAIL });
  await startMeter(page, 120, '10 min');
  await page.getByRole('button', { name: 'Park another car' }).click();
  await expect(page.getByText(/^Nearest/)).toBeVisible();
  await setOffline(page, true);
  await setPushPermission(page, { status: 'denied' });
  await startMeter(page, 20, '15 min');
  await page.clock.fastForward('08:00');
  await captureScreen(page, 'park-two-cars-offline');
});

test('park here', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${ODD_SIDE_ZONE_ID}`, email: DRIVER_EMAIL });
  await expect(page.getByText('You can park until')).toBeVisible();
  await captureScreen(page, 'park-here-form');

  await parkUntilDeadline(page);
  await captureScreen(page, 'park-here-running');
});

test('notification settings', async ({ page }) => {
  await openApp(page, { path: '/settings/notifications', email: DRIVER_EMAIL });
  await expect(page.getByText(/^Reminders set through/)).toBeVisible();
  await captureScreen(page, 'notifications');

  await page.getByRole('button', { name: 'Permits reminder time' }).click();
  await captureScreen(page, 'notifications-time');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await setPushPermission(page, { canScheduleExactAlarms: false });
  await expect(page.getByText('Reminders may be late')).toBeVisible();
  await captureScreen(page, 'notifications-inexact');

  await setPushPermission(page, { status: 'denied' });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'notifications-denied');
});

test('notification settings for a guest', async ({ page }) => {
  await openApp(page, { path: '/settings/notifications' });
  await expect(page.getByText('Get reminded in time')).toBeVisible();
  await captureScreen(page, 'notifications-guest');
});

test('notification settings loading', async ({ page }) => {
  await stallRequests(page, '/notification-preferences');
  await openApp(page, { path: '/settings/notifications', email: NEW_EMAIL });
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await captureScreen(page, 'notifications-loading');
});

test('notification settings failing', async ({ page }) => {
  await failRequests(page, '/notification-preferences');
  await openApp(page, { path: '/settings/notifications', email: NEW_EMAIL });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'notifications-error');
});
