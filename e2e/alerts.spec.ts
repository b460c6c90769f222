import type { Page } from '@playwright/test';

import { callApi } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { getButton } from './support/locators';
import { DRIVER_EMAIL, PREMIUM_EMAIL } from './support/sample-data';
import { signOut } from './support/sign-in';

async function openRegisteredApp(page: Page, email: string) {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/push-tokens') && response.status() === 204,
  );
  await openApp(page, { path: '/alerts', email });
  await registration;
  await page.evaluate(() => window.evenside.push.setPermission({ status: 'granted' }));
}

function listAlertNotifications(page: Page) {
  return page.evaluate(() =>
    window.evenside.push.getState().delivered.filter(({ id }) => id.startsWith('alert-')),
  );
}

async function expectNotificationTitles(page: Page, titles: string[]) {
  await expect
    .poll(async () => (await listAlertNotifications(page)).map(({ title }) => title))
    .toEqual(titles);
}

test('a guest reads the feed, which clears the unread badge', async ({ page }) => {
  await openApp(page);

  await page.getByRole('tab', { name: 'Alerts, 4 new' }).click();
  await expect(page.getByText('Winter Weather Advisory')).toBeVisible();
  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a severe alert appears on the map live, and leaves when it ends', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('tab', { name: 'Alerts, 4 new' })).toBeVisible();

  await callApi('POST', '/dev/alerts/severe-weather');
  await getButton(page, 'Snow Squall Warning').click();
  await expect(page.getByText('Includes your location')).toBeVisible();
  await callApi('POST', '/dev/alerts/all-clear');

  await expect(page.getByText('This alert has ended')).toBeVisible();
});

test('the feed has no ad during an emergency', async ({ page }) => {
  await openApp(page, { path: '/alerts' });
  const ad = page.getByRole('group', { name: 'Advertisement' });
  await expect(ad).toBeVisible();

  await callApi('POST', '/dev/alerts/snow-emergency');

  await expect(ad).toBeHidden();
});

test('offline, the cached feed stays and warns after 15 minutes', async ({ page }) => {
  await openApp(page, { path: '/alerts' });
  await expect(page.getByText('Winter Weather Advisory')).toBeVisible();
  await setOffline(page, true);

  await setTime('2027-01-11T20:40:00Z', page);
  await page.reload();

  await expect(page.getByText('Newer alerts may be missing')).toBeVisible();
  await expect(page.getByText('Winter Weather Advisory')).toBeVisible();
});

test('a premium user is notified at once, and a tap opens the alert', async ({ page }) => {
  await openRegisteredApp(page, PREMIUM_EMAIL);

  await callApi('POST', '/dev/alerts/snow-emergency');
  await expectNotificationTitles(page, ['Snow emergency']);
  const [notification] = await listAlertNotifications(page);
  await page.evaluate((id) => window.evenside.push.tap(id), notification?.id ?? '');

  await expect(getButton(page, 'See tonight’s side')).toBeVisible();
});

test('a free user waits for the batch, except for a life-threatening alert', async ({ page }) => {
  await setTime('2027-01-11T20:16:00Z');
  await openRegisteredApp(page, DRIVER_EMAIL);
  await callApi('POST', '/dev/alerts/snow-emergency');
  await callApi('POST', '/dev/alerts/severe-weather');
  await expectNotificationTitles(page, ['Snow Squall Warning']);

  await setTime('2027-01-11T20:30:00Z');
  await callApi('POST', '/dev/jobs/push');

  await expectNotificationTitles(page, ['Snow Squall Warning', 'Snow emergency']);
});

test('an alert sent while the app was closed arrives at the next launch', async ({ page }) => {
  await openRegisteredApp(page, PREMIUM_EMAIL);
  await page.goto('about:blank');
  await callApi('POST', '/dev/alerts/snow-emergency');

  await page.goto('/alerts');

  await expectNotificationTitles(page, ['Snow emergency']);
});

test('signing out unregisters the phone', async ({ page }) => {
  await openRegisteredApp(page, PREMIUM_EMAIL);
  await page.goto('/settings');
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await signOut(page);

  expect((await deletion).url()).toContain('/push-tokens/');
  expect((await deletion).status()).toBe(204);
});
