import type { Page } from '@playwright/test';

import { callApi, expect, openApp, setOffline, test } from './support/app';
import { UNREPORTED_ZONE } from './support/reports';
import { signInWithCode } from './support/sign-in';

const DRIVER_EMAIL = 'driver@example.test';
const NEW_EMAIL = 'pat@example.test';

async function listLabels(email: string): Promise<string[]> {
  const { items } = await callApi('GET', '/favorites', { email });
  return items.map(({ label }: { label: string }) => label).sort();
}

async function saveLabel(page: Page, label: string) {
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('a guest adds a labeled favorite through sign-in', async ({ page }) => {
  await openApp(page, { path: `/zones/${UNREPORTED_ZONE.id}` });
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await saveLabel(page, 'Dentist');

  await signInWithCode(page, NEW_EMAIL);

  await expect(page.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();
  await expect.poll(() => listLabels(NEW_EMAIL)).toEqual(['Dentist']);
});

test('each row shows availability and the deadline', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: DRIVER_EMAIL });

  await expect(page.getByRole('button', { name: /^By the library/ })).toContainText(
    /Open\s*Park until 4:1\d PM/,
  );
  await expect(page.getByRole('button', { name: /^Show nights/ })).toContainText(
    /85 open\s*No time limit/,
  );
});

test('a rename made offline is shown at once and syncs on reconnect', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: DRIVER_EMAIL });
  await page.getByRole('button', { name: 'Edit Show nights' }).click();
  await setOffline(page, true);

  await saveLabel(page, 'Theater');
  await expect(page.getByRole('button', { name: /^Theater/ })).toContainText('Waiting to sync');
  await setOffline(page, false);

  await expect.poll(() => listLabels(DRIVER_EMAIL)).toContain('Theater');
});

test('Undo brings back a removed favorite with its label', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: DRIVER_EMAIL });
  const row = page.getByRole('button', { name: /^Show nights/ });
  await page.getByRole('button', { name: 'Edit Show nights' }).click();
  await page.getByRole('button', { name: 'Remove from favorites' }).click();
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
  await expect(row).not.toContainText('Waiting to sync');
  expect(await listLabels(DRIVER_EMAIL)).toContain('Show nights');
});
