import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/app';
import { waitForMapIdle } from './support/map';

const DISCLAIMER_TITLE = 'Not a government service';

async function openLastStep(page: Page) {
  await openApp(page, { hasSeenOnboarding: false });
  await expect(page.getByText(DISCLAIMER_TITLE)).toBeVisible();
  await page.getByRole('button', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
}

test('acceptance 1: a fresh install shows the disclaimer once, then the map with zones', async ({
  page,
}) => {
  await openLastStep(page);
  await page.getByRole('button', { name: 'Skip' }).click();
  await waitForMapIdle(page, 20);

  await page.reload();

  await waitForMapIdle(page, 20);
  await expect(page.getByText(DISCLAIMER_TITLE)).toBeHidden();
});

test('acceptance 1: a fresh install has no favorites, tickets or vehicles', async ({ page }) => {
  await openLastStep(page);
  await page.getByRole('button', { name: 'Skip' }).click();

  for (const path of ['/favorites', '/tickets', '/vehicles']) {
    await page.goto(path);
    await expect(page.getByRole('button')).toHaveText([/./, 'Sign in']);
  }
});

test('leaving Sign in after onboarding opens the map', async ({ page }) => {
  await openLastStep(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
