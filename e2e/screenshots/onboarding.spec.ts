import { expect, openApp, test } from '../support/app';
import { captureScreen } from '../support/screenshot';

test('onboarding', async ({ page }) => {
  await openApp(page, { hasSeenOnboarding: false });
  await expect(page.getByText('Not a government service')).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');

  await page.getByRole('button', { name: 'I understand' }).click();
  await captureScreen(page, 'onboarding-location');

  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreen(page, 'onboarding-account');
});

test('disclaimer', async ({ page }) => {
  await openApp(page, { path: '/settings/disclaimer' });
  await expect(page.getByRole('heading', { name: 'Disclaimer' })).toBeVisible();
  await captureScreen(page, 'disclaimer');
});
