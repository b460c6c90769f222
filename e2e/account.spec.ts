import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { callApi, failRequests, listItems } from './support/api';
import { expect, openApp, setOffline, test } from './support/app';
import { getButton, getDialogButton } from './support/locators';
import { DRIVER_EMAIL, NEW_EMAIL, PREMIUM_EMAIL } from './support/sample-data';
import { revokeToken, signInWithCode } from './support/sign-in';
import { createTicket } from './support/tickets';

const DARK_THEME_TEXT_COLOR = 'rgb(247, 248, 248)';

const getProfile = () => callApi('GET', '/me', { email: DRIVER_EMAIL });
const getTitle = (page: Page) => page.getByRole('heading', { name: 'Settings' });

async function saveName(page: Page, name: string) {
  await getButton(page, /Add your name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getDialogButton(page, 'Save').click();
}

async function deleteAccount(page: Page) {
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete forever').click();
}

test('a guest signs in from the Account tab and sees the dashboard', async ({ page }) => {
  await openApp(page, { path: '/account' });

  await getButton(page, 'Sign in').click();
  await signInWithCode(page, DRIVER_EMAIL);

  await expect(page.getByText('Area 3 permit ends in 6 days')).toBeVisible();
  await expect(getButton(page, /^January 2027: \$[1-9]/)).toBeVisible();
});

test('an expired session offers the way back to Sign in', async ({ page }) => {
  await openApp(page, { path: '/account', email: DRIVER_EMAIL });
  await expect(getButton(page, /^January 2027/)).toBeVisible();
  await revokeToken(page);
  await page.reload();
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await getButton(page, /^(Back|Close)$/).click();
  const banner = page.getByRole('status').filter({ hasText: 'Your session ended' });

  await banner.getByRole('button', { name: 'Sign in' }).click();
  await signInWithCode(page, DRIVER_EMAIL);

  await expect(getButton(page, /^January 2027/)).toBeVisible();
  await expect(banner).toHaveCount(0);
});

test('History loads older sessions while scrolling', async ({ page }) => {
  await openApp(page, { path: '/history', email: PREMIUM_EMAIL });
  await page.getByText('All-time totals').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Meter costs are estimates')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await expect(page.getByText(/^Jan \d+, 2026/).first()).toBeVisible();
});

test('a guest’s theme survives a relaunch', async ({ page }) => {
  await openApp(page, { path: '/settings' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(getTitle(page)).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the theme is saved to the account', async ({ page }) => {
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });
  await expect(page.getByText(DRIVER_EMAIL)).toBeVisible();

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect.poll(getProfile).toMatchObject({ theme: 'dark' });
});

test('the account’s theme applies on another phone', async ({ page }) => {
  await callApi('PATCH', '/me', { email: DRIVER_EMAIL, data: { theme: 'dark' } });

  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });

  await expect(getTitle(page)).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('an account without a theme takes the guest’s at sign-in', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();

  await getButton(page, /^Sign in/).click();
  await signInWithCode(page, DRIVER_EMAIL);

  await expect.poll(getProfile).toMatchObject({ theme: 'dark' });
  await expect(getTitle(page)).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('kilometers apply to Finder', async ({ page }) => {
  await openApp(page, { path: '/settings' });

  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await page.goto('/finder');

  await expect(page.getByText(/\d k?m\b/).first()).toBeVisible();
  await expect(page.getByText(/\d\s(mi|ft)\b/)).toHaveCount(0);
});

test('the display name is saved', async ({ page }) => {
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });

  await saveName(page, ' Pat Rivera ');

  await expect(getButton(page, /Pat Rivera/)).toBeVisible();
  await expect.poll(getProfile).toMatchObject({ displayName: 'Pat Rivera' });
});

test('signing out warns about unsent writes and discards them', async ({ page }) => {
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });
  await expect(page.getByText(DRIVER_EMAIL)).toBeVisible();
  await setOffline(page, true);
  await saveName(page, 'Pat');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change hasn’t synced')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await setOffline(page, false);
  await getButton(page, /^Sign in/).click();
  await signInWithCode(page, DRIVER_EMAIL);

  await expect(getButton(page, /Add your name/)).toBeVisible();
  expect((await getProfile()).displayName).toBeNull();
});

test('deleting the account clears the server and the phone', async ({ page }) => {
  const { id } = await getProfile();
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });
  await expect(page.getByText('E Dayton St')).toBeVisible();

  await deleteAccount(page);

  await expect(page.getByText('Make Evenside yours')).toBeVisible();
  expect(await listItems('/tickets', DRIVER_EMAIL)).toEqual([]);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect([id, DRIVER_EMAIL, 'Outback'].filter((text) => storedText.includes(text))).toEqual([]);
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveCount(0);
});

test('a failed deletion keeps the user signed in and says why', async ({ page }) => {
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });
  await expect(page.getByText(DRIVER_EMAIL)).toBeVisible();
  await failRequests(page, '/me');

  await deleteAccount(page);

  await expect(page.getByRole('alert')).toContainText('Couldn’t delete your account');
  await expect(page.getByText(DRIVER_EMAIL)).toBeVisible();
});

async function downloadExport(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, /Export my data/).click();
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

test('the export shares the account’s records as JSON', async ({ page }) => {
  await openApp(page, { path: '/settings', email: DRIVER_EMAIL });

  const { profile, records } = await downloadExport(page);

  expect(profile.email).toBe(DRIVER_EMAIL);
  expect(records.vehicles).toContainEqual(expect.objectContaining({ nickname: 'Outback' }));
});

test('the export holds a history that is longer than one page', async ({ page }) => {
  const ticketCount = 501;
  for (let index = 0; index < ticketCount; index++) await createTicket(NEW_EMAIL);
  await openApp(page, { path: '/settings', email: NEW_EMAIL });

  const { records } = await downloadExport(page);

  expect(records.tickets).toHaveLength(ticketCount);
});
