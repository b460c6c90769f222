import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/app';
import { getButton } from './support/locators';
import { waitForMapIdle } from './support/map';

const DISCLAIMER_TITLE = 'Not a government service';

async function openLastStep(page: Page) {
  await openApp(page, { hasSeenOnboarding: false });
  await expect(page.getByText(DISCLAIMER_TITLE)).toBeVisible();
  await getButton(page, 'I understand').click();
  await getButton(page, 'Use my location').click();
}

test('a fresh install shows the disclaimer once, then the map with zones', async ({ page }) => {
  await openLastStep(page);
  await getButton(page, 'Skip').click();
  await waitForMapIdle(page, 20);

  await page.reload();

  await waitForMapIdle(page, 20);
  await expect(page.getByText(DISCLAIMER_TITLE)).toBeHidden();
});

test('a fresh install has no favorites, tickets or vehicles', async ({ page }) => {
  await openLastStep(page);
  await getButton(page, 'Skip').click();

  for (const path of ['/favorites', '/tickets', '/vehicles']) {
    await page.goto(path);
    await expect(page.getByRole('button')).toHaveText([/./, 'Sign in']);
  }
});

test('leaving Sign in after onboarding opens the map', async ({ page }) => {
  await openLastStep(page);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await getButton(page, /^(Back|Close)$/).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
