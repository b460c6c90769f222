import type { Page } from '@playwright/test';

import { callApi, failRequests } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { getAd, getButton, getSubscribeButton } from './support/locators';
import { DRIVER_EMAIL, NEW_EMAIL, PREMIUM_EMAIL } from './support/sample-data';
import { signInWithCode, signOut } from './support/sign-in';

async function getIsPremium(email = DRIVER_EMAIL): Promise<boolean> {
  return (await callApi('GET', '/me', { email })).isPremium;
}

async function subscribe(page: Page) {
  await getSubscribeButton(page).click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
}

test('a purchase removes ads and shows history beyond 30 days', async ({ page }) => {
  await openApp(page, { path: '/history', email: DRIVER_EMAIL });
  await expect(getAd(page)).toBeVisible();
  await expect(getButton(page, 'November 2026: available with Premium')).toBeVisible();

  await getButton(page, 'Remove ads').click();
  await subscribe(page);
  await getButton(page, 'See your history').click();

  await expect(getButton(page, /^November 2026: \$[1-9]/)).toBeVisible();
  await expect(getAd(page)).toHaveCount(0);
});

for (const path of ['/finder', '/history']) {
  test(`${path} shows an ad to a free user`, async ({ page }) => {
    await openApp(page, { path, email: DRIVER_EMAIL });

    await expect(getAd(page)).toContainText('Ad');
  });
}

test('a declined payment leaves the user on free', async ({ page }) => {
  await openApp(page, { path: '/premium', email: DRIVER_EMAIL });
  await page.evaluate(() => window.evenside.billing.setPurchaseStatus('declined'));

  await getSubscribeButton(page).click();

  await expect(page.getByRole('alert')).toContainText('Payment declined');
  expect(await getIsPremium()).toBe(false);
});

test('a guest signs in and completes the purchase', async ({ page }) => {
  await openApp(page, { path: '/premium' });

  await getSubscribeButton(page).click();
  await signInWithCode(page, NEW_EMAIL);

  await expect(page.getByText('Active until Feb 10, 2027')).toBeVisible();
});

test('a guest who signs in to a premium account is not charged', async ({ page }) => {
  await openApp(page, { path: '/premium' });

  await getSubscribeButton(page).click();
  await signInWithCode(page, PREMIUM_EMAIL);

  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  expect(await page.evaluate(() => window.evenside.billing.entitlement())).toBeNull();
});

test('an offline purchase is refused before the charge', async ({ page }) => {
  await openApp(page, { path: '/premium', email: DRIVER_EMAIL });
  await setOffline(page, true);

  await getSubscribeButton(page).click();

  await expect(page.getByRole('alert')).toContainText('Can’t reach Evenside');
  expect(await page.evaluate(() => window.evenside.billing.entitlement())).toBeNull();
});

test('a purchase that did not reach the server is sent at the next launch', async ({ page }) => {
  await openApp(page, { path: '/premium', email: DRIVER_EMAIL });
  await failRequests(page, '/premium/receipts');
  await getSubscribeButton(page).click();
  await expect(page.getByText('Your purchase went through')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});

test('Restore redeems a purchase from before a reinstall', async ({ page }) => {
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });
  await expect(page.getByText(DRIVER_EMAIL)).toBeVisible();
  await page.evaluate(async () => {
    await window.evenside.billing.purchase();
    await window.evenside.billing.clearEntitlement();
  });
  await page.reload();
  expect(await getIsPremium()).toBe(false);

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText('Active until Feb 10, 2027')).toBeVisible();
  expect(await getIsPremium()).toBe(true);
});

test('Restore without a purchase says so', async ({ page }) => {
  await openApp(page, { path: '/premium', email: DRIVER_EMAIL });

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByRole('alert')).toContainText('Nothing to restore');
});

test('Restore refuses a purchase that another account redeemed', async ({ page }) => {
  await openApp(page, { path: '/premium', email: DRIVER_EMAIL });
  await subscribe(page);
  await page.goto('/settings');
  await signOut(page);

  await getButton(page, 'Restore purchases').click();
  await signInWithCode(page, NEW_EMAIL);

  await expect(page.getByText('belongs to another Evenside account')).toBeVisible();
  expect(await getIsPremium(NEW_EMAIL)).toBe(false);
});

test('ads and the 30-day limit return when premium expires', async ({ page }) => {
  await openApp(page, { path: '/premium', email: DRIVER_EMAIL });
  await subscribe(page);
  await page.goto('/history');
  await expect(page.getByText('All-time totals')).toBeVisible();

  await setTime('2027-02-10T21:00:00Z', page);

  await expect(page.getByText('Everything before Jan 11 is saved')).toBeVisible();
  await page.goto('/finder');
  await expect(getAd(page)).toBeVisible();
});
