import type { Page } from '@playwright/test';

import { callApi } from './support/api';
import { expect, openApp, setOffline, test } from './support/app';
import { API_URL } from './support/environment';
import { listFavoriteLabels } from './support/favorites';
import { getButton, getExactButton } from './support/locators';
import { NEW_EMAIL } from './support/sample-data';
import { getIncorrectCode, requestCode, revokeToken, signInWithCode } from './support/sign-in';

async function createFavorite(label: string) {
  const { features } = await callApi('GET', '/zones');
  const data = { id: crypto.randomUUID(), zoneId: features[0].id, label };
  await callApi('POST', '/favorites', { email: NEW_EMAIL, data });
}

async function openSignInFromFavorites(page: Page) {
  await openApp(page, { path: '/favorites' });
  await getButton(page, 'Sign in').click();
}

async function typeNewLabel(page: Page, label: string) {
  await getButton(page, 'Edit Gym').click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
}

const saveLabel = (page: Page) => getExactButton(page, 'Save').click();

test.beforeEach(() => createFavorite('Gym'));

test('a mailed code signs in, returns to the previous screen and survives a relaunch', async ({
  page,
}) => {
  await openSignInFromFavorites(page);

  await signInWithCode(page, ' Pat@Example.test ');

  await expect(getButton(page, 'Edit Gym')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Edit Gym')).toBeVisible();
});

test('a wrong code shows an error, and the right one then works', async ({ page }) => {
  await openSignInFromFavorites(page);
  const code = await requestCode(page, NEW_EMAIL);

  await page.keyboard.type(getIncorrectCode(code));
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getButton(page, 'Edit Gym')).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`${provider} signs in to the account of the same email`, async ({ page }) => {
    await openSignInFromFavorites(page);
    const popupPromise = page.waitForEvent('popup');
    await getButton(page, `Continue with ${provider}`).click();
    const popup = await popupPromise;

    await popup.getByLabel('Email').fill(NEW_EMAIL);
    await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });

    await expect(getButton(page, 'Edit Gym')).toBeVisible();
  });
}

test('a 401 opens Sign in and returns to the draft', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: NEW_EMAIL });
  await typeNewLabel(page, 'Daycare');
  await revokeToken(page);

  // A reconnect refetches the account's data.
  await setOffline(page, true);
  await setOffline(page, false);
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await signInWithCode(page, NEW_EMAIL);

  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Daycare');
});

test('a write that gets a 401 syncs after the next sign-in', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: NEW_EMAIL });
  await typeNewLabel(page, 'Daycare');
  await revokeToken(page);
  await saveLabel(page);

  await signInWithCode(page, NEW_EMAIL);

  await expect.poll(() => listFavoriteLabels(NEW_EMAIL)).toEqual(['Daycare']);
});

test('an offline edit survives a relaunch and syncs on reconnect', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: NEW_EMAIL });
  await typeNewLabel(page, 'Daycare');
  await setOffline(page, true);
  await saveLabel(page);
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  expect(await listFavoriteLabels(NEW_EMAIL)).toEqual(['Daycare']);
});

test('cached rows are shown at launch while the server does not answer', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: NEW_EMAIL });
  await expect(getButton(page, 'Edit Gym')).toBeVisible();
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();

  await expect(getButton(page, 'Edit Gym')).toBeVisible();
  await expect(page.getByText(/^Offline — data from/).filter({ visible: true })).toBeVisible();
});
