import type { Page } from '@playwright/test';

import { callApi, failRequests } from '../support/api';
import { expect, openApp, setOffline, setTime, test } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScreen } from '../support/screenshot';

const HOME_RULES = { path: '/rules', email: 'driver@example.test' };

async function captureWhenVisible(page: Page, name: string, text: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('home, work, snow emergency and offline', async ({ page }) => {
  await openApp(page, HOME_RULES);
  await captureWhenVisible(page, 'rules-home', 'out by 6:30 AM');
  await page.getByText('Posted signs always apply').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-home-block');
  await page.getByRole('radio', { name: 'Work' }).click();
  await captureWhenVisible(page, 'rules-exempt', 'The city lists no pickup');
  await callApi('POST', '/dev/alerts/snow-emergency');
  await captureWhenVisible(page, 'rules-snow-emergency', '$60 ticket');
  await page.getByRole('radio', { name: 'Home' }).click();
  await setOffline(page, true);
  await captureWhenVisible(page, 'rules-offline', 'Offline — data from');
});

test('guest', async ({ page }) => {
  await openApp(page, { path: '/rules' });
  await captureWhenVisible(page, 'rules-guest', 'Add home');
});

test('holiday week', async ({ page }) => {
  await setTime('2027-01-15T20:00:00Z');
  await openApp(page, { path: '/rules', email: 'premium@example.test' });
  await captureWhenVisible(page, 'rules-holiday-week', 'Martin Luther King Jr. Day');
});

test('off season and outdated', async ({ page }) => {
  await setTime('2027-06-08T19:00:00Z');
  await openApp(page, HOME_RULES);
  await expect(page.getByText('Official data may be outdated')).toBeVisible();
  await captureWhenVisible(page, 'rules-off-season-outdated', 'out by 6:30 AM');
});

test('past the holiday table, before a sweep', async ({ page }) => {
  await setTime('2028-01-12T20:00:00Z');
  await openApp(page, HOME_RULES);
  await captureWhenVisible(page, 'rules-holidays-unpublished', 'aren’t published yet');
});

test('loading', async ({ page }) => {
  await page.route(`${API_URL}/city`, () => {});
  await openApp(page, HOME_RULES);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'rules-loading');
});

test('error', async ({ page }) => {
  await failRequests(page, '/schedules');
  await openApp(page, HOME_RULES);
  await captureWhenVisible(page, 'rules-error', 'Couldn’t load your schedules');
});
