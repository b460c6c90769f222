import type { Page } from '@playwright/test';

import { expect, openApp, setOffline, test } from './support/app';
import { listFavoriteLabels } from './support/favorites';
import { getButton, getExactButton } from './support/locators';
import { DRIVER_EMAIL, NEW_EMAIL, UNREPORTED_ZONE } from './support/sample-data';
import { signInWithCode } from './support/sign-in';

async function saveLabel(page: Page, label: string) {
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await getExactButton(page, 'Save').click();
}

test('a guest adds a labeled favorite through sign-in', async ({ page }) => {
  await openApp(page, { path: `/zones/${UNREPORTED_ZONE.id}` });
  await getButton(page, 'Add to favorites').click();
  await saveLabel(page, 'Dentist');

  await signInWithCode(page, NEW_EMAIL);

  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
  await expect.poll(() => listFavoriteLabels(NEW_EMAIL)).toEqual(['Dentist']);
});

test('each row shows availability and the deadline', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: DRIVER_EMAIL });

  await expect(getButton(page, /^By the library/)).toContainText(/Open\s*Park until 4:1\d\sPM/);
  await expect(getButton(page, /^Show nights/)).toContainText(/85 open\s*No time limit/);
});

test('a rename made offline is shown at once and syncs on reconnect', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: DRIVER_EMAIL });
  await getButton(page, 'Edit Show nights').click();
  await setOffline(page, true);

  await saveLabel(page, 'Theater');
  await expect(getButton(page, /^Theater/)).toContainText('Waiting to sync');
  await setOffline(page, false);

  await expect.poll(() => listFavoriteLabels(DRIVER_EMAIL)).toContain('Theater');
});

test('Undo brings back a removed favorite with its label', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: DRIVER_EMAIL });
  const row = getButton(page, /^Show nights/);
  await getButton(page, 'Edit Show nights').click();
  await getButton(page, 'Remove from favorites').click();
  await expect(row).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(row).toBeVisible();
  await expect(row).not.toContainText('Waiting to sync');
  expect(await listFavoriteLabels(DRIVER_EMAIL)).toContain('Show nights');
});
