import type { Page } from '@playwright/test';

import { callApi, expect, openApp, setOffline, test } from './support/app';
import { API_URL } from './support/environment';
import { getIncorrectCode, requestCode, revokeToken, signInWithCode } from './support/sign-in';

const EMAIL = 'pat@example.test';

async function createFavorite(label: string) {
  const { features } = await callApi('GET', '/zones');
  const data = { id: crypto.randomUUID(), zoneId: features[0].id, label };
  await callApi('POST', '/favorites', { email: EMAIL, data });
}

async function getSavedLabels(email = EMAIL): Promise<string[]> {
  const { items } = await callApi('GET', '/favorites', { email });
  return items.map(({ label }: { label: string }) => label);
}

async function openSignInFromFavorites(page: Page) {
  await openApp(page, { path: '/favorites' });
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function typeNewLabel(page: Page, label: string) {
  await page.getByRole('button', { name: 'Edit Gym' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
}

const saveLabel = (page: Page) => page.getByRole('button', { name: 'Save', exact: true }).click();

test.beforeEach(() => createFavorite('Gym'));

test('a mailed code signs in, returns to the previous screen and survives a relaunch', async ({
  page,
}) => {
  await openSignInFromFavorites(page);

  await signInWithCode(page, ' Pat@Example.test ');

  await expect(page.getByRole('button', { name: 'Edit Gym' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Edit Gym' })).toBeVisible();
});

test('a wrong code shows an error, and the right one then works', async ({ page }) => {
  await openSignInFromFavorites(page);
  const code = await requestCode(page, EMAIL);

  await page.keyboard.type(getIncorrectCode(code));
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('button', { name: 'Edit Gym' })).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`${provider} signs in to the account of the same email`, async ({ page }) => {
    await openSignInFromFavorites(page);
    const popupPromise = page.waitForEvent('popup');
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    const popup = await popupPromise;

    await popup.getByLabel('Email').fill(EMAIL);
    await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });

    await expect(page.getByRole('button', { name: 'Edit Gym' })).toBeVisible();
  });
}

test('a 401 opens Sign in and returns to the draft', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: EMAIL });
  await typeNewLabel(page, 'Daycare');
  await revokeToken(page);

  // A reconnect refetches the account's data.
  await setOffline(page, true);
  await setOffline(page, false);
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await signInWithCode(page, EMAIL);

  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Daycare');
});

test('a write that gets a 401 syncs after the next sign-in', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: EMAIL });
  await typeNewLabel(page, 'Daycare');
  await revokeToken(page);
  await saveLabel(page);

  await signInWithCode(page, EMAIL);

  await expect.poll(getSavedLabels).toEqual(['Daycare']);
});

test('an offline edit survives a relaunch and syncs on reconnect', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: EMAIL });
  await typeNewLabel(page, 'Daycare');
  await setOffline(page, true);
  await saveLabel(page);
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  expect(await getSavedLabels()).toEqual(['Daycare']);
});

test('cached rows are shown at launch while the server does not answer', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: EMAIL });
  await expect(page.getByRole('button', { name: 'Edit Gym' })).toBeVisible();
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();

  await expect(page.getByRole('button', { name: 'Edit Gym' })).toBeVisible();
  await expect(page.getByText(/^Offline — data from/).filter({ visible: true })).toBeVisible();
});
