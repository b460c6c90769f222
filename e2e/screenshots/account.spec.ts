import type { Page } from '@playwright/test';

import { callApi, failRequests, stallRequests } from '../support/api';
import { expect, openApp, setOffline, setTime, test } from '../support/app';
import { getAd, getButton, getSubscribeButton } from '../support/locators';
import { DRIVER_EMAIL, PREMIUM_EMAIL } from '../support/sample-data';
import { captureScreen } from '../support/screenshot';
import { revokeToken } from '../support/sign-in';

const NEW_EMAIL = 'a.very.long.address.for.a.new.driver@mail.example.test';

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

const screens = [
  { name: 'account-guest', path: '/account', text: 'Make Evenside yours' },
  { name: 'account-free', path: '/account', email: DRIVER_EMAIL, text: /^Jan$/ },
  { name: 'account-premium', path: '/account', email: PREMIUM_EMAIL, text: /^Jan$/ },
  { name: 'account-moderator', path: '/account', email: 'moderator@example.test', text: 'queue' },
  { name: 'history-guest', path: '/history', text: 'See what parking costs you' },
  { name: 'history-empty', path: '/history', email: NEW_EMAIL, text: 'No sessions yet' },
  { name: 'history-free', path: '/history', email: DRIVER_EMAIL, text: 'Remove ads' },
  { name: 'premium-offer', path: '/premium', email: DRIVER_EMAIL, text: 'Renews every' },
  { name: 'premium-active', path: '/premium', email: PREMIUM_EMAIL, text: 'You have Premium' },
  { name: 'settings-guest', path: '/settings', text: 'Sign in' },
];

for (const { name, path, email, text } of screens) {
  test(name, async ({ page }) => {
    await openApp(page, { path, email });
    await captureWithText(page, name, text);
  });
}

const requestStates = [
  { name: 'account', path: '/account', apiPath: '/history' },
  { name: 'history', path: '/history', apiPath: '/history' },
  { name: 'settings', path: '/settings', apiPath: '/me' },
  { name: 'data-sources', path: '/settings/data-sources', apiPath: '/city' },
];

for (const { name, path, apiPath } of requestStates) {
  test(`${name} while loading`, async ({ page }) => {
    await stallRequests(page, apiPath);
    await openApp(page, { path, email: DRIVER_EMAIL });
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} after an error`, async ({ page }) => {
    await failRequests(page, apiPath);
    await openApp(page, { path, email: DRIVER_EMAIL });
    await captureWithText(page, `${name}-error`, 'unavailable right now');
  });
}

test('account offline and with an expired session', async ({ page }) => {
  await openApp(page, { path: '/account', email: DRIVER_EMAIL });
  await expect(getButton(page, /^January 2027/)).toBeVisible();
  await setOffline(page, true);
  await captureWithText(page, 'account-offline', 'Offline — data from');

  await revokeToken(page);
  await setOffline(page, false);
  await getButton(page, /^(Back|Close)$/).click();
  await captureWithText(page, 'account-expired', 'Your session ended. Sign in to keep');
});

test('premium history', async ({ page }) => {
  await openApp(page, { path: '/history', email: PREMIUM_EMAIL });
  await captureWithText(page, 'history-premium', 'All time');

  await page.getByRole('radio', { name: 'Time' }).click();
  await getButton(page, 'Earlier months').click();
  await getButton(page, /^April 2026/).click();
  await setOffline(page, true);
  await captureWithText(page, 'history-offline', 'Offline — data from');
});

test('history sessions and ad', async ({ page }) => {
  await openApp(page, { path: '/history', email: DRIVER_EMAIL });
  await getAd(page).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'history-sessions');
});

test('paywall after a lapse and a decline', async ({ page }) => {
  await openApp(page, { path: '/premium', email: DRIVER_EMAIL });
  await page.evaluate(() => window.evenside.billing.setPurchaseStatus('declined'));
  await getSubscribeButton(page).click();
  await captureWithText(page, 'premium-declined', 'Payment declined');

  await page.evaluate(() => window.evenside.billing.setPurchaseStatus('purchased'));
  await getSubscribeButton(page).click();
  await expect(page.getByText('You have Premium')).toBeVisible();
  await setTime('2027-02-12T20:14:00Z', page);
  await page.reload();
  await captureWithText(page, 'premium-ended', 'Your history is still saved');
});

test('paywall with nothing on sale', async ({ page }) => {
  await openApp(page, { path: '/account' });
  await page.evaluate(() => window.evenside.billing.setIsOnSale(false));
  await getButton(page, /Evenside Premium/).click();
  await captureWithText(page, 'premium-not-on-sale', 'isn’t on sale yet');
});

test('settings', async ({ page }) => {
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });
  await captureWithText(page, 'settings', DRIVER_EMAIL);
  await captureWithText(page, 'settings-end', 'Delete account');

  await getButton(page, 'Delete account').click();
  await captureWithText(page, 'settings-delete', 'Delete your account?');
});

test('settings with a long name', async ({ page }) => {
  const displayName = 'Maximiliana Featherstonehaugh-Cholmondeley Jr.';
  await callApi('PATCH', '/me', { email: NEW_EMAIL, data: { displayName } });
  await openApp(page, { path: '/account', email: NEW_EMAIL });
  await captureWithText(page, 'account-new', 'No spend');

  await getButton(page, 'Settings').click();
  await getButton(page, displayName).click();
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'settings-name');
});

test('data sources', async ({ page }) => {
  await openApp(page, { path: '/settings/data-sources' });
  await captureWithText(page, 'data-sources', 'seeing sample data');
  await captureWithText(page, 'data-sources-end', 'Meter spend');

  await setTime('2027-01-20T20:14:00Z', page);
  await page.reload();
  await captureWithText(page, 'data-sources-outdated', 'Official data may be outdated');
});
